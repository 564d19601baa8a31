from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select

from rabiang.classes.models import ClassMember, SchoolClass
from rabiang.content.access import build_catalogue_filter, build_listed_filter
from rabiang.content.models import ContentBookmark, ContentItem, ContentProgress
from rabiang.content.schemas import (
    CatalogueOverview,
    CatalogueQuery,
    CatalogueScope,
    LessonSummary,
    StudyList,
    StudyListQuery,
)
from rabiang.content.search_text import encode_search_text
from rabiang.content.standards import list_strand_standard_codes
from rabiang.content.summaries import (
    CATALOGUE_SORT_KEY,
    build_lesson_summary,
    select_lesson_summaries,
)
from rabiang.core.curriculum import Level
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.schools.models import Enrolment, Homeroom

OVERVIEW_LESSON_COUNT = 3
MAX_SUBJECT_COUNT = 100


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
        search_text = encode_search_text(query.search)
        filters.append(ContentItem.search_text.contains(search_text, autoescape=True))
    return filters


async def list_lessons(
    uow: UnitOfWork, caller: Caller, query: CatalogueQuery
) -> Page[LessonSummary]:
    if query.uses_own_level:
        query = query.model_copy(update={"level": await find_own_level(uow, caller)})
    statement = select_lesson_summaries(caller).where(
        build_catalogue_filter(caller), *build_query_filters(query)
    )
    rows, next_cursor = await fetch_page(uow.session, statement, query, CATALOGUE_SORT_KEY)
    return Page(items=[build_lesson_summary(caller, row) for row in rows], next_cursor=next_cursor)


async def list_subjects(uow: UnitOfWork, caller: Caller, scope: CatalogueScope) -> list[str]:
    filters = build_query_filters(CatalogueQuery(**dict(scope)))
    subjects = await uow.session.scalars(
        select(ContentItem.subject)
        .where(build_catalogue_filter(caller), *filters)
        .group_by(ContentItem.subject)
        .order_by(ContentItem.subject.collate("th-TH-x-icu"))
        .limit(MAX_SUBJECT_COUNT)
    )
    return list(subjects)


async def list_study_lessons(
    uow: UnitOfWork, caller: Caller, query: StudyListQuery
) -> Page[LessonSummary]:
    """The caller's own lessons, most recent first."""
    statement = select_lesson_summaries(caller)
    sorted_at: SQLColumnExpression[Any]
    match query.study_list:
        case StudyList.IN_PROGRESS:
            sorted_at = ContentProgress.updated_at
            statement = statement.where(
                build_catalogue_filter(caller),
                ContentProgress.fraction > 0,
                ContentProgress.finished_at.is_(None),
            )
        case StudyList.FINISHED:
            sorted_at = ContentProgress.finished_at
            statement = statement.where(build_listed_filter(caller), sorted_at.is_not(None))
        case StudyList.BOOKMARKED:
            sorted_at = ContentBookmark.created_at
            is_own_bookmark = and_(
                ContentBookmark.item_id == ContentItem.id, ContentBookmark.user_id == caller.user_id
            )
            statement = statement.join(ContentBookmark, is_own_bookmark).where(
                build_listed_filter(caller)
            )
    rows, next_cursor = await fetch_page(
        uow.session, statement, query, [sorted_at, ContentItem.id], descending=True
    )
    return Page(items=[build_lesson_summary(caller, row) for row in rows], next_cursor=next_cursor)


async def find_own_level(uow: UnitOfWork, caller: Caller) -> Level | None:
    homeroom_level = (
        select(Homeroom.level)
        .join(Enrolment, Enrolment.homeroom_id == Homeroom.id)
        .where(Enrolment.org_id == caller.org_id, Enrolment.student_id == caller.user_id)
        .order_by(Enrolment.academic_year.desc())
        .limit(1)
    )
    class_level = (
        select(SchoolClass.level)
        .join(ClassMember, ClassMember.class_id == SchoolClass.id)
        .where(SchoolClass.org_id == caller.org_id, ClassMember.user_id == caller.user_id)
        .order_by(SchoolClass.created_at.desc())
        .limit(1)
    )
    level: Level | None = await uow.session.scalar(
        select(func.coalesce(homeroom_level.scalar_subquery(), class_level.scalar_subquery()))
    )
    return level


async def get_overview(uow: UnitOfWork, caller: Caller) -> CatalogueOverview:
    query = StudyListQuery(study_list=StudyList.IN_PROGRESS, limit=OVERVIEW_LESSON_COUNT)
    return CatalogueOverview(
        own_level=await find_own_level(uow, caller),
        in_progress=(await list_study_lessons(uow, caller, query)).items,
    )
