"""Assignment of meetings, against two real Janus processes."""

import asyncio
import secrets
import shutil
from dataclasses import replace
from uuid import UUID

import pytest

from rabiang.adapters.janus import JanusMediaServer
from rabiang.adapters.media import MediaServerError
from tests.support.janus import JanusProcess
from tests.support.meetings import join_meeting, schedule_meeting

pytestmark = pytest.mark.skipif(not shutil.which("janus"), reason="Janus is not on PATH")


@pytest.fixture
async def instances(runtime, tmp_path_factory, monkeypatch):
    secret = secrets.token_hex()
    instances = [JanusProcess(tmp_path_factory.mktemp("janus"), secret) for _ in range(2)]
    await asyncio.gather(*(instance.start_process() for instance in instances))
    media_server = JanusMediaServer(", ".join(instance.url for instance in instances), secret)
    monkeypatch.setattr(runtime, "adapters", replace(runtime.adapters, media_server=media_server))
    yield instances
    for instance in instances:
        await instance.stop_process()


@pytest.fixture
async def host_socket(instances, teacher, meeting, connect_socket):
    """Joined without a feed, because Janus refuses the placeholder SDP of `enter_meeting`."""
    socket = await connect_socket(teacher)
    await join_meeting(socket, meeting["id"])
    return socket


async def list_holders(instances, meeting):
    room_name = UUID(meeting["id"]).hex
    return [instance for instance in instances if await instance.has_room(room_name)]


async def test_new_meeting_goes_to_the_less_loaded_instance(
    instances, admin, host_socket, connect_socket
):
    second_meeting = (await schedule_meeting(admin, [])).json()

    await join_meeting(await connect_socket(admin), second_meeting["id"])

    assert await list_holders(instances, second_meeting) == [instances[1]]


async def test_meeting_stays_on_its_instance(
    instances, student, meeting, host_socket, connect_socket
):
    await join_meeting(await connect_socket(student), meeting["id"])

    assert await list_holders(instances, meeting) == [instances[0]]


async def test_instance_that_is_down_gets_no_new_meeting(
    instances, teacher, meeting, connect_socket
):
    await instances[0].stop_process()

    await join_meeting(await connect_socket(teacher), meeting["id"])

    assert await instances[1].has_room(UUID(meeting["id"]).hex)


async def test_meeting_stays_on_an_instance_that_was_taken_off_the_list(
    instances, runtime, student, meeting, host_socket, connect_socket
):
    runtime.adapters.media_server.instance_urls.remove(instances[0].url)

    await join_meeting(await connect_socket(student), meeting["id"])

    assert await list_holders(instances, meeting) == [instances[0]]


async def test_rejoin_after_an_instance_dies_leaves_nobody_on_it(
    instances, student, meeting, host_socket, connect_socket
):
    await instances[0].stop_process()

    reply = await join_meeting(await connect_socket(student), meeting["id"])

    assert [each["userId"] for each in reply["data"]["state"]["participants"]] == [student.user_id]


async def test_join_fails_when_every_instance_is_down(instances, teacher, meeting, connect_socket):
    for instance in instances:
        await instance.stop_process()

    reply = await join_meeting(await connect_socket(teacher), meeting["id"])

    assert reply["error"]["code"] == "media_unavailable"


async def test_process_without_the_socket_destroys_a_removed_guests_session(
    instances, runtime, monkeypatch, teacher, student, meeting, host_socket, connect_socket
):
    grant = (await join_meeting(await connect_socket(student), meeting["id"]))["data"]
    # A new adapter shares no connection or session with the first, like another process's.
    other_server = JanusMediaServer(instances[1].url, instances[1].secret)
    monkeypatch.setattr(runtime, "adapters", replace(runtime.adapters, media_server=other_server))

    await teacher.delete(f"/meetings/{meeting['id']}/participants/{student.user_id}")

    with pytest.raises(MediaServerError, match="No such session"):
        await instances[0].transport.send_request("keepalive", session_id=grant["mediaSessionId"])
