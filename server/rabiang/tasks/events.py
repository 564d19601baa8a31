from collections.abc import Sequence
from uuid import UUID, uuid4

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller
from rabiang.tasks.models import Task, TaskEvent, TaskEventKind

# (Thai, English). The other kinds notify nobody.
NOTIFICATION_TITLES = {
    TaskEventKind.CREATE: ("คุณได้รับมอบหมายงานใหม่", "New task for you"),
    TaskEventKind.EDIT: ("มีการแก้ไขรายละเอียดงาน", "Task updated"),
    TaskEventKind.REASSIGN: ("งานเปลี่ยนผู้รับผิดชอบแล้ว", "Task reassigned"),
    TaskEventKind.SUBMIT: ("มีงานรออนุมัติ", "Task waiting for approval"),
    TaskEventKind.APPROVE: ("งานได้รับการอนุมัติแล้ว", "Task approved"),
    TaskEventKind.RETURN: ("งานถูกส่งกลับให้แก้ไข", "Task returned for changes"),
    TaskEventKind.COMMENT: ("มีความคิดเห็นใหม่ในงาน", "New comment on a task"),
}


def build_task_notification(task: Task, titles: tuple[str, str]) -> NotificationContent:
    return NotificationContent(
        NotificationCategory.WORK, *titles, body=task.title, path=f"tasks/{task.id}"
    )


async def record_task_event(
    uow: UnitOfWork,
    caller: Caller,
    task: Task,
    kind: TaskEventKind,
    *,
    event_id: UUID | None = None,
    text: str = "",
    file_ids: Sequence[UUID] = (),
) -> None:
    """Append to the task's history, and notify its assignee and creator except `caller`."""
    uow.session.add(
        TaskEvent(
            id=event_id or uuid4(),
            task_id=task.id,
            actor_id=caller.user_id,
            kind=kind,
            text=text,
            file_ids=list(file_ids),
            created_at=uow.now,
        )
    )
    await uow.session.flush()
    if kind in NOTIFICATION_TITLES:
        recipient_ids = {task.assignee_id, task.creator_id} - {caller.user_id}
        content = build_task_notification(task, NOTIFICATION_TITLES[kind])
        await notify_members(uow, task.org_id, recipient_ids, content)


async def notify_former_assignee(uow: UnitOfWork, caller: Caller, task: Task) -> None:
    """Call before `task` is reassigned or deleted. It links to the list, as they lose the task."""
    content = NotificationContent(
        NotificationCategory.WORK,
        title_th="คุณไม่ต้องทำงานนี้แล้ว",
        title_en="You no longer need to do this task",
        body=task.title,
        path="tasks",
    )
    await notify_members(uow, task.org_id, {task.assignee_id} - {caller.user_id}, content)
