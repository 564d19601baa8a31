"""Showing and checking the people of an organisation, for every domain."""

from collections.abc import Collection, Iterable
from typing import Protocol
from uuid import UUID

from sqlalchemy import func, select

from rabiang.accounts.models import User
from rabiang.core.errors import ConflictError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller
from rabiang.organisations.errors import OrganisationErrorCode
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.organisations.permissions import Permission, list_roles_with
from rabiang.organisations.schemas import Person

# Add these to a statement that joins `User`, and pass each row to `build_person`.
PERSON_COLUMNS = (User.id.label("person_id"), User.display_name, User.photo_file_id)


class PersonRow(Protocol):
    @property
    def person_id(self) -> UUID: ...
    @property
    def display_name(self) -> str: ...
    @property
    def photo_file_id(self) -> UUID | None: ...


def build_person(caller: Caller, row: PersonRow) -> Person:
    photo_file_id = row.photo_file_id
    photo_url = caller.build_file_url(photo_file_id, thumbnail=True) if photo_file_id else None
    return Person(id=row.person_id, display_name=row.display_name, photo_url=photo_url)


async def load_people(
    uow: UnitOfWork, caller: Caller, user_ids: Iterable[UUID]
) -> dict[UUID, Person]:
    """Load, in one statement, the people named by records that `caller` may read."""
    rows = await uow.session.execute(select(*PERSON_COLUMNS).where(User.id.in_(set(user_ids))))
    return {row.person_id: build_person(caller, row) for row in rows}


async def list_member_ids_with(uow: UnitOfWork, org_id: UUID, permission: Permission) -> list[UUID]:
    user_ids = await uow.session.scalars(
        select(Membership.user_id).where(
            Membership.org_id == org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role.in_(list_roles_with(permission)),
        )
    )
    return list(user_ids)


async def is_last_admin(uow: UnitOfWork, org_id: UUID, user_id: UUID) -> bool:
    return await list_member_ids_with(uow, org_id, Permission.MANAGE_ORGANISATION) == [user_id]


async def require_active_members(
    uow: UnitOfWork, org_id: UUID, user_ids: Iterable[UUID], roles: Collection[Role] = tuple(Role)
) -> None:
    distinct_ids = set(user_ids)
    member_count = await uow.session.scalar(
        select(func.count()).where(
            Membership.org_id == org_id,
            Membership.user_id.in_(distinct_ids),
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role.in_(roles),
        )
    )
    if member_count != len(distinct_ids):
        raise ConflictError(
            OrganisationErrorCode.MEMBER_UNAVAILABLE,
            f"only {member_count} of {len(distinct_ids)} user_ids are active members "
            f"with a role in {[role.value for role in roles]}",
        )
