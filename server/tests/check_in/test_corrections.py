import asyncio
from datetime import timedelta

import pytest

from tests.support.work import (
    check_in,
    create_expired_session,
    decide_correction,
    request_correction,
    work_shift,
)


@pytest.fixture
async def session_url(member, clock):
    return await create_expired_session(member, clock)


@pytest.mark.parametrize(("is_approved", "expected_seconds"), [(True, 8 * 3_600), (False, 0)])
async def test_only_approval_changes_the_hours(
    member, manager, session_url, is_approved, expected_seconds
):
    await request_correction(member, session_url)

    await decide_correction(manager, session_url, is_approved)

    assert (await member.get("/check-in/week")).json()["secondsByDay"][0] == expected_seconds


@pytest.mark.parametrize("end_at", ["2027-01-11T08:00:00+07:00", "2027-01-12T08:30:00+07:00"])
async def test_end_before_the_start_or_in_the_future_is_refused(member, session_url, end_at):
    response = await request_correction(member, session_url, end_at)

    assert response.json()["code"] == "correction_end_out_of_range"


async def test_open_session_cannot_be_corrected(member):
    session_id = (await check_in(member)).json()["openSession"]["id"]

    response = await request_correction(member, f"/check-in/sessions/{session_id}")

    assert response.json()["code"] == "correction_unavailable"


@pytest.fixture
async def shortened_session(member, manager, clock):
    """Checked in at 09:00 and out at 20:00, then corrected to 17:00."""
    await work_shift(member, clock, "2027-01-11T09:00:00+07:00", "2027-01-11T20:00:00+07:00")
    [session] = (await member.get("/check-in/week")).json()["sessions"]
    session_url = f"/check-in/sessions/{session['id']}"
    await request_correction(member, session_url)
    await decide_correction(manager, session_url, True)
    return (await member.get(session_url)).json()


def test_correction_shortens_a_late_check_out(shortened_session):
    assert shortened_session["durationSeconds"] == 8 * 3_600


def test_correction_keeps_the_original_end(shortened_session):
    assert shortened_session["correction"]["originalEndAt"] == "2027-01-11T13:00:00Z"


async def test_corrected_duration_ignores_the_seconds_of_the_check_in(member, manager, clock):
    clock.advance(timedelta(seconds=26))
    session_url = await create_expired_session(member, clock)
    await request_correction(member, session_url)
    end_at = (await manager.get(session_url)).json()["correction"]["endAt"]

    await decide_correction(manager, session_url, True, end_at)

    assert (await member.get(session_url)).json()["durationSeconds"] == 8 * 3_600


async def test_withdrawn_correction_can_be_requested_again(member, session_url):
    await request_correction(member, session_url)

    await member.delete(f"{session_url}/correction")

    assert (await member.get(session_url)).json()["allowedActions"] == ["requestCorrection"]


async def test_approved_correction_cannot_be_withdrawn(member, manager, session_url):
    await request_correction(member, session_url)
    await decide_correction(manager, session_url, True)

    response = await member.delete(f"{session_url}/correction")

    assert response.json()["code"] == "correction_already_decided"


async def test_manager_cannot_withdraw_a_members_correction(member, manager, session_url):
    await request_correction(member, session_url)

    assert (await manager.delete(f"{session_url}/correction")).status_code == 404


async def test_one_of_two_simultaneous_decisions_is_refused(member, manager, owner, session_url):
    await request_correction(member, session_url)

    responses = await asyncio.gather(
        decide_correction(manager, session_url, True), decide_correction(owner, session_url, False)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_manager_cannot_approve_their_own_correction(manager, clock):
    session_url = await create_expired_session(manager, clock)
    await request_correction(manager, session_url)

    assert (await decide_correction(manager, session_url, True)).status_code == 404


async def test_session_is_hidden_from_colleagues_and_outsiders(colleague, outsider, session_url):
    assert [(await client.get(session_url)).status_code for client in (colleague, outsider)] == [
        404,
        404,
    ]
