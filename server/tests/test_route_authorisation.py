"""Calls every route as an anonymous caller, another organisation's admin and a removed member.

Routes under /orgs/{orgId} are found in the OpenAPI document. Any other route must be listed in
tests/<domain>/route_access.json, or `test_every_route_has_an_access_rule` fails.
"""

import json
import re
from pathlib import Path
from uuid import uuid4

import pytest

from rabiang.app import create_api
from rabiang.organisations.models import MembershipStatus, Role

ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]
ORGANISATION_ROUTES = [route for route in ROUTES if " /orgs/{orgId}" in route]
# "public" needs no token. "token" needs one, and its domain tests what the token may reach.
ACCESS_RULES = {
    route: rule
    for path in Path(__file__).parent.glob("*/route_access.json")
    for route, rule in json.loads(path.read_text()).items()
}
PROTECTED_ROUTES = [route for route in ROUTES if ACCESS_RULES.get(route) != "public"]


async def call_route(client, route, org_id):
    method, path = route.split()
    url = re.sub(r"{\w+}", str(uuid4()), path.replace("{orgId}", str(org_id)))
    return await client.request(method, url)


def test_every_route_has_an_access_rule():
    assert sorted(ROUTES) == sorted([*ORGANISATION_ROUTES, *ACCESS_RULES])


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
async def test_anonymous_caller_is_refused(route, anonymous, school):
    response = await call_route(anonymous, route, school.id)

    assert response.status_code == 401


@pytest.mark.parametrize("route", ORGANISATION_ROUTES)
async def test_admin_of_another_organisation_is_refused(route, outsider, school):
    response = await call_route(outsider.root, route, school.id)

    assert (response.status_code, response.json()["detail"]) == (
        404,
        f"org_id={school.id} not found",
    )


@pytest.mark.parametrize("route", ORGANISATION_ROUTES)
async def test_removed_member_is_refused(route, school):
    removed_admin = await school.add_member(Role.ADMIN, status=MembershipStatus.REMOVED)

    response = await call_route(removed_admin.root, route, school.id)

    assert response.status_code == 403
