"""The demo's people, who create its content through the real API."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.server.adapters import OffsetClock

DEMO_PASSWORD = "rabiang-demo"
BANGKOK = ZoneInfo("Asia/Bangkok")


class DemoPerson:
    def __init__(self, app: FastAPI, org_id: str, user_id: str, token: str) -> None:
        self.org_id = org_id
        self.user_id = user_id
        self.client = AsyncClient(
            transport=ASGITransport(app),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {token}"},
        )

    async def call_api(self, method: str, path: str, body: object = None) -> Any:
        """`path` is relative to /orgs/{orgId}."""
        response = await self.client.request(method, f"/orgs/{self.org_id}{path}", json=body)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    async def upload_file(self, name: str, content: bytes) -> str:
        response = await self.client.post(
            "/files", data={"orgId": self.org_id}, files={"file": (name, content)}
        )
        return str(response.raise_for_status().json()["id"])


@dataclass
class Demo:
    app: FastAPI
    clock: OffsetClock
    # By the local part of their e-mail address.
    people: dict[str, DemoPerson] = field(default_factory=dict)
    students: list[DemoPerson] = field(default_factory=list)
    # Ids of records that a later seed module builds on, such as "maths_class".
    record_ids: dict[str, str] = field(default_factory=dict)

    def get_local_time(self, days_from_today: int, hour: int, minute: int = 0) -> datetime:
        day = datetime.now(BANGKOK).date() + timedelta(days=days_from_today)
        return datetime.combine(day, time(hour, minute), BANGKOK)

    @contextmanager
    def shift_clock(self, instant: datetime) -> Iterator[None]:
        self.clock.offset = instant - datetime.now(BANGKOK)
        try:
            yield
        finally:
            self.clock.offset = timedelta()
