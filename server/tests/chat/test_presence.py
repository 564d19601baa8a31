from datetime import timedelta

from tests.support.chat import create_conversation


async def list_online_ids(socket):
    return (await socket.call("presence", {"isArrival": True}))["data"]["userIds"]


async def test_heartbeat_returns_the_online_partners(mali, anan, mali_socket, connect_socket):
    await create_conversation(mali, [anan])

    assert await list_online_ids(await connect_socket(anan)) == [mali.user_id]


async def test_partner_receives_an_arrival_event(mali, anan, mali_socket, connect_socket):
    await create_conversation(mali, [anan])

    await list_online_ids(await connect_socket(anan))

    assert await mali_socket.wait_for_event("presence") == {"userId": anan.user_id}


async def test_socket_without_a_heartbeat_goes_offline(
    mali, anan, mali_socket, connect_socket, clock
):
    await create_conversation(mali, [anan])
    await connect_socket(anan)

    clock.advance(timedelta(seconds=76))

    assert await list_online_ids(mali_socket) == []


async def test_block_hides_presence(mali, anan, mali_socket, connect_socket):
    await create_conversation(mali, [anan])
    await connect_socket(anan)

    await anan.put(f"/moderation/blocks/{mali.user_id}")

    assert await list_online_ids(mali_socket) == []


async def test_members_see_who_is_typing(anan, mali_socket, group_id, connect_socket):
    anan_socket = await connect_socket(anan)

    await mali_socket.call("typing", {"conversationId": group_id})

    assert (await anan_socket.wait_for_event("typing"))["displayName"] == "Mali"
