from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.chat.models import Conversation
from rabiang.classes.models import SchoolClass
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation

IS_LIVE = text("status = 'live'")
EARLY_JOIN_WINDOW = timedelta(minutes=15)


class MeetingKind(StrEnum):
    MEETING = "meeting"
    LESSON = "lesson"
    DIRECT_CALL = "directCall"
    GROUP_CALL = "groupCall"


CALL_KINDS = (MeetingKind.DIRECT_CALL, MeetingKind.GROUP_CALL)


class MeetingStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (
        Index(None, "status", "start_at"),
        Index("uq_meetings_live_class", "class_id", unique=True, postgresql_where=IS_LIVE),
        Index("uq_meetings_live_call", "conversation_id", unique=True, postgresql_where=IS_LIVE),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    host_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    kind: Mapped[MeetingKind]
    title: Mapped[str]
    status: Mapped[MeetingStatus]
    is_video: Mapped[bool] = mapped_column(default=True)
    class_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(SchoolClass.id, ondelete="CASCADE"), index=True
    )
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Conversation.id, ondelete="CASCADE")
    )
    start_at: Mapped[datetime]
    live_since: Mapped[datetime | None]
    # The media server instance that holds the room, from the first join on.
    media_url: Mapped[str | None]
    reminded_at: Mapped[datetime | None]
    # Rises with each broadcast, so that a phone can ignore a state that arrives out of order.
    state_version: Mapped[int] = mapped_column(default=0)

    @property
    def room_name(self) -> str:
        return self.id.hex


class Participant(Base):
    """An invitation, and the person's state while they are in the room."""

    __tablename__ = "meeting_participants"
    __table_args__ = (
        Index(None, "last_seen_at", postgresql_where=text("last_seen_at IS NOT NULL")),
    )

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey(Meeting.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    is_host: Mapped[bool] = mapped_column(default=False)
    is_presenter: Mapped[bool] = mapped_column(default=False)
    is_removed: Mapped[bool] = mapped_column(default=False)
    first_joined_at: Mapped[datetime | None]
    # The next two are set while the person is in the room. `last_seen_at` is by the database's
    # clock, because one process writes it and another compares it.
    media_session_id: Mapped[int | None] = mapped_column(BigInteger)
    last_seen_at: Mapped[datetime | None]
    camera_feed_id: Mapped[str | None]
    screen_feed_id: Mapped[str | None]
    is_muted: Mapped[bool] = mapped_column(default=False)
    is_camera_on: Mapped[bool] = mapped_column(default=False)
    is_hand_raised: Mapped[bool] = mapped_column(default=False)

    @property
    def is_present(self) -> bool:
        return self.media_session_id is not None
