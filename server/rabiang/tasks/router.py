from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.tasks import editing, queries, workflow
from rabiang.tasks.schemas import (
    TaskActionRequest,
    TaskCreate,
    TaskDetail,
    TaskQuery,
    TaskSummary,
    TaskUpdate,
)

TaskId = Annotated[UUID, Path(alias="taskId")]

router = APIRouter(prefix="/orgs/{orgId}/tasks", tags=["tasks"])


@router.get("")
async def list_tasks(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[TaskQuery, Query()]
) -> Page[TaskSummary]:
    return await queries.list_tasks(uow, caller, query)


@router.post("", status_code=201)
async def create_task(
    uow: RequestUnitOfWork, caller: RequestCaller, body: TaskCreate
) -> TaskDetail:
    task = await editing.create_task(uow, caller, body)
    return await queries.load_task_detail(uow, caller, task.id)


@router.get("/{taskId}")
async def get_task(uow: RequestUnitOfWork, caller: RequestCaller, task_id: TaskId) -> TaskDetail:
    return await queries.load_task_detail(uow, caller, task_id)


@router.put("/{taskId}")
async def update_task(
    uow: RequestUnitOfWork, caller: RequestCaller, task_id: TaskId, body: TaskUpdate
) -> TaskDetail:
    task = await editing.get_manageable_task(uow, caller, task_id)
    await editing.update_task(uow, caller, task, body)
    return await queries.load_task_detail(uow, caller, task_id)


@router.delete("/{taskId}", status_code=204)
async def delete_task(uow: RequestUnitOfWork, caller: RequestCaller, task_id: TaskId) -> None:
    await editing.delete_task(uow, caller, await editing.get_manageable_task(uow, caller, task_id))


@router.post("/{taskId}/actions")
async def apply_task_action(
    uow: RequestUnitOfWork, caller: RequestCaller, task_id: TaskId, body: TaskActionRequest
) -> TaskDetail:
    await workflow.apply_action(uow, caller, task_id, body)
    return await queries.load_task_detail(uow, caller, task_id)


@router.delete("/{taskId}/comments/{eventId}", status_code=204)
async def delete_task_comment(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    task_id: TaskId,
    event_id: Annotated[UUID, Path(alias="eventId")],
) -> None:
    await workflow.delete_comment(uow, caller, task_id, event_id)
