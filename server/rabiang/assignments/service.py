from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.assignments.access import get_visible_assignment
from rabiang.assignments.models import Assignment, Submission, SubmissionStatus
from rabiang.assignments.schemas import (
    AssignmentAction,
    AssignmentCreate,
    AssignmentDetail,
    AssignmentSummary,
)
from rabiang.assignments.submissions import find_submission_detail
from rabiang.classes.access import get_class_access, get_editable_class
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


def select_submission_count(status: SubmissionStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Submission.assignment_id == Assignment.id, Submission.status == status)
        .correlate(Assignment)
        .scalar_subquery()
    )


async def list_assignments(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> Page[AssignmentSummary]:
    access = await get_class_access(uow, caller, class_id)
    statement = (
        select(
            Assignment,
            Submission,
            select_submission_count(SubmissionStatus.SUBMITTED).label("waiting_count"),
            select_submission_count(SubmissionStatus.GRADED).label("graded_count"),
        )
        .outerjoin(
            Submission,
            (Submission.assignment_id == Assignment.id) & (Submission.student_id == caller.user_id),
        )
        .where(Assignment.class_id == class_id)
    )
    sort_key = [Assignment.due_at, Assignment.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    summaries = [
        AssignmentSummary(
            id=row.Assignment.id,
            title=row.Assignment.title,
            due_at=row.Assignment.due_at,
            max_score=row.Assignment.max_score,
            own_submission=row.Submission,
            waiting_count=row.waiting_count if access.is_teacher else None,
            graded_count=row.graded_count if access.is_teacher else None,
        )
        for row in rows
    ]
    return Page(items=summaries, next_cursor=next_cursor)


async def get_assignment_detail(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> AssignmentDetail:
    assignment, access = await get_visible_assignment(uow, caller, assignment_id)
    own_submission = await find_submission_detail(uow, caller, assignment_id)
    allowed_actions = []
    if access.is_teacher:
        allowed_actions.append(AssignmentAction.GRADE)
    elif own_submission is None and access.school_class.archived_at is None:
        allowed_actions.append(AssignmentAction.SUBMIT)
    return AssignmentDetail(
        id=assignment.id,
        class_id=assignment.class_id,
        class_name=access.school_class.name,
        learning_area=access.school_class.learning_area,
        title=assignment.title,
        brief=assignment.brief,
        links=assignment.links,
        due_at=assignment.due_at,
        max_score=assignment.max_score,
        own_submission=own_submission,
        allowed_actions=allowed_actions,
    )


async def create_assignment(
    uow: UnitOfWork, caller: Caller, class_id: UUID, request: AssignmentCreate
) -> AssignmentDetail:
    await get_editable_class(uow, caller, class_id)
    await uow.session.execute(
        insert(Assignment)
        .values(**dict(request), class_id=class_id, created_at=uow.now, posted_at=uow.now)
        .on_conflict_do_nothing()
    )
    return await get_assignment_detail(uow, caller, request.id)
