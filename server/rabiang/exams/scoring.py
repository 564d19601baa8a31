"""Scoring of one answer sheet against a key."""

from collections.abc import Sequence
from typing import NamedTuple

UNANSWERED = -1
# The key of a voided question. It differs from UNANSWERED, so no answer ever equals it.
VOIDED = -2


class SheetScore(NamedTuple):
    correct_count: int
    question_count: int
    score: int


def calculate_percentage(correct_count: int, question_count: int) -> int:
    """Return correct_count / question_count * 100, rounded half up in integer arithmetic."""
    return (200 * correct_count + question_count) // (2 * question_count)


def count_scored_questions(answer_key: Sequence[int]) -> int:
    return sum(key != VOIDED for key in answer_key)


def count_answered_questions(answers: Sequence[int]) -> int:
    return sum(answer != UNANSWERED for answer in answers)


def score_sheet(answers: Sequence[int], answer_key: Sequence[int]) -> SheetScore:
    correct_count = sum(answer == key for answer, key in zip(answers, answer_key, strict=True))
    question_count = count_scored_questions(answer_key)
    return SheetScore(
        correct_count, question_count, calculate_percentage(correct_count, question_count)
    )


def get_answer_index(key: int) -> int | None:
    """Convert an element of a key to its API form, in which null means voided."""
    return None if key == VOIDED else key
