from sqlalchemy import exists, select

from rabiang.classes.access import build_visible_class_filter
from rabiang.classes.models import SchoolClass
from rabiang.content.access import build_catalogue_filter
from rabiang.content.models import ContentItem, ContentProgress, LessonAssignment
from rabiang.core.agenda import AgendaItem, AgendaKind, get_agenda_bounds
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Role


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """A student's unfinished lessons that are due today or tomorrow."""
    if caller.role is not Role.STUDENT:
        return []
    start, end = get_agenda_bounds(uow.now, caller.time_zone, includes_tomorrow=True)
    is_finished = exists().where(
        ContentProgress.item_id == ContentItem.id,
        ContentProgress.user_id == caller.user_id,
        ContentProgress.finished_at.is_not(None),
    )
    rows = await uow.session.execute(
        select(
            LessonAssignment.id,
            LessonAssignment.item_id,
            LessonAssignment.due_at.label("at"),
            ContentItem.title,
            ContentItem.learning_area,
            SchoolClass.name.label("context"),
        )
        .join(SchoolClass, SchoolClass.id == LessonAssignment.class_id)
        .join(ContentItem, ContentItem.id == LessonAssignment.item_id)
        .where(
            build_visible_class_filter(caller),
            build_catalogue_filter(caller),
            SchoolClass.archived_at.is_(None),
            LessonAssignment.due_at >= start,
            LessonAssignment.due_at < end,
            ~is_finished,
        )
    )
    return [
        AgendaItem(**row, kind=AgendaKind.LESSON, path=f"lessons/{row.item_id}")
        for row in rows.mappings()
    ]
