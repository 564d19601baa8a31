from bisect import bisect_right
from calendar import monthrange
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from rabiang.core.clock import get_day_bounds

Interval = tuple[datetime, datetime]


class DayRange:
    """Consecutive local days, and the UTC instants of their midnights."""

    def __init__(self, first_day: date, day_count: int, time_zone: ZoneInfo) -> None:
        self.days = [first_day + timedelta(days=offset) for offset in range(day_count)]
        bounds = [get_day_bounds(day, time_zone) for day in self.days]
        self.start = bounds[0][0]
        self.end = bounds[-1][1]
        self.midnights = [self.start, *(day_end for _, day_end in bounds)]

    @classmethod
    def for_week(cls, day: date, time_zone: ZoneInfo) -> Self:
        return cls(day - timedelta(days=day.weekday()), 7, time_zone)

    @classmethod
    def for_month(cls, day: date, time_zone: ZoneInfo) -> Self:
        return cls(day.replace(day=1), monthrange(day.year, day.month)[1], time_zone)

    def sum_seconds_by_day(self, intervals: Iterable[Interval]) -> list[int]:
        """Split `intervals` at each midnight. Time outside the range is dropped."""
        totals = [timedelta()] * len(self.days)
        for interval_start, interval_end in intervals:
            start, end = max(interval_start, self.start), min(interval_end, self.end)
            while start < end:
                day_index = bisect_right(self.midnights, start) - 1
                segment_end = min(end, self.midnights[day_index + 1])
                totals[day_index] += segment_end - start
                start = segment_end
        return [int(total.total_seconds()) for total in totals]
