from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, SearchText, Title
from rabiang.files.schemas import FileRef
from rabiang.library.models import LibraryDocumentKind
from rabiang.portal.models import TileIcon, TileTone
from rabiang.rich_text.schemas import MarkdownText, RichText


class LibraryCategoryInput(ApiModel):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    icon: TileIcon = TileIcon.FOLDER
    tone: TileTone = TileTone.BLUE


class LibraryCategoryCreate(LibraryCategoryInput):
    id: UUID


class LibraryCategorySummary(ApiModel):
    id: UUID
    name: str
    icon: TileIcon
    tone: TileTone
    document_count: int


class LibraryDocumentInput(ApiModel):
    kind: LibraryDocumentKind
    title: Title
    category_id: UUID
    file_id: UUID | None = None
    body: MarkdownText | None = None


class LibraryDocumentCreate(LibraryDocumentInput):
    id: UUID


class LibraryDocumentUpdate(LibraryDocumentInput):
    revision: int = Field(description="Of the document that was edited")


class LibraryDocumentMove(ApiModel):
    category_id: UUID


class LibraryDocumentQuery(PageQuery):
    category_id: UUID | None = None
    search: SearchText = ""


class HighlightedPart(ApiModel):
    text: str
    is_match: bool


class LibraryDocumentSummary(ApiModel):
    id: UUID
    kind: LibraryDocumentKind
    title: str
    category_id: UUID
    category: str
    updated_at: datetime


class LibraryListItem(LibraryDocumentSummary):
    size_bytes: int | None
    title_parts: list[HighlightedPart]
    excerpt_parts: list[HighlightedPart] = Field(description="Empty unless the article matches")


class LibraryDocumentDetail(LibraryDocumentSummary):
    revision: int
    file: FileRef | None
    body: str | None
    content: RichText | None
