import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from rabiang.check_in.erasure import erase_user_data
from rabiang.check_in.models import CheckInSession
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.sweeps import run_sweeps
from tests.support.members import MemberClient
from tests.support.work import OFFICE, check_in, work_shift


async def get_week(member):
    return (await member.get("/check-in/week")).json()


async def test_two_hours_are_counted_today(member, clock):
    await check_in(member)
    clock.advance(timedelta(hours=2))

    state = (await member.post("/check-in/check-out")).json()

    assert (state["todaySeconds"], state["openSession"]) == (7_200, None)


async def test_start_time_comes_from_the_server(member, clock):
    response = await check_in(member, startAt="2027-01-11T08:00:00+07:00")

    assert datetime.fromisoformat(response.json()["openSession"]["startAt"]) == clock.time


@pytest.mark.parametrize(
    ("metres_north", "expected_code"),
    [(199, None), (201, "outside_allowed_area"), (700, "outside_allowed_area")],
)
async def test_position_must_be_inside_the_zone(owner, member, metres_north, expected_code):
    await owner.put("/check-in/zone", json={**OFFICE, "radiusM": 200})

    assert (await check_in(member, metres_north)).json().get("code") == expected_code


@pytest.mark.parametrize(
    ("accuracy_m", "expected_code"), [(100, None), (101, "location_inaccurate")]
)
async def test_accuracy_must_be_100_m_or_better(member, accuracy_m, expected_code):
    assert (await check_in(member, accuracyM=accuracy_m)).json().get("code") == expected_code


async def test_manager_cannot_set_the_zone(manager):
    assert (await manager.put("/check-in/zone", json={**OFFICE, "radiusM": 200})).status_code == 403


async def test_double_tap_opens_one_session(member):
    responses = await asyncio.gather(check_in(member), check_in(member))

    assert {response.json().get("code") for response in responses} == {None, "already_checked_in"}
    assert len((await get_week(member))["sessions"]) == 1


async def test_retry_returns_the_first_session(member):
    session_id = str(uuid4())

    first, second = [await check_in(member, id=session_id) for _ in range(2)]

    assert first.json() == second.json()


@pytest.fixture
async def member_as_teacher(app, runtime, member, school):
    """The same user as `member`, in a second organisation."""
    async with open_unit_of_work(runtime) as uow:
        values = {"role": Role.TEACHER, "status": MembershipStatus.ACTIVE, "created_at": uow.now}
        uow.session.add(Membership(org_id=school.id, user_id=member.user_id, **values))
    return MemberClient(app, school.id, member.user_id, member.token)


async def test_open_session_blocks_check_in_at_another_organisation(member, member_as_teacher):
    await check_in(member)

    assert (await check_in(member_as_teacher)).json()["code"] == "already_checked_in"


async def test_state_names_the_other_organisation_of_the_open_session(member, member_as_teacher):
    await check_in(member)

    state = (await member_as_teacher.get("/check-in")).json()

    assert state["openSession"]["otherOrganisationName"] == "Work"


@pytest.mark.parametrize(
    ("role", "expected_kind"),
    [(Role.STUDENT, "learn"), (Role.TEACHER, "teach"), (Role.EDITOR, "work")],
)
async def test_kind_follows_the_role(school, role, expected_kind):
    person = await school.add_member(role)

    await check_in(person)

    assert [session["kind"] for session in (await get_week(person))["sessions"]] == [expected_kind]


async def test_night_shift_is_split_at_bangkok_midnight(member, clock):
    await work_shift(member, clock, "2027-01-11T22:00:00+07:00", "2027-01-12T02:30:00+07:00")

    assert (await get_week(member))["secondsByDay"][:2] == [7_200, 9_000]


async def test_open_session_counts_from_midnight_today(member, clock):
    clock.time = datetime.fromisoformat("2027-01-11T22:00:00+07:00")
    await check_in(member)

    clock.time = datetime.fromisoformat("2027-01-12T00:45:00+07:00")

    assert (await member.get("/check-in")).json()["todaySeconds"] == 45 * 60


async def test_session_last_seen_yesterday_is_closed_at_that_time(member, clock):
    await check_in(member)
    clock.time = last_seen_at = datetime.fromisoformat("2027-01-11T17:00:00+07:00")
    await member.put("/check-in/position", json=OFFICE)
    clock.time = datetime.fromisoformat("2027-01-12T08:00:00+07:00")

    assert (await member.get("/check-in")).json()["openSession"] is None
    [session] = (await get_week(member))["sessions"]
    assert (session["status"], datetime.fromisoformat(session["endAt"])) == (
        "autoClosed",
        last_seen_at,
    )


async def test_position_does_not_reopen_an_expired_session(member, clock):
    await check_in(member)
    clock.advance(timedelta(hours=12))

    assert (await member.put("/check-in/position", json=OFFICE)).json()["openSession"] is None


async def test_sweep_notifies_the_owner_of_an_expired_session_once(member, clock, runtime, pushes):
    await check_in(member)
    clock.advance(timedelta(hours=12))

    await run_sweeps(runtime)
    await run_sweeps(runtime)

    assert [str(user_id) for user_id, _ in pushes] == [member.user_id]


async def test_position_after_check_out_is_not_recorded(member, runtime):
    await check_in(member)
    await member.post("/check-in/check-out")

    await member.put("/check-in/position", json={"lat": 1, "lng": 1})

    async with open_unit_of_work(runtime) as uow:
        assert await uow.session.scalar(select(CheckInSession.last_lat)) == OFFICE["lat"]


async def test_erasure_removes_the_coordinates(member, runtime):
    await check_in(member)

    async with open_unit_of_work(runtime) as uow:
        await erase_user_data(uow, member.user_id)
        session = await uow.session.scalar(select(CheckInSession))

    assert {session.start_lat, session.start_lng, session.last_lat, session.last_lng} == {None}


async def test_state_takes_one_statement_after_the_caller(member, record_statements):
    await check_in(member)

    with record_statements() as statements:
        await member.get("/check-in")

    assert len(statements) == 2
