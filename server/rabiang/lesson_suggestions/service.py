from uuid import UUID

from rabiang.content.catalogue import find_own_level
from rabiang.content.summaries import find_lessons_for_standards
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.mastery import list_standard_mastery
from rabiang.lesson_suggestions.schemas import LessonSuggestion
from rabiang.organisations.caller import Caller

MAX_STANDARD_COUNT = 8
LESSONS_PER_STANDARD = 3


async def list_suggestions(uow: UnitOfWork, caller: Caller) -> list[LessonSuggestion]:
    """Lessons of the caller's level for their weak standards, weakest standard first."""
    results = await list_standard_mastery(uow, caller.org_id, caller.user_id)
    weak_results = sorted(
        (result for result in results if result.is_weak), key=lambda result: result.fraction
    )[:MAX_STANDARD_COUNT]
    level = await find_own_level(uow, caller) if weak_results else None
    if level is None:
        return []
    codes = [result.standard_code for result in weak_results]
    lessons = await find_lessons_for_standards(uow, caller, codes, level, LESSONS_PER_STANDARD)
    suggestions: dict[UUID, LessonSuggestion] = {}
    for result in weak_results:
        for lesson in lessons.get(result.standard_code, []):
            suggestion = LessonSuggestion(
                standard_code=result.standard_code,
                correct_count=result.correct_count,
                question_count=result.question_count,
                lesson=lesson,
            )
            suggestions.setdefault(lesson.id, suggestion)
    return list(suggestions.values())
