import asyncio
from uuid import uuid4

from rabiang.chat.push import running_pushes
from tests.support.sockets import EVENT_TIMEOUT_SECONDS


async def request_conversation(creator, members, name=None):
    member_ids = [member.user_id for member in members]
    body = {"id": str(uuid4()), "memberIds": member_ids, "name": name}
    return await creator.post("/conversations", json=body)


async def create_conversation(creator, members, name=None):
    """Return the id of a new group, or of the direct conversation when `name` is None."""
    return (await request_conversation(creator, members, name)).raise_for_status().json()["id"]


async def wait_for_pushes():
    await asyncio.gather(*running_pushes)


async def emit_message(socket, conversation_id, text="Hello", **fields):
    """Return the acknowledgement of `message:send`."""
    payload = {"clientId": str(uuid4()), "conversationId": conversation_id, "text": text, **fields}
    acknowledgement = await socket.call("message:send", payload, timeout=EVENT_TIMEOUT_SECONDS)
    await wait_for_pushes()
    return acknowledgement


async def send_message(socket, conversation_id, text="Hello", **fields):
    return (await emit_message(socket, conversation_id, text, **fields))["data"]


async def list_messages(member, conversation_id, **parameters):
    response = await member.get(f"/conversations/{conversation_id}/messages", params=parameters)
    return response.raise_for_status().json()["items"]


async def list_texts(member, conversation_id, **parameters):
    """Oldest first."""
    messages = await list_messages(member, conversation_id, **parameters)
    return [message["text"] for message in reversed(messages)]
