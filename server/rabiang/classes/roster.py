from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, and_, select
from sqlalchemy.dialects.postgresql import insert

from rabiang.accounts.models import User
from rabiang.classes.access import get_class_access, get_editable_class
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.classes.schemas import ClassRoster, ClassStudent
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import PERSON_COLUMNS, build_person, require_active_members
from rabiang.schools.models import Enrolment, Homeroom, Term


def select_member_ids(
    org_id: UUID, class_id: UUID | SQLColumnExpression[UUID], role: ClassRole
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


def select_students(school_class: SchoolClass) -> Select[*tuple[Any, ...]]:
    """`PERSON_COLUMNS` and `roll_number` of the class's students, in roll order."""
    academic_year = select(Term.academic_year).where(Term.id == school_class.term_id)
    is_enrolled_that_year = and_(
        Enrolment.org_id == school_class.org_id,
        Enrolment.student_id == User.id,
        Enrolment.academic_year == academic_year.scalar_subquery(),
    )
    student_ids = select_member_ids(school_class.org_id, school_class.id, ClassRole.STUDENT)
    return (
        select(*PERSON_COLUMNS, Enrolment.roll_number)
        .select_from(User)
        .outerjoin(Enrolment, is_enrolled_that_year)
        .outerjoin(Homeroom, Homeroom.id == Enrolment.homeroom_id)
        .where(User.id.in_(student_ids))
        .order_by(Homeroom.room_number, Enrolment.roll_number, User.sort_name, User.id)
    )


def build_class_student(caller: Caller, row: Any) -> ClassStudent:
    """`row` comes from `select_students`."""
    return ClassStudent(**dict(build_person(caller, row)), roll_number=row.roll_number)


async def get_roster(uow: UnitOfWork, caller: Caller, class_id: UUID) -> ClassRoster:
    school_class = (await get_class_access(uow, caller, class_id)).school_class
    teacher_rows = await uow.session.execute(
        select(*PERSON_COLUMNS)
        .where(User.id.in_(select_member_ids(caller.org_id, class_id, ClassRole.TEACHER)))
        .order_by(User.sort_name)
    )
    student_rows = await uow.session.execute(select_students(school_class))
    return ClassRoster(
        teachers=[build_person(caller, row) for row in teacher_rows],
        students=[build_class_student(caller, row) for row in student_rows],
    )


async def add_students(
    uow: UnitOfWork, caller: Caller, class_id: UUID, user_ids: list[UUID]
) -> None:
    await get_editable_class(uow, caller, class_id)
    await require_active_members(uow, caller.org_id, user_ids, [Role.STUDENT])
    await uow.session.execute(
        insert(ClassMember).on_conflict_do_nothing(),
        [
            {"class_id": class_id, "user_id": user_id, "role": ClassRole.STUDENT}
            for user_id in user_ids
        ],
    )
