from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.core.curriculum import Level
from rabiang.core.links import WebLink
from rabiang.core.schemas import ApiModel, Title
from rabiang.files.schemas import FileRef
from rabiang.organisations.models import Role
from rabiang.portal.models import PortalItemKind, PortalMediaType, TileIcon, TileTone

MAX_PASTED_LINK_COUNT = 100


class PortalSectionInput(ApiModel):
    title: Title


class PortalSectionCreate(PortalSectionInput):
    id: UUID


class PortalSectionSummary(ApiModel):
    id: UUID
    title: str


class PortalAudience(ApiModel):
    """Everyone when all lists are empty. Levels and homerooms select students."""

    roles: list[Role] = Field(max_length=len(Role))
    levels: list[Level] = Field(max_length=len(Level))
    homeroom_ids: list[UUID] = Field(max_length=300)


class PortalItemInput(ApiModel):
    kind: PortalItemKind
    title: Title
    section_id: UUID | None = None
    url: WebLink | None = None
    opens_externally: bool = False
    app_url: Annotated[str, StringConstraints(max_length=2_000)] | None = None
    ios_store_url: WebLink | None = None
    android_store_url: WebLink | None = None
    media_type: PortalMediaType | None = Field(default=None, description="For media at `url`")
    media_file_id: UUID | None = None
    icon: TileIcon = TileIcon.GLOBE
    tone: TileTone = TileTone.BLUE
    image_file_id: UUID | None = None
    audience: PortalAudience | None = None
    show_from: date | None = None
    show_until: date | None = Field(default=None, description="Inclusive")
    is_featured: bool = False
    notifies_audience: bool = Field(default=False, description="Once, when the item is first shown")


class PortalItemCreate(PortalItemInput):
    id: UUID


class PortalItemContent(ApiModel):
    id: UUID
    section_id: UUID | None
    position: int
    kind: PortalItemKind
    title: str
    url: str | None
    host: str | None = Field(description="For display, with a Thai domain in Thai")
    opens_externally: bool
    app_url: str | None
    ios_store_url: str | None
    android_store_url: str | None
    media_type: PortalMediaType | None
    media_file: FileRef | None
    icon: TileIcon
    tone: TileTone
    thumbnail_url: str | None
    is_featured: bool
    show_until: date | None


class PortalEntry(PortalItemContent):
    is_new: bool
    favourited_at: datetime | None
    last_opened_at: datetime | None


class PortalOverview(ApiModel):
    sections: list[PortalSectionSummary]
    items: list[PortalEntry]


class PortalViewerQuery(ApiModel):
    role: Role
    level: Level | None = None
    homeroom_id: UUID | None = None


class PortalItemStatus(StrEnum):
    SCHEDULED = "scheduled"
    SHOWN = "shown"
    EXPIRED = "expired"


class ManagedPortalItem(PortalItemContent):
    image_file: FileRef | None
    audience: PortalAudience
    show_from: date | None
    status: PortalItemStatus
    has_pending_notification: bool
    open_count: int
    recent_open_count: int = Field(description="In the last 30 days")
    report_count: int


class ManagedPortal(ApiModel):
    sections: list[PortalSectionSummary]
    items: list[ManagedPortalItem]


class PortalMove(ApiModel):
    after_id: UUID | None = Field(description="The record that it now follows. Null for the first")


class PortalItemMove(PortalMove):
    section_id: UUID | None = None


class PastedLinksText(ApiModel):
    text: Annotated[str, StringConstraints(min_length=1, max_length=50_000)]


class PastedLinkStatus(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


class PastedLink(ApiModel):
    line_number: int
    title: str
    url: str | None
    host: str | None
    status: PastedLinkStatus


class PortalLinkCreate(ApiModel):
    id: UUID
    title: Title
    url: WebLink


class PortalLinkBatch(ApiModel):
    section_id: UUID | None = None
    audience: PortalAudience | None = None
    links: list[PortalLinkCreate] = Field(min_length=1, max_length=MAX_PASTED_LINK_COUNT)
