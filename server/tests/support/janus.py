import asyncio
import re
import socket
from contextlib import suppress
from pathlib import Path

from rabiang.adapters.janus import attach_handle, create_session_id
from rabiang.adapters.janus_transport import JanusTransport, get_plugin_data
from rabiang.adapters.media import MediaServerError

TEMPLATE_DIRECTORY = Path(__file__).parents[3] / "dev" / "janus"
START_TIMEOUT_SECONDS = 60


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class JanusProcess:
    """A real Janus for signalling only: it is on loopback, where it does no ICE."""

    def __init__(self, config_directory, secret):
        port = find_free_port()
        values = {"secret": secret, "port": port, "sessionTimeoutSeconds": 60, "address": "lo"}
        for template in TEMPLATE_DIRECTORY.iterdir():
            config = re.sub(r"{{(\w+)}}", lambda match: str(values[match[1]]), template.read_text())
            (config_directory / template.name).write_text(config)
        self.config_directory = config_directory
        self.secret = secret
        self.url = f"ws://127.0.0.1:{port}"
        self.transport = JanusTransport(self.url, secret)

    async def start_process(self):
        self.process = await asyncio.create_subprocess_exec(
            *("janus", "--config", self.config_directory / "janus.jcfg"),
            *("--configs-folder", self.config_directory),
            stdout=asyncio.subprocess.DEVNULL,
        )
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while True:
                with suppress(MediaServerError):
                    return await self.transport.send_request("ping")
                await asyncio.sleep(0.1)

    async def stop_process(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()

    async def has_room(self, room_name):
        handle = await attach_handle(self.transport, await create_session_id(self.transport))
        return get_plugin_data(await handle.send_message("exists", room=room_name))["exists"]
