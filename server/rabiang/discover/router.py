from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.discover import comments, profiles, threads
from rabiang.discover.access import get_visible_comment, get_visible_thread
from rabiang.discover.removal import build_report_target, delete_post
from rabiang.discover.schemas import (
    DiscoverAccess,
    DiscoverCommentCreate,
    DiscoverPost,
    DiscoverProfile,
    DiscoverThread,
    DiscoverThreadCreate,
    DiscoverThreadQuery,
    DiscoverThreadSave,
)
from rabiang.moderation.reports import create_report
from rabiang.moderation.schemas import ModerationReportCreate
from rabiang.moderation.student_settings import can_caller_post
from rabiang.organisations.caller import RequestCaller

ThreadId = Annotated[UUID, Path(alias="threadId")]
CommentId = Annotated[UUID, Path(alias="commentId")]
UserId = Annotated[UUID, Path(alias="userId")]

router = APIRouter(prefix="/orgs/{orgId}/discover", tags=["discover"])


@router.get("/access")
async def get_discover_access(uow: RequestUnitOfWork, caller: RequestCaller) -> DiscoverAccess:
    return DiscoverAccess(can_post=await can_caller_post(uow, caller))


@router.get("/threads")
async def list_threads(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[DiscoverThreadQuery, Query()]
) -> Page[DiscoverThread]:
    return await threads.list_threads(uow, caller, query)


@router.post("/threads", status_code=201)
async def create_thread(
    uow: RequestUnitOfWork, caller: RequestCaller, body: DiscoverThreadCreate
) -> DiscoverThread:
    await threads.create_thread(uow, caller, body)
    return await threads.get_thread(uow, caller, body.id)


@router.get("/threads/{threadId}")
async def get_thread(
    uow: RequestUnitOfWork, caller: RequestCaller, thread_id: ThreadId
) -> DiscoverThread:
    return await threads.get_thread(uow, caller, thread_id)


@router.put("/threads/{threadId}", status_code=204)
async def update_thread(
    uow: RequestUnitOfWork, caller: RequestCaller, thread_id: ThreadId, body: DiscoverThreadSave
) -> None:
    await threads.update_thread(uow, caller, thread_id, body)


@router.delete("/threads/{threadId}", status_code=204)
async def delete_thread(uow: RequestUnitOfWork, caller: RequestCaller, thread_id: ThreadId) -> None:
    await delete_post(uow, caller, await get_visible_thread(uow, caller, thread_id))


@router.put("/threads/{threadId}/like", status_code=204)
async def like_thread(uow: RequestUnitOfWork, caller: RequestCaller, thread_id: ThreadId) -> None:
    await threads.set_liked(uow, caller, thread_id, is_liked=True)


@router.delete("/threads/{threadId}/like", status_code=204)
async def unlike_thread(uow: RequestUnitOfWork, caller: RequestCaller, thread_id: ThreadId) -> None:
    await threads.set_liked(uow, caller, thread_id, is_liked=False)


@router.post("/threads/{threadId}/reports", status_code=204)
async def report_thread(
    uow: RequestUnitOfWork, caller: RequestCaller, thread_id: ThreadId, body: ModerationReportCreate
) -> None:
    thread = await get_visible_thread(uow, caller, thread_id)
    await create_report(uow, caller, build_report_target(thread), body.reason)


@router.get("/threads/{threadId}/comments")
async def list_thread_comments(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    thread_id: ThreadId,
    query: Annotated[PageQuery, Query()],
) -> Page[DiscoverPost]:
    return await comments.list_comments(uow, caller, thread_id, query)


@router.post("/threads/{threadId}/comments", status_code=204)
async def create_thread_comment(
    uow: RequestUnitOfWork, caller: RequestCaller, thread_id: ThreadId, body: DiscoverCommentCreate
) -> None:
    await comments.create_comment(uow, caller, thread_id, body)


@router.delete("/comments/{commentId}", status_code=204)
async def delete_thread_comment(
    uow: RequestUnitOfWork, caller: RequestCaller, comment_id: CommentId
) -> None:
    await delete_post(uow, caller, await get_visible_comment(uow, caller, comment_id))


@router.post("/comments/{commentId}/reports", status_code=204)
async def report_thread_comment(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    comment_id: CommentId,
    body: ModerationReportCreate,
) -> None:
    comment = await get_visible_comment(uow, caller, comment_id)
    await create_report(uow, caller, build_report_target(comment), body.reason)


@router.get("/people/{userId}")
async def get_discover_profile(
    uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId
) -> DiscoverProfile:
    return await profiles.get_profile(uow, caller, user_id)


@router.put("/people/{userId}/follow", status_code=204)
async def follow_member(uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId) -> None:
    await profiles.follow_member(uow, caller, user_id)


@router.delete("/people/{userId}/follow", status_code=204)
async def unfollow_member(uow: RequestUnitOfWork, caller: RequestCaller, user_id: UserId) -> None:
    await profiles.unfollow_member(uow, caller, user_id)
