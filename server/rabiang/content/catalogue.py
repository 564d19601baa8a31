from sqlalchemy import ColumnElement

from rabiang.content.access import build_catalogue_filter
from rabiang.content.models import ContentItem
from rabiang.content.schemas import CatalogueQuery, LessonSummary
from rabiang.content.standards import list_strand_standard_codes
from rabiang.content.summaries import (
    CATALOGUE_SORT_KEY,
    build_lesson_summary,
    select_lesson_summaries,
)
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.text import build_search_filter
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


def build_query_filters(query: CatalogueQuery) -> list[ColumnElement[bool]]:
    equalities = [
        (ContentItem.level, query.level),
        (ContentItem.learning_area, query.learning_area),
        (ContentItem.subject, query.subject),
        (ContentItem.kind, query.kind),
    ]
    filters = [column == value for column, value in equalities if value]
    if query.strand_code:
        standard_codes = list_strand_standard_codes(query.strand_code)
        filters.append(ContentItem.standard_codes.overlap(standard_codes))
    if query.search.strip():
        filters.append(build_search_filter(ContentItem.search_text, query.search))
    return filters


async def list_lessons(
    uow: UnitOfWork, caller: Caller, query: CatalogueQuery
) -> Page[LessonSummary]:
    statement = select_lesson_summaries(caller).where(
        build_catalogue_filter(caller), *build_query_filters(query)
    )
    rows, next_cursor = await fetch_page(uow.session, statement, query, CATALOGUE_SORT_KEY)
    return Page(items=[build_lesson_summary(caller, row) for row in rows], next_cursor=next_cursor)
