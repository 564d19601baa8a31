from rabiang.administration.schemas import SetupChecklist
from rabiang.chat.schemas import UnreadChatSummary
from rabiang.check_in.schemas import CheckInState
from rabiang.core.agenda import AgendaItem
from rabiang.core.schemas import ApiModel
from rabiang.home.tiles import Tile
from rabiang.organisations.schemas import Person


class Home(ApiModel):
    person: Person
    tiles: list[Tile]
    agenda: list[AgendaItem]
    waiting_joiner_count: int
    unread_notification_count: int
    unread_chats: UnreadChatSummary
    check_in: CheckInState
    setup_checklist: SetupChecklist | None
