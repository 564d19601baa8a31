"""The link between one socket and its media session, kept in the process that holds the socket."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy import func, update

from rabiang.adapters.media import FeedKind, FeedTrack, MediaSession
from rabiang.core.events import ServerEvent
from rabiang.core.runtime import Runtime
from rabiang.core.unit_of_work import UnitOfWork, open_unit_of_work
from rabiang.meetings.events import MeetingMediaLost, MeetingOffer, MeetingSpeaker, MeetingTrack
from rabiang.meetings.models import Meeting, Participant
from rabiang.meetings.room import Room, lock_room

# The server sends the heartbeat, because a backgrounded app's timers may be paused.
HEARTBEAT_INTERVAL_SECONDS = 5

logger = structlog.get_logger()

# The event loop keeps only weak references to its tasks.
heartbeat_tasks: set[asyncio.Task[None]] = set()


class MeetingConnection:
    media: MediaSession

    def __init__(self, runtime: Runtime, socket_id: str, meeting_id: UUID, user_id: UUID) -> None:
        self.runtime = runtime
        self.socket_id = socket_id
        self.meeting_id = meeting_id
        self.user_id = user_id

    async def send_event(self, event: ServerEvent) -> None:
        await self.runtime.socket_server.emit(
            event.event_name, event.model_dump(mode="json"), to=self.socket_id, ignore_queue=True
        )

    async def handle_offer(self, sdp: str, tracks_by_mid: dict[str, FeedTrack]) -> None:
        tracks = {mid: MeetingTrack.model_validate(track) for mid, track in tracks_by_mid.items()}
        await self.send_event(
            MeetingOffer(media_session_id=self.media.session_id, sdp=sdp, tracks_by_mid=tracks)
        )

    async def handle_talking(self, feed_id: str) -> None:
        await self.send_event(MeetingSpeaker(feed_id=feed_id))

    async def lock_own_room(self, uow: UnitOfWork) -> tuple[Room, Participant] | None:
        """Return None once the person has left, was removed, or joined on another connection."""
        room = await lock_room(uow, Meeting.id == self.meeting_id)
        participant = room.participants.get(self.user_id) if room else None
        if room and participant and participant.media_session_id == self.media.session_id:
            return room, participant
        return None

    async def handle_published(self, kind: FeedKind, feed_id: str) -> None:
        async with open_unit_of_work(self.runtime) as uow:
            if (own_room := await self.lock_own_room(uow)) is None:
                return
            room, participant = own_room
            if kind is FeedKind.CAMERA:
                participant.camera_feed_id = feed_id
                # A new feed starts unmuted on the media server.
                if participant.is_muted:
                    room.set_muted(participant, True)
            else:
                room.start_screen_share(participant, feed_id)
            room.broadcast_state()

    async def handle_screen_ended(self, feed_id: str) -> None:
        async with open_unit_of_work(self.runtime) as uow:
            if (own_room := await self.lock_own_room(uow)) is None:
                return
            room, participant = own_room
            if participant.screen_feed_id == feed_id:
                room.stop_screen_share(participant)
                room.broadcast_state()

    async def record_heartbeat(self) -> bool:
        """Return False once the person has left, was removed, or joined on another connection."""
        async with open_unit_of_work(self.runtime) as uow:
            user_id = await uow.session.scalar(
                update(Participant)
                .where(
                    Participant.meeting_id == self.meeting_id,
                    Participant.user_id == self.user_id,
                    Participant.media_session_id == self.media.session_id,
                )
                .values(last_seen_at=func.now())
                .returning(Participant.user_id)
            )
        return user_id is not None

    async def run_heartbeat(self) -> None:
        is_connected = self.runtime.socket_server.manager.is_connected
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        try:
            while is_connected(self.socket_id, "/") and await self.record_heartbeat():
                await self.media.send_keepalive()
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        except Exception as error:
            logger.warning("meeting_heartbeat_failed", error_type=type(error).__name__)
        await self.media.close_session()
        await self.send_event(MeetingMediaLost(media_session_id=self.media.session_id))

    async def attach_to_socket(self) -> None:
        task = asyncio.create_task(self.run_heartbeat())
        heartbeat_tasks.add(task)
        task.add_done_callback(heartbeat_tasks.discard)
        socket_session = await self.runtime.socket_server.get_session(self.socket_id)
        socket_session["meeting"] = self


async def find_connection(runtime: Runtime, socket_id: str) -> MeetingConnection | None:
    connection: MeetingConnection | None
    connection = (await runtime.socket_server.get_session(socket_id)).get("meeting")
    return connection
