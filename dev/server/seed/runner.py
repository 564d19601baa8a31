from importlib import import_module
from importlib.util import find_spec

from fastapi import FastAPI

from dev.server.adapters import OffsetClock
from dev.server.seed.demo import Demo
from rabiang.domains import DOMAIN_NAMES


async def seed_demo(app: FastAPI, clock: OffsetClock) -> Demo:
    """Run `seed_domain` of each domain that has a module here, in import order."""
    demo = Demo(app, clock)
    for domain_name in DOMAIN_NAMES:
        module_path = f"dev.server.seed.{domain_name}"
        if find_spec(module_path):
            await import_module(module_path).seed_domain(demo)
    return demo
