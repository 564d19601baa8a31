from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select

from rabiang.classes.access import get_class_access
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.roster import select_member_ids
from rabiang.core.clock import get_day_bounds
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.access import build_visible_meeting_filter
from rabiang.meetings.models import Meeting, MeetingKind, MeetingStatus, Participant
from rabiang.meetings.notices import notify_about_meeting
from rabiang.meetings.room import Room, lock_room, lock_rooms
from rabiang.meetings.service import add_meeting
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import list_member_ids_with
from rabiang.organisations.permissions import Permission


async def find_live_lesson_id(uow: UnitOfWork, caller: Caller, class_id: UUID) -> UUID | None:
    return await uow.session.scalar(
        select(Meeting.id).where(
            Meeting.class_id == class_id,
            Meeting.status == MeetingStatus.LIVE,
            build_visible_meeting_filter(caller),
        )
    )


async def start_lesson(uow: UnitOfWork, caller: Caller, class_id: UUID) -> UUID:
    """Create the class's room for its teachers. A repeat returns the room that is live."""
    access = await get_class_access(uow, caller, class_id)
    access.require_teacher()
    school_class = access.school_class
    await uow.session.refresh(school_class, with_for_update={"key_share": True})
    # Checked under the lock, so that a concurrent archive cannot miss this lesson.
    access.require_unarchived()
    if meeting_id := await find_live_lesson_id(uow, caller, class_id):
        return meeting_id
    teacher_ids = set(
        await uow.session.scalars(select_member_ids(caller.org_id, class_id, ClassRole.TEACHER))
    )
    student_ids = set(
        await uow.session.scalars(select_member_ids(caller.org_id, class_id, ClassRole.STUDENT))
    )
    meeting = Meeting(
        org_id=caller.org_id,
        host_id=caller.user_id,
        kind=MeetingKind.LESSON,
        title=school_class.name,
        status=MeetingStatus.LIVE,
        class_id=class_id,
        start_at=uow.now,
    )
    await add_meeting(uow, caller, meeting, teacher_ids | {caller.user_id}, student_ids)
    return meeting.id


async def announce_lesson(room: Room, class_id: UUID) -> None:
    """Tell the class that the first host has joined, which opens the lesson to its students."""
    uow, meeting = room.uow, room.meeting
    student_ids = set(
        await uow.session.scalars(select_member_ids(meeting.org_id, class_id, ClassRole.STUDENT))
    )
    # A lesson's duration leaves out the camera preview.
    meeting.live_since = uow.now
    room.broadcast_list_change(student_ids | room.participants.keys())
    await notify_about_meeting(uow, meeting, student_ids, "lesson_started")


async def end_lessons(uow: UnitOfWork, class_filter: ColumnElement[bool]) -> None:
    """End the live lessons of the classes that match `class_filter`."""
    class_ids = select(SchoolClass.id).where(class_filter)
    for room in await lock_rooms(
        uow, Meeting.status == MeetingStatus.LIVE, Meeting.class_id.in_(class_ids)
    ):
        await room.end_meeting()


async def remove_from_lesson(uow: UnitOfWork, org_id: UUID, class_id: UUID, user_id: UUID) -> None:
    """Disconnect a former class member. An admin stays, because every lesson is open to admins."""
    room = await lock_room(uow, Meeting.status == MeetingStatus.LIVE, Meeting.class_id == class_id)
    participant = room.participants.get(user_id) if room else None
    if room is None or participant is None or not participant.is_present:
        return
    if user_id not in await list_member_ids_with(uow, org_id, Permission.MANAGE_ALL_CLASSES):
        await room.remove_from_room(participant)


async def list_lesson_attendees(
    uow: UnitOfWork, caller: Caller, class_id: UUID, day: date
) -> list[UUID] | None:
    """The students who joined a lesson of the class on `day`, or None when it had no lesson."""
    (await get_class_access(uow, caller, class_id)).require_teacher()
    start, end = get_day_bounds(day, caller.time_zone)
    result = await uow.session.execute(
        select(Participant.user_id, Participant.is_host)
        .join(Meeting, Meeting.id == Participant.meeting_id)
        .where(
            Meeting.class_id == class_id,
            Meeting.start_at >= start,
            Meeting.start_at < end,
            Participant.first_joined_at.is_not(None),
        )
        .distinct()
    )
    rows = result.all()
    return [row.user_id for row in rows if not row.is_host] if rows else None
