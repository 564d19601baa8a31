from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rabiang.core.database import Base, PrimaryKey, ThaiSortedText
from rabiang.files.models import StoredFile
from rabiang.organisations.models import Organisation
from rabiang.portal.models import TileIcon, TileTone
from rabiang.rich_text.parser import StoredRichText


class LibraryDocumentKind(StrEnum):
    PDF = "pdf"
    ARTICLE = "article"


def build_gin_index(column_name: str, operator_class: str | None = None) -> Index:
    # A pending list would be scanned by every search until the next vacuum.
    return Index(
        None,
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: operator_class} if operator_class else {},
        postgresql_with={"fastupdate": "off"},
    )


class LibraryCategory(Base):
    __tablename__ = "library_categories"
    __table_args__ = (UniqueConstraint("org_id", "name"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    name: Mapped[ThaiSortedText]
    icon: Mapped[TileIcon]
    tone: Mapped[TileTone]


class LibraryDocument(Base):
    __tablename__ = "library_documents"
    __table_args__ = (
        Index(None, "org_id", "updated_at", "id"),
        Index(None, "category_id", "updated_at", "id"),
        Index(None, "category_id", postgresql_where=text("deleted_at IS NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        build_gin_index("search_title", "gin_trgm_ops"),
        build_gin_index("search_body", "gin_trgm_ops"),
        build_gin_index("title_grams"),
        build_gin_index("body_grams"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    category_id: Mapped[UUID] = mapped_column(ForeignKey(LibraryCategory.id, ondelete="CASCADE"))
    kind: Mapped[LibraryDocumentKind]
    title: Mapped[str]
    file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(StoredFile.id, ondelete="SET NULL"), index=True
    )
    # An article's Markdown, and what is derived from it on each save.
    body: Mapped[str | None]
    content: Mapped[StoredRichText | None] = mapped_column(JSONB(none_as_null=True))
    image_ids: Mapped[list[UUID]] = mapped_column(default=list)
    plain_text: Mapped[str] = mapped_column(default="")
    search_title: Mapped[str]
    search_body: Mapped[str] = mapped_column(default="")
    # Short substrings, for the queries that have no trigram.
    title_grams: Mapped[list[str]]
    body_grams: Mapped[list[str]]
    revision: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
