"""Finding the students and the score columns in an imported table."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from uuid import UUID

from rabiang.core.text import fold_for_search, remove_name_prefix
from rabiang.exams.importing.number_formats import apply_number_format
from rabiang.files.imports import TableRow
from rabiang.gradebook.class_results import StudentResult

MAX_SCORE_SUFFIX = re.compile(r"\s*\((เต็ม)?\s*\d+(\.\d+)?\s*(คะแนน|points?)?\)$")
BLANK_TEXTS = {"", "-", "–", "—"}
HEADER_PUNCTUATION = re.compile(r"[\s\-–_/.:]")


class StudentField(Enum):
    """In order of precedence."""

    CODE = auto()
    NAME = auto()
    SURNAME = auto()
    ROLL_NUMBER = auto()


HEADERS_BY_FIELD = {
    StudentField.CODE: {
        *("เลขประจำตัว", "เลขประจำตัวนักเรียน", "รหัส", "รหัสนักเรียน", "รหัสประจำตัว"),
        *("studentid", "studentcode", "id"),
    },
    StudentField.NAME: {
        *("ชื่อ", "ชื่อสกุล", "ชื่อนามสกุล", "ชื่อนักเรียน"),
        *("name", "fullname", "firstname", "student", "studentname"),
    },
    StudentField.SURNAME: {"นามสกุล", "สกุล", "surname", "lastname"},
    StudentField.ROLL_NUMBER: {"เลขที่", "no", "number", "rollnumber", "rollno"},
}
SCORE_HEADERS = {"คะแนน", "คะแนนที่ได้", "score", "mark", "points"}
TOTAL_HEADERS = {"รวม", "คะแนนรวม", "รวมคะแนน", "คะแนนทั้งภาค", "total", "termscore"}
SUMMARY_LABELS = TOTAL_HEADERS | {"เฉลี่ย", "ค่าเฉลี่ย", "คะแนนเฉลี่ย", "คะแนนเต็ม", "average", "mean"}


@dataclass(frozen=True, slots=True)
class ImportColumn:
    """Where imported scores go. A null `item_id` is the term score."""

    item_id: UUID | None
    title: str
    max_score: int


@dataclass(frozen=True, slots=True)
class TableLayout:
    field_indexes: dict[StudentField, int]
    columns_by_index: dict[int, ImportColumn]
    ignored_headers: list[str]


def fold_title(text: str) -> str:
    """Ignore spacing and a trailing maximum, as in "Quiz 1 (10)"."""
    return MAX_SCORE_SUFFIX.sub("", fold_for_search(text)).replace(" ", "")


def fold_header(text: str) -> str:
    return HEADER_PUNCTUATION.sub("", fold_title(text))


def fold_identifier(text: str) -> str:
    """Ignore a name's prefix and spacing, and the leading zeros that a spreadsheet drops."""
    return remove_name_prefix(fold_for_search(text)).replace(" ", "").lstrip("0")


def find_field_indexes(row: TableRow) -> dict[StudentField, int]:
    """Return the student columns that `row` names. It is empty unless `row` is a header."""
    return {
        field: index
        for index, cell in enumerate(row.cells)
        for field, headers in HEADERS_BY_FIELD.items()
        if fold_header(cell) in headers
    }


def match_titles(headers: dict[int, str], columns: list[ImportColumn]) -> dict[int, ImportColumn]:
    """Pair `headers` with `columns` by title. Repeated titles pair in order."""
    columns_by_title = defaultdict(list)
    for column in columns:
        columns_by_title[fold_title(f"{column.title} ({column.max_score})")].append(column)
    matches = {}
    for index, header in headers.items():
        if candidates := columns_by_title[fold_title(header)]:
            matches[index] = candidates.pop(0)
    return matches


def find_unnamed_column(headers: dict[int, str], target: ImportColumn) -> int | None:
    """Return the one column that can hold `target`, when no header has its title."""
    generic_headers = SCORE_HEADERS if target.item_id else SCORE_HEADERS | TOTAL_HEADERS
    generic = [index for index, header in headers.items() if fold_header(header) in generic_headers]
    candidates = generic or list(headers)
    return candidates[0] if len(candidates) == 1 else None


