"""Pushes for new messages. They cost one delivery per member, so no acknowledgement waits."""

import asyncio

import structlog
from sqlalchemy import bindparam, select, union_all

from rabiang.chat.access import ConversationAccess
from rabiang.chat.history import PREVIEW_LENGTH
from rabiang.chat.models import ConversationState
from rabiang.chat.schemas import ChatMessage
from rabiang.core.runtime import Runtime
from rabiang.core.unit_of_work import UnitOfWork, open_unit_of_work
from rabiang.moderation.blocks import BLOCKED_IDS
from rabiang.notifications.delivery import NotificationContent, push_to_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.bound_caller import get_caller_parameters
from rabiang.organisations.caller import Caller

SELECT_EXCLUDED_IDS = union_all(
    select(ConversationState.user_id).filter_by(
        conversation_id=bindparam("conversation_id"), is_muted=True
    ),
    BLOCKED_IDS,
)

logger = structlog.get_logger()

# The event loop holds only weak references to its tasks.
running_pushes: set[asyncio.Task[None]] = set()


def build_push_content(access: ConversationAccess, message: ChatMessage) -> NotificationContent:
    group_name = access.conversation.name
    title = f"{message.sender_name} · {group_name}" if group_name else message.sender_name
    return NotificationContent(
        category=NotificationCategory.CHAT,
        title_th=title,
        title_en=title,
        body=message.file.name if message.file else message.text[:PREVIEW_LENGTH],
        path=f"chats/{message.conversation_id}",
    )


async def push_to_conversation(
    uow: UnitOfWork, sender: Caller, access: ConversationAccess, content: NotificationContent
) -> None:
    """Leave out the members who muted the conversation, or have a block with `sender`."""
    parameters = {**get_caller_parameters(sender), "conversation_id": access.conversation.id}
    excluded_ids = await uow.session.scalars(SELECT_EXCLUDED_IDS, parameters)
    recipient_ids = set(access.list_other_ids(sender.user_id)) - set(excluded_ids)
    await push_to_members(uow, sender.org_id, recipient_ids, content)


async def push_message(
    runtime: Runtime, sender: Caller, access: ConversationAccess, message: ChatMessage
) -> None:
    try:
        async with open_unit_of_work(runtime) as uow:
            await push_to_conversation(uow, sender, access, build_push_content(access, message))
    except Exception:
        logger.exception("message_push_failed")


def schedule_message_push(
    uow: UnitOfWork, sender: Caller, access: ConversationAccess, message: ChatMessage
) -> None:
    async def start_push() -> None:
        task = asyncio.create_task(push_message(uow.runtime, sender, access, message))
        running_pushes.add(task)
        task.add_done_callback(running_pushes.discard)

    uow.run_after_commit(start_push)
