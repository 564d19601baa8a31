from enum import StrEnum

from rabiang.organisations.caller import Caller
from rabiang.organisations.models import OrganisationType
from rabiang.organisations.permissions import Permission


class Tile(StrEnum):
    """Home's tiles, in display order."""

    CLASSES = "classes"
    PEOPLE = "people"


SCHOOL_TILES = frozenset({Tile.CLASSES})
REQUIRED_PERMISSIONS = {Tile.PEOPLE: Permission.MANAGE_ORGANISATION}


def is_tile_visible(caller: Caller, tile: Tile) -> bool:
    if tile in SCHOOL_TILES and caller.org_type is not OrganisationType.SCHOOL:
        return False
    return tile not in REQUIRED_PERMISSIONS or caller.has_permission(REQUIRED_PERMISSIONS[tile])


def list_tiles(caller: Caller) -> list[Tile]:
    return [tile for tile in Tile if is_tile_visible(caller, tile)]
