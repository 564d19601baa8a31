"""Listing, scheduling and editing meetings."""

from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Row,
    Select,
    and_,
    bindparam,
    func,
    or_,
    select,
    union,
)

from rabiang.accounts.models import User
from rabiang.classes.models import SchoolClass
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import Page, PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.access import (
    build_visible_meeting_filter,
    lock_hosted_room,
    lock_visible_room,
    require_invitable,
)
from rabiang.meetings.errors import MeetingErrorCode
from rabiang.meetings.models import (
    CALL_KINDS,
    EARLY_JOIN_WINDOW,
    IS_LIVE,
    Meeting,
    MeetingKind,
    MeetingStatus,
    Participant,
)
from rabiang.meetings.notices import notify_about_meeting
from rabiang.meetings.room import Room
from rabiang.meetings.schemas import MeetingAction, MeetingDetail, MeetingDraft, MeetingSummary
from rabiang.organisations.bound_caller import AnyCaller, BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.people import PERSON_COLUMNS, build_person, load_people

# The form proposes the current time, which has passed by the time that it is saved.
PAST_START_TOLERANCE = timedelta(hours=1)
# A meeting that nobody opened leaves the list this long after its start time.
UNOPENED_MEETING_LIFETIME = timedelta(hours=12)

LIVE_LESSON_IDS = select(Meeting.id).where(IS_LIVE, Meeting.class_id.is_not(None)).correlate(None)
SELECT_PARTICIPANTS = select(
    Participant.user_id, Participant.is_host, Participant.first_joined_at
).where(Participant.meeting_id == bindparam("meeting_id"))


def is_joinable(meeting: Meeting, caller: Caller, now: datetime) -> bool:
    if meeting.status is MeetingStatus.SCHEDULED:
        return meeting.host_id == caller.user_id or now >= meeting.start_at - EARLY_JOIN_WINDOW
    return meeting.status is MeetingStatus.LIVE


def build_upcoming_filter(
    earliest_start: datetime | BindParameter[datetime],
) -> ColumnElement[bool]:
    """Live and scheduled meetings and lessons. Calls belong to their conversations."""
    is_scheduled = and_(
        Meeting.status == MeetingStatus.SCHEDULED,
        Meeting.start_at > earliest_start,
    )
    return and_(
        Meeting.kind.not_in(CALL_KINDS), or_(Meeting.status == MeetingStatus.LIVE, is_scheduled)
    )


def select_visible_meetings(caller: AnyCaller) -> Select[*tuple[Any, ...]]:
    present_count = (
        select(func.count(Participant.media_session_id))
        .where(Participant.meeting_id == Meeting.id)
        .scalar_subquery()
    )
    return (
        select(
            Meeting,
            present_count.label("present_count"),
            SchoolClass.level,
            SchoolClass.room_number,
            *PERSON_COLUMNS,
        )
        .join(User, User.id == Meeting.host_id)
        .outerjoin(SchoolClass, SchoolClass.id == Meeting.class_id)
        .where(build_visible_meeting_filter(caller))
    )


def build_meeting_summary(
    caller: Caller, row: Row[*tuple[Any, ...]], now: datetime
) -> MeetingSummary:
    meeting: Meeting = row.Meeting
    allowed_actions = [MeetingAction.JOIN] if is_joinable(meeting, caller, now) else []
    if meeting.host_id == caller.user_id and meeting.status is MeetingStatus.SCHEDULED:
        allowed_actions.append(MeetingAction.EDIT)
    return MeetingSummary(
        id=meeting.id,
        kind=meeting.kind,
        title=meeting.title,
        status=meeting.status,
        is_video=meeting.is_video,
        start_at=meeting.start_at,
        host=build_person(caller, row),
        class_id=meeting.class_id,
        level=row.level,
        room_number=row.room_number,
        present_count=row.present_count,
        allowed_actions=allowed_actions,
    )


@cache
def build_meeting_pages(caller: BoundCaller) -> PagedStatement:
    # Narrows the search to the caller's own rows, so that other people's meetings are not read.
    candidate_ids = union(
        select(Participant.meeting_id).where(Participant.user_id == caller.user_id), LIVE_LESSON_IDS
    )
    statement = select_visible_meetings(caller).where(
        Meeting.id.in_(candidate_ids), build_upcoming_filter(bindparam("earliest_start"))
    )
    # "live" sorts before "scheduled".
    return PagedStatement(statement, [Meeting.status, Meeting.start_at, Meeting.id])


async def list_meetings(uow: UnitOfWork, caller: Caller, query: PageQuery) -> Page[MeetingSummary]:
    rows, next_cursor = await build_meeting_pages(BoundCaller.for_role_of(caller)).fetch_page(
        uow.session,
        query,
        **get_caller_parameters(caller),
        earliest_start=uow.now - UNOPENED_MEETING_LIFETIME,
    )
    return Page(
        items=[build_meeting_summary(caller, row, uow.now) for row in rows], next_cursor=next_cursor
    )


