from sqlalchemy import bindparam, select

from rabiang.accounts.models import User
from rabiang.core.agenda import AgendaItem, AgendaKind
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.tasks.models import UNSUBMITTED_STATUSES, Task

MAX_ITEM_COUNT = 10
SELECT_DUE_TASKS = (
    select(Task.id, Task.title, Task.due_at, Task.source_name, User.display_name)
    .join(User, User.id == Task.creator_id)
    .where(
        Task.org_id == bindparam("org_id"),
        Task.assignee_id == bindparam("user_id"),
        Task.deleted_at.is_(None),
        Task.status.in_(UNSUBMITTED_STATUSES),
        Task.due_at < bindparam("day_end"),
    )
    .order_by(Task.due_at.desc())
    .limit(MAX_ITEM_COUNT)
)


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """The caller's unsubmitted tasks that are due today, followed by overdue ones."""
    _, day_end = get_day_bounds(get_local_date(uow.now, caller.time_zone), caller.time_zone)
    parameters = {"org_id": caller.org_id, "user_id": caller.user_id, "day_end": day_end}
    rows = await uow.session.execute(SELECT_DUE_TASKS, parameters)
    return [
        AgendaItem(
            id=row.id,
            kind=AgendaKind.TASK,
            title=row.title,
            context=row.source_name or row.display_name,
            at=row.due_at,
            path=f"tasks/{row.id}",
        )
        for row in rows
    ]
