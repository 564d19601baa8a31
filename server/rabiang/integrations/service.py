from uuid import uuid4

from sqlalchemy import select

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError, CoreErrorCode, NotFoundError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.integrations.changes import lock_organisation_sync
from rabiang.integrations.schemas import SyncedPerson, SyncedTask, SyncedTaskSave
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.tasks import editing
from rabiang.tasks.models import Task
from rabiang.tasks.schemas import TaskCreate, TaskUpdate


async def list_people(uow: UnitOfWork, caller: Caller, query: PageQuery) -> Page[SyncedPerson]:
    statement = (
        select(User.id, User.email, User.display_name, Membership.role, Membership.status)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.org_id == caller.org_id, Membership.status != MembershipStatus.INVITED)
    )
    rows, next_cursor = await fetch_page(uow.session, statement, query, [Membership.user_id])
    return Page(items=[SyncedPerson.model_validate(row) for row in rows], next_cursor=next_cursor)


async def find_synced_task(uow: UnitOfWork, caller: Caller, external_id: str) -> Task | None:
    await lock_organisation_sync(uow, caller.org_id)
    task: Task | None = await uow.session.scalar(
        select(Task)
        .where(Task.org_id == caller.org_id, Task.external_id == external_id)
        .with_for_update()
    )
    return task


async def save_synced_task(
    uow: UnitOfWork, caller: Caller, external_id: str, request: SyncedTaskSave
) -> SyncedTask:
    values = request.model_dump(by_alias=False, exclude={"source_url"})
    task = await find_synced_task(uow, caller, external_id)
    if task is None:
        task = await editing.create_task(uow, caller, TaskCreate(**values, id=uuid4()))
        task.external_id = external_id
        task.source_name = caller.display_name
    elif task.deleted_at:
        raise ConflictError(CoreErrorCode.CONFLICT, f"external_id={external_id} was deleted")
    else:
        update = TaskUpdate(**values, attachment_ids=task.attachment_ids)
        await editing.update_task(uow, caller, task, update)
    task.source_url = request.source_url
    return SyncedTask.model_validate(task)


async def delete_synced_task(uow: UnitOfWork, caller: Caller, external_id: str) -> None:
    task = await find_synced_task(uow, caller, external_id)
    if task is None:
        raise NotFoundError(f"external_id={external_id} not found")
    if task.deleted_at is None:
        await editing.delete_task(uow, caller, task)
