import pytest

from rabiang.core.text import fold_for_search, remove_name_prefix


@pytest.mark.parametrize(
    ("typed", "canonical"),
    [
        ("น\u0e4d\u0e49\u0e32", "น้ำ"),
        ("น\u0e49\u0e4d\u0e32", "น้ำ"),
        ("น\u0e33\u0e49", "น้ำ"),
        ("เเมว", "แมว"),
        ("ลา\u200bป่วย", "ลาป่วย"),
        ("ครั้งที่ ๑๒", "ครั้งที่ 12"),
        ("  MATHS   4 ", "maths 4"),
    ],
)
def test_different_ways_to_type_a_text_fold_to_one(typed, canonical):
    assert fold_for_search(typed) == canonical


@pytest.mark.parametrize("name", ["ด.ช.ธนกร", "เด็กชาย ธนกร", "นายธนกร", "นางสาวธนกร", "ธนกร"])
def test_name_prefix_is_removed(name):
    assert remove_name_prefix(name) == "ธนกร"
