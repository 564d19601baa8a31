"""Socket.IO fan-out between processes, through Redis."""

import asyncio
import json
from collections.abc import AsyncIterator

import structlog
from redis import RedisError
from redis.asyncio import Redis
from socketio.async_pubsub_manager import AsyncPubSubManager

RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


class RedisSocketManager(AsyncPubSubManager):  # type: ignore[misc]
    """Disconnects this process's sockets after a gap in its subscription.

    Redis does not keep the events that a subscriber misses. With `socketio.AsyncRedisManager`, an
    app would stay connected and never learn of them. An app that reconnects fetches what it missed.
    """

    name = "redis"

    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = redis

    async def _publish(self, data: object) -> None:
        try:
            await self.redis.publish(self.channel, json.dumps(data))
        except RedisError as error:
            # This process's sockets already have the event, and the caller may have more to emit.
            logger.error("redis_publish_failed", error=type(error).__name__)

    async def _listen(self) -> AsyncIterator[bytes]:
        has_gap = False
        while True:
            try:
                async with self.redis.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif message["type"] == "subscribe":
                            if has_gap:
                                self.server.start_background_task(self.disconnect_sockets)
                            # redis-py also subscribes again by itself, without raising.
                            has_gap = True
            except RedisError as error:
                logger.error("redis_subscription_lost", error=type(error).__name__)
                has_gap = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def disconnect_sockets(self) -> None:
        """One at a time, so that the apps do not all reconnect at once."""
        for socket_id, _ in list(self.get_participants("/", None)):
            await self.server.disconnect(socket_id, ignore_queue=True)
