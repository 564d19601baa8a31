from limits.aio.storage import RedisStorage
from redis.asyncio import BlockingConnectionPool, Redis

from rabiang.adapters.janus import JanusMediaServer
from rabiang.adapters.mail import SmtpMailSender
from rabiang.adapters.push import SocketPushSender
from rabiang.adapters.s3_storage import S3FileStorage
from rabiang.adapters.socket_manager import RedisSocketManager
from rabiang.adapters.storage import DiskFileStorage, FileStorage
from rabiang.core.clock import SystemClock
from rabiang.core.runtime import Adapters
from rabiang.core.settings import Settings


def create_file_storage(settings: Settings) -> FileStorage:
    if settings.storage_directory and not settings.s3_bucket:
        return DiskFileStorage(settings.storage_directory)
    return S3FileStorage(settings)


def create_production_adapters(settings: Settings) -> Adapters:
    # The default pool raises when all of its connections are in use, and this one waits.
    redis_pool = BlockingConnectionPool.from_url(settings.redis_url)
    socket_manager = RedisSocketManager(Redis(connection_pool=redis_pool), channel="rabiang")
    # Given as a pool, because `limits` parses fewer URL forms than redis-py does.
    rate_limit_storage = RedisStorage(
        "async+redis://",
        implementation="redispy",
        connection_pool=redis_pool,  # type: ignore[arg-type]
    )
    return Adapters(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        file_storage=create_file_storage(settings),
        push_sender=SocketPushSender(socket_manager),
        media_server=JanusMediaServer(settings.janus_url, settings.janus_secret.get_secret_value()),
        rate_limit_storage=rate_limit_storage,
        socket_manager=socket_manager,
    )
