"""Grade point averages and subject averages, with exact arithmetic."""

from collections.abc import Iterable
from decimal import Decimal
from enum import StrEnum
from fractions import Fraction

from rabiang.gradebook.arithmetic import PASS_SCORE, truncate_decimals

HOURS_PER_CREDIT = 40
STRENGTH_MIN_AVERAGE = 75


class SubjectStanding(StrEnum):
    STRENGTH = "strength"
    NEUTRAL = "neutral"
    WEAKNESS = "weakness"


def get_credit_weight(credit_count: Decimal | None, hours: int | None) -> Decimal:
    """A class that states neither `credit_count` nor `hours` weighs one credit."""
    if credit_count is not None:
        return credit_count
    # The division is exact, because one hour is 0.025 credits.
    return Decimal(1) if hours is None else Decimal(hours) / HOURS_PER_CREDIT


def compute_gpa(weighted_grades: Iterable[tuple[Decimal, Decimal]]) -> Decimal | None:
    """Return the mean of (grade, credit weight) pairs, truncated to two decimals."""
    pairs = list(weighted_grades)
    total_weight = sum(weight for _, weight in pairs)
    if not total_weight:
        return None
    grade_points = sum(grade * weight for grade, weight in pairs)
    return truncate_decimals(Fraction(grade_points) / Fraction(total_weight), 2)


def classify_average(average: Fraction) -> SubjectStanding:
    if average >= STRENGTH_MIN_AVERAGE:
        return SubjectStanding.STRENGTH
    return SubjectStanding.WEAKNESS if average < PASS_SCORE else SubjectStanding.NEUTRAL
