"""Splits the choice lines of one question, which may hold several choices each."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from rabiang.exams.importing.drafts import QuestionDraft, SourceLine
from rabiang.exams.importing.labels import KEY_MARKS, Marker, list_inline_markers
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode

# One mark at either end. `2*3`, `*emphasis*` and `*.txt` are not keys.
MARKED_CHOICE = re.compile(
    rf"[{KEY_MARKS}](?!\.)(?P<after>[^{KEY_MARKS}]+)|(?P<before>[^{KEY_MARKS}].*)[{KEY_MARKS}]",
    re.DOTALL,
)


@dataclass(slots=True)
class ChoiceLine:
    line: SourceLine
    markers: list[Marker]
    wrapped_lines: list[SourceLine] = field(default_factory=list)


def has_wide_gap(text: str, marker: Marker) -> bool:
    gap = text[max(marker.start - 2, 0) : marker.start]
    return gap.endswith("\t") or gap.isspace()


def has_trailing_space(text: str, marker: Marker) -> bool:
    return not text[marker.end : marker.end + 1].strip(f" \t{KEY_MARKS}")


def find_inline_marker(choice_line: ChoiceLine, index: int, needs_gap: bool) -> Marker | None:
    """Find the label with `index` after the last choice that was found in `choice_line`."""
    text, previous = choice_line.line.text, choice_line.markers[-1]
    if previous.index >= index:
        return None
    candidates = [
        marker
        for marker in list_inline_markers(text)
        if (marker.style, marker.index) == (previous.style, index) and marker.start > previous.end
    ]
    for marker in candidates:
        if has_wide_gap(text, marker):
            return marker
    if needs_gap:
        return None
    # In `ง. อ.เมือง จ.น่าน`, the missing space shows that `จ.` is not a label.
    needs_space = has_trailing_space(text, previous) and previous.punctuation == "."
    return next((m for m in candidates if has_trailing_space(text, m) or not needs_space), None)


def add_inline_markers(choice_lines: list[ChoiceLine]) -> None:
    """Look inside the lines for each label that starts no line, until one is missing."""
    leading_indexes = {choice_line.markers[0].index for choice_line in choice_lines}
    is_one_per_line = len(choice_lines) > 2 and max(leading_indexes) == len(choice_lines) - 1
    for index in range(len(choice_lines[0].markers[0].alphabet)):
        if index in leading_indexes:
            continue
        # Two columns that read ก ค / ข ง put each label in the line with the lowest last label.
        by_last_index = sorted(choice_lines, key=lambda choice_line: choice_line.markers[-1].index)
        for choice_line in by_last_index:
            if marker := find_inline_marker(choice_line, index, needs_gap=is_one_per_line):
                choice_line.markers.append(marker)
                is_one_per_line = False
                break
        else:
            return


def list_labelled_texts(choice_line: ChoiceLine) -> list[tuple[Marker, str]]:
    text, markers = choice_line.line.text, choice_line.markers
    texts = [text[marker.end : following.start] for marker, following in pairwise(markers)]
    wrapped_texts = [line.text for line in choice_line.wrapped_lines]
    texts.append("\n".join([text[markers[-1].end :], *wrapped_texts]))
    return [(marker, text.strip()) for marker, text in zip(markers, texts, strict=True)]


def remove_key_mark(text: str) -> str:
    match = MARKED_CHOICE.fullmatch(text)
    return (match["after"] or match["before"]).strip() if match else text


def read_choices(draft: QuestionDraft, choice_lines: list[ChoiceLine]) -> None:
    """Fill in the choices of `draft` in label order, and the ones that are marked as the key."""
    add_inline_markers(choice_lines)
    labelled_texts = [pair for line in choice_lines for pair in list_labelled_texts(line)]
    labelled_texts.sort(key=lambda pair: pair[0].index)
    markers = [marker for marker, _ in labelled_texts]
    texts = [text for _, text in labelled_texts]
    if [marker.index for marker in markers] != list(range(len(markers))):
        draft.report_problem(ProblemCode.IRREGULAR_CHOICE_LABELS, choice_lines[0].line)
    unmarked_texts = [remove_key_mark(text) for text in texts]
    marked_indexes = [
        index
        for index, marker in enumerate(markers)
        if marker.has_key_mark or unmarked_texts[index] != texts[index]
    ]
    # A mark on every choice is part of the text, or a bullet.
    has_key = len(marked_indexes) < len(markers)
    draft.labels = [marker.alphabet[marker.index : marker.index + 1] for marker in markers]
    draft.choices = unmarked_texts if has_key else texts
    draft.marked_indexes = marked_indexes if has_key else []


def split_inline_choices(line: SourceLine) -> tuple[SourceLine, ChoiceLine] | None:
    """Split `1 + 1 = ? ก. 1 ข. 2` into its stem and its choices, if it has any."""
    markers = list_inline_markers(line.text)
    first = next((marker for marker in reversed(markers) if marker.index == 0), None)
    if first is None:
        return None
    # `ง. ถูกทั้ง ก. และ ข.` repeats the first label, so take its first use in that style.
    first = next(marker for marker in markers if (marker.style, marker.index) == (first.style, 0))
    if find_inline_marker(ChoiceLine(line, [first]), 1, needs_gap=False) is None:
        return None
    return SourceLine(line.number, line.text[: first.start].strip()), ChoiceLine(line, [first])
