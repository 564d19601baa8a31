from datetime import timedelta

from sqlalchemy import ColumnElement, exists, update

from rabiang.check_in.models import CheckInSession, CheckInStatus
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import NotificationCategory
from rabiang.organisations.models import Membership, MembershipStatus

SESSION_TIMEOUT = timedelta(hours=12)


async def close_expired_sessions(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> None:
    """End at `last_seen_at` each open session that timed out or whose owner was removed."""
    has_active_membership = exists().where(
        Membership.org_id == CheckInSession.org_id,
        Membership.user_id == CheckInSession.user_id,
        Membership.status == MembershipStatus.ACTIVE,
    )
    has_timed_out = CheckInSession.last_seen_at <= uow.now - SESSION_TIMEOUT
    closed_rows = await uow.session.execute(
        update(CheckInSession)
        .where(CheckInSession.end_at.is_(None), has_timed_out | ~has_active_membership, *conditions)
        .values(status=CheckInStatus.AUTO_CLOSED, end_at=CheckInSession.last_seen_at)
        .returning(CheckInSession.id, CheckInSession.org_id, CheckInSession.user_id)
        .execution_options(synchronize_session=False)
    )
    for row in closed_rows.all():
        content = NotificationContent(
            category=NotificationCategory.WORK,
            title_th="ระบบเช็กเอาต์ให้อัตโนมัติ ขอแก้ไขเวลาได้",
            title_en="You were checked out automatically. You can correct the time",
            body="",
            path=f"check-in/sessions/{row.id}",
        )
        await notify_members(uow, row.org_id, [row.user_id], content)
