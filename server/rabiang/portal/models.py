from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.core.database import Base, PrimaryKey
from rabiang.files.models import StoredFile
from rabiang.organisations.models import Organisation


class PortalItemKind(StrEnum):
    LINK = "link"
    APP = "app"
    MEDIA = "media"


class PortalMediaType(StrEnum):
    VIDEO = "video"
    AUDIO = "audio"
    IMAGE = "image"
    PDF = "pdf"


class TileTone(StrEnum):
    BLUE = "blue"
    CYAN = "cyan"
    GREEN = "green"
    AMBER = "amber"
    RED = "red"
    PINK = "pink"
    PURPLE = "purple"
    INDIGO = "indigo"
    GRAY = "gray"


class TileIcon(StrEnum):
    GLOBE = "globe"
    CALENDAR = "calendar"
    BOOK = "book"
    GRADUATION = "graduation"
    FOOD = "food"
    BUS = "bus"
    SHAPES = "shapes"
    LANGUAGES = "languages"
    CODE = "code"
    TELESCOPE = "telescope"
    FORM = "form"
    DOCUMENT = "document"
    FOLDER = "folder"
    RULES = "rules"
    MONEY = "money"
    HEALTH = "health"
    PEOPLE = "people"
    CHAT = "chat"
    MAIL = "mail"
    NEWS = "news"
    SPORT = "sport"
    ART = "art"
    WORK = "work"
    CHART = "chart"
    HELP = "help"
    APP = "app"
    VIDEO = "video"
    MUSIC = "music"
    IMAGE = "image"
    SAFETY = "safety"


class PortalSection(Base):
    __tablename__ = "portal_sections"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), index=True)
    title: Mapped[str]
    position: Mapped[int]
    deleted_at: Mapped[datetime | None]


class PortalItem(Base):
    __tablename__ = "portal_items"
    __table_args__ = (
        Index(None, "org_id", "position"),
        Index(None, "notify_at", postgresql_where=text("notify_at IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    # An item of a deleted section keeps this id, so that an undo puts it back.
    section_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(PortalSection.id, ondelete="SET NULL"), index=True
    )
    # One sequence for the whole organisation. A section shows its items in this order.
    position: Mapped[int]
    kind: Mapped[PortalItemKind]
    title: Mapped[str]
    # The page of a link, the website of an app, or the address of media that is not uploaded.
    url: Mapped[str | None]
    opens_externally: Mapped[bool] = mapped_column(default=False)
    app_url: Mapped[str | None]
    ios_store_url: Mapped[str | None]
    android_store_url: Mapped[str | None]
    media_type: Mapped[PortalMediaType | None]
    media_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(StoredFile.id, ondelete="SET NULL"), index=True
    )
    icon: Mapped[TileIcon]
    tone: Mapped[TileTone]
    image_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(StoredFile.id, ondelete="SET NULL"), index=True
    )
    audience_roles: Mapped[list[str]] = mapped_column(default=list)
    audience_levels: Mapped[list[str]] = mapped_column(default=list)
    audience_homeroom_ids: Mapped[list[UUID]] = mapped_column(default=list)
    show_from: Mapped[date | None]
    show_until: Mapped[date | None]
    is_featured: Mapped[bool] = mapped_column(default=False)
    # Set while the audience is yet to be notified.
    notify_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class PortalItemUsage(Base):
    """One member's private relation to an item. No admin response names the member."""

    __tablename__ = "portal_item_usages"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey(PortalItem.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    favourited_at: Mapped[datetime | None]
    last_opened_at: Mapped[datetime | None]


class PortalOpenCount(Base):
    __tablename__ = "portal_open_counts"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey(PortalItem.id, ondelete="CASCADE"), primary_key=True
    )
    day: Mapped[date] = mapped_column(primary_key=True)
    open_count: Mapped[int]


class BrokenLinkReport(Base):
    __tablename__ = "portal_broken_link_reports"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey(PortalItem.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
