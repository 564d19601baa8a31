from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.integrations import changes, keys, service
from rabiang.integrations.keys import KeyCaller
from rabiang.integrations.schemas import (
    ApiKeyCreate,
    ApiKeySecret,
    ApiKeySummary,
    ChangePage,
    ChangeQuery,
    SyncedFormResponse,
    SyncedHours,
    SyncedPerson,
    SyncedTask,
    SyncedTaskSave,
)
from rabiang.organisations.caller import RequestCaller

ExternalId = Annotated[str, Path(alias="externalId", max_length=200)]
ChangeParameters = Annotated[ChangeQuery, Query()]

router = APIRouter(tags=["integrations"])


@router.get("/orgs/{orgId}/api-keys")
async def list_api_keys(uow: RequestUnitOfWork, caller: RequestCaller) -> list[ApiKeySummary]:
    return await keys.list_keys(uow, caller)


@router.post("/orgs/{orgId}/api-keys", status_code=201)
async def create_api_key(
    uow: RequestUnitOfWork, caller: RequestCaller, body: ApiKeyCreate
) -> ApiKeySecret:
    return await keys.create_key(uow, caller, body)


@router.delete("/orgs/{orgId}/api-keys/{keyId}", status_code=204)
async def revoke_api_key(
    uow: RequestUnitOfWork, caller: RequestCaller, key_id: Annotated[UUID, Path(alias="keyId")]
) -> None:
    await keys.revoke_key(uow, caller, key_id)


@router.get("/integration/people")
async def list_synced_people(
    uow: RequestUnitOfWork, caller: KeyCaller, query: Annotated[PageQuery, Query()]
) -> Page[SyncedPerson]:
    return await service.list_people(uow, caller, query)


@router.put("/integration/tasks/{externalId}")
async def save_synced_task(
    uow: RequestUnitOfWork, caller: KeyCaller, external_id: ExternalId, body: SyncedTaskSave
) -> SyncedTask:
    return await service.save_synced_task(uow, caller, external_id, body)


@router.delete("/integration/tasks/{externalId}", status_code=204)
async def delete_synced_task(
    uow: RequestUnitOfWork, caller: KeyCaller, external_id: ExternalId
) -> None:
    await service.delete_synced_task(uow, caller, external_id)


@router.get("/integration/changes/tasks")
async def read_task_changes(
    uow: RequestUnitOfWork, caller: KeyCaller, query: ChangeParameters
) -> ChangePage[SyncedTask]:
    return await changes.read_task_changes(uow, caller, query)


@router.get("/integration/changes/forms")
async def read_form_changes(
    uow: RequestUnitOfWork, caller: KeyCaller, query: ChangeParameters
) -> ChangePage[SyncedFormResponse]:
    return await changes.read_form_changes(uow, caller, query)


@router.get("/integration/changes/hours")
async def read_hour_changes(
    uow: RequestUnitOfWork, caller: KeyCaller, query: ChangeParameters
) -> ChangePage[SyncedHours]:
    return await changes.read_hour_changes(uow, caller, query)
