from sqlalchemy import exists, select

from rabiang.assignments.models import Assignment, Submission
from rabiang.classes.access import build_visible_class_filter
from rabiang.classes.models import SchoolClass
from rabiang.core.agenda import AgendaItem, AgendaKind
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """A student's unsubmitted work that is due today."""
    if caller.role is not Role.STUDENT:
        return []
    start, end = get_day_bounds(get_local_date(uow.now, caller.time_zone), caller.time_zone)
    is_submitted = exists().where(
        Submission.assignment_id == Assignment.id, Submission.student_id == caller.user_id
    )
    rows = await uow.session.execute(
        select(
            Assignment.id,
            Assignment.title,
            Assignment.due_at,
            SchoolClass.name,
            SchoolClass.learning_area,
        )
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(
            build_visible_class_filter(caller),
            SchoolClass.archived_at.is_(None),
            Assignment.due_at >= start,
            Assignment.due_at < end,
            ~is_submitted,
        )
    )
    return [
        AgendaItem(
            id=row.id,
            kind=AgendaKind.ASSIGNMENT,
            title=row.title,
            context=row.name,
            at=row.due_at,
            learning_area=row.learning_area,
            path=f"assignments/{row.id}",
        )
        for row in rows
    ]
