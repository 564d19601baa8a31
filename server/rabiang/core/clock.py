from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()


def get_day_bounds(day: date, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the inclusive start and exclusive end of `day` in `time_zone`, as UTC instants."""
    start = datetime.combine(day, time.min, time_zone)
    return start.astimezone(UTC), (start + timedelta(days=1)).astimezone(UTC)
