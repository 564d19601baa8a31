"""The server of the end-to-end tests, with a throw-away database.

It prints its address, and stops when standard input closes. By default it is one process with
in-memory adapters. With --cluster, a line such as "kill redis" controls a service and is echoed.
"""

import argparse
import asyncio
import logging
import sys
from contextlib import asynccontextmanager
from dataclasses import replace
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
from cluster import run_cluster
from routes import add_test_routes

from dev.server.adapters import OffsetClock
from dev.server.seed.runner import seed_demo
from rabiang.adapters.janus import JanusMediaServer
from rabiang.adapters.push import SocketPushSender
from rabiang.app import create_app
from rabiang.sweeps import run_sweeps
from tests.support.adapters import create_memory_adapters, create_test_settings
from tests.support.database import open_temporary_database
from tests.support.sockets import serve_app


@asynccontextmanager
async def run_single_process(database_url, directory, should_seed):
    settings = create_test_settings(database_url, directory)
    clock = OffsetClock()
    adapters = create_memory_adapters(settings, clock)
    adapters = replace(
        adapters,
        push_sender=SocketPushSender(adapters.socket_manager),
        media_server=JanusMediaServer(settings.janus_url, settings.janus_secret.get_secret_value()),
    )
    app = create_app(settings, adapters)
    add_test_routes(app, partial(run_sweeps, app.state.runtime))
    if should_seed:
        await seed_demo(app, clock)
    async with serve_app(app) as address:
        yield address, {}
    await app.state.runtime.engine.dispose()


async def main(should_seed, is_cluster):
    run_server = run_cluster if is_cluster else run_single_process
    async with open_temporary_database() as database_url:
        with TemporaryDirectory() as directory:
            async with run_server(database_url, Path(directory), should_seed) as (
                address,
                services,
            ):
                print(address, flush=True)
                while line := await asyncio.to_thread(sys.stdin.readline):
                    action, name = line.split()
                    service = services[name]
                    await {"kill": service.kill_process, "start": service.start_process}[action]()
                    print(action, name, flush=True)


if __name__ == "__main__":
    parser = argparse.ArgumentParser()
    parser.add_argument("--seed", action="store_true", help="load the demo school and company")
    parser.add_argument("--cluster", action="store_true", help="run several processes")
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )
    arguments = parser.parse_args()
    asyncio.run(main(arguments.seed, arguments.cluster))
