import asyncio

import pytest

from rabiang.organisations.models import MembershipStatus, Role
from tests.support.work import build_field, create_form, decide_form, save_form, submit_form


@pytest.fixture
async def form(owner, manager):
    return await create_form(owner, "text", approverId=manager.user_id)


@pytest.fixture
async def response(form, member):
    return (await submit_form(member, form, "Flu")).json()


def test_response_goes_to_the_approver(response, manager, pushes):
    assert [str(user_id) for user_id, _ in pushes] == [manager.user_id]


async def test_without_an_approver_it_goes_to_the_creator(manager, member):
    form = await create_form(manager, "text")

    assert (await submit_form(member, form, "Flu")).json()["approver"]["id"] == manager.user_id


async def test_approvers_own_response_goes_to_the_creator(form, owner, manager):
    response = (await submit_form(manager, form, "Flu")).json()

    assert (response["approver"]["id"], response["allowedActions"]) == (owner.user_id, ["withdraw"])


async def test_form_tells_its_approver_that_their_response_goes_to_the_creator(form, manager):
    [listed_form] = (await manager.get("/forms")).json()["items"]

    assert listed_form["recipientName"] == "Admin"


async def test_response_skips_an_approver_who_has_left(company, form, owner, manager, member):
    await company.update_membership(manager, status=MembershipStatus.REMOVED)

    assert (await submit_form(member, form, "Flu")).json()["approver"]["id"] == owner.user_id


async def test_form_names_its_creator_after_the_approver_has_left(company, form, owner, manager):
    await company.update_membership(manager, status=MembershipStatus.REMOVED)

    [listed_form] = (await owner.get("/forms")).json()["items"]

    assert listed_form["approver"]["id"] == owner.user_id


async def test_pending_response_waits_for_an_admin_after_the_approver_has_left(
    company, response, owner, manager, member
):
    await company.update_membership(manager, status=MembershipStatus.REMOVED)

    pending_response = (await member.get(f"/form-responses/{response['id']}")).json()

    assert pending_response["approver"]["id"] == owner.user_id


async def test_one_of_two_simultaneous_decisions_is_refused(response, owner, manager):
    results = await asyncio.gather(
        decide_form(manager, response, True), decide_form(owner, response, False)
    )

    assert sorted(result.status_code for result in results) == [204, 409]


async def test_member_cannot_approve_their_own_response(response, member):
    assert (await decide_form(member, response, True)).status_code == 404


async def test_decided_response_cannot_be_withdrawn(response, manager, member):
    await decide_form(manager, response, True)

    assert (await member.delete(f"/form-responses/{response['id']}")).json()[
        "code"
    ] == "form_already_decided"


async def test_response_is_hidden_from_uninvolved_people(company, response, colleague, outsider):
    clients = [colleague, await company.add_member(Role.MANAGER), outsider]

    results = [await client.get(f"/form-responses/{response['id']}") for client in clients]

    assert {result.status_code for result in results} == {404}


async def test_outsider_cannot_overwrite_a_form(form, outsider):
    assert (await save_form(outsider, [build_field("text")], form["id"])).status_code == 404


async def test_deleted_form_leaves_the_list(form, owner, member):
    await owner.delete(f"/forms/{form['id']}")

    assert (await member.get("/forms")).json()["items"] == []


async def test_response_stays_after_its_form_is_deleted(form, response, owner, member):
    (await owner.delete(f"/forms/{form['id']}")).raise_for_status()

    assert len((await member.get("/form-responses")).json()["items"]) == 1


@pytest.mark.parametrize("url", ["/forms", "/form-responses"])
async def test_list_takes_one_statement_after_the_caller(response, member, record_statements, url):
    with record_statements() as statements:
        await member.get(url)

    assert len(statements) == 2
