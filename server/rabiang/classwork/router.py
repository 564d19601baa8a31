from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request

from rabiang.chat.groups import rename_class_conversation
from rabiang.classes import roster
from rabiang.classes import service as classes
from rabiang.classes.access import ClassId
from rabiang.classes.models import SchoolClass
from rabiang.classes.schemas import ClassCreate, ClassDetail, ClassUpdate
from rabiang.classwork import deletion, listing, stream, to_do
from rabiang.classwork.schemas import (
    ClassStreamEntry,
    ClassworkItem,
    ClassworkQuery,
    ToDoItem,
    ToDoQuery,
)
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.meetings import lessons
from rabiang.organisations.caller import RequestCaller, RequestClaim
from rabiang.organisations.reader import open_reader

router = APIRouter(prefix="/orgs/{orgId}", tags=["classwork"])


@router.get("/classes/{classId}/classwork")
async def list_classwork(
    request: Request,
    claim: RequestClaim,
    class_id: ClassId,
    query: Annotated[ClassworkQuery, Query()],
) -> Page[ClassworkItem]:
    runtime = request.app.state.runtime
    if query.is_teacher and (
        page := await listing.try_list_as_teacher(runtime, claim, class_id, query)
    ):
        return page
    async with open_reader(runtime, claim) as reader:
        return await listing.list_classwork(reader, class_id, query)


@router.get("/classes/{classId}/units")
async def list_class_units(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> list[str]:
    return await listing.list_units(uow, caller, class_id)


@router.get("/classes/{classId}/stream")
async def list_class_stream(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    query: Annotated[PageQuery, Query()],
) -> Page[ClassStreamEntry]:
    return await stream.list_stream(uow, caller, class_id, query)


@router.get("/to-do")
async def list_to_do_items(
    request: Request, claim: RequestClaim, query: Annotated[ToDoQuery, Query()]
) -> Page[ToDoItem]:
    async with open_reader(request.app.state.runtime, claim) as reader:
        return await to_do.list_to_do_items(reader, query)


@router.post("/classes", status_code=201)
async def create_class(
    uow: RequestUnitOfWork, caller: RequestCaller, body: ClassCreate
) -> ClassDetail:
    detail = await classes.create_class(uow, caller, body)
    return await deletion.add_delete_action(uow, detail)


@router.get("/classes/{classId}")
async def get_class(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> ClassDetail:
    detail = await classes.get_class_detail(uow, caller, class_id)
    return await deletion.add_delete_action(uow, detail)


@router.put("/classes/{classId}")
async def update_class(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: ClassUpdate
) -> ClassDetail:
    detail = await classes.update_class(uow, caller, class_id, body)
    await rename_class_conversation(uow, class_id, detail.name)
    return await deletion.add_delete_action(uow, detail)


@router.delete("/classes/{classId}", status_code=204)
async def delete_class(uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId) -> None:
    await deletion.delete_class(uow, caller, class_id)


@router.post("/classes/{classId}/archive", status_code=204)
async def archive_class(uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId) -> None:
    await classes.set_class_archived(uow, caller, class_id, is_archived=True)
    await lessons.end_lessons(uow, SchoolClass.id == class_id)


@router.delete("/classes/{classId}/members/{userId}", status_code=204)
async def remove_class_member(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    user_id: Annotated[UUID, Path(alias="userId")],
) -> None:
    await roster.remove_member(uow, caller, class_id, user_id)
    await lessons.remove_from_lesson(uow, caller.org_id, class_id, user_id)
