from datetime import datetime
from enum import StrEnum
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.classes.schemas import ClassLabel, ClassStudent
from rabiang.core.curriculum import GradePart, LearningArea
from rabiang.core.events import ServerEvent
from rabiang.core.schemas import ApiModel, Instant, ShortText, Title
from rabiang.exams.models import ExamReleaseRule, LateAnswerStatus
from rabiang.exams.schemas.attempts import ExamAttemptSummary

MAX_MINUTES = 600


class ClassExamSettings(ApiModel):
    title: Title
    unit: Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)] = ""
    instructions: ShortText = ""
    opens_at: Instant | None = Field(default=None, description="Null opens the exam now")
    closes_at: Instant | None = None
    duration_minutes: int = Field(ge=1, le=MAX_MINUTES)
    attempt_limit: int = Field(default=1, ge=1, le=10)
    shuffles_questions: bool = False
    shuffles_choices: bool = False
    grade_part: GradePart | None = None
    release_rule: ExamReleaseRule = Field(
        default=ExamReleaseRule.AFTER_CLOSE,
        description="Without closesAt, afterClose becomes onFinish",
    )


class ExamSourceKind(StrEnum):
    PAPER = "paper"
    PAST_EXAM = "pastExam"


class ClassExamCreate(ClassExamSettings):
    id: UUID = Field(description="Identifies the request, so that a repeat creates nothing")
    class_ids: list[UUID] = Field(min_length=1, max_length=30)
    source_kind: ExamSourceKind
    source_id: UUID


class ClassExamReference(ApiModel):
    id: UUID
    class_id: UUID


class ClassExamPhase(StrEnum):
    SCHEDULED = "scheduled"
    OPEN = "open"
    CLOSED = "closed"


class ClassExamAction(StrEnum):
    START = "start"
    RESUME = "resume"
    VIEW_RESULTS = "viewResults"
    EDIT = "edit"
    EDIT_DURATION_AND_SHUFFLING = "editDurationAndShuffling"
    RELEASE = "release"


class ClassExamDetail(ClassLabel):
    """For a student, the times and the attempt limit include their allowance."""

    id: UUID
    class_id: UUID
    learning_area: LearningArea
    title: str
    unit: str
    instructions: str
    opens_at: datetime
    closes_at: datetime | None
    duration_minutes: int
    attempt_limit: int
    question_count: int
    shuffles_questions: bool
    shuffles_choices: bool
    grade_part: GradePart | None
    release_rule: ExamReleaseRule
    releases_at: datetime | None
    is_released: bool
    phase: ClassExamPhase
    server_time: datetime
    own_attempts: list[ExamAttemptSummary]
    allowed_actions: list[ClassExamAction]


class ExamTakerStatus(StrEnum):
    NOT_STARTED = "notStarted"
    ABSENT = "absent"
    IN_PROGRESS = "inProgress"
    FINISHED = "finished"


class ExamLateAnswers(ApiModel):
    attempt_id: UUID
    status: LateAnswerStatus
    changed_count: int
    received_at: datetime
    is_after_release: bool
    score_if_accepted: int


class ExamTaker(ApiModel):
    student: ClassStudent
    status: ExamTakerStatus
    attempt_count: int
    answered_count: int
    deadline_at: datetime | None
    finished_at: datetime | None
    counting_attempt_id: UUID | None
    score: int | None
    extra_minutes: int
    can_allow_retake: bool
    has_unused_retake: bool
    late_answers: ExamLateAnswers | None


class ExamProgress(ApiModel):
    question_count: int
    takers: list[ExamTaker]


class ExamExtraTime(ApiModel):
    extra_minutes: int = Field(ge=0, le=MAX_MINUTES, description="The total, not an increment")


class ExamLateDecision(ApiModel):
    is_accepted: bool


class ExamDeadlineChanged(ServerEvent):
    event_name: ClassVar[str] = "exam:deadline"

    attempt_id: UUID
