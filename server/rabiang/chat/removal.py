"""Deleting and reporting messages."""

from uuid import UUID

from rabiang.chat.access import ConversationAccess, find_conversation, get_conversation_access
from rabiang.chat.errors import ChatErrorCode
from rabiang.chat.models import CONTENT_KINDS, ChatMessageKind, Message
from rabiang.chat.schemas import ChatMessageDeleted
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.models import ModerationReason, ModerationTargetKind
from rabiang.moderation.reports import ReportTarget, clean_up_deleted_target, create_report
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission


async def get_readable_message(
    uow: UnitOfWork, caller: Caller, message_id: UUID
) -> tuple[Message, ConversationAccess]:
    message = await uow.session.get(Message, message_id)
    if message is None:
        raise NotFoundError(f"message_id={message_id} not found")
    return message, await get_conversation_access(uow, caller, message.conversation_id)


def build_report_target(message: Message) -> ReportTarget:
    file_ids = [message.file_id] if message.file_id else []
    return ReportTarget(
        ModerationTargetKind.MESSAGE, message.id, message.sender_id, message.text, file_ids
    )


def replace_with_marker(
    uow: UnitOfWork, message: Message, access: ConversationAccess | None
) -> None:
    """The row stays, so that the sequence has no gap and a resend does not restore the text."""
    message.kind = ChatMessageKind.DELETED
    message.text = message.search_text = ""
    message.file_id = message.reply_to_sequence = None
    if access:
        event = ChatMessageDeleted(conversation_id=message.conversation_id)
        uow.emit_event(event, access.list_rooms())


async def delete_message(uow: UnitOfWork, caller: Caller, message_id: UUID) -> None:
    message, access = await get_readable_message(uow, caller, message_id)
    is_permitted = message.sender_id == caller.user_id or caller.has_permission(Permission.MODERATE)
    if not is_permitted or message.kind not in (*CONTENT_KINDS, ChatMessageKind.DELETED):
        raise ConflictError(
            ChatErrorCode.CHAT_ACTION_UNAVAILABLE,
            f"the caller cannot delete message_id={message_id} of kind={message.kind}",
        )
    target = build_report_target(message)
    replace_with_marker(uow, message, access)
    await clean_up_deleted_target(uow, caller, target)


async def report_message(
    uow: UnitOfWork, caller: Caller, message_id: UUID, reason: ModerationReason
) -> None:
    message, _ = await get_readable_message(uow, caller, message_id)
    if message.kind not in CONTENT_KINDS:
        raise NotFoundError(f"message_id={message_id} of kind={message.kind} has no content")
    await create_report(uow, caller, build_report_target(message), reason)


async def remove_reported_message(uow: UnitOfWork, moderator: Caller, message_id: UUID) -> None:
    message = await uow.session.get_one(Message, message_id)
    access = await find_conversation(uow, moderator.org_id, message.conversation_id)
    replace_with_marker(uow, message, access)


REMOVERS = {ModerationTargetKind.MESSAGE: remove_reported_message}
