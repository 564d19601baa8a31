"""The catalogue lessons that an assignment carries."""

from sqlalchemy import func, select

from rabiang.assignments.models import Assignment
from rabiang.assignments.schemas import AttachedLesson
from rabiang.classes.access import ClassAccess
from rabiang.classes.models import ClassRole
from rabiang.classes.roster import select_member_ids
from rabiang.content.models import ContentItem, ContentProgress
from rabiang.content.summaries import build_lesson_summary, select_lesson_summaries
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


async def list_attached_lessons(
    uow: UnitOfWork, caller: Caller, assignment: Assignment, access: ClassAccess
) -> list[AttachedLesson]:
    if not assignment.lesson_ids:
        return []
    student_ids = select_member_ids(caller.org_id, assignment.class_id, ClassRole.STUDENT)
    finished_ids = (
        select(func.array_agg(ContentProgress.user_id))
        .where(
            ContentProgress.item_id == ContentItem.id,
            ContentProgress.user_id.in_(student_ids),
            ContentProgress.finished_at.is_not(None),
        )
        .correlate(ContentItem)
    )
    rows = await uow.session.execute(
        select_lesson_summaries(caller)
        .add_columns(finished_ids.label("finished_ids"))
        .where(ContentItem.id.in_(assignment.lesson_ids))
    )
    return [
        AttachedLesson(
            lesson=build_lesson_summary(caller, row),
            finished_student_ids=(row.finished_ids or []) if access.is_teacher else None,
        )
        for row in sorted(rows, key=lambda row: assignment.lesson_ids.index(row.id))
    ]
