from uuid import UUID

from sqlalchemy import select, update

from rabiang.core.errors import NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.notifications.delivery import NotificationContent, notify_members
from rabiang.notifications.models import Notification, NotificationCategory
from rabiang.organisations.members import announce_membership_change
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.people import list_member_ids_with
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import JoinedOrganisation
from rabiang.organisations.service import join_organisation

JOINERS_PATH = "joiners"


async def notify_approvers(uow: UnitOfWork, organisation: JoinedOrganisation) -> None:
    """A whole class can join in a minute, so an approver with an unread notice gets no other."""
    approver_ids = await list_member_ids_with(uow, organisation.id, Permission.APPROVE_JOINERS)
    notified_ids = await uow.session.scalars(
        select(Notification.user_id).where(
            Notification.org_id == organisation.id,
            Notification.user_id.in_(approver_ids),
            Notification.path == JOINERS_PATH,
            Notification.read_at.is_(None),
        )
    )
    content = NotificationContent(
        NotificationCategory.ORGANISATION,
        title_th="มีคำขอเข้าร่วมใหม่",
        title_en="New join request",
        body=organisation.name,
        path=JOINERS_PATH,
    )
    await notify_members(uow, organisation.id, set(approver_ids) - set(notified_ids), content)


async def join_with_invite_code(
    uow: UnitOfWork, user_id: UUID, invite_code: str
) -> JoinedOrganisation:
    organisation = await join_organisation(uow, user_id, invite_code)
    if organisation.status is MembershipStatus.INVITED:
        await notify_approvers(uow, organisation)
    return organisation


async def cancel_join_request(uow: UnitOfWork, user_id: UUID, org_id: UUID) -> None:
    membership_id = await uow.session.scalar(
        update(Membership)
        .filter_by(org_id=org_id, user_id=user_id, status=MembershipStatus.INVITED)
        .values(status=MembershipStatus.REMOVED)
        .returning(Membership.id)
    )
    if membership_id is None:
        raise NotFoundError(f"the caller has no join request in org_id={org_id}")
    await announce_membership_change(uow, org_id, [user_id])
