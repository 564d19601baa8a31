from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook, load_workbook

from rabiang.core.errors import ApiError
from rabiang.files.exports import build_workbook_response
from rabiang.files.imports import read_table
from rabiang.files.limits import MAX_EXPANDED_ARCHIVE_BYTES, MAX_EXPANDED_XML_BYTES, MEGABYTE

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


@pytest.mark.parametrize(
    ("member_name", "max_bytes"),
    [("xl/media/1.png", MAX_EXPANDED_ARCHIVE_BYTES), ("xl/workbook.xml", MAX_EXPANDED_XML_BYTES)],
)
def test_archive_that_expands_past_the_limit_is_refused(member_name, max_bytes):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive, archive.open(member_name, "w") as member:
        for _ in range(max_bytes // MEGABYTE + 1):
            member.write(bytes(MEGABYTE))

    with pytest.raises(ApiError, match=f"max_bytes={max_bytes}"):
        read_cells(output.getvalue())


def test_sheet_that_names_a_far_row_is_refused():
    workbook = ZipFile(BytesIO(build_workbook_response("a.xlsx", {"Sheet": ROWS}).body))
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name in workbook.namelist():
            archive.writestr(name, workbook.read(name).replace(b'r="3"', b'r="9000000000"'))

    with pytest.raises(ApiError, match="max_row_count=10"):
        read_cells(output.getvalue())
