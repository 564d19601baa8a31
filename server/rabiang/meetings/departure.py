"""A departed member leaves the room that they are in."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.models import Meeting, Participant
from rabiang.meetings.room import lock_rooms


async def handle_departures(uow: UnitOfWork, org_id: UUID, user_ids: Collection[UUID]) -> None:
    joined_ids = select(Participant.meeting_id).where(
        Participant.user_id.in_(user_ids), Participant.last_seen_at.is_not(None)
    )
    for room in await lock_rooms(uow, Meeting.org_id == org_id, Meeting.id.in_(joined_ids)):
        if departed := [each for each in room.list_present() if each.user_id in user_ids]:
            await room.remove_from_room(*departed)
