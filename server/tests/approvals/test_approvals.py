from datetime import timedelta

import pytest

from tests.support.work import (
    apply_action,
    create_expired_session,
    create_form,
    create_task,
    request_correction,
    submit_form,
)


@pytest.fixture(autouse=True)
async def task(manager, member, clock):
    """One request of each kind, a minute apart."""
    await request_correction(member, await create_expired_session(member, clock))
    clock.advance(timedelta(minutes=1))
    await submit_form(member, await create_form(manager, "text"), "Flu")
    clock.advance(timedelta(minutes=1))
    return (await apply_action(member, await create_task(manager, member), "submit")).json()


async def list_kinds(client, **query):
    return [item["kind"] for item in (await client.get("/approvals", params=query)).json()["items"]]


async def test_one_list_holds_every_kind_oldest_first(manager):
    assert await list_kinds(manager) == ["correction", "form", "task"]


async def test_list_is_filtered_by_kind(manager):
    assert await list_kinds(manager, kind="form") == ["form"]


async def test_decided_request_leaves_the_list(manager, task):
    await apply_action(manager, task, "approve")

    assert await list_kinds(manager) == ["correction", "form"]


async def test_list_is_empty_for_the_requester_and_outsiders(member, outsider):
    assert await list_kinds(member) == await list_kinds(outsider) == []


async def test_list_takes_one_statement_after_the_caller(manager, record_statements):
    with record_statements() as statements:
        await manager.get("/approvals")

    assert len(statements) == 2


async def test_pages_continue_across_the_kinds(manager):
    first_page = (await manager.get("/approvals", params={"limit": 1})).json()

    assert await list_kinds(manager, limit=1, cursor=first_page["nextCursor"]) == ["form"]


async def test_home_shows_the_oldest_request_and_the_count(manager):
    [item] = (await manager.get("/home")).json()["agenda"]

    assert (item["kind"], item["title"], item["count"]) == ("approval", "ลืม", 3)
