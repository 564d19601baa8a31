from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from io import BytesIO

from fastapi import Response
from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.worksheet.worksheet import Worksheet

from rabiang.files.headers import build_download_headers

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

CellValue = str | int | float | Decimal | date | None


def build_cell(sheet: Worksheet, value: CellValue) -> Cell | CellValue:
    if not isinstance(value, str):
        return value
    cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value))
    # openpyxl would store text that starts with "=" as a formula.
    cell.data_type = "s"
    return cell


def build_workbook_response(
    file_name: str, rows_by_sheet_name: Mapping[str, Iterable[Sequence[CellValue]]]
) -> Response:
    """Return an .xlsx download whose sheets have a frozen first row. Call this in a thread."""
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        sheet.freeze_panes = "A2"
        sheet.sheet_format.defaultColWidth = 18
        for row in rows:
            sheet.append([build_cell(sheet, value) for value in row])
    output = BytesIO()
    workbook.save(output)
    headers = build_download_headers(file_name, XLSX_MIME)
    return Response(output.getvalue(), media_type=XLSX_MIME, headers=headers)
