from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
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
    __table_args__ = (Index(None, "user_id", "org_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    category: Mapped[NotificationCategory]
    title_th: Mapped[str]
    title_en: Mapped[str]
    body: Mapped[str]
    path: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
