"""What every format's parser produces, before the checks that all formats share."""

from dataclasses import dataclass, field

from rabiang.exams.importing.schemas import QuestionImportProblem, QuestionImportProblemCode

EXCERPT_LENGTH = 80


@dataclass(frozen=True, slots=True)
class SourceLine:
    number: int
    text: str


@dataclass(frozen=True, slots=True)
class TypedKey:
    """A key as the file gives it: a label such as `ก`, or the text of a choice."""

    line: SourceLine
    value: str


@dataclass(slots=True)
class QuestionDraft:
    line: SourceLine
    stem: str = ""
    choices: list[str] = field(default_factory=list)
    # The label of each choice, where the file has labels.
    labels: list[str] = field(default_factory=list)
    marked_indexes: list[int] = field(default_factory=list)
    keys: list[TypedKey] = field(default_factory=list)
    passage: str = ""
    explanation: str = ""
    # The text of each standard or indicator line or cell, none of them empty.
    curriculum_tags: list[str] = field(default_factory=list)
    is_markdown: bool = False
    problems: list[QuestionImportProblem] = field(default_factory=list)

    def report_problem(
        self, code: QuestionImportProblemCode, line: SourceLine | None = None
    ) -> None:
        self.problems.append(build_problem(code, line or self.line))


@dataclass(slots=True)
class ParsedFile:
    drafts: list[QuestionDraft] = field(default_factory=list)
    # The lines above the first question, or the rows above the first header.
    heading_lines: list[SourceLine] = field(default_factory=list)
    # Problems that belong to no draft.
    problems: list[QuestionImportProblem] = field(default_factory=list)

    def report_problem(self, code: QuestionImportProblemCode, line: SourceLine) -> None:
        self.problems.append(build_problem(code, line))


def build_problem(code: QuestionImportProblemCode, line: SourceLine) -> QuestionImportProblem:
    excerpt = " ".join(line.text[:EXCERPT_LENGTH].split())
    return QuestionImportProblem(line_number=line.number, code=code, excerpt=excerpt)


def join_lines(lines: list[SourceLine]) -> str:
    return "\n".join(line.text for line in lines).strip()
