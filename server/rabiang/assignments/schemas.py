from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rabiang.assignments.models import SubmissionStatus
from rabiang.classes.schemas import ClassStudent
from rabiang.core.curriculum import LearningArea
from rabiang.core.links import WebLink
from rabiang.core.schemas import ApiModel, Instant, LongText, ShortText, Title
from rabiang.files.schemas import FileIds, FileRef


class AssignmentAction(StrEnum):
    SUBMIT = "submit"
    GRADE = "grade"


class AssignmentCreate(ApiModel):
    id: UUID
    title: Title
    brief: LongText = ""
    links: list[WebLink] = Field(default=[], max_length=20)
    due_at: Instant
    max_score: int = Field(ge=1, le=1_000)


class SubmissionCreate(ApiModel):
    id: UUID
    text: LongText = ""
    file_ids: FileIds = []


class SubmissionGrade(ApiModel):
    score: int
    comment: ShortText = ""


class SubmissionSummary(ApiModel):
    id: UUID
    status: SubmissionStatus
    submitted_at: datetime
    late: bool
    score: int | None


class SubmissionDetail(SubmissionSummary):
    text: str
    files: list[FileRef]
    comment: str


class AssignmentSummary(ApiModel):
    id: UUID
    title: str
    due_at: datetime
    max_score: int
    own_submission: SubmissionSummary | None = Field(description="For a student")
    waiting_count: int | None = Field(description="For a teacher")
    graded_count: int | None = Field(description="For a teacher")


class AssignmentDetail(ApiModel):
    id: UUID
    class_id: UUID
    class_name: str
    learning_area: LearningArea
    title: str
    brief: str
    links: list[str]
    due_at: datetime
    max_score: int
    own_submission: SubmissionDetail | None
    allowed_actions: list[AssignmentAction]


class StudentSubmission(ApiModel):
    student: ClassStudent
    submission: SubmissionDetail | None
