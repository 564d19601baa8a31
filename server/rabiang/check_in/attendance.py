from collections.abc import Iterator
from datetime import datetime

from sqlalchemy import and_, func, select

from rabiang.accounts.models import Language, User
from rabiang.check_in.access import (
    build_decidable_correction_filter,
    build_overlap_filter,
    build_supervised_filter,
)
from rabiang.check_in.expiry import close_expired_sessions
from rabiang.check_in.hours import DayRange
from rabiang.check_in.models import CheckInSession, CheckInStatus, Correction, CorrectionStatus
from rabiang.check_in.schemas import (
    PersonWorkHours,
    WorkHoursPeriod,
    WorkHoursQuery,
    WorkHoursReport,
)
from rabiang.core.clock import get_local_date
from rabiang.core.pagination import AnySelect
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.files.exports import CellValue
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission

SECONDS_PER_HOUR = 3_600
EXPORT_HEADINGS = {
    Language.THAI: ("ชื่อ", "รวม (ชั่วโมง)", "เช็กเอาต์อัตโนมัติ (ครั้ง)"),
    Language.ENGLISH: ("Name", "Total (hours)", "Automatic check-outs"),
}


def select_people_with_sessions(caller: Caller, day_range: DayRange, now: datetime) -> AnySelect:
    """One row for each supervised person, with the bounds of their sessions as two arrays."""
    is_uncorrected = and_(
        CheckInSession.status == CheckInStatus.AUTO_CLOSED,
        Correction.status.is_distinct_from(CorrectionStatus.APPROVED),
    )
    sessions = (
        select(
            CheckInSession.user_id,
            func.array_agg(CheckInSession.start_at).label("start_times"),
            func.array_agg(func.coalesce(CheckInSession.end_at, now)).label("end_times"),
            func.count().filter(is_uncorrected).label("auto_closed_count"),
        )
        .outerjoin(Correction)
        .where(
            CheckInSession.org_id == caller.org_id,
            build_supervised_filter(caller, CheckInSession.user_id),
            build_overlap_filter(day_range),
        )
        .group_by(CheckInSession.user_id)
        .subquery()
    )
    is_open_session = and_(
        CheckInSession.user_id == User.id,
        CheckInSession.org_id == caller.org_id,
        CheckInSession.end_at.is_(None),
    )
    # Someone who has left stays in the periods that they worked.
    is_listed = (Membership.status == MembershipStatus.ACTIVE) | sessions.c.user_id.is_not(None)
    return (
        select(*PERSON_COLUMNS, sessions, CheckInSession.start_at.label("checked_in_at"))
        .select_from(User)
        .join(Membership, Membership.user_id == User.id)
        .outerjoin(sessions, sessions.c.user_id == User.id)
        .outerjoin(CheckInSession, is_open_session)
        .where(
            Membership.org_id == caller.org_id, build_supervised_filter(caller, User.id), is_listed
        )
        .order_by(User.sort_name, User.id)
    )


async def load_attendance(
    uow: UnitOfWork, caller: Caller, query: WorkHoursQuery
) -> WorkHoursReport:
    caller.require_permission(Permission.VIEW_ATTENDANCE)
    today = get_local_date(uow.now, caller.time_zone)
    build_range = DayRange.for_week if query.period is WorkHoursPeriod.WEEK else DayRange.for_month
    day_range = build_range(query.day or today, caller.time_zone)
    await close_expired_sessions(uow, CheckInSession.org_id == caller.org_id)
    people = [
        PersonWorkHours(
            person=build_person(caller, row),
            seconds_by_day=day_range.sum_seconds_by_day(
                zip(row.start_times or [], row.end_times or [], strict=True)
            ),
            checked_in_at=row.checked_in_at,
            auto_closed_count=row.auto_closed_count or 0,
        )
        for row in await uow.session.execute(
            select_people_with_sessions(caller, day_range, uow.now)
        )
    ]
    pending_count = await uow.session.scalar(
        select(func.count()).where(build_decidable_correction_filter(caller))
    )
    return WorkHoursReport(
        today=today, days=day_range.days, people=people, pending_correction_count=pending_count
    )


def generate_export_rows(report: WorkHoursReport, language: Language) -> Iterator[list[CellValue]]:
    """Hours are decimal numbers, so that a spreadsheet can multiply them by a rate."""
    yield [*EXPORT_HEADINGS[language], *report.days]
    for row in report.people:
        yield [
            row.person.display_name,
            round(sum(row.seconds_by_day) / SECONDS_PER_HOUR, 2),
            row.auto_closed_count,
            *(round(seconds / SECONDS_PER_HOUR, 2) for seconds in row.seconds_by_day),
        ]
