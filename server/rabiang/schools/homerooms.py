from typing import Any

from sqlalchemy import Row, Select, and_, func, select

from rabiang.accounts.models import User
from rabiang.core.curriculum import Level
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.schools.models import Enrolment, Homeroom
from rabiang.schools.schemas import HomeroomListItem
from rabiang.schools.terms import select_current_academic_year

LEVELS = list(Level)
# Join condition from `Enrolment` to the membership of a student who is still at the school.
IS_ACTIVE_STUDENT = and_(
    Membership.org_id == Enrolment.org_id,
    Membership.user_id == Enrolment.student_id,
    Membership.status == MembershipStatus.ACTIVE,
    Membership.role == Role.STUDENT,
)


def select_current_homerooms(caller: Caller) -> Select[*tuple[Any, ...]]:
    student_count = (
        select(func.count())
        .select_from(Enrolment)
        .join(Membership, IS_ACTIVE_STUDENT)
        .where(Enrolment.homeroom_id == Homeroom.id)
        .scalar_subquery()
    )
    return (
        select(Homeroom, *PERSON_COLUMNS, student_count.label("student_count"))
        .outerjoin(User, User.id == Homeroom.teacher_id)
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
    return sorted(homerooms, key=lambda item: (LEVELS.index(item.level), item.room_number))
