from datetime import datetime
from typing import Annotated, ClassVar
from uuid import UUID

from pydantic import Field, StringConstraints

from rabiang.core.events import ServerEvent
from rabiang.core.pagination import PageQuery
from rabiang.core.schemas import ApiModel, SearchText, Title
from rabiang.organisations.models import MembershipStatus, OrganisationType, Role
from rabiang.organisations.permissions import Permission


class OrganisationCreate(ApiModel):
    id: UUID | None = None
    name: Title
    type: OrganisationType


class OrganisationJoin(ApiModel):
    invite_code: Annotated[str, StringConstraints(min_length=1, max_length=40)]


class JoinedOrganisation(ApiModel):
    """An organisation together with the caller's membership of it."""

    id: UUID
    name: str
    type: OrganisationType
    time_zone: str
    logo_url: str | None
    invite_code: str | None = Field(description="Only for those who approve joiners")
    created_at: datetime
    role: Role
    status: MembershipStatus
    permissions: list[Permission]


class Person(ApiModel):
    id: UUID = Field(description="The user's id")
    display_name: str
    photo_url: str | None


class Member(Person):
    role: Role


class MemberQuery(PageQuery):
    search: SearchText = ""
    roles: list[Role] = Field(default=[], max_length=len(Role))


class JoinerDecision(ApiModel):
    user_ids: list[UUID] = Field(min_length=1, max_length=2_000)
    is_approved: bool


class MembershipChanged(ServerEvent):
    event_name: ClassVar[str] = "membership:changed"

    org_id: UUID
