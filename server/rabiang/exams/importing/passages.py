"""The text between questions: headings, instructions and shared passages."""

import re
from dataclasses import dataclass

from rabiang.exams.importing.drafts import SourceLine, join_lines
from rabiang.exams.importing.labels import NUMBER

MAX_INTRODUCTION_LENGTH = 160

SECTION_HEADING = re.compile(
    r"(?:ตอนที่|ชุดที่|part |section ) ?(?:\d|[ivx]+\b|[a-e]\b)|คำชี้แจง|คำสั่ง(?:[ :]|$)"
    r"|(?:directions?|instructions?)(?: ?:|$)",
    re.IGNORECASE,
)
QUESTION_RANGE = re.compile(
    rf"(?:ข้อ(?:ที่)?|questions?|items?|nos?\.) ?(?P<first>{NUMBER})\.? ?"
    rf"(?:[-–—,]|ถึง|และ|to|and) ?(?:ข้อ(?:ที่)? ?)?"
    rf"(?:{NUMBER} ?(?:,|และ|and) ?){{0,8}}(?P<last>{NUMBER})",
    re.IGNORECASE,
)
READING_VERB = re.compile(r"อ่าน|ใช้|พิจารณา|จาก|ตอบคำถาม|read|use|refer|look|based", re.IGNORECASE)
OPEN_INTRODUCTION = re.compile(
    r"(?:อ่าน|ใช้|พิจารณา)(?!คำถาม|โจทย์).{0,40}(?:ต่อไปนี้|แล้วตอบ)"
    r"|read the (?:following )?(?:passage|text|story|dialogue|conversation|article|poem)",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Passage:
    line: SourceLine
    text: str
    # None when the introduction names no questions. The passage then lasts until the next heading.
    question_numbers: range | None


def find_question_range(text: str) -> range | None:
    """Return 3, 4 and 5 for `อ่านข้อความต่อไปนี้แล้วตอบคำถามข้อ 3-5`."""
    start = text[:MAX_INTRODUCTION_LENGTH]
    match = QUESTION_RANGE.search(start)
    if match is None or not READING_VERB.search(start):
        return None
    return range(int(match["first"]), int(match["last"]) + 1) or None


def is_introduction(text: str) -> bool:
    return bool(
        find_question_range(text) or OPEN_INTRODUCTION.search(text[:MAX_INTRODUCTION_LENGTH])
    )


def split_off_passage(lines: list[SourceLine]) -> tuple[list[SourceLine], Passage | None]:
    """Return the lines that precede a passage, and the passage."""
    index = next((i for i, line in enumerate(lines) if is_introduction(line.text)), None)
    if index is None:
        return lines, None
    introduction = lines[index]
    question_numbers = find_question_range(introduction.text)
    # A short introduction is left out, because its question numbers change with shuffling.
    is_short = len(introduction.text) <= MAX_INTRODUCTION_LENGTH
    text = join_lines(lines[index + 1 if is_short else index :])
    if text:
        return lines[:index], Passage(introduction, text, question_numbers)
    if SECTION_HEADING.match(introduction.text):
        return lines, None
    # The introduction follows its passage, or is the whole passage.
    return [], Passage(introduction, join_lines(lines), question_numbers)
