from datetime import timedelta
from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, func, null, select

from rabiang.assignments.models import Assignment, Submission, SubmissionStatus, ToDoEntry
from rabiang.assignments.status import build_overdue_filter
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classes.parameters import NOW
from rabiang.classes.roster import select_member_ids
from rabiang.core.agenda import AgendaItem, AgendaKind, AgendaRoom, get_agenda_bounds
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role
from rabiang.organisations.permissions import Permission

MAX_GRADING_ITEM_COUNT = 3
# Older missing work is only on the to-do list.
MISSING_WORK_PERIOD = timedelta(days=7)


def select_own_assignments(role: ClassRole) -> Select[*tuple[Any, ...]]:
    """Posted assignments of the unarchived classes in which the caller has `role`."""
    own_class_ids = select(ClassMember.class_id).where(
        ClassMember.user_id == BoundCaller.user_id, ClassMember.role == role
    )
    return (
        select(
            Assignment.id,
            Assignment.title,
            SchoolClass.name,
            SchoolClass.level,
            SchoolClass.room_number,
            SchoolClass.learning_area,
        )
        .join(SchoolClass, SchoolClass.id == Assignment.class_id)
        .where(
            SchoolClass.org_id == BoundCaller.org_id,
            SchoolClass.id.in_(own_class_ids),
            SchoolClass.archived_at.is_(None),
            Assignment.posted_at.is_not(None),
        )
    )


@cache
def select_work_due_soon() -> Select[*tuple[Any, ...]]:
    return (
        select_own_assignments(ClassRole.STUDENT)
        .add_columns(ToDoEntry.due_at.label("at"), null().label("waiting_count"))
        .add_columns(build_overdue_filter(ToDoEntry.due_at, NOW).label("is_overdue"))
        .join(ToDoEntry, ToDoEntry.assignment_id == Assignment.id)
        .where(
            ToDoEntry.student_id == BoundCaller.user_id,
            ToDoEntry.class_id == SchoolClass.id,
            ~ToDoEntry.is_done,
            ToDoEntry.due_at >= bindparam("start"),
            ToDoEntry.due_at < bindparam("end"),
        )
    )


@cache
def select_work_to_grade() -> Select[*tuple[Any, ...]]:
    student_ids = select_member_ids(BoundCaller.org_id, Assignment.class_id, ClassRole.STUDENT)
    return (
        select_own_assignments(ClassRole.TEACHER)
        .add_columns(Assignment.due_at.label("at"), func.count().label("waiting_count"))
        .join(Submission, Submission.assignment_id == Assignment.id)
        .where(
            Submission.status == SubmissionStatus.SUBMITTED,
            student_ids.where(ClassMember.user_id == Submission.student_id).exists(),
        )
        .group_by(Assignment.id, SchoolClass.id)
        .order_by(Assignment.due_at)
        .limit(MAX_GRADING_ITEM_COUNT)
    )


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """A student's outstanding work up to tomorrow's, or a teacher's oldest ungraded work."""
    is_student = caller.role is Role.STUDENT
    if is_student:
        kind, statement = AgendaKind.ASSIGNMENT, select_work_due_soon()
    elif caller.has_permission(Permission.TEACH):
        kind, statement = AgendaKind.GRADING, select_work_to_grade()
    else:
        return []
    start, end = get_agenda_bounds(uow.now, caller.time_zone, includes_tomorrow=True)
    parameters = {
        **get_caller_parameters(caller),
        "start": start - MISSING_WORK_PERIOD,
        "end": end,
        "now": uow.now,
    }
    return [
        AgendaItem(
            id=row.id,
            kind=AgendaKind.MISSING_ASSIGNMENT if is_student and row.is_overdue else kind,
            title=row.title,
            context=row.name,
            room=AgendaRoom.model_validate(row) if kind is AgendaKind.GRADING else None,
            at=row.at,
            count=row.waiting_count,
            learning_area=row.learning_area,
            path=f"assignments/{row.id}",
        )
        for row in await uow.session.execute(statement, parameters)
    ]
