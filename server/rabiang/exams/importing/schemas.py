from enum import StrEnum

from pydantic import Field

from rabiang.core.schemas import ApiModel


class QuestionImportProblemCode(StrEnum):
    """docs/question-import.md says when each is reported."""

    NO_QUESTIONS = "no_questions"
    TOO_MANY_QUESTIONS = "too_many_questions"
    UNSUPPORTED_QUESTION_TYPE = "unsupported_question_type"
    MALFORMED_QUESTION = "malformed_question"
    UNRECOGNISED_TEXT = "unrecognised_text"
    NUMBER_OUT_OF_SEQUENCE = "number_out_of_sequence"
    EMPTY_QUESTION = "empty_question"
    EMPTY_CHOICE = "empty_choice"
    TOO_FEW_CHOICES = "too_few_choices"
    TOO_MANY_CHOICES = "too_many_choices"
    IRREGULAR_CHOICE_LABELS = "irregular_choice_labels"
    MISSING_KEY = "missing_key"
    INVALID_KEY = "invalid_key"
    CONFLICTING_KEYS = "conflicting_keys"
    KEY_WITHOUT_QUESTION = "key_without_question"
    UNKNOWN_STANDARD = "unknown_standard"
    INDICATOR_TOO_LONG = "indicator_too_long"
    IMAGE_NOT_IMPORTED = "image_not_imported"
    EQUATION_NOT_IMPORTED = "equation_not_imported"
    UNDERLINE_NOT_IMPORTED = "underline_not_imported"
    CELL_FORMAT_NOT_IMPORTED = "cell_format_not_imported"
    PASSAGE_TOO_LONG = "passage_too_long"
    MISSING_HEADER = "missing_header"


class QuestionImportProblem(ApiModel):
    line_number: int = Field(description="Line of a text, paragraph of a .docx or row of a table")
    code: QuestionImportProblemCode
    question_index: int | None = Field(
        default=None, description="Index in `questions` of the question that the problem is in"
    )
    excerpt: str = Field(default="", description="The start of that line, as typed")


class ImportedQuestion(ApiModel):
    q: str = Field(description="Rich text source")
    choices: list[str]
    answer_index: int | None
    line_number: int
    passage: str | None = Field(description="Equal for the questions that share it")
    explanation: str | None
    standard_code: str | None
    indicator: str | None


class QuestionImportPreview(ApiModel):
    title: str | None = Field(description="The title above the first question, if there is one")
    questions: list[ImportedQuestion]
    errors: list[QuestionImportProblem]
