from sqlalchemy import or_, select, union

from rabiang.classes.models import ClassMember
from rabiang.core.agenda import AgendaItem, AgendaKind, AgendaRoom
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.models import Meeting, MeetingStatus, Participant
from rabiang.meetings.notices import get_meeting_path
from rabiang.meetings.service import (
    LIVE_LESSON_IDS,
    UNOPENED_MEETING_LIFETIME,
    build_upcoming_filter,
    select_visible_meetings,
)
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """The caller's live rooms, their classes' live lessons, and today's meetings."""
    _, day_end = get_day_bounds(get_local_date(uow.now, caller.time_zone), caller.time_zone)
    invited_ids = select(Participant.meeting_id).where(Participant.user_id == caller.user_id)
    # A member added during a lesson has no participant row until they join.
    lesson_ids = LIVE_LESSON_IDS.join(ClassMember, ClassMember.class_id == Meeting.class_id).where(
        ClassMember.user_id == caller.user_id
    )
    rows = await uow.session.execute(
        select_visible_meetings(caller).where(
            build_upcoming_filter(uow.now - UNOPENED_MEETING_LIFETIME),
            Meeting.id.in_(union(invited_ids, lesson_ids)),
            or_(Meeting.status == MeetingStatus.LIVE, Meeting.start_at < day_end),
        )
    )
    is_teacher = caller.has_permission(Permission.TEACH)
    return [
        AgendaItem(
            id=row.Meeting.id,
            kind=AgendaKind.LIVE_MEETING if row.Meeting.live_since else AgendaKind.MEETING,
            title=row.Meeting.title,
            context=row.display_name,
            room=AgendaRoom.model_validate(row) if row.level and is_teacher else None,
            at=row.Meeting.start_at,
            path=get_meeting_path(row.Meeting),
        )
        for row in rows
    ]
