"""Finds a paper's title among the lines above its first question."""

import re
from itertools import takewhile

from rabiang.exams.importing.drafts import SourceLine
from rabiang.exams.importing.passages import SECTION_HEADING

# The length of `Title` in `core.schemas`.
MAX_TITLE_LENGTH = 120

EXAM_WORD = re.compile(r"สอบ|แบบฝึก|แบบวัด|\b(?:quiz|test|exam|examination|midterm)\b", re.IGNORECASE)
# An instruction, a row of blanks for the student's name, or the school's name.
NON_TITLE = re.compile(
    r"^(?:จง|ให้นักเรียน|เลือกคำตอบ|โรงเรียน|(?:choose|select|circle|answer) )|[._…]{4}", re.IGNORECASE
)


def find_title(heading_lines: list[SourceLine]) -> str | None:
    """Return the first line that names an exam, or else the first line that can be a title."""
    lines = takewhile(lambda line: not SECTION_HEADING.match(line.text), heading_lines)
    texts = (" ".join(line.text.split()) for line in lines)
    candidates = [
        text
        for text in texts
        if any(map(str.isalpha, text))
        and len(text) <= MAX_TITLE_LENGTH
        and not NON_TITLE.search(text)
    ]
    return next(filter(EXAM_WORD.search, candidates), candidates[0] if candidates else None)
