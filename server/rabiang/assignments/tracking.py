"""Reading where students stand in an assignment."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, select, true

from rabiang.accounts.models import User
from rabiang.assignments.access import ASSIGNMENT_ID, get_visible_assignment
from rabiang.assignments.models import Assignment, Submission, SubmissionStatus, SubmissionVersion
from rabiang.assignments.schemas import (
    AssignmentProgress,
    GradingQueue,
    StudentSubmission,
    SubmissionVersionDetail,
    TrackedSubmission,
    TrackingFilter,
    TrackingQuery,
)
from rabiang.assignments.status import (
    IS_LATE,
    IS_SETTLED,
    IS_UNSUBMITTED,
    STUDENT_DUE_AT,
    build_submission_join,
    build_work_status,
)
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classes.parameters import NOW, STUDENT_ID, Parameters, get_class_parameters
from rabiang.classes.roll_pages import FIRST_ROLL_BOUNDARY, PAGED_ROLL_ORDER, SELECT_PAGED_ROLL
from rabiang.classes.roster import (
    ROLL_ORDER,
    SELECT_MEMBER_IDS,
    SELECT_ROLL,
    build_class_student,
)
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import AnySelect, Page, PagedStatement
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import load_file_refs, pick_file_refs
from rabiang.organisations.caller import Caller

CONDITIONS: dict[TrackingFilter, ColumnElement[bool]] = {
    TrackingFilter.ALL: true(),
    TrackingFilter.WAITING: Submission.status == SubmissionStatus.SUBMITTED,
    TrackingFilter.GRADED: IS_SETTLED,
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
    build_work_status(NOW).label("status"),
)


def join_submissions(students: AnySelect, student_id: SQLColumnExpression[UUID]) -> AnySelect:
    return students.join(Assignment, Assignment.id == ASSIGNMENT_ID).outerjoin(
        Submission, build_submission_join(student_id)
    )


# These statements are bound by `get_work_parameters`.
SELECT_ROLL_SUBMISSIONS = join_submissions(SELECT_ROLL, User.id).add_columns(*SUBMISSION_COLUMNS)
SELECT_STUDENT_SUBMISSION = SELECT_ROLL_SUBMISSIONS.where(User.id == STUDENT_ID)
SELECT_QUEUES = {
    name: SELECT_ROLL_SUBMISSIONS.where(condition).with_only_columns(User.id).order_by(*ROLL_ORDER)
    for name, condition in CONDITIONS.items()
}
# The class's student ids, joined so that `CONDITIONS` apply.
SELECT_ROSTER_IDS = join_submissions(SELECT_MEMBER_IDS[ClassRole.STUDENT], ClassMember.user_id)
SELECT_PROGRESS = SELECT_ROSTER_IDS.with_only_columns(
    func.count().label("student_count"),
    func.count().filter(CONDITIONS[TrackingFilter.WAITING]).label("waiting_count"),
    func.count().filter(CONDITIONS[TrackingFilter.GRADED]).label("graded_count"),
    func.count().filter(CONDITIONS[TrackingFilter.LATE]).label("late_count"),
    func.count().filter(CONDITIONS[TrackingFilter.UNSUBMITTED]).label("unsubmitted_count"),
    func.count().filter(CONDITIONS[TrackingFilter.RETURNED]).label("returned_count"),
    func.count().filter(CONDITIONS[TrackingFilter.QUESTIONS]).label("question_count"),
    func.round(func.avg(Submission.score), 1).label("average_score"),
)
SELECT_VERSIONS = (
    select(SubmissionVersion)
    .where(SubmissionVersion.submission_id == bindparam("submission_id"))
    .order_by(SubmissionVersion.revision.desc())
)


@cache
def build_tracking_pages(tracking_filter: TrackingFilter, has_cursor: bool) -> PagedStatement:
    """`SUBMISSION_COLUMNS` are read only after the page is cut."""
    roll = SELECT_PAGED_ROLL
    if tracking_filter is not TrackingFilter.ALL:
        roll = join_submissions(roll, roll.selected_columns.person_id).where(
            CONDITIONS[tracking_filter]
        )
    roll_pages = PagedStatement(roll, PAGED_ROLL_ORDER)
    page = roll_pages.get_statement(has_cursor).subquery()
    students = select(*(page.c[column.name] for column in SELECT_PAGED_ROLL.selected_columns))
    return PagedStatement(
        join_submissions(students.select_from(page), page.c.person_id).add_columns(
            *SUBMISSION_COLUMNS
        ),
        [page.c[label.name] for label in roll_pages.labels],
    )


def get_work_parameters(
    uow: UnitOfWork, school_class: SchoolClass, assignment_id: UUID
) -> Parameters:
    return {**get_class_parameters(school_class), "assignment_id": assignment_id, "now": uow.now}


async def list_student_ids(
    uow: UnitOfWork,
    school_class: SchoolClass,
    assignment_id: UUID,
    *conditions: ColumnElement[bool],
) -> list[UUID]:
    """`conditions` are on `Assignment` and each student's outer-joined `Submission`."""
    parameters = get_work_parameters(uow, school_class, assignment_id)
    return list(await uow.session.scalars(SELECT_ROSTER_IDS.where(*conditions), parameters))


