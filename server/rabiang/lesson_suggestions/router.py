from fastapi import APIRouter

from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.lesson_suggestions.schemas import LessonSuggestion
from rabiang.lesson_suggestions.service import list_suggestions
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}/lesson-suggestions", tags=["lesson_suggestions"])


@router.get("")
async def list_lesson_suggestions(
    uow: RequestUnitOfWork, caller: RequestCaller
) -> list[LessonSuggestion]:
    return await list_suggestions(uow, caller)
