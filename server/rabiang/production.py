import socketio
from limits.aio.storage import RedisStorage
from redis.asyncio import ConnectionPool

from rabiang.adapters.janus import JanusMediaServer
from rabiang.adapters.mail import SmtpMailSender
from rabiang.adapters.push import SocketPushSender
from rabiang.adapters.storage import DiskFileStorage
from rabiang.core.clock import SystemClock
from rabiang.core.runtime import Adapters
from rabiang.core.settings import Settings


def create_production_adapters(settings: Settings) -> Adapters:
    socket_manager = socketio.AsyncRedisManager(settings.redis_url, channel="rabiang")
    # Given as a pool, because `limits` parses fewer URL forms than redis-py does.
    rate_limit_storage = RedisStorage(
        "async+redis://",
        implementation="redispy",
        connection_pool=ConnectionPool.from_url(settings.redis_url),  # type: ignore[arg-type]
    )
    return Adapters(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        file_storage=DiskFileStorage(settings.storage_directory),
        push_sender=SocketPushSender(socket_manager),
        media_server=JanusMediaServer(settings.janus_url, settings.janus_secret.get_secret_value()),
        rate_limit_storage=rate_limit_storage,
        socket_manager=socket_manager,
    )