async def load_progress(
    uow: UnitOfWork, school_class: SchoolClass, assignment_id: UUID
) -> AssignmentProgress:
    parameters = get_work_parameters(uow, school_class, assignment_id)
    return AssignmentProgress.model_validate(
        (await uow.session.execute(SELECT_PROGRESS, parameters)).one()
    )


async def list_tracked_submissions(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, query: TrackingQuery
) -> Page[TrackedSubmission]:
    _, access = await get_visible_assignment(uow, caller, assignment_id)
    access.require_teacher()
    parameters = get_work_parameters(uow, access.school_class, assignment_id)
    pages = build_tracking_pages(query.filter, bool(query.cursor))
    rows, next_cursor = await pages.fetch_page(
        uow.session, query, **parameters, **FIRST_ROLL_BOUNDARY
    )
    items = [
        TrackedSubmission(**row._asdict(), student=build_class_student(caller, row)) for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_grading_queue(
    uow: UnitOfWork,
    caller: Caller,
    assignment_id: UUID,
    tracking_filter: TrackingFilter,
    student_id: UUID | None,
) -> GradingQueue:
    _, access = await get_visible_assignment(uow, caller, assignment_id)
    access.require_teacher()
    parameters = get_work_parameters(uow, access.school_class, assignment_id)
    student_ids = list(await uow.session.scalars(SELECT_QUEUES[tracking_filter], parameters))
    first_submission = None
    if first_student_id := student_id or next(iter(student_ids), None):
        first_submission = await load_student_submission(
            uow, caller, access.school_class, assignment_id, first_student_id
        )
    return GradingQueue(student_ids=student_ids, first_submission=first_submission)


async def list_versions(uow: UnitOfWork, submission_id: UUID | None) -> list[SubmissionVersion]:
    """Newest first."""
    if submission_id is None:
        return []
    return list(await uow.session.scalars(SELECT_VERSIONS, {"submission_id": submission_id}))


async def load_student_submission(
    uow: UnitOfWork,
    caller: Caller,
    school_class: SchoolClass,
    assignment_id: UUID,
    student_id: UUID,
) -> StudentSubmission:
    """`caller` must be that student or a teacher of the class."""
    parameters = {**get_work_parameters(uow, school_class, assignment_id), "student_id": student_id}
    row = (await uow.session.execute(SELECT_STUDENT_SUBMISSION, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"student_id={student_id} is not in class_id={school_class.id}")
    versions = await list_versions(uow, row.submission_id)
    file_ids = [file_id for version in versions for file_id in version.file_ids]
    file_refs = await load_file_refs(uow, caller, file_ids)
    return StudentSubmission(
        **row._asdict(),
        student=build_class_student(caller, row),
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
