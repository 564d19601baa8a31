from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import func, select

from rabiang.adapters.media import FeedKind, FeedTrack, MediaServerError, MediaSession
from rabiang.chat.access import require_member
from rabiang.core.errors import ConflictError
from rabiang.core.events import get_member_room
from rabiang.meetings.access import lock_visible_room, require_visible_meeting
from rabiang.meetings.assignment import open_media_session
from rabiang.meetings.calls import end_failed_call
from rabiang.meetings.connection import MeetingConnection, find_connection
from rabiang.meetings.errors import MeetingErrorCode
from rabiang.meetings.events import (
    CallRingingStopped,
    FeedOffer,
    MeetingGrant,
    MeetingJoin,
    MeetingReference,
    OwnStateChange,
    SdpAnswer,
    SubscriptionChange,
)
from rabiang.meetings.lessons import announce_lesson
from rabiang.meetings.models import MeetingStatus, Participant
from rabiang.meetings.room import Room
from rabiang.meetings.service import is_joinable
from rabiang.meetings.turn import issue_ice_servers
from rabiang.organisations.caller import Caller
from rabiang.organisations.client_events import ClientEvent, SocketRequest
from rabiang.organisations.permissions import Permission

MAX_PRESENT_COUNT = 80


@contextmanager
def convert_media_errors() -> Iterator[None]:
    try:
        yield
    except MediaServerError as error:
        raise ConflictError(
            MeetingErrorCode.MEDIA_UNAVAILABLE, f"the media server failed: code={error.code}"
        ) from error


async def get_connection(request: SocketRequest) -> MeetingConnection:
    connection = await find_connection(request.uow.runtime, request.socket_id)
    if connection is None:
        raise ConflictError(
            MeetingErrorCode.MEETING_NOT_JOINED, "this socket has joined no meeting"
        )
    return connection


async def lock_joined_room(request: SocketRequest, meeting_id: UUID) -> tuple[Room, Participant]:
    """Return the room that the caller is in on this very socket."""
    connection = await get_connection(request)
    room = await lock_visible_room(request.uow, request.caller, meeting_id)
    participant = room.participants.get(request.caller.user_id)
    if participant is None or participant.media_session_id != connection.media.session_id:
        raise ConflictError(
            MeetingErrorCode.MEETING_NOT_JOINED, f"this socket is not in meeting_id={meeting_id}"
        )
    return room, participant


async def get_or_add_participant(room: Room, caller: Caller) -> Participant:
    """Only a lesson is visible without a row: to an admin, or someone new to the class."""
    if caller.user_id not in room.participants:
        is_teacher = caller.has_permission(Permission.TEACH)
        participant = Participant(
            meeting_id=room.meeting.id,
            user_id=caller.user_id,
            is_host=is_teacher,
            is_presenter=is_teacher,
        )
        room.uow.session.add(participant)
        await room.uow.session.flush()
        await room.uow.session.refresh(participant)
        room.participants[caller.user_id] = participant
        room.display_names[caller.user_id] = caller.display_name
    return room.participants[caller.user_id]


def check_joinable(room: Room, caller: Caller) -> None:
    meeting = room.meeting
    if meeting.status is MeetingStatus.ENDED:
        raise ConflictError(MeetingErrorCode.MEETING_ENDED, f"meeting_id={meeting.id} has ended")
    if not is_joinable(meeting, caller, room.uow.now):
        raise ConflictError(MeetingErrorCode.MEETING_NOT_STARTED, f"start_at={meeting.start_at}")
    if sum(other.user_id != caller.user_id for other in room.list_present()) >= MAX_PRESENT_COUNT:
        raise ConflictError(
            MeetingErrorCode.MEETING_FULL,
            f"the room holds max_present_count={MAX_PRESENT_COUNT}",
            params={"maxCount": str(MAX_PRESENT_COUNT)},
        )


async def open_session_or_end_call(room: Room, connection: MeetingConnection) -> MediaSession:
    """A call that is still ringing ends when the media server fails. Any other room stays."""
    try:
        return await open_media_session(room, connection)
    except MediaServerError as error:
        if room.meeting.conversation_id is None or room.is_answered():
            raise
        # Releases the room's lock.
        await room.uow.session.rollback()
        await end_failed_call(room.uow.runtime, connection.meeting_id)
        raise ConflictError(
            MeetingErrorCode.CALL_FAILED, f"the media server failed: code={error.code}"
        ) from error


