from datetime import timedelta

import pytest

from rabiang.core.request_counter import ADDRESS_LIMIT_FACTOR
from tests.support.members import create_client

REQUESTS_PER_MINUTE = 2


@pytest.fixture(autouse=True)
def lower_limit(runtime, monkeypatch):
    runtime.request_counter.counts.clear()
    monkeypatch.setattr(runtime.request_counter, "requests_per_minute", REQUESTS_PER_MINUTE)


async def exhaust_limit(member):
    for _ in range(REQUESTS_PER_MINUTE):
        (await member.get("/members")).raise_for_status()


async def test_request_past_the_limit_is_refused_without_a_statement(admin, record_statements):
    await exhaust_limit(admin)

    with record_statements() as statements:
        response = await admin.get("/members")

    assert (response.status_code, response.json()["code"], statements) == (429, "rate_limited", [])


async def test_members_at_one_address_have_separate_limits(admin, teacher):
    await exhaust_limit(admin)

    assert (await teacher.get("/members")).status_code == 200


async def test_limit_ends_with_the_minute(admin, clock):
    await exhaust_limit(admin)

    clock.advance(timedelta(minutes=1))

    assert (await admin.get("/members")).status_code == 200


async def test_socket_events_share_the_limit(admin, connect_socket):
    socket = await connect_socket(admin)
    await exhaust_limit(admin)

    acknowledgement = await socket.call("presence", {"isArrival": False})

    assert acknowledgement["status"] == 429


async def test_invented_tokens_do_not_raise_the_limit_of_sign_in(app):
    max_count = REQUESTS_PER_MINUTE * ADDRESS_LIMIT_FACTOR

    responses = [
        await create_client(app, f"token-{index}").post("/auth/login")
        for index in range(max_count + 1)
    ]

    assert [response.status_code for response in responses] == [422] * max_count + [429]
