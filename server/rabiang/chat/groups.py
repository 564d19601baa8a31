"""Creating conversations and changing a group's name and members."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from rabiang.chat.access import ConversationAccess, find_conversation, get_conversation_access
from rabiang.chat.errors import ChatErrorCode
from rabiang.chat.models import ChatMessageKind, Conversation, ConversationKind, ConversationMember
from rabiang.chat.read_state import save_read_sequence
from rabiang.chat.schemas import (
    MAX_GROUP_SIZE,
    ConversationAction,
    ConversationChanged,
    ConversationCreate,
)
from rabiang.chat.sending import post_group_change
from rabiang.classes.access import get_class_access
from rabiang.core.errors import ConflictError, InvalidInputError
from rabiang.core.events import get_member_room
from rabiang.core.text import fold_for_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.moderation.blocks import require_unblocked
from rabiang.moderation.student_settings import can_students_chat, load_student_levels
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role
from rabiang.organisations.people import require_active_members
from rabiang.organisations.permissions import Permission


def list_group_actions(caller: Caller, access: ConversationAccess) -> list[ConversationAction]:
    conversation = access.conversation
    if conversation.kind is ConversationKind.DIRECT or conversation.class_id:
        return []
    actions = [ConversationAction.RENAME, ConversationAction.ADD_MEMBERS, ConversationAction.LEAVE]
    is_ownerless = conversation.owner_id not in access.member_ids
    if (
        conversation.owner_id == caller.user_id
        or caller.has_permission(Permission.MODERATE)
        or (is_ownerless and caller.role is not Role.STUDENT)
    ):
        actions.append(ConversationAction.REMOVE_MEMBERS)
    return actions


async def lock_group(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, action: ConversationAction
) -> ConversationAccess:
    access = await get_conversation_access(uow, caller, conversation_id, lock=True)
    if action not in list_group_actions(caller, access):
        raise ConflictError(
            ChatErrorCode.CHAT_ACTION_UNAVAILABLE,
            f"action={action} is not allowed in conversation_id={conversation_id}",
        )
    return access


def announce_change(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, user_ids: set[UUID]
) -> None:
    rooms = [get_member_room(caller.org_id, user_id) for user_id in user_ids]
    uow.emit_event(ConversationChanged(conversation_id=conversation_id), rooms)


async def list_contact_roles(uow: UnitOfWork, caller: Caller) -> list[Role]:
    if caller.role is Role.STUDENT and not await can_students_chat(
        uow, caller.org_id, [caller.user_id]
    ):
        return [role for role in Role if role is not Role.STUDENT]
    return list(Role)


async def require_invitable(uow: UnitOfWork, caller: Caller, user_ids: set[UUID]) -> None:
    await require_active_members(uow, caller.org_id, user_ids)
    await require_unblocked(uow, caller, user_ids)
    if caller.role is not Role.STUDENT:
        return
    includes_student = bool(await load_student_levels(uow, caller.org_id, user_ids))
    all_ids = {caller.user_id, *user_ids}
    if includes_student and not await can_students_chat(uow, caller.org_id, all_ids):
        raise ConflictError(
            ChatErrorCode.STUDENT_CHAT_DISABLED, "the school turned off chats between students"
        )


async def insert_members(uow: UnitOfWork, conversation_id: UUID, user_ids: set[UUID]) -> None:
    await uow.session.execute(
        insert(ConversationMember).on_conflict_do_nothing(),
        [
            {"conversation_id": conversation_id, "user_id": user_id, "joined_at": uow.now}
            for user_id in user_ids
        ],
    )


def require_group_capacity(member_count: int) -> None:
    if member_count > MAX_GROUP_SIZE:
        raise ConflictError(
            ChatErrorCode.CHAT_GROUP_FULL,
            f"member_count={member_count} exceeds {MAX_GROUP_SIZE}",
            params={"max": str(MAX_GROUP_SIZE)},
        )


async def open_direct_conversation(uow: UnitOfWork, caller: Caller, partner_id: UUID) -> UUID:
    member_ids = {caller.user_id, partner_id}
    pair_key = ":".join(sorted(map(str, member_ids)))
    select_id = select(Conversation.id).filter_by(org_id=caller.org_id, pair_key=pair_key)
    if existing_id := await uow.session.scalar(select_id):
        return existing_id
    await require_invitable(uow, caller, {partner_id})
    await uow.session.execute(
        insert(Conversation)
        .values(
            org_id=caller.org_id,
            kind=ConversationKind.DIRECT,
            pair_key=pair_key,
            last_activity_at=uow.now,
        )
        .on_conflict_do_nothing()
    )
    conversation_id = (await uow.session.scalars(select_id)).one()
    await insert_members(uow, conversation_id, member_ids)
    return conversation_id


async def create_conversation(uow: UnitOfWork, caller: Caller, request: ConversationCreate) -> UUID:
    other_ids = set(request.member_ids) - {caller.user_id}
    if not other_ids:
        raise InvalidInputError(
            ChatErrorCode.CHAT_MEMBER_REQUIRED,
            "member_ids holds only the caller",
            field="memberIds",
        )
    if request.name is None:
        if len(other_ids) == 1:
            return await open_direct_conversation(uow, caller, other_ids.pop())
        raise InvalidInputError(
            ChatErrorCode.CHAT_GROUP_NAME_REQUIRED, "name is required for a group", field="name"
        )
    member_ids = {caller.user_id, *other_ids}
    require_group_capacity(len(member_ids))
    await require_invitable(uow, caller, other_ids)
    inserted_id = await uow.session.scalar(
        insert(Conversation)
        .values(
            id=request.id,
            org_id=caller.org_id,
            kind=ConversationKind.GROUP,
            name=request.name,
            search_name=fold_for_search(request.name),
            owner_id=caller.user_id,
            last_activity_at=uow.now,
        )
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if inserted_id:
        await insert_members(uow, request.id, member_ids)
        announce_change(uow, caller, request.id, member_ids)
    return request.id


async def open_class_conversation(uow: UnitOfWork, caller: Caller, class_id: UUID) -> UUID:
    school_class = (await get_class_access(uow, caller, class_id)).school_class
    names = {"name": school_class.name, "search_name": fold_for_search(school_class.name)}
    result = await uow.session.scalars(
        insert(Conversation)
        .values(
            **names,
            org_id=caller.org_id,
            kind=ConversationKind.GROUP,
            class_id=class_id,
            last_activity_at=uow.now,
        )
        .on_conflict_do_update(index_elements=[Conversation.class_id], set_=names)
        .returning(Conversation.id)
    )
    conversation_id = result.one()
    access = await find_conversation(uow, caller.org_id, conversation_id)
    if access is None or caller.user_id not in access.member_ids:
        raise ConflictError(
            ChatErrorCode.CLASS_CHAT_MEMBERS_ONLY, f"the caller is not in class_id={class_id}"
        )
    return conversation_id


async def rename_class_conversation(uow: UnitOfWork, class_id: UUID, name: str) -> None:
    await uow.session.execute(
        update(Conversation)
        .filter_by(class_id=class_id)
        .values(name=name, search_name=fold_for_search(name))
    )


async def rename_group(uow: UnitOfWork, caller: Caller, conversation_id: UUID, name: str) -> None:
    access = await lock_group(uow, caller, conversation_id, ConversationAction.RENAME)
    if name == access.conversation.name:
        return
    await post_group_change(uow, caller, access, ChatMessageKind.RENAMED, new_name=name)
    access.conversation.name = name
    access.conversation.search_name = fold_for_search(name)
    announce_change(uow, caller, conversation_id, set(access.member_ids))


async def add_members(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, user_ids: list[UUID]
) -> None:
    """New members can read the whole history, and none of it counts as unread."""
    access = await lock_group(uow, caller, conversation_id, ConversationAction.ADD_MEMBERS)
    new_ids = set(user_ids) - set(access.member_ids)
    if not new_ids:
        return
    require_group_capacity(len(access.member_ids) + len(new_ids))
    await require_invitable(uow, caller, new_ids)
    await insert_members(uow, conversation_id, new_ids)
    await save_read_sequence(uow, conversation_id, new_ids, access.conversation.last_sequence)
    access = replace(access, member_ids=[*access.member_ids, *new_ids])
    await post_group_change(uow, caller, access, ChatMessageKind.ADDED, subject_ids=list(new_ids))
    announce_change(uow, caller, conversation_id, set(access.member_ids))


async def remove_member(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, user_id: UUID
) -> None:
    """Remove `user_id`, or leave. If that is the owner, the earliest member becomes the owner."""
    is_leaving = user_id == caller.user_id
    action = ConversationAction.LEAVE if is_leaving else ConversationAction.REMOVE_MEMBERS
    access = await lock_group(uow, caller, conversation_id, action)
    await uow.session.execute(
        delete(ConversationMember).filter_by(conversation_id=conversation_id, user_id=user_id)
    )
    remaining_access = replace(access, member_ids=access.list_other_ids(user_id))
    if user_id in access.member_ids:
        kind = ChatMessageKind.LEFT if is_leaving else ChatMessageKind.REMOVED
        await post_group_change(uow, caller, remaining_access, kind, subject_ids=[user_id])
    if access.conversation.owner_id == user_id:
        access.conversation.owner_id = await uow.session.scalar(
            select(ConversationMember.user_id)
            .where(
                ConversationMember.conversation_id == conversation_id,
                ConversationMember.user_id.in_(access.member_ids),
            )
            .order_by(ConversationMember.joined_at, ConversationMember.user_id)
            .limit(1)
        )
    announce_change(uow, caller, conversation_id, set(access.member_ids))
