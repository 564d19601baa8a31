"""The display order of an attempt, which never changes the meaning of a question."""

import re
from collections.abc import Sequence
from random import Random
from uuid import UUID

from rabiang.core.text import fold_for_search

LABEL = r"\(?[กขคงจฉa-f1-6][.)]?"
JOINER = r"(?:,|&|และ|หรือ|กับ|and|or)"
# "ก และ ข", "ถูกทั้งข้อ ก. และ ค.", "ข้อ 2 ถูก", "both A and C"
CHOICE_REFERENCE = re.compile(
    rf"(?:^|\s|ข้อ|ทั้ง){LABEL} ?{JOINER} ?(?:ข้อ ?)?{LABEL}(?:$|[\s,]|ถูก|ผิด|และ)"
    rf"|(?:ข้อ|ตัวเลือก|choice|option) ?{LABEL}(?:$|[\s,]|ถูก|ผิด)"
)
SUMMARY_CHOICE = re.compile(
    r"ทุกข้อ|ไม่มี(?:ข้อ|คำตอบ)|(?:ถูก|ผิด)(?:ต้อง)?(?:ทั้ง|หมด)|ข้างต้น|ที่กล่าวมา"
    r"|\b(?:all|none|both|neither) (?:of )?(?:the |these|them|are |is )|\babove$"
)
QUESTION_REFERENCE = re.compile(r"(?:ข้อ(?:ที่)?|question) ?(\d{1,3})")
PREVIOUS_QUESTION_REFERENCE = re.compile(r"ข้อ(?:ที่แล้ว|ก่อนหน้า|ที่ผ่านมา)|previous question")


def count_movable_choices(choices: Sequence[str]) -> int:
    """Return how many leading `choices` may be shuffled. The rest keep their positions."""
    folded_choices = [fold_for_search(choice) for choice in choices]
    if any(CHOICE_REFERENCE.search(choice) for choice in folded_choices):
        return 0
    summary_indexes = (
        index for index, choice in enumerate(folded_choices) if SUMMARY_CHOICE.search(choice)
    )
    return next(summary_indexes, len(choices))


def find_linked_questions(stems: Sequence[str]) -> set[int]:
    """Return the indexes of the questions that name another question, and of those named."""
    linked_indexes: set[int] = set()
    for index, stem in enumerate(map(fold_for_search, stems)):
        named_indexes = [int(number) - 1 for number in QUESTION_REFERENCE.findall(stem)]
        if PREVIOUS_QUESTION_REFERENCE.search(stem):
            named_indexes.append(index - 1)
        if named_indexes:
            linked_indexes.update(named_indexes, [index])
    return linked_indexes


def shuffle_indexes(generator: Random, is_movable: Sequence[bool]) -> list[int]:
    movable_indexes = [index for index, movable in enumerate(is_movable) if movable]
    generator.shuffle(movable_indexes)
    return [movable_indexes.pop() if movable else index for index, movable in enumerate(is_movable)]


def build_question_order(attempt_id: UUID, is_movable: Sequence[bool]) -> list[int]:
    """Return the original question indexes in display order. An attempt always gets the same."""
    return shuffle_indexes(Random(f"questions:{attempt_id}"), is_movable)


def build_choice_orders(
    attempt_id: UUID, choice_counts: Sequence[int], movable_counts: Sequence[int]
) -> list[list[int]]:
    """Return each question's original choice indexes in display order."""
    generator = Random(f"choices:{attempt_id}")
    return [
        shuffle_indexes(generator, [index < movable_count for index in range(choice_count)])
        for choice_count, movable_count in zip(choice_counts, movable_counts, strict=True)
    ]
