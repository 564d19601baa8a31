"""Routes that return a `ClassDetail`, or that affect a live lesson, are in `classwork`."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.classes import (
    announcements,
    comments,
    resources,
    roll_calls,
    roll_pages,
    roster,
    service,
)
from rabiang.classes.access import ClassId
from rabiang.classes.models import ClassRole
from rabiang.classes.schemas import (
    AnnouncementCreate,
    AnnouncementDetail,
    AnnouncementPin,
    AnnouncementUpdate,
    ClassComment,
    ClassCommentCreate,
    ClassHomeroomAddition,
    ClassListQuery,
    ClassMemberAddition,
    ClassResourceLink,
    ClassResourceSave,
    ClassRoster,
    ClassSummary,
    RollCallDetail,
    RollCallSave,
    RollCallSummary,
)
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

AnnouncementId = Annotated[UUID, Path(alias="announcementId")]
ResourceId = Annotated[UUID, Path(alias="resourceId")]
RollCallId = Annotated[UUID, Path(alias="rollCallId")]

router = APIRouter(prefix="/orgs/{orgId}", tags=["classes"])


@router.get("/classes")
async def list_classes(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[ClassListQuery, Query()]
) -> Page[ClassSummary]:
    return await service.list_classes(uow, caller, query)


@router.post("/classes/{classId}/restore", status_code=204)
async def restore_class(uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId) -> None:
    await service.set_class_archived(uow, caller, class_id, is_archived=False)


@router.get("/classes/{classId}/members")
async def get_class_roster(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    query: Annotated[PageQuery, Query()],
) -> ClassRoster:
    return await roll_pages.get_roster(uow, caller, class_id, query)


@router.post("/classes/{classId}/students", status_code=204)
async def add_class_students(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: ClassMemberAddition
) -> None:
    await roster.add_members(uow, caller, class_id, body.user_ids, ClassRole.STUDENT)


@router.post("/classes/{classId}/teachers", status_code=204)
async def add_class_teachers(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: ClassMemberAddition
) -> None:
    await roster.add_members(uow, caller, class_id, body.user_ids, ClassRole.TEACHER)


@router.post("/classes/{classId}/homerooms", status_code=204)
async def add_class_homeroom(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: ClassHomeroomAddition
) -> None:
    await roster.add_homeroom(uow, caller, class_id, body.homeroom_id)


@router.get("/classes/{classId}/roll-calls")
async def list_roll_calls(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    query: Annotated[PageQuery, Query()],
) -> Page[RollCallSummary]:
    return await roll_calls.list_roll_calls(uow, caller, class_id, query)


@router.get("/classes/{classId}/roll-calls/{rollCallId}")
async def get_roll_call(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, roll_call_id: RollCallId
) -> RollCallDetail:
    return await roll_calls.get_roll_call_detail(uow, caller, class_id, roll_call_id)


@router.put("/classes/{classId}/roll-calls/{rollCallId}", status_code=204)
async def save_roll_call(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    roll_call_id: RollCallId,
    body: RollCallSave,
) -> None:
    await roll_calls.save_roll_call(uow, caller, class_id, roll_call_id, body)


@router.delete("/classes/{classId}/roll-calls/{rollCallId}", status_code=204)
async def delete_roll_call(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, roll_call_id: RollCallId
) -> None:
    await roll_calls.delete_roll_call(uow, caller, class_id, roll_call_id)


@router.get("/classes/{classId}/resources")
async def list_class_resources(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> list[ClassResourceLink]:
    return await resources.list_resources(uow, caller, class_id)


@router.put("/classes/{classId}/resources/{resourceId}", status_code=204)
async def save_class_resource(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    class_id: ClassId,
    resource_id: ResourceId,
    body: ClassResourceSave,
) -> None:
    await resources.save_resource(uow, caller, class_id, resource_id, body)


@router.delete("/classes/{classId}/resources/{resourceId}", status_code=204)
async def delete_class_resource(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, resource_id: ResourceId
) -> None:
    await resources.delete_resource(uow, caller, class_id, resource_id)


@router.post("/classes/{classId}/announcements", status_code=201)
async def create_announcement(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, body: AnnouncementCreate
) -> AnnouncementDetail:
    return await announcements.create_announcement(uow, caller, class_id, body)


@router.get("/announcements/{announcementId}")
async def get_announcement(
    uow: RequestUnitOfWork, caller: RequestCaller, announcement_id: AnnouncementId
) -> AnnouncementDetail:
    return await announcements.get_announcement_detail(uow, caller, announcement_id)


@router.put("/announcements/{announcementId}", status_code=204)
async def update_announcement(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    announcement_id: AnnouncementId,
    body: AnnouncementUpdate,
) -> None:
    await announcements.update_announcement(uow, caller, announcement_id, body)


@router.put("/announcements/{announcementId}/pin", status_code=204)
async def pin_announcement(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    announcement_id: AnnouncementId,
    body: AnnouncementPin,
) -> None:
    await announcements.set_announcement_pinned(
        uow, caller, announcement_id, is_pinned=body.is_pinned
    )


@router.delete("/announcements/{announcementId}", status_code=204)
async def delete_announcement(
    uow: RequestUnitOfWork, caller: RequestCaller, announcement_id: AnnouncementId
) -> None:
    await announcements.delete_announcement(uow, caller, announcement_id)


@router.get("/announcements/{announcementId}/comments")
async def list_announcement_comments(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    announcement_id: AnnouncementId,
    query: Annotated[PageQuery, Query()],
) -> Page[ClassComment]:
    return await comments.list_comments(uow, caller, announcement_id, query)


@router.post("/announcements/{announcementId}/comments", status_code=204)
async def create_announcement_comment(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    announcement_id: AnnouncementId,
    body: ClassCommentCreate,
) -> None:
    await comments.create_comment(uow, caller, announcement_id, body)


@router.delete("/announcements/{announcementId}/comments/{commentId}", status_code=204)
async def delete_announcement_comment(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    announcement_id: AnnouncementId,
    comment_id: Annotated[UUID, Path(alias="commentId")],
) -> None:
    await comments.delete_comment(uow, caller, announcement_id, comment_id)
