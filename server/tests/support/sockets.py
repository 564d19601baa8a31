import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager

import socketio
import uvicorn

EVENT_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, and yield its address."""
    config = uvicorn.Config(app, port=0, lifespan="off", log_level="warning")
    listener = config.bind_socket()
    listener.listen()
    address = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve([listener]))
    try:
        yield address
    finally:
        server.should_exit = True
        await task


class RecordingSocket(socketio.AsyncClient):
    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.received = defaultdict(asyncio.Queue)
        self.on("*", self.record_event)
        self.on("disconnect", lambda reason: self.record_event("disconnect", reason))

    def record_event(self, event_name, payload=None):
        self.received[event_name].put_nowait(payload)

    async def wait_for_event(self, event_name):
        return await asyncio.wait_for(self.received[event_name].get(), EVENT_TIMEOUT_SECONDS)

    async def connect_member(self, address, member):
        auth = {"token": member.token, "orgId": member.org_id}
        await self.connect(
            address, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )
