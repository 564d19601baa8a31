"""Reading of the text files and tables that users import. Call these in a thread."""

import csv
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from io import BytesIO, StringIO
from zipfile import ZipFile

import charset_normalizer
from openpyxl import load_workbook

from rabiang.core.errors import ApiError, InvalidInputError, TooLargeError
from rabiang.files.body_limit import build_file_too_large_error
from rabiang.files.errors import FileErrorCode
from rabiang.files.limits import MAX_EXPANDED_ARCHIVE_BYTES, MAX_EXPANDED_XML_BYTES

ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = ("\t", ";", ",")
DELIMITER_SAMPLE_LINE_COUNT = 50
MAX_COLUMN_COUNT = 200
# A sheet that names a far row makes openpyxl yield every blank row before it.
MAX_BLANK_ROW_COUNT = 1_100_000


@dataclass(frozen=True, slots=True)
class TableRow:
    sheet_name: str | None
    line_number: int
    cells: list[str]
    # By column index: how a workbook displays its numbers and dates, unless it is General.
    number_formats: dict[int, str] = field(default_factory=dict)


def build_unreadable_error(detail: str) -> InvalidInputError:
    return InvalidInputError(FileErrorCode.FILE_UNREADABLE, detail, field="file")


@contextmanager
def refuse_damaged_file() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    # zipfile, lxml, openpyxl and python-docx report damage with many unrelated exception types.
    except Exception as error:
        raise build_unreadable_error(f"the file is damaged: {type(error).__name__}") from error


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp874"]).best()
    if match is None:
        raise build_unreadable_error("the file is not UTF-8, UTF-16 or Windows-874 text")
    return str(match)


def list_archive_members(content: bytes) -> list[str]:
    """Return the member names of an .xlsx or .docx, refusing one that expands past the limit."""
    with refuse_damaged_file():
        members = ZipFile(BytesIO(content)).infolist()
    if sum(member.file_size for member in members) > MAX_EXPANDED_ARCHIVE_BYTES:
        raise build_file_too_large_error(MAX_EXPANDED_ARCHIVE_BYTES)
    xml_members = [member for member in members if member.filename.endswith(".xml")]
    if sum(member.file_size for member in xml_members) > MAX_EXPANDED_XML_BYTES:
        raise build_file_too_large_error(MAX_EXPANDED_XML_BYTES)
    return [member.filename for member in members]


def format_cell(value: object, number_format: str | None) -> str:
    # Excel keeps the ID 04201 as the number 4201 with the format "00000".
    if isinstance(value, int) and number_format and set(number_format) == {"0"}:
        return str(value).zfill(len(number_format))
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value).strip()


def iterate_workbook_rows(content: bytes) -> Iterator[TableRow]:
    if "xl/workbook.xml" not in list_archive_members(content):
        raise build_unreadable_error("the archive is not an .xlsx workbook")
    for sheet in load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets:
        if sheet.sheet_state != "visible":
            continue
        # Some exporters declare a wrong size, which read-only mode would trust.
        sheet.reset_dimensions()
        for line_number, row in enumerate(sheet.iter_rows(), start=1):
            cells = [format_cell(cell.value, cell.number_format) for cell in row[:MAX_COLUMN_COUNT]]
            number_formats = {
                index: cell.number_format
                for index, cell in enumerate(row[:MAX_COLUMN_COUNT])
                if cells[index] and cell.data_type in "nd" and cell.number_format != "General"
            }
            yield TableRow(sheet.title, line_number, cells, number_formats)


def iterate_delimited_rows(text: str) -> Iterator[TableRow]:
    # csv.Sniffer fails on title rows, so take the delimiter that the most lines hold.
    lines = text.splitlines()[:DELIMITER_SAMPLE_LINE_COUNT]
    delimiter = max(DELIMITERS, key=lambda candidate: sum(candidate in line for line in lines))
    reader = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    for cells in reader:
        yield TableRow(None, reader.line_num, [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]])


def collect_rows(rows: Iterable[TableRow], max_row_count: int) -> list[TableRow]:
    filled_rows = []
    for row_count, row in enumerate(rows, start=1):
        if any(row.cells):
            filled_rows.append(row)
        if len(filled_rows) > max_row_count or row_count > max_row_count + MAX_BLANK_ROW_COUNT:
            raise TooLargeError(
                FileErrorCode.TOO_MANY_ROWS,
                f"the table exceeds max_row_count={max_row_count}",
                field="file",
                params={"maxRows": f"{max_row_count:,}"},
            )
    return filled_rows


def read_table(content: bytes, max_row_count: int) -> list[TableRow]:
    """Return the non-blank rows of an .xlsx (every visible sheet), a CSV or pasted cells."""
    with refuse_damaged_file():
        if content.startswith(ZIP_SIGNATURE):
            return collect_rows(iterate_workbook_rows(content), max_row_count)
        return collect_rows(iterate_delimited_rows(decode_text(content)), max_row_count)
