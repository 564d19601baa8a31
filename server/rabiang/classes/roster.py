from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    delete,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import User
from rabiang.classes.access import get_editable_class, lock_class
from rabiang.classes.errors import ClassErrorCode
from rabiang.classes.models import ClassMember, ClassMemberRemoval, ClassRole, SchoolClass
from rabiang.classes.parameters import CLASS_ID, ORG_ID, STUDENT_ID, TERM_ID, get_class_parameters
from rabiang.classes.schemas import (
    ClassStudent,
)
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import AnySelect
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.members import emit_membership_change
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import PERSON_COLUMNS, build_person, require_active_members
from rabiang.schools.models import Enrolment, Homeroom, Term

UNNUMBERED = 1_000_000
# The sort key of `select_students`. Students without a homeroom or a roll number come last.
ROOM_ORDER = func.coalesce(Homeroom.room_number, UNNUMBERED)
NUMBER_ORDER = func.coalesce(Enrolment.roll_number, UNNUMBERED)
ROLL_ORDER = (ROOM_ORDER, NUMBER_ORDER, User.sort_name, User.id)


def select_member_ids(
    org_id: UUID | SQLColumnExpression[UUID],
    class_id: UUID | SQLColumnExpression[UUID],
    role: ClassRole,
) -> Select[UUID]:
    """User ids of the class's members with `role` who are still active in the organisation."""
    return (
        select(ClassMember.user_id)
        .join(Membership, Membership.user_id == ClassMember.user_id)
        .where(
            ClassMember.class_id == class_id,
            ClassMember.role == role,
            Membership.org_id == org_id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )


def join_enrolments(
    students: AnySelect,
    student_id: SQLColumnExpression[UUID],
    org_id: UUID | SQLColumnExpression[UUID],
    term_id: UUID | SQLColumnExpression[UUID],
) -> AnySelect:
    """Outer-join each student's `Enrolment` and `Homeroom` in the school year of `term_id`."""
    academic_year = select(Term.academic_year).where(Term.id == term_id)
    is_enrolled_that_year = and_(
        Enrolment.org_id == org_id,
        Enrolment.student_id == student_id,
        Enrolment.academic_year == academic_year.scalar_subquery(),
    )
    return students.outerjoin(Enrolment, is_enrolled_that_year).outerjoin(
        Homeroom, Homeroom.id == Enrolment.homeroom_id
    )


def select_roll(
    org_id: UUID | SQLColumnExpression[UUID],
    class_id: UUID | SQLColumnExpression[UUID],
    term_id: UUID | SQLColumnExpression[UUID],
) -> AnySelect:
    """`PERSON_COLUMNS` and `roll_number` of the class's students, in no order."""
    students = (
        select(*PERSON_COLUMNS, Enrolment.roll_number)
        .select_from(User)
        .where(User.id.in_(select_member_ids(org_id, class_id, ClassRole.STUDENT)))
    )
    return join_enrolments(students, User.id, org_id, term_id)


def select_students(school_class: SchoolClass) -> AnySelect:
    """`select_roll` in roll order."""
    roll = select_roll(school_class.org_id, school_class.id, school_class.term_id)
    return roll.order_by(*ROLL_ORDER)


# These are bound by `get_class_parameters`.
SELECT_ROLL = select_roll(ORG_ID, CLASS_ID, TERM_ID)
SELECT_MEMBER_IDS = {role: select_member_ids(ORG_ID, CLASS_ID, role) for role in ClassRole}
SELECT_STUDENT_ID = SELECT_MEMBER_IDS[ClassRole.STUDENT].where(ClassMember.user_id == STUDENT_ID)
SELECT_TEACHERS = (
    select(*PERSON_COLUMNS)
    .where(User.id.in_(SELECT_MEMBER_IDS[ClassRole.TEACHER]))
    .order_by(User.sort_name)
)


def build_class_student(caller: Caller, row: Any) -> ClassStudent:
    """`row` comes from `select_students`."""
    return ClassStudent(**vars(build_person(caller, row)), roll_number=row.roll_number)


async def list_member_ids(
    uow: UnitOfWork, school_class: SchoolClass, role: ClassRole
) -> list[UUID]:
    parameters = get_class_parameters(school_class)
    return list(await uow.session.scalars(SELECT_MEMBER_IDS[role], parameters))


async def require_class_student(
    uow: UnitOfWork, school_class: SchoolClass, student_id: UUID
) -> None:
    parameters = {**get_class_parameters(school_class), "student_id": student_id}
    if await uow.session.scalar(SELECT_STUDENT_ID, parameters) is None:
        raise NotFoundError(f"student_id={student_id} is not in class_id={school_class.id}")


async def add_members(
    uow: UnitOfWork, caller: Caller, class_id: UUID, user_ids: Collection[UUID], role: ClassRole
) -> None:
    await get_editable_class(uow, caller, class_id)
    org_roles = [Role.STUDENT] if role is ClassRole.STUDENT else [Role.TEACHER, Role.ADMIN]
    await require_active_members(uow, caller.org_id, user_ids, org_roles)
    await uow.session.execute(
        insert(ClassMember).on_conflict_do_update(
            index_elements=[ClassMember.class_id, ClassMember.user_id], set_={"role": role}
        ),
        [{"class_id": class_id, "user_id": user_id, "role": role} for user_id in set(user_ids)],
    )
    emit_membership_change(uow, caller.org_id, user_ids)


async def insert_homeroom_students(
    uow: UnitOfWork, school_class: SchoolClass, homeroom_id: UUID
) -> None:
    students = (
        select(literal(school_class.id), Enrolment.student_id, literal(ClassRole.STUDENT.value))
        .join(Membership, Membership.user_id == Enrolment.student_id)
        .where(
            Enrolment.homeroom_id == homeroom_id,
            Membership.org_id == school_class.org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role == Role.STUDENT,
        )
    )
    added_ids = await uow.session.scalars(
        insert(ClassMember)
        .from_select(["class_id", "user_id", "role"], students)
        .on_conflict_do_nothing()
        .returning(ClassMember.user_id)
    )
    emit_membership_change(uow, school_class.org_id, added_ids)


async def add_homeroom(uow: UnitOfWork, caller: Caller, class_id: UUID, homeroom_id: UUID) -> None:
    """Add the homeroom's students. A class with no homeroom adopts one of its own level."""
    school_class = await get_editable_class(uow, caller, class_id)
    homeroom = await uow.session.get(Homeroom, homeroom_id)
    if homeroom is None or homeroom.org_id != caller.org_id:
        raise NotFoundError(f"homeroom_id={homeroom_id} not found")
    if school_class.homeroom_id is None and homeroom.level is school_class.level:
        school_class.homeroom_id = homeroom_id
    await insert_homeroom_students(uow, school_class, homeroom_id)


async def remove_member(uow: UnitOfWork, caller: Caller, class_id: UUID, user_id: UUID) -> None:
    """A removed student's work and marks are kept, and return if the student is added again."""
    school_class = await get_editable_class(uow, caller, class_id)
    # The lock stops two co-teachers from removing each other at once.
    await lock_class(uow, class_id)
    if await list_member_ids(uow, school_class, ClassRole.TEACHER) == [user_id]:
        raise ConflictError(
            ClassErrorCode.CLASS_NEEDS_TEACHER, f"user_id={user_id} is the only teacher"
        )
    removed = (
        delete(ClassMember)
        .where(ClassMember.class_id == class_id, ClassMember.user_id == user_id)
        .returning(ClassMember.class_id, ClassMember.user_id)
        .cte()
    )
    await uow.session.execute(
        insert(ClassMemberRemoval)
        .from_select(["class_id", "user_id"], select(removed))
        .on_conflict_do_nothing()
    )
    emit_membership_change(uow, caller.org_id, [user_id])


async def emit_class_list_change(
    uow: UnitOfWork, org_id: UUID, class_filter: ColumnElement[bool]
) -> None:
    """Emit `membership:changed` to the members of the classes that match `class_filter`."""
    user_ids = await uow.session.scalars(
        select(ClassMember.user_id).join(SchoolClass).where(class_filter).distinct()
    )
    emit_membership_change(uow, org_id, user_ids)
