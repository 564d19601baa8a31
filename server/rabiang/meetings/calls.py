"""Calls from a conversation: ringing, busy and decline. The room itself is an ordinary meeting."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rabiang.chat.access import get_conversation_access, require_contact_allowed
from rabiang.chat.models import Conversation, ConversationKind
from rabiang.chat.push import push_to_conversation
from rabiang.chat.sending import post_call_entry
from rabiang.core.events import get_member_room
from rabiang.core.runtime import Runtime
from rabiang.core.unit_of_work import UnitOfWork, open_unit_of_work
from rabiang.meetings.access import lock_visible_room
from rabiang.meetings.events import CallRinging, CallRingingStopped
from rabiang.meetings.models import Meeting, MeetingKind, MeetingStatus, Participant
from rabiang.meetings.notices import build_call_notice
from rabiang.meetings.room import lock_room
from rabiang.meetings.schemas import CallOutcome
from rabiang.meetings.service import add_meeting
from rabiang.organisations.caller import Caller

RING_DURATION = timedelta(seconds=45)


async def list_busy_user_ids(uow: UnitOfWork, user_ids: set[UUID]) -> set[UUID]:
    statement = select(Participant.user_id).where(
        Participant.user_id.in_(user_ids), Participant.last_seen_at.is_not(None)
    )
    return set(await uow.session.scalars(statement))


async def enter_live_call(
    uow: UnitOfWork, caller: Caller, conversation: Conversation
) -> UUID | None:
    """Return the conversation's live call, which a member added since it began may also join."""
    meeting_id = await uow.session.scalar(
        select(Meeting.id).where(
            Meeting.conversation_id == conversation.id, Meeting.status == MeetingStatus.LIVE
        )
    )
    if meeting_id and not await uow.session.get(Participant, (meeting_id, caller.user_id)):
        uow.session.add(Participant(meeting_id=meeting_id, user_id=caller.user_id))
    return meeting_id


async def start_call(
    uow: UnitOfWork, caller: Caller, conversation_id: UUID, is_video: bool
) -> CallOutcome:
    access = await get_conversation_access(uow, caller, conversation_id, lock=True)
    await require_contact_allowed(uow, caller, access)
    conversation = access.conversation
    if meeting_id := await enter_live_call(uow, caller, conversation):
        return CallOutcome(meeting_id=meeting_id)
    is_direct = conversation.kind is ConversationKind.DIRECT
    callee_ids = set(access.list_other_ids(caller.user_id))
    free_ids = callee_ids - await list_busy_user_ids(uow, callee_ids)
    if is_direct and not free_ids:
        await post_call_entry(
            uow, caller.org_id, conversation_id, caller.user_id, is_video=is_video, is_missed=True
        )
        return CallOutcome(meeting_id=None)
    meeting = Meeting(
        org_id=caller.org_id,
        host_id=caller.user_id,
        kind=MeetingKind.DIRECT_CALL if is_direct else MeetingKind.GROUP_CALL,
        title=conversation.name or "",
        status=MeetingStatus.LIVE,
        is_video=is_video,
        conversation_id=conversation_id,
        start_at=uow.now,
    )
    await add_meeting(
        uow,
        caller,
        meeting,
        set() if is_direct else {caller.user_id},
        callee_ids | {caller.user_id},
    )
    ringing = CallRinging(
        meeting_id=meeting.id,
        caller_name=caller.display_name,
        group_name=conversation.name,
        is_video=is_video,
        ring_seconds=RING_DURATION.seconds,
    )
    uow.emit_event(ringing, (get_member_room(caller.org_id, user_id) for user_id in free_ids))
    notice = build_call_notice(meeting, caller.display_name)
    await push_to_conversation(uow, caller, replace(access, member_ids=list(free_ids)), notice)
    return CallOutcome(meeting_id=meeting.id)


async def end_failed_call(runtime: Runtime, meeting_id: UUID) -> None:
    """End an unanswered call in its own transaction, because the failed join rolls back."""
    async with open_unit_of_work(runtime) as uow:
        room = await lock_room(uow, Meeting.id == meeting_id)
        if room and not room.is_answered():
            room.has_failed = True
            await room.end_meeting()


async def decline_call(uow: UnitOfWork, caller: Caller, meeting_id: UUID) -> None:
    """Stop the ringing. The person who started the call cancels it this way before they join."""
    room = await lock_visible_room(uow, caller, meeting_id)
    own_room = get_member_room(caller.org_id, caller.user_id)
    uow.emit_event(CallRingingStopped(meeting_id=meeting_id), [own_room])
    meeting = room.meeting
    is_cancelled = meeting.kind is MeetingKind.GROUP_CALL and meeting.host_id == caller.user_id
    if (meeting.kind is MeetingKind.DIRECT_CALL or is_cancelled) and not room.is_answered():
        await room.end_meeting()
