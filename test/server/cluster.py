"""Two API processes and two Celery workers behind HAProxy, sharing PostgreSQL, Redis and S3."""

import asyncio
import os
import re
import sys
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import replace
from pathlib import Path

from dev.server.adapters import OffsetClock
from dev.server.seed.runner import seed_demo
from rabiang.app import create_app
from rabiang.production import create_file_storage
from tests.support.adapters import create_memory_adapters, create_test_settings
from tests.support.processes import (
    SERVER_DIRECTORY,
    build_api,
    build_celery,
    build_proxy,
    build_redis,
    build_server_env,
)
from tests.support.seaweedfs import SeaweedProcess

ENTRY_MODULE = "cluster_entry"
UNHANDLED_ERROR = re.compile("Exception in ASGI application|never retrieved|raised unexpected")
IMPORT_PATH = os.pathsep.join(map(str, [Path(__file__).parent, SERVER_DIRECTORY.parent]))


async def seed_cluster(settings):
    clock = OffsetClock()
    adapters = create_memory_adapters(settings, clock)
    app = create_app(settings, replace(adapters, file_storage=create_file_storage(settings)))
    await seed_demo(app, clock)
    await app.state.runtime.engine.dispose()


def print_unhandled_errors(processes):
    for process in processes:
        log = process.log_path.read_text()
        if match := UNHANDLED_ERROR.search(log):
            print(process.log_path.name, log[match.start() :][:8_000], file=sys.stderr)


@asynccontextmanager
async def run_cluster(database_url, directory, should_seed):
    """Yield the proxy's address, and the services that a test may kill and start."""
    redis, seaweed = build_redis(directory), SeaweedProcess(directory)
    settings = create_test_settings(
        database_url, None, redis_url=f"redis://127.0.0.1:{redis.port}", **seaweed.s3_settings
    )
    env = build_server_env(settings)
    env |= {"PYTHONPATH": IMPORT_PATH, "CLUSTER_DIRECTORY": str(directory)}
    apis = [build_api(directory, env, ENTRY_MODULE) for _ in range(2)]
    celery_processes = [
        build_celery(directory, env, name, ENTRY_MODULE) for name in ("worker", "worker", "beat")
    ]
    proxy = build_proxy(directory, apis)
    async with AsyncExitStack() as stack:
        async with asyncio.TaskGroup() as tasks:
            for process in [redis, seaweed, *apis, *celery_processes, proxy]:
                tasks.create_task(stack.enter_async_context(process))
        stack.callback(print_unhandled_errors, [*apis, *celery_processes])
        if should_seed:
            await seed_cluster(settings)
        yield proxy.url, {"redis": redis, "api-1": apis[0], "api-2": apis[1]}
