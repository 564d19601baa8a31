"""A class's announcements and posted work: pinned entries first, then the newest."""

from uuid import UUID

from sqlalchemy import Subquery, false, null, select, union_all

from rabiang.classes.access import get_class_access
from rabiang.classes.announcements import load_announcement_details
from rabiang.classes.models import Announcement
from rabiang.classwork.schemas import ClassStreamEntry, ClassworkReference
from rabiang.classwork.sources import STUDENT_WORK, WORK
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


def select_entries(work: Subquery) -> Subquery:
    return union_all(
        select(
            work.c.id,
            work.c.class_id,
            work.c.posted_at,
            false().label("is_pinned"),
            work.c.kind,
            work.c.title,
            work.c.due_at,
        ).where(work.c.posted_at.is_not(None)),
        select(
            Announcement.id,
            Announcement.class_id,
            Announcement.created_at,
            Announcement.is_pinned,
            null(),
            null(),
            null(),
        ),
    ).subquery()


TEACHER_ENTRIES = select_entries(WORK)
STUDENT_ENTRIES = select_entries(STUDENT_WORK)


async def list_stream(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> Page[ClassStreamEntry]:
    access = await get_class_access(uow, caller, class_id)
    entries = TEACHER_ENTRIES if access.is_teacher else STUDENT_ENTRIES
    statement = (
        select(entries)
        .where(entries.c.class_id == class_id)
        .params(student_id=caller.user_id, now=uow.now)
    )
    sort_key = [entries.c.is_pinned, entries.c.posted_at, entries.c.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key, descending=True)
    announcement_ids = [row.id for row in rows if row.kind is None]
    announcements = await load_announcement_details(uow, caller, access, announcement_ids)
    items = [
        ClassStreamEntry(
            id=row.id,
            posted_at=row.posted_at,
            announcement=announcements.get(row.id),
            work=ClassworkReference.model_validate(row) if row.kind else None,
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
