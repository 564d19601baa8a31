"""Deleting a class that was made by mistake. A class with a record of any student is archived."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select

from rabiang.assignments.models import Assignment, Submission
from rabiang.chat.models import Conversation
from rabiang.classes.access import get_editable_class
from rabiang.classes.errors import ClassErrorCode
from rabiang.classes.models import Announcement, AnnouncementComment, RollCall, SchoolClass
from rabiang.classes.parameters import CLASS_ID
from rabiang.classes.roster import emit_class_list_change
from rabiang.classes.schemas import ClassAction, ClassDetail
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam, ExamAttempt
from rabiang.gradebook.models import EnteredScore, ReportEntry, TermResult
from rabiang.meetings.lessons import end_lessons
from rabiang.meetings.models import Meeting, Participant
from rabiang.organisations.caller import Caller

# A row that refers to one of these waits for the lock, so none appears between check and delete.
LOCK_STATEMENTS = [
    select(SchoolClass.id).where(SchoolClass.id == CLASS_ID).with_for_update(),
    *(
        select(model.id).where(model.class_id == CLASS_ID).with_for_update()
        for model in (Assignment, ClassExam, Announcement, Conversation, Meeting)
    ),
]
SELECT_HAS_RECORDS = select(
    or_(
        exists().where(Submission.assignment_id == Assignment.id, Assignment.class_id == CLASS_ID),
        exists().where(ExamAttempt.class_exam_id == ClassExam.id, ClassExam.class_id == CLASS_ID),
        exists().where(
            AnnouncementComment.announcement_id == Announcement.id,
            Announcement.class_id == CLASS_ID,
        ),
        exists().where(Conversation.class_id == CLASS_ID, Conversation.last_sequence > 0),
        exists().where(EnteredScore.class_id == CLASS_ID),
        exists().where(TermResult.class_id == CLASS_ID),
        exists().where(ReportEntry.class_id == CLASS_ID),
        exists().where(RollCall.class_id == CLASS_ID),
        exists().where(
            Participant.meeting_id == Meeting.id,
            Meeting.class_id == CLASS_ID,
            Participant.first_joined_at.is_not(None),
        ),
    )
)


async def add_delete_action(uow: UnitOfWork, detail: ClassDetail) -> ClassDetail:
    """Allow `delete` when the caller manages the class and it has no records."""
    can_manage = ClassAction.MANAGE in detail.allowed_actions
    if can_manage and not await uow.session.scalar(SELECT_HAS_RECORDS, {"class_id": detail.id}):
        detail.allowed_actions.append(ClassAction.DELETE)
    return detail


async def delete_class(uow: UnitOfWork, caller: Caller, class_id: UUID) -> None:
    await get_editable_class(uow, caller, class_id)
    parameters = {"class_id": class_id}
    for statement in LOCK_STATEMENTS:
        await uow.session.execute(statement, parameters)
    if await uow.session.scalar(SELECT_HAS_RECORDS, parameters):
        raise ConflictError(ClassErrorCode.CLASS_HAS_RECORDS, f"class_id={class_id} has records")
    await end_lessons(uow, SchoolClass.id == class_id)
    await emit_class_list_change(uow, caller.org_id, SchoolClass.id == class_id)
    await uow.session.execute(delete(Conversation).where(Conversation.class_id == class_id))
    await uow.session.execute(delete(SchoolClass).where(SchoolClass.id == class_id))
