from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.change_tracking import ChangeTracked, build_change_indexes
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class CheckInKind(StrEnum):
    WORK = "work"
    LEARN = "learn"
    TEACH = "teach"


class CheckInStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    AUTO_CLOSED = "autoClosed"


class CorrectionStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Zone(Base):
    __tablename__ = "check_in_zones"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]


class CheckInSession(ChangeTracked, Base):
    __tablename__ = "check_in_sessions"
    __table_args__ = (
        Index(
            "ix_check_in_sessions_open",
            "user_id",
            unique=True,
            postgresql_where=text("end_at IS NULL"),
        ),
        Index(None, "org_id", "end_at"),
        Index(None, "user_id", "end_at"),
        CheckConstraint("(status = 'open') = (end_at IS NULL)", name="open_has_no_end"),
        *build_change_indexes(__tablename__),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    kind: Mapped[CheckInKind]
    status: Mapped[CheckInStatus]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    last_seen_at: Mapped[datetime]
    # The coordinates are null after account deletion.
    start_lat: Mapped[float | None]
    start_lng: Mapped[float | None]
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]


class Correction(Base):
    """The latest request to move the end of a closed session."""

    __tablename__ = "check_in_corrections"
    __table_args__ = (
        Index("ix_check_in_corrections_order", "org_id", "status", "requested_at", "session_id"),
    )

    session_id: Mapped[UUID] = mapped_column(ForeignKey(CheckInSession.id), primary_key=True)
    # Copied from the session, so that listing and counting need no join.
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    original_end_at: Mapped[datetime]
    end_at: Mapped[datetime]
    reason: Mapped[str]
    status: Mapped[CorrectionStatus]
    requested_at: Mapped[datetime]
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    decided_at: Mapped[datetime | None]
