"""Reading sheets from assignments, exams and the gradebook's tables. The caller checks access."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select, true

from rabiang.assignments.models import Assignment, Submission
from rabiang.assignments.scores import select_counted_scores, select_posted_assignments
from rabiang.assignments.status import WorkStatus, build_overdue_filter, build_work_status
from rabiang.classes.attendance import count_attended_periods
from rabiang.classes.models import SchoolClass
from rabiang.core.clock import get_local_date
from rabiang.core.curriculum import GradePart
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam
from rabiang.exams.scores import build_released_filter, list_exam_scores
from rabiang.gradebook.models import EnteredScore, GradeWeighting, ScoreColumn, TermResult
from rabiang.gradebook.sheet import (
    DEFAULT_WEIGHTS,
    ClassSheet,
    GradebookCellState,
    GradebookItemKind,
    Item,
)
from rabiang.organisations.caller import Caller
from rabiang.schools.models import Term

PARTS = list(GradePart)
# `ASSIGNED` past the assignment's due time means that the student has an extension.
STATES_BY_WORK_STATUS = {
    WorkStatus.SUBMITTED.value: GradebookCellState.UNMARKED,
    WorkStatus.ASSIGNED.value: GradebookCellState.NOT_DUE,
}

SheetsByClassId = dict[UUID, ClassSheet]


def build_student_filter(
    column: SQLColumnExpression[UUID], student_id: UUID | None
) -> ColumnElement[bool]:
    return true() if student_id is None else column == student_id


def get_default_part(caller: Caller, term: Term, instant: datetime) -> GradePart:
    midpoint = term.starts_on + (term.ends_on - term.starts_on) / 2
    is_before = get_local_date(instant, caller.time_zone) <= midpoint
    return GradePart.BEFORE_MIDTERM if is_before else GradePart.AFTER_MIDTERM


async def create_sheets(uow: UnitOfWork, classes: Sequence[SchoolClass]) -> SheetsByClassId:
    classes_by_id = {school_class.id: school_class for school_class in classes}
    rows = await uow.session.execute(
        select(SchoolClass.id, Term, GradeWeighting)
        .join(Term, Term.id == SchoolClass.term_id)
        .outerjoin(GradeWeighting, GradeWeighting.class_id == SchoolClass.id)
        .where(SchoolClass.id.in_(classes_by_id))
    )
    return {
        class_id: ClassSheet(
            classes_by_id[class_id],
            term,
            {part: getattr(weighting, to_snake(part)) for part in PARTS}
            if weighting
            else DEFAULT_WEIGHTS,
        )
        for class_id, term, weighting in rows
    }


async def add_assignments(
    uow: UnitOfWork, caller: Caller, sheets: SheetsByClassId, student_id: UUID | None
) -> None:
    is_due = build_overdue_filter(Assignment.due_at, uow.now).label("is_due")
    for row in await uow.session.execute(select_posted_assignments(sheets).add_columns(is_due)):
        sheet = sheets[row.class_id]
        part = row.grade_part or get_default_part(caller, sheet.term, row.due_at)
        kind = GradebookItemKind.ASSIGNMENT
        sheet.items.append(
            Item(row.id, kind, row.title, part, row.max_score, row.due_at, row.is_due)
        )
    is_student = build_student_filter(Submission.student_id, student_id)
    scores = select_counted_scores(sheets).add_columns(Assignment.class_id).where(is_student)
    for assignment_id, owner_id, score, class_id in await uow.session.execute(scores):
        sheets[class_id].marked_scores[assignment_id, owner_id] = Decimal(score)
    status = build_work_status(uow.now)
    for assignment_id, owner_id, class_id, work_status in await uow.session.execute(
        select(Submission.assignment_id, Submission.student_id, Assignment.class_id, status)
        .join(Assignment, Assignment.id == Submission.assignment_id)
        .where(Assignment.class_id.in_(sheets), status.in_(STATES_BY_WORK_STATUS), is_student)
    ):
        sheets[class_id].pending_states[assignment_id, owner_id] = STATES_BY_WORK_STATUS[
            work_status
        ]


async def add_exams(
    uow: UnitOfWork, caller: Caller, sheets: SheetsByClassId, student_id: UUID | None
) -> None:
    statement = select(ClassExam, build_released_filter(uow.now)).where(
        ClassExam.class_id.in_(sheets), ClassExam.question_count > 0
    )
    for exam, is_released in await uow.session.execute(statement):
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
                is_released=is_released,
            )
        )
    for score in await list_exam_scores(uow, sheets, student_id):
        key = (score.class_exam_id, score.student_id)
        sheets[score.class_id].marked_scores[key] = Decimal(score.correct_count)


async def add_columns(uow: UnitOfWork, sheets: SheetsByClassId) -> None:
    """A column has no due time: its blanks are missing once any student has a score."""
    has_score = exists().where(
        EnteredScore.class_id == ScoreColumn.class_id,
        EnteredScore.item_id == ScoreColumn.id,
        EnteredScore.score.is_not(None),
    )
    statement = select(ScoreColumn, has_score).where(ScoreColumn.class_id.in_(sheets))
    for column, is_due in await uow.session.execute(statement):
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


async def add_teacher_input(
    uow: UnitOfWork, sheets: SheetsByClassId, student_id: UUID | None
) -> None:
    cells = select(
        EnteredScore.class_id,
        EnteredScore.item_id,
        EnteredScore.student_id,
        EnteredScore.score,
        EnteredScore.is_excused,
    ).where(
        EnteredScore.class_id.in_(sheets), build_student_filter(EnteredScore.student_id, student_id)
    )
    for class_id, item_id, owner_id, score, is_excused in await uow.session.execute(cells):
        if is_excused:
            sheets[class_id].excused_keys.add((item_id, owner_id))
        elif score is not None:
            sheets[class_id].entered_scores[item_id, owner_id] = score
    results = select(TermResult).where(
        TermResult.class_id.in_(sheets), build_student_filter(TermResult.student_id, student_id)
    )
    for result in await uow.session.scalars(results):
        sheets[result.class_id].results[result.student_id] = result


async def load_sheets(
    uow: UnitOfWork, caller: Caller, classes: Sequence[SchoolClass], student_id: UUID | None = None
) -> SheetsByClassId:
    """Load any number of `classes` in ten statements, for all students or for `student_id`."""
    sheets = await create_sheets(uow, classes)
    await add_assignments(uow, caller, sheets, student_id)
    await add_exams(uow, caller, sheets, student_id)
    await add_columns(uow, sheets)
    await add_teacher_input(uow, sheets, student_id)
    period_counts = await count_attended_periods(uow, sheets, student_id)
    for (class_id, owner_id), counts in period_counts.items():
        sheets[class_id].attendance[owner_id] = counts
    for sheet in sheets.values():
        sheet.items.sort(
            key=lambda item: (PARTS.index(item.part), item.dated_at, item.title, item.id)
        )
    return sheets


async def load_sheet(
    uow: UnitOfWork, caller: Caller, school_class: SchoolClass, student_id: UUID | None = None
) -> ClassSheet:
    return (await load_sheets(uow, caller, [school_class], student_id))[school_class.id]
