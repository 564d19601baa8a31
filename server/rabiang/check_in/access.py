from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    and_,
    false,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import aliased

from rabiang.check_in.hours import DayRange
from rabiang.check_in.models import CheckInSession, Correction, CorrectionStatus
from rabiang.classes.models import ClassMember, ClassRole, SchoolClass
from rabiang.organisations.bound_caller import AnyCaller
from rabiang.organisations.caller import Caller
from rabiang.organisations.permissions import Permission
from rabiang.schools.models import Enrolment, Homeroom

TEACHER = aliased(ClassMember)
STUDENT = aliased(ClassMember)
LATER_ENROLMENT = aliased(Enrolment)


def select_teacher_student_pairs(org_id: UUID | ColumnElement[UUID]) -> Subquery:
    """Rows of (`teacher_id`, `student_id`), from unarchived classes and the latest homerooms."""
    class_pairs = (
        select(TEACHER.user_id.label("teacher_id"), STUDENT.user_id.label("student_id"))
        .select_from(SchoolClass)
        .join(TEACHER, and_(TEACHER.class_id == SchoolClass.id, TEACHER.role == ClassRole.TEACHER))
        .join(STUDENT, and_(STUDENT.class_id == SchoolClass.id, STUDENT.role == ClassRole.STUDENT))
        .where(SchoolClass.org_id == org_id, SchoolClass.archived_at.is_(None))
    )
    has_later_enrolment = select(LATER_ENROLMENT.student_id).where(
        LATER_ENROLMENT.org_id == org_id,
        LATER_ENROLMENT.student_id == Enrolment.student_id,
        LATER_ENROLMENT.academic_year > Enrolment.academic_year,
    )
    homeroom_pairs = (
        select(Homeroom.teacher_id, Enrolment.student_id)
        .join(Enrolment, Enrolment.homeroom_id == Homeroom.id)
        .where(Homeroom.org_id == org_id, ~has_later_enrolment.exists())
    )
    return union_all(class_pairs, homeroom_pairs).subquery()


def build_supervised_filter(
    caller: AnyCaller, user_id_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Condition for the people whose hours `caller` supervises."""
    if caller.has_permission(Permission.VIEW_ALL_ATTENDANCE):
        return true()
    if not caller.has_permission(Permission.VIEW_ATTENDANCE):
        return false()
    pairs = select_teacher_student_pairs(caller.org_id)
    return user_id_column.in_(
        select(pairs.c.student_id).where(pairs.c.teacher_id == caller.user_id)
    )


def build_visible_session_filter(caller: AnyCaller) -> ColumnElement[bool]:
    is_own = CheckInSession.user_id == caller.user_id
    is_supervised = build_supervised_filter(caller, CheckInSession.user_id)
    return and_(CheckInSession.org_id == caller.org_id, is_own | is_supervised)


def can_decide_correction(caller: Caller, visible_session: CheckInSession) -> bool:
    """An admin has no supervisor, so only an admin decides their own correction."""
    is_own = visible_session.user_id == caller.user_id
    return not is_own or caller.has_permission(Permission.MANAGE_ORGANISATION)


def build_decidable_correction_filter(caller: AnyCaller) -> ColumnElement[bool]:
    """The query form of `can_decide_correction`, for pending corrections."""
    conditions = [
        Correction.org_id == caller.org_id,
        Correction.status == CorrectionStatus.PENDING,
        # `IS true` makes PostgreSQL hash the supervised ids, instead of looping over them.
        build_supervised_filter(caller, Correction.user_id).is_(True),
    ]
    if not caller.has_permission(Permission.MANAGE_ORGANISATION):
        conditions.append(Correction.user_id != caller.user_id)
    return and_(*conditions)


def build_overlap_filter(day_range: DayRange) -> ColumnElement[bool]:
    ends_after_start = CheckInSession.end_at.is_(None) | (CheckInSession.end_at >= day_range.start)
    return and_(CheckInSession.start_at < day_range.end, ends_after_start)
