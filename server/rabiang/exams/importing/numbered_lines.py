"""Decides whether a line that starts with a number is a question or a choice."""

from dataclasses import dataclass

from rabiang.exams.importing.drafts import SourceLine
from rabiang.exams.importing.labels import DIGIT_LABELS, Marker, list_inline_markers
from rabiang.exams.importing.paper_questions import PaperQuestion

# Bounds each lookahead, which keeps parsing linear.
LOOKAHEAD_LINE_COUNT = 40


@dataclass(frozen=True, slots=True)
class NumberedLine:
    line: SourceLine
    marker: Marker
    # The leading markers of the next LOOKAHEAD_LINE_COUNT lines.
    following_markers: list[Marker]

    def list_inline_indexes(self) -> list[int]:
        markers = list_inline_markers(self.line.text)
        return [marker.index for marker in markers if marker.style == self.marker.style]


def starts_choice_list(numbered: NumberedLine) -> bool:
    """Whether the line is `1.` and is followed directly by `2.`."""
    if numbered.marker.index != 0:
        return False
    following = numbered.following_markers[:1]
    if following and following[0].index == 0:
        return False
    return 1 in numbered.list_inline_indexes() or any(
        (marker.style, marker.index) == (numbered.marker.style, 1) for marker in following
    )


def starts_next_question(numbered: NumberedLine) -> bool:
    """Settle `5.` after choice 4 of question 4: a question is followed by its own first choice."""
    marker, following = numbered.marker, numbered.following_markers
    if not following or following[0].index != 0:
        return False
    if following[0].style == marker.style:
        return True
    next_number = next((other for other in following if other.style == marker.style), None)
    return next_number is not None and next_number.index == marker.index + 1


def is_numbered_choice(question: PaperQuestion, numbered: NumberedLine) -> bool:
    marker, last_marker = numbered.marker, question.last_marker
    if not 0 <= marker.index < len(DIGIT_LABELS):
        return False
    has_own_punctuation = question.number is None or marker.punctuation != question.punctuation
    if last_marker is None or last_marker.style != marker.style:
        is_first = marker.index == 0 and has_own_punctuation and last_marker is None
        return is_first or starts_choice_list(numbered)
    if has_own_punctuation:
        return True
    last_line = NumberedLine(question.choice_lines[-1].line, last_marker, [])
    inline_indexes = last_line.list_inline_indexes()
    # Across, `3.` follows `1. … 2. …`. In two columns, `2.` follows `1. … 3. …`.
    next_index = last_marker.index + 1
    while next_index in inline_indexes:
        next_index += 1
    if marker.index != next_index:
        return False
    is_next_number = marker.index == question.number
    return not (is_next_number and next_index >= 2 and starts_next_question(numbered))
