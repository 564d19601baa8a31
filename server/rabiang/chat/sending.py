"""Appending messages and call entries to a conversation."""

from uuid import UUID, uuid4

from sqlalchemy import text

from rabiang.accounts.models import User
from rabiang.chat.access import (
    ConversationAccess,
    find_conversation,
    get_conversation_access,
    require_contact_allowed,
)
from rabiang.chat.history import build_message, find_own_message, load_previews
from rabiang.chat.models import ChatMessageKind, Message
from rabiang.chat.push import schedule_message_push
from rabiang.chat.schemas import (
    ChatMessage,
    ChatMessageCreated,
    ChatMessagePreview,
    ChatMessageSend,
)
from rabiang.core.errors import ApiError, ConflictError, CoreErrorCode, InvalidInputError
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.schemas import FileRef
from rabiang.files.service import load_file_refs, require_attachable_files
from rabiang.organisations.caller import Caller

# One round trip. A duplicate id inserts nothing, so it also leaves no gap in the sequence.
APPEND_MESSAGE = text("""
    WITH inserted AS (
        INSERT INTO messages (
            id, conversation_id, sequence, sender_id, kind, text, search_text, file_id,
            reply_to_sequence, is_video, is_missed, sent_at
        )
        VALUES (
            :id, :conversation_id, :sequence, :sender_id, :kind, :text, :search_text, :file_id,
            :reply_to_sequence, :is_video, :is_missed, :sent_at
        )
        ON CONFLICT (id) DO NOTHING
        RETURNING conversation_id, sequence, sent_at
    )
    UPDATE conversations
    SET last_sequence = inserted.sequence, last_activity_at = inserted.sent_at
    FROM inserted
    WHERE conversations.id = inserted.conversation_id
    RETURNING last_sequence
""")


async def append_message(uow: UnitOfWork, access: ConversationAccess, message: Message) -> bool:
    """Give `message` the next sequence and insert it. Return false when its id exists.

    `access` must have been loaded with `lock=True`, which serialises the conversation's writers.
    """
    message.conversation_id = access.conversation.id
    message.sequence = access.conversation.last_sequence + 1
    message.sent_at = uow.now
    parameters = {column.key: getattr(message, column.key) for column in Message.__table__.columns}
    return await uow.session.scalar(APPEND_MESSAGE, parameters) is not None


def announce_message(uow: UnitOfWork, access: ConversationAccess, message: ChatMessage) -> None:
    event = ChatMessageCreated(
        conversation_id=message.conversation_id, message=None if message.file else message
    )
    uow.emit_event(event, access.list_rooms())


async def load_attachment(uow: UnitOfWork, caller: Caller, file_id: UUID | None) -> FileRef | None:
    if file_id is None:
        return None
    await require_attachable_files(uow, caller, [file_id])
    return (await load_file_refs(uow, caller, [file_id]))[file_id]


async def load_quotation(uow: UnitOfWork, request: ChatMessageSend) -> ChatMessagePreview | None:
    if request.reply_to_sequence is None:
        return None
    key = (request.conversation_id, request.reply_to_sequence)
    if preview := (await load_previews(uow, [key])).get(key):
        return preview
    raise InvalidInputError(
        CoreErrorCode.INVALID_INPUT,
        f"reply_to_sequence={request.reply_to_sequence} is not in the conversation",
        field="replyToSequence",
    )


async def store_message(uow: UnitOfWork, caller: Caller, request: ChatMessageSend) -> ChatMessage:
    access = await get_conversation_access(uow, caller, request.conversation_id, lock=True)
    await require_contact_allowed(uow, caller, access)
    file = await load_attachment(uow, caller, request.file_id)
    reply_to = await load_quotation(uow, request)
    message = Message(
        id=request.client_id,
        sender_id=caller.user_id,
        kind=ChatMessageKind.FILE if file else ChatMessageKind.TEXT,
        text=request.text,
        search_text=fold_for_search(f"{request.text} {file.name if file else ''}"),
        file_id=request.file_id,
        reply_to_sequence=request.reply_to_sequence,
        is_video=False,
        is_missed=False,
    )
    if not await append_message(uow, access, message):
        raise ConflictError(CoreErrorCode.CONFLICT, f"client_id={request.client_id} exists")
    chat_message = build_message(message, caller.display_name, file, reply_to)
    announce_message(uow, access, chat_message)
    schedule_message_push(uow, caller, access, chat_message)
    return chat_message


async def send_message(uow: UnitOfWork, caller: Caller, request: ChatMessageSend) -> ChatMessage:
    """A resend returns the first result, even when a new message would now be refused."""
    try:
        return await store_message(uow, caller, request)
    except ApiError:
        if first_result := await find_own_message(uow, caller, request.client_id):
            return first_result
        raise


async def post_call_entry(
    uow: UnitOfWork,
    org_id: UUID,
    conversation_id: UUID,
    initiator_id: UUID,
    *,
    is_video: bool,
    is_missed: bool,
) -> None:
    """Record a call in the conversation. It checks no access, so that a sweep can use it."""
    access = await find_conversation(uow, org_id, conversation_id, lock=True)
    if access is None:
        return
    message = Message(
        id=uuid4(),
        sender_id=initiator_id,
        kind=ChatMessageKind.CALL,
        text="",
        search_text="",
        is_video=is_video,
        is_missed=is_missed,
    )
    await append_message(uow, access, message)
    initiator = await uow.session.get_one(User, initiator_id)
    announce_message(uow, access, build_message(message, initiator.display_name))
