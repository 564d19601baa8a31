"""Parses a typed paper in one pass. Aiken is the case with no question numbers."""

import re

from rabiang.exams.importing import keys
from rabiang.exams.importing.choices import ChoiceLine
from rabiang.exams.importing.drafts import ParsedFile, QuestionDraft, SourceLine, TypedKey
from rabiang.exams.importing.key_lists import KeyListReader
from rabiang.exams.importing.labels import NUMBER, Marker, find_leading_marker
from rabiang.exams.importing.numbered_lines import (
    LOOKAHEAD_LINE_COUNT,
    NumberedLine,
    is_numbered_choice,
    starts_choice_list,
)
from rabiang.exams.importing.paper_questions import PaperQuestion
from rabiang.exams.importing.passages import (
    SECTION_HEADING,
    Passage,
    find_question_range,
    is_introduction,
    split_off_passage,
)
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode

# A shorter line did not reach the margin, so the line after it is not its continuation.
MIN_WRAPPED_LINE_LENGTH = 50
# A longer line above the first question is more likely a passage than a heading.
MAX_HEADING_LENGTH = 200
MAX_CHOICE_LINE_COUNT = 16

WORDED_NUMBER = re.compile(
    rf"(?:ข้อ(?:ที่)?|question|q)\s{{0,3}}(?P<number>{NUMBER})(?:[.):](?!\d)|\s|$)", re.IGNORECASE
)
EXPLANATION = re.compile(
    r"(?:(?:คำอธิบาย|อธิบาย|เหตุผล|แนวคิด|วิธีทำ)(?:\s?:|\s|$)|(?:explanation|feedback)\s?:)",
    re.IGNORECASE,
)
CURRICULUM_TAG = re.compile(
    r"(?:มาตรฐาน(?:/ตัวชี้วัด)?|ตัวชี้วัด|standard|indicator)\s?(?::|(?=[ก-ฮ]\.?\s?\d))", re.IGNORECASE
)


