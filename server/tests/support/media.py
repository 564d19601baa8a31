from itertools import count

from rabiang.adapters.media import MediaServerError


class RecordingMediaSession:
    """Connects each feed at once. The end-to-end tests cover the real negotiation."""

    def __init__(self, session_id, listener):
        self.session_id = session_id
        self.listener = listener

    async def publish_feed(self, kind, offer_sdp):
        await self.listener.handle_published(kind, f"{kind}-{self.session_id}")
        return "answer"

    async def set_subscriptions(self, tracks, layer):
        self.tracks = tracks

    async def accept_answer(self, sdp):
        return None

    async def send_keepalive(self):
        return None

    async def close_session(self):
        return None


class RecordingMediaServer:
    def __init__(self):
        self.session_ids = count(1)
        self.instance_urls = ["ws://media"]
        self.is_available = True
        self.calls = []

    async def open_session(self, room, listener):
        if not self.is_available:
            raise MediaServerError("is_available=False")
        return RecordingMediaSession(next(self.session_ids), listener)

    async def destroy_session(self, room, session_id):
        self.calls.append("destroy_session")

    async def mute_feed(self, room, feed_id, is_muted):
        self.calls.append("mute_feed" if is_muted else "unmute_feed")

    async def remove_feed(self, room, feed_id):
        self.calls.append("remove_feed")

    async def destroy_room(self, room):
        self.calls.append("destroy_room")
