"""The task state machine: todo → inProgress → submitted → approved, or returned → inProgress.

A personal task, whose assignee is its creator, can also be completed in one step and reopened.
"""

from uuid import UUID

from sqlalchemy import delete

from rabiang.core.errors import ConflictError, InvalidInputError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import require_attachable_files
from rabiang.organisations.caller import Caller
from rabiang.tasks.access import can_manage_task, get_visible_task
from rabiang.tasks.departure import handle_departures
from rabiang.tasks.errors import TaskErrorCode
from rabiang.tasks.events import record_task_event
from rabiang.tasks.models import UNSUBMITTED_STATUSES, Task, TaskEvent, TaskEventKind, TaskStatus
from rabiang.tasks.schemas import TaskAction, TaskActionRequest

SOURCE_STATUSES = {
    TaskAction.START: (TaskStatus.TODO, TaskStatus.RETURNED),
    TaskAction.SUBMIT: UNSUBMITTED_STATUSES,
    TaskAction.APPROVE: (TaskStatus.SUBMITTED,),
    TaskAction.RETURN: (TaskStatus.SUBMITTED,),
    TaskAction.COMPLETE: UNSUBMITTED_STATUSES,
    TaskAction.REOPEN: (TaskStatus.APPROVED,),
    TaskAction.COMMENT: tuple(TaskStatus),
}
TARGET_STATUSES = {
    TaskAction.START: TaskStatus.IN_PROGRESS,
    TaskAction.SUBMIT: TaskStatus.SUBMITTED,
    TaskAction.APPROVE: TaskStatus.APPROVED,
    TaskAction.RETURN: TaskStatus.RETURNED,
    TaskAction.COMPLETE: TaskStatus.APPROVED,
    TaskAction.REOPEN: TaskStatus.TODO,
}
ACTIONS_REQUIRING_TEXT = (TaskAction.RETURN, TaskAction.COMMENT)


def is_action_permitted(caller: Caller, task: Task, action: TaskAction) -> bool:
    match action:
        case TaskAction.START | TaskAction.SUBMIT:
            return task.assignee_id == caller.user_id
        case TaskAction.APPROVE | TaskAction.RETURN:
            return can_manage_task(caller, task)
        case TaskAction.COMPLETE | TaskAction.REOPEN:
            return task.assignee_id == task.creator_id == caller.user_id
        case TaskAction.COMMENT:
            return True


def list_allowed_actions(caller: Caller, task: Task) -> list[TaskAction]:
    return [
        action
        for action in TaskAction
        if is_action_permitted(caller, task, action) and task.status in SOURCE_STATUSES[action]
    ]


def validate_action(caller: Caller, task: Task, request: TaskActionRequest) -> None:
    action = request.action
    if not is_action_permitted(caller, task, action):
        raise ConflictError(
            TaskErrorCode.TASK_ACTION_NOT_ALLOWED, f"action={action} is not the caller's to take"
        )
    if task.status not in SOURCE_STATUSES[action]:
        raise ConflictError(
            TaskErrorCode.TASK_TRANSITION_INVALID,
            f"action={action} is not valid in status={task.status}",
        )
    if action in ACTIONS_REQUIRING_TEXT and not request.text:
        raise InvalidInputError(
            TaskErrorCode.TASK_TEXT_REQUIRED, f"action={action} requires text", field="text"
        )


async def apply_action(
    uow: UnitOfWork, caller: Caller, task_id: UUID, request: TaskActionRequest
) -> None:
    task = await get_visible_task(uow, caller, task_id, lock=True)
    earlier_event = await uow.session.get(TaskEvent, request.id)
    if earlier_event and earlier_event.task_id == task_id:
        return
    validate_action(caller, task, request)
    await require_attachable_files(uow, caller, request.file_ids)
    action = request.action
    if action is TaskAction.SUBMIT and task.status is not TaskStatus.IN_PROGRESS:
        await record_task_event(uow, caller, task, TaskEventKind.START)
    if action in TARGET_STATUSES:
        task.status = TARGET_STATUSES[action]
        task.needs_assignee = False
        task.updated_at = uow.now
    await record_task_event(
        uow,
        caller,
        task,
        TaskEventKind(action),
        event_id=request.id,
        text=request.text,
        file_ids=request.file_ids,
    )
    if action is TaskAction.RETURN:
        # The assignee may have left since they submitted.
        await handle_departures(uow, task.org_id, [task.assignee_id])


async def delete_comment(uow: UnitOfWork, caller: Caller, task_id: UUID, event_id: UUID) -> None:
    await get_visible_task(uow, caller, task_id)
    await uow.session.execute(
        delete(TaskEvent).where(
            TaskEvent.id == event_id,
            TaskEvent.task_id == task_id,
            TaskEvent.actor_id == caller.user_id,
            TaskEvent.kind == TaskEventKind.COMMENT,
        )
    )
