"""What a host does to the other participants."""

from uuid import UUID

from rabiang.core.errors import NotFoundError
from rabiang.core.events import get_member_room
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.access import lock_hosted_room
from rabiang.meetings.events import MeetingMuted
from rabiang.meetings.models import Participant
from rabiang.meetings.room import Room
from rabiang.organisations.caller import Caller


def get_guest(room: Room, user_id: UUID) -> Participant:
    participant = room.participants.get(user_id)
    if participant is None or participant.is_host:
        raise NotFoundError(f"user_id={user_id} is not a guest of meeting_id={room.meeting.id}")
    return participant


async def set_presenter(
    uow: UnitOfWork, caller: Caller, meeting_id: UUID, user_id: UUID, is_presenter: bool
) -> None:
    room = await lock_hosted_room(uow, caller, meeting_id)
    guest = get_guest(room, user_id)
    guest.is_presenter = is_presenter
    if not is_presenter:
        room.stop_screen_share(guest)
    room.broadcast_state()


async def mute_participants(
    uow: UnitOfWork, caller: Caller, meeting_id: UUID, user_id: UUID | None
) -> None:
    room = await lock_hosted_room(uow, caller, meeting_id)
    for participant in room.list_present():
        is_target = (
            participant.user_id == user_id if user_id else participant.user_id != caller.user_id
        )
        if is_target and not participant.is_muted:
            room.set_muted(participant, True)
            member_room = get_member_room(caller.org_id, participant.user_id)
            uow.emit_event(MeetingMuted(meeting_id=meeting_id), [member_room])
    room.broadcast_state()


async def remove_guest(uow: UnitOfWork, caller: Caller, meeting_id: UUID, user_id: UUID) -> None:
    room = await lock_hosted_room(uow, caller, meeting_id)
    guest = get_guest(room, user_id)
    guest.is_removed = True
    if guest.is_present:
        await room.remove_from_room(guest)
