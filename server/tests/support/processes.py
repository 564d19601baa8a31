"""Real service processes that a test starts, stops and kills. Each listens on loopback only."""

import asyncio
import json
import os
import re
import secrets
import shutil
import signal
import socket
import sys
from contextlib import suppress
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[2]
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1
# Below the ephemeral range, so that no client socket takes the port of a stopped service.
PORT_RANGE = range(20_000, 32_000)
# Debian keeps the PostgreSQL server's programs and haproxy off a user's PATH.
PROGRAM_PATH = os.pathsep.join(
    [os.environ["PATH"], "/usr/sbin", *map(str, Path("/usr/lib/postgresql").glob("*/bin"))]
)

reserved_ports = set()


def find_program(name):
    return shutil.which(name, path=PROGRAM_PATH)


def require_programs(*names):
    """Return a mark that skips a test on a machine without one of the programs."""
    missing_names = [name for name in names if not find_program(name)]
    return pytest.mark.skipif(bool(missing_names), reason=f"not on PATH: {missing_names}")


def reserve_port():
    while True:
        port = secrets.choice(PORT_RANGE)
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            if port not in reserved_ports:
                reserved_ports.add(port)
                return port


async def wait_until(is_satisfied):
    """Poll the async function `is_satisfied`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def run_program(*command, **options):
    process = await asyncio.create_subprocess_exec(
        *command, stdout=asyncio.subprocess.PIPE, stderr=asyncio.subprocess.STDOUT, **options
    )
    output, _ = await process.communicate()
    assert process.returncode == 0, output.decode()


class ServiceProcess:
    """`async with` starts it, and kills it with its children. It can restart on the same port."""

    stop_signal = signal.SIGKILL

    def __init__(self, command, log_path, port=None, **options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.options = options

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    async def is_ready(self):
        with suppress(OSError), socket.create_connection(("127.0.0.1", self.port)):
            return True
        return False

    async def has_started(self):
        if self.process.returncode is not None:
            raise RuntimeError(f"{self.command} exited: {self.log_path.read_text()[-2_000:]}")
        return await self.is_ready()

    async def start_process(self):
        with self.log_path.open("wb") as log:
            self.process = await asyncio.create_subprocess_exec(
                *self.command,
                stdin=asyncio.subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                start_new_session=True,
                **self.options,
            )
        try:
            await wait_until(self.has_started)
        except BaseException:
            await self.kill_process()
            raise

    async def kill_process(self):
        if self.process.returncode is None:
            os.killpg(self.process.pid, self.stop_signal)
        await self.process.wait()

    async def __aenter__(self):
        await self.start_process()
        return self

    async def __aexit__(self, *_):
        await self.kill_process()


class CeleryProcess(ServiceProcess):
    async def is_ready(self):
        return bool(re.search(r"ready\.$|beat: Starting", self.log_path.read_text(), re.MULTILINE))


def build_redis(directory):
    port = reserve_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    return ServiceProcess(command, directory / "redis.log", port, cwd=directory)


def build_proxy(directory, api_processes):
    port = reserve_port()
    first_api, second_api = api_processes
    ports = {"PROXY_PORT": port, "API_1_PORT": first_api.port, "API_2_PORT": second_api.port}
    command = [find_program("haproxy"), "-f", Path(__file__).with_name("haproxy.cfg")]
    env = {name: str(value) for name, value in ports.items()}
    return ServiceProcess(command, directory / "proxy.log", port, env=env)


def build_server_env(settings):
    """Return the environment from which a server process reads `settings`."""
    values = {
        name.upper(): value.get_secret_value() if hasattr(value, "get_secret_value") else value
        for name, value in settings
        if name in settings.model_fields_set
    }
    return os.environ | {
        name: json.dumps(value) if isinstance(value, list) else str(value)
        for name, value in values.items()
        if value is not None
    }


def build_api(directory, env, module="rabiang.main"):
    port = reserve_port()
    command = [sys.executable, "-m", "uvicorn", f"{module}:app", "--port", port]
    command += ["--ws-ping-interval", 0]
    return ServiceProcess(
        command, directory / f"api-{port}.log", port, env=env, cwd=SERVER_DIRECTORY
    )


def build_celery(directory, env, command_name, module="rabiang.worker"):
    """`command_name` is `worker` or `beat`."""
    name = f"{command_name}-{secrets.token_hex(2)}"
    arguments = {
        "worker": ["--concurrency", 1, "--hostname", name],
        "beat": ["--schedule", directory / name],
    }
    command = [sys.executable, "-m", "celery", "--app", f"{module}:celery", command_name]
    command += ["--loglevel", "INFO", *arguments[command_name]]
    return CeleryProcess(command, directory / f"{name}.log", env=env, cwd=SERVER_DIRECTORY)
