from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    exists,
    false,
    func,
    or_,
    select,
    true,
)

from rabiang.accounts.models import User
from rabiang.classes.access import build_visible_class_filter
from rabiang.classes.models import ClassMember, SchoolClass
from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import Enrolment, Homeroom, Term

LAST_ACADEMIC_YEAR = 9_999


@dataclass(frozen=True, slots=True)
class CardAccess:
    """The caller sees whole terms up to `whole_through_year`, and later only `class_ids`."""

    whole_through_year: int = LAST_ACADEMIC_YEAR
    class_ids: frozenset[UUID] = frozenset()

    def covers_term(self, term: Term) -> bool:
        return term.academic_year <= self.whole_through_year

    def build_class_filter(self, class_id: SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
        """Condition for a statement that joins the `Term` of `class_id`."""
        return or_(Term.academic_year <= self.whole_through_year, class_id.in_(self.class_ids))


def build_homeroom_filter(caller: Caller) -> ColumnElement[bool]:
    """Condition on `Homeroom` for the rooms whose report cards `caller` may see."""
    if not caller.has_permission(Permission.TEACH):
        return false()
    is_admin = caller.has_permission(Permission.MANAGE_ALL_CLASSES)
    is_visible = true() if is_admin else Homeroom.teacher_id == caller.user_id
    return and_(Homeroom.org_id == caller.org_id, is_visible)


def build_visible_student_filter(caller: Caller) -> ColumnElement[bool]:
    """Condition on `User` for the students of a teacher's rooms and classes."""
    if caller.has_permission(Permission.MANAGE_ALL_CLASSES):
        return true()
    room_student_ids = (
        select(Enrolment.student_id)
        .join(Homeroom, Homeroom.id == Enrolment.homeroom_id)
        .where(build_homeroom_filter(caller))
    )
    class_ids = select(SchoolClass.id).where(build_visible_class_filter(caller))
    class_member_ids = select(ClassMember.user_id).where(ClassMember.class_id.in_(class_ids))
    return or_(User.id.in_(room_student_ids.correlate(None)), User.id.in_(class_member_ids))


async def get_card_access(uow: UnitOfWork, caller: Caller, student_id: UUID) -> CardAccess:
    if student_id == caller.user_id:
        return CardAccess()
    is_visible = exists().where(
        User.id == student_id,
        Membership.user_id == User.id,
        Membership.org_id == caller.org_id,
        Membership.role == Role.STUDENT,
        Membership.status != MembershipStatus.INVITED,
        build_visible_student_filter(caller),
    )
    if not caller.has_permission(Permission.TEACH) or not await uow.session.scalar(
        select(is_visible)
    ):
        raise NotFoundError(f"student_id={student_id} not found")
    if caller.has_permission(Permission.MANAGE_ALL_CLASSES):
        return CardAccess()
    last_homeroom_year = await uow.session.scalar(
        select(func.max(Enrolment.academic_year))
        .join(Homeroom, Homeroom.id == Enrolment.homeroom_id)
        .where(Enrolment.student_id == student_id, build_homeroom_filter(caller))
    )
    class_ids = await uow.session.scalars(
        select(SchoolClass.id).where(build_visible_class_filter(caller))
    )
    return CardAccess(last_homeroom_year or 0, frozenset(class_ids))


async def get_term(uow: UnitOfWork, caller: Caller, term_id: UUID) -> Term:
    term = await uow.session.scalar(
        select(Term).where(Term.id == term_id, Term.org_id == caller.org_id)
    )
    if term is None:
        raise NotFoundError(f"term_id={term_id} not found")
    return term


async def get_homeroom_term(
    uow: UnitOfWork, caller: Caller, homeroom_id: UUID, term_id: UUID
) -> tuple[Homeroom, Term]:
    """Return a room whose cards the caller may see, and a term of that room's year."""
    is_same_year = and_(
        Term.org_id == Homeroom.org_id, Term.academic_year == Homeroom.academic_year
    )
    result = await uow.session.execute(
        select(Homeroom, Term)
        .join(Term, is_same_year)
        .where(Homeroom.id == homeroom_id, Term.id == term_id, build_homeroom_filter(caller))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"homeroom_id={homeroom_id} not found in term_id={term_id}")
    return row.Homeroom, row.Term
