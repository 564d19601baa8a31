"""Reading sheets from assignments, exams and the gradebook's tables. The caller checks access."""

from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import Decimal
from functools import lru_cache
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    exists,
    func,
    select,
    true,
)

from rabiang.assignments.models import Assignment, Submission
from rabiang.assignments.status import WorkStatus, build_overdue_filter, build_work_status
from rabiang.classes.attendance import count_attended_periods
from rabiang.classes.models import SchoolClass
from rabiang.classes.parameters import NOW, Parameters
from rabiang.core.clock import get_local_date
from rabiang.core.curriculum import GradePart
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam
from rabiang.exams.scores import is_released, list_exam_scores
from rabiang.gradebook.models import EnteredScore, GradeWeighting, ScoreColumn, TermResult
from rabiang.gradebook.sheet import (
    DEFAULT_WEIGHTS,
    Cell,
    ClassSheet,
    GradebookCellState,
    GradebookItemKind,
    Item,
)
from rabiang.organisations.caller import Caller
from rabiang.schools.models import Term

PARTS = list(GradePart)
# `ASSIGNED` covers an extension past the assignment's due time. Returned work is like no work.
STATES_BY_WORK_STATUS = {
    WorkStatus.GRADED.value: GradebookCellState.ENTERED,
    WorkStatus.EXCUSED.value: GradebookCellState.EXCUSED,
    WorkStatus.SUBMITTED.value: GradebookCellState.UNMARKED,
    WorkStatus.ASSIGNED.value: GradebookCellState.NOT_DUE,
}

CLASS_IDS = any_(bindparam("class_ids", type_=ARRAY(Uuid)))
STUDENT_IDS = select(func.unnest(bindparam("student_ids", type_=ARRAY(Uuid))))


