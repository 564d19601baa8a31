from datetime import datetime

from pydantic import Field

from rabiang.core.schemas import ApiModel
from rabiang.exams.item_analysis import ExamItemStatistics
from rabiang.exams.schemas.papers import RenderedPaper
from rabiang.exams.schemas.results import ExamStandardResult


class ExamScoreStatistics(ApiModel):
    """On the 0 to 100 scale, from unrounded scores."""

    mean: float
    median: float
    standard_deviation: float
    minimum: int
    maximum: int
    kr20: float | None
    distribution: list[int] = Field(description="Takers in 0-9, 10-19, …, 90-100")


class ExamKeyChangeRecord(ApiModel):
    question_index: int
    old_answer_index: int | None
    new_answer_index: int | None
    changed_score_count: int
    changed_by_name: str
    changed_at: datetime


class ExamAnalysis(ApiModel):
    taker_count: int
    is_small_sample: bool
    statistics: ExamScoreStatistics | None
    standards: list[ExamStandardResult]
    paper: RenderedPaper
    items: list[ExamItemStatistics]
    key_changes: list[ExamKeyChangeRecord]
    other_class_count: int = Field(description="The caller's other classes with the same exam")


class ExamKeyCorrection(ApiModel):
    question_index: int = Field(ge=0)
    answer_index: int | None = Field(ge=0, description="Null voids the question")
    applies_to_group: bool = Field(default=False, description="Also correct the other classes")
