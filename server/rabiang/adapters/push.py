from dataclasses import dataclass
from datetime import datetime
from typing import ClassVar, Protocol
from uuid import UUID

import socketio

from rabiang.core.events import ServerEvent, get_user_room


@dataclass(frozen=True)
class PushToken:
    user_id: UUID
    value: str


class PushPayload(ServerEvent):
    """Lock-screen text in the recipient's language, and the in-app path that a tap opens."""

    event_name: ClassVar[str] = "push"

    org_id: UUID
    title: str
    body: str
    path: str
    # Set on a reminder that the app may have scheduled on the phone for the same time.
    remind_at: datetime | None = None


class PushSender(Protocol):
    # While False, the phone schedules task reminders itself.
    reaches_closed_app: bool

    async def register(self, token: PushToken) -> None: ...

    async def unregister_token(self, token: PushToken) -> None: ...

    async def send(self, user_id: UUID, payload: PushPayload) -> None: ...


class SocketPushSender:
    """Delivers to a running app over its socket, which is addressed by user and needs no token."""

    reaches_closed_app = False

    def __init__(self, socket_manager: socketio.AsyncManager) -> None:
        self.socket_manager = socket_manager

    async def register(self, token: PushToken) -> None:
        return None

    async def unregister_token(self, token: PushToken) -> None:
        return None

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        await self.socket_manager.emit(
            payload.event_name,
            payload.model_dump(mode="json"),
            namespace="/",
            room=get_user_room(user_id),
        )
