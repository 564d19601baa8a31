from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.database import Base, PrimaryKey, ThaiSortedText
from rabiang.files.models import StoredFile
from rabiang.organisations.models import Organisation
from rabiang.rich_text.parser import StoredRichText

CATALOGUE_ORDER = ("level", "learning_area", "unit_sort_key", "org_id", "position", "id")


class ContentKind(StrEnum):
    VIDEO = "video"
    ARTICLE = "article"
    PAST_EXAM = "pastExam"


class ContentStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    UNPUBLISHED = "unpublished"


class ContentLicence(StrEnum):
    ALL_RIGHTS_RESERVED = "allRightsReserved"
    WITH_PERMISSION = "withPermission"
    CC_BY = "ccBy"
    CC_BY_SA = "ccBySa"
    CC_BY_NC = "ccByNc"
    CC_BY_NC_SA = "ccByNcSa"
    PUBLIC_DOMAIN = "publicDomain"


class ContentReportReason(StrEnum):
    INCORRECT = "incorrect"
    BROKEN = "broken"
    INAPPROPRIATE = "inappropriate"
    COPYRIGHT = "copyright"


class ContentPublisher(Base):
    """An organisation whose published items every school sees."""

    __tablename__ = "content_publishers"

    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), primary_key=True)
    approved_at: Mapped[datetime]


class ContentItem(Base):
    __tablename__ = "content_items"
    __table_args__ = (
        Index("ix_content_items_catalogue", *CATALOGUE_ORDER),
        Index(None, "org_id", "updated_at", "id"),
        Index(None, "org_id", "status", "updated_at", "id"),
        Index(None, "standard_codes", postgresql_using="gin"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    # The publishing organisation.
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    kind: Mapped[ContentKind]
    status: Mapped[ContentStatus] = mapped_column(default=ContentStatus.DRAFT)
    title: Mapped[str]
    summary: Mapped[str] = mapped_column(default="")
    level: Mapped[Level]
    learning_area: Mapped[LearningArea]
    subject: Mapped[str]
    unit: Mapped[str] = mapped_column(default="")
    # From `build_unit_sort_key`. With org_id, level and learning_area it identifies the unit.
    unit_sort_key: Mapped[ThaiSortedText] = mapped_column(default="")
    position: Mapped[int] = mapped_column(default=0)
    standard_codes: Mapped[list[str]] = mapped_column(default=list)
    indicator: Mapped[str] = mapped_column(default="")
    source: Mapped[str] = mapped_column(default="")
    licence: Mapped[ContentLicence] = mapped_column(default=ContentLicence.ALL_RIGHTS_RESERVED)
    # A video's length, an article's reading time, or a past exam's time limit.
    duration_min: Mapped[int | None]
    video_seconds: Mapped[int | None]
    # Written by the exams domain: the number of publishable questions, or 0 until all are valid.
    question_count: Mapped[int] = mapped_column(default=0)
    video_file_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredFile.id), index=True)
    cover_file_id: Mapped[UUID | None] = mapped_column(ForeignKey(StoredFile.id), index=True)
    body_markdown: Mapped[str] = mapped_column(default="")
    body: Mapped[StoredRichText] = mapped_column(JSONB, default=lambda: {"blocks": []})
    image_ids: Mapped[list[UUID]] = mapped_column(default=list)
    search_text: Mapped[str] = mapped_column(default="")
    # Counts saves, so that one editor cannot overwrite another's unseen changes.
    revision: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
    published_at: Mapped[datetime | None]


class ContentProgress(Base):
    __tablename__ = "content_progress"
    __table_args__ = (Index(None, "user_id", "updated_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(
        ForeignKey(ContentItem.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    # The resume point, from 0 to 1.
    fraction: Mapped[float]
    updated_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]


class ContentBookmark(Base):
    __tablename__ = "content_bookmarks"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(
        ForeignKey(ContentItem.id, ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[datetime]


class ContentReport(Base):
    __tablename__ = "content_reports"
    __table_args__ = (
        Index(None, "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
        Index(
            None,
            "item_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    item_id: Mapped[UUID] = mapped_column(ForeignKey(ContentItem.id, ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    reason: Mapped[ContentReportReason]
    note: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class LessonAssignment(Base):
    __tablename__ = "lesson_assignments"
    __table_args__ = (UniqueConstraint("class_id", "item_id"),)

    id: Mapped[PrimaryKey]
    class_id: Mapped[UUID] = mapped_column(ForeignKey(SchoolClass.id, ondelete="CASCADE"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey(ContentItem.id), index=True)
    # The heading in the class's classwork, which may differ from the item's own unit.
    unit: Mapped[str] = mapped_column(default="")
    due_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
