"""The homeroom teacher's ratings, activity results and comments."""

from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.reports.access import get_homeroom_term
from rabiang.reports.models import LearnerActivity, RatingTopic, TermAssessment
from rabiang.reports.schemas import (
    AssessedStudent,
    AssessmentValues,
    HomeroomAssessment,
    HomeroomAssessments,
    ReportStudent,
    RoomAssessmentValues,
)
from rabiang.reports.students import list_room_students


def build_assessed_student(student: ReportStudent, row: TermAssessment | None) -> AssessedStudent:
    assessment = HomeroomAssessment.model_validate(row) if row else HomeroomAssessment()
    has_all_ratings = len(assessment.ratings) == len(RatingTopic)
    has_all_activities = len(assessment.activities) == len(LearnerActivity)
    return AssessedStudent(
        student=student, assessment=assessment, is_complete=has_all_ratings and has_all_activities
    )


async def list_assessments(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID, term_id: UUID
) -> HomeroomAssessments:
    homeroom, term = await get_homeroom_term(uow, caller, homeroom_id, term_id)
    students = await list_room_students(uow, caller, term.academic_year, [homeroom_id])
    rows = await uow.session.scalars(
        select(TermAssessment).where(
            TermAssessment.term_id == term_id,
            TermAssessment.student_id.in_([student.id for student in students]),
        )
    )
    rows_by_id = {row.student_id: row for row in rows}
    return HomeroomAssessments(
        term=term,
        homeroom=homeroom,
        students=[
            build_assessed_student(student, rows_by_id.get(student.id)) for student in students
        ],
    )


async def list_student_ids(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID, term_id: UUID
) -> list[UUID]:
    _, term = await get_homeroom_term(uow, caller, homeroom_id, term_id)
    students = await list_room_students(uow, caller, term.academic_year, [homeroom_id])
    return [student.id for student in students]


def build_columns(uow: UnitOfWork, values: AssessmentValues) -> dict[str, Any]:
    columns = values.model_dump(mode="json", include={"ratings", "activities", "comment"})
    return {**columns, "updated_at": uow.now}


async def save_assessment(
    uow: UnitOfWork,
    caller: Caller,
    homeroom_id: UUID,
    term_id: UUID,
    student_id: UUID,
    values: AssessmentValues,
) -> None:
    if student_id not in await list_student_ids(uow, caller, homeroom_id, term_id):
        raise NotFoundError(f"student_id={student_id} is not in homeroom_id={homeroom_id}")
    columns = build_columns(uow, values)
    await uow.session.execute(
        insert(TermAssessment)
        .values(student_id=student_id, term_id=term_id, **columns)
        .on_conflict_do_update("pk_term_assessments", set_=columns)
    )


async def save_room_assessments(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID, term_id: UUID, values: RoomAssessmentValues
) -> None:
    student_ids = await list_student_ids(uow, caller, homeroom_id, term_id)
    if not student_ids:
        return
    columns = {**build_columns(uow, values), "term_id": term_id}
    upsert = insert(TermAssessment).values(
        [{**columns, "student_id": student_id} for student_id in student_ids]
    )
    stored, submitted = upsert.table.c, upsert.excluded
    fallback, preferred = (submitted, stored) if values.keeps_existing else (stored, submitted)
    merged_columns = {
        # JSONB `||` takes the right-hand value of a key that both sides have.
        "ratings": fallback.ratings.concat(preferred.ratings),
        "activities": fallback.activities.concat(preferred.activities),
        "comment": func.coalesce(func.nullif(preferred.comment, ""), fallback.comment),
        "updated_at": uow.now,
    }
    await uow.session.execute(
        upsert.on_conflict_do_update("pk_term_assessments", set_=merged_columns)
    )
