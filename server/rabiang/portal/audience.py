"""Who an item is for, and when. The Portal, "view as" and notifications all use these filters."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    cast,
    func,
    literal,
    or_,
    select,
    true,
)

from rabiang.core.clock import get_local_date
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.permissions import Permission
from rabiang.portal.models import PortalItem
from rabiang.schools.models import Enrolment, Homeroom
from rabiang.schools.terms import select_current_academic_year


def build_audience_filter(
    role: SQLColumnExpression[Any],
    level: SQLColumnExpression[Any],
    homeroom_id: SQLColumnExpression[Any],
) -> ColumnElement[bool]:
    role_name = cast(role, Text)
    names_no_group = and_(
        func.cardinality(PortalItem.audience_levels) == 0,
        func.cardinality(PortalItem.audience_homeroom_ids) == 0,
    )
    is_for_everyone = and_(func.cardinality(PortalItem.audience_roles) == 0, names_no_group)
    is_for_role = and_(
        role_name == any_(PortalItem.audience_roles),
        or_(role_name != Role.STUDENT.value, names_no_group),
    )
    is_for_group = and_(
        role_name == Role.STUDENT.value,
        or_(
            cast(level, Text) == any_(PortalItem.audience_levels),
            homeroom_id == any_(PortalItem.audience_homeroom_ids),
        ),
    )
    return or_(is_for_everyone, is_for_role, is_for_group)


def build_caller_filter(caller: Caller) -> ColumnElement[bool]:
    """An admin is in every audience."""
    if caller.has_permission(Permission.MANAGE_PORTAL):
        return true()
    homeroom = (
        select(Homeroom)
        .join(Enrolment, Enrolment.homeroom_id == Homeroom.id)
        .where(
            Enrolment.org_id == caller.org_id,
            Enrolment.student_id == caller.user_id,
            Enrolment.academic_year == select_current_academic_year(caller.org_id),
        )
    )
    return build_audience_filter(
        literal(caller.role.value),
        homeroom.with_only_columns(Homeroom.level).scalar_subquery(),
        homeroom.with_only_columns(Homeroom.id).scalar_subquery(),
    )


def build_schedule_filter(today: date) -> ColumnElement[bool]:
    return and_(
        PortalItem.deleted_at.is_(None),
        func.coalesce(PortalItem.show_from, today) <= today,
        func.coalesce(PortalItem.show_until, today) >= today,
    )


def get_today(uow: UnitOfWork, caller: Caller) -> date:
    return get_local_date(uow.now, caller.time_zone)


def select_audience_user_ids(item: PortalItem) -> Select[UUID]:
    return (
        select(Membership.user_id)
        .join(PortalItem, PortalItem.org_id == Membership.org_id)
        .outerjoin(
            Enrolment,
            and_(
                Enrolment.org_id == Membership.org_id,
                Enrolment.student_id == Membership.user_id,
                Enrolment.academic_year == select_current_academic_year(item.org_id),
            ),
        )
        .outerjoin(Homeroom, Homeroom.id == Enrolment.homeroom_id)
        .where(
            PortalItem.id == item.id,
            Membership.status == MembershipStatus.ACTIVE,
            build_audience_filter(Membership.role, Homeroom.level, Homeroom.id),
        )
    )
