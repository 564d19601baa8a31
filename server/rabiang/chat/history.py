"""Reading messages."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, and_, bindparam, func, select
from sqlalchemy.orm import aliased

from rabiang.accounts.models import User
from rabiang.chat.access import require_member
from rabiang.chat.models import Message
from rabiang.chat.schemas import ChatMessage, ChatMessagePreview, ChatMessageQuery
from rabiang.core.pagination import AnyRow, Page, PagedStatement
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.models import StoredFile
from rabiang.files.service import build_file_ref
from rabiang.organisations.caller import Caller

PREVIEW_LENGTH = 120

# (conversation_id, sequence)
MessageKey = tuple[UUID, int]

SUBJECT = aliased(User, name="subjects")
SELECT_HEADERS = (
    select(
        Message.conversation_id,
        Message.sequence,
        Message.sender_id,
        User.display_name.label("sender_name"),
        Message.kind,
        Message.is_video,
        Message.is_missed,
        SUBJECT.display_name.label("subject_name"),
        Message.subject_count,
    )
    .join_from(Message, User, User.id == Message.sender_id)
    .outerjoin(SUBJECT, SUBJECT.id == Message.subject_id)
    .outerjoin(StoredFile, StoredFile.id == Message.file_id)
)
KEYS = (
    func.unnest(
        bindparam("conversation_ids", type_=ARRAY(Uuid)),
        bindparam("sequences", type_=ARRAY(Integer)),
    )
    .table_valued("conversation_id", "sequence")
    .render_derived("keys")
)
SELECT_PREVIEWS = SELECT_HEADERS.add_columns(
    func.coalesce(StoredFile.name, func.left(Message.text, PREVIEW_LENGTH)).label("text"),
    StoredFile.width.is_not(None).label("is_image"),
).join(
    KEYS,
    and_(KEYS.c.conversation_id == Message.conversation_id, KEYS.c.sequence == Message.sequence),
)
SELECT_MESSAGES = SELECT_HEADERS.add_columns(
    Message.id, Message.text, Message.reply_to_sequence, Message.sent_at, StoredFile
)
SELECT_OWN_MESSAGE = SELECT_MESSAGES.where(
    Message.id == bindparam("message_id"), Message.sender_id == bindparam("sender_id")
)


@cache
def build_history_pages(
    *, has_search: bool, has_file: bool, has_max_sequence: bool
) -> PagedStatement:
    statement = SELECT_MESSAGES.where(Message.conversation_id == bindparam("conversation_id"))
    if has_search:
        statement = statement.where(func.strpos(Message.search_text, bindparam("search")) > 0)
    if has_file:
        statement = statement.where(Message.file_id.is_not(None))
    if has_max_sequence:
        statement = statement.where(Message.sequence <= bindparam("max_sequence"))
    return PagedStatement(statement, [Message.sequence], descending=True)


async def load_previews(
    uow: UnitOfWork, keys: list[MessageKey]
) -> dict[MessageKey, ChatMessagePreview]:
    if not keys:
        return {}
    conversation_ids, sequences = zip(*keys, strict=True)
    rows = await uow.session.execute(
        SELECT_PREVIEWS, {"conversation_ids": conversation_ids, "sequences": sequences}
    )
    return {
        (row.conversation_id, row.sequence): ChatMessagePreview(**row._asdict()) for row in rows
    }


async def build_messages(
    uow: UnitOfWork, caller: Caller, rows: Sequence[AnyRow]
) -> list[ChatMessage]:
    """`rows` come from `SELECT_MESSAGES`."""
    reply_keys = [(row.conversation_id, row.reply_to_sequence) for row in rows]
    previews = await load_previews(uow, [key for key in reply_keys if key[1] is not None])
    return [
        ChatMessage(
            **row._asdict(),
            file=build_file_ref(caller, row.StoredFile) if row.StoredFile else None,
            reply_to=previews.get(key),
        )
        for row, key in zip(rows, reply_keys, strict=True)
    ]


async def find_own_message(uow: UnitOfWork, caller: Caller, message_id: UUID) -> ChatMessage | None:
    parameters = {"message_id": message_id, "sender_id": caller.user_id}
    rows = (await uow.session.execute(SELECT_OWN_MESSAGE, parameters)).all()
    return next(iter(await build_messages(uow, caller, rows)), None)


async def list_messages(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, query: ChatMessageQuery
) -> Page[ChatMessage]:
    """Newest first."""
    await require_member(uow, caller, conversation_id)
    search = fold_for_search(query.search)
    pages = build_history_pages(
        has_search=bool(search), has_file=query.has_file, has_max_sequence=bool(query.max_sequence)
    )
    rows, next_cursor = await pages.fetch_page(
        uow.session,
        query,
        conversation_id=conversation_id,
        search=search,
        max_sequence=query.max_sequence,
    )
    return Page(items=await build_messages(uow, caller, rows), next_cursor=next_cursor)
