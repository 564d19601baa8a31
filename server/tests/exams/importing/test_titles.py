import pytest

QUESTION = "1. สัตว์ใดบินได้\nก. แมว\nข. นก\nเฉลย: ข\n"
TITLE = "แบบทดสอบกลางภาค วิทยาศาสตร์ ป.4"


def test_first_line_is_the_title(preview):
    assert preview(f"สัตว์รอบตัวเรา\n\n{QUESTION}").title == "สัตว์รอบตัวเรา"


def test_line_that_names_an_exam_is_preferred(preview):
    assert preview(f"กลุ่มสาระวิทยาศาสตร์\n{TITLE}\nเวลา 60 นาที\n{QUESTION}").title == TITLE


def test_title_is_found_above_numbered_instructions(preview):
    assert preview(f"{TITLE}\nคำชี้แจง\n1. มี 1 ข้อ\n2. ห้ามลอก\n{QUESTION}").title == TITLE


def test_title_is_found_above_a_passage(preview):
    text = f"{TITLE}\nอ่านข้อความต่อไปนี้แล้วตอบคำถามข้อ 1-2\nนกมีปีก\n{QUESTION}"

    assert preview(text).title == TITLE


def test_row_above_a_table_header_is_the_title(preview):
    assert preview(f"{TITLE},,,\nโจทย์,ก,ข,เฉลย\nสัตว์ใดบินได้,แมว,นก,ข", "paper.csv").title == TITLE


@pytest.mark.parametrize(
    "heading",
    [
        "",
        "โรงเรียนริมน้ำวิทยา",
        "ชื่อ.................... เลขที่......",
        "จงเลือกคำตอบที่ถูกต้อง",
        "Choose the best answer.",
        "คำชี้แจง\nข้อสอบมี 1 ข้อ",
        "ข้อสอบ" * 21,
    ],
)
def test_other_headings_give_no_title(preview, heading):
    assert preview(f"{heading}\n{QUESTION}").title is None
