from datetime import date
from uuid import UUID

from sqlalchemy import select

from rabiang.classes.access import get_class_access, get_editable_class
from rabiang.classes.models import ClassRole
from rabiang.classes.roster import select_member_ids
from rabiang.core.clock import get_day_bounds
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.access import build_visible_meeting_filter
from rabiang.meetings.models import Meeting, MeetingKind, MeetingStatus, Participant
from rabiang.meetings.notices import notify_about_meeting
from rabiang.meetings.service import add_meeting
from rabiang.organisations.caller import Caller


async def find_live_lesson_id(uow: UnitOfWork, caller: Caller, class_id: UUID) -> UUID | None:
    return await uow.session.scalar(
        select(Meeting.id).where(
            Meeting.class_id == class_id,
            Meeting.status == MeetingStatus.LIVE,
            build_visible_meeting_filter(caller),
        )
    )


async def start_lesson(uow: UnitOfWork, caller: Caller, class_id: UUID) -> UUID:
    """Open the class's room and notify its students. A repeat returns the room that is open."""
    school_class = await get_editable_class(uow, caller, class_id)
    await uow.session.refresh(school_class, with_for_update={"key_share": True})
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
    await notify_about_meeting(uow, meeting, student_ids, "lesson_started")
    return meeting.id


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
