from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import User
from rabiang.classes.access import (
    ClassAccess,
    build_class_access,
    build_visible_class_filter,
    get_editable_class,
)
from rabiang.classes.events import emit_classwork_deletion
from rabiang.classes.models import ClassRole, SchoolClass
from rabiang.classes.roster import build_class_student, select_member_ids, select_students
from rabiang.content.models import ContentProgress, LessonAssignment
from rabiang.content.schemas import (
    LessonAssignmentCreate,
    LessonAssignmentDetail,
    LessonAssignmentUpdate,
    LessonSummary,
    StudentLessonProgress,
)
from rabiang.content.summaries import load_lesson_summaries, require_available_lessons
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller


async def notify_students(
    uow: UnitOfWork, school_class: SchoolClass, lessons: list[LessonSummary]
) -> None:
    student_ids = await uow.session.scalars(
        select_member_ids(school_class.org_id, school_class.id, ClassRole.STUDENT)
    )
    content = NotificationContent(
        category=NotificationCategory.CLASSES,
        title_th=f"บทเรียนใหม่ใน {school_class.name}",
        title_en=f"New lesson in {school_class.name}",
        body=", ".join(lesson.title for lesson in lessons),
        path=f"lessons/{lessons[0].id}" if len(lessons) == 1 else f"classes/{school_class.id}",
    )
    await notify_members(uow, school_class.org_id, student_ids, content)


async def assign_lessons(uow: UnitOfWork, caller: Caller, request: LessonAssignmentCreate) -> None:
    """A lesson that a class already has takes the new unit and due time, and notifies nobody."""
    await require_available_lessons(uow, caller, request.item_ids)
    lessons = await load_lesson_summaries(uow, caller, request.item_ids)
    item_ids = list(dict.fromkeys(request.item_ids))
    changes = {"unit": request.unit, "due_at": request.due_at}
    for class_id in sorted(set(request.class_ids)):
        school_class = await get_editable_class(uow, caller, class_id)
        assigned_ids = set(
            await uow.session.scalars(
                select(LessonAssignment.item_id).where(LessonAssignment.class_id == class_id)
            )
        )
        columns = {**changes, "class_id": class_id, "created_at": uow.now}
        await uow.session.execute(
            insert(LessonAssignment).on_conflict_do_update(
                index_elements=["class_id", "item_id"], set_=changes
            ),
            [{**columns, "item_id": item_id} for item_id in item_ids],
        )
        new_lessons = [lessons[item_id] for item_id in item_ids if item_id not in assigned_ids]
        if new_lessons:
            await notify_students(uow, school_class, new_lessons)


async def get_visible_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> tuple[LessonAssignment, ClassAccess]:
    result = await uow.session.execute(
        select(LessonAssignment, SchoolClass)
        .join(SchoolClass, SchoolClass.id == LessonAssignment.class_id)
        .where(LessonAssignment.id == assignment_id, build_visible_class_filter(caller))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"lesson_assignment_id={assignment_id} not found")
    return row.LessonAssignment, build_class_access(caller, row.SchoolClass)


async def get_editable_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> LessonAssignment:
    assignment, access = await get_visible_assignment(uow, caller, assignment_id)
    access.require_teacher()
    access.require_unarchived()
    return assignment


async def list_student_progress(
    uow: UnitOfWork, caller: Caller, school_class: SchoolClass, item_id: UUID
) -> list[StudentLessonProgress]:
    is_student_progress = and_(
        ContentProgress.user_id == User.id, ContentProgress.item_id == item_id
    )
    fraction = func.coalesce(ContentProgress.fraction, 0).label("fraction")
    rows = await uow.session.execute(
        select_students(school_class)
        .add_columns(fraction, ContentProgress.finished_at)
        .outerjoin(ContentProgress, is_student_progress)
    )
    return [
        StudentLessonProgress(
            student=build_class_student(caller, row),
            fraction=row.fraction,
            finished_at=row.finished_at,
        )
        for row in rows
    ]


async def get_assignment_detail(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID
) -> LessonAssignmentDetail:
    assignment, access = await get_visible_assignment(uow, caller, assignment_id)
    lessons = await load_lesson_summaries(uow, caller, [assignment.item_id])
    students = None
    if access.is_teacher:
        students = await list_student_progress(uow, caller, access.school_class, assignment.item_id)
    return LessonAssignmentDetail(
        id=assignment.id,
        class_id=assignment.class_id,
        class_name=access.school_class.name,
        level=access.school_class.level,
        room_number=access.school_class.room_number,
        unit=assignment.unit,
        due_at=assignment.due_at,
        lesson=lessons[assignment.item_id],
        students=students,
        can_manage=access.is_teacher and access.school_class.archived_at is None,
    )


async def update_assignment(
    uow: UnitOfWork, caller: Caller, assignment_id: UUID, request: LessonAssignmentUpdate
) -> None:
    assignment = await get_editable_assignment(uow, caller, assignment_id)
    assignment.unit = request.unit
    assignment.due_at = request.due_at


async def delete_assignment(uow: UnitOfWork, caller: Caller, assignment_id: UUID) -> None:
    assignment = await get_editable_assignment(uow, caller, assignment_id)
    await emit_classwork_deletion(uow, caller.org_id, assignment.class_id)
    await uow.session.delete(assignment)