class PaperParser:
    def __init__(self, lines: list[SourceLine]) -> None:
        self.lines = lines
        self.markers = [find_leading_marker(line.text) for line in lines]
        self.parsed_file = ParsedFile()
        self.questions: list[PaperQuestion] = []
        self.key_lists = KeyListReader(self.parsed_file, lines)
        # The question that the next line may belong to. A heading sets it to None.
        self.current: PaperQuestion | None = None
        # Lines whose role depends on what follows them.
        self.pending_lines: list[SourceLine] = []
        self.passage: Passage | None = None
        # The first question number that the introduction among `pending_lines` names.
        self.announced_number: int | None = None
        # The index in `questions` at the last heading.
        self.section_start: int | None = None

    def parse_lines(self) -> ParsedFile:
        for index, line in enumerate(self.lines):
            if self.questions and self.key_lists.read_line(index, self.current):
                self.end_question()
            else:
                self.read_line(index, line)
        self.end_question()
        self.report_stray_lines(self.pending_lines)
        self.parsed_file.drafts = [question.fill_draft() for question in self.questions]
        return self.parsed_file

    def read_line(self, index: int, line: SourceLine) -> None:
        marker = self.markers[index]
        if marker and marker.is_number:
            window = self.markers[index + 1 : index + 1 + LOOKAHEAD_LINE_COUNT]
            self.read_numbered_line(NumberedLine(line, marker, [m for m in window if m]))
        elif marker and self.announced_number is None:
            self.read_choice_line(line, marker)
        elif self.read_heading(line) or self.read_annotation(line):
            return
        elif match := WORDED_NUMBER.match(line.text):
            self.start_numbered_question(line, int(match["number"]), None, match.end())
        else:
            self.read_text(line)

    def read_text(self, line: SourceLine) -> None:
        if self.current and not self.current.choice_lines and not self.current.draft.keys:
            self.current.stem_lines.append(line)
        else:
            self.pending_lines.append(line)

    def read_heading(self, line: SourceLine) -> bool:
        numbers = find_question_range(line.text)
        # `จากข้อ 1-2` in a stem refers back, and introduces nothing.
        if numbers and self.current and numbers.start <= (self.current.number or 0):
            numbers = None
        is_section = SECTION_HEADING.match(line.text) is not None
        if not numbers and not is_section:
            return False
        self.end_question()
        self.pending_lines.append(line)
        self.passage = None
        self.announced_number = numbers.start if numbers else None
        if is_section:
            self.section_start = len(self.questions)
        return True

    def read_annotation(self, line: SourceLine) -> bool:
        """Read a key, explanation, standard or indicator line of the current question."""
        question = self.current
        if question is None:
            return False
        is_after_stem = bool(question.choice_lines or question.draft.keys)
        value = keys.find_key_value(line.text)
        if value and (question.choice_lines or keys.LABELLED_VALUE.match(value)):
            self.attach_continuation(question, is_certain=True)
            question.draft.keys.append(TypedKey(line, value))
        elif match := CURRICULUM_TAG.match(line.text):
            self.attach_continuation(question, is_certain=True)
            if tag := line.text[match.end() :].strip():
                question.draft.curriculum_tags.append(tag)
        elif is_after_stem and (match := EXPLANATION.match(line.text)):
            self.attach_continuation(question, is_certain=True)
            question.explanation_lines.append(SourceLine(line.number, line.text[match.end() :]))
        else:
            return False
        return True

    def read_numbered_line(self, numbered: NumberedLine) -> None:
        line, marker, question = numbered.line, numbered.marker, self.current
        number = marker.index + 1
        if self.announced_number is not None and number < self.announced_number:
            self.pending_lines.append(line)
        elif (
            question and not question.has_ended and is_numbered_choice(question, numbered)
        ) or self.is_unnumbered_question_choice(numbered):
            self.read_choice_line(line, marker)
        else:
            self.start_numbered_question(line, number, marker.punctuation, marker.end)

    def is_unnumbered_question_choice(self, numbered: NumberedLine) -> bool:
        has_stem = any(line.text for line in self.pending_lines) and self.announced_number is None
        return has_stem and numbered.marker.punctuation == "()" and starts_choice_list(numbered)

    def read_choice_line(self, line: SourceLine, marker: Marker) -> None:
        question = self.current
        if question and len(question.choice_lines) >= MAX_CHOICE_LINE_COUNT and marker.index > 0:
            question = None
        elif marker.index == 0:
            question = self.start_choice_list(line, marker)
        elif question:
            question.move_inline_choices_from_stem()
            last_marker = question.last_marker
            if last_marker and last_marker.alphabet == marker.alphabet:
                self.attach_continuation(question, is_certain=True)
            else:
                question = None
        if question:
            question.choice_lines.append(ChoiceLine(line, [marker]))
        else:
            self.read_text(line)

    def start_choice_list(self, line: SourceLine, marker: Marker) -> PaperQuestion:
        question = self.current
        if question and question.draft.keys and any(line.text for line in self.pending_lines):
            return self.start_unnumbered_question(line)
        if question is None or question.has_ended:
            return self.start_unnumbered_question(line)
        if question.last_marker and question.last_marker.style == marker.style:
            return self.start_unnumbered_question(line)
        question.move_choices_to_stem()
        question.stem_lines += self.pending_lines
        self.pending_lines = []
        return question

    def start_unnumbered_question(self, choice_line: SourceLine) -> PaperQuestion:
        """Take the last paragraph of `pending_lines` as the stem."""
        stem_lines: list[SourceLine] = []
        while self.pending_lines and (self.pending_lines[-1].text or not stem_lines):
            line = self.pending_lines.pop()
            if line.text:
                stem_lines.append(line)
        stem_lines.reverse()
        follows_numbered = bool(self.questions) and self.questions[-1].number is not None
        draft = QuestionDraft(stem_lines[0] if stem_lines else choice_line)
        if follows_numbered:
            draft.report_problem(ProblemCode.NUMBER_OUT_OF_SEQUENCE)
        return self.start_question(PaperQuestion(draft, None, None, stem_lines))

    def start_numbered_question(
        self, line: SourceLine, number: int, punctuation: str | None, stem_start: int
    ) -> None:
        if number == 1:
            self.discard_numbered_instructions()
        draft = QuestionDraft(line)
        previous_number = self.questions[-1].number if self.questions else None
        starts_section = number == 1 and self.section_start == len(self.questions)
        if previous_number is not None and number != previous_number + 1 and not starts_section:
            draft.report_problem(ProblemCode.NUMBER_OUT_OF_SEQUENCE)
        stem_line = SourceLine(line.number, line.text[stem_start:].strip())
        self.start_question(PaperQuestion(draft, number, punctuation, [stem_line]))
        self.key_lists.register_question(number, draft)

    def discard_numbered_instructions(self) -> None:
        """Drop the numbered items of คำชี้แจง above the first question."""
        if self.section_start != 0 or not self.questions:
            return
        for question in self.questions:
            question.move_inline_choices_from_stem()
        if any(question.choice_lines or question.draft.keys for question in self.questions):
            self.section_start = None
            return
        # A passage for the first questions was read as the end of the last instruction.
        self.pending_lines = self.questions[-1].stem_lines[1:] + self.pending_lines
        self.questions, self.current = [], None
        self.key_lists.drafts_by_number.clear()

    def start_question(self, question: PaperQuestion) -> PaperQuestion:
        self.end_question()
        stray_lines, passage = split_off_passage(self.pending_lines)
        self.report_stray_lines(stray_lines)
        if not self.questions:
            self.parsed_file.heading_lines += stray_lines
        self.passage = passage or self.passage
        numbers = self.passage.question_numbers if self.passage else None
        if self.passage and (numbers is None or (question.number or numbers.start) in numbers):
            question.draft.passage = self.passage.text
        elif passage:
            self.parsed_file.report_problem(ProblemCode.UNRECOGNISED_TEXT, passage.line)
        self.pending_lines, self.announced_number = [], None
        self.questions.append(question)
        self.current = question
        return question

    def end_question(self) -> None:
        if self.current:
            self.attach_continuation(self.current, is_certain=False)
        self.current = None

    def attach_continuation(self, question: PaperQuestion, *, is_certain: bool) -> None:
        """Move `pending_lines` to the last choice or the explanation that they continue.

        `is_certain` means that more of `question` follows them.
        """
        if question.has_ended or not question.choice_lines:
            target_lines = question.explanation_lines
            is_open = bool(target_lines)
        else:
            target_lines = question.choice_lines[-1].wrapped_lines
            is_open = len(question.choice_lines[-1].line.text) >= MIN_WRAPPED_LINE_LENGTH
        line_count = 0
        for line in self.pending_lines:
            if not is_certain and (not is_open or not line.text or is_introduction(line.text)):
                break
            line_count += 1
        target_lines += [line for line in self.pending_lines[:line_count] if line.text]
        del self.pending_lines[:line_count]

    def report_stray_lines(self, lines: list[SourceLine]) -> None:
        """Report the first line of each paragraph, except for titles and instructions."""
        is_heading = not self.questions
        is_reported = False
        for line in lines:
            starts_section = SECTION_HEADING.match(line.text) is not None
            is_heading = is_heading or starts_section
            is_expected = starts_section or (is_heading and len(line.text) <= MAX_HEADING_LENGTH)
            if not line.text:
                is_reported = False
            elif not is_reported and not is_expected and any(map(str.isalnum, line.text)):
                self.parsed_file.report_problem(ProblemCode.UNRECOGNISED_TEXT, line)
                is_reported = True


def split_trailing_key(line: SourceLine) -> list[SourceLine]:
    """Give the key in `ง. 4  เฉลย: ก` a line of its own."""
    match = keys.TRAILING_KEY.search(line.text)
    if match is None or keys.parse_key_entries(line.text, allows_remark=False):
        return [line]
    if keys.find_key_value(line.text):
        return [line]
    # In `ก. นักเรียน ตอบ 5`, only a colon, a bracket or a wide gap would make the end a key.
    text = line.text[: match.start()]
    if not (re.search(r"[:：=(\[\t]", match[0]) or text.endswith((" ", "\t"))):
        return [line]
    return [SourceLine(line.number, text.strip()), SourceLine(line.number, match[0].strip())]


def parse_paper(lines: list[SourceLine]) -> ParsedFile:
    stripped_lines = [SourceLine(line.number, line.text.strip()) for line in lines]
    return PaperParser(
        [part for line in stripped_lines for part in split_trailing_key(line)]
    ).parse_lines()
