from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select

from rabiang.accounts.models import User
from rabiang.administration.memberships import ASSIGNABLE_ROLES
from rabiang.administration.schemas import (
    ActivationCodeRecord,
    DirectoryAction,
    DirectoryDetail,
    DirectoryEntry,
    DirectoryQuery,
)
from rabiang.core.pagination import Page, PagedStatement, SortKey
from rabiang.core.search import build_pattern_filter, build_search_pages, prepare_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.people import build_person, is_last_admin
from rabiang.organisations.permissions import Permission
from rabiang.schools.access import (
    IS_CURRENT_MEMBER,
    IS_FORMER_STUDENT,
    get_supervised_member,
    select_member_records,
)
from rabiang.schools.models import ActivationCode, Enrolment, StudentRecord


def build_directory_entry(caller: Caller, row: Any) -> DirectoryEntry:
    """`row` comes from `select_member_records`."""
    return DirectoryEntry(
        **dict(build_person(caller, row)),
        role=row.role,
        email=row.email,
        student_code=row.student_code,
        homeroom=row.Homeroom,
        roll_number=row.roll_number,
        login_state=row.login_state,
        is_former=row.status is MembershipStatus.REMOVED,
    )


@cache
def build_directory_list(
    role: Role | None, is_former: bool, has_search: bool, has_homeroom: bool, has_cursor: bool
) -> PagedStatement:
    """One homeroom is in roll-number order, and any other list in name order."""
    status_filter = IS_FORMER_STUDENT if is_former else IS_CURRENT_MEMBER
    statement = select_member_records(bindparam("org_id", type_=Uuid), status_filter)
    sort_key: SortKey = [User.sort_name, User.id]
    if role:
        statement = statement.where(Membership.role == role)
    if has_homeroom:
        statement = statement.where(Enrolment.homeroom_id == bindparam("homeroom_id"))
        sort_key = [func.coalesce(Enrolment.roll_number, 0), User.id]
    if has_search:
        matches = [
            build_pattern_filter(User.search_name) | build_pattern_filter(User.email),
            build_pattern_filter(StudentRecord.student_code),
        ]
        return build_search_pages(statement, sort_key, matches, has_cursor)
    return PagedStatement(statement, sort_key)


async def list_directory(
    uow: UnitOfWork, caller: Caller, query: DirectoryQuery
) -> Page[DirectoryEntry]:
    caller.require_permission(Permission.MANAGE_ORGANISATION)
    search = await prepare_search(uow.session, query.search)
    statement = build_directory_list(
        query.role, query.is_former, bool(search), bool(query.homeroom_id), bool(query.cursor)
    )
    rows, next_cursor = await statement.fetch_page(
        uow.session, query, org_id=caller.org_id, homeroom_id=query.homeroom_id, **search
    )
    return Page(items=[build_directory_entry(caller, row) for row in rows], next_cursor=next_cursor)


async def list_allowed_actions(
    uow: UnitOfWork, caller: Caller, entry: DirectoryEntry
) -> list[DirectoryAction]:
    if entry.is_former:
        return [DirectoryAction.RESTORE, DirectoryAction.DELETE_LOGIN]
    is_admin = caller.has_permission(Permission.MANAGE_ORGANISATION)
    is_school_login = entry.email is None
    is_only_admin = entry.role is Role.ADMIN and await is_last_admin(uow, caller.org_id, entry.id)
    is_allowed = {
        DirectoryAction.CHANGE_ROLE: is_admin and not is_school_login and not is_only_admin,
        DirectoryAction.EDIT_STUDENT: is_admin and entry.role is Role.STUDENT,
        DirectoryAction.RESET_LOGIN: is_school_login,
        DirectoryAction.REMOVE: is_admin and entry.id != caller.user_id,
        DirectoryAction.DELETE_LOGIN: is_admin and is_school_login,
    }
    return [action for action in is_allowed if is_allowed[action]]


async def get_directory_detail(uow: UnitOfWork, caller: Caller, user_id: UUID) -> DirectoryDetail:
    row = await get_supervised_member(uow, caller, user_id, include_former=True)
    entry = build_directory_entry(caller, row)
    result = await uow.session.execute(
        select(User.display_name.label("issuer_name"), ActivationCode.issued_at)
        .join(User, User.id == ActivationCode.issuer_id)
        .where(ActivationCode.student_id == user_id)
        .order_by(ActivationCode.issued_at.desc())
        .limit(1)
    )
    last_code = result.one_or_none()
    return DirectoryDetail(
        **dict(entry),
        last_activation_code=ActivationCodeRecord.model_validate(last_code) if last_code else None,
        assignable_roles=ASSIGNABLE_ROLES[caller.org_type],
        allowed_actions=await list_allowed_actions(uow, caller, entry),
    )
