from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, or_, select

from rabiang.accounts.models import User
from rabiang.core.pagination import Page, fetch_page
from rabiang.core.text import build_search_filter
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission
from rabiang.reports.access import build_visible_student_filter
from rabiang.reports.schemas import ReportStudent, ReportStudentQuery
from rabiang.schools.models import Enrolment, Homeroom, StudentRecord
from rabiang.schools.terms import select_current_academic_year

IS_ACTIVE_STUDENT = and_(
    Membership.role == Role.STUDENT, Membership.status == MembershipStatus.ACTIVE
)


def select_report_students(
    org_id: UUID, academic_year: int | ColumnElement[int]
) -> Select[*tuple[Any, ...]]:
    """The organisation's members, each with their student ID and room in `academic_year`."""
    is_enrolled = and_(
        Enrolment.org_id == org_id,
        Enrolment.student_id == User.id,
        Enrolment.academic_year == academic_year,
    )
    return (
        select(*PERSON_COLUMNS, StudentRecord.student_code, Enrolment.roll_number, Homeroom)
        .select_from(User)
        .join(Membership, and_(Membership.user_id == User.id, Membership.org_id == org_id))
        .outerjoin(
            StudentRecord, and_(StudentRecord.org_id == org_id, StudentRecord.student_id == User.id)
        )
        .outerjoin(Enrolment, is_enrolled)
        .outerjoin(Homeroom, Homeroom.id == Enrolment.homeroom_id)
    )


def build_report_student(caller: Caller, row: Row[*tuple[Any, ...]]) -> ReportStudent:
    return ReportStudent(
        **dict(build_person(caller, row)),
        student_code=row.student_code,
        homeroom=row.Homeroom,
        roll_number=row.roll_number,
    )


async def load_report_student(uow: UnitOfWork, caller: Caller, student_id: UUID) -> ReportStudent:
    statement = select_report_students(caller.org_id, select_current_academic_year(caller.org_id))
    row = (await uow.session.execute(statement.where(User.id == student_id))).one()
    return build_report_student(caller, row)


async def list_room_students(
    uow: UnitOfWork, caller: Caller, academic_year: int, homeroom_ids: Collection[UUID]
) -> list[ReportStudent]:
    """In room and roll order."""
    rows = await uow.session.execute(
        select_report_students(caller.org_id, academic_year)
        .where(Homeroom.id.in_(homeroom_ids), IS_ACTIVE_STUDENT)
        .order_by(Homeroom.room_number, Enrolment.roll_number, User.sort_name, User.id)
    )
    return [build_report_student(caller, row) for row in rows]


async def list_students(
    uow: UnitOfWork, caller: Caller, query: ReportStudentQuery
) -> Page[ReportStudent]:
    caller.require_permission(Permission.TEACH)
    statement = select_report_students(
        caller.org_id, select_current_academic_year(caller.org_id)
    ).where(IS_ACTIVE_STUDENT, build_visible_student_filter(caller))
    if query.search:
        statement = statement.where(
            or_(
                build_search_filter(User.search_name, query.search),
                build_search_filter(StudentRecord.student_code, query.search),
            )
        )
    rows, next_cursor = await fetch_page(uow.session, statement, query, [User.sort_name, User.id])
    return Page(items=[build_report_student(caller, row) for row in rows], next_cursor=next_cursor)
