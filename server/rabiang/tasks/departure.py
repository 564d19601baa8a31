"""A departed member's unsubmitted tasks go back to someone who can reassign them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import notify_members
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.people import list_member_ids_with
from rabiang.organisations.permissions import Permission
from rabiang.tasks.events import build_task_notification
from rabiang.tasks.models import UNSUBMITTED_STATUSES, Task, TaskEvent, TaskEventKind, TaskStatus

NOTIFICATION_TITLES = ("งานต้องมีผู้รับผิดชอบคนใหม่", "A task needs a new assignee")


async def unassign_task(uow: UnitOfWork, task: Task, owner_id: UUID) -> None:
    """`owner_id` becomes the assignee, to list the task, and the creator, to manage it."""
    uow.session.add(
        TaskEvent(
            task_id=task.id,
            actor_id=task.assignee_id,
            kind=TaskEventKind.UNASSIGN,
            text="",
            file_ids=[],
            created_at=uow.now,
        )
    )
    task.assignee_id = task.creator_id = owner_id
    task.needs_assignee = True
    task.status = TaskStatus.TODO
    task.updated_at = uow.now
    content = build_task_notification(task, NOTIFICATION_TITLES)
    await notify_members(uow, task.org_id, [owner_id], content)


async def handle_departures(uow: UnitOfWork, org_id: UUID, user_ids: Collection[UUID]) -> None:
    """Give each task to its creator, or to an admin if the creator can no longer assign tasks.

    The active members among `user_ids`, and tasks that people set for themselves, are skipped.
    """
    departed_ids = select(Membership.user_id).where(
        Membership.org_id == org_id,
        Membership.user_id.in_(user_ids),
        Membership.status != MembershipStatus.ACTIVE,
    )
    result = await uow.session.scalars(
        select(Task)
        .where(
            Task.org_id == org_id,
            Task.assignee_id.in_(departed_ids),
            Task.deleted_at.is_(None),
            Task.status.in_(UNSUBMITTED_STATUSES),
            (Task.creator_id != Task.assignee_id) | Task.needs_assignee,
        )
        .order_by(Task.id)
        .with_for_update()
    )
    tasks = result.all()
    if not tasks:
        return
    assigner_ids = await list_member_ids_with(uow, org_id, Permission.ASSIGN_TASKS)
    admin_ids = await list_member_ids_with(uow, org_id, Permission.MANAGE_ORGANISATION)
    for task in tasks:
        if task.creator_id in assigner_ids:
            await unassign_task(uow, task, task.creator_id)
        elif admin_ids:
            await unassign_task(uow, task, min(admin_ids))
