from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.assignments.errors import AssignmentErrorCode
from rabiang.assignments.models import SavedComment
from rabiang.assignments.schemas import SavedCommentItem
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission

MAX_SAVED_COMMENT_COUNT = 50


async def list_saved_comments(uow: UnitOfWork, caller: Caller) -> list[SavedCommentItem]:
    caller.require_permission(Permission.TEACH)
    comments = await uow.session.scalars(
        select(SavedComment)
        .where(SavedComment.owner_id == caller.user_id)
        .order_by(SavedComment.created_at.desc(), SavedComment.id)
    )
    return [SavedCommentItem.model_validate(comment) for comment in comments]


async def create_saved_comment(uow: UnitOfWork, caller: Caller, text: str) -> None:
    if len(await list_saved_comments(uow, caller)) >= MAX_SAVED_COMMENT_COUNT:
        raise ConflictError(
            AssignmentErrorCode.SAVED_COMMENT_LIMIT,
            f"the caller has {MAX_SAVED_COMMENT_COUNT} saved comments",
            params={"limit": str(MAX_SAVED_COMMENT_COUNT)},
        )
    await uow.session.execute(
        insert(SavedComment)
        .values(owner_id=caller.user_id, text=text, created_at=uow.now)
        .on_conflict_do_nothing()
    )


async def delete_saved_comment(uow: UnitOfWork, caller: Caller, comment_id: UUID) -> None:
    await uow.session.execute(
        delete(SavedComment).where(
            SavedComment.id == comment_id, SavedComment.owner_id == caller.user_id
        )
    )
