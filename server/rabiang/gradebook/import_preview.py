"""Turning an imported table or a pasted column into score changes. Nothing is saved here."""

import re
from decimal import Decimal
from uuid import UUID

from rabiang.core.errors import NotFoundError
from rabiang.core.text import fold_for_search
from rabiang.files.imports import TableRow, read_table
from rabiang.gradebook.arithmetic import FULL_SCORE
from rabiang.gradebook.class_results import ClassResults, StudentResult
from rabiang.gradebook.import_layout import (
    BLANK_TEXTS,
    ImportColumn,
    StudentIndex,
    TableLayout,
    count_filled_columns,
    find_field_indexes,
    find_layout,
    get_score_text,
    is_summary_row,
    read_identifiers,
)
from rabiang.gradebook.schemas import (
    ScoreImportChange,
    ScoreImportPreview,
    ScoreImportProblem,
    ScoreImportProblemKind,
    ScoreImportTarget,
)
from rabiang.gradebook.scoring import convert_score
from rabiang.gradebook.sheet import Cell, GradebookCellState, Item, build_term_score_item
from rabiang.gradebook.workbook import LABELS

MAX_ROW_COUNT = 2_000
MAX_PROBLEM_COUNT = 50
MAX_QUOTED_LENGTH = 80
# A comma is a decimal mark only before one or two digits, because "1,000" is ambiguous.
SCORE_PATTERN = re.compile(r"[-+]?(\d{1,9}(\.\d*|,\d{1,2})?|\.\d+)", re.ASCII)
ROW_PATTERN = re.compile(r"(?P<student>.+?) ?[ ,;] ?(?P<score>\d+,\d{1,2}|[^ ,;]+)")
EXCUSED_TEXTS = {fold_for_search(labels["excused"]) for labels in LABELS.values()}


def parse_cell(text: str) -> Cell | None:
    """Return `text` as a cell, which is `MISSING` if blank. Return None if it is not a score."""
    folded = fold_for_search(text)
    if folded in BLANK_TEXTS:
        return Cell(GradebookCellState.MISSING)
    if folded in EXCUSED_TEXTS:
        return Cell(GradebookCellState.EXCUSED)
    if SCORE_PATTERN.fullmatch(folded):
        return Cell(GradebookCellState.ENTERED, convert_score(Decimal(folded.replace(",", "."))))
    return None


def split_line(line: str) -> list[str]:
    """Split `line` into a student and a score, unless all of it is one score."""
    text = " ".join(line.split())
    match = ROW_PATTERN.fullmatch(text) if parse_cell(text) is None else None
    return [match["student"], match["score"]] if match else [text]


def read_untabbed_rows(lines: list[str]) -> list[TableRow]:
    """Return `lines` as rows if most are a student and a score. Otherwise return no rows."""
    rows = [
        TableRow(None, line_number, split_line(line))
        for line_number, line in enumerate(lines, start=1)
        if line.strip()
    ]
    pair_count = sum(len(row.cells) > 1 for row in rows)
    return rows if 2 * pair_count > len(rows) else []


