from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import AnyCaller
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.tasks.models import Task


def build_visible_task_filter(caller: AnyCaller) -> ColumnElement[bool]:
    conditions = [Task.org_id == caller.org_id, Task.deleted_at.is_(None)]
    if not caller.has_permission(Permission.APPROVE_ANY_TASK):
        conditions.append(
            (Task.assignee_id == caller.user_id) | (Task.creator_id == caller.user_id)
        )
    return and_(*conditions)


def can_manage_task(caller: Caller, visible_task: Task) -> bool:
    """Editing, deleting and deciding are for the creator, and a manager who is not the assignee."""
    return caller.user_id == visible_task.creator_id or caller.user_id != visible_task.assignee_id


def build_manageable_task_filter(caller: AnyCaller) -> ColumnElement[bool]:
    """The query form of `can_manage_task`."""
    is_manageable = Task.creator_id == caller.user_id
    if caller.has_permission(Permission.APPROVE_ANY_TASK):
        is_manageable |= Task.assignee_id != caller.user_id
    return and_(build_visible_task_filter(caller), is_manageable)


async def get_visible_task(
    uow: UnitOfWork, caller: Caller, task_id: UUID, *, lock: bool = False
) -> Task:
    statement = select(Task).where(Task.id == task_id, build_visible_task_filter(caller))
    task = await uow.session.scalar(statement.with_for_update() if lock else statement)
    if task is None:
        raise NotFoundError(f"task_id={task_id} not found")
    return task
