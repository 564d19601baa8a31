from datetime import datetime

from sqlalchemy import select

from rabiang.check_in.access import build_overlap_filter, build_visible_session_filter
from rabiang.check_in.expiry import close_expired_sessions
from rabiang.check_in.hours import DayRange
from rabiang.check_in.models import CheckInSession, Correction, CorrectionStatus
from rabiang.check_in.schemas import CheckInSessionSummary, CheckInWeek, CheckInWeekQuery
from rabiang.core.clock import get_local_date
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller


def build_session_summary(
    session: CheckInSession, correction_status: CorrectionStatus | None, now: datetime
) -> CheckInSessionSummary:
    return CheckInSessionSummary(
        id=session.id,
        kind=session.kind,
        status=session.status,
        start_at=session.start_at,
        end_at=session.end_at,
        duration_seconds=int(((session.end_at or now) - session.start_at).total_seconds()),
        correction_status=correction_status,
    )


async def load_week(uow: UnitOfWork, caller: Caller, query: CheckInWeekQuery) -> CheckInWeek:
    today = get_local_date(uow.now, caller.time_zone)
    week = DayRange.for_week(query.day or today, caller.time_zone)
    conditions = [
        CheckInSession.user_id == (query.user_id or caller.user_id),
        build_visible_session_filter(caller),
    ]
    await close_expired_sessions(uow, *conditions)
    rows = await uow.session.execute(
        select(CheckInSession, Correction.status)
        .outerjoin(Correction)
        .where(*conditions, build_overlap_filter(week))
        .order_by(CheckInSession.start_at.desc())
    )
    sessions = [build_session_summary(session, status, uow.now) for session, status in rows]
    intervals = [(session.start_at, session.end_at or uow.now) for session in sessions]
    return CheckInWeek(
        today=today,
        days=week.days,
        seconds_by_day=week.sum_seconds_by_day(intervals),
        sessions=sessions,
    )
