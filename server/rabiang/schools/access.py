from typing import Annotated, Any
from uuid import UUID

from fastapi import Path
from sqlalchemy import ColumnElement, Select, and_, case, false, select, true

from rabiang.accounts.models import User
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import PERSON_COLUMNS
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import Enrolment, Homeroom, StudentRecord
from rabiang.schools.schemas import LoginState
from rabiang.schools.terms import select_current_academic_year

HomeroomId = Annotated[UUID, Path(alias="homeroomId")]
UserId = Annotated[UUID, Path(alias="userId")]

LOGIN_STATE = case(
    (User.email.is_not(None), LoginState.EMAIL.value),
    (User.password_hash.is_(None), LoginState.NOT_ACTIVATED.value),
    else_=LoginState.ACTIVATED.value,
)
IS_CURRENT_MEMBER = Membership.status == MembershipStatus.ACTIVE
# A removed or graduated school login. An erased one has no student ID.
IS_FORMER_STUDENT = and_(
    Membership.status == MembershipStatus.REMOVED,
    User.email.is_(None),
    StudentRecord.student_code.is_not(None),
)


def select_member_records(
    org_id: UUID | ColumnElement[UUID], status_filter: ColumnElement[bool] = IS_CURRENT_MEMBER
) -> Select[*tuple[Any, ...]]:
    """The members, with a student's ID and this year's `Homeroom` and roll number."""
    has_record = and_(StudentRecord.org_id == org_id, StudentRecord.student_id == User.id)
    is_enrolled = and_(
        Enrolment.org_id == org_id,
        Enrolment.student_id == User.id,
        Enrolment.academic_year == select_current_academic_year(org_id),
        Membership.role == Role.STUDENT,
    )
    return (
        select(
            *PERSON_COLUMNS,
            User.email,
            LOGIN_STATE.label("login_state"),
            Membership.role,
            Membership.status,
            StudentRecord.student_code,
            Enrolment.roll_number,
            Homeroom,
        )
        .select_from(Membership)
        .join(User, User.id == Membership.user_id)
        .outerjoin(StudentRecord, has_record)
        .outerjoin(Enrolment, is_enrolled)
        .outerjoin(Homeroom, Homeroom.id == Enrolment.homeroom_id)
        .where(Membership.org_id == org_id, status_filter)
    )


def build_supervised_filter(caller: Caller) -> ColumnElement[bool]:
    """Condition on `Homeroom`: an admin supervises all, and a teacher their own."""
    if caller.has_permission(Permission.MANAGE_ORGANISATION):
        return true()
    if caller.has_permission(Permission.TEACH):
        return Homeroom.teacher_id == caller.user_id
    return false()


async def get_supervised_member(
    uow: UnitOfWork, caller: Caller, user_id: UUID, *, include_former: bool = False
) -> Any:
    """Return the `select_member_records` row, for an admin or the student's homeroom teacher.

    With `include_former`, an admin also finds a former student.
    """
    status_filter = IS_CURRENT_MEMBER
    if include_former and caller.has_permission(Permission.MANAGE_ORGANISATION):
        status_filter = IS_CURRENT_MEMBER | IS_FORMER_STUDENT
    statement = select_member_records(caller.org_id, status_filter).where(
        User.id == user_id, build_supervised_filter(caller)
    )
    row = (await uow.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError(f"user_id={user_id} not found")
    return row


async def get_supervised_homeroom(uow: UnitOfWork, caller: Caller, homeroom_id: UUID) -> Homeroom:
    """Return a homeroom of the current year, for an admin or its teacher."""
    homeroom = await uow.session.scalar(
        select(Homeroom).where(
            Homeroom.id == homeroom_id,
            Homeroom.org_id == caller.org_id,
            Homeroom.academic_year == select_current_academic_year(caller.org_id),
            build_supervised_filter(caller),
        )
    )
    if homeroom is None:
        raise NotFoundError(f"homeroom_id={homeroom_id} not found")
    return homeroom
