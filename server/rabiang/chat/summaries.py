"""The chats list, a conversation's details and the unread summary."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, or_, select

from rabiang.accounts.models import User
from rabiang.chat.access import (
    ConversationAccess,
    find_contact_refusal,
    get_conversation_access,
    select_own_conversation_ids,
)
from rabiang.chat.groups import list_group_actions
from rabiang.chat.history import load_previews
from rabiang.chat.models import (
    ChatMessageKind,
    Conversation,
    ConversationKind,
    ConversationMember,
    ConversationState,
    Message,
)
from rabiang.chat.schemas import (
    ConversationAction,
    ConversationDetail,
    ConversationParticipant,
    ConversationQuery,
    ConversationSummary,
    UnreadChatSummary,
)
from rabiang.classes.models import SchoolClass
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.text import build_search_filter
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.blocks import can_block_role, has_caller_blocked
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission

# Bounds the cost of a count, however long the unread history is.
MAX_UNREAD_COUNT = 100
UNREAD_NAME_COUNT = 3

READ_SEQUENCE = func.coalesce(ConversationState.read_sequence, 0)


def select_summaries(caller: Caller) -> Select[*tuple[Any, ...]]:
    unread_messages = (
        select(Message.sequence)
        .where(
            Message.conversation_id == Conversation.id,
            Message.sequence > READ_SEQUENCE,
            Message.sender_id != caller.user_id,
            or_(
                Message.kind.in_([ChatMessageKind.TEXT, ChatMessageKind.FILE]),
                and_(Message.kind == ChatMessageKind.CALL, Message.is_missed),
            ),
        )
        .order_by(Message.sequence.desc())
        .limit(MAX_UNREAD_COUNT)
        .correlate(Conversation, ConversationState)
        .subquery()
    )
    is_own_state = and_(
        ConversationState.conversation_id == Conversation.id,
        ConversationState.user_id == caller.user_id,
    )
    is_partner = and_(
        Conversation.kind == ConversationKind.DIRECT,
        ConversationMember.conversation_id == Conversation.id,
        ConversationMember.user_id != caller.user_id,
    )
    return (
        select(
            Conversation.id,
            Conversation.kind,
            Conversation.last_sequence,
            Conversation.last_activity_at,
            func.coalesce(SchoolClass.name, Conversation.name, User.display_name).label("name"),
            SchoolClass.learning_area,
            func.coalesce(ConversationState.is_muted, False).label("is_muted"),
            select(func.count()).select_from(unread_messages).label("unread_count"),
            *PERSON_COLUMNS,
        )
        .select_from(Conversation)
        .outerjoin(ConversationState, is_own_state)
        .outerjoin(SchoolClass, SchoolClass.id == Conversation.class_id)
        .outerjoin(ConversationMember, is_partner)
        .outerjoin(User, User.id == ConversationMember.user_id)
        .where(
            Conversation.org_id == caller.org_id,
            Conversation.id.in_(select_own_conversation_ids(caller)),
        )
    )


async def build_summaries(
    uow: UnitOfWork, caller: Caller, rows: list[Row[*tuple[Any, ...]]]
) -> list[ConversationSummary]:
    previews = await load_previews(uow, [(row.id, row.last_sequence) for row in rows])
    return [
        ConversationSummary(
            id=row.id,
            kind=row.kind,
            name=row.name,
            partner=build_person(caller, row) if row.person_id else None,
            learning_area=row.learning_area,
            last_message=previews.get((row.id, row.last_sequence)),
            last_activity_at=row.last_activity_at,
            unread_count=row.unread_count,
            is_muted=row.is_muted,
        )
        for row in rows
    ]


async def list_conversations(
    uow: UnitOfWork, caller: Caller, query: ConversationQuery
) -> Page[ConversationSummary]:
    """Most recently active first. A direct conversation is listed from its first message on."""
    statement = select_summaries(caller).where(
        or_(Conversation.kind == ConversationKind.GROUP, Conversation.last_sequence > 0)
    )
    if query.search:
        search_name = func.coalesce(Conversation.search_name, User.search_name)
        statement = statement.where(build_search_filter(search_name, query.search))
    sort_key = [Conversation.last_activity_at, Conversation.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    return Page(items=await build_summaries(uow, caller, list(rows)), next_cursor=next_cursor)


async def get_unread_summary(uow: UnitOfWork, caller: Caller) -> UnreadChatSummary:
    """Runs one statement."""
    rows = await uow.session.execute(
        select_summaries(caller)
        .where(Conversation.last_sequence > READ_SEQUENCE, ConversationState.is_muted.is_not(True))
        .order_by(Conversation.last_activity_at.desc())
    )
    unread_rows = [row for row in rows if row.unread_count]
    return UnreadChatSummary(
        count=sum(row.unread_count for row in unread_rows),
        conversation_names=[row.name for row in unread_rows[:UNREAD_NAME_COUNT]],
    )


async def list_participants(
    uow: UnitOfWork, caller: Caller, access: ConversationAccess
) -> list[ConversationParticipant]:
    is_member_state = and_(
        ConversationState.conversation_id == access.conversation.id,
        ConversationState.user_id == User.id,
    )
    rows = await uow.session.execute(
        select(*PERSON_COLUMNS, Membership.role, READ_SEQUENCE.label("read_sequence"))
        .join(Membership, and_(Membership.user_id == User.id, Membership.org_id == caller.org_id))
        .outerjoin(ConversationState, is_member_state)
        .where(User.id.in_(access.member_ids))
        .order_by(User.sort_name, User.id)
    )
    return [
        ConversationParticipant(
            **dict(build_person(caller, row)),
            role=row.role,
            read_sequence=row.read_sequence,
            is_blockable=row.person_id != caller.user_id and can_block_role(caller, row.role),
        )
        for row in rows
    ]


async def list_direct_actions(
    uow: UnitOfWork, caller: Caller, members: list[ConversationParticipant]
) -> list[ConversationAction]:
    partner = next((member for member in members if member.id != caller.user_id), None)
    if partner is None:
        return []
    if await has_caller_blocked(uow, caller, partner.id):
        return [ConversationAction.UNBLOCK]
    return [ConversationAction.BLOCK] if partner.is_blockable else []


async def get_conversation_detail(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID
) -> ConversationDetail:
    access = await get_conversation_access(uow, caller, conversation_id)
    rows = await uow.session.execute(
        select_summaries(caller).where(Conversation.id == conversation_id)
    )
    (summary,) = await build_summaries(uow, caller, list(rows))
    members = await list_participants(uow, caller, access)
    if summary.kind is ConversationKind.DIRECT:
        allowed_actions = await list_direct_actions(uow, caller, members)
    else:
        allowed_actions = list_group_actions(caller, access)
    if caller.has_permission(Permission.MODERATE):
        allowed_actions.append(ConversationAction.DELETE_ANY_MESSAGE)
    return ConversationDetail(
        **dict(summary),
        external_id=access.conversation.external_id,
        owner_id=access.conversation.owner_id,
        members=members,
        contact_refusal=await find_contact_refusal(uow, caller, access),
        allowed_actions=allowed_actions,
    )
