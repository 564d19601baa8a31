"""`MediaServer` on Janus's VideoRoom plugin, which must run with `string_ids = true`."""

import asyncio
from collections.abc import Collection, Iterator
from contextlib import contextmanager, suppress
from functools import cache, partial
from uuid import uuid4

import structlog

from rabiang.adapters.janus_transport import JanusTransport, Message, get_plugin_data
from rabiang.adapters.media import FeedKind, FeedTrack, MediaListener, MediaRoom, MediaServerError

NO_SUCH_ROOM = 426
ROOM_EXISTS = 427
NO_SUCH_FEED = 428
NO_SUCH_SESSION = 458
AUDIO_MID = "0"

ROOM_SETTINGS = {
    "publishers": 100,
    "bitrate": 1_500_000,
    "bitrate_cap": True,
    "videocodec": "vp8",
    "opus_dtx": True,
    "is_private": True,
    "require_pvtid": True,
    "audiolevel_event": True,
    "audio_active_packets": 25,
    "audio_level_average": 50,
}

logger = structlog.get_logger()


@contextmanager
def ignore_error_codes(*codes: int) -> Iterator[None]:
    try:
        yield
    except MediaServerError as error:
        if error.code not in codes:
            raise


class JanusHandle:
    def __init__(self, transport: JanusTransport, session_id: int, handle_id: int) -> None:
        self.transport = transport
        self.session_id = session_id
        self.handle_id = handle_id

    async def send_message(
        self, request: str, jsep: Message | None = None, **body: object
    ) -> Message:
        fields: Message = {"session_id": self.session_id, "handle_id": self.handle_id}
        if jsep:
            fields["jsep"] = jsep
        return await self.transport.send_request(
            "message", body={"request": request, **body}, **fields
        )


async def create_session_id(transport: JanusTransport) -> int:
    return int((await transport.send_request("create"))["data"]["id"])


async def attach_handle(transport: JanusTransport, session_id: int) -> JanusHandle:
    reply = await transport.send_request(
        "attach", session_id=session_id, plugin="janus.plugin.videoroom"
    )
    return JanusHandle(transport, session_id, reply["data"]["id"])


def encode_tracks(tracks: Collection[FeedTrack]) -> list[Message]:
    return [{"feed": track.feed_id, "mid": track.mid} for track in tracks]


