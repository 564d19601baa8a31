"""Home's exams. They depend on the gradebook, which `exams` cannot import."""

from sqlalchemy import and_, exists, or_, select

from rabiang.classes.access import build_visible_class_filter
from rabiang.classes.models import ClassMember, SchoolClass
from rabiang.classwork.entered_exams import build_cell_join
from rabiang.core.agenda import AgendaItem, AgendaKind, AgendaRoom, get_agenda_bounds
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam
from rabiang.exams.scores import build_finished_filter
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """The caller's unfinished exams that open or close today or, for a student, tomorrow."""
    own_class_ids = select(ClassMember.class_id).where(ClassMember.user_id == caller.user_id)
    is_student = caller.role is Role.STUDENT
    start, end = get_agenda_bounds(uow.now, caller.time_zone, includes_tomorrow=is_student)
    opens_in_bounds = and_(ClassExam.opens_at >= start, ClassExam.opens_at < end)
    rows = await uow.session.execute(
        select(
            ClassExam.id,
            ClassExam.title,
            ClassExam.opens_at,
            ClassExam.closes_at,
            SchoolClass.name,
            SchoolClass.level,
            SchoolClass.room_number,
            SchoolClass.learning_area,
        )
        .join(SchoolClass, SchoolClass.id == ClassExam.class_id)
        .where(
            build_visible_class_filter(caller),
            SchoolClass.id.in_(own_class_ids),
            SchoolClass.archived_at.is_(None),
            or_(opens_in_bounds, ClassExam.closes_at < end),
            or_(ClassExam.closes_at.is_(None), ClassExam.closes_at > uow.now),
            ~build_finished_filter(caller.user_id),
            ~exists().where(build_cell_join(caller.user_id)),
        )
    )
    items = []
    for row in rows:
        is_closing = row.opens_at <= uow.now and row.closes_at is not None
        items.append(
            AgendaItem(
                id=row.id,
                kind=AgendaKind.CLOSING_EXAM if is_closing else AgendaKind.EXAM,
                title=row.title,
                context=row.name,
                room=None if is_student else AgendaRoom.model_validate(row),
                at=row.closes_at if is_closing else row.opens_at,
                learning_area=row.learning_area,
                path=f"class-exams/{row.id}",
            )
        )
    return items
