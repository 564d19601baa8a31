from fractions import Fraction
from math import floor

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rabiang.exams.scoring import UNANSWERED, VOIDED, calculate_percentage, score_sheet


@pytest.mark.parametrize(
    ("correct_count", "question_count", "expected"), [(7, 10, 70), (1, 8, 13), (5, 8, 63)]
)
def test_score_is_rounded_half_up(correct_count, question_count, expected):
    assert calculate_percentage(correct_count, question_count) == expected


@given(st.integers(0, 200), st.integers(1, 200))
def test_score_equals_exact_arithmetic(correct_count, question_count):
    expected = floor(Fraction(100 * correct_count, question_count) + Fraction(1, 2))

    assert calculate_percentage(correct_count, question_count) == expected


def test_voided_question_counts_for_nobody():
    assert score_sheet([0, UNANSWERED, 1], [0, VOIDED, 2]) == (1, 2, 50)