class JanusSession:
    def __init__(
        self, transport: JanusTransport, session_id: int, room_name: str, listener: MediaListener
    ) -> None:
        self.transport = transport
        self.session_id = session_id
        self.room_name = room_name
        self.listener = listener
        self.feeds_by_handle: dict[int, tuple[FeedKind, str]] = {}
        self.private_id: int | None = None
        self.subscriber: JanusHandle | None = None
        self.subscribed_tracks: set[FeedTrack] = set()
        self.video_mids: list[str] = []
        self.layer = 0
        self.subscription_lock = asyncio.Lock()
        events = transport.events_by_session[session_id] = asyncio.Queue()
        self.dispatcher = asyncio.create_task(self.dispatch_events(events))

    async def dispatch_events(self, events: asyncio.Queue[Message]) -> None:
        while True:
            try:
                await self.dispatch_event(await events.get())
            except Exception:
                logger.exception("janus_event_failed")

    async def dispatch_event(self, event: Message) -> None:
        data = get_plugin_data(event)
        feed = self.feeds_by_handle.get(event.get("sender", 0))
        if feed and event["janus"] == "webrtcup":
            await self.listener.handle_published(*feed)
        elif feed and feed[0] is FeedKind.SCREEN and event["janus"] == "hangup":
            await self.listener.handle_screen_ended(feed[1])
        elif feed and feed[0] is FeedKind.CAMERA and data.get("videoroom") == "talking":
            await self.listener.handle_talking(data["id"])
        elif event.get("jsep", {}).get("type") == "offer":
            streams = [stream for stream in data["streams"] if "feed_id" in stream]
            self.video_mids = [stream["mid"] for stream in streams if stream["type"] == "video"]
            tracks_by_mid = {
                stream["mid"]: FeedTrack(stream["feed_id"], stream["feed_mid"])
                for stream in streams
            }
            await self.listener.handle_offer(event["jsep"]["sdp"], tracks_by_mid)

    async def publish_feed(self, kind: FeedKind, offer_sdp: str) -> str:
        handle = await attach_handle(self.transport, self.session_id)
        # A new id each time: Janus refuses the id of a publisher that it has not dropped yet.
        feed_id = uuid4().hex
        self.feeds_by_handle[handle.handle_id] = (kind, feed_id)
        joined = await handle.send_message(
            "join", ptype="publisher", room=self.room_name, id=feed_id
        )
        if kind is FeedKind.CAMERA:
            self.private_id = get_plugin_data(joined)["private_id"]
        reply = await handle.send_message("publish", {"type": "offer", "sdp": offer_sdp})
        return str(reply["jsep"]["sdp"])

    async def add_tracks(self, tracks: set[FeedTrack]) -> None:
        if self.subscriber:
            await self.subscriber.send_message("subscribe", streams=encode_tracks(tracks))
            return
        handle = await attach_handle(self.transport, self.session_id)
        await handle.send_message(
            "join",
            ptype="subscriber",
            room=self.room_name,
            private_id=self.private_id,
            streams=encode_tracks(tracks),
        )
        self.subscriber = handle

    async def apply_layer(self) -> None:
        if self.subscriber and self.video_mids:
            streams = [{"mid": mid, "substream": self.layer} for mid in self.video_mids]
            await self.subscriber.send_message("configure", streams=streams)

    async def set_subscriptions(self, tracks: Collection[FeedTrack], layer: int) -> None:
        async with self.subscription_lock:
            removed_tracks = self.subscribed_tracks - set(tracks)
            if removed_tracks and self.subscriber:
                await self.subscriber.send_message(
                    "unsubscribe", streams=encode_tracks(removed_tracks)
                )
                self.subscribed_tracks -= removed_tracks
            added_tracks = set(tracks) - self.subscribed_tracks
            # One feed a request, because a publisher that has just dropped fails all of a request.
            for feed_id in {track.feed_id for track in added_tracks}:
                feed_tracks = {track for track in added_tracks if track.feed_id == feed_id}
                with ignore_error_codes(NO_SUCH_FEED):
                    await self.add_tracks(feed_tracks)
                    self.subscribed_tracks |= feed_tracks
            if layer != self.layer:
                self.layer = layer
                await self.apply_layer()

    async def accept_answer(self, sdp: str) -> None:
        async with self.subscription_lock:
            if self.subscriber:
                await self.subscriber.send_message("start", {"type": "answer", "sdp": sdp})
                await self.apply_layer()

    async def send_keepalive(self) -> None:
        await self.transport.send_request("keepalive", session_id=self.session_id)

    async def close_session(self) -> None:
        self.dispatcher.cancel()
        self.transport.events_by_session.pop(self.session_id, None)
        # Without keepalives, Janus ends the session by itself.
        with suppress(MediaServerError):
            await self.transport.send_request("destroy", session_id=self.session_id)


class JanusMediaServer:
    def __init__(self, urls: str | None, secret: str) -> None:
        """`urls` is a comma-separated list of WebSocket addresses, which share `secret`."""
        self.instance_urls = (urls or "").replace(",", " ").split()
        self.get_transport = cache(partial(JanusTransport, secret=secret))

    async def manage_room(self, request: str, room: MediaRoom, **body: object) -> None:
        """Send one request through a short-lived session, which needs no keepalive."""
        transport = self.get_transport(room.instance_url)
        session_id = await create_session_id(transport)
        try:
            handle = await attach_handle(transport, session_id)
            await handle.send_message(request, None, room=room.name, **body)
        finally:
            await self.destroy_session(room, session_id)

    async def open_session(self, room: MediaRoom, listener: MediaListener) -> JanusSession:
        # At every join, so that a meeting continues after Janus restarts.
        with ignore_error_codes(ROOM_EXISTS):
            await self.manage_room("create", room, **ROOM_SETTINGS)
        transport = self.get_transport(room.instance_url)
        return JanusSession(transport, await create_session_id(transport), room.name, listener)

    async def destroy_session(self, room: MediaRoom, session_id: int) -> None:
        transport = self.get_transport(room.instance_url)
        with ignore_error_codes(NO_SUCH_SESSION):
            await transport.send_request("destroy", session_id=session_id)

    async def mute_feed(self, room: MediaRoom, feed_id: str, is_muted: bool) -> None:
        with ignore_error_codes(NO_SUCH_ROOM, NO_SUCH_FEED):
            await self.manage_room("moderate", room, id=feed_id, mid=AUDIO_MID, mute=is_muted)

    async def remove_feed(self, room: MediaRoom, feed_id: str) -> None:
        with ignore_error_codes(NO_SUCH_ROOM, NO_SUCH_FEED):
            await self.manage_room("kick", room, id=feed_id)

    async def destroy_room(self, room: MediaRoom) -> None:
        with ignore_error_codes(NO_SUCH_ROOM):
            await self.manage_room("destroy", room)
