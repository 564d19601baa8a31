from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from rabiang.cards import service
from rabiang.cards.schemas import CardDetail, CardItemOrder, CardItemSave, CardSave
from rabiang.core.unit_of_work import RequestUnitOfWork
from rabiang.organisations.caller import RequestCaller

CardId = Annotated[UUID, Path(alias="cardId")]
ItemId = Annotated[UUID, Path(alias="itemId")]

router = APIRouter(prefix="/orgs/{orgId}/cards", tags=["cards"])


@router.get("")
async def list_cards(uow: RequestUnitOfWork, caller: RequestCaller) -> list[CardDetail]:
    return await service.list_cards(uow, caller)


@router.put("/{cardId}")
async def save_card(
    uow: RequestUnitOfWork, caller: RequestCaller, card_id: CardId, body: CardSave
) -> CardDetail:
    return await service.save_card(uow, caller, card_id, body)


@router.delete("/{cardId}", status_code=204)
async def delete_card(uow: RequestUnitOfWork, caller: RequestCaller, card_id: CardId) -> None:
    await service.delete_card(uow, caller, card_id)


@router.put("/{cardId}/items/{itemId}")
async def save_card_item(
    uow: RequestUnitOfWork,
    caller: RequestCaller,
    card_id: CardId,
    item_id: ItemId,
    body: CardItemSave,
) -> CardDetail:
    return await service.save_item(uow, caller, card_id, item_id, body)


@router.delete("/{cardId}/items/{itemId}")
async def delete_card_item(
    uow: RequestUnitOfWork, caller: RequestCaller, card_id: CardId, item_id: ItemId
) -> CardDetail:
    return await service.delete_item(uow, caller, card_id, item_id)


@router.put("/{cardId}/order")
async def reorder_card_items(
    uow: RequestUnitOfWork, caller: RequestCaller, card_id: CardId, body: CardItemOrder
) -> CardDetail:
    return await service.save_item_order(uow, caller, card_id, body)
