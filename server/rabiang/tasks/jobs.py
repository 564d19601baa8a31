from sqlalchemy import select

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import notify_members
from rabiang.tasks.events import build_task_notification
from rabiang.tasks.models import UNSUBMITTED_STATUSES, Task

BATCH_SIZE = 500
REMINDER_TITLES = ("งานใกล้ถึงกำหนดส่ง", "Task due soon")


async def send_due_reminders(uow: UnitOfWork) -> None:
    tasks = await uow.session.scalars(
        select(Task)
        .where(Task.remind_at <= uow.now)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for task in tasks.all():
        if task.status in UNSUBMITTED_STATUSES:
            content = build_task_notification(task, REMINDER_TITLES)
            await notify_members(
                uow, task.org_id, [task.assignee_id], content, remind_at=task.remind_at
            )
        task.remind_at = None


SWEEPS = [send_due_reminders]
