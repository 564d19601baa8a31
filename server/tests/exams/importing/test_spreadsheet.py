from datetime import date
from io import BytesIO

import pytest
from openpyxl import Workbook

ROWS = [["ข้อ", "โจทย์", "ก", "ข", "ค", "เฉลย"], ["1", "1 + 1", "1", "2", "", "ข"]]
QUESTION = ("1 + 1", ["1", "2"], 1)


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_delimited_text_with_a_title_row(read_questions, delimiter):
    text = "\n".join(["ข้อสอบ", *(delimiter.join(row) for row in ROWS)])

    assert read_questions(text) == [QUESTION]


def test_workbook_with_numeric_cells(read_questions):
    workbook, content = Workbook(), BytesIO()
    workbook.active.append(["Question", "Option 1", "Option 2", "Correct answer"])
    workbook.active.append(["1 + 1", 1, 2.0, 2])
    workbook.save(content)

    assert read_questions(content.getvalue(), "questions.xlsx") == [QUESTION]


def build_formatted_workbook(value, number_format):
    workbook, content = Workbook(), BytesIO()
    workbook.active.append(["Question", "A", "B", "Answer"])
    workbook.active.append(["Pick", value, "none", "A"])
    workbook.active["B2"].number_format = number_format
    workbook.save(content)
    return content.getvalue()


@pytest.mark.parametrize(
    ("value", "number_format", "expected_choice"),
    [
        (0.25, "0%", "25%"),
        (0.125, "0.00%", "12.50%"),
        (2.5, "0.00", "2.50"),
        (2.5, "0", "3"),
        (12500, "#,##0", "12,500"),
        (7, "000", "007"),
    ],
)
def test_number_is_read_as_displayed(read_questions, value, number_format, expected_choice):
    content = build_formatted_workbook(value, number_format)

    assert read_questions(content, "questions.xlsx") == [("Pick", [expected_choice, "none"], 0)]


# Excel turns a typed 1/2 into a date.
@pytest.mark.parametrize(("value", "number_format"), [(date(2027, 1, 2), "d-mmm"), (0.5, "# ?/?")])
def test_date_or_fraction_cell_is_reported(read_problems, value, number_format):
    content = build_formatted_workbook(value, number_format)

    assert read_problems(content, "questions.xlsx") == [(2, "cell_format_not_imported")]


def test_key_may_be_the_text_of_a_choice(read_questions):
    assert read_questions("question,A,B,answer\nPick,a cat,a bird,a bird")[0][2] == 1


def test_table_with_no_header_is_reported(read_problems):
    assert read_problems("1 + 1,1,2,ข", "questions.csv") == [(1, "missing_header")]


def test_gap_between_choices_is_reported(read_problems):
    assert read_problems("โจทย์,ก,ข,ค,เฉลย\nเลือก,แมว,,ปลา,ค") == [(2, "empty_choice")]
