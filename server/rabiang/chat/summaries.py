"""The chats list, a conversation's details and the unread summary."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, func, or_, select

from rabiang.accounts.models import User
from rabiang.chat.access import (
    IS_OWN_CONVERSATION,
    ConversationAccess,
    find_contact_refusal,
    get_conversation_access,
)
from rabiang.chat.groups import list_group_actions
from rabiang.chat.history import load_previews
from rabiang.chat.models import (
    CONTENT_KINDS,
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
from rabiang.core.pagination import AnyRow, Page, PagedStatement
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.blocks import can_block_role, has_caller_blocked
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission

# Bounds the cost of a count, however long the unread history is.
MAX_UNREAD_COUNT = 100
UNREAD_NAME_COUNT = 3

READ_SEQUENCE = func.coalesce(ConversationState.read_sequence, 0)
UNREAD_MESSAGES = (
    select(Message.sequence)
    .where(
        Message.conversation_id == Conversation.id,
        Message.sequence > READ_SEQUENCE,
        Message.sender_id != BoundCaller.user_id,
        or_(Message.kind.in_(CONTENT_KINDS), Message.is_missed),
    )
    .order_by(Message.sequence.desc())
    .limit(MAX_UNREAD_COUNT)
    .correlate(Conversation, ConversationState)
    .subquery()
)
IS_OWN_STATE = and_(
    ConversationState.conversation_id == Conversation.id,
    ConversationState.user_id == BoundCaller.user_id,
)
IS_PARTNER = and_(
    Conversation.kind == ConversationKind.DIRECT,
    ConversationMember.conversation_id == Conversation.id,
    ConversationMember.user_id != BoundCaller.user_id,
)
SELECT_SUMMARIES = (
    select(
        Conversation.id,
        Conversation.kind,
        Conversation.last_sequence,
        Conversation.last_activity_at,
        func.coalesce(SchoolClass.name, Conversation.name, User.display_name).label("name"),
        SchoolClass.learning_area,
        func.coalesce(ConversationState.is_muted, False).label("is_muted"),
        select(func.count()).select_from(UNREAD_MESSAGES).label("unread_count"),
        *PERSON_COLUMNS,
    )
    .select_from(Conversation)
    .outerjoin(ConversationState, IS_OWN_STATE)
    .outerjoin(SchoolClass, SchoolClass.id == Conversation.class_id)
    .outerjoin(ConversationMember, IS_PARTNER)
    .outerjoin(User, User.id == ConversationMember.user_id)
    .where(IS_OWN_CONVERSATION)
)
SELECT_SUMMARY = SELECT_SUMMARIES.where(Conversation.id == bindparam("conversation_id"))
SEARCH_NAME = func.coalesce(Conversation.search_name, User.search_name)
SUMMARY_PAGES = PagedStatement(
    SELECT_SUMMARIES.where(
        or_(Conversation.kind == ConversationKind.GROUP, Conversation.last_sequence > 0),
        func.strpos(SEARCH_NAME, bindparam("search")) > 0,
    ),
    [Conversation.last_activity_at, Conversation.id],
    descending=True,
)
SELECT_UNREAD_SUMMARIES = SELECT_SUMMARIES.where(
    Conversation.last_sequence > READ_SEQUENCE, ConversationState.is_muted.is_not(True)
).order_by(Conversation.last_activity_at.desc())
IS_MEMBER_STATE = and_(
    ConversationState.conversation_id == bindparam("conversation_id"),
    ConversationState.user_id == User.id,
)
SELECT_PARTICIPANTS = (
    select(*PERSON_COLUMNS, Membership.role, READ_SEQUENCE.label("read_sequence"))
    .join(Membership, and_(Membership.user_id == User.id, Membership.org_id == BoundCaller.org_id))
    .outerjoin(ConversationState, IS_MEMBER_STATE)
    .where(User.id.in_(bindparam("member_ids", expanding=True)))
    .order_by(User.sort_name, User.id)
)


async def build_summaries(
    uow: UnitOfWork, caller: Caller, rows: Sequence[AnyRow]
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
    rows, next_cursor = await SUMMARY_PAGES.fetch_page(
        uow.session, query, **get_caller_parameters(caller), search=fold_for_search(query.search)
    )
    return Page(items=await build_summaries(uow, caller, rows), next_cursor=next_cursor)


async def get_unread_summary(uow: UnitOfWork, caller: Caller) -> UnreadChatSummary:
    """Runs one statement."""
    rows = await uow.session.execute(SELECT_UNREAD_SUMMARIES, get_caller_parameters(caller))
    unread_rows = [row for row in rows if row.unread_count]
    return UnreadChatSummary(
        count=sum(row.unread_count for row in unread_rows),
        conversation_names=[row.name for row in unread_rows[:UNREAD_NAME_COUNT]],
    )


async def list_participants(
    uow: UnitOfWork, caller: Caller, access: ConversationAccess
) -> list[ConversationParticipant]:
    parameters = {
        **get_caller_parameters(caller),
        "conversation_id": access.conversation.id,
        "member_ids": access.member_ids,
    }
    rows = await uow.session.execute(SELECT_PARTICIPANTS, parameters)
    return [
        ConversationParticipant(
            **vars(build_person(caller, row)),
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
        SELECT_SUMMARY, {**get_caller_parameters(caller), "conversation_id": conversation_id}
    )
    (summary,) = await build_summaries(uow, caller, rows.all())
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
