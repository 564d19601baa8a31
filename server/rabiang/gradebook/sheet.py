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

# (item_id, student_id)
CellKey = tuple[UUID, UUID]


class GradebookItemKind(StrEnum):
    ASSIGNMENT = "assignment"
    EXAM = "exam"
    COLUMN = "column"


class GradebookCellState(StrEnum):
    # `MARKED` comes from the assignment or exam. `ENTERED` was typed into the gradebook.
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
class Item:
    id: UUID
    kind: GradebookItemKind
    title: str
    part: GradePart
    max_score: int
    dated_at: datetime
    is_due: bool
    is_released: bool = True


@dataclass(frozen=True, slots=True)
class Cell:
    """An `EXCUSED` cell keeps its marked `score`, which does not count."""

    state: GradebookCellState
    score: Decimal | None = None


@dataclass
class ClassSheet:
    school_class: SchoolClass
    term: Term
    weights: dict[GradePart, int]
    items: list[Item] = field(default_factory=list)
    marked_scores: dict[CellKey, Decimal] = field(default_factory=dict)
    entered_scores: dict[CellKey, Decimal] = field(default_factory=dict)
    excused_keys: set[CellKey] = field(default_factory=set)
    # Work that is handed in, or whose due time is extended.
    pending_states: dict[CellKey, GradebookCellState] = field(default_factory=dict)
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


def get_cell(sheet: ClassSheet, item: Item, student_id: UUID) -> Cell:
    key = (item.id, student_id)
    marked_score = sheet.marked_scores.get(key)
    if key in sheet.excused_keys:
        return Cell(GradebookCellState.EXCUSED, marked_score)
    if marked_score is not None:
        return Cell(GradebookCellState.MARKED, marked_score)
    entered_score = sheet.entered_scores.get(key)
    # A zero that was filled in for missing work must not hide the work once it arrives.
    if entered_score == 0 and sheet.pending_states.get(key) is GradebookCellState.UNMARKED:
        return Cell(GradebookCellState.UNMARKED)
    # The assignment's or exam's `max_score` may have been lowered since the score was entered.
    if entered_score is not None and entered_score <= item.max_score:
        return Cell(GradebookCellState.ENTERED, entered_score)
    if key in sheet.pending_states:
        return Cell(sheet.pending_states[key])
    return Cell(GradebookCellState.MISSING if item.is_due else GradebookCellState.NOT_DUE)


def list_counted_scores(items: list[Item], cells: list[Cell]) -> list[CountedScore]:
    return [
        CountedScore(item.part, cell.score, item.max_score)
        for item, cell in zip(items, cells, strict=True)
        if cell.state in SCORED_STATES and cell.score is not None
    ]


def compute_student_totals(sheet: ClassSheet, student_id: UUID) -> StudentTotals:
    cells = [get_cell(sheet, item, student_id) for item in sheet.items]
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
