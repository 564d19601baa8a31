from enum import StrEnum

from rabiang.organisations.caller import Caller
from rabiang.organisations.models import OrganisationType
from rabiang.organisations.permissions import Permission


class Tile(StrEnum):
    """Home's tiles, in display order."""

    CLASSES = "classes"
    LESSONS = "lessons"
    REPORT_CARD = "reportCard"
    CHECK_IN = "checkIn"
    MEETINGS = "meetings"
    TASKS = "tasks"
    CHATS = "chats"
    PORTAL = "portal"
    LIBRARY = "library"
    DISCOVER = "discover"
    FORMS = "forms"
    CARDS = "cards"
    ATTENDANCE = "attendance"
    APPROVALS = "approvals"
    CONTENT_WORKSPACE = "contentWorkspace"
    PEOPLE = "people"
    ORGANISATION_SETTINGS = "organisationSettings"


SCHOOL_TILES = frozenset({Tile.CLASSES, Tile.LESSONS, Tile.REPORT_CARD})
REQUIRED_PERMISSIONS = {
    Tile.ATTENDANCE: Permission.VIEW_ATTENDANCE,
    Tile.APPROVALS: Permission.ASSIGN_TASKS,
    Tile.CONTENT_WORKSPACE: Permission.PUBLISH_CONTENT,
    Tile.PEOPLE: Permission.MANAGE_ORGANISATION,
    Tile.ORGANISATION_SETTINGS: Permission.MANAGE_ORGANISATION,
}


def is_tile_visible(caller: Caller, tile: Tile) -> bool:
    if tile in SCHOOL_TILES and caller.org_type is not OrganisationType.SCHOOL:
        return False
    return tile not in REQUIRED_PERMISSIONS or caller.has_permission(REQUIRED_PERMISSIONS[tile])


def list_tiles(caller: Caller) -> list[Tile]:
    return [tile for tile in Tile if is_tile_visible(caller, tile)]
