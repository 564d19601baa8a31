from rabiang.core.agenda import AgendaItem
from rabiang.core.schemas import ApiModel
from rabiang.home.tiles import Tile
from rabiang.organisations.schemas import Person


class Home(ApiModel):
    person: Person
    tiles: list[Tile]
    agenda: list[AgendaItem]
    waiting_joiner_count: int
