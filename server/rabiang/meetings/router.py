from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from rabiang.classes.access import ClassId
from rabiang.core.pagination import Page, PageQuery
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.meetings import calls, hosting, lessons, service
from rabiang.meetings.access import MeetingId, lock_hosted_room
from rabiang.meetings.events import MeetingReference
from rabiang.meetings.schemas import (
    CallOutcome,
    CallStart,
    ClassLessonStatus,
    LessonAttendance,
    MeetingDetail,
    MeetingDraft,
    MeetingSummary,
    MuteRequest,
    ParticipantChange,
)
from rabiang.organisations.caller import RequestCaller

UserId = Annotated[UUID, Path(alias="userId")]

router = APIRouter(prefix="/orgs/{orgId}", tags=["meetings"])


@router.get("/meetings")
async def list_meetings(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[PageQuery, Query()]
) -> Page[MeetingSummary]:
    return await service.list_meetings(uow, caller, query)


@router.get("/meetings/{meetingId}")
async def get_meeting(
    uow: RequestUnitOfWork, caller: RequestCaller, meeting_id: MeetingId
) -> MeetingDetail:
    return await service.get_meeting_detail(uow, caller, meeting_id)


@router.put("/meetings/{meetingId}")
async def save_meeting(
    uow: RequestUnitOfWork, caller: RequestCaller, meeting_id: MeetingId, body: MeetingDraft
) -> MeetingDetail:
    return await service.save_meeting(uow, caller, meeting_id, body)


@router.delete("/meetings/{meetingId}", status_code=204)
async def cancel_meeting(
    uow: RequestUnitOfWork, caller: RequestCaller, meeting_id: MeetingId
) -> None:
    await service.cancel_meeting(uow, caller, meeting_id)


@router.post("/meetings/{meetingId}/end", status_code=204)
async def end_meeting(uow: RequestUnitOfWork, caller: RequestCaller, meeting_id: MeetingId) -> None:
    await (await lock_hosted_room(uow, caller, meeting_id)).end_meeting()


@router.post("/meetings/{meetingId}/mute", status_code=204)
async def mute_participants(
    uow: RequestUnitOfWork, caller: RequestCaller, meeting_id: MeetingId, body: MuteRequest
) -> None:
    await hosting.mute_participants(uow, caller, meeting_id, body.user_id)


@router.patch("/meetings/{meetingId}/participants/{userId}", status_code=204)
async def update_participant(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    meeting_id: MeetingId,
    user_id: UserId,
    body: ParticipantChange,
) -> None:
    await hosting.set_presenter(uow, caller, meeting_id, user_id, body.is_presenter)


@router.delete("/meetings/{meetingId}/participants/{userId}", status_code=204)
async def remove_participant(
    uow: RequestUnitOfWork, caller: RequestCaller, meeting_id: MeetingId, user_id: UserId
) -> None:
    await hosting.remove_guest(uow, caller, meeting_id, user_id)


@router.post("/meetings/{meetingId}/decline", status_code=204)
async def decline_call(
    uow: RequestUnitOfWork, caller: RequestCaller, meeting_id: MeetingId
) -> None:
    await calls.decline_call(uow, caller, meeting_id)


@router.post("/conversations/{conversationId}/calls")
async def start_call(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    conversation_id: Annotated[UUID, Path(alias="conversationId")],
    body: CallStart,
) -> CallOutcome:
    return await calls.start_call(uow, caller, conversation_id, body.is_video)


@router.get("/classes/{classId}/live-lesson")
async def get_live_lesson(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> ClassLessonStatus:
    return ClassLessonStatus(
        live_meeting_id=await lessons.find_live_lesson_id(uow, caller, class_id)
    )


@router.post("/classes/{classId}/live-lesson")
async def start_live_lesson(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId
) -> MeetingReference:
    return MeetingReference(meeting_id=await lessons.start_lesson(uow, caller, class_id))


@router.get("/classes/{classId}/live-lesson-attendance")
async def get_live_lesson_attendance(
    uow: RequestUnitOfWork, caller: RequestCaller, class_id: ClassId, day: date
) -> LessonAttendance:
    return LessonAttendance(
        student_ids=await lessons.list_lesson_attendees(uow, caller, class_id, day)
    )
