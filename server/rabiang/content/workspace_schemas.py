"""What a publisher's editors send and receive."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.content.models import ContentKind, ContentLicence, ContentReportReason, ContentStatus
from rabiang.content.schemas import LessonSummary, OptionalTitle
from rabiang.content.standards import StandardCode
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, SearchText, ShortText, Title
from rabiang.files.schemas import FileRef
from rabiang.rich_text.schemas import MarkdownText, RichText


class ContentItemTags(ApiModel):
    """The fields that are stored exactly as they are sent."""

    title: Title
    summary: ShortText = ""
    level: Level
    learning_area: LearningArea
    subject: Title
    unit: OptionalTitle = ""
    standard_codes: list[StandardCode] = Field(default=[], max_length=10)
    indicator: OptionalTitle = ""
    source: ShortText = ""
    licence: ContentLicence = ContentLicence.ALL_RIGHTS_RESERVED


class ContentItemSave(ContentItemTags):
    kind: ContentKind = Field(description="Fixed when the item is created")
    body_markdown: MarkdownText = ""
    video_file_id: UUID | None = None
    cover_file_id: UUID | None = None
    time_limit_min: int | None = Field(default=None, ge=1, le=300, description="For a past exam")
    base_revision: int | None = Field(
        default=None, description="The revision that was edited. Null overwrites any revision"
    )


class ContentItemAction(StrEnum):
    PUBLISH = "publish"
    UNPUBLISH = "unpublish"
    DELETE = "delete"


class ContentUnitName(ApiModel):
    subject: str
    unit: str


class ContentItemDetail(ContentItemTags):
    id: UUID
    kind: ContentKind
    status: ContentStatus
    revision: int
    body_markdown: str
    body: RichText
    video: FileRef | None
    cover: FileRef | None
    duration_min: int | None
    question_count: int
    unit_names: list[ContentUnitName] = Field(description="Of the item's level and learning area")
    allowed_actions: list[ContentItemAction]


class WorkspaceItem(LessonSummary):
    status: ContentStatus
    allowed_actions: list[ContentItemAction]


class WorkspaceQuery(PageQuery):
    status: ContentStatus | None = None
    search: SearchText = ""


class WorkspaceOverview(ApiModel):
    is_approved_publisher: bool
    draft_count: int
    published_count: int
    unpublished_count: int
    open_report_count: int


class ContentItemMove(ApiModel):
    index: int = Field(ge=0, description="The item's new index in its unit")


class ContentReportSummary(ApiModel):
    """The reporter is left out: they may be a child of another school."""

    id: UUID
    item_id: UUID
    item_title: str
    reason: ContentReportReason
    note: str
    created_at: datetime
