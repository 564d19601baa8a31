from datetime import timedelta

from sqlalchemy import exists, func, select, update

from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.calls import RING_DURATION
from rabiang.meetings.connection import HEARTBEAT_INTERVAL_SECONDS
from rabiang.meetings.models import CALL_KINDS, Meeting, MeetingKind, MeetingStatus, Participant
from rabiang.meetings.notices import notify_about_meeting
from rabiang.meetings.room import lock_room, lock_rooms

REMINDER_LEAD = timedelta(minutes=10)
# A dropped participant has 30 s to return, counted from their last heartbeat at the earliest.
PRESENCE_TIMEOUT = timedelta(seconds=30 + HEARTBEAT_INTERVAL_SECONDS)
UNOPENED_LESSON_TIMEOUT = timedelta(minutes=10)


async def send_reminders(uow: UnitOfWork) -> None:
    meetings = await uow.session.scalars(
        update(Meeting)
        .where(
            Meeting.status == MeetingStatus.SCHEDULED,
            Meeting.reminded_at.is_(None),
            Meeting.start_at.between(uow.now, uow.now + REMINDER_LEAD),
        )
        .values(reminded_at=uow.now)
        .returning(Meeting)
    )
    for meeting in meetings.all():
        user_ids = await uow.session.scalars(
            select(Participant.user_id).where(Participant.meeting_id == meeting.id)
        )
        await notify_about_meeting(uow, meeting, user_ids, "reminder")


async def remove_timed_out_participants(uow: UnitOfWork) -> None:
    """Covers a lost phone and a crashed API process alike: both stop the heartbeat."""
    cutoff = (await uow.session.execute(select(func.now()))).scalar_one() - PRESENCE_TIMEOUT
    meeting_ids = await uow.session.scalars(
        select(Participant.meeting_id)
        .where(Participant.last_seen_at < cutoff)
        .distinct()
        .order_by(Participant.meeting_id)
    )
    for meeting_id in meeting_ids.all():
        room = await lock_room(uow, Meeting.id == meeting_id)
        present = room.list_present() if room else []
        timed_out = [each for each in present if each.last_seen_at and each.last_seen_at < cutoff]
        if room and timed_out:
            await room.remove_from_room(*timed_out)


async def end_unattended_rooms(uow: UnitOfWork) -> None:
    """End calls that nobody answered, and empty lessons that no teacher entered."""
    has_joined = exists().where(
        Participant.meeting_id == Meeting.id, Participant.first_joined_at.is_not(None)
    )
    is_missed_call = (
        Meeting.kind.in_(CALL_KINDS)
        & (Meeting.start_at < uow.now - RING_DURATION)
        & ~has_joined.where(Participant.user_id != Meeting.host_id)
    )
    is_unopened_lesson = (
        (Meeting.kind == MeetingKind.LESSON)
        & (Meeting.start_at < uow.now - UNOPENED_LESSON_TIMEOUT)
        & ~has_joined.where(Participant.media_session_id.is_not(None))
    )
    is_unattended = (Meeting.status == MeetingStatus.LIVE) & (is_missed_call | is_unopened_lesson)
    for room in await lock_rooms(uow, is_unattended):
        await room.end_meeting()


SWEEPS = [send_reminders, remove_timed_out_participants, end_unattended_rooms]
