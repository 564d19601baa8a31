"""A meeting and its participants under a row lock, and changes that the media server follows."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, select

from rabiang.accounts.models import User
from rabiang.adapters.media import MediaRoom, MediaServer
from rabiang.chat.sending import post_call_entry
from rabiang.classes.models import ClassMember
from rabiang.core.events import get_member_room
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.events import MeetingListChanged, MeetingState, ParticipantState
from rabiang.meetings.models import (
    EARLY_JOIN_WINDOW,
    Meeting,
    MeetingKind,
    MeetingStatus,
    Participant,
)


def clear_media_state(participant: Participant) -> None:
    participant.media_session_id = participant.last_seen_at = None
    participant.camera_feed_id = participant.screen_feed_id = None
    participant.is_hand_raised = False


@dataclass
class Room:
    uow: UnitOfWork
    meeting: Meeting
    participants: dict[UUID, Participant]
    display_names: dict[UUID, str]
    has_failed: bool = False

    @property
    def media_server(self) -> MediaServer:
        return self.uow.runtime.adapters.media_server

    def queue_media_request(
        self, send_request: Callable[..., Awaitable[None]], *arguments: object
    ) -> None:
        """Call a `MediaServer` method after the commit. A room that nobody joined has no media."""
        if self.meeting.media_url:
            media_room = MediaRoom(self.meeting.media_url, self.meeting.room_name)
            self.uow.run_after_commit(partial(send_request, media_room, *arguments))

    def list_present(self) -> list[Participant]:
        return [participant for participant in self.participants.values() if participant.is_present]

    def is_answered(self) -> bool:
        """Whether anyone but the person who started it has joined."""
        return any(
            participant.first_joined_at and participant.user_id != self.meeting.host_id
            for participant in self.participants.values()
        )

    def has_host_joined(self) -> bool:
        return any(each.is_host and each.first_joined_at for each in self.participants.values())

    def build_participant_state(self, participant: Participant) -> ParticipantState:
        display_name = self.display_names[participant.user_id]
        return ParticipantState.model_validate({**vars(participant), "display_name": display_name})

    def broadcast_state(self, *departed: Participant) -> MeetingState:
        """Send the state to everyone present, and to those who have just `departed`."""
        meeting = self.meeting
        meeting.state_version += 1
        present = self.list_present()
        state = MeetingState(
            meeting_id=meeting.id,
            version=meeting.state_version,
            status=meeting.status,
            live_since=meeting.live_since,
            is_answered=self.is_answered(),
            has_failed=self.has_failed,
            participants=[self.build_participant_state(participant) for participant in present],
        )
        recipients = [*present, *departed]
        self.uow.emit_event(
            state, (get_member_room(meeting.org_id, each.user_id) for each in recipients)
        )
        return state

    def broadcast_list_change(self, user_ids: Iterable[UUID]) -> None:
        self.uow.emit_event(
            MeetingListChanged(meeting_id=self.meeting.id, status=self.meeting.status),
            (get_member_room(self.meeting.org_id, user_id) for user_id in user_ids),
        )

    def set_status(self, status: MeetingStatus) -> None:
        self.meeting.status = status
        self.meeting.live_since = self.uow.now if status is MeetingStatus.LIVE else None
        self.broadcast_list_change(self.participants)

    def set_muted(self, participant: Participant, is_muted: bool) -> None:
        participant.is_muted = is_muted
        if feed_id := participant.camera_feed_id:
            self.queue_media_request(self.media_server.mute_feed, feed_id, is_muted)

    def start_screen_share(self, sharer: Participant, feed_id: str) -> None:
        """While the feed was connecting, the role may have gone, or another share begun."""
        if not sharer.is_presenter:
            self.queue_media_request(self.media_server.remove_feed, feed_id)
            return
        for participant in self.list_present():
            self.stop_screen_share(participant)
        sharer.screen_feed_id = feed_id

    def stop_screen_share(self, participant: Participant) -> None:
        if feed_id := participant.screen_feed_id:
            self.queue_media_request(self.media_server.remove_feed, feed_id)
        participant.screen_feed_id = None

    def disconnect_participants(self, *participants: Participant) -> None:
        """Broadcast before the media ends, so that a phone learns why and does not rejoin."""
        session_ids = [each.media_session_id for each in participants if each.media_session_id]
        for participant in participants:
            clear_media_state(participant)
        self.broadcast_state(*participants)
        for session_id in session_ids:
            self.queue_media_request(self.media_server.destroy_session, session_id)

    def set_media_url(self, media_url: str) -> None:
        """Whoever is on the previous instance is dropped, and their phone joins the new one."""
        self.meeting.media_url = media_url
        if stranded := self.list_present():
            for participant in stranded:
                clear_media_state(participant)
            self.broadcast_state(*stranded)

    async def end_meeting(self) -> None:
        meeting = self.meeting
        if meeting.status is MeetingStatus.ENDED:
            return
        self.set_status(MeetingStatus.ENDED)
        self.disconnect_participants(*self.list_present())
        self.queue_media_request(self.media_server.destroy_room)
        if meeting.class_id:
            # A member added during the lesson has no participant row until they join.
            member_ids = await self.uow.session.scalars(
                select(ClassMember.user_id).where(ClassMember.class_id == meeting.class_id)
            )
            self.broadcast_list_change(set(member_ids) - self.participants.keys())
        if meeting.conversation_id:
            await post_call_entry(
                self.uow,
                meeting.org_id,
                meeting.conversation_id,
                meeting.host_id,
                is_video=meeting.is_video,
                is_missed=not self.is_answered(),
                has_failed=self.has_failed,
            )

    async def remove_from_room(self, *participants: Participant) -> None:
        """The last one out ends the meeting, and either person ends a one-to-one call."""
        kind = self.meeting.kind
        if kind is MeetingKind.DIRECT_CALL:
            await self.end_meeting()
            return
        self.disconnect_participants(*participants)
        if self.list_present():
            return
        if self.uow.now < self.meeting.start_at - EARLY_JOIN_WINDOW and not self.is_answered():
            # A host who only tried the room ahead of time must not cancel the meeting.
            self.participants[self.meeting.host_id].first_joined_at = None
        # A guest who gave up waiting must not end a meeting before its host arrives.
        if self.has_host_joined() or kind is MeetingKind.GROUP_CALL:
            await self.end_meeting()
        elif kind is MeetingKind.MEETING:
            self.set_status(MeetingStatus.SCHEDULED)


async def lock_room(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> Room | None:
    meeting = await uow.session.scalar(
        select(Meeting).where(*conditions).with_for_update(of=Meeting)
    )
    if meeting is None:
        return None
    result = await uow.session.execute(
        select(Participant, User.display_name)
        .join(User, User.id == Participant.user_id)
        .where(Participant.meeting_id == meeting.id)
        .order_by(Participant.is_host.desc(), Participant.first_joined_at, Participant.user_id)
    )
    rows = result.all()
    return Room(
        uow,
        meeting,
        participants={row.Participant.user_id: row.Participant for row in rows},
        display_names={row.Participant.user_id: row.display_name for row in rows},
    )


async def lock_rooms(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> list[Room]:
    """Lock in id order, so that concurrent callers cannot deadlock."""
    meeting_ids = await uow.session.scalars(
        select(Meeting.id).where(*conditions).order_by(Meeting.id)
    )
    return [
        room
        for meeting_id in meeting_ids.all()
        if (room := await lock_room(uow, Meeting.id == meeting_id, *conditions))
    ]
