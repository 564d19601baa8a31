from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.core.schemas import ApiModel, Title
from rabiang.exams.models import ChoiceLabelStyle
from rabiang.rich_text.schemas import RichText

MAX_QUESTION_COUNT = 200
MIN_CHOICE_COUNT = 2
MAX_CHOICE_COUNT = 6
# A draft may keep an imported question's surplus choices until its author removes them.
MAX_DRAFT_CHOICE_COUNT = 50
MAX_CURRICULUM_CODE_LENGTH = 40

QuestionText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20_000)]
CurriculumCode = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_CURRICULUM_CODE_LENGTH)
]


class ExamQuestionSource(ApiModel):
    """A question as its author typed it, which may be incomplete."""

    q: QuestionText
    choices: list[QuestionText] = Field(max_length=MAX_DRAFT_CHOICE_COUNT)
    answer_index: int | None = Field(ge=0)
    passage: QuestionText = Field(default="", description="Questions share an equal passage")
    explanation: QuestionText = ""
    standard_code: CurriculumCode = ""
    indicator: CurriculumCode = ""


class ExamQuestionSet(ApiModel):
    label_style: ChoiceLabelStyle = ChoiceLabelStyle.THAI
    questions: list[ExamQuestionSource] = Field(max_length=MAX_QUESTION_COUNT)


class ExamPaperPreviewRequest(ExamQuestionSet):
    image_urls: list[Annotated[str, StringConstraints(max_length=300)]] = Field(
        default=[], max_length=2_000, description="Grant the images that another editor uploaded"
    )


class ExamQuestionsSave(ExamQuestionSet):
    revision: int = Field(default=0, ge=0, description="The revision that was edited; 0 if new")


class ExamPaperSave(ExamQuestionsSave):
    title: Title


class ExamPaperSummary(ApiModel):
    id: UUID
    title: str
    question_count: int
    is_complete: bool
    updated_at: datetime


class ExamPaperDetail(ApiModel):
    title: str
    label_style: ChoiceLabelStyle
    questions: list[ExamQuestionSource]
    image_urls: list[str] = Field(description="Send these back with a preview request")
    revision: int
    is_complete: bool


class RenderedQuestion(ApiModel):
    stem: RichText
    choices: list[RichText]
    passage_index: int | None


class RenderedPaper(ApiModel):
    """What a student sees while sitting. It never holds a key or an explanation."""

    label_style: ChoiceLabelStyle
    passages: list[RichText]
    questions: list[RenderedQuestion]


class ExamQuestionProblem(StrEnum):
    EMPTY_QUESTION = "empty_question"
    EMPTY_CHOICE = "empty_choice"
    TOO_FEW_CHOICES = "too_few_choices"
    TOO_MANY_CHOICES = "too_many_choices"
    MISSING_KEY = "missing_key"
    UNKNOWN_STANDARD = "unknown_standard"
    INVALID_MARKUP = "invalid_markup"


class ExamPaperPreview(ApiModel):
    paper: RenderedPaper
    explanations: list[RichText]
    problems: list[list[ExamQuestionProblem]] = Field(description="One list for each question")
