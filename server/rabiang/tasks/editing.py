from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rabiang.core.errors import ConflictError
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import require_attachable_files
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import require_active_members
from rabiang.organisations.permissions import Permission
from rabiang.tasks.access import can_manage_task, get_visible_task
from rabiang.tasks.errors import TaskErrorCode
from rabiang.tasks.events import notify_former_assignee, record_task_event
from rabiang.tasks.models import UNSUBMITTED_STATUSES, Task, TaskEventKind, TaskStatus
from rabiang.tasks.schemas import TaskCreate, TaskUpdate

REMINDER_LEAD_TIME = timedelta(hours=1)


def get_reminder_time(due_at: datetime | None, now: datetime) -> datetime | None:
    """Null when the task is due so soon that its assignment notification is the reminder."""
    if due_at is None or due_at - REMINDER_LEAD_TIME <= now:
        return None
    return due_at - REMINDER_LEAD_TIME


async def require_assignable(uow: UnitOfWork, caller: Caller, assignee_id: UUID) -> None:
    """Anyone may keep tasks for themselves."""
    if assignee_id != caller.user_id:
        caller.require_permission(Permission.ASSIGN_TASKS)
        await require_active_members(uow, caller.org_id, [assignee_id])


async def create_task(uow: UnitOfWork, caller: Caller, request: TaskCreate) -> Task:
    await require_assignable(uow, caller, request.assignee_id)
    await require_attachable_files(uow, caller, request.attachment_ids)
    task = await uow.session.scalar(
        insert(Task)
        .values(
            **dict(request),
            org_id=caller.org_id,
            creator_id=caller.user_id,
            search_title=fold_for_search(request.title),
            status=TaskStatus.TODO,
            remind_at=get_reminder_time(request.due_at, uow.now),
            updated_at=uow.now,
        )
        .on_conflict_do_nothing()
        .returning(Task)
    )
    if task is None:
        return await get_visible_task(uow, caller, request.id)
    await record_task_event(uow, caller, task, TaskEventKind.CREATE)
    return task


async def get_manageable_task(uow: UnitOfWork, caller: Caller, task_id: UUID) -> Task:
    task = await get_visible_task(uow, caller, task_id, lock=True)
    if not can_manage_task(caller, task):
        raise ConflictError(
            TaskErrorCode.TASK_ACTION_NOT_ALLOWED, f"the caller does not manage task_id={task_id}"
        )
    return task


async def update_task(uow: UnitOfWork, caller: Caller, task: Task, request: TaskUpdate) -> None:
    """`task` must be locked. A request that changes nothing leaves no history."""
    changes = {name: value for name, value in request if getattr(task, name) != value}
    if not changes:
        return
    if task.status is TaskStatus.APPROVED:
        raise ConflictError(
            TaskErrorCode.TASK_TRANSITION_INVALID, f"task_id={task.id} is approved and read-only"
        )
    if "assignee_id" in changes:
        if task.status not in UNSUBMITTED_STATUSES:
            raise ConflictError(
                TaskErrorCode.TASK_ASSIGNEE_LOCKED,
                f"assignee_id cannot change in status={task.status}",
                field="assigneeId",
            )
        await require_assignable(uow, caller, request.assignee_id)
        await notify_former_assignee(uow, caller, task)
        task.status = TaskStatus.TODO
        task.needs_assignee = False
    if "due_at" in changes:
        task.remind_at = get_reminder_time(request.due_at, uow.now)
    await require_attachable_files(uow, caller, request.attachment_ids, task.attachment_ids)
    for name, value in changes.items():
        setattr(task, name, value)
    task.search_title = fold_for_search(task.title)
    task.updated_at = uow.now
    kind = TaskEventKind.REASSIGN if "assignee_id" in changes else TaskEventKind.EDIT
    await record_task_event(uow, caller, task, kind)


async def delete_task(uow: UnitOfWork, caller: Caller, task: Task) -> None:
    if task.status in UNSUBMITTED_STATUSES:
        await notify_former_assignee(uow, caller, task)
    task.deleted_at = task.updated_at = uow.now
    task.remind_at = None
