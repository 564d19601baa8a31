"""Classical test statistics. A sheet is one taker's answers, in question order."""

from collections import Counter
from collections.abc import Sequence
from enum import StrEnum
from fractions import Fraction
from statistics import pvariance

from rabiang.core.schemas import ApiModel
from rabiang.exams.scoring import UNANSWERED, VOIDED, get_answer_index, score_sheet

Sheets = Sequence[Sequence[int]]

GROUP_PERCENTAGE = 27
MIN_RELIABLE_TAKER_COUNT = 30
MIN_DIFFICULTY = Fraction(20, 100)
MAX_DIFFICULTY = Fraction(80, 100)
MIN_DISCRIMINATION = Fraction(20, 100)
MIN_DISTRACTOR_SHARE = Fraction(5, 100)


class ExamItemVerdict(StrEnum):
    GOOD = "good"
    TOO_EASY = "tooEasy"
    TOO_HARD = "tooHard"
    LOW_DISCRIMINATION = "lowDiscrimination"
    CHECK_KEY = "checkKey"
    VOIDED = "voided"
    NO_DATA = "noData"


class ExamChoiceStatistics(ApiModel):
    pick_count: int
    high_group_count: int
    low_group_count: int
    is_unused_distractor: bool


class ExamItemStatistics(ApiModel):
    answer_index: int | None
    difficulty: float | None
    discrimination: float | None
    verdict: ExamItemVerdict
    unanswered_count: int
    choices: list[ExamChoiceStatistics]


def split_groups(sheets: Sheets, answer_key: Sequence[int]) -> tuple[Sheets, Sheets]:
    """Return the top and bottom 27%. Ties keep the order of `sheets`."""
    group_size = (GROUP_PERCENTAGE * len(sheets) + 50) // 100
    ranked = sorted(sheets, key=lambda sheet: -score_sheet(sheet, answer_key).correct_count)
    return ranked[:group_size], ranked[len(ranked) - group_size :]


def judge_item(difficulty: Fraction, discrimination: Fraction) -> ExamItemVerdict:
    if discrimination < 0:
        return ExamItemVerdict.CHECK_KEY
    if difficulty > MAX_DIFFICULTY:
        return ExamItemVerdict.TOO_EASY
    if difficulty < MIN_DIFFICULTY:
        return ExamItemVerdict.TOO_HARD
    if discrimination < MIN_DISCRIMINATION:
        return ExamItemVerdict.LOW_DISCRIMINATION
    return ExamItemVerdict.GOOD


def analyse_item(
    key: int, choice_count: int, picks: Counter[int], high: Counter[int], low: Counter[int]
) -> ExamItemStatistics:
    """`picks`, `high` and `low` count the answers of all takers and of the two groups."""
    taker_count, group_size = picks.total(), high.total()
    is_scored = key != VOIDED
    difficulty = Fraction(picks[key], taker_count) if is_scored and taker_count else None
    discrimination = Fraction(high[key] - low[key], group_size) if is_scored and high else None
    if difficulty is not None and discrimination is not None:
        verdict = judge_item(difficulty, discrimination)
    else:
        verdict = ExamItemVerdict.NO_DATA if is_scored else ExamItemVerdict.VOIDED
    min_pick_count = MIN_DISTRACTOR_SHARE * taker_count
    return ExamItemStatistics(
        answer_index=get_answer_index(key),
        difficulty=None if difficulty is None else float(difficulty),
        discrimination=None if discrimination is None else float(discrimination),
        verdict=verdict,
        unanswered_count=picks[UNANSWERED],
        choices=[
            ExamChoiceStatistics(
                pick_count=picks[index],
                high_group_count=high[index],
                low_group_count=low[index],
                is_unused_distractor=is_scored and index != key and picks[index] < min_pick_count,
            )
            for index in range(choice_count)
        ],
    )


def count_picks(sheets: Sheets, question_index: int) -> Counter[int]:
    return Counter(sheet[question_index] for sheet in sheets)


def analyse_items(
    sheets: Sheets, answer_key: Sequence[int], choice_counts: Sequence[int]
) -> list[ExamItemStatistics]:
    high_group, low_group = split_groups(sheets, answer_key)
    return [
        analyse_item(
            key,
            choice_counts[index],
            count_picks(sheets, index),
            count_picks(high_group, index),
            count_picks(low_group, index),
        )
        for index, key in enumerate(answer_key)
    ]


def calculate_kr20(sheets: Sheets, answer_key: Sequence[int]) -> float | None:
    """Return KR-20 with population variance, or None for one question or equal totals."""
    scored_keys = [(index, key) for index, key in enumerate(answer_key) if key != VOIDED]
    totals = [score_sheet(sheet, answer_key).correct_count for sheet in sheets]
    if len(scored_keys) < 2 or len(set(totals)) < 2:
        return None
    difficulties = [count_picks(sheets, index)[key] / len(sheets) for index, key in scored_keys]
    item_variance = sum(difficulty * (1 - difficulty) for difficulty in difficulties)
    return len(scored_keys) / (len(scored_keys) - 1) * (1 - item_variance / pvariance(totals))
