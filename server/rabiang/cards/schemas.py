from datetime import date
from uuid import UUID

from pydantic import Field

from rabiang.cards.models import CardKind
from rabiang.core.schemas import ApiModel, Title

MAX_ITEM_COUNT = 200


class CardSave(ApiModel):
    kind: CardKind = Field(description="Read only when the card is created")
    title: Title


class CardItemContent(ApiModel):
    text: Title
    at: str | None = Field(
        default=None, max_length=10, description="HH:mm in a timetable, yyyy-MM-dd in a follow-up"
    )
    weekday: int | None = Field(default=None, ge=1, le=7, description="In a timetable. 1 is Monday")


class CardItemSave(CardItemContent):
    done: bool = False


class StoredCardItem(CardItemContent):
    id: UUID
    done_on: date | None


class CardItem(CardItemSave):
    id: UUID
    position: int


class CardItemOrder(ApiModel):
    item_ids: list[UUID] = Field(max_length=MAX_ITEM_COUNT)


class CardDetail(ApiModel):
    id: UUID
    kind: CardKind
    title: str
    items: list[CardItem]
    next_item_id: UUID | None = Field(
        description="A timetable's next entry today, or a follow-up's earliest open date"
    )
