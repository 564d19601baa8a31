from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import and_, bindparam, cast, func, or_, select, union_all

from rabiang.chat.errors import ChatErrorCode
from rabiang.chat.models import Conversation, ConversationKind, ConversationMember
from rabiang.classes.models import ClassMember, ClassRole
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.events import get_member_room
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.blocks import is_any_blocked
from rabiang.moderation.errors import ModerationErrorCode
from rabiang.moderation.student_settings import can_students_chat
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role

ConversationId = Annotated[UUID, Path(alias="conversationId")]

# (conversation_id, user_id, class_role) of added members and of the members of a class's group.
PARTICIPANTS = union_all(
    select(
        ConversationMember.conversation_id,
        ConversationMember.user_id,
        cast(None, ClassMember.role.type).label("class_role"),
    ),
    select(Conversation.id, ClassMember.user_id, ClassMember.role).join(
        ClassMember, ClassMember.class_id == Conversation.class_id
    ),
).subquery("participants")

# As in `classes.access`, the class role must match the organisation role.
IS_ACTIVE_PARTICIPANT = and_(
    Membership.user_id == PARTICIPANTS.c.user_id,
    Membership.status == MembershipStatus.ACTIVE,
    or_(
        PARTICIPANTS.c.class_role.is_(None),
        (PARTICIPANTS.c.class_role == ClassRole.TEACHER)
        == or_(Membership.role == Role.TEACHER, Membership.role == Role.ADMIN),
    ),
)

OWN_CONVERSATION_IDS = (
    select(PARTICIPANTS.c.conversation_id)
    .join(Membership, IS_ACTIVE_PARTICIPANT)
    .where(Membership.org_id == BoundCaller.org_id, PARTICIPANTS.c.user_id == BoundCaller.user_id)
)
IS_OWN_CONVERSATION = and_(
    Conversation.org_id == BoundCaller.org_id, Conversation.id.in_(OWN_CONVERSATION_IDS)
)
SELECT_OWN_CONVERSATION_ID = select(Conversation.id).where(
    Conversation.id == bindparam("conversation_id"), IS_OWN_CONVERSATION
)

MEMBER_SUMMARY = (
    select(
        func.array_agg(Membership.user_id).label("member_ids"),
        func.bool_or(Membership.role != Role.STUDENT).label("has_staff"),
    )
    .join_from(PARTICIPANTS, Membership, IS_ACTIVE_PARTICIPANT)
    .where(
        PARTICIPANTS.c.conversation_id == bindparam("conversation_id"),
        Membership.org_id == BoundCaller.org_id,
    )
    .subquery("member_summary")
)
# Built once, because every message and typing event runs it.
SELECT_CONVERSATION = (
    select(Conversation, MEMBER_SUMMARY)
    .join(MEMBER_SUMMARY, MEMBER_SUMMARY.c.member_ids.is_not(None))
    .where(
        Conversation.id == bindparam("conversation_id"), Conversation.org_id == BoundCaller.org_id
    )
)
LOCK_CONVERSATION = SELECT_CONVERSATION.with_for_update(of=Conversation, key_share=True)


@dataclass(frozen=True, slots=True)
class ConversationAccess:
    conversation: Conversation
    # The members who are active in the organisation.
    member_ids: list[UUID]
    has_staff: bool

    def list_other_ids(self, user_id: UUID) -> list[UUID]:
        return [member_id for member_id in self.member_ids if member_id != user_id]

    def list_rooms(self) -> list[str]:
        """Member rooms are resolved for each event, so that a removal takes effect at once."""
        return [get_member_room(self.conversation.org_id, user_id) for user_id in self.member_ids]


async def find_conversation(
    uow: UnitOfWork, org_id: UUID, conversation_id: UUID, *, lock: bool = False
) -> ConversationAccess | None:
    """Load a conversation that has an active member, without checking who asks."""
    parameters = {"conversation_id": conversation_id, "caller_org_id": org_id}
    result = await uow.session.execute(
        LOCK_CONVERSATION if lock else SELECT_CONVERSATION,
        parameters,
        execution_options={"populate_existing": True},
    )
    row = result.one_or_none()
    return ConversationAccess(row.Conversation, row.member_ids, row.has_staff) if row else None


async def get_conversation_access(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, *, lock: bool = False
) -> ConversationAccess:
    """Return a conversation that `caller` belongs to. The admin role grants no other."""
    access = await find_conversation(uow, caller.org_id, conversation_id, lock=lock)
    if access is None or caller.user_id not in access.member_ids:
        raise NotFoundError(f"conversation_id={conversation_id} not found")
    return access


async def require_member(uow: UnitOfWork, caller: Caller, conversation_id: UUID) -> None:
    """The check of `get_conversation_access`, without loading the other members."""
    parameters = {**get_caller_parameters(caller), "conversation_id": conversation_id}
    if await uow.session.scalar(SELECT_OWN_CONVERSATION_ID, parameters) is None:
        raise NotFoundError(f"conversation_id={conversation_id} not found")


async def find_contact_refusal(
    uow: UnitOfWork, caller: Caller, access: ConversationAccess
) -> ChatErrorCode | ModerationErrorCode | None:
    if access.conversation.kind is ConversationKind.DIRECT:
        partner_ids = access.list_other_ids(caller.user_id)
        if not partner_ids:
            return ChatErrorCode.CHAT_PARTNER_LEFT
        if await is_any_blocked(uow, caller, partner_ids):
            return ModerationErrorCode.CONTACT_BLOCKED
    if not access.has_staff and not await can_students_chat(uow, caller.org_id, access.member_ids):
        return ChatErrorCode.STUDENT_CHAT_DISABLED
    return None


async def require_contact_allowed(
    uow: UnitOfWork, caller: Caller, access: ConversationAccess
) -> None:
    """Refuse a message or call that a block or the school's student settings forbid."""
    if code := await find_contact_refusal(uow, caller, access):
        raise ConflictError(
            code, f"the caller cannot contact conversation_id={access.conversation.id}"
        )
