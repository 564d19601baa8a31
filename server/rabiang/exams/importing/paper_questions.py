"""The lines of one question of a typed paper, and their conversion to a draft."""

import re
from dataclasses import dataclass, field

from rabiang.core.text import THAI_DIGITS
from rabiang.exams.importing.choices import ChoiceLine, read_choices, split_inline_choices
from rabiang.exams.importing.drafts import QuestionDraft, SourceLine, join_lines
from rabiang.exams.importing.labels import LABEL, Marker, parse_label
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode

# `และ` is often typed with no space after it.
LABEL_REFERENCE = re.compile(rf"(?:^|[\s(,>→-]|และ|ข้อ)({LABEL})(?![0-9A-Za-zก-ฮะ-ฺ็-๙])")


@dataclass(slots=True)
class PaperQuestion:
    draft: QuestionDraft
    number: int | None
    # The punctuation of the question's number, or None for `ข้อ 1` and for no number.
    punctuation: str | None
    stem_lines: list[SourceLine]
    choice_lines: list[ChoiceLine] = field(default_factory=list)
    # The first marker of a list of statements that turned out to be part of the stem.
    statement_marker: Marker | None = None
    explanation_lines: list[SourceLine] = field(default_factory=list)

    @property
    def last_marker(self) -> Marker | None:
        return self.choice_lines[-1].markers[0] if self.choice_lines else None

    @property
    def has_ended(self) -> bool:
        """Whether a key or an explanation has followed the choices."""
        return bool(self.choice_lines and (self.draft.keys or self.explanation_lines))

    def move_choices_to_stem(self) -> None:
        """Handle statements ก to ง that are followed by the real choices, `1) ก และ ข`."""
        if len(self.choice_lines) > 1:
            self.statement_marker = self.choice_lines[0].markers[0]
        for choice_line in self.choice_lines:
            self.stem_lines += [choice_line.line, *choice_line.wrapped_lines]
        self.choice_lines = []

    def move_inline_choices_from_stem(self) -> None:
        if self.choice_lines or not self.stem_lines:
            return
        if parts := split_inline_choices(self.stem_lines[-1]):
            self.stem_lines[-1], choice_line = parts
            self.choice_lines = [choice_line]

    def fill_draft(self) -> QuestionDraft:
        self.move_inline_choices_from_stem()
        self.draft.stem = join_lines(self.stem_lines)
        self.draft.explanation = join_lines(self.explanation_lines)
        if self.choice_lines:
            read_choices(self.draft, self.choice_lines)
        if self.statement_marker and not has_reference(self.draft.choices, self.statement_marker):
            # The two lists may be two questions, of which the second lost its number.
            self.draft.report_problem(ProblemCode.IRREGULAR_CHOICE_LABELS)
        return self.draft


def has_reference(choices: list[str], statement_marker: Marker) -> bool:
    labels = LABEL_REFERENCE.findall("\n".join(choices).translate(THAI_DIGITS))
    alphabets = {parsed_label[0] for label in labels if (parsed_label := parse_label(label))}
    return statement_marker.alphabet in alphabets
