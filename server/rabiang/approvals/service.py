from functools import cache

from sqlalchemy import literal, select, union_all

from rabiang.accounts.models import User
from rabiang.approvals.schemas import ApprovalKind, ApprovalQuery, PendingApproval
from rabiang.check_in.access import build_decidable_correction_filter
from rabiang.check_in.models import Correction
from rabiang.core.pagination import AnySelect, Page, PagedStatement
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.forms.access import build_decider_filter
from rabiang.forms.models import FormResponse, FormResponseStatus, FormTemplate
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.tasks.access import build_manageable_task_filter
from rabiang.tasks.models import Task, TaskStatus


def select_pending_by_kind(caller: BoundCaller) -> dict[ApprovalKind, AnySelect]:
    """Each statement has the columns `id`, `title`, `user_id`, `requested_at` and `kind`."""
    tasks = select(
        Task.id,
        Task.title,
        Task.assignee_id.label("user_id"),
        Task.updated_at.label("requested_at"),
    ).where(build_manageable_task_filter(caller), Task.status == TaskStatus.SUBMITTED)
    forms = (
        select(
            FormResponse.id,
            FormResponse.title,
            FormResponse.user_id,
            FormResponse.submitted_at.label("requested_at"),
        )
        .join(FormTemplate)
        .where(build_decider_filter(caller), FormResponse.status == FormResponseStatus.SUBMITTED)
    )
    corrections = select(
        Correction.session_id.label("id"),
        Correction.reason.label("title"),
        Correction.user_id,
        Correction.requested_at,
    ).where(build_decidable_correction_filter(caller))
    statements: dict[ApprovalKind, AnySelect] = {
        ApprovalKind.TASK: tasks,
        ApprovalKind.FORM: forms,
        ApprovalKind.CORRECTION: corrections,
    }
    return {
        kind: statement.add_columns(literal(kind.value).label("kind"))
        for kind, statement in statements.items()
    }


def select_page_candidates(source: AnySelect, has_cursor: bool) -> AnySelect:
    """One page of `source`, bound by the same cursor and limit as the page that contains it."""
    rows = source.subquery()
    paged = PagedStatement(select(rows), [rows.c.requested_at, rows.c.id])
    page = paged.get_statement(has_cursor).subquery()
    return select(*(page.c[column.name] for column in rows.c))


@cache
def build_approval_list(
    caller: BoundCaller, kind: ApprovalKind | None, has_cursor: bool
) -> PagedStatement:
    """PostgreSQL does not push a limit into a union, so each source has its own."""
    pending = union_all(
        *(
            select_page_candidates(source, has_cursor)
            for source_kind, source in select_pending_by_kind(caller).items()
            if kind in (None, source_kind)
        )
    ).subquery()
    statement = select(pending, *PERSON_COLUMNS).join(User, User.id == pending.c.user_id)
    return PagedStatement(statement, [pending.c.requested_at, pending.c.id])


async def list_approvals(
    uow: UnitOfWork, caller: Caller, query: ApprovalQuery
) -> Page[PendingApproval]:
    """What waits for the caller's decision, oldest first."""
    statement = build_approval_list(BoundCaller.for_role_of(caller), query.kind, bool(query.cursor))
    rows, next_cursor = await statement.fetch_page(
        uow.session, query, **get_caller_parameters(caller)
    )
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
