"""Who a form's responses go to. Memberships change, so this is evaluated on each read."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, func, or_, select

from rabiang.forms.models import FormResponse, FormTemplate
from rabiang.organisations.models import Membership, MembershipStatus, Role

APPROVER_ROLES = (Role.MANAGER, Role.TEACHER, Role.ADMIN)


def build_approver_id(
    candidate_ids: list[SQLColumnExpression[UUID | None]], *conditions: ColumnElement[bool]
) -> ColumnElement[UUID]:
    """The first of `candidate_ids` who can decide, else the earliest admin, else the last one.

    The enclosing statement selects from `FormTemplate`. `conditions` apply to `Membership`.
    """
    approver_ids = (
        select(Membership.user_id)
        .where(
            Membership.org_id == FormTemplate.org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role.in_(APPROVER_ROLES),
            *conditions,
        )
        .correlate_except(Membership)
    )
    choices = [approver_ids.where(Membership.user_id == user_id) for user_id in candidate_ids]
    choices.append(
        approver_ids.where(Membership.role == Role.ADMIN).order_by(Membership.created_at).limit(1)
    )
    return func.coalesce(*(choice.scalar_subquery() for choice in choices), candidate_ids[-1])


# Only a form's creator decides their own response.
CAN_DECIDE_FOR_SENDER = or_(
    Membership.user_id != bindparam("sender_id"), Membership.user_id == FormTemplate.creator_id
)
TEMPLATE_APPROVER_ID = build_approver_id([FormTemplate.approver_id, FormTemplate.creator_id])
NEW_RESPONSE_APPROVER_ID = build_approver_id(
    [FormTemplate.approver_id, FormTemplate.creator_id], CAN_DECIDE_FOR_SENDER
)
SELECT_NEW_RESPONSE_APPROVER_ID = select(NEW_RESPONSE_APPROVER_ID).where(
    FormTemplate.id == bindparam("template_id")
)
SELECT_PENDING_RESPONSE_APPROVER_ID = (
    select(build_approver_id([FormResponse.approver_id], CAN_DECIDE_FOR_SENDER))
    .join_from(FormResponse, FormTemplate)
    .where(FormResponse.id == bindparam("response_id"))
)
