from functools import cache

from sqlalchemy import func, select, union_all

from rabiang.accounts.models import User
from rabiang.approvals.service import select_pending_by_kind
from rabiang.core.agenda import AgendaItem, AgendaKind
from rabiang.core.pagination import AnySelect
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission


@cache
def select_oldest_approval(caller: BoundCaller) -> AnySelect:
    pending = union_all(*select_pending_by_kind(caller).values()).subquery()
    oldest = (
        select(pending, func.count().over().label("pending_count"))
        .order_by(pending.c.requested_at, pending.c.id)
        .limit(1)
        .subquery()
    )
    return select(oldest, User.display_name).join(User, User.id == oldest.c.user_id)


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """One item for a supervisor: the oldest pending approval, with the count of all of them."""
    if not caller.has_permission(Permission.ASSIGN_TASKS):
        return []
    statement = select_oldest_approval(BoundCaller.for_role_of(caller))
    rows = await uow.session.execute(statement, get_caller_parameters(caller))
    return [
        AgendaItem(
            id=row.id,
            kind=AgendaKind.APPROVAL,
            title=row.title,
            context=row.display_name,
            at=row.requested_at,
            count=row.pending_count,
            path="approvals",
        )
        for row in rows
    ]
