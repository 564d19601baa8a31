from datetime import datetime
from uuid import UUID

from pydantic import Field

from rabiang.core.schemas import ApiModel
from rabiang.exams.schemas.papers import MAX_CHOICE_COUNT, MAX_QUESTION_COUNT, RenderedPaper
from rabiang.exams.scoring import UNANSWERED

MAX_SEQUENCE = 2**31 - 1


class ExamAttemptStart(ApiModel):
    id: UUID


class ExamAnswerChange(ApiModel):
    """Both indexes are the original ones, whatever the shuffle."""

    question_index: int = Field(ge=0, lt=MAX_QUESTION_COUNT)
    choice_index: int = Field(
        ge=UNANSWERED, lt=MAX_CHOICE_COUNT, description="-1 clears the answer"
    )
    sequence: int = Field(ge=1, le=MAX_SEQUENCE, description="Higher for a newer change")


class ExamAnswersSave(ApiModel):
    changes: list[ExamAnswerChange] = Field(default=[], max_length=MAX_QUESTION_COUNT)


class ExamAttemptFinish(ExamAnswersSave):
    is_timeout: bool = Field(default=False, description="The countdown ended, not the student")


class ExamAttemptState(ApiModel):
    server_time: datetime
    deadline_at: datetime
    is_finished: bool


class ExamSitting(ExamAttemptState):
    """All that the app needs to run an attempt without a connection."""

    attempt_id: UUID
    title: str
    started_at: datetime
    is_deadline_shared: bool = Field(description="The deadline is the exam's closing time")
    paper: RenderedPaper
    question_order: list[int]
    choice_orders: list[list[int]] = Field(description="In the original question order")
    answers: list[int]
    answer_sequences: list[int]


class ExamAttemptSummary(ApiModel):
    id: UUID
    number: int
    started_at: datetime
    finished_at: datetime | None
    score: int | None = Field(description="Null until finished and released")


class PastExamDetail(ApiModel):
    """What the lesson with the same id does not hold."""

    own_attempts: list[ExamAttemptSummary]
