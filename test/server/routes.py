"""What the end-to-end tests add to the real app: the exported preview, and routes under /test."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.staticfiles import StaticFiles
from sqlalchemy import update

from rabiang.content.publishers import set_publisher_approval
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.models import Membership, MembershipStatus, Role

PREVIEW_DIRECTORY = Path(__file__).parents[2] / "dev" / "preview" / "dist"

router = APIRouter(prefix="/test")


@router.post("/clock", status_code=204)
async def advance_clock(request: Request, seconds: float):
    request.app.state.runtime.adapters.clock.offset += timedelta(seconds=seconds)
    await request.app.state.run_sweeps()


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


def add_test_routes(app, run_sweeps):
    app.state.run_sweeps = run_sweeps
    app.include_router(router)
    app.mount("/", StaticFiles(directory=PREVIEW_DIRECTORY, html=True))
