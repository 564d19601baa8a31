"""What readers of the catalogue send and receive."""

from uuid import UUID

from pydantic import Field

from rabiang.content.models import ContentKind
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, SearchText


class LessonSummary(ApiModel):
    id: UUID
    kind: ContentKind
    title: str
    level: Level
    learning_area: LearningArea
    subject: str
    unit: str
    standard_codes: list[str]
    duration_min: int | None
    video_seconds: int | None
    question_count: int
    thumbnail_url: str | None
    is_available: bool = Field(description="False once the item has left the caller's catalogue")
    progress_fraction: float = Field(description="The caller's resume point, from 0 to 1")
    is_finished: bool


class CatalogueQuery(PageQuery):
    level: Level | None = None
    learning_area: LearningArea | None = None
    subject: SearchText | None = None
    kind: ContentKind | None = None
    strand_code: SearchText | None = None
    search: SearchText = ""
