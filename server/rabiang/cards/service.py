from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select

from rabiang.cards.errors import CardErrorCode
from rabiang.cards.items import (
    build_card_detail,
    read_items,
    reorder_items,
    validate_schedule,
    write_items,
)
from rabiang.cards.models import Card
from rabiang.cards.schemas import (
    MAX_ITEM_COUNT,
    CardDetail,
    CardItemOrder,
    CardItemSave,
    CardSave,
    StoredCardItem,
)
from rabiang.core.errors import ConflictError, NotFoundError
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.bound_caller import BoundCaller, get_caller_parameters
from rabiang.organisations.caller import Caller

MAX_CARD_COUNT = 50
IS_OWN_CARD = and_(Card.org_id == BoundCaller.org_id, Card.owner_id == BoundCaller.user_id)
SELECT_OWN_CARDS = select(Card).where(IS_OWN_CARD).order_by(Card.created_at, Card.id)


def get_local_now(uow: UnitOfWork, caller: Caller) -> datetime:
    return uow.now.astimezone(caller.time_zone)


def require_within_limit(count: int, limit: int) -> None:
    if count > limit:
        raise ConflictError(
            CardErrorCode.CARD_LIMIT_REACHED,
            f"count={count} exceeds limit={limit}",
            params={"limit": str(limit)},
        )


async def lock_own_card(uow: UnitOfWork, caller: Caller, card_id: UUID) -> Card:
    card = await uow.session.scalar(
        select(Card).where(Card.id == card_id, IS_OWN_CARD).with_for_update(),
        get_caller_parameters(caller),
    )
    if card is None:
        raise NotFoundError(f"card_id={card_id} not found")
    return card


async def list_cards(uow: UnitOfWork, caller: Caller) -> list[CardDetail]:
    cards = await uow.session.scalars(SELECT_OWN_CARDS, get_caller_parameters(caller))
    return [build_card_detail(card, get_local_now(uow, caller)) for card in cards]


async def save_card(
    uow: UnitOfWork, caller: Caller, card_id: UUID, request: CardSave
) -> CardDetail:
    if await uow.session.get(Card, card_id):
        card = await lock_own_card(uow, caller, card_id)
        card.title = request.title
    else:
        result = await uow.session.execute(
            select(func.count()).where(IS_OWN_CARD), get_caller_parameters(caller)
        )
        require_within_limit(result.scalar_one() + 1, MAX_CARD_COUNT)
        card = Card(
            **dict(request),
            id=card_id,
            org_id=caller.org_id,
            owner_id=caller.user_id,
            items=[],
            created_at=uow.now,
        )
        uow.session.add(card)
    return build_card_detail(card, get_local_now(uow, caller))


async def delete_card(uow: UnitOfWork, caller: Caller, card_id: UUID) -> None:
    await uow.session.delete(await lock_own_card(uow, caller, card_id))


async def save_item(
    uow: UnitOfWork, caller: Caller, card_id: UUID, item_id: UUID, request: CardItemSave
) -> CardDetail:
    card = await lock_own_card(uow, caller, card_id)
    validate_schedule(card.kind, request)
    local_now = get_local_now(uow, caller)
    items_by_id = {item.id: item for item in read_items(card)}
    items_by_id[item_id] = StoredCardItem(
        id=item_id,
        text=request.text,
        at=request.at,
        weekday=request.weekday,
        done_on=local_now.date() if request.done else None,
    )
    require_within_limit(len(items_by_id), MAX_ITEM_COUNT)
    write_items(card, list(items_by_id.values()))
    return build_card_detail(card, local_now)


async def delete_item(uow: UnitOfWork, caller: Caller, card_id: UUID, item_id: UUID) -> CardDetail:
    card = await lock_own_card(uow, caller, card_id)
    write_items(card, [item for item in read_items(card) if item.id != item_id])
    return build_card_detail(card, get_local_now(uow, caller))


async def save_item_order(
    uow: UnitOfWork, caller: Caller, card_id: UUID, order: CardItemOrder
) -> CardDetail:
    card = await lock_own_card(uow, caller, card_id)
    write_items(card, reorder_items(card.kind, read_items(card), order.item_ids))
    return build_card_detail(card, get_local_now(uow, caller))
