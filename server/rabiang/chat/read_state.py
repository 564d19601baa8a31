from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from rabiang.chat.access import get_conversation_access, require_member
from rabiang.chat.models import ConversationState
from rabiang.chat.schemas import ConversationRead
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

STATE_KEY = [ConversationState.conversation_id, ConversationState.user_id]


async def save_read_sequence(
    uow: UnitOfWork, conversation_id: UUID, user_ids: Iterable[UUID], sequence: int
) -> None:
    """A read position only moves forward, so a delayed request cannot undo a newer one."""
    rows = [
        {"conversation_id": conversation_id, "user_id": user_id, "read_sequence": sequence}
        for user_id in user_ids
    ]
    newest_sequence = func.greatest(ConversationState.read_sequence, sequence)
    await uow.session.execute(
        insert(ConversationState)
        .values(rows)
        .on_conflict_do_update(index_elements=STATE_KEY, set_={"read_sequence": newest_sequence})
    )


async def mark_read(uow: UnitOfWork, caller: Caller, conversation_id: UUID, sequence: int) -> None:
    access = await get_conversation_access(uow, caller, conversation_id)
    sequence = min(sequence, access.conversation.last_sequence)
    await save_read_sequence(uow, conversation_id, [caller.user_id], sequence)
    event = ConversationRead(
        conversation_id=conversation_id, user_id=caller.user_id, sequence=sequence
    )
    uow.emit_event(event, access.list_rooms())


async def set_muted(uow: UnitOfWork, caller: Caller, conversation_id: UUID, is_muted: bool) -> None:
    await require_member(uow, caller, conversation_id)
    await uow.session.execute(
        insert(ConversationState)
        .values(conversation_id=conversation_id, user_id=caller.user_id, is_muted=is_muted)
        .on_conflict_do_update(index_elements=STATE_KEY, set_={"is_muted": is_muted})
    )