async def join_meeting(request: SocketRequest, join: MeetingJoin) -> MeetingGrant:
    uow, caller = request.uow, request.caller
    room = await lock_visible_room(uow, caller, join.meeting_id)
    # The locking statement's snapshot misses a removal that committed while it waited for the lock.
    await require_visible_meeting(uow, caller, join.meeting_id)
    check_joinable(room, caller)
    if conversation_id := room.meeting.conversation_id:
        # Refuses someone who was removed from the group after its call began.
        await require_member(uow, caller, conversation_id)
    participant = await get_or_add_participant(room, caller)
    connection = MeetingConnection(uow.runtime, request.socket_id, join.meeting_id, caller.user_id)
    with convert_media_errors():
        connection.media = await open_session_or_end_call(room, connection)
    replaced_session_id = participant.media_session_id
    participant.media_session_id = connection.media.session_id
    participant.last_seen_at = await uow.session.scalar(select(func.now()))
    if room.meeting.conversation_id and not room.is_answered():
        # A call's duration leaves out the ringing.
        room.meeting.live_since = uow.now
    if room.meeting.class_id and not room.has_host_joined():
        await announce_lesson(room, room.meeting.class_id)
    participant.first_joined_at = participant.first_joined_at or uow.now
    participant.camera_feed_id = participant.screen_feed_id = None
    participant.is_muted = join.is_muted
    participant.is_camera_on = join.is_camera_on
    if room.meeting.status is MeetingStatus.SCHEDULED:
        room.set_status(MeetingStatus.LIVE)
    uow.run_after_commit(connection.attach_to_socket)
    state = room.broadcast_state()
    if replaced_session_id:
        room.queue_media_request(room.media_server.destroy_session, replaced_session_id)
    if room.meeting.conversation_id:
        own_room = get_member_room(caller.org_id, caller.user_id)
        uow.emit_event(CallRingingStopped(meeting_id=join.meeting_id), [own_room])
    return MeetingGrant(
        media_session_id=connection.media.session_id,
        ice_servers=issue_ice_servers(uow.runtime.settings, caller.user_id, uow.now),
        state=state,
    )


async def publish_feed(request: SocketRequest, offer: FeedOffer) -> SdpAnswer:
    room, participant = await lock_joined_room(request, offer.meeting_id)
    if offer.kind is FeedKind.SCREEN:
        if not participant.is_presenter:
            raise ConflictError(MeetingErrorCode.PRESENTER_REQUIRED, "is_presenter=False")
        if any(other.screen_feed_id for other in room.list_present() if other is not participant):
            raise ConflictError(MeetingErrorCode.SCREEN_ALREADY_SHARED, "another screen is shared")
    # Nothing was written. Release the room's lock before the media server negotiates.
    await request.uow.session.rollback()
    with convert_media_errors():
        media = (await get_connection(request)).media
        return SdpAnswer(sdp=await media.publish_feed(offer.kind, offer.sdp))


async def subscribe_to_tracks(request: SocketRequest, change: SubscriptionChange) -> None:
    """The media session reaches only its own room, and is destroyed when its owner is removed."""
    tracks = [FeedTrack(track.feed_id, track.mid) for track in change.tracks]
    await request.uow.session.rollback()
    with convert_media_errors():
        await (await get_connection(request)).media.set_subscriptions(tracks, change.layer)


async def answer_offer(request: SocketRequest, answer: SdpAnswer) -> None:
    await request.uow.session.rollback()
    with convert_media_errors():
        await (await get_connection(request)).media.accept_answer(answer.sdp)


async def update_own_state(request: SocketRequest, change: OwnStateChange) -> None:
    room, participant = await lock_joined_room(request, change.meeting_id)
    if change.is_muted is not None:
        room.set_muted(participant, change.is_muted)
    if change.is_camera_on is not None:
        participant.is_camera_on = change.is_camera_on
    if change.is_hand_raised is not None:
        participant.is_hand_raised = change.is_hand_raised
    room.broadcast_state()


async def stop_sharing(request: SocketRequest, reference: MeetingReference) -> None:
    room, participant = await lock_joined_room(request, reference.meeting_id)
    room.stop_screen_share(participant)
    room.broadcast_state()


async def leave_meeting(request: SocketRequest, reference: MeetingReference) -> None:
    room, participant = await lock_joined_room(request, reference.meeting_id)
    await room.remove_from_room(participant)


CLIENT_EVENTS = [
    ClientEvent("meeting:join", MeetingJoin, MeetingGrant, join_meeting),
    ClientEvent("meeting:publish", FeedOffer, SdpAnswer, publish_feed),
    ClientEvent("meeting:subscribe", SubscriptionChange, None, subscribe_to_tracks),
    ClientEvent("meeting:answer", SdpAnswer, None, answer_offer),
    ClientEvent("meeting:update", OwnStateChange, None, update_own_state),
    ClientEvent("meeting:stopSharing", MeetingReference, None, stop_sharing),
    ClientEvent("meeting:leave", MeetingReference, None, leave_meeting),
]
