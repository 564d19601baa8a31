"""What readers of the catalogue send and receive."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.classes.schemas import ClassLabel, ClassStudent
from rabiang.content.models import ContentKind, ContentLicence, ContentReportReason
from rabiang.core.curriculum import LearningArea, Level
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, Instant, SearchText, ShortText
from rabiang.rich_text.schemas import RichText

OptionalTitle = Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)]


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
    uses_own_level: bool = Field(
        default=False, description="Replaces `level` with the overview's `ownLevel`"
    )
    learning_area: LearningArea | None = None
    subject: SearchText | None = None
    kind: ContentKind | None = None
    strand_code: SearchText | None = None
    search: SearchText = ""


class CatalogueScope(ApiModel):
    level: Level | None = None
    learning_area: LearningArea | None = None


class CatalogueOverview(ApiModel):
    own_level: Level | None = Field(description="From the caller's homeroom, or else their classes")
    in_progress: list[LessonSummary]


class StudyList(StrEnum):
    IN_PROGRESS = "inProgress"
    BOOKMARKED = "bookmarked"
    FINISHED = "finished"


class StudyListQuery(PageQuery):
    study_list: StudyList


class LessonAction(StrEnum):
    TRACK_PROGRESS = "trackProgress"
    ASSIGN = "assign"
    REPORT = "report"
    EDIT = "edit"


class LessonVideo(ApiModel):
    file_id: UUID
    url: str
    size_bytes: int
    extension: str


class LessonContent(ApiModel):
    summary: str
    indicator: str
    source: str
    licence: ContentLicence
    publisher_name: str
    revision: int
    body: RichText
    video: LessonVideo | None
    cover_url: str | None


class LessonDetail(LessonSummary):
    content: LessonContent | None = Field(description="Null once the item is withdrawn")
    is_bookmarked: bool
    unit_lessons: list[LessonSummary]
    next_lesson: LessonSummary | None
    allowed_actions: list[LessonAction]


class LessonProgressSave(ApiModel):
    fraction: float = Field(ge=0, le=1, description="The resume point")
    is_finished: bool = False
    age_seconds: int = Field(
        default=0, ge=0, le=10**9, description="How long the save waited on the device"
    )


class LessonReportCreate(ApiModel):
    reason: ContentReportReason
    note: ShortText = ""


class LessonAssignmentUpdate(ApiModel):
    unit: OptionalTitle = ""
    due_at: Instant | None = None


class LessonAssignmentCreate(LessonAssignmentUpdate):
    class_ids: list[UUID] = Field(min_length=1, max_length=30)
    item_ids: list[UUID] = Field(min_length=1, max_length=20)


class StudentLessonProgress(ApiModel):
    student: ClassStudent
    fraction: float
    finished_at: datetime | None


class LessonAssignmentDetail(ClassLabel):
    id: UUID
    class_id: UUID
    unit: str
    due_at: datetime | None
    lesson: LessonSummary
    students: list[StudentLessonProgress] | None = Field(description="Null for a student")
    can_manage: bool
