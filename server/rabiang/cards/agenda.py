from datetime import datetime, time

from rabiang.cards.models import CardKind
from rabiang.cards.service import get_local_now, list_cards
from rabiang.core.agenda import AgendaItem, AgendaKind
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.organisations.caller import Caller

END_OF_DAY = time(23, 59)


async def list_agenda_items(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    """Each timetable's next entry, and the open follow-ups that are dated today."""
    today = get_local_now(uow, caller).date()
    agenda_items = []
    for card in await list_cards(uow, caller):
        for item in card.items:
            if card.kind is CardKind.TIMETABLE and item.id == card.next_item_id and item.at:
                time_of_day = time.fromisoformat(item.at)
            elif item.at == today.isoformat() and not item.done:
                time_of_day = END_OF_DAY
            else:
                continue
            agenda_items.append(
                AgendaItem(
                    id=item.id,
                    kind=AgendaKind.CARD,
                    title=item.text,
                    context=card.title,
                    at=datetime.combine(today, time_of_day, caller.time_zone),
                    path=f"cards/{card.id}",
                )
            )
    return agenda_items
