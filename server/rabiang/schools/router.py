from fastapi import APIRouter

from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller
from rabiang.schools import homerooms, terms
from rabiang.schools.schemas import HomeroomListItem, TermListItem

router = APIRouter(tags=["schools"])


@router.get("/orgs/{orgId}/terms")
async def list_terms(uow: RequestUnitOfWork, caller: RequestCaller) -> list[TermListItem]:
    return await terms.list_terms(uow, caller)


@router.get("/orgs/{orgId}/homerooms")
async def list_homerooms(uow: RequestUnitOfWork, caller: RequestCaller) -> list[HomeroomListItem]:
    return await homerooms.list_homerooms(uow, caller)
