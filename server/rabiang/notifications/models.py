from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import LoginSession, User
from rabiang.core.database import Base, PrimaryKey
from rabiang.organisations.models import Organisation


class NotificationCategory(StrEnum):
    ORGANISATION = "organisation"
    CLASSES = "classes"
    EXAMS = "exams"
    REPORTS = "reports"
    PORTAL = "portal"
    CHAT = "chat"
    DISCOVER = "discover"
    MEETINGS = "meetings"
    WORK = "work"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "org_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", "org_id", postgresql_where="read_at IS NULL"),
        Index(None, "actor_id"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # The member who caused the entry. It may hold their name, so it is erased with their account.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    category: Mapped[NotificationCategory]
    title_th: Mapped[str]
    title_en: Mapped[str]
    body: Mapped[str]
    # The row of a `Quote`, whose current text replaces `body`.
    quoted_table: Mapped[str | None]
    quoted_id: Mapped[UUID | None]
    path: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class MutedCategory(Base):
    """A category that the user wants in the inbox only, in every organisation."""

    __tablename__ = "muted_notification_categories"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)


class PushRegistration(Base):
    """The login session that a device's push token belongs to, so that both end together."""

    __tablename__ = "push_registrations"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    login_session_id: Mapped[UUID] = mapped_column(ForeignKey(LoginSession.id), index=True)
