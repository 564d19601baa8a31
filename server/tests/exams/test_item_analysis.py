import pytest

from rabiang.exams.item_analysis import analyse_items, calculate_kr20, split_groups
from rabiang.exams.scoring import UNANSWERED, VOIDED

ANSWER_KEY = [0, 0, 0]
# Totals 3, 2, 1 and 0: p = 0.75, 0.5 and 0.25, and the population variance is 1.25.
SHEETS = [[0, 0, 0], [0, 0, 1], [0, 1, 1], [1, 1, UNANSWERED]]


def test_difficulty_counts_blank_answers_as_wrong():
    items = analyse_items(SHEETS, ANSWER_KEY, [3, 3, 3])

    assert [item.difficulty for item in items] == [0.75, 0.5, 0.25]


def test_kr20_uses_population_variance():
    assert calculate_kr20(SHEETS, ANSWER_KEY) == pytest.approx(1.5 * (1 - 0.625 / 1.25))


def test_kr20_is_undefined_when_totals_are_equal():
    assert calculate_kr20([[0, 1], [1, 0]], [0, 0]) is None


@pytest.mark.parametrize(("taker_count", "expected"), [(1, 0), (2, 1), (30, 8), (50, 14)])
def test_groups_hold_27_percent_rounded_half_up(taker_count, expected):
    groups = split_groups([[0]] * taker_count, [0])

    assert [len(group) for group in groups] == [expected, expected]


def test_question_that_only_low_scorers_get_right_suggests_a_wrong_key():
    sheets = [[0, 0, 0, 1], [0, 0, 0, 1], [1, 1, 1, 0], [1, 1, 1, 0]]

    item = analyse_items(sheets, [0] * 4, [2] * 4)[3]

    assert (item.discrimination, item.verdict) == (-1, "checkKey")


@pytest.mark.parametrize(
    ("correct_count", "expected"), [(9, "tooEasy"), (8, "good"), (2, "good"), (1, "tooHard")]
)
def test_usable_difficulty_includes_its_bounds(correct_count, expected):
    sheets = [[0]] * correct_count + [[1]] * (10 - correct_count)

    assert analyse_items(sheets, [0], [2])[0].verdict == expected


def test_distractor_needs_five_percent_of_takers():
    sheets = [[0]] * 19 + [[1]]

    choices = analyse_items(sheets, [0], [3])[0].choices

    assert [choice.is_unused_distractor for choice in choices] == [False, False, True]


def test_voided_question_has_no_statistics():
    item = analyse_items(SHEETS, [0, VOIDED, 0], [3, 3, 3])[1]

    assert (item.difficulty, item.verdict) == (None, "voided")
