"""Creating, editing and posting assignments."""

from uuid import UUID, uuid5

from sqlalchemy import func, select

from rabiang.assignments.access import get_editable_assignment, get_visible_assignment
from rabiang.assignments.errors import AssignmentErrorCode
from rabiang.assignments.models import Assignment, Submission
from rabiang.assignments.notices import Notice, send_notice
from rabiang.assignments.reminders import SWEEP_BATCH_SIZE, get_reminder_time
from rabiang.assignments.schemas import AssignmentCreate, AssignmentFields, AssignmentUpdate
from rabiang.classes.access import get_editable_class
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.roster import list_member_ids
from rabiang.content.summaries import require_available_lessons
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.service import require_attachable_files
from rabiang.organisations.caller import Caller


def get_field_values(request: AssignmentFields) -> dict[str, object]:
    return {name: getattr(request, name) for name in AssignmentFields.model_fields}


async def require_attachable(
    uow: UnitOfWork, caller: Caller, request: AssignmentFields, source: Assignment | None
) -> None:
    """The files and lessons of `source` may stay attached, whoever owns them."""
    file_ids, lesson_ids = (source.file_ids, source.lesson_ids) if source else ([], [])
    await require_attachable_files(uow, caller, request.file_ids, file_ids)
    await require_available_lessons(uow, caller, request.lesson_ids, lesson_ids)


async def notify_class(
    uow: UnitOfWork, notice: Notice, assignment: Assignment, school_class: SchoolClass
) -> None:
    """Tell the students about the due time, and set the due-soon reminder for it."""
    assignment.remind_at = get_reminder_time(assignment.due_at, uow.now)
    student_ids = await list_member_ids(uow, school_class, ClassRole.STUDENT)
    await send_notice(uow, notice, assignment, school_class, student_ids)


async def post_assignment(
    uow: UnitOfWork, assignment: Assignment, school_class: SchoolClass
) -> None:
    assignment.posted_at = uow.now
    assignment.scheduled_at = None
    await notify_class(uow, Notice.POSTED, assignment, school_class)


async def apply_posting_choice(
    uow: UnitOfWork, assignment: Assignment, school_class: SchoolClass, request: AssignmentUpdate
) -> None:
    """Keep an unposted assignment as a draft, schedule it, or post it."""
    if request.is_draft:
        assignment.scheduled_at = None
    elif request.scheduled_at is None:
        await post_assignment(uow, assignment, school_class)
    elif uow.now < request.scheduled_at < request.due_at:
        assignment.scheduled_at = request.scheduled_at
    else:
        raise ConflictError(
            AssignmentErrorCode.ASSIGNMENT_SCHEDULE_INVALID,
            f"scheduled_at={request.scheduled_at} is not between now and due_at={request.due_at}",
            field="scheduledAt",
        )


async def insert_assignment(
    uow: UnitOfWork, caller: Caller, class_id: UUID, assignment_id: UUID, request: AssignmentUpdate
) -> None:
    school_class = await get_editable_class(uow, caller, class_id)
    if await uow.session.get(Assignment, assignment_id) is None:
        assignment = Assignment(
            **get_field_values(request), id=assignment_id, class_id=class_id, created_at=uow.now
        )
        uow.session.add(assignment)
        await apply_posting_choice(uow, assignment, school_class, request)


async def insert_copies(
    uow: UnitOfWork, caller: Caller, class_id: UUID, assignment_id: UUID, request: AssignmentUpdate
) -> None:
    """A copy's id derives from `assignment_id` and its class, so a retry adds no second copy."""
    for other_class_id in set(request.other_class_ids) - {class_id}:
        copy_id = uuid5(assignment_id, str(other_class_id))
        await insert_assignment(uow, caller, other_class_id, copy_id, request)


async def create_assignment(
    uow: UnitOfWork, caller: Caller, class_id: UUID, request: AssignmentCreate
) -> None:
    await get_editable_class(uow, caller, class_id)
    source = None
    if request.source_assignment_id:
        source, _ = await get_visible_assignment(uow, caller, request.source_assignment_id)
    await require_attachable(uow, caller, request, source)
    await insert_assignment(uow, caller, class_id, request.id, request)
    await insert_copies(uow, caller, class_id, request.id, request)


async def require_scores_within(uow: UnitOfWork, assignment_id: UUID, max_score: int) -> None:
    top_score = await uow.session.scalar(
        select(func.max(Submission.score)).where(Submission.assignment_id == assignment_id)
    )
    if top_score is not None and top_score > max_score:
        raise ConflictError(
            AssignmentErrorCode.MAX_SCORE_BELOW_SCORES,
            f"max_score={max_score} is below a given score={top_score}",
            field="maxScore",
            params={"topScore": str(top_score)},
        )


async def update_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, request: AssignmentUpdate
) -> None:
    assignment, school_class = await get_editable_assignment(uow, caller, assignment_id)
    await require_attachable(uow, caller, request, assignment)
    await require_scores_within(uow, assignment_id, request.max_score)
    is_due_changed = request.due_at != assignment.due_at
    for name, value in get_field_values(request).items():
        setattr(assignment, name, value)
    if assignment.posted_at is None:
        await apply_posting_choice(uow, assignment, school_class, request)
    elif is_due_changed:
        await notify_class(uow, Notice.DUE_CHANGED, assignment, school_class)
    await insert_copies(uow, caller, school_class.id, assignment_id, request)


async def delete_assignment(uow: UnitOfWork, caller: Caller, assignment_id: UUID) -> None:
    assignment, _ = await get_editable_assignment(uow, caller, assignment_id)
    await uow.session.delete(assignment)


async def post_scheduled_assignments(uow: UnitOfWork) -> None:
    """An assignment of a class that has since been archived becomes a draft."""
    rows = await uow.session.execute(
        select(Assignment, SchoolClass)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(Assignment.scheduled_at <= uow.now)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(of=Assignment, key_share=True, skip_locked=True)
    )
    for assignment, school_class in rows.all():
        if school_class.archived_at:
            assignment.scheduled_at = None
        else:
            await post_assignment(uow, assignment, school_class)
