from sqlalchemy import func, select

from rabiang.administration.checklist import get_setup_checklist
from rabiang.chat.summaries import get_unread_summary
from rabiang.check_in.service import load_check_in_state
from rabiang.core.agenda import AgendaItem, AgendaKind
from rabiang.core.unit_of_work import UnitOfWork
from rabiang.domains import import_domain_modules
from rabiang.home.schemas import Home
from rabiang.home.tiles import list_tiles
from rabiang.notifications.inbox import count_unread
from rabiang.organisations.caller import Caller
from rabiang.organisations.models import Membership, MembershipStatus
from rabiang.organisations.people import load_people
from rabiang.organisations.permissions import Permission

AGENDA_MODULES = import_domain_modules("agenda")
# The other kinds have rank 0. Missing work must not push out what can still be done in time.
AGENDA_RANKS = {AgendaKind.LIVE_MEETING: -1, AgendaKind.MISSING_ASSIGNMENT: 1}


async def list_agenda(uow: UnitOfWork, caller: Caller) -> list[AgendaItem]:
    items: list[AgendaItem] = []
    for module in AGENDA_MODULES:
        items += await module.list_agenda_items(uow, caller)
    return sorted(items, key=lambda item: (AGENDA_RANKS.get(item.kind, 0), item.at))


async def count_waiting_joiners(uow: UnitOfWork, caller: Caller) -> int:
    if not caller.has_permission(Permission.APPROVE_JOINERS):
        return 0
    result = await uow.session.execute(
        select(func.count()).where(
            Membership.org_id == caller.org_id, Membership.status == MembershipStatus.INVITED
        )
    )
    return result.scalar_one()


async def load_home(uow: UnitOfWork, caller: Caller) -> Home:
    people = await load_people(uow, caller, [caller.user_id])
    return Home(
        person=people[caller.user_id],
        tiles=list_tiles(caller),
        agenda=await list_agenda(uow, caller),
        waiting_joiner_count=await count_waiting_joiners(uow, caller),
        unread_notification_count=await count_unread(uow, caller),
        unread_chats=await get_unread_summary(uow, caller),
        check_in=await load_check_in_state(uow, caller),
        setup_checklist=await get_setup_checklist(uow, caller),
    )
