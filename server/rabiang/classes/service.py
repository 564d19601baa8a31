from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select

from rabiang.classes.access import build_class_access, build_visible_class_filter
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classes.roster import select_member_ids
from rabiang.classes.schemas import ClassAction, ClassCreate, ClassDetail, ClassSummary
from rabiang.core.errors import NotFoundError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import Term
from rabiang.schools.terms import get_current_term


def select_visible_classes(caller: Caller) -> Select[SchoolClass, Term, int]:
    student_count = (
        select_member_ids(caller.org_id, SchoolClass.id, ClassRole.STUDENT)
        .with_only_columns(func.count())
        .scalar_subquery()
    )
    return (
        select(SchoolClass, Term, student_count.label("student_count"))
        .join(Term, Term.id == SchoolClass.term_id)
        .where(build_visible_class_filter(caller))
    )


def build_class_summary(row: Row[*tuple[Any, ...]]) -> ClassSummary:
    school_class: SchoolClass = row.SchoolClass
    return ClassSummary(
        id=school_class.id,
        name=school_class.name,
        level=school_class.level,
        learning_area=school_class.learning_area,
        subject=school_class.subject,
        subject_code=school_class.subject_code,
        term_label=row.Term.label,
        student_count=row.student_count,
    )


async def list_classes(uow: UnitOfWork, caller: Caller, query: PageQuery) -> Page[ClassSummary]:
    statement = select_visible_classes(caller).where(SchoolClass.archived_at.is_(None))
    sort_key = [SchoolClass.name, SchoolClass.id]
    rows, next_cursor = await fetch_page(uow.session, statement, query, sort_key)
    return Page(items=[build_class_summary(row) for row in rows], next_cursor=next_cursor)


async def get_class_detail(uow: UnitOfWork, caller: Caller, class_id: UUID) -> ClassDetail:
    statement = select_visible_classes(caller).where(SchoolClass.id == class_id)
    row = (await uow.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"class_id={class_id} not found")
    access = build_class_access(caller, row.SchoolClass)
    can_manage = access.is_teacher and access.school_class.archived_at is None
    return ClassDetail(
        **dict(build_class_summary(row)),
        is_teacher=access.is_teacher,
        allowed_actions=[ClassAction.MANAGE] if can_manage else [],
    )


async def create_class(uow: UnitOfWork, caller: Caller, request: ClassCreate) -> ClassDetail:
    caller.require_permission(Permission.TEACH)
    is_repeat = await uow.session.get(SchoolClass, request.id) is not None
    if not is_repeat:
        term = await get_current_term(uow, caller)
        uow.session.add(
            SchoolClass(**dict(request), org_id=caller.org_id, term_id=term.id, created_at=uow.now)
        )
        await uow.session.flush()
        uow.session.add(
            ClassMember(class_id=request.id, user_id=caller.user_id, role=ClassRole.TEACHER)
        )
    return await get_class_detail(uow, caller, request.id)
