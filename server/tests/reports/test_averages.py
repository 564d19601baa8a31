from decimal import Decimal
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rabiang.gradebook.arithmetic import GRADES_BY_MIN_SCORE, truncate_decimals
from rabiang.reports.averages import classify_average, compute_gpa, get_credit_weight

grades = st.sampled_from(list(GRADES_BY_MIN_SCORE.values()))
credit_weights = st.integers(1, 8).map(lambda halves: Decimal(halves) / 2)


@pytest.mark.parametrize(
    ("pairs", "expected"),
    [
        ([(4, 1), (3.5, 1), (3.5, 1)], "3.66"),
        ([(2, 7), (3, 3)], "2.30"),
        ([(4, 3), (0, 1)], "3.00"),
    ],
)
def test_gpa_is_truncated_to_two_decimals(pairs, expected):
    gpa = compute_gpa((Decimal(grade), Decimal(weight)) for grade, weight in pairs)

    assert str(gpa) == expected


@given(st.lists(st.tuples(grades, credit_weights), min_size=1, max_size=20))
def test_gpa_is_less_than_a_hundredth_below_the_exact_mean(pairs):
    grade_points = sum(Fraction(grade) * Fraction(weight) for grade, weight in pairs)
    exact_mean = grade_points / sum(Fraction(weight) for _, weight in pairs)

    assert 0 <= exact_mean - Fraction(compute_gpa(pairs)) < Fraction(1, 100)


@given(grades, st.lists(credit_weights, min_size=1, max_size=20))
def test_gpa_of_equal_grades_is_that_grade(grade, weights):
    assert compute_gpa((grade, weight) for weight in weights) == grade


def test_gpa_without_grades_is_none():
    assert compute_gpa([]) is None


def test_40_hours_weigh_one_credit():
    assert get_credit_weight(None, 60) == get_credit_weight(Decimal("1.5"), None)


@pytest.mark.parametrize(
    ("average", "shown", "standing"),
    [
        ("75", "75.0", "strength"),
        ("74.96", "74.9", "neutral"),
        ("50", "50.0", "neutral"),
        ("49.96", "49.9", "weakness"),
    ],
)
def test_subject_average_is_classified_unrounded(average, shown, standing):
    mean = Fraction(average)

    assert (str(truncate_decimals(mean, 1)), classify_average(mean)) == (shown, standing)
