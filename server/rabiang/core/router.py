from typing import Annotated

from fastapi import APIRouter, Path, Request
from fastapi.responses import RedirectResponse
from sqlalchemy import select

from rabiang.core.unit_of_work import RequestUnitOfWork

APP_SCHEME = "rabiang"

router = APIRouter(tags=["system"])


@router.get("/health", status_code=204)
async def check_health(uow: RequestUnitOfWork) -> None:
    await uow.session.execute(select(1))


@router.get("/open/{screen}", status_code=307)
async def open_app_link(
    screen: Annotated[str, Path(pattern="^[a-z-]{1,40}$")], request: Request
) -> RedirectResponse:
    """Forward an e-mailed link to the app. Mail clients make only http(s) addresses tappable."""
    return RedirectResponse(f"{APP_SCHEME}://{screen}?{request.url.query}")
