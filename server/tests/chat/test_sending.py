import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from rabiang.chat.sending import post_call_entry
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.sweeps import run_sweeps
from tests.support.chat import (
    create_conversation,
    emit_message,
    list_messages,
    list_texts,
    send_message,
)


async def test_member_receives_the_acknowledged_message(
    mali_socket, anan, group_id, connect_socket
):
    anan_socket = await connect_socket(anan)

    message = await send_message(mali_socket, group_id)

    assert (await anan_socket.wait_for_event("message:new"))["message"] == message


async def test_resend_returns_the_first_result(mali, mali_socket, group_id):
    first = await send_message(mali_socket, group_id, "A")

    repeat = await send_message(mali_socket, group_id, "A", clientId=first["id"])

    assert repeat == first
    assert await list_texts(mali, group_id) == ["A"]


async def test_resend_reaches_a_member_who_missed_the_first_event(
    mali_socket, anan, group_id, connect_socket
):
    first = await send_message(mali_socket, group_id, "A")
    anan_socket = await connect_socket(anan)

    await send_message(mali_socket, group_id, "A", clientId=first["id"])

    assert (await anan_socket.wait_for_event("message:new"))["message"] == first


async def test_concurrent_sends_and_resends_leave_no_gap(mali, mali_socket, group_id):
    client_ids = [str(uuid4()) for _ in range(6)] * 2

    await asyncio.gather(
        *(send_message(mali_socket, group_id, clientId=client_id) for client_id in client_ids)
    )

    messages = await list_messages(mali, group_id)
    assert [message["sequence"] for message in messages] == [6, 5, 4, 3, 2, 1]


async def test_resend_after_leaving_is_still_acknowledged(mali, mali_socket, group_id):
    first = await send_message(mali_socket, group_id)
    await mali.delete(f"/conversations/{group_id}/members/{mali.user_id}")

    assert await send_message(mali_socket, group_id, clientId=first["id"]) == first


async def test_client_id_of_another_sender_is_refused(mali_socket, anan, group_id, connect_socket):
    first = await send_message(mali_socket, group_id)

    reply = await emit_message(await connect_socket(anan), group_id, clientId=first["id"])

    assert reply["status"] == 409


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "   "},
        {"text": "x" * 5_001},
        {"text": "a\x00b"},
        {"text": 7},
        {"clientId": "1"},
        {"replyToSequence": 9},
        {"replyToSequence": 2**40},
    ],
    ids=["blank", "long", "nul", "number", "client-id", "unknown-reply", "huge-reply"],
)
async def test_invalid_payload_is_refused(fields, mali, mali_socket, group_id):
    reply = await emit_message(mali_socket, group_id, **fields)

    assert reply["status"] == 422
    assert await list_texts(mali, group_id) == []


async def test_non_member_cannot_send(mali, anan, dao, connect_socket):
    direct_id = await create_conversation(mali, [anan])

    reply = await emit_message(await connect_socket(dao), direct_id)

    assert reply["status"] == 404


async def test_file_opens_for_every_member_after_30_days(
    mali, anan, dao, mali_socket, group_id, clock, runtime
):
    file = await mali.upload_file("แผนงาน.txt", b"plan")
    await send_message(mali_socket, group_id, "", fileId=file["id"])

    clock.advance(timedelta(days=30))
    await run_sweeps(runtime)

    for member in (mali, anan, dao):
        (message,) = await list_messages(member, group_id, hasFile=True)
        assert (await member.root.get(message["file"]["url"])).content == b"plan"


async def test_file_of_another_member_is_refused(anan, mali_socket, group_id):
    file = await anan.upload_file()

    reply = await emit_message(mali_socket, group_id, fileId=file["id"])

    assert reply["error"]["code"] == "file_unavailable"


async def test_reply_quotes_its_original(mali, mali_socket, group_id):
    await send_message(mali_socket, group_id, "Lunch?")
    await send_message(mali_socket, group_id, "At noon", replyToSequence=1)

    reply, _ = await list_messages(mali, group_id)

    assert reply["replyTo"]["text"] == "Lunch?"


async def test_push_skips_the_sender_and_muted_members(anan, dao, mali_socket, group_id, pushes):
    await dao.put(f"/conversations/{group_id}/mute", json={"isMuted": True})

    await send_message(mali_socket, group_id, "Hello")

    assert [(str(user_id), push.title, push.body) for user_id, push in pushes] == [
        (anan.user_id, "Mali · Launch team", "Hello")
    ]


async def test_send_to_a_group_runs_three_statements_before_the_push(
    mali_socket, group_id, record_statements
):
    with record_statements() as statements:
        await send_message(mali_socket, group_id)

    assert "INSERT INTO messages" in statements[2]


@pytest.mark.parametrize(("is_missed", "unread_count"), [(True, 1), (False, 0)])
async def test_only_a_missed_call_is_unread(is_missed, unread_count, mali, anan, group_id, runtime):
    async with open_unit_of_work(runtime) as uow:
        ids = map(UUID, (mali.org_id, group_id, mali.user_id))
        await post_call_entry(uow, *ids, is_video=True, is_missed=is_missed)

    (summary,) = (await anan.get("/conversations")).json()["items"]

    assert (summary["lastMessage"]["kind"], summary["unreadCount"]) == ("call", unread_count)
