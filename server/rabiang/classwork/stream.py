"""A class's announcements and posted work: pinned entries first, then the newest."""

from uuid import UUID

from sqlalchemy import false, null, select, union_all

from rabiang.classes.access import get_class_access
from rabiang.classes.announcements import load_announcement_details
from rabiang.classes.models import Announcement
from rabiang.classes.paging import AFTER_ALL_TIMES, ANY_ID, bind_first_boundary, limit_to_page
from rabiang.classes.parameters import CLASS_ID
from rabiang.classwork.schemas import ClassStreamEntry
from rabiang.classwork.sources import NO_LESSON_ID, TEACHER_SOURCES
from rabiang.core.pagination import AnySelect, Page, PagedStatement, PageQuery
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


def select_work_entries(source: AnySelect) -> AnySelect:
    work = source.selected_columns
    entries = source.with_only_columns(
        false().label("is_pinned"), work.posted_at, work.id, work.kind, work.title, work.lesson_id
    ).where(work.class_id == CLASS_ID, work.posted_at.is_not(None))
    return limit_to_page(entries, false(), work.posted_at, work.id, constant_count=1)


ANNOUNCEMENT_KEY = (Announcement.is_pinned, Announcement.created_at, Announcement.id)
ANNOUNCEMENTS = select(*ANNOUNCEMENT_KEY, null(), null(), NO_LESSON_ID).where(
    Announcement.class_id == CLASS_ID
)
ENTRIES = union_all(
    *map(select_work_entries, TEACHER_SOURCES), limit_to_page(ANNOUNCEMENTS, *ANNOUNCEMENT_KEY)
).subquery()
STREAM_PAGES = PagedStatement(
    select(ENTRIES), [ENTRIES.c.is_pinned, ENTRIES.c.posted_at, ENTRIES.c.id], descending=True
)
FIRST_BOUNDARY = bind_first_boundary(True, AFTER_ALL_TIMES, ANY_ID)


async def list_stream(
    uow: UnitOfWork, caller: Caller, class_id: UUID, query: PageQuery
) -> Page[ClassStreamEntry]:
    access = await get_class_access(uow, caller, class_id)
    rows, next_cursor = await STREAM_PAGES.fetch_page(
        uow.session, query, class_id=class_id, **FIRST_BOUNDARY
    )
    announcement_ids = [row.id for row in rows if row.kind is None]
    announcements = await load_announcement_details(uow, caller, access, announcement_ids)
    items = [
        ClassStreamEntry(
            id=row.id,
            posted_at=row.posted_at,
            announcement=announcements.get(row.id),
            work=row._asdict() if row.kind else None,
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
