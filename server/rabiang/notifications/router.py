from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.accounts.authentication import RequestUser
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.notifications import inbox, push_settings, push_tokens
from rabiang.notifications.models import PushRegistration
from rabiang.notifications.schemas import (
    InboxItem,
    InboxReadRequest,
    PushSetting,
    PushTokenRegistration,
)
from rabiang.organisations.caller import RequestCaller

router = APIRouter(tags=["notifications"])


@router.get("/orgs/{orgId}/notifications")
async def list_notifications(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[InboxItem]:
    return await inbox.list_notifications(uow, caller, query)


@router.post("/orgs/{orgId}/notifications/read", status_code=204)
async def mark_notifications_read(
    uow: RequestUnitOfWork, caller: RequestCaller, body: InboxReadRequest
) -> None:
    await inbox.mark_read(uow, caller, body.notification_id)


@router.get("/orgs/{orgId}/push-settings")
async def list_push_settings(uow: RequestUnitOfWork, caller: RequestCaller) -> list[PushSetting]:
    return await push_settings.list_push_settings(uow, caller)


@router.put("/orgs/{orgId}/push-settings", status_code=204)
async def save_push_setting(
    uow: RequestUnitOfWork, caller: RequestCaller, body: PushSetting
) -> None:
    await push_settings.save_push_setting(uow, caller, body)


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    uow: RequestUnitOfWork, user: RequestUser, body: PushTokenRegistration
) -> None:
    await push_tokens.register_push_token(uow, user, body.token)


@router.delete("/me/push-token", status_code=204)
async def unregister_push_token(uow: RequestUnitOfWork, user: RequestUser) -> None:
    await push_tokens.unregister_push_tokens(
        uow, PushRegistration.login_session_id == user.login_session_id
    )