class PreviewBuilder:
    def __init__(self, results: ClassResults, target: ScoreImportTarget) -> None:
        self.results = results
        self.preview = ScoreImportPreview()
        self.student_index = StudentIndex(results.students)
        self.imported_keys: set[tuple[UUID | None, UUID]] = set()
        items = results.sheet.items
        self.items: dict[UUID | None, Item] = {item.id: item for item in items}
        self.items[None] = build_term_score_item(results.sheet)
        self.columns = [ImportColumn(item.id, item.title, item.max_score) for item in items]
        self.target: ImportColumn | None = None
        if target.is_term_score:
            self.target = ImportColumn(None, "", FULL_SCORE)
        elif target.item_id:
            if target.item_id not in self.items:
                raise NotFoundError(f"item_id={target.item_id} not found")
            self.target = next(
                column for column in self.columns if column.item_id == target.item_id
            )

    def add_problem(
        self, kind: ScoreImportProblemKind, line_number: int | None = None, **params: object
    ) -> None:
        if len(self.preview.problems) < MAX_PROBLEM_COUNT:
            texts = {name: str(value)[:MAX_QUOTED_LENGTH] for name, value in params.items()}
            problem = ScoreImportProblem(kind=kind, line_number=line_number, params=texts)
            self.preview.problems.append(problem)

    def add_score(
        self, student: StudentResult, column: ImportColumn, text: str, line_number: int
    ) -> None:
        name, key = student.student.display_name, (column.item_id, student.student.id)
        item = self.items[column.item_id]
        cell, current = parse_cell(text), item.get_cell(student.student.id)
        if cell and cell.state is GradebookCellState.MISSING:
            return
        is_excused = cell is not None and cell.state is GradebookCellState.EXCUSED
        was_excused = current.state is GradebookCellState.EXCUSED
        problem = None
        if key in self.imported_keys:
            problem = ScoreImportProblemKind.DUPLICATE_STUDENT
        elif cell is None or (is_excused and column.item_id is None):
            problem = ScoreImportProblemKind.INVALID_SCORE
        elif cell.score is not None and not 0 <= cell.score <= column.max_score:
            problem = ScoreImportProblemKind.SCORE_OUT_OF_RANGE
        elif is_excused == was_excused and (is_excused or cell.score == current.score):
            self.preview.unchanged_count += 1
        elif cell.score is not None and not item.accepts_score(cell.score):
            problem = ScoreImportProblemKind.SCORE_NOT_WHOLE
        elif not is_excused and item.is_locked(student.student.id):
            problem = ScoreImportProblemKind.SCORE_LOCKED
        else:
            self.preview.changes.append(
                ScoreImportChange(
                    item_id=column.item_id,
                    student_id=student.student.id,
                    student_name=name,
                    seen_cell=current,
                    score=cell.score,
                    is_excused=is_excused,
                )
            )
        self.imported_keys.add(key)
        if problem:
            self.add_problem(problem, line_number, name=name, value=text, maxScore=column.max_score)

    def add_table_row(self, row: TableRow, layout: TableLayout) -> None:
        identifiers = read_identifiers(row, layout.field_indexes)
        texts = {index: get_score_text(row, index) for index in layout.columns_by_index}
        if not any(texts.values()) or is_summary_row(identifiers):
            return
        students = self.student_index.find_students(identifiers)
        if len(students) == 1:
            for index, column in layout.columns_by_index.items():
                self.add_score(students[0], column, texts[index], row.line_number)
            return
        # A row of maximum scores or of sums names no student.
        if identifiers:
            kind = (
                ScoreImportProblemKind.AMBIGUOUS_STUDENT
                if students
                else ScoreImportProblemKind.UNKNOWN_STUDENT
            )
            self.add_problem(kind, row.line_number, name=" ".join(identifiers.values()))

    def add_headed_table(self, rows: list[TableRow]) -> None:
        """A header applies up to the next header or the end of its sheet."""
        layout, sheet_name, has_score_column = None, None, False
        for row in rows:
            if find_field_indexes(row):
                layout, sheet_name = find_layout(row, self.columns, self.target), row.sheet_name
                has_score_column |= bool(layout.columns_by_index)
                ignored_headers = [*self.preview.ignored_headers, *layout.ignored_headers]
                self.preview.ignored_headers = list(dict.fromkeys(ignored_headers))
            elif layout and row.sheet_name == sheet_name:
                self.add_table_row(row, layout)
        if not has_score_column:
            self.add_problem(ScoreImportProblemKind.NO_SCORE_COLUMN)

    def add_column(self, lines: list[str], target: ImportColumn) -> None:
        """`lines` has one score for each student in roll order, optionally below a header."""
        students = self.results.students
        first_index = 1 if parse_cell(lines[0]) is None and len(lines) > len(students) else 0
        texts = lines[first_index:]
        if len(texts) < len(students) or any(text.strip() for text in texts[len(students) :]):
            kind = ScoreImportProblemKind.ROW_COUNT_MISMATCH
            self.add_problem(kind, rowCount=len(texts), studentCount=len(students))
            return
        for index, student in enumerate(students):
            self.add_score(student, target, texts[index].strip(), first_index + index + 1)

    def add_table(self, rows: list[TableRow]) -> None:
        if any(map(find_field_indexes, rows)):
            self.add_headed_table(rows)
        elif self.target is None or not rows:
            self.add_problem(ScoreImportProblemKind.NO_SCORE_COLUMN)
        elif field_indexes := self.student_index.guess_field_indexes(rows):
            score_index = count_filled_columns(rows) - 1
            for row in rows:
                self.add_table_row(row, TableLayout(field_indexes, {score_index: self.target}, []))
        else:
            self.add_problem(ScoreImportProblemKind.NO_STUDENT_COLUMN)


def preview_file(
    results: ClassResults, target: ScoreImportTarget, content: bytes
) -> ScoreImportPreview:
    builder = PreviewBuilder(results, target)
    builder.add_table(read_table(content, MAX_ROW_COUNT))
    return builder.preview


def preview_text(results: ClassResults, target: ScoreImportTarget, text: str) -> ScoreImportPreview:
    """`text` is tab-separated rows, lines of a student and a score, or a single column."""
    if "\t" in text:
        return preview_file(results, target, text.encode())
    builder = PreviewBuilder(results, target)
    lines = text.splitlines()
    if rows := read_untabbed_rows(lines):
        builder.add_table(rows)
    elif builder.target:
        builder.add_column(lines, builder.target)
    else:
        builder.add_problem(ScoreImportProblemKind.NO_SCORE_COLUMN)
    return builder.preview
