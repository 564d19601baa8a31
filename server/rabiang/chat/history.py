"""Reading messages."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select, tuple_

from rabiang.accounts.models import User
from rabiang.chat.access import get_conversation_access
from rabiang.chat.models import Message
from rabiang.chat.schemas import ChatMessage, ChatMessagePreview, ChatMessageQuery
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.text import build_search_filter
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.models import StoredFile
from rabiang.files.schemas import FileRef
from rabiang.files.service import build_file_ref
from rabiang.organisations.caller import Caller

PREVIEW_LENGTH = 120

# (conversation_id, sequence)
MessageKey = tuple[UUID, int]


def select_messages() -> Select[Message, str, StoredFile]:
    return (
        select(Message, User.display_name, StoredFile)
        .join(User, User.id == Message.sender_id)
        .outerjoin(StoredFile, StoredFile.id == Message.file_id)
    )


def build_preview(row: Row[*tuple[Any, ...]]) -> ChatMessagePreview:
    message: Message = row.Message
    file: StoredFile | None = row.StoredFile
    return ChatMessagePreview(
        sequence=message.sequence,
        sender_id=message.sender_id,
        sender_name=row.display_name,
        kind=message.kind,
        text=file.name if file else message.text[:PREVIEW_LENGTH],
        is_image=file is not None and file.is_image,
        is_video=message.is_video,
        is_missed=message.is_missed,
    )


async def load_previews(
    uow: UnitOfWork, keys: list[MessageKey]
) -> dict[MessageKey, ChatMessagePreview]:
    if not keys:
        return {}
    rows = await uow.session.execute(
        select_messages().where(tuple_(Message.conversation_id, Message.sequence).in_(keys))
    )
    return {(row.Message.conversation_id, row.Message.sequence): build_preview(row) for row in rows}


def build_message(
    message: Message,
    sender_name: str,
    file: FileRef | None = None,
    reply_to: ChatMessagePreview | None = None,
) -> ChatMessage:
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        sender_name=sender_name,
        kind=message.kind,
        text=message.text,
        file=file,
        reply_to=reply_to,
        is_video=message.is_video,
        is_missed=message.is_missed,
        sent_at=message.sent_at,
    )


async def build_messages(
    uow: UnitOfWork, caller: Caller, rows: list[Row[*tuple[Any, ...]]]
) -> list[ChatMessage]:
    """`rows` come from `select_messages`."""
    reply_keys = [(row.Message.conversation_id, row.Message.reply_to_sequence) for row in rows]
    previews = await load_previews(uow, [key for key in reply_keys if key[1] is not None])
    return [
        build_message(
            row.Message,
            row.display_name,
            build_file_ref(caller, row.StoredFile) if row.StoredFile else None,
            previews.get(reply_key),
        )
        for row, reply_key in zip(rows, reply_keys, strict=True)
    ]


async def find_own_message(uow: UnitOfWork, caller: Caller, message_id: UUID) -> ChatMessage | None:
    rows = await uow.session.execute(
        select_messages().where(Message.id == message_id, Message.sender_id == caller.user_id)
    )
    return next(iter(await build_messages(uow, caller, list(rows))), None)


async def list_messages(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, query: ChatMessageQuery
) -> Page[ChatMessage]:
    """Newest first."""
    await get_conversation_access(uow, caller, conversation_id)
    statement = select_messages().where(Message.conversation_id == conversation_id)
    if query.search:
        statement = statement.where(build_search_filter(Message.search_text, query.search))
    if query.has_file:
        statement = statement.where(Message.file_id.is_not(None))
    if query.max_sequence:
        statement = statement.where(Message.sequence <= query.max_sequence)
    rows, next_cursor = await fetch_page(
        uow.session, statement, query, [Message.sequence], descending=True
    )
    return Page(items=await build_messages(uow, caller, list(rows)), next_cursor=next_cursor)
