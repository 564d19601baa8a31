from functools import cache
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import Row, func, select

from rabiang.classes.access import (
    build_class_access,
    build_role_filter,
    get_class_access,
    get_editable_class,
    get_required_role,
)
from rabiang.classes.errors import ClassErrorCode
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classes.parameters import CLASS_ID
from rabiang.classes.roster import emit_class_list_change, insert_homeroom_students
from rabiang.classes.schemas import (
    ClassAction,
    ClassCreate,
    ClassDetail,
    ClassListQuery,
    ClassSummary,
    ClassUpdate,
)
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import AnySelect, Page, PagedStatement
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import Homeroom, Term
from rabiang.schools.terms import get_current_term

# Read once for the page. A join would read the school's memberships again for each class.
INACTIVE_USER_IDS = select(Membership.user_id).where(
    Membership.org_id == BoundCaller.org_id, Membership.status != MembershipStatus.ACTIVE
)
STUDENT_COUNT = select(func.count()).where(
    ClassMember.class_id == SchoolClass.id,
    ClassMember.role == ClassRole.STUDENT,
    ClassMember.user_id.not_in(INACTIVE_USER_IDS),
)


def select_visible_classes(role: ClassRole | None) -> AnySelect:
    return (
        select(SchoolClass, Term, STUDENT_COUNT.label("student_count"), Homeroom.room_number)
        .join(Term, Term.id == SchoolClass.term_id)
        .outerjoin(Homeroom, Homeroom.id == SchoolClass.homeroom_id)
        .where(build_role_filter(role))
    )


@cache
def build_class_pages(role: ClassRole | None, is_archived: bool) -> PagedStatement:
    has_archive_time = SchoolClass.archived_at.is_not(None)
    return PagedStatement(
        select_visible_classes(role).where(has_archive_time if is_archived else ~has_archive_time),
        [SchoolClass.name, func.coalesce(Homeroom.room_number, 0), SchoolClass.id],
    )


@cache
def select_class_detail(role: ClassRole | None) -> AnySelect:
    return select_visible_classes(role).where(SchoolClass.id == CLASS_ID)


def build_class_summary(row: Row[*tuple[Any, ...]]) -> ClassSummary:
    school_class: SchoolClass = row.SchoolClass
    return ClassSummary(
        id=school_class.id,
        name=school_class.name,
        level=school_class.level,
        room_number=row.room_number,
        learning_area=school_class.learning_area,
        subject=school_class.subject,
        subject_code=school_class.subject_code,
        term_label=row.Term.label,
        student_count=row.student_count,
        is_archived=school_class.archived_at is not None,
    )


async def list_classes(
    uow: UnitOfWork, caller: Caller, query: ClassListQuery
) -> Page[ClassSummary]:
    pages = build_class_pages(get_required_role(caller), query.archived)
    rows, next_cursor = await pages.fetch_page(uow.session, query, **get_caller_parameters(caller))
    return Page(items=[build_class_summary(row) for row in rows], next_cursor=next_cursor)


async def get_class_detail(uow: UnitOfWork, caller: Caller, class_id: UUID) -> ClassDetail:
    statement = select_class_detail(get_required_role(caller))
    parameters = {**get_caller_parameters(caller), "class_id": class_id}
    row = (await uow.session.execute(statement, parameters)).one_or_none()
    if row is None:
        raise NotFoundError(f"class_id={class_id} not found")
    school_class = row.SchoolClass
    is_teacher = build_class_access(caller, school_class).is_teacher
    teacher_action = ClassAction.RESTORE if school_class.archived_at else ClassAction.MANAGE
    return ClassDetail(
        **dict(build_class_summary(row)),
        term_id=school_class.term_id,
        credits=school_class.credits,
        hours=school_class.hours,
        is_teacher=is_teacher,
        allowed_actions=[teacher_action] if is_teacher else [],
    )


async def get_requested_term(uow: UnitOfWork, caller: Caller, term_id: UUID | None) -> Term:
    if term_id is None:
        return await get_current_term(uow, caller)
    term = await uow.session.get(Term, term_id)
    if term is None or term.org_id != caller.org_id:
        raise NotFoundError(f"term_id={term_id} not found")
    return term


async def list_requested_homeroom_ids(
    uow: UnitOfWork, term: Term, request: ClassCreate
) -> list[UUID]:
    """Return `request.homeroom_ids` in room order. Each must match the level and the year."""
    homeroom_ids = list(
        await uow.session.scalars(
            select(Homeroom.id)
            .where(
                Homeroom.id.in_(request.homeroom_ids),
                Homeroom.org_id == term.org_id,
                Homeroom.academic_year == term.academic_year,
                Homeroom.level == request.level,
            )
            .order_by(Homeroom.room_number)
        )
    )
    if set(homeroom_ids) != set(request.homeroom_ids):
        raise ConflictError(
            ClassErrorCode.CLASS_HOMEROOM_UNAVAILABLE,
            f"homeroom_ids must be of level={request.level} in year={term.academic_year}",
            field="homeroomIds",
        )
    return homeroom_ids


async def create_class(uow: UnitOfWork, caller: Caller, request: ClassCreate) -> ClassDetail:
    """Create one class for each homeroom, and return the first, which has `request.id`."""
    caller.require_permission(Permission.TEACH)
    if await uow.session.get(SchoolClass, request.id):
        return await get_class_detail(uow, caller, request.id)
    term = await get_requested_term(uow, caller, request.term_id)
    homeroom_ids = await list_requested_homeroom_ids(uow, term, request)
    for index, homeroom_id in enumerate(homeroom_ids or [None]):
        school_class = SchoolClass(
            **dict(ClassUpdate.model_validate(request.model_dump())),
            id=uuid5(request.id, str(homeroom_id)) if index else request.id,
            org_id=caller.org_id,
            term_id=term.id,
            homeroom_id=homeroom_id,
            created_at=uow.now,
        )
        uow.session.add(school_class)
        await uow.session.flush()
        uow.session.add(
            ClassMember(class_id=school_class.id, user_id=caller.user_id, role=ClassRole.TEACHER)
        )
        if homeroom_id:
            await insert_homeroom_students(uow, school_class, homeroom_id)
    return await get_class_detail(uow, caller, request.id)


async def update_class(
    uow: UnitOfWork, caller: Caller, class_id: UUID, request: ClassUpdate
) -> ClassDetail:
    school_class = await get_editable_class(uow, caller, class_id)
    if request.level is not school_class.level:
        school_class.homeroom_id = None
    for name, value in request:
        setattr(school_class, name, value)
    return await get_class_detail(uow, caller, class_id)


async def set_class_archived(
    uow: UnitOfWork, caller: Caller, class_id: UUID, *, is_archived: bool
) -> None:
    access = await get_class_access(uow, caller, class_id)
    access.require_teacher()
    access.school_class.archived_at = uow.now if is_archived else None
    await emit_class_list_change(uow, caller.org_id, SchoolClass.id == class_id)