def build_student_filter(column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """`IS TRUE` keeps PostgreSQL from starting at the students, who have rows in many classes."""
    return column.in_(STUDENT_IDS).is_(True)


SELECT_WEIGHTINGS = (
    select(SchoolClass.id, Term, GradeWeighting)
    .join(Term, Term.id == SchoolClass.term_id)
    .outerjoin(GradeWeighting, GradeWeighting.class_id == SchoolClass.id)
    .where(SchoolClass.id == CLASS_IDS)
)
SELECT_ASSIGNMENTS = select(
    Assignment.id,
    Assignment.class_id,
    Assignment.title,
    Assignment.max_score,
    Assignment.due_at,
    Assignment.grade_part,
    build_overdue_filter(Assignment.due_at, NOW).label("is_due"),
).where(Assignment.class_id == CLASS_IDS, Assignment.posted_at.is_not(None))
SELECT_EXAMS = select(ClassExam).where(
    ClassExam.class_id == CLASS_IDS, ClassExam.question_count > 0
)
# A column has no due time: its blanks are missing once any student has a score.
SELECT_COLUMNS = select(
    ScoreColumn,
    exists().where(
        EnteredScore.class_id == ScoreColumn.class_id,
        EnteredScore.item_id == ScoreColumn.id,
        EnteredScore.score.is_not(None),
    ),
).where(ScoreColumn.class_id == CLASS_IDS)
# Cells are read as one row for each distinct value of an item, which has the students' ids.
WORK_STATUS = build_work_status(NOW).label("work_status")
SUBMISSION_CELLS = (
    select(
        WORK_STATUS, Submission.score, func.array_agg(Submission.student_id).label("student_ids")
    )
    .where(Submission.assignment_id == Assignment.id, build_student_filter(Submission.student_id))
    .group_by(WORK_STATUS, Submission.score)
    .correlate(Assignment)
    .lateral()
)
SELECT_SUBMISSION_CELLS = (
    select(Assignment.id, SUBMISSION_CELLS)
    .join_from(Assignment, SUBMISSION_CELLS, true())
    .where(Assignment.class_id == CLASS_IDS)
)
ENTERED_VALUE = (EnteredScore.item_id, EnteredScore.is_excused, EnteredScore.score)
SELECT_ENTERED_CELLS = (
    select(*ENTERED_VALUE, func.array_agg(EnteredScore.student_id))
    .where(EnteredScore.class_id == CLASS_IDS, build_student_filter(EnteredScore.student_id))
    .group_by(*ENTERED_VALUE)
)
SELECT_RESULTS = select(TermResult).where(
    TermResult.class_id == CLASS_IDS, build_student_filter(TermResult.student_id)
)

SheetsByClassId = dict[UUID, ClassSheet]


@lru_cache(maxsize=4_096)
def get_shared_cell(state: GradebookCellState, score: int | Decimal | None) -> Cell:
    """A sheet has thousands of cells but few distinct ones, and they are immutable."""
    return Cell(state, None if score is None else Decimal(score))


def get_default_part(caller: Caller, term: Term, instant: datetime) -> GradePart:
    midpoint = term.starts_on + (term.ends_on - term.starts_on) / 2
    is_before = get_local_date(instant, caller.time_zone) <= midpoint
    return GradePart.BEFORE_MIDTERM if is_before else GradePart.AFTER_MIDTERM


async def create_sheets(
    uow: UnitOfWork, classes: Sequence[SchoolClass], parameters: Parameters
) -> SheetsByClassId:
    classes_by_id = {school_class.id: school_class for school_class in classes}
    return {
        class_id: ClassSheet(
            classes_by_id[class_id],
            term,
            {part: getattr(weighting, to_snake(part)) for part in PARTS}
            if weighting
            else DEFAULT_WEIGHTS,
        )
        for class_id, term, weighting in await uow.session.execute(SELECT_WEIGHTINGS, parameters)
    }


async def add_items(
    uow: UnitOfWork, caller: Caller, sheets: SheetsByClassId, parameters: Parameters
) -> None:
    for row in await uow.session.execute(SELECT_ASSIGNMENTS, parameters):
        sheet = sheets[row.class_id]
        part = row.grade_part or get_default_part(caller, sheet.term, row.due_at)
        kind = GradebookItemKind.ASSIGNMENT
        sheet.items.append(
            Item(row.id, kind, row.title, part, row.max_score, row.due_at, row.is_due)
        )
    for exam in await uow.session.scalars(SELECT_EXAMS, parameters):
        sheet = sheets[exam.class_id]
        sheet.items.append(
            Item(
                id=exam.id,
                kind=GradebookItemKind.EXAM,
                title=exam.title,
                part=exam.grade_part or get_default_part(caller, sheet.term, exam.opens_at),
                max_score=exam.question_count,
                dated_at=exam.opens_at,
                is_due=exam.closes_at is not None and exam.closes_at <= uow.now,
                is_released=is_released(exam, uow.now),
            )
        )
    for column, is_due in await uow.session.execute(SELECT_COLUMNS, parameters):
        sheets[column.class_id].items.append(
            Item(
                id=column.id,
                kind=GradebookItemKind.COLUMN,
                title=column.title,
                part=column.part,
                max_score=column.max_score,
                dated_at=column.created_at,
                is_due=is_due,
            )
        )
    for sheet in sheets.values():
        sheet.items.sort(
            key=lambda item: (PARTS.index(item.part), item.dated_at, item.title, item.id)
        )


async def add_submission_cells(
    uow: UnitOfWork, items: dict[UUID, Item], parameters: Parameters
) -> None:
    rows = await uow.session.execute(SELECT_SUBMISSION_CELLS, parameters)
    for item_id, work_status, score, student_ids in rows:
        if item_id in items and work_status in STATES_BY_WORK_STATUS:
            cell = get_shared_cell(STATES_BY_WORK_STATUS[work_status], score)
            items[item_id].cells.update(dict.fromkeys(student_ids, cell))


async def add_entered_cells(
    uow: UnitOfWork, items: dict[UUID, Item], parameters: Parameters
) -> None:
    rows = await uow.session.execute(SELECT_ENTERED_CELLS, parameters)
    for item_id, is_excused, score, student_ids in rows:
        item = items.get(item_id)
        if item and is_excused:
            cell = get_shared_cell(GradebookCellState.EXCUSED, None)
        # Voiding a question may have lowered an exam's `max_score` since the score was entered.
        elif item and score is not None and score <= item.max_score:
            cell = get_shared_cell(GradebookCellState.ENTERED, score)
        else:
            continue
        item.cells.update(dict.fromkeys(student_ids, cell))


async def add_exam_cells(
    uow: UnitOfWork, items: dict[UUID, Item], class_ids: Collection[UUID], student_ids: list[UUID]
) -> None:
    """An attempt's score replaces an entered score, but not an excusal."""
    only_student_id = student_ids[0] if len(student_ids) == 1 else None
    for score in await list_exam_scores(uow, class_ids, only_student_id):
        if item := items.get(score.class_exam_id):
            is_excused = item.get_cell(score.student_id).state is GradebookCellState.EXCUSED
            state = GradebookCellState.EXCUSED if is_excused else GradebookCellState.MARKED
            item.cells[score.student_id] = get_shared_cell(state, score.correct_count)


async def load_sheets(
    uow: UnitOfWork, caller: Caller, classes: Sequence[SchoolClass], student_ids: list[UUID]
) -> SheetsByClassId:
    """Load the scores of `student_ids` in any number of `classes`, in nine statements."""
    class_ids = [school_class.id for school_class in classes]
    parameters: Parameters = {"class_ids": class_ids, "student_ids": student_ids, "now": uow.now}
    sheets = await create_sheets(uow, classes, parameters)
    await add_items(uow, caller, sheets, parameters)
    items = {item.id: item for sheet in sheets.values() for item in sheet.items}
    await add_submission_cells(uow, items, parameters)
    await add_entered_cells(uow, items, parameters)
    await add_exam_cells(uow, items, class_ids, student_ids)
    for result in await uow.session.scalars(SELECT_RESULTS, parameters):
        sheets[result.class_id].results[result.student_id] = result
    period_counts = await count_attended_periods(uow, class_ids, student_ids)
    for (class_id, student_id), counts in period_counts.items():
        sheets[class_id].attendance[student_id] = counts
    return sheets


async def load_sheet(
    uow: UnitOfWork, caller: Caller, school_class: SchoolClass, student_ids: list[UUID]
) -> ClassSheet:
    return (await load_sheets(uow, caller, [school_class], student_ids))[school_class.id]
