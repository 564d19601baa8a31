from fastapi import APIRouter

from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.home import service
from rabiang.home.schemas import Home
from rabiang.organisations.caller import RequestCaller

router = APIRouter(tags=["home"])


@router.get("/orgs/{orgId}/home")
async def get_home(uow: RequestUnitOfWork, caller: RequestCaller) -> Home:
    return await service.load_home(uow, caller)
