from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.content import catalogue
from rabiang.content.schemas import CatalogueQuery, LessonSummary
from rabiang.content.standards import STANDARDS_BY_CODE, CurriculumStandard
from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}", tags=["content"])


@router.get("/curriculum-standards")
async def list_curriculum_standards(_caller: RequestCaller) -> list[CurriculumStandard]:
    return list(STANDARDS_BY_CODE.values())


@router.get("/lessons")
async def list_lessons(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[CatalogueQuery, Query()]
) -> Page[LessonSummary]:
    return await catalogue.list_lessons(uow, caller, query)
