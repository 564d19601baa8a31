"""Scheduled work. A sweep finds the rows that are due and settles them, so a crash loses none.

Each domain lists its sweeps as `SWEEPS` in its `jobs` module. Sweeps can run concurrently, so each
claims its rows with a conditional UPDATE or `FOR UPDATE SKIP LOCKED`.
"""

import asyncio

from celery import Celery

from rabiang.core.runtime import Adapters, Runtime
from rabiang.core.settings import Settings
from rabiang.core.unit_of_work import open_unit_of_work
from rabiang.domains import import_domain_modules

SWEEP_INTERVAL_SECONDS = 15


async def run_sweeps(runtime: Runtime) -> None:
    """Run each sweep in its own transaction. One that fails does not stop the others."""
    errors: list[Exception] = []
    for module in import_domain_modules("jobs"):
        for sweep in module.SWEEPS:
            try:
                async with open_unit_of_work(runtime) as uow:
                    await sweep(uow)
            except Exception as error:
                errors.append(error)
    if errors:
        raise ExceptionGroup(f"{len(errors)} sweeps failed", errors)


def create_celery(settings: Settings, adapters: Adapters) -> Celery:
    import_domain_modules("models")
    celery = Celery("rabiang", broker=settings.redis_url)
    runtime = Runtime(settings, adapters)
    # Pooled connections belong to one event loop. The runner creates it after the fork.
    runner = asyncio.Runner()

    @celery.task(name="run_sweeps", ignore_result=True, shared=False)
    def run_sweeps_task() -> None:
        runner.run(run_sweeps(runtime))

    celery.conf.beat_schedule = {
        "run_sweeps": {
            "task": "run_sweeps",
            "schedule": SWEEP_INTERVAL_SECONDS,
            "options": {"expires": SWEEP_INTERVAL_SECONDS},
        }
    }
    return celery
