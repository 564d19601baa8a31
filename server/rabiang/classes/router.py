from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.classes import roster, service
from rabiang.classes.access import ClassId
from rabiang.classes.schemas import (
    ClassCreate,
    ClassDetail,
    ClassRoster,
    ClassStudentAddition,
    ClassSummary,
)
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}/classes", tags=["classes"])


@router.get("")
async def list_classes(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[ClassSummary]:
    return await service.list_classes(uow, caller, query)


@router.post("", status_code=201)
async def create_class(
    uow: RequestUnitOfWork, caller: RequestCaller, body: ClassCreate
) -> ClassDetail:
    return await service.create_class(uow, caller, body)


@router.get("/{classId}")
async def get_class(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> ClassDetail:
    return await service.get_class_detail(uow, caller, class_id)


@router.get("/{classId}/members")
async def get_class_roster(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> ClassRoster:
    return await roster.get_roster(uow, caller, class_id)


@router.post("/{classId}/students", status_code=204)
async def add_class_students(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: ClassStudentAddition
) -> None:
    await roster.add_students(uow, caller, class_id, body.user_ids)
