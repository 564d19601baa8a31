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
    """Closes this process's connections after a gap in its subscription.

    Redis does not keep the events that a subscriber misses. With `socketio.AsyncRedisManager`, an
    app would stay connected and never learn of them. An app that reconnects fetches what it missed.
    """

    name = "redis"

    def __init__(self, redis: Redis, channel: str) -> None:
        super().__init__(channel=channel)
        self.redis = redis

    async def _publish(self, data: object) -> None:
        await self.redis.publish(self.channel, json.dumps(data))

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
                                self.close_connections()
                            # redis-py also subscribes again by itself, without raising.
                            has_gap = True
            except RedisError as error:
                logger.error("redis_subscription_lost", error=type(error).__name__)
                has_gap = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def close_connections(self) -> None:
        """Close the transports, after which each app reconnects with a random delay."""
        for _, engine_socket_id in self.get_participants("/", None):
            self.server.start_background_task(self.server.eio.disconnect, engine_socket_id)
