from sqlalchemy import Subquery, literal, select, union_all

from rabiang.accounts.models import User
from rabiang.approvals.schemas import ApprovalKind, ApprovalQuery, PendingApproval
from rabiang.check_in.access import build_decidable_correction_filter
from rabiang.check_in.models import CheckInSession, Correction
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.forms.access import build_decider_filter
from rabiang.forms.models import FormResponse, FormResponseStatus, FormTemplate
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.tasks.access import build_manageable_task_filter
from rabiang.tasks.models import Task, TaskStatus


def select_pending_approvals(caller: Caller) -> Subquery:
    tasks = select(
        Task.id,
        literal(ApprovalKind.TASK.value).label("kind"),
        Task.title,
        Task.assignee_id.label("user_id"),
        Task.updated_at.label("requested_at"),
    ).where(build_manageable_task_filter(caller), Task.status == TaskStatus.SUBMITTED)
    forms = (
        select(
            FormResponse.id,
            literal(ApprovalKind.FORM.value),
            FormResponse.title,
            FormResponse.user_id,
            FormResponse.submitted_at,
        )
        .join(FormTemplate)
        .where(build_decider_filter(caller), FormResponse.status == FormResponseStatus.SUBMITTED)
    )
    corrections = (
        select(
            CheckInSession.id,
            literal(ApprovalKind.CORRECTION.value),
            Correction.reason,
            CheckInSession.user_id,
            Correction.requested_at,
        )
        .join(Correction)
        .where(build_decidable_correction_filter(caller))
    )
    return union_all(tasks, forms, corrections).subquery()


async def list_approvals(
    uow: UnitOfWork, caller: Caller, query: ApprovalQuery
) -> Page[PendingApproval]:
    """What waits for the caller's decision, oldest first."""
    pending = select_pending_approvals(caller)
    statement = select(pending, *PERSON_COLUMNS).join(User, User.id == pending.c.user_id)
    if query.kind:
        statement = statement.where(pending.c.kind == query.kind.value)
    sort_key = [pending.c.requested_at, pending.c.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key)
    approvals = [
        PendingApproval(
            id=row.id,
            kind=row.kind,
            title=row.title,
            person=build_person(caller, row),
            requested_at=row.requested_at,
        )
        for row in rows
    ]
    return Page(items=approvals, next_cursor=next_cursor)
