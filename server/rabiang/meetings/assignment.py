"""Which media server instance holds a meeting."""

from collections import Counter

import structlog
from sqlalchemy import func, select

from rabiang.adapters.media import MediaListener, MediaRoom, MediaServerError, MediaSession
from rabiang.meetings.models import IS_LIVE, Meeting, Participant
from rabiang.meetings.room import Room

# Invitees count before they join, so that lessons that start together are spread.
COUNT_INVITEES_BY_INSTANCE = (
    select(Meeting.media_url, func.count())
    .join(Participant, Participant.meeting_id == Meeting.id)
    .where(IS_LIVE)
    .group_by(Meeting.media_url)
)

logger = structlog.get_logger()


async def try_open_session(room: Room, url: str, listener: MediaListener) -> MediaSession | None:
    try:
        return await room.media_server.open_session(
            MediaRoom(url, room.meeting.room_name), listener
        )
    except MediaServerError as error:
        logger.warning("media_instance_failed", instance_url=url, code=error.code)
        return None


async def open_media_session(room: Room, listener: MediaListener) -> MediaSession:
    """Use the meeting's instance while it answers, and otherwise the least loaded that does."""
    assigned_url = room.meeting.media_url
    if assigned_url and (session := await try_open_session(room, assigned_url, listener)):
        return session
    rows = await room.uow.session.execute(COUNT_INVITEES_BY_INSTANCE)
    invitee_counts = Counter(dict(rows.all()))
    other_urls = [url for url in room.media_server.instance_urls if url != assigned_url]
    for url in sorted(other_urls, key=lambda url: invitee_counts[url]):
        if session := await try_open_session(room, url, listener):
            room.set_media_url(url)
            return session
    raise MediaServerError("no instance in JANUS_URL opened a session")