async def get_meeting_detail(uow: UnitOfWork, caller: Caller, meeting_id: UUID) -> MeetingDetail:
    statement = select_visible_meetings(caller).where(Meeting.id == meeting_id)
    row = (await uow.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"meeting_id={meeting_id} not found")
    summary = build_meeting_summary(caller, row, uow.now)
    participants = (
        await uow.session.execute(SELECT_PARTICIPANTS, {"meeting_id": meeting_id})
    ).all()
    user_ids = {participant.user_id for participant in participants}
    has_host_joined = any(
        each.first_joined_at and (each.is_host or each.user_id == summary.host.id)
        for each in participants
    )
    partner = None
    if summary.kind is MeetingKind.DIRECT_CALL:
        (partner,) = (await load_people(uow, caller, user_ids - {caller.user_id})).values()
        summary.title = partner.display_name
    return MeetingDetail(
        **dict(summary),
        invitee_ids=sorted(user_ids - {summary.host.id}),
        partner=partner,
        is_cancelled=summary.status is MeetingStatus.ENDED and not has_host_joined,
    )


async def add_meeting(
    uow: UnitOfWork, caller: Caller, meeting: Meeting, host_ids: set[UUID], invitee_ids: set[UUID]
) -> Room:
    """Store `meeting` with a row for each host and invitee, and return its locked room."""
    uow.session.add(meeting)
    await uow.session.flush()
    uow.session.add_all(
        Participant(
            meeting_id=meeting.id,
            user_id=user_id,
            is_host=user_id in host_ids,
            is_presenter=user_id in host_ids or meeting.kind is MeetingKind.DIRECT_CALL,
        )
        for user_id in host_ids | invitee_ids
    )
    room = await lock_visible_room(uow, caller, meeting.id)
    room.set_status(meeting.status)
    return room


def require_upcoming_start(start_at: datetime, now: datetime) -> None:
    if start_at < now - PAST_START_TOLERANCE:
        raise ConflictError(
            MeetingErrorCode.MEETING_START_PASSED,
            f"start_at={start_at} is more than {PAST_START_TOLERANCE} before now={now}",
            field="startAt",
        )


async def create_meeting(
    uow: UnitOfWork, caller: Caller, meeting_id: UUID, draft: MeetingDraft
) -> None:
    require_upcoming_start(draft.start_at, uow.now)
    invitee_ids = set(draft.invitee_ids) - {caller.user_id}
    await require_invitable(uow, caller, invitee_ids)
    meeting = Meeting(
        id=meeting_id,
        org_id=caller.org_id,
        host_id=caller.user_id,
        kind=MeetingKind.MEETING,
        title=draft.title,
        status=MeetingStatus.SCHEDULED,
        start_at=draft.start_at,
    )
    await add_meeting(uow, caller, meeting, {caller.user_id}, invitee_ids)
    await notify_about_meeting(uow, meeting, invitee_ids, "invited", caller.time_zone)


def require_scheduled(meeting: Meeting) -> None:
    if meeting.status is not MeetingStatus.SCHEDULED:
        raise ConflictError(MeetingErrorCode.MEETING_ALREADY_STARTED, f"status={meeting.status}")


async def update_meeting(
    uow: UnitOfWork, caller: Caller, meeting_id: UUID, draft: MeetingDraft
) -> None:
    room = await lock_hosted_room(uow, caller, meeting_id)
    meeting = room.meeting
    require_scheduled(meeting)
    old_ids = room.participants.keys() - {caller.user_id}
    new_ids = set(draft.invitee_ids) - {caller.user_id}
    await require_invitable(uow, caller, new_ids - old_ids)
    for user_id in old_ids - new_ids:
        await uow.session.delete(room.participants[user_id])
    uow.session.add_all(
        Participant(meeting_id=meeting_id, user_id=user_id) for user_id in new_ids - old_ids
    )
    meeting.title = draft.title
    if meeting.start_at != draft.start_at:
        require_upcoming_start(draft.start_at, uow.now)
        meeting.start_at = draft.start_at
        meeting.reminded_at = None
        await notify_about_meeting(uow, meeting, old_ids & new_ids, "rescheduled", caller.time_zone)
    room.broadcast_list_change(old_ids | new_ids)
    await notify_about_meeting(uow, meeting, new_ids - old_ids, "invited", caller.time_zone)


async def save_meeting(
    uow: UnitOfWork, caller: Caller, meeting_id: UUID, draft: MeetingDraft
) -> MeetingDetail:
    save = update_meeting if await uow.session.get(Meeting, meeting_id) else create_meeting
    await save(uow, caller, meeting_id, draft)
    return await get_meeting_detail(uow, caller, meeting_id)


async def cancel_meeting(uow: UnitOfWork, caller: Caller, meeting_id: UUID) -> None:
    """Cancel a scheduled meeting, or, without a notification, a lesson that no host has joined."""
    room = await lock_hosted_room(uow, caller, meeting_id)
    if room.meeting.kind is MeetingKind.LESSON and not room.has_host_joined():
        await room.end_meeting()
        return
    require_scheduled(room.meeting)
    await room.end_meeting()
    await notify_about_meeting(
        uow, room.meeting, room.participants.keys() - {caller.user_id}, "cancelled"
    )
