from collections.abc import Collection, Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, update

from rabiang.accounts.models import SocketConnection, User
from rabiang.accounts.sessions import disconnect_sockets
from rabiang.core.events import get_member_room, get_user_room
from rabiang.core.pagination import AnyRow, Page, PagedStatement
from rabiang.core.search import build_pattern_filter, prepare_search
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.people import PERSON_COLUMNS, build_person
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import JoinerDecision, Member, MemberQuery, MembershipChanged


async def fetch_member_rows(
    uow: UnitOfWork, statement: Select[*tuple[Any, ...]], query: MemberQuery
) -> tuple[Sequence[AnyRow], str | None]:
    """Filter and page `statement`, which joins `User` and `Membership`, in name order."""
    if search := await prepare_search(uow.session, query.search):
        statement = statement.where(build_pattern_filter(User.search_name))
    if query.roles:
        statement = statement.where(Membership.role.in_(query.roles))
    pages = PagedStatement(statement, [User.sort_name, User.id])
    return await pages.fetch_page(uow.session, query, **search)


def select_members(org_id: UUID, status: MembershipStatus) -> Select[*tuple[Any, ...]]:
    return (
        select(*PERSON_COLUMNS, Membership.role)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.org_id == org_id, Membership.status == status)
    )


async def list_joiners(uow: UnitOfWork, caller: Caller, query: MemberQuery) -> Page[Member]:
    statement = select_members(caller.org_id, MembershipStatus.INVITED)
    rows, next_cursor = await fetch_member_rows(uow, statement, query)
    members = [Member(**dict(build_person(caller, row)), role=row.role) for row in rows]
    return Page(items=members, next_cursor=next_cursor)


def emit_membership_change(uow: UnitOfWork, org_id: UUID, user_ids: Iterable[UUID]) -> None:
    """Make the users' open apps refetch their organisations and mark every query stale."""
    rooms = {get_member_room(org_id, user_id) for user_id in user_ids}
    uow.emit_event(MembershipChanged(org_id=org_id), rooms)


async def announce_membership_change(
    uow: UnitOfWork, org_id: UUID, user_ids: Collection[UUID]
) -> None:
    """Tell the users, then disconnect them: the app reconnects with its new access."""
    uow.emit_event(MembershipChanged(org_id=org_id), map(get_user_room, user_ids))
    await disconnect_sockets(
        uow, SocketConnection.org_id == org_id, SocketConnection.user_id.in_(user_ids)
    )


async def decide_joiners(uow: UnitOfWork, caller: Caller, decision: JoinerDecision) -> None:
    caller.require_permission(Permission.APPROVE_JOINERS)
    status = MembershipStatus.ACTIVE if decision.is_approved else MembershipStatus.REMOVED
    user_ids = await uow.session.scalars(
        update(Membership)
        .where(
            Membership.org_id == caller.org_id,
            Membership.user_id.in_(decision.user_ids),
            Membership.status == MembershipStatus.INVITED,
        )
        .values(status=status)
        .returning(Membership.user_id)
    )
    await announce_membership_change(uow, caller.org_id, user_ids.all())
