from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, Select, and_, delete, func, insert, select, update

from rabiang.accounts.models import User
from rabiang.core.curriculum import Level
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import PERSON_COLUMNS, build_person, require_active_members
from rabiang.organisations.permissions import Permission, list_roles_with
from rabiang.organisations.service import lock_organisation
from rabiang.schools.access import (
    build_supervised_filter,
    get_supervised_homeroom,
    select_member_records,
)
from rabiang.schools.errors import SchoolErrorCode
from rabiang.schools.models import Enrolment, Homeroom
from rabiang.schools.schemas import (
    HomeroomAction,
    HomeroomDetail,
    HomeroomInput,
    HomeroomListItem,
    HomeroomStudent,
    LoginState,
)
from rabiang.schools.terms import get_current_term, select_current_academic_year

LEVELS = list(Level)
# Join condition from `Enrolment` to the membership of a student who is still at the school.
IS_ACTIVE_STUDENT = and_(
    Membership.org_id == Enrolment.org_id,
    Membership.user_id == Enrolment.student_id,
    Membership.status == MembershipStatus.ACTIVE,
    Membership.role == Role.STUDENT,
)


def get_homeroom_sort_key(homeroom: Homeroom | HomeroomListItem) -> tuple[int, int]:
    return LEVELS.index(homeroom.level), homeroom.room_number


def select_current_homerooms(caller: Caller) -> Select[*tuple[Any, ...]]:
    student_counts = (
        select(Enrolment.homeroom_id, func.count().label("student_count"))
        .join(Membership, IS_ACTIVE_STUDENT)
        .where(Enrolment.org_id == caller.org_id)
        .group_by(Enrolment.homeroom_id)
        .subquery()
    )
    student_count = func.coalesce(student_counts.c.student_count, 0).label("student_count")
    return (
        select(Homeroom, *PERSON_COLUMNS, student_count)
        .outerjoin(User, User.id == Homeroom.teacher_id)
        .outerjoin(student_counts, student_counts.c.homeroom_id == Homeroom.id)
        .where(
            Homeroom.org_id == caller.org_id,
            Homeroom.academic_year == select_current_academic_year(caller.org_id),
        )
    )


def build_homeroom_item(caller: Caller, row: Row[*tuple[Any, ...]]) -> HomeroomListItem:
    return HomeroomListItem(
        id=row.Homeroom.id,
        level=row.Homeroom.level,
        room_number=row.Homeroom.room_number,
        teacher=build_person(caller, row) if row.person_id else None,
        student_count=row.student_count,
    )


async def list_homerooms(uow: UnitOfWork, caller: Caller) -> list[HomeroomListItem]:
    rows = await uow.session.execute(select_current_homerooms(caller))
    homerooms = [build_homeroom_item(caller, row) for row in rows]
    return sorted(homerooms, key=get_homeroom_sort_key)


async def get_homeroom_detail(uow: UnitOfWork, caller: Caller, homeroom_id: UUID) -> HomeroomDetail:
    statement = select_current_homerooms(caller).where(
        Homeroom.id == homeroom_id, build_supervised_filter(caller)
    )
    row = (await uow.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"homeroom_id={homeroom_id} not found")
    student_rows = await uow.session.execute(
        select_member_records(caller.org_id)
        .where(Enrolment.homeroom_id == homeroom_id)
        .order_by(Enrolment.roll_number, User.sort_name, User.id)
    )
    students = [
        HomeroomStudent(
            **dict(build_person(caller, student)),
            roll_number=student.roll_number,
            student_code=student.student_code,
            login_state=student.login_state,
        )
        for student in student_rows
    ]
    allowed_actions = []
    if caller.has_permission(Permission.MANAGE_ALL_CLASSES):
        allowed_actions.append(HomeroomAction.MANAGE)
        if not students:
            allowed_actions.append(HomeroomAction.DELETE)
    if any(student.login_state is LoginState.NOT_ACTIVATED for student in students):
        allowed_actions.append(HomeroomAction.PRINT_SLIPS)
    return HomeroomDetail(
        **dict(build_homeroom_item(caller, row)),
        academic_year=row.Homeroom.academic_year,
        students=students,
        allowed_actions=allowed_actions,
    )


async def save_homeroom(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID, request: HomeroomInput
) -> None:
    """Create the homeroom with the app's `homeroom_id`, or update it."""
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    academic_year = (await get_current_term(uow, caller)).academic_year
    year_key = {"org_id": caller.org_id, "academic_year": academic_year}
    homeroom = Homeroom(id=homeroom_id, **year_key)
    if await uow.session.get(Homeroom, homeroom_id):
        homeroom = await get_supervised_homeroom(uow, caller, homeroom_id)
    if request.teacher_id:
        teaching_roles = list_roles_with(Permission.TEACH)
        await require_active_members(uow, caller.org_id, [request.teacher_id], teaching_roles)
    duplicate_id = await uow.session.scalar(
        select(Homeroom.id)
        .filter_by(**year_key, level=request.level, room_number=request.room_number)
        .where(Homeroom.id != homeroom_id)
    )
    if duplicate_id:
        raise ConflictError(
            SchoolErrorCode.HOMEROOM_EXISTS,
            f"level={request.level} already has room_number={request.room_number}",
            field="roomNumber",
        )
    homeroom.level = request.level
    homeroom.room_number = request.room_number
    homeroom.teacher_id = request.teacher_id
    uow.session.add(homeroom)


async def delete_homeroom(uow: UnitOfWork, caller: Caller, homeroom_id: UUID) -> None:
    caller.require_permission(Permission.MANAGE_ALL_CLASSES)
    await lock_organisation(uow, caller.org_id)
    student_count = (await get_homeroom_detail(uow, caller, homeroom_id)).student_count
    if student_count:
        raise ConflictError(
            SchoolErrorCode.HOMEROOM_NOT_EMPTY,
            f"homeroom_id={homeroom_id} has student_count={student_count}",
        )
    await uow.session.execute(delete(Enrolment).where(Enrolment.homeroom_id == homeroom_id))
    await uow.session.execute(delete(Homeroom).where(Homeroom.id == homeroom_id))


async def unassign_homeroom_teacher(uow: UnitOfWork, org_id: UUID, user_id: UUID) -> None:
    """Earlier years keep their teacher, whose name is on their report cards."""
    await uow.session.execute(
        update(Homeroom)
        .where(
            Homeroom.org_id == org_id,
            Homeroom.academic_year == select_current_academic_year(org_id),
            Homeroom.teacher_id == user_id,
        )
        .values(teacher_id=None)
    )


async def load_or_create_homeroom_ids(
    uow: UnitOfWork, org_id: UUID, academic_year: int, rooms: set[tuple[Level, int]]
) -> dict[tuple[Level, int], UUID]:
    """Return the year's homeroom ids by (level, room_number), creating the missing `rooms`."""
    year_key = {"org_id": org_id, "academic_year": academic_year}
    rows = await uow.session.execute(
        select(Homeroom.level, Homeroom.room_number, Homeroom.id).filter_by(**year_key)
    )
    homeroom_ids = {(row.level, row.room_number): row.id for row in rows}
    new_ids = {room: uuid4() for room in rooms - homeroom_ids.keys()}
    if new_ids:
        new_rows = [
            {**year_key, "id": homeroom_id, "level": level, "room_number": room_number}
            for (level, room_number), homeroom_id in new_ids.items()
        ]
        await uow.session.execute(insert(Homeroom), new_rows)
    return homeroom_ids | new_ids
