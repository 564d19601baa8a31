from rabiang.content.schemas import LessonSummary
from rabiang.core.schemas import ApiModel


class LessonSuggestion(ApiModel):
    standard_code: str
    correct_count: int
    question_count: int
    lesson: LessonSummary