def find_layout(
    header_row: TableRow, columns: list[ImportColumn], target: ImportColumn | None
) -> TableLayout:
    field_indexes = find_field_indexes(header_row)
    headers = {
        index: cell
        for index, cell in enumerate(header_row.cells)
        if cell and index not in field_indexes.values()
    }
    matches = match_titles(headers, columns)
    if target:
        unmatched = {index: header for index, header in headers.items() if index not in matches}
        matches = {index: column for index, column in matches.items() if column == target}
        if not matches and (index := find_unnamed_column(unmatched, target)) is not None:
            matches = {index: target}
    ignored_headers = [header for index, header in headers.items() if index not in matches]
    return TableLayout(field_indexes, matches, ignored_headers)


class StudentIndex:
    def __init__(self, students: Sequence[StudentResult]) -> None:
        self.students_by_key: dict[tuple[StudentField, str], list[StudentResult]] = defaultdict(
            list
        )
        for student in students:
            identifiers = {
                StudentField.CODE: student.student_code or "",
                StudentField.NAME: student.student.display_name,
                StudentField.ROLL_NUMBER: str(student.roll_number or ""),
            }
            for field, identifier in identifiers.items():
                if identifier:
                    self.students_by_key[field, fold_identifier(identifier)].append(student)
        self.known_fields = {field for field, _ in self.students_by_key}

    def find_students(self, identifiers: dict[StudentField, str]) -> list[StudentResult]:
        """Match by ID, else name, else roll number. Several results mean an ambiguous row."""
        matches = {
            field: self.students_by_key.get((field, fold_identifier(identifiers[field])), [])
            for field in StudentField
            if field in identifiers and field in self.known_fields
        }
        students = next(iter(matches.values()), [])
        namesakes = matches.get(StudentField.NAME, [])
        if len(students) == 1 and namesakes and students[0] not in namesakes:
            return [*students, *namesakes]
        return students

    def guess_field_indexes(self, rows: Sequence[TableRow]) -> dict[StudentField, int]:
        """Find the student columns of a table with no header, whose last column is the score."""
        width = count_filled_columns(rows)
        field_indexes = {}
        for field in self.known_fields:
            # A roll number looks like a score, so it counts only in the first column.
            for index in range(
                min(1, width - 1) if field is StudentField.ROLL_NUMBER else width - 1
            ):
                keys = [(field, fold_identifier(get_cell_text(row, index))) for row in rows]
                if 2 * sum(key in self.students_by_key for key in keys) >= len(rows):
                    field_indexes[field] = index
        return field_indexes


def get_cell_text(row: TableRow, index: int) -> str:
    return row.cells[index] if index < len(row.cells) else ""


def get_score_text(row: TableRow, index: int) -> str:
    """Excel stores 80% as 0.8, which must not pass as a score of 0.8."""
    text, number_format = get_cell_text(row, index), row.number_formats.get(index, "")
    if "%" not in number_format:
        return text
    return apply_number_format(text, number_format) or f"{text}%"


def count_filled_columns(rows: Sequence[TableRow]) -> int:
    """Ignore the empty columns that a trailing delimiter or a wide selection adds."""
    return max(index + 1 for row in rows for index, cell in enumerate(row.cells) if cell)


def read_identifiers(
    row: TableRow, field_indexes: dict[StudentField, int]
) -> dict[StudentField, str]:
    identifiers = {field: get_cell_text(row, index) for field, index in field_indexes.items()}
    surname = identifiers.pop(StudentField.SURNAME, "")
    if surname and StudentField.NAME in identifiers:
        identifiers[StudentField.NAME] += f" {surname}"
    return {field: text for field, text in identifiers.items() if text not in BLANK_TEXTS}


def is_summary_row(identifiers: dict[StudentField, str]) -> bool:
    return any(fold_header(text) in SUMMARY_LABELS for text in identifiers.values())
