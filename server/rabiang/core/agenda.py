from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.core.curriculum import LearningArea
from rabiang.core.schemas import ApiModel


class AgendaKind(StrEnum):
    ASSIGNMENT = "assignment"
    GRADING = "grading"
    EXAM = "exam"
    LESSON = "lesson"
    LIVE_MEETING = "liveMeeting"
    MEETING = "meeting"
    TASK = "task"
    APPROVAL = "approval"
    CARD = "card"


class AgendaItem(ApiModel):
    """A row of Home's "Today" list, from `list_agenda_items` in a domain's `agenda` module."""

    id: UUID
    kind: AgendaKind
    title: str
    context: str = Field(description="Users' own text under the title, such as the class's name")
    at: datetime
    count: int | None = None
    learning_area: LearningArea | None = None
    path: str = Field(description="The app's deep-link path")
