import secrets
from datetime import timedelta
from uuid import UUID

from limits import parse
from sqlalchemy import delete, insert, select

from rabiang.accounts.models import User
from rabiang.accounts.tokens import hash_random_token
from rabiang.adapters.mail import Mail
from rabiang.administration.errors import AdministrationErrorCode
from rabiang.administration.invitation_mails import build_invitation_mail
from rabiang.administration.memberships import assign_role, require_assignable_role
from rabiang.administration.models import StaffInvitation
from rabiang.administration.schemas import (
    StaffInvitationCreate,
    StaffInvitationItem,
    StaffInvitationPreview,
)
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.pagination import Page, PageQuery, fetch_page
from rabiang.core.rate_limits import consume_rate_limit
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Organisation, Role
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import JoinedOrganisation
from rabiang.organisations.service import (
    build_joined_organisation,
    lock_organisation,
    require_email_account,
)

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_BATCH_LIMIT = parse("30 per day")


async def create_invitations(
    uow: UnitOfWork, caller: Caller, request: StaffInvitationCreate
) -> list[Mail]:
    """Return a mail for each address that is not a member's. Its earlier link stops working."""
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    require_assignable_role(caller, request.role)
    await consume_rate_limit(uow.runtime, INVITATION_BATCH_LIMIT, f"invite:{caller.user_id}")
    organisation = await lock_organisation(uow, caller.org_id)
    member_emails = await uow.session.scalars(
        select(User.email)
        .join(Membership, Membership.user_id == User.id)
        .where(
            User.email.in_(request.emails),
            Membership.org_id == caller.org_id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    emails = sorted(set(request.emails).difference(member_emails))
    if not emails:
        return []
    tokens = {email: secrets.token_urlsafe(32) for email in emails}
    await uow.session.execute(
        delete(StaffInvitation).where(
            StaffInvitation.org_id == caller.org_id, StaffInvitation.email.in_(emails)
        )
    )
    rows = [
        {
            "org_id": caller.org_id,
            "email": email,
            "role": request.role,
            "token_hash": hash_random_token(token),
            "inviter_id": caller.user_id,
            "expires_at": uow.now + INVITATION_LIFETIME,
        }
        for email, token in tokens.items()
    ]
    await uow.session.execute(insert(StaffInvitation), rows)
    link_prefix = f"{uow.runtime.settings.public_url}/open/invitation?token="
    day_count = INVITATION_LIFETIME.days
    return [
        build_invitation_mail(
            email, organisation.name, caller.display_name, link_prefix + token, day_count
        )
        for email, token in tokens.items()
    ]


async def list_invitations(
    uow: UnitOfWork, caller: Caller, query: PageQuery
) -> Page[StaffInvitationItem]:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    statement = select(
        StaffInvitation.id,
        StaffInvitation.email,
        StaffInvitation.role,
        StaffInvitation.expires_at,
        (StaffInvitation.expires_at <= uow.now).label("is_expired"),
    ).where(StaffInvitation.org_id == caller.org_id)
    rows, next_cursor = await fetch_page(uow.session, statement, query, [StaffInvitation.email])
    items = [StaffInvitationItem.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def cancel_invitation(uow: UnitOfWork, caller: Caller, invitation_id: UUID) -> None:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    statement = delete(StaffInvitation).filter_by(id=invitation_id, org_id=caller.org_id)
    if not await uow.session.scalar(statement.returning(StaffInvitation.id)):
        raise NotFoundError(f"invitation_id={invitation_id} not found")


async def lock_live_invitation(uow: UnitOfWork, token: str) -> StaffInvitation:
    invitation = await uow.session.scalar(
        select(StaffInvitation)
        .where(
            StaffInvitation.token_hash == hash_random_token(token),
            StaffInvitation.expires_at > uow.now,
        )
        .with_for_update()
    )
    if invitation is None:
        raise ConflictError(
            AdministrationErrorCode.INVITATION_INVALID, "token is used, expired or unknown"
        )
    return invitation


async def preview_invitation(uow: UnitOfWork, token: str) -> StaffInvitationPreview:
    invitation = await lock_live_invitation(uow, token)
    organisation = await uow.session.get_one(Organisation, invitation.org_id)
    return StaffInvitationPreview(
        organisation_name=organisation.name,
        organisation_type=organisation.type,
        role=invitation.role,
    )


async def accept_invitation(uow: UnitOfWork, user_id: UUID, token: str) -> JoinedOrganisation:
    """The token is the proof, so the account may have another address. An admin stays an admin."""
    await require_email_account(uow, user_id)
    invitation = await lock_live_invitation(uow, token)
    await uow.session.delete(invitation)
    key = {"org_id": invitation.org_id, "user_id": user_id}
    membership = await uow.session.scalar(select(Membership).filter_by(**key))
    if membership is None:
        membership = Membership(
            **key, role=invitation.role, status=MembershipStatus.ACTIVE, created_at=uow.now
        )
        uow.session.add(membership)
        await uow.session.flush()
    elif (membership.role, membership.status) != (Role.ADMIN, MembershipStatus.ACTIVE):
        await assign_role(uow, invitation.org_id, user_id, invitation.role)
    organisation = await uow.session.get_one(Organisation, invitation.org_id)
    return build_joined_organisation(uow, organisation, membership)
