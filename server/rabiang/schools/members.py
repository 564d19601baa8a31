"""The member list of any organisation. It is in `schools` because it reads enrolments."""

from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.members import fetch_member_rows, select_members
from rabiang.organisations.models import MembershipStatus
from rabiang.organisations.people import build_person
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import MemberQuery
from rabiang.schools.access import select_member_records
from rabiang.schools.schemas import MemberListItem


async def list_members(uow: UnitOfWork, caller: Caller, query: MemberQuery) -> Page[MemberListItem]:
    can_view_enrolments = caller.has_permission(Permission.TEACH)
    if can_view_enrolments:
        statement = select_member_records(caller.org_id)
    else:
        statement = select_members(caller.org_id, MembershipStatus.ACTIVE)
    rows, next_cursor = await fetch_member_rows(uow, statement, query)
    members = [
        MemberListItem(
            **dict(build_person(caller, row)),
            role=row.role,
            homeroom=row.Homeroom if can_view_enrolments else None,
            roll_number=row.roll_number if can_view_enrolments else None,
        )
        for row in rows
    ]
    return Page(items=members, next_cursor=next_cursor)
