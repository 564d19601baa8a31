from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.core.curriculum import Level
from rabiang.core.schemas import ApiModel, Instant, Title
from rabiang.meetings.models import MeetingKind, MeetingStatus
from rabiang.organisations.schemas import Person


class MeetingAction(StrEnum):
    JOIN = "join"
    EDIT = "edit"


class MeetingDraft(ApiModel):
    title: Title
    start_at: Instant
    invitee_ids: list[UUID] = Field(max_length=500)


class MeetingSummary(ApiModel):
    id: UUID
    kind: MeetingKind
    title: str
    status: MeetingStatus
    is_video: bool
    start_at: datetime
    host: Person
    class_id: UUID | None
    level: Level | None = Field(description="Of a lesson's class. The app adds it to the title")
    room_number: int | None
    present_count: int
    allowed_actions: list[MeetingAction]


class MeetingDetail(MeetingSummary):
    invitee_ids: list[UUID]
    partner: Person | None = Field(description="The other person of a one-to-one call")
    is_cancelled: bool = Field(description="It ended before a host joined")


class ClassLessonStatus(ApiModel):
    live_meeting_id: UUID | None


class LessonAttendance(ApiModel):
    student_ids: list[UUID] | None = Field(description="Null when the day had no live lesson")


class CallStart(ApiModel):
    is_video: bool


class ParticipantChange(ApiModel):
    is_presenter: bool


class MuteRequest(ApiModel):
    user_id: UUID | None = Field(default=None, description="Null mutes everyone but the caller")


class CallOutcome(ApiModel):
    meeting_id: UUID | None = Field(description="Null when the other person is in another call")
