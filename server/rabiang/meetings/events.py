"""Socket.IO payloads of a meeting, in both directions."""

from datetime import datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field

from rabiang.adapters.media import FeedKind
from rabiang.core.events import ServerEvent
from rabiang.core.schemas import ApiModel
from rabiang.meetings.models import MeetingStatus

Sdp = Annotated[str, Field(max_length=200_000)]


class ParticipantState(ApiModel):
    user_id: UUID
    display_name: str
    media_session_id: int
    is_host: bool
    is_presenter: bool
    is_muted: bool
    is_camera_on: bool
    is_hand_raised: bool
    camera_feed_id: str | None
    screen_feed_id: str | None


class MeetingState(ServerEvent):
    event_name: ClassVar[str] = "meeting:state"

    meeting_id: UUID
    version: int
    status: MeetingStatus
    live_since: datetime | None
    is_answered: bool = Field(description="Whether anyone but the person who started it has joined")
    has_failed: bool = Field(description="Whether it is a call that could not be connected")
    participants: list[ParticipantState]


class MeetingListChanged(ServerEvent):
    event_name: ClassVar[str] = "meeting:listChanged"

    meeting_id: UUID
    status: MeetingStatus


class MeetingTrack(ApiModel):
    feed_id: str = Field(max_length=40)
    mid: str = Field(max_length=4)


class MeetingOffer(ServerEvent):
    event_name: ClassVar[str] = "meeting:offer"

    media_session_id: int
    sdp: str
    tracks_by_mid: dict[str, MeetingTrack]


class MeetingSpeaker(ServerEvent):
    event_name: ClassVar[str] = "meeting:speaker"

    feed_id: str


class MeetingMuted(ServerEvent):
    """A host muted the recipient."""

    event_name: ClassVar[str] = "meeting:muted"

    meeting_id: UUID


class MeetingMediaLost(ServerEvent):
    event_name: ClassVar[str] = "meeting:mediaLost"

    media_session_id: int


class CallRinging(ServerEvent):
    event_name: ClassVar[str] = "call:ringing"

    meeting_id: UUID
    caller_name: str
    group_name: str | None
    is_video: bool
    ring_seconds: int


class CallRingingStopped(ServerEvent):
    """The person answered or declined, perhaps on another device."""

    event_name: ClassVar[str] = "call:ringingStopped"

    meeting_id: UUID


class MeetingReference(ApiModel):
    meeting_id: UUID


class MeetingJoin(MeetingReference):
    is_muted: bool
    is_camera_on: bool


class OwnStateChange(MeetingReference):
    is_muted: bool | None = None
    is_camera_on: bool | None = None
    is_hand_raised: bool | None = None


class FeedOffer(MeetingReference):
    kind: FeedKind
    sdp: Sdp


class SubscriptionChange(ApiModel):
    tracks: list[MeetingTrack] = Field(max_length=120)
    layer: int = Field(ge=0, le=2)


class SdpAnswer(ApiModel):
    sdp: Sdp


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


class MeetingGrant(ApiModel):
    media_session_id: int
    ice_servers: list[IceServer]
    state: MeetingState
