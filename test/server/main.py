"""The stand-in server of the end-to-end tests.

It is the real app with in-memory adapters and a throw-away database. It also serves the exported
preview, and has routes under /test. It prints its address, and stops when standard input closes.
"""

import argparse
import asyncio
import logging
import sys
from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import structlog
from fastapi import APIRouter, Request
from fastapi.staticfiles import StaticFiles
from sqlalchemy import update

from dev.server.adapters import OffsetClock
from dev.server.seed.runner import seed_demo
from rabiang.adapters.janus import JanusMediaServer
from rabiang.adapters.push import SocketPushSender
from rabiang.app import create_app
from rabiang.content.publishers import set_publisher_approval
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.models import Membership, MembershipStatus, Role
from rabiang.sweeps import run_sweeps
from tests.support.adapters import create_memory_adapters, create_test_settings
from tests.support.database import open_temporary_database
from tests.support.sockets import serve_app

PREVIEW_DIRECTORY = Path(__file__).parents[2] / "dev" / "preview" / "dist"

router = APIRouter(prefix="/test")


@router.post("/clock", status_code=204)
async def advance_clock(request: Request, seconds: float):
    runtime = request.app.state.runtime
    runtime.adapters.clock.offset += timedelta(seconds=seconds)
    await run_sweeps(runtime)


@router.get("/mails")
async def list_mails(request: Request, recipient: str):
    mails = request.app.state.runtime.adapters.mail_sender.mails
    return [mail for mail in mails if mail.recipient == recipient]


@router.put("/memberships", status_code=204)
async def update_membership(
    uow: RequestUnitOfWork, org_id: UUID, user_id: UUID, role: Role, status: MembershipStatus
):
    await uow.session.execute(
        update(Membership)
        .where(Membership.org_id == org_id, Membership.user_id == user_id)
        .values(role=role, status=status)
    )


@router.put("/publishers", status_code=204)
async def approve_publisher(uow: RequestUnitOfWork, org_id: UUID):
    await set_publisher_approval(uow.session, org_id, is_approved=True)


async def main(should_seed):
    async with open_temporary_database() as database_url:
        with TemporaryDirectory() as storage_directory:
            settings = create_test_settings(database_url, storage_directory)
            clock = OffsetClock()
            adapters = create_memory_adapters(settings, clock)
            adapters = replace(
                adapters,
                push_sender=SocketPushSender(adapters.socket_manager),
                media_server=JanusMediaServer(
                    settings.janus_url, settings.janus_secret.get_secret_value()
                ),
            )
            app = create_app(settings, adapters)
            app.include_router(router)
            app.mount("/", StaticFiles(directory=PREVIEW_DIRECTORY, html=True))
            if should_seed:
                await seed_demo(app, clock)
            async with serve_app(app) as address:
                print(address, flush=True)
                await asyncio.to_thread(sys.stdin.read)
            await app.state.runtime.engine.dispose()


if __name__ == "__main__":
    parser = argparse.ArgumentParser()
    parser.add_argument("--seed", action="store_true", help="load the demo school and company")
    structlog.configure(
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )
    asyncio.run(main(parser.parse_args().seed))
