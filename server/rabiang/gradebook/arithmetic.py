"""Totals, grades and averages. Every intermediate value is an exact fraction."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from fractions import Fraction
from typing import NamedTuple

from rabiang.classes.attendance import AttendanceStanding, PeriodCounts
from rabiang.core.curriculum import GradePart

FULL_SCORE = 100
PASS_SCORE = 50
MAX_RESIT_GRADE = Decimal(1)
GRADES_BY_MIN_SCORE = {
    80: Decimal(4),
    75: Decimal("3.5"),
    70: Decimal(3),
    65: Decimal("2.5"),
    60: Decimal(2),
    55: Decimal("1.5"),
    PASS_SCORE: Decimal(1),
    0: Decimal(0),
}


class ResultFlag(StrEnum):
    """A result that stands in for a grade: ร, and มส, which outranks it."""

    INCOMPLETE = "incomplete"
    LOW_ATTENDANCE = "lowAttendance"


class CountedScore(NamedTuple):
    part: GradePart
    score: Decimal
    max_score: int


@dataclass(frozen=True, slots=True)
class TermMark:
    """What a teacher records for one student in one class."""

    score: int | None
    flag: ResultFlag | None = None
    resit_score: int | None = None


@dataclass(frozen=True, slots=True)
class Outcome:
    """`grade` includes a resit. `original_grade` and `flag` are the result before it."""

    score: int | None
    flag: ResultFlag | None = None
    original_grade: Decimal | None = None
    grade: Decimal | None = None
    can_resit: bool = False
    has_resit: bool = False

    @property
    def open_flag(self) -> ResultFlag | None:
        return None if self.has_resit else self.flag


def round_half_up(value: Fraction | Decimal) -> int:
    numerator, denominator = value.as_integer_ratio()
    return (2 * numerator + denominator) // (2 * denominator)


def truncate_decimals(value: Fraction, digit_count: int) -> Decimal:
    return Decimal(value.numerator * 10**digit_count // value.denominator).scaleb(-digit_count)


def compute_mean(values: Sequence[int]) -> Fraction:
    return Fraction(sum(values), len(values))


def get_grade(score: int) -> Decimal:
    return next(grade for min_score, grade in GRADES_BY_MIN_SCORE.items() if score >= min_score)


def compute_part_points(
    weights: Mapping[GradePart, int], scores: Iterable[CountedScore]
) -> dict[GradePart, Fraction]:
    """Return the points earned out of each part's weight. A part with no score is absent."""
    earned = dict.fromkeys(weights, Decimal(0))
    possible = dict.fromkeys(weights, 0)
    for part, score, max_score in scores:
        earned[part] += score
        possible[part] += max_score
    return {
        part: Fraction(earned[part] * weight) / possible[part]
        for part, weight in weights.items()
        if possible[part] and weight
    }


def compute_total(
    weights: Mapping[GradePart, int], part_points: Mapping[GradePart, Fraction]
) -> int | None:
    """Scale the parts in `part_points` to `FULL_SCORE`, so that an absent part is not a zero."""
    counted_weight = sum(weights[part] for part in part_points)
    if not counted_weight:
        return None
    return round_half_up(sum(part_points.values(), Fraction()) * FULL_SCORE / counted_weight)


def suggest_flag(attendance: PeriodCounts, missing_count: int) -> ResultFlag | None:
    if attendance.standing is AttendanceStanding.BELOW_MINIMUM:
        return ResultFlag.LOW_ATTENDANCE
    return ResultFlag.INCOMPLETE if missing_count else None


def evaluate_term(mark: TermMark) -> Outcome:
    """Grade `mark`. Its `resit_score` counts only after grade 0 or `LOW_ATTENDANCE`."""
    original_grade = None if mark.flag or mark.score is None else get_grade(mark.score)
    can_resit = original_grade == 0 or mark.flag is ResultFlag.LOW_ATTENDANCE
    if not can_resit or mark.resit_score is None:
        return Outcome(mark.score, mark.flag, original_grade, original_grade, can_resit)
    resit_grade = min(get_grade(mark.resit_score), MAX_RESIT_GRADE)
    return Outcome(mark.score, mark.flag, original_grade, resit_grade, can_resit, has_resit=True)


def evaluate_year(first_term: TermMark | None, second_term: TermMark | None) -> Outcome:
    """Grade a primary year, 50 + 50. Term 1 alone has no grade. Term 2 alone is the whole year."""
    marks = [mark for mark in (first_term, second_term) if mark]
    flag = max((mark.flag for mark in marks if mark.flag), key=list(ResultFlag).index, default=None)
    scores = [mark.score for mark in marks if mark.score is not None]
    score = round_half_up(compute_mean(scores)) if len(scores) == len(marks) else None
    if second_term is None:
        return Outcome(score, flag)
    return evaluate_term(TermMark(score, flag, second_term.resit_score))
