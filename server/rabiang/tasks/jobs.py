from sqlalchemy import select

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.tasks.events import notify_about_task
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
        task.remind_at = None
        if task.status in UNSUBMITTED_STATUSES:
            await notify_about_task(uow, task, {task.assignee_id}, REMINDER_TITLES)


SWEEPS = [send_due_reminders]
