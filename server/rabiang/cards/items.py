"""The rules of a card's items, without I/O."""

import re
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from rabiang.cards.errors import CardErrorCode
from rabiang.cards.models import Card, CardKind
from rabiang.cards.schemas import CardDetail, CardItem, CardItemContent, StoredCardItem
from rabiang.core.errors import InvalidInputError
from rabiang.core.schemas import MAX_YEAR, MIN_YEAR

TIME_OF_DAY = re.compile(r"([01][0-9]|2[0-3]):[0-5][0-9]")


def is_calendar_date(text: str) -> bool:
    try:
        day = date.fromisoformat(text)
    except ValueError:
        return False
    return day.isoformat() == text and MIN_YEAR <= day.year <= MAX_YEAR


def validate_schedule(kind: CardKind, item: CardItemContent) -> None:
    match kind:
        case CardKind.TIMETABLE:
            is_valid = item.weekday is not None and bool(TIME_OF_DAY.fullmatch(item.at or ""))
        case CardKind.FOLLOWUP:
            is_valid = item.weekday is None and (item.at is None or is_calendar_date(item.at))
        case CardKind.CHECKLIST:
            is_valid = item.weekday is None and item.at is None
    if not is_valid:
        raise InvalidInputError(
            CardErrorCode.CARD_SCHEDULE_INVALID,
            f"at={item.at} and weekday={item.weekday} are not valid for kind={kind}",
            field="at",
        )


def read_items(card: Card) -> list[StoredCardItem]:
    return [StoredCardItem.model_validate(item) for item in card.items]


def write_items(card: Card, items: Sequence[StoredCardItem]) -> None:
    if card.kind is CardKind.TIMETABLE:
        items = sorted(items, key=lambda item: (item.weekday, item.at))
    card.items = [item.model_dump(mode="json") for item in items]


def reorder_items(
    kind: CardKind, items: Sequence[StoredCardItem], item_ids: Sequence[UUID]
) -> list[StoredCardItem]:
    """Permute the items named by `item_ids` among their own positions. Other items stay.

    In a timetable the time belongs to the position, so a moved entry takes that position's time.
    """
    items_by_id = {item.id: item for item in items}
    moved_ids = [item_id for item_id in dict.fromkeys(item_ids) if item_id in items_by_id]
    indexes = [index for index, item in enumerate(items) if item.id in moved_ids]
    reordered = list(items)
    for index, item_id in zip(indexes, moved_ids, strict=True):
        schedule = {"weekday": items[index].weekday, "at": items[index].at}
        update = schedule if kind is CardKind.TIMETABLE else {}
        reordered[index] = items_by_id[item_id].model_copy(update=update)
    return reordered


def is_item_done(kind: CardKind, item: StoredCardItem, today: date) -> bool:
    """A timetable repeats, so its ticks expire each Monday."""
    if item.done_on is None:
        return False
    monday = today - timedelta(days=today.weekday())
    return kind is not CardKind.TIMETABLE or item.done_on >= monday


def find_next_item(kind: CardKind, items: Sequence[CardItem], now: datetime) -> CardItem | None:
    candidates = [item for item in items if item.at and not item.done]
    if kind is CardKind.TIMETABLE:
        candidates = [
            item
            for item in candidates
            if item.weekday == now.isoweekday() and str(item.at) >= f"{now:%H:%M}"
        ]
    return min(candidates, key=lambda item: str(item.at), default=None)


def build_card_detail(card: Card, local_now: datetime) -> CardDetail:
    items = [
        CardItem(
            id=item.id,
            text=item.text,
            at=item.at,
            weekday=item.weekday,
            done=is_item_done(card.kind, item, local_now.date()),
            position=position,
        )
        for position, item in enumerate(read_items(card))
    ]
    next_item = find_next_item(card.kind, items, local_now)
    return CardDetail(
        id=card.id,
        kind=card.kind,
        title=card.title,
        items=items,
        next_item_id=next_item.id if next_item else None,
    )
