"""Reads the list or table of keys that follows the questions of a typed paper."""

from collections import defaultdict, deque

from rabiang.exams.importing import keys
from rabiang.exams.importing.drafts import ParsedFile, QuestionDraft, SourceLine, TypedKey
from rabiang.exams.importing.paper_questions import PaperQuestion
from rabiang.exams.importing.passages import SECTION_HEADING
from rabiang.exams.importing.schemas import QuestionImportProblemCode as ProblemCode


def find_final_list_start(lines: list[SourceLine]) -> int:
    """Return the index from which every line holds only key entries."""
    start = len(lines)
    for index in reversed(range(len(lines))):
        if keys.parse_key_entries(lines[index].text, allows_remark=False):
            start = index
        elif lines[index].text:
            break
    return start


class KeyListReader:
    def __init__(self, parsed_file: ParsedFile, lines: list[SourceLine]) -> None:
        self.parsed_file = parsed_file
        self.lines = lines
        self.final_list_start = find_final_list_start(lines)
        # A number repeats when each section starts at 1. Its keys then come in the same order.
        self.drafts_by_number: defaultdict[int, deque[QuestionDraft]] = defaultdict(deque)
        self.keyed_drafts: dict[int, QuestionDraft] = {}
        self.is_in_list = False
        self.key_row_index: int | None = None

    def register_question(self, number: int, draft: QuestionDraft) -> None:
        self.drafts_by_number[number].append(draft)
        self.is_in_list = False

    def read_line(self, index: int, question: PaperQuestion | None) -> bool:
        """Consume the line at `index` if it is part of a key list."""
        line = self.lines[index]
        text = keys.collapse_spaces(line.text)
        if keys.KEY_LIST_HEADING.fullmatch(text.strip("*-=_ ")):
            self.is_in_list = True
            return True
        if self.is_in_list:
            return self.read_list_line(index, text)
        last_marker = question.last_marker if question else None
        prefix = keys.KEY_LIST_PREFIX.match(text)
        entries = keys.parse_key_entries(text[prefix.end() if prefix else 0 :], allows_remark=False)
        if prefix:
            # After numbered choices, `เฉลย 1. ก` is the first choice and its text.
            is_list = len(entries) > (1 if last_marker and last_marker.is_number else 0)
        else:
            # With no heading, `1. ก 2. ข` could be numbered choices. Only a final list is taken.
            has_choices = question is None or (last_marker and not last_marker.is_number)
            is_list = bool(index == self.final_list_start and has_choices)
        if is_list:
            self.is_in_list = True
            self.assign_keys(line, entries)
        return is_list

    def read_list_line(self, index: int, text: str) -> bool:
        if not text or index == self.key_row_index or keys.KEY_TABLE_HEADINGS.fullmatch(text):
            return True
        next_text = self.lines[index + 1].text if index + 1 < len(self.lines) else ""
        if entries := keys.parse_key_table(text, next_text):
            self.key_row_index = index + 1
            self.assign_keys(self.lines[index + 1], entries)
            return True
        entries = keys.parse_key_entries(text, allows_remark=True)
        # `11. A boy…` after the keys of questions 1 to 10 is the next question.
        has_remark = len(entries) == 1 and not keys.is_bare_label(entries[0].value)
        if has_remark and not self.drafts_by_number[entries[0].question_number]:
            return False
        self.assign_keys(self.lines[index], entries)
        heads_keys = SECTION_HEADING.match(text) and keys.KEY_ENTRY.match(next_text)
        return bool(entries or heads_keys)

    def assign_keys(self, line: SourceLine, entries: list[keys.KeyEntry]) -> None:
        for entry in entries:
            number = entry.question_number
            if self.drafts_by_number[number]:
                self.keyed_drafts[number] = self.drafts_by_number[number].popleft()
            if number in self.keyed_drafts:
                self.keyed_drafts[number].keys.append(TypedKey(line, entry.value))
            else:
                self.parsed_file.report_problem(ProblemCode.KEY_WITHOUT_QUESTION, line)
