from io import BytesIO

import pytest
from openpyxl import Workbook, load_workbook

from rabiang.core.errors import ApiError
from rabiang.files.exports import build_workbook_response
from rabiang.files.imports import read_table

ROWS = [["รายชื่อนักเรียน"], ["เลขประจำตัว", "ชื่อ-สกุล"], ["01234", "เด็กชายธนกร ใจดี"]]


def read_cells(content):
    return [row.cells for row in read_table(content, max_row_count=10)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp874"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_delimited_text_is_read_as_saved(encoding, delimiter):
    text = "\r\n\r\n".join(delimiter.join(row) for row in ROWS)

    assert read_cells(text.encode(encoding)) == ROWS


def test_exported_workbook_reads_back():
    assert read_cells(build_workbook_response("a.xlsx", {"Sheet": ROWS}).body) == ROWS


def test_table_past_the_row_limit_is_refused():
    with pytest.raises(ApiError, match="max_row_count=10"):
        read_cells(b"a,b\n" * 11)


def test_damaged_workbook_is_refused():
    with pytest.raises(ApiError, match="damaged"):
        read_cells(b"PK\x03\x04 damaged")


def test_exported_text_is_never_a_formula():
    response = build_workbook_response("a.xlsx", {"Sheet": [["=1+1"]]})

    assert load_workbook(BytesIO(response.body)).active["A1"].data_type == "s"


def test_leading_zeros_of_a_formatted_number_are_kept():
    workbook = Workbook()
    workbook.active.cell(1, 2, 4201).number_format = "00000"
    output = BytesIO()
    workbook.save(output)

    assert read_cells(output.getvalue()) == [["", "04201"]]
