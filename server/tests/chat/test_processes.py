import asyncio
import sys
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.chat import list_texts, send_message
from tests.support.sockets import RecordingSocket

SERVER_DIRECTORY = Path(__file__).parents[2]


@pytest.fixture
async def connect_to_new_process(runtime, clock):
    """Start an API process on the test's database and Redis channel, and connect a member to it."""
    channel = f"test-{uuid4().hex}"
    connections = []

    async def connect_member(member):
        settings = runtime.settings
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "tests.chat.server_process"),
            *(settings.database_url, runtime.secret_key, settings.storage_directory),
            *(channel, clock.get_time().isoformat()),
            cwd=SERVER_DIRECTORY,
            stdin=asyncio.subprocess.PIPE,
            stdout=asyncio.subprocess.PIPE,
        )
        socket = RecordingSocket()
        connections.append((process, socket))
        await socket.connect_member((await process.stdout.readline()).decode().strip(), member)
        return process, socket

    yield connect_member
    for process, socket in connections:
        await socket.disconnect()
        if process.returncode is None:
            process.kill()
        await process.wait()


async def test_resend_to_another_process_20_minutes_after_a_crash_makes_one_message(
    mali, anan, group_id, clock, connect_to_new_process
):
    (first_process, first_socket), (_, anan_socket) = await asyncio.gather(
        connect_to_new_process(mali), connect_to_new_process(anan)
    )
    payload = {"clientId": str(uuid4()), "conversationId": group_id, "text": "A"}
    # `emit` requests no acknowledgement, so the sender never learns that the message was stored.
    await first_socket.emit("message:send", payload)
    first_event = await anan_socket.wait_for_event("message:new")
    first_process.kill()
    clock.advance(timedelta(minutes=20))

    _, second_socket = await connect_to_new_process(mali)
    acknowledgement = await second_socket.call("message:send", payload)
    await send_message(second_socket, group_id, "B")

    assert acknowledgement["data"] == first_event["message"]
    assert await anan_socket.wait_for_event("message:new") == first_event
    assert await list_texts(anan, group_id) == ["A", "B"]
