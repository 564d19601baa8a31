from datetime import datetime, timedelta

import pytest

from rabiang.sweeps import run_sweeps
from tests.support.chat import create_conversation
from tests.support.meetings import get_status, join_meeting


@pytest.fixture
async def conversation_url(admin, student):
    return f"/conversations/{await create_conversation(admin, [student])}"


@pytest.fixture
async def group_url(admin, teacher, student):
    return f"/conversations/{await create_conversation(admin, [teacher, student], 'Team')}"


async def start_call(caller, conversation_url):
    return (await caller.post(f"{conversation_url}/calls", json={"isVideo": True})).json()[
        "meetingId"
    ]


async def list_missed_flags(member, conversation_url):
    messages = (await member.get(f"{conversation_url}/messages")).json()["items"]
    return [message["isMissed"] for message in messages]


async def test_callee_gets_the_ringing_event(admin, student, conversation_url, connect_socket):
    socket = await connect_socket(student)

    meeting_id = await start_call(admin, conversation_url)

    assert (await socket.wait_for_event("call:ringing"))["meetingId"] == meeting_id


async def test_callee_gets_a_push_that_opens_the_call(pushes, admin, student, conversation_url):
    meeting_id = await start_call(admin, conversation_url)

    assert [(str(user_id), push.path) for user_id, push in pushes] == [
        (student.user_id, f"meetings/{meeting_id}")
    ]


async def test_call_is_named_after_the_other_person(admin, student, conversation_url):
    meeting_url = f"/meetings/{await start_call(admin, conversation_url)}"

    titles = [(await member.get(meeting_url)).json()["title"] for member in (admin, student)]

    assert titles == ["Student", "Admin"]


async def test_declined_call_is_a_missed_call(admin, student, conversation_url):
    await student.post(f"/meetings/{await start_call(admin, conversation_url)}/decline")

    assert await list_missed_flags(student, conversation_url) == [True]


async def test_unanswered_call_becomes_a_missed_call(
    runtime, clock, admin, student, conversation_url
):
    await start_call(admin, conversation_url)
    clock.advance(timedelta(seconds=46))

    await run_sweeps(runtime)

    assert await list_missed_flags(student, conversation_url) == [True]


async def test_answered_call_is_not_missed(admin, student, conversation_url, connect_socket):
    meeting_id = await start_call(admin, conversation_url)
    socket = await connect_socket(student)
    await join_meeting(socket, meeting_id)

    await socket.call("meeting:leave", {"meetingId": meeting_id})

    assert await list_missed_flags(student, conversation_url) == [False]


async def test_call_that_the_media_server_cannot_connect_is_recorded_as_failed(
    media_server, admin, student, conversation_url, connect_socket
):
    meeting_id = await start_call(admin, conversation_url)
    media_server.is_available = False

    await join_meeting(await connect_socket(admin), meeting_id)

    messages = (await student.get(f"{conversation_url}/messages")).json()["items"]
    assert [message["kind"] for message in messages] == ["failedCall"]


async def test_waiting_caller_is_told_that_the_answer_failed(
    media_server, admin, student, conversation_url, connect_socket
):
    meeting_id = await start_call(admin, conversation_url)
    caller_socket = await connect_socket(admin)
    await join_meeting(caller_socket, meeting_id)
    await caller_socket.wait_for_event("meeting:state")
    media_server.is_available = False

    await join_meeting(await connect_socket(student), meeting_id)

    assert (await caller_socket.wait_for_event("meeting:state"))["hasFailed"]


async def test_failed_join_leaves_an_answered_call_live(
    media_server, admin, student, group_url, connect_socket
):
    meeting_id = await start_call(admin, group_url)
    await join_meeting(await connect_socket(student), meeting_id)
    media_server.is_available = False

    await join_meeting(await connect_socket(admin), meeting_id)

    assert await get_status(admin, meeting_id) == "live"


async def test_call_duration_starts_at_the_answer(
    clock, admin, student, conversation_url, connect_socket
):
    meeting_id = await start_call(admin, conversation_url)
    clock.advance(timedelta(seconds=20))

    reply = await join_meeting(await connect_socket(student), meeting_id)

    assert datetime.fromisoformat(reply["data"]["state"]["liveSince"]) == clock.get_time()


async def test_caller_cancels_a_group_call_before_joining(admin, student, group_url):
    await admin.post(f"/meetings/{await start_call(admin, group_url)}/decline")

    assert await list_missed_flags(student, group_url) == [True]


async def test_declining_leaves_a_group_call_ringing(admin, student, group_url):
    meeting_id = await start_call(admin, group_url)

    await student.post(f"/meetings/{meeting_id}/decline")

    assert await get_status(admin, meeting_id) == "live"


async def test_member_removed_from_the_group_cannot_join_its_call(
    admin, student, group_url, connect_socket
):
    meeting_id = await start_call(admin, group_url)
    await admin.delete(f"{group_url}/members/{student.user_id}")

    assert (await join_meeting(await connect_socket(student), meeting_id))["status"] == 404


async def test_callee_in_another_room_is_busy(admin, conversation_url, guest_socket):
    assert await start_call(admin, conversation_url) is None


async def test_calling_back_during_a_ring_joins_the_same_call(admin, student, conversation_url):
    meeting_id = await start_call(admin, conversation_url)

    assert await start_call(student, conversation_url) == meeting_id
