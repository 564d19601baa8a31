from datetime import datetime

from rabiang.organisations.models import Role

PEOPLE_URL = "/integration/people"


async def get_key(owner):
    return (await owner.get("/api-keys")).json()[0]


async def test_list_does_not_repeat_the_secret(owner, secret):
    assert secret not in (await owner.get("/api-keys")).text


async def test_use_is_recorded(owner, system, clock):
    await system.get(PEOPLE_URL)

    assert datetime.fromisoformat((await get_key(owner))["lastUsedAt"]) == clock.time


async def test_revoked_key_is_refused(owner, system):
    await owner.delete(f"/api-keys/{(await get_key(owner))['id']}")

    assert (await system.get(PEOPLE_URL)).status_code == 401


async def test_key_of_a_demoted_admin_is_refused(company, owner, system):
    await company.update_membership(owner, role=Role.MANAGER)

    assert (await system.get(PEOPLE_URL)).status_code == 401


async def test_login_token_is_not_a_key(owner):
    assert (await owner.root.get(PEOPLE_URL)).status_code == 401


async def test_manager_cannot_list_keys(manager):
    assert (await manager.get("/api-keys")).status_code == 403


async def test_outsider_cannot_revoke_a_key(owner, secret, outsider):
    assert (await outsider.delete(f"/api-keys/{(await get_key(owner))['id']}")).status_code == 404


async def test_key_reads_only_its_organisations_people(owner, system, outsider):
    people = (await system.get(PEOPLE_URL)).json()["items"]

    assert [person["id"] for person in people] == [owner.user_id]
