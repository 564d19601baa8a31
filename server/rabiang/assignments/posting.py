"""Creating, editing and posting assignments."""

from uuid import UUID, uuid4

from sqlalchemy import func, select

from rabiang.assignments.access import get_editable_assignment, get_visible_assignment
from rabiang.assignments.errors import AssignmentErrorCode
from rabiang.assignments.models import Assignment, Submission
from rabiang.assignments.notices import Notice, send_notice
from rabiang.assignments.reminders import SWEEP_BATCH_SIZE, get_reminder_time
from rabiang.assignments.schemas import AssignmentCreate, AssignmentFields, AssignmentUpdate
from rabiang.classes.access import get_editable_class
from rabiang.classes.events import emit_classwork_deletion
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.roster import list_member_ids
from rabiang.content.summaries import require_available_lessons
from rabiang.core.errors import ConflictError, NotFoundError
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
    elif uow.now < request.scheduled_at < assignment.due_at:
        assignment.scheduled_at = request.scheduled_at
    else:
        raise ConflictError(
            AssignmentErrorCode.ASSIGNMENT_SCHEDULE_INVALID,
            f"scheduled_at={request.scheduled_at} is not between now and {assignment.due_at}",
            field="scheduledAt",
        )


async def insert_assignment(
    uow: UnitOfWork,
    school_class: SchoolClass,
    assignment_id: UUID,
    group_id: UUID,
    request: AssignmentUpdate,
) -> None:
    assignment = Assignment(
        **get_field_values(request),
        id=assignment_id,
        group_id=group_id,
        class_id=school_class.id,
        created_at=uow.now,
    )
    uow.session.add(assignment)
    await apply_posting_choice(uow, assignment, school_class, request)


async def list_other_classes(
    uow: UnitOfWork, caller: Caller, class_id: UUID, request: AssignmentUpdate
) -> list[SchoolClass]:
    other_ids = set(request.other_class_ids) - {class_id}
    return [await get_editable_class(uow, caller, other_id) for other_id in other_ids]


async def create_assignment(
    uow: UnitOfWork, caller: Caller, class_id: UUID, request: AssignmentCreate
) -> None:
    school_class = await get_editable_class(uow, caller, class_id)
    if await uow.session.get(Assignment, request.id):
        return
    source = None
    if request.source_assignment_id:
        source, _ = await get_visible_assignment(uow, caller, request.source_assignment_id)
    await require_attachable(uow, caller, request, source)
    group_id = uuid4()
    await insert_assignment(uow, school_class, request.id, group_id, request)
    for other_class in await list_other_classes(uow, caller, class_id, request):
        await insert_assignment(uow, other_class, uuid4(), group_id, request)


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


async def lock_group(uow: UnitOfWork, group_id: UUID) -> dict[UUID, Assignment]:
    """Return the copies by class id. They lock in id order, so that two edits cannot deadlock."""
    assignments = await uow.session.scalars(
        select(Assignment)
        .where(Assignment.group_id == group_id)
        .order_by(Assignment.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {assignment.class_id: assignment for assignment in assignments}


async def apply_changes(
    uow: UnitOfWork, assignment: Assignment, school_class: SchoolClass, changes: dict[str, object]
) -> None:
    old_due_at = assignment.due_at
    for name, value in changes.items():
        setattr(assignment, name, value)
    await require_scores_within(uow, assignment.id, assignment.max_score)
    if assignment.posted_at and assignment.due_at != old_due_at:
        await notify_class(uow, Notice.DUE_CHANGED, assignment, school_class)


async def update_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, request: AssignmentUpdate
) -> None:
    """A copy takes only the fields that changed, so it keeps its own due time, for example."""
    edited, _ = await get_visible_assignment(uow, caller, assignment_id)
    edited_class = await get_editable_class(uow, caller, edited.class_id)
    copies = await lock_group(uow, edited.group_id)
    if edited.class_id not in copies:
        raise NotFoundError(f"assignment_id={assignment_id} was deleted")
    await require_attachable(uow, caller, request, edited)
    values = get_field_values(request)
    changes = {name: value for name, value in values.items() if value != getattr(edited, name)}
    was_posted = edited.posted_at is not None
    other_classes = await list_other_classes(uow, caller, edited.class_id, request)
    for school_class in [edited_class, *other_classes]:
        copy = copies.get(school_class.id)
        if copy is None:
            await insert_assignment(uow, school_class, uuid4(), edited.group_id, request)
            continue
        await apply_changes(uow, copy, school_class, changes)
        if not was_posted and copy.posted_at is None:
            await apply_posting_choice(uow, copy, school_class, request)


async def delete_assignment(uow: UnitOfWork, caller: Caller, assignment_id: UUID) -> None:
    assignment, _ = await get_editable_assignment(uow, caller, assignment_id)
    if assignment.posted_at:
        await emit_classwork_deletion(uow, caller.org_id, assignment.class_id)
    await uow.session.delete(assignment)


async def post_scheduled_assignments(uow: UnitOfWork) -> None:
    """An assignment of a class that has since been archived becomes a draft."""
    rows = await uow.session.execute(
        select(Assignment, SchoolClass)
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(Assignment.scheduled_at <= uow.now)
        # Posting takes a lock for each organisation, so concurrent sweeps need one order.
        .order_by(SchoolClass.org_id)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(of=Assignment, key_share=True, skip_locked=True)
    )
    for assignment, school_class in rows.all():
        if school_class.archived_at:
            assignment.scheduled_at = None
        else:
            await post_assignment(uow, assignment, school_class)
