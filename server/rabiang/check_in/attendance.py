from collections import Counter, defaultdict
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import and_, func, select

from rabiang.accounts.models import Language, User
from rabiang.check_in.access import (
    build_decidable_correction_filter,
    build_overlap_filter,
    build_supervised_filter,
)
from rabiang.check_in.expiry import close_expired_sessions
from rabiang.check_in.hours import DayRange, Interval
from rabiang.check_in.models import CheckInSession, CheckInStatus, Correction, CorrectionStatus
from rabiang.check_in.schemas import (
    PersonWorkHours,
    WorkHoursPeriod,
    WorkHoursQuery,
    WorkHoursReport,
)
from rabiang.core.clock import get_local_date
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


async def load_intervals(
    uow: UnitOfWork, caller: Caller, day_range: DayRange
) -> tuple[dict[UUID, list[Interval]], Counter[UUID]]:
    """Return each person's sessions, and their count of uncorrected auto-closed ones."""
    is_uncorrected = and_(
        CheckInSession.status == CheckInStatus.AUTO_CLOSED,
        Correction.status.is_distinct_from(CorrectionStatus.APPROVED),
    )
    rows = await uow.session.execute(
        select(
            CheckInSession.user_id, CheckInSession.start_at, CheckInSession.end_at, is_uncorrected
        )
        .outerjoin(Correction)
        .where(
            CheckInSession.org_id == caller.org_id,
            build_supervised_filter(caller, CheckInSession.user_id),
            build_overlap_filter(day_range),
        )
    )
    intervals: dict[UUID, list[Interval]] = defaultdict(list)
    auto_closed_counts: Counter[UUID] = Counter()
    for user_id, start_at, end_at, is_flagged in rows:
        intervals[user_id].append((start_at, end_at or uow.now))
        auto_closed_counts[user_id] += is_flagged
    return intervals, auto_closed_counts


async def load_attendance(
    uow: UnitOfWork, caller: Caller, query: WorkHoursQuery
) -> WorkHoursReport:
    caller.require_permission(Permission.VIEW_ATTENDANCE)
    today = get_local_date(uow.now, caller.time_zone)
    build_range = DayRange.for_week if query.period is WorkHoursPeriod.WEEK else DayRange.for_month
    day_range = build_range(query.day or today, caller.time_zone)
    await close_expired_sessions(uow, CheckInSession.org_id == caller.org_id)
    intervals, auto_closed_counts = await load_intervals(uow, caller, day_range)
    is_open_session = and_(
        CheckInSession.user_id == User.id,
        CheckInSession.org_id == caller.org_id,
        CheckInSession.end_at.is_(None),
    )
    member_rows = await uow.session.execute(
        select(*PERSON_COLUMNS, Membership.status, CheckInSession.start_at)
        .join(Membership, Membership.user_id == User.id)
        .outerjoin(CheckInSession, is_open_session)
        .where(Membership.org_id == caller.org_id, build_supervised_filter(caller, User.id))
        .order_by(User.sort_name, User.id)
    )
    people = [
        PersonWorkHours(
            person=build_person(caller, row),
            seconds_by_day=day_range.sum_seconds_by_day(intervals.get(row.person_id, [])),
            checked_in_at=row.start_at,
            auto_closed_count=auto_closed_counts[row.person_id],
        )
        for row in member_rows
        # Someone who has left stays in the periods that they worked.
        if row.status is MembershipStatus.ACTIVE or row.person_id in intervals
    ]
    pending_count = await uow.session.scalar(
        select(func.count())
        .select_from(Correction)
        .join(CheckInSession)
        .where(build_decidable_correction_filter(caller))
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
