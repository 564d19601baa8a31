from typing import ClassVar
from uuid import UUID

from rabiang.core.schemas import ApiModel


class ServerEvent(ApiModel):
    """Payload of a Socket.IO event that the server emits under `event_name`."""

    event_name: ClassVar[str]


def get_user_room(user_id: UUID) -> str:
    """Room of all of a user's sockets, whichever organisation they have open."""
    return f"user:{user_id}"


def get_member_room(org_id: UUID, user_id: UUID) -> str:
    """Room of a user's sockets that have `org_id` open with an active membership."""
    return f"member:{org_id}:{user_id}"
