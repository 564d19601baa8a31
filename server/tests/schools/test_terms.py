from datetime import date

import pytest

from rabiang.schools.terms import get_calendar_term


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        (date(2027, 1, 10), (2569, 2)),
        (date(2027, 4, 20), (2570, 1)),
        (date(2027, 10, 20), (2570, 1)),
        (date(2027, 11, 1), (2570, 2)),
    ],
)
def test_term_follows_the_thai_school_calendar(day, expected):
    assert get_calendar_term(day) == expected
