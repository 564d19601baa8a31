from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import UUID

from rabiang.adapters.mail import Mail
from rabiang.adapters.push import PushPayload, PushSender, PushToken
from rabiang.core.runtime import Adapters
from rabiang.core.settings import Settings
from rabiang.production import create_production_adapters


class OffsetClock:
    """Runs at real speed, shifted by `offset`."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset


class ConsoleMailSender:
    async def send(self, mail: Mail) -> None:
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)


class ConsolePushSender:
    """Logs each call to the console, and still delivers through `delegate`."""

    def __init__(self, delegate: PushSender) -> None:
        self.delegate = delegate
        self.reaches_closed_app = delegate.reaches_closed_app

    async def register(self, token: PushToken) -> None:
        print(f"Push token registered for {token.user_id}", flush=True)

    async def unregister_token(self, token: PushToken) -> None:
        print(f"Push token unregistered for {token.user_id}", flush=True)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        print(f"Push to {user_id}: {payload.title}: {payload.body}", flush=True)
        await self.delegate.send(user_id, payload)


def create_development_adapters(settings: Settings) -> Adapters:
    adapters = create_production_adapters(settings)
    return replace(
        adapters,
        mail_sender=ConsoleMailSender(),
        push_sender=ConsolePushSender(adapters.push_sender),
    )
