import pytest

QUESTION = "1. นับได้เท่าใด\nก. หนึ่ง\nข. สอง\nเฉลย: ข\n"
DESCRIPTION = "เปรียบเทียบจำนวนนับไม่เกิน 100 และ 0 โดยใช้เครื่องหมาย"


@pytest.fixture
def read_tags(preview):
    def read_content(content):
        [question] = preview(content).questions
        return question.standard_code, question.indicator

    return read_content


@pytest.mark.parametrize(
    "lines",
    [
        "ตัวชี้วัด: ค 1.1 ป.1/2",
        "ตัวชี้วัด ค ๑.๑ ป.1/2",
        "มาตรฐาน: ค1.1, ป.1/2",
        "มาตรฐาน/ตัวชี้วัด: ค 1.1 ป.1/2",
        "มาตรฐาน ค 1.1 ตัวชี้วัด ป.1/2",
        "มาตรฐาน: ค 1.1\nตัวชี้วัด: ป.1/2",
        "มาตรฐาน ค 1.1\nตัวชี้วัด ป.1/2",
        "มาตรฐาน: ค 1.1\nตัวชี้วัด: ค 1.1 ป.1/2",
        "Indicator: ป.1/2\nStandard: ค 1.1",
    ],
)
def test_paper_keeps_the_indicator(read_tags, lines):
    assert read_tags(QUESTION + lines) == ("ค 1.1", "ป.1/2")


@pytest.mark.parametrize(
    ("headers", "cells"),
    [
        ("ตัวชี้วัด", "ค 1.1 ป.1/2"),
        ("มาตรฐาน/ตัวชี้วัด", "ค 1.1 ป.1/2"),
        ("มาตรฐาน,ตัวชี้วัด", "ค 1.1,ป.1/2"),
        ("Indicator,Standard", "ป.1/2,ค 1.1"),
    ],
)
def test_spreadsheet_keeps_the_indicator(read_tags, headers, cells):
    assert read_tags(f"โจทย์,ก,ข,เฉลย,{headers}\n1 + 1,1,2,ข,{cells}") == ("ค 1.1", "ป.1/2")


@pytest.mark.parametrize(
    ("lines", "expected_tags"),
    [
        ("มาตรฐาน: ค 1.1", ("ค 1.1", None)),
        ("ตัวชี้วัด: ป.1/2", (None, "ป.1/2")),
        ("ตัวชี้วัด: ค 1.1 ป.1/2, ป.1/3", ("ค 1.1", "ป.1/2, ป.1/3")),
        ("มาตรฐาน: ค 1.1\nมาตรฐาน: ค 1.2", ("ค 1.1", "ค 1.2")),
        ("ตัวชี้วัด: ค 9.9 ป.1/2", (None, "ค 9.9 ป.1/2")),
    ],
)
def test_text_other_than_the_standard_becomes_the_indicator(read_tags, lines, expected_tags):
    assert read_tags(QUESTION + lines) == expected_tags


def test_indicator_without_a_standard_is_no_problem(read_problems):
    assert read_problems(QUESTION + "ตัวชี้วัด: ป.1/2") == []


def test_long_indicator_keeps_its_number(read_tags):
    assert read_tags(f"{QUESTION}ตัวชี้วัด: ค 1.1 ป.1/2 {DESCRIPTION}") == ("ค 1.1", "ป.1/2")


def test_long_indicator_is_reported(read_problems):
    problems = read_problems(f"{QUESTION}ตัวชี้วัด: ค 1.1 ป.1/2 {DESCRIPTION}")

    assert problems == [(1, "indicator_too_long")]
