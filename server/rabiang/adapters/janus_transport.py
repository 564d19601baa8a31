"""Janus's WebSocket API: requests matched to replies by transaction, and events by session."""

import asyncio
import json
from contextlib import suppress
from typing import Any
from uuid import uuid4

from websockets import ClientConnection, ConnectionClosed, Subprotocol, WebSocketException, connect

from rabiang.adapters.media import MediaServerError

# Short enough for a join to try another instance before the app's 15 s timeout.
CONNECT_TIMEOUT_SECONDS = 3
REQUEST_TIMEOUT_SECONDS = 10

Message = dict[str, Any]


class JanusTransport:
    """A process's one connection to an instance, opened at the first request and after a loss."""

    def __init__(self, url: str, secret: str) -> None:
        self.url = url
        self.secret = secret
        self.events_by_session: dict[int, asyncio.Queue[Message]] = {}
        self.replies: dict[str, asyncio.Queue[Message]] = {}
        self.connection: ClientConnection | None = None
        self.reader: asyncio.Task[None] | None = None
        self.connection_lock = asyncio.Lock()

    async def get_connection(self) -> ClientConnection:
        async with self.connection_lock:
            if self.connection is None:
                self.connection = await connect(
                    self.url,
                    subprotocols=[Subprotocol("janus-protocol")],
                    proxy=None,
                    open_timeout=CONNECT_TIMEOUT_SECONDS,
                )
                self.reader = asyncio.create_task(self.read_messages(self.connection))
            return self.connection

    async def read_messages(self, connection: ClientConnection) -> None:
        with suppress(ConnectionClosed):
            async for text in connection:
                message: Message = json.loads(text)
                if replies := self.replies.get(message.get("transaction", "")):
                    replies.put_nowait(message)
                # A reply that carries an offer is also an event, so that offers keep their order.
                is_event = replies is None or "jsep" in message
                if is_event and (
                    events := self.events_by_session.get(message.get("session_id", 0))
                ):
                    events.put_nowait(message)
        self.connection = None

    async def exchange_messages(self, request: Message) -> Message:
        transaction = uuid4().hex
        replies = self.replies[transaction] = asyncio.Queue()
        try:
            connection = await self.get_connection()
            await connection.send(
                json.dumps({**request, "transaction": transaction, "apisecret": self.secret})
            )
            reply = await replies.get()
            # A plugin acknowledges an asynchronous message first, and answers it later.
            if reply["janus"] == "ack" and request["janus"] == "message":
                reply = await replies.get()
            return reply
        finally:
            del self.replies[transaction]

    async def send_request(self, verb: str, **fields: object) -> Message:
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                reply = await self.exchange_messages({"janus": verb, **fields})
        except (OSError, WebSocketException) as error:
            raise MediaServerError(f"Janus request={verb} failed: {error!r}") from error
        if reply["janus"] == "error":
            raise MediaServerError(reply["error"]["reason"], reply["error"]["code"])
        data = get_plugin_data(reply)
        if "error_code" in data:
            raise MediaServerError(data["error"], data["error_code"])
        return reply


def get_plugin_data(message: Message) -> Message:
    data: Message = message.get("plugindata", {}).get("data", {})
    return data
