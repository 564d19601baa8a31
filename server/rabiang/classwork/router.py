from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.classes.access import ClassId
from rabiang.classwork import deletion, listing, stream, to_do
from rabiang.classwork.schemas import ClassStreamEntry, ClassworkItem, ToDoItem, ToDoQuery
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

router = APIRouter(prefix="/orgs/{orgId}", tags=["classwork"])


@router.get("/classes/{classId}/classwork")
async def list_classwork(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    query: Annotated[PageQuery, Query()],
) -> Page[ClassworkItem]:
    return await listing.list_classwork(uow, caller, class_id, query)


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
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[ToDoQuery, Query()]
) -> Page[ToDoItem]:
    return await to_do.list_to_do_items(uow, caller, query)


@router.delete("/classes/{classId}", status_code=204)
async def delete_class(uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId) -> None:
    await deletion.delete_class(uow, caller, class_id)
