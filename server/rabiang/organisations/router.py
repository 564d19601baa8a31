from typing import Annotated

from fastapi import APIRouter, Query

from rabiang.accounts.authentication import RequestUser
from rabiang.core.pagination import Page
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations import members, service
from rabiang.organisations.caller import RequestCaller
from rabiang.organisations.permissions import Permission
from rabiang.organisations.schemas import (
    JoinedOrganisation,
    JoinerDecision,
    Member,
    MemberQuery,
    OrganisationCreate,
)

router = APIRouter(prefix="/orgs", tags=["organisations"])


@router.get("")
async def list_organisations(uow: RequestUnitOfWork, user: RequestUser) -> list[JoinedOrganisation]:
    return await service.list_joined_organisations(uow, user.user_id)


@router.post("", status_code=201)
async def create_organisation(
    uow: RequestUnitOfWork, user: RequestUser, body: OrganisationCreate
) -> JoinedOrganisation:
    return await service.create_organisation(uow, user.user_id, body)


@router.get("/{orgId}/joiners")
async def list_joiners(
    uow: RequestUnitOfWork, caller: RequestCaller, query: Annotated[MemberQuery, Query()]
) -> Page[Member]:
    caller.require_permission(Permission.APPROVE_JOINERS)
    return await members.list_joiners(uow, caller, query)


@router.post("/{orgId}/joiners/decisions", status_code=204)
async def decide_joiners(
    uow: RequestUnitOfWork, caller: RequestCaller, body: JoinerDecision
) -> None:
    await members.decide_joiners(uow, caller, body)
