from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.assignments.status import WorkStatus
from rabiang.classes.schemas import ClassLabel, ClassStudent, WebLinks
from rabiang.content.schemas import LessonSummary
from rabiang.core.curriculum import GradePart, LearningArea
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, Instant, LongText, ShortText, Title
from rabiang.files.schemas import FileIds, FileRef


class AssignmentAction(StrEnum):
    SUBMIT = "submit"
    WITHDRAW = "withdraw"
    ASK = "ask"
    EDIT = "edit"
    GRADE = "grade"


class TrackingFilter(StrEnum):
    ALL = "all"
    WAITING = "waiting"
    GRADED = "graded"
    LATE = "late"
    UNSUBMITTED = "unsubmitted"
    RETURNED = "returned"
    QUESTIONS = "questions"


class AssignmentFields(ApiModel):
    title: Title
    unit: Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)] = ""
    brief: LongText = ""
    links: WebLinks = []
    file_ids: FileIds = []
    lesson_ids: list[UUID] = Field(default=[], max_length=10)
    due_at: Instant
    max_score: int = Field(ge=1, le=1_000)
    grade_part: GradePart | None = None


class AssignmentUpdate(AssignmentFields):
    is_draft: bool = Field(default=False, description="Ignored once the assignment is posted")
    scheduled_at: Instant | None = Field(default=None, description="Null posts it now")
    other_class_ids: list[UUID] = Field(
        default=[], max_length=30, description="Each gets a copy, or the same changes to its copy"
    )


class AssignmentCreate(AssignmentUpdate):
    id: UUID
    source_assignment_id: UUID | None = Field(
        default=None, description="The reused assignment, whose files may be attached"
    )


class SubmissionCreate(ApiModel):
    id: UUID
    text: LongText = ""
    file_ids: FileIds = []


class SubmissionFeedback(ApiModel):
    comment: ShortText | None = Field(default=None, description="Null keeps the comment")
    revision: int | None = Field(
        default=None,
        description="The revision that the teacher saw. Needed to replace another teacher's grade",
    )


class SubmissionGrade(SubmissionFeedback):
    score: int


class DueExtension(ApiModel):
    due_at: Instant | None = Field(description="Null removes the extension")


class SubmissionVersionDetail(ApiModel):
    id: UUID
    text: str
    files: list[FileRef]
    submitted_at: datetime
    is_withdrawn: bool
    return_comment: str


class TrackedSubmission(ApiModel):
    student: ClassStudent
    status: WorkStatus
    due_at: datetime = Field(description="With this student's extension")
    is_extended: bool
    first_submitted_at: datetime | None
    late: bool
    score: int | None
    has_open_question: bool


class StudentSubmission(TrackedSubmission):
    revision: int
    comment: str
    versions: list[SubmissionVersionDetail] = Field(description="Newest first")


class TrackingQuery(PageQuery):
    filter: TrackingFilter = TrackingFilter.ALL


class AssignmentProgress(ApiModel):
    student_count: int
    waiting_count: int
    graded_count: int
    late_count: int
    unsubmitted_count: int
    returned_count: int
    question_count: int
    average_score: float | None


class GradingQueue(ApiModel):
    student_ids: list[UUID]
    first_submission: StudentSubmission | None = Field(
        description="Of the requested student, or else of the first in the queue"
    )


class AttachedLesson(ApiModel):
    lesson: LessonSummary
    finished_student_ids: list[UUID] | None = Field(description="For a teacher")


class AssignmentCopy(ClassLabel):
    class_id: UUID


class AssignmentDetail(ClassLabel):
    id: UUID
    class_id: UUID
    learning_area: LearningArea
    title: str
    unit: str
    brief: str
    links: list[str]
    files: list[FileRef]
    lessons: list[AttachedLesson]
    due_at: datetime
    max_score: int
    grade_part: GradePart | None
    posted_at: datetime | None
    scheduled_at: datetime | None
    own_submission: StudentSubmission | None = Field(description="For a student")
    progress: AssignmentProgress | None = Field(description="For a teacher")
    copies: list[AssignmentCopy] = Field(description="In the teacher's other unarchived classes")
    is_class_archived: bool
    allowed_actions: list[AssignmentAction]


class ReusableAssignment(ClassLabel):
    id: UUID
    title: str
    learning_area: LearningArea
    due_at: datetime


class AssignmentReminderResult(ApiModel):
    reminded_count: int


class SavedCommentCreate(ApiModel):
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


class SavedCommentItem(ApiModel):
    id: UUID
    text: str
