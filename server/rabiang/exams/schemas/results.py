from datetime import datetime

from pydantic import Field

from rabiang.content.schemas import LessonSummary
from rabiang.core.schemas import ApiModel
from rabiang.exams.models import LateAnswerStatus
from rabiang.exams.schemas.papers import RenderedPaper
from rabiang.rich_text.schemas import RichText


class ExamStandardResult(ApiModel):
    code: str
    label_th: str
    label_en: str
    correct_count: int
    question_count: int
    is_weak: bool


class ExamItemResult(ApiModel):
    question_index: int
    chosen_index: int | None
    answer_index: int | None = Field(description="Null for a voided question")
    explanation: RichText
    standard_code: str
    indicator: str


class ExamReport(ApiModel):
    score: int
    correct_count: int
    question_count: int
    class_mean: int | None
    standards: list[ExamStandardResult]
    lessons: list[LessonSummary]
    paper: RenderedPaper
    items: list[ExamItemResult] = Field(description="In the order in which the student saw them")


class ExamResult(ApiModel):
    title: str
    student_name: str
    is_own: bool
    started_at: datetime
    finished_at: datetime
    answered_count: int
    question_count: int
    late_status: LateAnswerStatus | None
    releases_at: datetime | None
    report: ExamReport | None = Field(description="Null until the results are released")
