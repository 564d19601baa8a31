from decimal import Decimal
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rabiang.classes.attendance import PeriodCounts
from rabiang.core.curriculum import GradePart
from rabiang.gradebook.arithmetic import (
    CountedScore,
    ResultFlag,
    TermMark,
    compute_part_points,
    compute_total,
    evaluate_term,
    evaluate_year,
    get_grade,
    suggest_flag,
)

percentages = st.integers(0, 100)
parts = st.sampled_from(GradePart)
weightings = st.lists(percentages, min_size=3, max_size=3).map(
    lambda cuts: {
        part: end - start
        for part, (start, end) in zip(GradePart, pairwise([0, *sorted(cuts), 100]), strict=True)
    }
)
counted_scores = st.integers(1, 200).flatmap(
    lambda max_score: st.builds(
        CountedScore, parts, st.decimals(0, max_score, places=2), st.just(max_score)
    )
)
score_lists = st.lists(counted_scores, max_size=12)


def total_scores(weights, scores):
    return compute_total(weights, compute_part_points(weights, scores))


@pytest.mark.parametrize(
    ("min_score", "grade", "lower_grade"),
    [
        (80, 4, 3.5),
        (75, 3.5, 3),
        (70, 3, 2.5),
        (65, 2.5, 2),
        (60, 2, 1.5),
        (55, 1.5, 1),
        (50, 1, 0),
    ],
)
def test_grade_changes_at_each_boundary(min_score, grade, lower_grade):
    assert (get_grade(min_score), get_grade(min_score - 1)) == (grade, lower_grade)


@given(weightings, st.integers(1, 100))
def test_total_exactly_half_below_an_integer_rounds_up(weights, expected):
    scores = [CountedScore(part, (expected - Decimal("0.5")) * 3, 300) for part in GradePart]

    assert total_scores(weights, scores) == expected


@given(weightings, st.integers(1, 100))
def test_total_more_than_half_below_an_integer_rounds_down(weights, integer):
    scores = [CountedScore(part, integer - Decimal("0.51"), 100) for part in GradePart]

    assert total_scores(weights, scores) == integer - 1


@given(weightings, score_lists)
def test_total_lies_between_the_lowest_and_highest_percentage(weights, scores):
    total = total_scores(weights, scores)

    counted = [100 * item.score / item.max_score for item in scores if weights[item.part]]
    if counted:
        assert min(counted) - Decimal("0.5") <= total <= max(counted) + Decimal("0.5")
    else:
        assert total is None


@given(weightings, score_lists, st.randoms())
def test_total_does_not_depend_on_item_order(weights, scores, random):
    assert total_scores(weights, random.sample(scores, len(scores))) == total_scores(
        weights, scores
    )


@given(weightings, score_lists, counted_scores)
def test_raising_a_score_never_lowers_the_total(weights, scores, item):
    raised = CountedScore(item.part, Decimal(item.max_score), item.max_score)

    total = total_scores(weights, [*scores, item])

    assert (total_scores(weights, [*scores, raised]) or 0) >= (total or 0)


@pytest.mark.parametrize(
    ("attended", "missing_count", "expected"),
    [
        (32, 0, None),
        (32, 1, ResultFlag.INCOMPLETE),
        (31, 0, ResultFlag.LOW_ATTENDANCE),
        (31, 1, ResultFlag.LOW_ATTENDANCE),
    ],
)
def test_suggested_flag_for_40_periods(attended, missing_count, expected):
    assert suggest_flag(PeriodCounts(attended, 40), missing_count) is expected


@given(st.integers(0, 49), percentages)
def test_resit_gives_at_most_grade_1_and_keeps_the_original(score, resit_score):
    outcome = evaluate_term(TermMark(score, resit_score=resit_score))

    assert (outcome.original_grade, outcome.grade) == (0, 1 if resit_score >= 50 else 0)


@given(st.integers(50, 100), percentages)
def test_resit_does_not_change_a_passing_grade(score, resit_score):
    assert evaluate_term(TermMark(score, resit_score=resit_score)).grade == get_grade(score)


def test_resit_closes_low_attendance():
    outcome = evaluate_term(TermMark(None, ResultFlag.LOW_ATTENDANCE, resit_score=90))

    assert (outcome.flag, outcome.open_flag, outcome.grade) == (ResultFlag.LOW_ATTENDANCE, None, 1)


@given(percentages, percentages)
def test_primary_year_is_the_mean_of_its_terms_rounded_half_up(first, second):
    outcome = evaluate_year(TermMark(first), TermMark(second))

    expected = (first + second + 1) // 2
    assert (outcome.score, outcome.grade) == (expected, get_grade(expected))


@given(percentages)
def test_primary_first_term_has_no_grade(score):
    assert evaluate_year(TermMark(score), None).grade is None


def test_flag_in_the_first_term_keeps_the_primary_year_open():
    outcome = evaluate_year(TermMark(None, ResultFlag.INCOMPLETE), TermMark(90))

    assert (outcome.grade, outcome.open_flag) == (None, ResultFlag.INCOMPLETE)
