from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.approvals import service
from rabiang.approvals.schemas import ApprovalQuery, PendingApproval
from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

router = APIRouter(tags=["approvals"])


@router.get("/orgs/{orgId}/approvals")
async def list_approvals(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[ApprovalQuery, Query()]
) -> Page[PendingApproval]:
    return await service.list_approvals(uow, caller, query)
