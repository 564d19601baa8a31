"""The Socket.IO handshake, and the dispatch of each domain's `CLIENT_EVENTS`."""

from contextlib import suppress
from functools import partial
from typing import Any
from uuid import UUID

import socketio
import structlog
from pydantic import ValidationError
from sqlalchemy import delete

from rabiang.accounts.authentication import authenticate_user
from rabiang.accounts.models import SocketConnection
from rabiang.accounts.tokens import decode_access_token
from rabiang.core.error_handlers import (
    CONVERTIBLE_ERRORS,
    convert_to_api_error,
    convert_validation_error,
)
from rabiang.core.errors import ForbiddenError, NotFoundError
from rabiang.core.events import get_member_room, get_user_room
from rabiang.core.runtime import Runtime
from rabiang.core.schemas import ApiModel
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.domains import import_domain_modules
from rabiang.organisations.caller import load_caller
from rabiang.organisations.client_events import ClientEvent, SocketRequest

logger = structlog.get_logger()


class Handshake(ApiModel):
    token: str
    org_id: UUID


def list_client_events() -> list[ClientEvent[Any, Any]]:
    modules = import_domain_modules("socket_handlers")
    return [event for module in modules for event in module.CLIENT_EVENTS]


async def accept_connection(runtime: Runtime, socket_id: str, handshake: Handshake) -> None:
    async with open_unit_of_work(runtime) as uow:
        user = await authenticate_user(uow, handshake.token)
        rooms = [get_user_room(user.user_id)]
        # A person who waits for approval connects too, and hears only of their membership.
        with suppress(ForbiddenError, NotFoundError):
            await load_caller(uow, user.login_session_id, handshake.org_id)
            rooms.append(get_member_room(handshake.org_id, user.user_id))
        uow.session.add(
            SocketConnection(
                socket_id=socket_id,
                login_session_id=user.login_session_id,
                user_id=user.user_id,
                org_id=handshake.org_id,
                last_seen_at=uow.now,
            )
        )
        await runtime.socket_server.save_session(socket_id, {"handshake": handshake})
        for room in rooms:
            await runtime.socket_server.enter_room(socket_id, room)


async def handle_connect(
    runtime: Runtime, socket_id: str, _environ: object, auth: object = None
) -> None:
    try:
        await accept_connection(runtime, socket_id, Handshake.model_validate(auth))
    except ValidationError as error:
        refusal = convert_validation_error(error)
        raise socketio.exceptions.ConnectionRefusedError(refusal.body.code) from error
    # Without a refusal, the app would wait for the handshake's reply and never retry.
    except CONVERTIBLE_ERRORS as error:
        refusal = convert_to_api_error(error)
        raise socketio.exceptions.ConnectionRefusedError(refusal.body.code) from error


async def handle_disconnect(runtime: Runtime, socket_id: str, _reason: str) -> None:
    try:
        async with open_unit_of_work(runtime) as uow:
            await uow.session.execute(
                delete(SocketConnection).where(SocketConnection.socket_id == socket_id)
            )
    # If this raised, python-socketio would keep the socket in its rooms. A stale row is harmless.
    except CONVERTIBLE_ERRORS as error:
        logger.error("socket_row_not_deleted", detail=convert_to_api_error(error).body.detail)


async def run_client_event(
    runtime: Runtime, event: ClientEvent[Any, Any], socket_id: str, raw_payload: object
) -> ApiModel | None:
    try:
        payload = event.payload_model.model_validate(raw_payload)
    except ValidationError as error:
        raise convert_validation_error(error) from error
    handshake: Handshake = (await runtime.socket_server.get_session(socket_id))["handshake"]
    runtime.request_counter.count_token_request(handshake.token)
    async with open_unit_of_work(runtime) as uow:
        login_session_id = decode_access_token(runtime.secret_key, handshake.token)
        caller = await load_caller(uow, login_session_id, handshake.org_id)
        reply: ApiModel | None = await event.handle(SocketRequest(uow, caller, socket_id), payload)
        return reply


async def handle_client_event(
    runtime: Runtime, event: ClientEvent[Any, Any], socket_id: str, raw_payload: object = None
) -> dict[str, object]:
    """Acknowledge after the commit with `{data}`, or with `{status, error}` for a refusal."""
    try:
        reply = await run_client_event(runtime, event, socket_id, raw_payload)
    except Exception as error:
        refusal = convert_to_api_error(error)
        return {"status": refusal.status_code, "error": refusal.body.model_dump(mode="json")}
    return {"data": reply.model_dump(mode="json") if reply else None}


def register_socket_handlers(runtime: Runtime) -> None:
    server = runtime.socket_server
    server.on("connect", partial(handle_connect, runtime))
    server.on("disconnect", partial(handle_disconnect, runtime))
    for event in list_client_events():
        server.on(event.name, partial(handle_client_event, runtime, event))
