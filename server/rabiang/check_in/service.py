"""The caller's own session. A user has one open session across all of their organisations."""

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from rabiang.check_in.errors import CheckInErrorCode
from rabiang.check_in.expiry import SESSION_TIMEOUT, close_expired_sessions
from rabiang.check_in.hours import DayRange
from rabiang.check_in.models import CheckInKind, CheckInSession, CheckInStatus
from rabiang.check_in.schemas import CheckInCreate, CheckInState, GeoPoint, OpenCheckIn
from rabiang.check_in.zones import load_rules, require_allowed_position
from rabiang.core.clock import get_local_date
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Organisation, Role

KINDS_BY_ROLE = {Role.STUDENT: CheckInKind.LEARN, Role.TEACHER: CheckInKind.TEACH}
SELECT_SESSIONS_OF_DAY = (
    select(
        CheckInSession.id,
        CheckInSession.org_id,
        CheckInSession.start_at,
        CheckInSession.end_at,
        CheckInSession.last_seen_at,
        Organisation.name,
    )
    .join(Organisation, Organisation.id == CheckInSession.org_id)
    .where(
        CheckInSession.user_id == bindparam("user_id"),
        CheckInSession.end_at.is_(None) | (CheckInSession.end_at > bindparam("day_start")),
    )
)


async def load_check_in_state(uow: UnitOfWork, caller: Caller) -> CheckInState:
    """Today's hours and the open session, in one statement unless that session has expired."""
    today = get_local_date(uow.now, caller.time_zone)
    day_range = DayRange(today, 1, caller.time_zone)
    parameters = {"user_id": caller.user_id, "day_start": day_range.start}
    result = await uow.session.execute(SELECT_SESSIONS_OF_DAY, parameters)
    rows = result.all()
    open_row = next((row for row in rows if row.end_at is None), None)
    if open_row and open_row.last_seen_at <= uow.now - SESSION_TIMEOUT:
        await close_expired_sessions(uow, CheckInSession.id == open_row.id)
        return await load_check_in_state(uow, caller)
    [today_seconds] = day_range.sum_seconds_by_day(
        (row.start_at, row.end_at or uow.now) for row in rows if row.org_id == caller.org_id
    )
    open_session = None
    if open_row:
        open_session = OpenCheckIn(
            id=open_row.id,
            start_at=open_row.start_at,
            last_seen_at=open_row.last_seen_at,
            other_organisation_name=None if open_row.org_id == caller.org_id else open_row.name,
        )
    return CheckInState(today=today, today_seconds=today_seconds, open_session=open_session)


async def open_session(uow: UnitOfWork, caller: Caller, fix: CheckInCreate) -> CheckInState:
    require_allowed_position(await load_rules(uow, caller), fix)
    await close_expired_sessions(uow, CheckInSession.user_id == caller.user_id)
    await uow.session.execute(
        insert(CheckInSession)
        .values(
            id=fix.id,
            org_id=caller.org_id,
            user_id=caller.user_id,
            kind=KINDS_BY_ROLE.get(caller.role, CheckInKind.WORK),
            status=CheckInStatus.OPEN,
            start_at=uow.now,
            last_seen_at=uow.now,
            start_lat=fix.lat,
            start_lng=fix.lng,
            last_lat=fix.lat,
            last_lng=fix.lng,
        )
        .on_conflict_do_nothing()
    )
    state = await load_check_in_state(uow, caller)
    if state.open_session and state.open_session.id != fix.id:
        raise ConflictError(
            CheckInErrorCode.ALREADY_CHECKED_IN, f"session_id={state.open_session.id} is open"
        )
    return state


async def update_open_session(uow: UnitOfWork, caller: Caller, **values: object) -> CheckInState:
    """Apply `values` unless the session has expired. Without an open session, nothing changes."""
    is_own = CheckInSession.user_id == caller.user_id
    await close_expired_sessions(uow, is_own)
    await uow.session.execute(
        update(CheckInSession).where(is_own, CheckInSession.end_at.is_(None)).values(values)
    )
    return await load_check_in_state(uow, caller)


async def record_position(uow: UnitOfWork, caller: Caller, position: GeoPoint) -> CheckInState:
    return await update_open_session(
        uow, caller, last_lat=position.lat, last_lng=position.lng, last_seen_at=uow.now
    )


async def close_session(uow: UnitOfWork, caller: Caller) -> CheckInState:
    # `greatest` covers clock skew between API servers.
    end_at = func.greatest(CheckInSession.start_at, uow.now)
    return await update_open_session(uow, caller, status=CheckInStatus.CLOSED, end_at=end_at)
