"""Exam and chat clients that retry and reconnect by the app's rules."""

import asyncio
from contextlib import suppress
from uuid import uuid4

import httpx
import socketio

from tests.support.processes import wait_until

RETRY_DELAY_SECONDS = 0.2
ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 5
# A proxy answers 502 when the API process dies during a request.
RETRYABLE_STATUS_CODES = (502, 503)
CHOICE_COUNT = 4


class LoadClient:
    def __init__(self, server_url, member):
        self.server_url = server_url
        self.member = member
        self.http = httpx.AsyncClient(
            base_url=f"{server_url}/orgs/{member.org_id}", headers=member.headers, timeout=15
        )
        self.acknowledged_values = []
        self.retried_status_codes = set()

    async def request_until_answered(self, method, path, **options):
        while True:
            with suppress(httpx.TransportError):
                response = await self.http.request(method, path, **options)
                if response.status_code not in RETRYABLE_STATUS_CODES:
                    return response.raise_for_status().json()
                self.retried_status_codes.add(response.status_code)
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def send_values(self, count):
        for _ in range(count):
            self.acknowledged_values.append(await self.send_value(len(self.acknowledged_values)))


class ExamClient(LoadClient):
    """Answers each question once, so that no later save can hide a lost one."""

    def __init__(self, server_url, member, attempt_id):
        super().__init__(server_url, member)
        self.attempt_id = attempt_id

    async def send_value(self, index):
        choice_index = index % CHOICE_COUNT
        change = {"questionIndex": index, "choiceIndex": choice_index, "sequence": index + 1}
        path = f"/exam-attempts/{self.attempt_id}/answers"
        await self.request_until_answered("POST", path, json={"changes": [change]})
        return choice_index


class ChatClient(LoadClient):
    """Learns of messages only from events, and from one fetch after each connection."""

    def __init__(self, server_url, member, conversation_id):
        super().__init__(server_url, member)
        self.conversation_id = conversation_id
        self.received_texts = set()
        self.is_connected = asyncio.Event()

    async def hold_connection(self):
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        has_closed = asyncio.Event()
        self.socket.on("disconnect", lambda _reason: has_closed.set())
        self.socket.on("message:new", lambda data: self.received_texts.add(data["message"]["text"]))
        auth = {"token": self.member.token, "orgId": self.member.org_id}
        try:
            await self.socket.connect(
                self.server_url, auth=auth, transports=["websocket"], wait_timeout=15
            )
            path = f"/conversations/{self.conversation_id}/messages"
            page = await self.request_until_answered("GET", path, params={"limit": 100})
            self.received_texts.update(message["text"] for message in page["items"])
            self.is_connected.set()
            await has_closed.wait()
        finally:
            self.is_connected.clear()
            await self.socket.disconnect()

    async def stay_connected(self):
        while True:
            with suppress(socketio.exceptions.ConnectionError):
                await self.hold_connection()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def send_value(self, index):
        text = f"{self.member.user_id} {index}"
        payload = {"clientId": str(uuid4()), "conversationId": self.conversation_id, "text": text}
        while True:
            await self.is_connected.wait()
            with suppress(socketio.exceptions.SocketIOError):
                acknowledgement = await self.socket.call(
                    "message:send", payload, timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS
                )
                if "data" in acknowledgement:
                    self.received_texts.add(text)
                    return text
                assert acknowledgement["status"] in RETRYABLE_STATUS_CODES, acknowledgement
                self.retried_status_codes.add(acknowledgement["status"])
            await asyncio.sleep(RETRY_DELAY_SECONDS)


class Load:
    def __init__(self, exam_clients, chat_clients):
        self.exam_clients = exam_clients
        self.chat_clients = chat_clients
        self.clients = [*exam_clients, *chat_clients]

    async def send_values(self, count):
        """Return once each client has `count` more acknowledged answers or messages."""
        async with asyncio.timeout(120), asyncio.TaskGroup() as tasks:
            for client in self.clients:
                tasks.create_task(client.send_values(count))

    async def start_sending(self, count):
        """Return the running task as soon as each client has had an acknowledgement."""
        task = asyncio.create_task(self.send_values(count))
        while not (task.done() or all(client.acknowledged_values for client in self.clients)):  # noqa: ASYNC110
            await asyncio.sleep(0.005)
        return task

    def list_acknowledged_texts(self):
        return sorted(text for client in self.chat_clients for text in client.acknowledged_values)

    async def wait_for_delivery(self):
        expected_texts = set(self.list_acknowledged_texts())

        async def has_every_client_received_all():
            return all(client.received_texts >= expected_texts for client in self.chat_clients)

        await wait_until(has_every_client_received_all)
