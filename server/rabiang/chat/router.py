from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.chat import groups, history, read_state, removal, summaries
from rabiang.chat.access import ConversationId
from rabiang.chat.schemas import (
    ChatMessage,
    ChatMessageQuery,
    ConversationCreate,
    ConversationDetail,
    ConversationMembersAdd,
    ConversationMute,
    ConversationQuery,
    ConversationReadMark,
    ConversationRename,
    ConversationSummary,
    UnreadChatSummary,
)
from rabiang.classes.access import ClassId
from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.moderation.schemas import ModerationReportCreate
from rabiang.organisations.caller import RequestCaller
from rabiang.organisations.models import Role

MessageId = Annotated[UUID, Path(alias="messageId")]

router = APIRouter(prefix="/orgs/{orgId}", tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[ConversationQuery, Query()]
) -> Page[ConversationSummary]:
    return await summaries.list_conversations(uow, caller, query)


@router.post("/conversations", status_code=201)
async def create_conversation(
    uow: RequestUnitOfWork, caller: RequestCaller, body: ConversationCreate
) -> ConversationDetail:
    conversation_id = await groups.create_conversation(uow, caller, body)
    return await summaries.get_conversation_detail(uow, caller, conversation_id)


@router.put("/classes/{classId}/conversation")
async def open_class_conversation(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> ConversationDetail:
    conversation_id = await groups.open_class_conversation(uow, caller, class_id)
    return await summaries.get_conversation_detail(uow, caller, conversation_id)


@router.get("/chat-contact-roles")
async def list_chat_contact_roles(uow: RequestUnitOfWork, caller: RequestCaller) -> list[Role]:
    """The roles of the members with whom the caller may start a chat."""
    return await groups.list_contact_roles(uow, caller)


@router.get("/unread-chats")
async def get_unread_chats(uow: RequestUnitOfWork, caller: RequestCaller) -> UnreadChatSummary:
    return await summaries.get_unread_summary(uow, caller)


@router.get("/conversations/{conversationId}")
async def get_conversation(
    uow: RequestUnitOfWork, caller: RequestCaller, conversation_id: ConversationId
) -> ConversationDetail:
    return await summaries.get_conversation_detail(uow, caller, conversation_id)


@router.put("/conversations/{conversationId}/name", status_code=204)
async def rename_conversation(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    conversation_id: ConversationId,
    body: ConversationRename,
) -> None:
    await groups.rename_group(uow, caller, conversation_id, body.name)


@router.post("/conversations/{conversationId}/members", status_code=204)
async def add_conversation_members(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    conversation_id: ConversationId,
    body: ConversationMembersAdd,
) -> None:
    await groups.add_members(uow, caller, conversation_id, body.user_ids)


@router.delete("/conversations/{conversationId}/members/{userId}", status_code=204)
async def remove_conversation_member(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    conversation_id: ConversationId,
    user_id: Annotated[UUID, Path(alias="userId")],
) -> None:
    await groups.remove_member(uow, caller, conversation_id, user_id)


@router.put("/conversations/{conversationId}/mute", status_code=204)
async def mute_conversation(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    conversation_id: ConversationId,
    body: ConversationMute,
) -> None:
    await read_state.set_muted(uow, caller, conversation_id, body.is_muted)


@router.put("/conversations/{conversationId}/read", status_code=204)
async def mark_conversation_read(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    conversation_id: ConversationId,
    body: ConversationReadMark,
) -> None:
    await read_state.mark_read(uow, caller, conversation_id, body.sequence)


@router.get("/conversations/{conversationId}/messages")
async def list_chat_messages(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    conversation_id: ConversationId,
    query: Annotated[ChatMessageQuery, Query()],
) -> Page[ChatMessage]:
    return await history.list_messages(uow, caller, conversation_id, query)


@router.delete("/messages/{messageId}", status_code=204)
async def delete_chat_message(
    uow: RequestUnitOfWork, caller: RequestCaller, message_id: MessageId
) -> None:
    await removal.delete_message(uow, caller, message_id)


@router.post("/messages/{messageId}/reports", status_code=204)
async def report_chat_message(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    message_id: MessageId,
    body: ModerationReportCreate,
) -> None:
    await removal.report_message(uow, caller, message_id, body.reason)
