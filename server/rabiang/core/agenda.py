from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field

from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.schemas import ApiModel


class AgendaKind(StrEnum):
    ASSIGNMENT = "assignment"
    MISSING_ASSIGNMENT = "missingAssignment"
    GRADING = "grading"
    EXAM = "exam"
    CLOSING_EXAM = "closingExam"
    LESSON = "lesson"
    LIVE_MEETING = "liveMeeting"
    MEETING = "meeting"
    TASK = "task"
    APPROVAL = "approval"
    CARD = "card"


class AgendaRoom(ApiModel):
    level: Level
    room_number: int | None


class AgendaItem(ApiModel):
    """A row of Home's "Today" list, from `list_agenda_items` in a domain's `agenda` module."""

    id: UUID
    kind: AgendaKind
    title: str
    context: str = Field(description="Users' own text under the title, such as the class's name")
    room: AgendaRoom | None = Field(default=None, description="For a teacher of the class")
    at: datetime
    count: int | None = None
    learning_area: LearningArea | None = None
    path: str = Field(description="The app's deep-link path")


def get_agenda_bounds(
    now: datetime, time_zone: ZoneInfo, *, includes_tomorrow: bool
) -> tuple[datetime, datetime]:
    """Return the start of today, and the exclusive end of today or tomorrow."""
    today = get_local_date(now, time_zone)
    last_day = today + timedelta(days=1) if includes_tomorrow else today
    return get_day_bounds(today, time_zone)[0], get_day_bounds(last_day, time_zone)[1]
