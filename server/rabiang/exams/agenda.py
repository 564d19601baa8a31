from sqlalchemy import and_, or_, select

from rabiang.classes.access import build_visible_class_filter
from rabiang.classes.models import ClassMember, SchoolClass
from rabiang.core.agenda import AgendaItem, AgendaKind
from rabiang.core.clock import get_day_bounds, get_local_date
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.exams.models import ClassExam
from rabiang.exams.scores import build_finished_filter
from rabiang.organisations.caller import Caller


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """Exams of the caller's own classes that open or close today, until over or finished."""
    own_class_ids = select(ClassMember.class_id).where(ClassMember.user_id == caller.user_id)
    start, end = get_day_bounds(get_local_date(uow.now, caller.time_zone), caller.time_zone)
    opens_today = and_(ClassExam.opens_at >= start, ClassExam.opens_at < end)
    rows = await uow.session.execute(
        select(
            ClassExam.id,
            ClassExam.title,
            ClassExam.opens_at,
            ClassExam.closes_at,
            SchoolClass.name_with_room.label("name"),
            SchoolClass.learning_area,
        )
        .join(SchoolClass, SchoolClass.id == ClassExam.class_id)
        .where(
            build_visible_class_filter(caller),
            SchoolClass.id.in_(own_class_ids),
            SchoolClass.archived_at.is_(None),
            or_(opens_today, ClassExam.closes_at < end),
            or_(ClassExam.closes_at.is_(None), ClassExam.closes_at > uow.now),
            ~build_finished_filter(caller.user_id),
        )
    )
    return [
        AgendaItem(
            id=row.id,
            kind=AgendaKind.EXAM,
            title=row.title,
            context=row.name,
            at=row.opens_at if row.opens_at >= start else row.closes_at,
            learning_area=row.learning_area,
            path=f"class-exams/{row.id}",
        )
        for row in rows
    ]
