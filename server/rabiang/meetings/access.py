from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import ColumnElement, and_, exists, or_, select

from rabiang.chat.errors import ChatErrorCode
from rabiang.classes.access import build_visible_class_filter
from rabiang.classes.models import SchoolClass
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.meetings.errors import MeetingErrorCode
from rabiang.meetings.models import Meeting, Participant
from rabiang.meetings.room import Room, lock_room
from rabiang.moderation.blocks import require_unblocked
from rabiang.moderation.student_settings import can_students_chat
from rabiang.organisations.bound_caller import AnyCaller
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role
from rabiang.organisations.people import require_active_members
from rabiang.organisations.permissions import Permission

MeetingId = Annotated[UUID, Path(alias="meetingId")]

HAS_HOST_JOINED = (
    exists()
    .where(
        Participant.meeting_id == Meeting.id,
        Participant.is_host,
        Participant.first_joined_at.is_not(None),
    )
    .correlate(Meeting)
)


def build_visible_meeting_filter(caller: AnyCaller) -> ColumnElement[bool]:
    """A lesson is open to its class, and any other meeting to its invitees, until removed.

    Students see a lesson only after a host has joined it.
    """
    has_row = (
        exists()
        .where(Participant.meeting_id == Meeting.id, Participant.user_id == caller.user_id)
        .correlate(Meeting)
    )
    is_class_visible = (
        exists()
        .where(SchoolClass.id == Meeting.class_id, build_visible_class_filter(caller))
        .correlate(Meeting)
    )
    is_teacher = caller.has_permission(Permission.TEACH)
    is_lesson_visible = is_class_visible if is_teacher else and_(is_class_visible, HAS_HOST_JOINED)
    return and_(
        Meeting.org_id == caller.org_id,
        or_(and_(Meeting.class_id.is_(None), has_row), is_lesson_visible),
        ~has_row.where(Participant.is_removed),
    )


async def lock_visible_room(uow: UnitOfWork, caller: Caller, meeting_id: UUID) -> Room:
    room = await lock_room(uow, Meeting.id == meeting_id, build_visible_meeting_filter(caller))
    if room is None:
        raise NotFoundError(f"meeting_id={meeting_id} not found")
    return room


async def require_visible_meeting(uow: UnitOfWork, caller: Caller, meeting_id: UUID) -> None:
    is_visible = exists().where(Meeting.id == meeting_id, build_visible_meeting_filter(caller))
    if not await uow.session.scalar(select(is_visible)):
        raise NotFoundError(f"meeting_id={meeting_id} not found")


async def lock_hosted_room(uow: UnitOfWork, caller: Caller, meeting_id: UUID) -> Room:
    room = await lock_visible_room(uow, caller, meeting_id)
    participant = room.participants.get(caller.user_id)
    if participant is None or not participant.is_host:
        raise ConflictError(
            MeetingErrorCode.MEETING_HOST_ONLY, f"the caller does not host meeting_id={meeting_id}"
        )
    return room


async def require_invitable(uow: UnitOfWork, caller: Caller, user_ids: set[UUID]) -> None:
    """A meeting must not get round a block, or the school's limit on chats between students."""
    await require_active_members(uow, caller.org_id, user_ids)
    await require_unblocked(uow, caller, user_ids)
    if caller.role is Role.STUDENT and not await can_students_chat(
        uow, caller.org_id, user_ids | {caller.user_id}
    ):
        raise ConflictError(
            ChatErrorCode.STUDENT_CHAT_DISABLED, "the school's settings forbid this student meeting"
        )
