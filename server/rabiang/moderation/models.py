from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class ModerationTargetKind(StrEnum):
    MESSAGE = "message"
    THREAD = "thread"
    COMMENT = "comment"


class ModerationReason(StrEnum):
    BULLYING = "bullying"
    INAPPROPRIATE = "inappropriate"
    SPAM = "spam"
    OTHER = "other"


class ModerationStatus(StrEnum):
    OPEN = "open"
    REMOVED = "removed"
    DISMISSED = "dismissed"


class ModerationReport(Base):
    """Holds a copy of the reported text, which is all of a conversation that a moderator sees."""

    __tablename__ = "moderation_reports"
    __table_args__ = (
        Index(
            None,
            "target_id",
            "target_kind",
            "reporter_id",
            unique=True,
            postgresql_where="status = 'open'",
        ),
        Index(None, "org_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    target_kind: Mapped[ModerationTargetKind]
    # No foreign key: `chat` and `discover` are above `moderation` in the import order.
    target_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    text: Mapped[str]
    file_ids: Mapped[list[UUID]]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    reason: Mapped[ModerationReason]
    status: Mapped[ModerationStatus]
    created_at: Mapped[datetime]


class MemberBlock(Base):
    __tablename__ = "member_blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)


class StudentPolicy(Base):
    """A school without a row has `DEFAULT_STUDENT_SETTINGS`."""

    __tablename__ = "student_policies"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    can_primary_chat: Mapped[bool]
    can_secondary_chat: Mapped[bool]
    can_primary_post: Mapped[bool]
    can_secondary_post: Mapped[bool]
