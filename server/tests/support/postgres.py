import os
import shutil
import signal
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg

from tests.support.processes import ServiceProcess, find_program, reserve_port, run_program

# PostgreSQL refuses to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None


class PostgresProcess(ServiceProcess):
    # An immediate shutdown writes no checkpoint, so the next start runs crash recovery.
    stop_signal = signal.SIGQUIT

    @property
    def url(self):
        return f"postgresql://rabiang@127.0.0.1:{self.port}/postgres"

    async def is_ready(self):
        try:
            await (await asyncpg.connect(self.url)).close()
        except (OSError, asyncpg.PostgresError):
            return False
        return True


@asynccontextmanager
async def run_postgres_cluster(log_directory):
    with TemporaryDirectory() as directory_name:
        if SYSTEM_USER:
            shutil.chown(directory_name, SYSTEM_USER)
        options = {"user": SYSTEM_USER, "cwd": Path(directory_name)}
        await run_program(
            *(find_program("initdb"), "--pgdata=data", "--username=rabiang", "--auth=trust"),
            *("--encoding=UTF8", "--locale=C.UTF-8", "--no-sync"),
            **options,
        )
        port = reserve_port()
        command = [find_program("postgres"), "-D", "data", "-h", "127.0.0.1", "-p", port, "-k", ""]
        async with PostgresProcess(
            command, log_directory / "postgres.log", port, **options
        ) as process:
            yield process
