"""Reading where students stand in an assignment."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, true

from rabiang.accounts.models import User
from rabiang.assignments.access import get_visible_assignment
from rabiang.assignments.models import Assignment, Submission, SubmissionStatus, SubmissionVersion
from rabiang.assignments.schemas import (
    AssignmentProgress,
    StudentSubmission,
    SubmissionSummary,
    SubmissionVersionDetail,
    TrackedSubmission,
    TrackingFilter,
    TrackingQuery,
)
from rabiang.assignments.status import (
    IS_LATE,
    IS_UNSUBMITTED,
    STUDENT_DUE_AT,
    build_submission_join,
    build_work_status,
)
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classes.roster import (
    ROLL_ORDER,
    build_class_student,
    select_member_ids,
    select_students,
)
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs, pick_file_refs
from rabiang.organisations.caller import Caller

CONDITIONS: dict[TrackingFilter, ColumnElement[bool]] = {
    TrackingFilter.ALL: true(),
    TrackingFilter.WAITING: Submission.status == SubmissionStatus.SUBMITTED,
    TrackingFilter.GRADED: Submission.status == SubmissionStatus.GRADED,
    TrackingFilter.LATE: IS_LATE,
    TrackingFilter.UNSUBMITTED: IS_UNSUBMITTED,
    TrackingFilter.RETURNED: Submission.status == SubmissionStatus.RETURNED,
    TrackingFilter.QUESTIONS: Submission.has_open_question.is_(True),
}
SUBMISSION_COLUMNS = (
    Submission.id.label("submission_id"),
    STUDENT_DUE_AT.label("due_at"),
    (Assignment.due_at < STUDENT_DUE_AT).label("is_extended"),
    Submission.first_submitted_at,
    IS_LATE.label("late"),
    Submission.score,
    CONDITIONS[TrackingFilter.QUESTIONS].label("has_open_question"),
    func.coalesce(Submission.revision, 0).label("revision"),
    func.coalesce(Submission.comment, "").label("comment"),
)


def select_roster_submissions(
    uow: UnitOfWork, school_class: SchoolClass, assignment_id: UUID
) -> Select[*tuple[Any, ...]]:
    """Each student of the class, in roll order, with `SUBMISSION_COLUMNS` and `status`."""
    return (
        select_students(school_class)
        .add_columns(*SUBMISSION_COLUMNS, build_work_status(uow.now).label("status"))
        .join(Assignment, Assignment.id == assignment_id)
        .outerjoin(Submission, build_submission_join(User.id))
    )


def select_roster_ids(school_class: SchoolClass, assignment_id: UUID) -> Select[UUID]:
    """The class's student ids, joined so that `CONDITIONS` apply. It has no order."""
    return (
        select_member_ids(school_class.org_id, school_class.id, ClassRole.STUDENT)
        .join(Assignment, Assignment.id == assignment_id)
        .outerjoin(Submission, build_submission_join(ClassMember.user_id))
    )


async def load_progress(
    uow: UnitOfWork, school_class: SchoolClass, assignment_id: UUID
) -> AssignmentProgress:
    statement = select_roster_ids(school_class, assignment_id).with_only_columns(
        func.count().label("student_count"),
        func.count().filter(CONDITIONS[TrackingFilter.WAITING]).label("waiting_count"),
        func.count().filter(CONDITIONS[TrackingFilter.GRADED]).label("graded_count"),
        func.count().filter(CONDITIONS[TrackingFilter.LATE]).label("late_count"),
        func.count().filter(CONDITIONS[TrackingFilter.UNSUBMITTED]).label("unsubmitted_count"),
        func.count().filter(CONDITIONS[TrackingFilter.RETURNED]).label("returned_count"),
        func.count().filter(CONDITIONS[TrackingFilter.QUESTIONS]).label("question_count"),
        func.round(func.avg(Submission.score), 1).label("average_score"),
    )
    return AssignmentProgress.model_validate((await uow.session.execute(statement)).one())


async def list_tracked_submissions(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, query: TrackingQuery
) -> Page[TrackedSubmission]:
    _, access = await get_visible_assignment(uow, caller, assignment_id)
    access.require_teacher()
    statement = select_roster_submissions(uow, access.school_class, assignment_id)
    statement = statement.where(CONDITIONS[query.filter]).order_by(None)
    rows, next_cursor = await fetch_page(uow.session, statement, query, ROLL_ORDER)
    items = [
        TrackedSubmission(
            **dict(SubmissionSummary.model_validate(row)), student=build_class_student(caller, row)
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_queue_student_ids(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, tracking_filter: TrackingFilter
) -> list[UUID]:
    _, access = await get_visible_assignment(uow, caller, assignment_id)
    access.require_teacher()
    statement = select_roster_submissions(uow, access.school_class, assignment_id)
    statement = statement.where(CONDITIONS[tracking_filter]).with_only_columns(User.id)
    return list(await uow.session.scalars(statement))


async def list_versions(uow: UnitOfWork, submission_id: UUID | None) -> list[SubmissionVersion]:
    """Newest first."""
    if submission_id is None:
        return []
    versions = await uow.session.scalars(
        select(SubmissionVersion)
        .where(SubmissionVersion.submission_id == submission_id)
        .order_by(SubmissionVersion.revision.desc())
    )
    return list(versions)


async def load_student_submission(
    uow: UnitOfWork,
    caller: Caller,
    school_class: SchoolClass,
    assignment_id: UUID,
    student_id: UUID,
) -> StudentSubmission:
    """`caller` must be that student or a teacher of the class."""
    statement = select_roster_submissions(uow, school_class, assignment_id)
    row = (await uow.session.execute(statement.where(User.id == student_id))).one_or_none()
    if row is None:
        raise NotFoundError(f"student_id={student_id} is not in class_id={school_class.id}")
    versions = await list_versions(uow, row.submission_id)
    file_ids = [file_id for version in versions for file_id in version.file_ids]
    file_refs = await load_file_refs(uow, caller, file_ids)
    return StudentSubmission(
        **dict(SubmissionSummary.model_validate(row)),
        student=build_class_student(caller, row),
        revision=row.revision,
        comment=row.comment,
        versions=[
            SubmissionVersionDetail(
                id=version.id,
                text=version.text,
                files=pick_file_refs(file_refs, version.file_ids),
                submitted_at=version.submitted_at,
                is_withdrawn=version.is_withdrawn,
                return_comment=version.return_comment,
            )
            for version in versions
        ],
    )


async def get_student_submission(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, student_id: UUID
) -> StudentSubmission:
    _, access = await get_visible_assignment(uow, caller, assignment_id)
    access.require_teacher()
    return await load_student_submission(
        uow, caller, access.school_class, assignment_id, student_id
    )
