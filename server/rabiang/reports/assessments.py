"""The homeroom teacher's ratings, activity results and comments."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.gradebook.concurrent_edits import Fields, merge_edits
from rabiang.organisations.caller import Caller
from rabiang.reports.access import get_homeroom_term
from rabiang.reports.errors import ReportErrorCode
from rabiang.reports.models import LearnerActivity, RatingTopic, TermAssessment
from rabiang.reports.schemas import (
    AssessedStudent,
    AssessmentInput,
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


def flatten_assessment(values: AssessmentValues) -> Fields:
    """One field for each topic and activity, so that edits of different ones do not conflict."""
    columns = values.model_dump(mode="json")
    return {**columns["ratings"], **columns["activities"], "comment": values.comment}


def pick_fields(fields: Fields, names: Iterable[str]) -> dict[str, Any]:
    return {name: fields[name] for name in names if fields.get(name) is not None}


async def lock_or_add_assessment(
    uow: UnitOfWork, term_id: UUID, student_id: UUID
) -> TermAssessment:
    key = {"student_id": student_id, "term_id": term_id}
    blank_columns = build_columns(uow, AssessmentValues(ratings={}, activities={}, comment=""))
    await uow.session.execute(
        insert(TermAssessment).values(**key, **blank_columns).on_conflict_do_nothing()
    )
    return await uow.session.get_one(TermAssessment, key, with_for_update=True)


async def save_assessment(
    uow: UnitOfWork,
    caller: Caller,
    homeroom_id: UUID,
    term_id: UUID,
    student_id: UUID,
    request: AssessmentInput,
) -> None:
    if student_id not in await list_student_ids(uow, caller, homeroom_id, term_id):
        raise NotFoundError(f"student_id={student_id} is not in homeroom_id={homeroom_id}")
    row = await lock_or_add_assessment(uow, term_id, student_id)
    stored = AssessmentValues.model_validate(row)
    merged = merge_edits(
        stored=flatten_assessment(stored),
        seen=flatten_assessment(request.seen or stored),
        submitted=flatten_assessment(request),
        replaces_conflicts=request.replaces_conflicts,
        error_code=ReportErrorCode.ASSESSMENT_CHANGED,
    )
    row.ratings = pick_fields(merged, RatingTopic)
    row.activities = pick_fields(merged, LearnerActivity)
    row.comment = merged["comment"]
    row.updated_at = uow.now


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
