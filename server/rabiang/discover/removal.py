"""Deleting and reporting threads and comments."""

from uuid import UUID

from sqlalchemy import delete, select

from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.discover.access import can_delete_post
from rabiang.discover.errors import DiscoverErrorCode
from rabiang.discover.models import Thread, ThreadComment
from rabiang.moderation.models import ModerationTargetKind
from rabiang.moderation.reports import ReportTarget, clean_up_deleted_target
from rabiang.organisations.caller import Caller


def build_report_target(post: Thread | ThreadComment) -> ReportTarget:
    if isinstance(post, Thread):
        kind, file_ids = ModerationTargetKind.THREAD, post.image_ids
    else:
        kind, file_ids = ModerationTargetKind.COMMENT, []
    return ReportTarget(kind, post.id, post.author_id, post.text, file_ids)


async def delete_post(uow: UnitOfWork, caller: Caller, post: Thread | ThreadComment) -> None:
    if not can_delete_post(caller, post.author_id):
        raise ConflictError(
            DiscoverErrorCode.POST_NOT_DELETABLE,
            f"only the author or an admin deletes id={post.id}",
        )
    await uow.session.delete(post)
    await clean_up_deleted_target(uow, caller, build_report_target(post))


async def remove_reported_thread(uow: UnitOfWork, moderator: Caller, thread_id: UUID) -> None:
    await uow.session.execute(delete(Thread).filter_by(id=thread_id, org_id=moderator.org_id))


async def remove_reported_comment(uow: UnitOfWork, moderator: Caller, comment_id: UUID) -> None:
    thread_ids = select(Thread.id).filter_by(org_id=moderator.org_id)
    await uow.session.execute(
        delete(ThreadComment).where(
            ThreadComment.id == comment_id, ThreadComment.thread_id.in_(thread_ids)
        )
    )


REMOVERS = {
    ModerationTargetKind.THREAD: remove_reported_thread,
    ModerationTargetKind.COMMENT: remove_reported_comment,
}
