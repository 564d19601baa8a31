"""One class's scores in memory, and the results that follow from them."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from fractions import Fraction
from uuid import UUID

from rabiang.classes.attendance import PeriodCounts
from rabiang.classes.models import SchoolClass
from rabiang.core.curriculum import GradePart
from rabiang.gradebook.arithmetic import (
    FULL_SCORE,
    CountedScore,
    ResultFlag,
    TermMark,
    compute_part_points,
    compute_total,
    round_half_up,
    suggest_flag,
)
from rabiang.gradebook.models import TermResult
from rabiang.schools.models import Term

DEFAULT_WEIGHTS = {
    GradePart.BEFORE_MIDTERM: 25,
    GradePart.MIDTERM: 20,
    GradePart.AFTER_MIDTERM: 25,
    GradePart.FINAL: 30,
}


class GradebookItemKind(StrEnum):
    ASSIGNMENT = "assignment"
    EXAM = "exam"
    COLUMN = "column"


class GradebookCellState(StrEnum):
    # `MARKED` comes from an exam attempt, and is locked. `ENTERED` was given by a teacher.
    MARKED = "marked"
    ENTERED = "entered"
    EXCUSED = "excused"
    # Handed in, but not marked yet.
    UNMARKED = "unmarked"
    NOT_DUE = "notDue"
    MISSING = "missing"


SCORED_STATES = frozenset({GradebookCellState.MARKED, GradebookCellState.ENTERED})
SETTLED_STATES = SCORED_STATES | {GradebookCellState.EXCUSED}


@dataclass(frozen=True, slots=True)
class Cell:
    """An `EXCUSED` cell keeps its exam's marked `score`, which does not count."""

    state: GradebookCellState
    score: Decimal | None = None


MISSING_CELL = Cell(GradebookCellState.MISSING)
NOT_DUE_CELL = Cell(GradebookCellState.NOT_DUE)


@dataclass(frozen=True, slots=True)
class Item:
    id: UUID
    kind: GradebookItemKind
    title: str
    part: GradePart
    max_score: int
    dated_at: datetime
    is_due: bool
    is_released: bool = True
    # By student id. A student without one is missing once the item is due.
    cells: dict[UUID, Cell] = field(default_factory=dict)

    def get_cell(self, student_id: UUID) -> Cell:
        return self.cells.get(student_id) or (MISSING_CELL if self.is_due else NOT_DUE_CELL)

    def is_locked(self, student_id: UUID) -> bool:
        """An attempt's score cannot be typed over."""
        cell = self.get_cell(student_id)
        return cell.score is not None and cell.state is not GradebookCellState.ENTERED

    def accepts_score(self, score: Decimal) -> bool:
        """An assignment's score is a whole number."""
        return self.kind is not GradebookItemKind.ASSIGNMENT or score == int(score)


@dataclass
class ClassSheet:
    school_class: SchoolClass
    term: Term
    weights: dict[GradePart, int]
    items: list[Item] = field(default_factory=list)
    results: dict[UUID, TermResult] = field(default_factory=dict)
    attendance: dict[UUID, PeriodCounts] = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class StudentTotals:
    cells: list[Cell]
    part_points: dict[GradePart, Fraction]
    computed_total: int | None
    term_score: Decimal | None
    mark: TermMark
    aptitude_note: str
    attendance: PeriodCounts
    missing_count: int
    suggested_flag: ResultFlag | None
    is_settled: bool


def build_term_score_item(sheet: ClassSheet) -> Item:
    """Return the term scores as an item, so that they are validated like any other column."""
    return Item(
        id=sheet.school_class.id,
        kind=GradebookItemKind.COLUMN,
        title="",
        part=GradePart.FINAL,
        max_score=FULL_SCORE,
        dated_at=sheet.school_class.created_at,
        is_due=False,
        cells={
            student_id: Cell(GradebookCellState.ENTERED, result.term_score)
            for student_id, result in sheet.results.items()
            if result.term_score is not None
        },
    )


def list_counted_scores(items: list[Item], cells: list[Cell]) -> list[CountedScore]:
    return [
        CountedScore(item.part, cell.score, item.max_score)
        for item, cell in zip(items, cells, strict=True)
        if cell.state in SCORED_STATES and cell.score is not None
    ]


def compute_student_totals(sheet: ClassSheet, student_id: UUID) -> StudentTotals:
    cells = [item.get_cell(student_id) for item in sheet.items]
    part_points = compute_part_points(sheet.weights, list_counted_scores(sheet.items, cells))
    computed_total = compute_total(sheet.weights, part_points)
    result = sheet.results.get(student_id)
    term_score = result.term_score if result else None
    total = computed_total if term_score is None else round_half_up(term_score)
    mark = TermMark(total, result.flag, result.resit_score) if result else TermMark(total)
    attendance = sheet.attendance.get(student_id, PeriodCounts())
    # Items of a part that weighs nothing cannot change the total. Nor can any under `term_score`.
    open_states = [
        cell.state
        for item, cell in zip(sheet.items, cells, strict=True)
        if term_score is None and sheet.weights[item.part] and cell.state not in SETTLED_STATES
    ]
    missing_count = open_states.count(GradebookCellState.MISSING)
    return StudentTotals(
        cells=cells,
        part_points=part_points,
        computed_total=computed_total,
        term_score=term_score,
        mark=mark,
        aptitude_note=result.aptitude_note if result else "",
        attendance=attendance,
        missing_count=missing_count,
        suggested_flag=suggest_flag(attendance, missing_count),
        is_settled=mark.flag is not None or (total is not None and not open_states),
    )


def find_revealed_exam(sheet: ClassSheet, all_totals: list[StudentTotals]) -> Item | None:
    """Return an unreleased exam whose score is part of a total that publishing would show."""
    for totals in all_totals:
        if totals.term_score is not None or totals.mark.flag:
            continue
        for item, cell in zip(sheet.items, totals.cells, strict=True):
            if not item.is_released and sheet.weights[item.part] and cell.state in SCORED_STATES:
                return item
    return None
