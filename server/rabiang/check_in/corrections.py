from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from rabiang.check_in.access import (
    build_visible_session_filter,
    can_decide_correction,
    select_teacher_student_pairs,
)
from rabiang.check_in.errors import CheckInErrorCode
from rabiang.check_in.history import build_session_summary
from rabiang.check_in.models import CheckInSession, CheckInStatus, Correction, CorrectionStatus
from rabiang.check_in.schemas import (
    CheckInSessionAction,
    CheckInSessionDetail,
    CorrectionCreate,
    CorrectionDecision,
    CorrectionDetail,
)
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, Role
from rabiang.organisations.people import load_people

MAX_EXTENSION = timedelta(hours=24)


async def get_visible_session(
    uow: UnitOfWork, caller: Caller, session_id: UUID, *, lock: bool = False
) -> tuple[CheckInSession, Correction | None]:
    statement = select(CheckInSession).where(
        CheckInSession.id == session_id, build_visible_session_filter(caller)
    )
    session = await uow.session.scalar(
        statement.with_for_update(of=CheckInSession) if lock else statement
    )
    if session is None:
        raise NotFoundError(f"session_id={session_id} not found")
    return session, await uow.session.get(Correction, session_id)


def list_allowed_actions(
    caller: Caller, session: CheckInSession, correction: Correction | None
) -> list[CheckInSessionAction]:
    is_own = session.user_id == caller.user_id
    if correction is None or correction.status is CorrectionStatus.REJECTED:
        is_correctable = is_own and session.status is not CheckInStatus.OPEN
        return [CheckInSessionAction.REQUEST_CORRECTION] if is_correctable else []
    if correction.status is CorrectionStatus.APPROVED:
        return []
    actions = [CheckInSessionAction.WITHDRAW_CORRECTION] if is_own else []
    if can_decide_correction(caller, session):
        actions.append(CheckInSessionAction.DECIDE_CORRECTION)
    return actions


async def load_session_detail(
    uow: UnitOfWork, caller: Caller, session_id: UUID
) -> CheckInSessionDetail:
    session, correction = await get_visible_session(uow, caller, session_id)
    decider_id = correction.decided_by if correction else None
    people = await load_people(uow, caller, filter(None, [session.user_id, decider_id]))
    correction_detail = None
    if correction:
        correction_detail = CorrectionDetail(
            original_end_at=correction.original_end_at,
            end_at=correction.end_at,
            reason=correction.reason,
            status=correction.status,
            decided_by=people[decider_id] if decider_id else None,
        )
    return CheckInSessionDetail(
        **dict(build_session_summary(session, correction.status if correction else None, uow.now)),
        person=people[session.user_id],
        last_seen_at=session.last_seen_at,
        correction=correction_detail,
        allowed_actions=list_allowed_actions(caller, session, correction),
    )


async def resolve_end_at(
    uow: UnitOfWork, session: CheckInSession, request: CorrectionCreate
) -> datetime:
    """Check the range of `request.end_at`, and give it the seconds of `session.start_at`.

    The app picks whole minutes, so 09:00:26 to 17:00 would otherwise count as 7:59.
    """
    next_start_at = await uow.session.scalar(
        select(func.min(CheckInSession.start_at)).where(
            CheckInSession.user_id == session.user_id, CheckInSession.start_at > session.start_at
        )
    )
    latest_end_at = min(next_start_at or uow.now, session.last_seen_at + MAX_EXTENSION)
    if not session.start_at < request.end_at <= latest_end_at:
        raise ConflictError(
            CheckInErrorCode.CORRECTION_END_OUT_OF_RANGE,
            f"end_at={request.end_at} is outside {session.start_at}..{latest_end_at}",
            field="endAt",
        )
    start_at = session.start_at
    end_at = request.end_at.replace(second=start_at.second, microsecond=start_at.microsecond)
    return min(end_at, latest_end_at)


