from datetime import timedelta

from sqlalchemy import bindparam, select, update

from rabiang.accounts.models import SocketConnection
from rabiang.chat.access import (
    IS_OWN_CONVERSATION,
    get_conversation_access,
    require_contact_allowed,
)
from rabiang.chat.models import Conversation, ConversationKind, ConversationMember
from rabiang.chat.schemas import (
    ChatMessage,
    ChatMessageSend,
    MemberTyping,
    OnlinePartners,
    PartnerArrived,
    PresenceSignal,
    TypingSignal,
)
from rabiang.chat.sending import send_message
from rabiang.core.events import get_member_room
from rabiang.moderation.blocks import BLOCKED_IDS
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.client_events import ClientEvent, SocketRequest

# The app sends `presence` every 30 seconds while it is in the foreground.
PRESENCE_TIMEOUT = timedelta(seconds=75)

PARTNER_IDS = (
    select(ConversationMember.user_id)
    .join(Conversation, Conversation.id == ConversationMember.conversation_id)
    .where(
        IS_OWN_CONVERSATION,
        Conversation.kind == ConversationKind.DIRECT,
        ConversationMember.user_id != BoundCaller.user_id,
        ConversationMember.user_id.not_in(BLOCKED_IDS),
    )
)
SELECT_ONLINE_PARTNER_IDS = (
    select(SocketConnection.user_id)
    .where(
        SocketConnection.user_id.in_(PARTNER_IDS),
        SocketConnection.org_id == BoundCaller.org_id,
        SocketConnection.last_seen_at > bindparam("cutoff"),
    )
    .distinct()
)
RECORD_HEARTBEAT = (
    update(SocketConnection)
    .where(SocketConnection.socket_id == bindparam("caller_socket_id"))
    .values(last_seen_at=bindparam("now"))
)


async def handle_message_send(request: SocketRequest, payload: ChatMessageSend) -> ChatMessage:
    return await send_message(request.uow, request.caller, payload)


async def handle_typing(request: SocketRequest, payload: TypingSignal) -> None:
    uow, caller = request.uow, request.caller
    access = await get_conversation_access(uow, caller, payload.conversation_id)
    await require_contact_allowed(uow, caller, access)
    event = MemberTyping(
        conversation_id=payload.conversation_id,
        user_id=caller.user_id,
        display_name=caller.display_name,
    )
    other_ids = access.list_other_ids(caller.user_id)
    uow.emit_event(event, [get_member_room(caller.org_id, user_id) for user_id in other_ids])


async def handle_presence(request: SocketRequest, payload: PresenceSignal) -> OnlinePartners:
    """Record the heartbeat, and return the online partners of the caller's direct conversations."""
    uow, caller = request.uow, request.caller
    connection = await uow.session.connection()
    await connection.execute(
        RECORD_HEARTBEAT, {"caller_socket_id": request.socket_id, "now": uow.now}
    )
    parameters = {**get_caller_parameters(caller), "cutoff": uow.now - PRESENCE_TIMEOUT}
    online_ids = list(await connection.scalars(SELECT_ONLINE_PARTNER_IDS, parameters))
    if payload.is_arrival:
        rooms = [get_member_room(caller.org_id, user_id) for user_id in online_ids]
        uow.emit_event(PartnerArrived(user_id=caller.user_id), rooms)
    return OnlinePartners(user_ids=online_ids)


CLIENT_EVENTS = [
    ClientEvent("message:send", ChatMessageSend, ChatMessage, handle_message_send),
    ClientEvent("typing", TypingSignal, None, handle_typing),
    ClientEvent("presence", PresenceSignal, OnlinePartners, handle_presence),
]
