"""Loads the demo school and company into the development database."""

import asyncio
import logging
from dataclasses import replace

import structlog
from sqlalchemy import select

from dev.server.adapters import OffsetClock
from dev.server.prepare import prepare_services
from dev.server.seed.demo import DEMO_PASSWORD
from dev.server.seed.runner import seed_demo
from dev.server.settings import load_development_settings
from rabiang.accounts.models import User
from rabiang.app import create_app
from rabiang.core.settings import Settings
from rabiang.production import create_production_adapters

SCHOOL_LOGINS = ("admin", "teacher", "student", "editor")
COMPANY_LOGINS = ("owner", "manager", "member")


async def main(settings: Settings) -> None:
    clock = OffsetClock()
    app = create_app(settings, replace(create_production_adapters(settings), clock=clock))
    async with app.state.runtime.create_session() as session:
        is_seeded = await session.scalar(select(User.id).where(User.email == "admin@example.com"))
    if not is_seeded:
        await seed_demo(app, clock)
    await app.state.runtime.engine.dispose()
    print("School: ", ", ".join(f"{login}@example.com" for login in SCHOOL_LOGINS))
    print("Company:", ", ".join(f"{login}@example.com" for login in COMPANY_LOGINS))
    print("Password:", DEMO_PASSWORD)


structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
development_settings = load_development_settings()
prepare_services(development_settings)
asyncio.run(main(development_settings))