async def notify_supervisors(uow: UnitOfWork, caller: Caller, session_id: UUID) -> None:
    pairs = select_teacher_student_pairs(caller.org_id)
    teacher_ids = select(pairs.c.teacher_id).where(pairs.c.student_id == caller.user_id)
    is_supervisor = (
        Membership.user_id.in_(teacher_ids)
        if caller.role is Role.STUDENT
        else Membership.role.in_([Role.MANAGER, Role.ADMIN])
    )
    supervisor_ids = await uow.session.scalars(
        select(Membership.user_id).where(
            Membership.org_id == caller.org_id, Membership.user_id != caller.user_id, is_supervisor
        )
    )
    content = NotificationContent(
        category=NotificationCategory.WORK,
        title_th="มีคำขอแก้ไขเวลาเช็กเอาต์",
        title_en="Check-out time to review",
        body=caller.display_name,
        path=f"check-in/sessions/{session_id}",
    )
    await notify_members(uow, caller.org_id, supervisor_ids, content)


async def request_correction(
    uow: UnitOfWork, caller: Caller, session_id: UUID, request: CorrectionCreate
) -> None:
    session, correction = await get_visible_session(uow, caller, session_id, lock=True)
    actions = list_allowed_actions(caller, session, correction)
    if CheckInSessionAction.REQUEST_CORRECTION not in actions:
        is_repeat = correction and abs(correction.end_at - request.end_at) < timedelta(minutes=1)
        if is_repeat and session.user_id == caller.user_id:
            return
        raise ConflictError(
            CheckInErrorCode.CORRECTION_UNAVAILABLE, f"session_id={session_id} is not correctable"
        )
    end_at = await resolve_end_at(uow, session, request)
    await uow.session.merge(
        Correction(
            end_at=end_at,
            reason=request.reason,
            session_id=session_id,
            org_id=session.org_id,
            user_id=session.user_id,
            original_end_at=session.end_at,
            status=CorrectionStatus.PENDING,
            requested_at=uow.now,
            decided_by=None,
            decided_at=None,
        )
    )
    await notify_supervisors(uow, caller, session_id)


async def withdraw_correction(uow: UnitOfWork, caller: Caller, session_id: UUID) -> None:
    session, correction = await get_visible_session(uow, caller, session_id, lock=True)
    if correction is None or session.user_id != caller.user_id:
        raise NotFoundError(f"session_id={session_id} has no correction for the caller to withdraw")
    if correction.status is not CorrectionStatus.PENDING:
        raise ConflictError(
            CheckInErrorCode.CORRECTION_ALREADY_DECIDED,
            f"the correction has status={correction.status}",
        )
    await uow.session.delete(correction)


async def decide_correction(
    uow: UnitOfWork, caller: Caller, session_id: UUID, decision: CorrectionDecision
) -> None:
    session, correction = await get_visible_session(uow, caller, session_id, lock=True)
    if correction is None or not can_decide_correction(caller, session):
        raise NotFoundError(f"session_id={session_id} has no correction for the caller to decide")
    if correction.status is not CorrectionStatus.PENDING or correction.end_at != decision.end_at:
        raise ConflictError(
            CheckInErrorCode.CORRECTION_ALREADY_DECIDED,
            f"the correction has status={correction.status} and end_at={correction.end_at}",
        )
    is_approved = decision.is_approved
    correction.status = CorrectionStatus.APPROVED if is_approved else CorrectionStatus.REJECTED
    correction.decided_by = caller.user_id
    correction.decided_at = uow.now
    if is_approved:
        session.end_at = correction.end_at
    content = NotificationContent(
        category=NotificationCategory.WORK,
        title_th="อนุมัติการแก้ไขเวลาแล้ว" if is_approved else "ไม่อนุมัติการแก้ไขเวลา",
        title_en="Time correction approved" if is_approved else "Time correction rejected",
        body=caller.display_name,
        path=f"check-in/sessions/{session_id}",
    )
    await notify_members(uow, caller.org_id, {session.user_id} - {caller.user_id}, content)
