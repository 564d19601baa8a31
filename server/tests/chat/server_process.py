"""An API process for `test_processes`. It prints its address and stops when standard input closes.

Arguments: database URL, secret key, storage directory, Redis channel, ISO time of its clock.
"""

import asyncio
import os
import sys
from dataclasses import replace
from datetime import datetime

import socketio

from rabiang.app import create_app
from tests.support.adapters import ManualClock, create_memory_adapters, create_test_settings
from tests.support.sockets import serve_app

REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost")


async def main(database_url, secret_key, storage_directory, channel, time):
    settings = create_test_settings(database_url, storage_directory, secret_key=secret_key)
    adapters = create_memory_adapters(settings, ManualClock(datetime.fromisoformat(time)))
    socket_manager = socketio.AsyncRedisManager(REDIS_URL, channel=channel)
    app = create_app(settings, replace(adapters, socket_manager=socket_manager))
    async with serve_app(app) as address:
        print(address, flush=True)  # noqa: T201
        await asyncio.to_thread(sys.stdin.read)


if __name__ == "__main__":
    asyncio.run(main(*sys.argv[1:]))
