"""Entry of the cluster's API processes (`app`) and workers (`celery`).

The adapters are the production ones, but for a clock and a mailbox that all processes share.
"""

import asyncio
import json
import os
from dataclasses import asdict, replace
from datetime import UTC, datetime, timedelta
from pathlib import Path

from celery.signals import task_postrun
from routes import add_test_routes

from rabiang.adapters.mail import Mail
from rabiang.app import create_app
from rabiang.core.request_log import configure_logging
from rabiang.core.settings import Settings
from rabiang.production import create_production_adapters
from rabiang.sweeps import create_celery
from tests.support.processes import wait_until

DIRECTORY = Path(os.environ["CLUSTER_DIRECTORY"])
WORKER_COUNT = 2


class SharedClock:
    path = DIRECTORY / "clock-offset"

    @property
    def offset(self):
        return timedelta(seconds=float(self.path.read_text()) if self.path.exists() else 0)

    @offset.setter
    def offset(self, offset):
        partial_path = self.path.with_suffix(".partial")
        partial_path.write_text(str(offset.total_seconds()))
        partial_path.replace(self.path)

    def get_time(self):
        return datetime.now(UTC) + self.offset


class SharedMailSender:
    path = DIRECTORY / "mails.jsonl"

    @property
    def mails(self):
        lines = self.path.read_text().splitlines() if self.path.exists() else []
        return [Mail(**json.loads(line)) for line in lines]

    async def send(self, mail):
        with self.path.open("a") as mailbox:
            mailbox.write(json.dumps(asdict(mail)) + "\n")


@task_postrun.connect
def record_task_state(task_id, state, **_arguments):
    (DIRECTORY / f"{task_id}.{state}").touch()


async def run_sweeps_in_workers():
    """Queue one run for each worker, so that they compete for the rows, and wait for both."""
    results = [await asyncio.to_thread(celery.send_task, "run_sweeps") for _ in range(WORKER_COUNT)]

    async def have_all_succeeded():
        return all((DIRECTORY / f"{result.id}.SUCCESS").exists() for result in results)

    await wait_until(have_all_succeeded)


configure_logging()
settings = Settings()
adapters = replace(
    create_production_adapters(settings), clock=SharedClock(), mail_sender=SharedMailSender()
)
celery = create_celery(settings, adapters)
app = create_app(settings, adapters)
add_test_routes(app, run_sweeps_in_workers)
