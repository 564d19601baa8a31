from dataclasses import dataclass
from uuid import uuid4

from httpx import ASGITransport, AsyncClient
from sqlalchemy import update

from rabiang.accounts.models import User, build_name_columns
from rabiang.accounts.sessions import start_session
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.models import Membership, MembershipStatus, Organisation, Role
from rabiang.organisations.service import generate_code


def create_client(app, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost", headers=headers)


class MemberClient(AsyncClient):
    """A signed-in member. Paths are relative to /orgs/{orgId}, and `root` reaches the rest."""

    def __init__(self, app, org_id, user_id, token):
        self.root = create_client(app, token)
        super().__init__(
            transport=ASGITransport(app),
            base_url=f"http://localhost/orgs/{org_id}",
            headers=self.root.headers,
        )
        self.org_id = str(org_id)
        self.user_id = str(user_id)
        self.token = token

    async def upload_file(self, name="notes.txt", content=b"notes", **fields):
        response = await self.root.post(
            "/files", data={"orgId": self.org_id, **fields}, files={"file": (name, content)}
        )
        return response.raise_for_status().json()


@dataclass
class OrganisationFixture:
    app: object
    id: object
    invite_code: str

    async def add_member(self, role, display_name=None, status=MembershipStatus.ACTIVE):
        async with open_unit_of_work(self.app.state.runtime) as uow:
            names = build_name_columns(display_name or Role(role).title())
            user = User(email=f"{uuid4().hex}@example.com", created_at=uow.now, **names)
            uow.session.add(user)
            await uow.session.flush()
            uow.session.add(
                Membership(
                    org_id=self.id, user_id=user.id, role=role, status=status, created_at=uow.now
                )
            )
            grant = start_session(uow, user.id, device_id=None)
        return MemberClient(self.app, self.id, user.id, grant.access_token)

    async def update_membership(self, member, **values):
        async with open_unit_of_work(self.app.state.runtime) as uow:
            await uow.session.execute(
                update(Membership)
                .where(Membership.org_id == self.id, Membership.user_id == member.user_id)
                .values(**values)
            )


async def create_organisation(app, org_type):
    async with open_unit_of_work(app.state.runtime) as uow:
        organisation = Organisation(
            name=org_type.title(), type=org_type, invite_code=generate_code(8), created_at=uow.now
        )
        uow.session.add(organisation)
    return OrganisationFixture(app, organisation.id, organisation.invite_code)
