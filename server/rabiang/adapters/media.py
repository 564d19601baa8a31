"""The interface of the media server, which forwards audio and video between participants."""

from collections.abc import Collection
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class MediaServerError(Exception):
    """The media server is unreachable, or refused a request."""

    def __init__(self, detail: str, code: int | None = None) -> None:
        super().__init__(detail)
        self.code = code


class FeedKind(StrEnum):
    # Audio at mid 0 and video at mid 1.
    CAMERA = "camera"
    # Video at mid 0.
    SCREEN = "screen"


@dataclass(frozen=True)
class FeedTrack:
    """One track of a publisher, by its mid in the publisher's offer."""

    feed_id: str
    mid: str


@dataclass(frozen=True)
class MediaRoom:
    instance_url: str
    name: str


class MediaListener(Protocol):
    async def handle_published(self, kind: FeedKind, feed_id: str) -> None:
        """The participant's own feed is connected, so that others can subscribe to it."""

    async def handle_screen_ended(self, feed_id: str) -> None:
        """The connection of the participant's own screen feed closed or failed."""

    async def handle_offer(self, sdp: str, tracks_by_mid: dict[str, FeedTrack]) -> None:
        """The participant's subscriptions changed, and the phone must answer."""

    async def handle_talking(self, feed_id: str) -> None: ...


class MediaSession(Protocol):
    """One participant's connection. It lives in the process that holds their socket."""

    session_id: int

    async def publish_feed(self, kind: FeedKind, offer_sdp: str) -> str:
        """Return the answer's SDP."""

    async def set_subscriptions(self, tracks: Collection[FeedTrack], layer: int) -> None:
        """Receive exactly `tracks`, with video at simulcast `layer` (0 is the smallest)."""

    async def accept_answer(self, sdp: str) -> None: ...

    async def send_keepalive(self) -> None: ...

    async def close_session(self) -> None: ...


class MediaServer(Protocol):
    """Any process can call these for any participant. Ending what is already gone succeeds."""

    # The instances that accept new rooms. A room that exists can be on any other.
    instance_urls: list[str]

    async def open_session(self, room: MediaRoom, listener: MediaListener) -> MediaSession: ...

    async def destroy_session(self, room: MediaRoom, session_id: int) -> None: ...

    async def mute_feed(self, room: MediaRoom, feed_id: str, is_muted: bool) -> None: ...

    async def remove_feed(self, room: MediaRoom, feed_id: str) -> None: ...

    async def destroy_room(self, room: MediaRoom) -> None: ...
