"""Appending messages, call entries and group changes to a conversation."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import text

from rabiang.accounts.models import User
from rabiang.chat.access import (
    ConversationAccess,
    find_conversation,
    get_conversation_access,
    require_contact_allowed,
)
from rabiang.chat.history import find_own_message, load_previews
from rabiang.chat.models import ChatMessageKind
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
            reply_to_sequence, is_video, is_missed, subject_id, subject_count, sent_at
        )
        VALUES (
            :id, :conversation_id, :sequence, :sender_id, :kind, :text, :search_text, :file_id,
            :reply_to_sequence, :is_video, :is_missed, :subject_id, :subject_count, :sent_at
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


@dataclass
class MessageDraft:
    sender_id: UUID
    sender_name: str
    kind: ChatMessageKind
    id: UUID = field(default_factory=uuid4)
    text: str = ""
    search_text: str = ""
    file: FileRef | None = None
    reply_to: ChatMessagePreview | None = None
    is_video: bool = False
    is_missed: bool = False
    subject_id: UUID | None = None
    subject_name: str | None = None
    subject_count: int | None = None


def announce_message(uow: UnitOfWork, access: ConversationAccess, message: ChatMessage) -> None:
    event = ChatMessageCreated(
        conversation_id=message.conversation_id, message=None if message.file else message
    )
    uow.emit_event(event, access.list_rooms())


async def append_message(
    uow: UnitOfWork, access: ConversationAccess, draft: MessageDraft
) -> ChatMessage:
    """Store `draft` under the next sequence, and announce it to `access.member_ids`.

    `access` must have been loaded with `lock=True`, which serialises the conversation's writers.
    """
    conversation = access.conversation
    values = {
        **vars(draft),
        "conversation_id": conversation.id,
        "sequence": conversation.last_sequence + 1,
        "file_id": draft.file.id if draft.file else None,
        "reply_to_sequence": draft.reply_to.sequence if draft.reply_to else None,
        "sent_at": uow.now,
    }
    if await uow.session.scalar(APPEND_MESSAGE, values) is None:
        raise ConflictError(CoreErrorCode.CONFLICT, f"message_id={draft.id} exists")
    message = ChatMessage.model_validate(values)
    announce_message(uow, access, message)
    return message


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
    draft = MessageDraft(
        caller.user_id,
        caller.display_name,
        ChatMessageKind.FILE if file else ChatMessageKind.TEXT,
        id=request.client_id,
        text=request.text,
        search_text=fold_for_search(f"{request.text} {file.name if file else ''}"),
        file=file,
        reply_to=await load_quotation(uow, request),
    )
    message = await append_message(uow, access, draft)
    schedule_message_push(uow, caller, access, message)
    return message


async def send_message(uow: UnitOfWork, caller: Caller, request: ChatMessageSend) -> ChatMessage:
    """A resend returns the first result, even when a new message would now be refused.

    It also repeats the event, because the first process may have died between its commit and its
    emit. The app ignores a message id that it already has.
    """
    try:
        return await store_message(uow, caller, request)
    except ApiError:
        first_result = await find_own_message(uow, caller, request.client_id)
        if first_result is None:
            raise
    if access := await find_conversation(uow, caller.org_id, first_result.conversation_id):
        announce_message(uow, access, first_result)
    return first_result


async def post_call_entry(
    uow: UnitOfWork,
    org_id: UUID,
    conversation_id: UUID,
    initiator_id: UUID,
    *,
    is_video: bool,
    is_missed: bool,
    has_failed: bool = False,
) -> None:
    """Record a call in the conversation. It checks no access, so that a sweep can use it."""
    access = await find_conversation(uow, org_id, conversation_id, lock=True)
    if access is None:
        return
    initiator = await uow.session.get_one(User, initiator_id)
    draft = MessageDraft(
        initiator_id,
        initiator.display_name,
        ChatMessageKind.FAILED_CALL if has_failed else ChatMessageKind.CALL,
        is_video=is_video,
        is_missed=is_missed,
    )
    await append_message(uow, access, draft)


async def post_group_change(
    uow: UnitOfWork,
    caller: Caller,
    access: ConversationAccess,
    kind: ChatMessageKind,
    *,
    new_name: str = "",
    subject_ids: Sequence[UUID] = (),
) -> None:
    """People are stored by id, so that an account that is deleted later loses its name here too."""
    draft = MessageDraft(caller.user_id, caller.display_name, kind, text=new_name)
    if subject_ids:
        subject = await uow.session.get_one(User, subject_ids[0])
        draft.subject_id, draft.subject_name = subject.id, subject.display_name
        draft.subject_count = len(subject_ids)
    await append_message(uow, access, draft)
