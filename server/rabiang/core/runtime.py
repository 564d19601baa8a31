from dataclasses import dataclass

import socketio
from limits.aio.storage import Storage
from sqlalchemy.ext.asyncio import async_sessionmaker

from rabiang.adapters.mail import MailSender
from rabiang.adapters.media import MediaServer
from rabiang.adapters.push import PushSender
from rabiang.adapters.storage import FileStorage
from rabiang.core.clock import Clock
from rabiang.core.database import create_database_engine
from rabiang.core.request_counter import RequestCounter
from rabiang.core.settings import Settings

MAX_SOCKET_PAYLOAD_BYTES = 256 * 1024


@dataclass(frozen=True)
class Adapters:
    """The outside services that an entry point hands in."""

    clock: Clock
    mail_sender: MailSender
    file_storage: FileStorage
    push_sender: PushSender
    media_server: MediaServer
    rate_limit_storage: Storage
    socket_manager: socketio.AsyncManager


class Runtime:
    """The long-lived resources of one API or worker process."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.secret_key = settings.secret_key.get_secret_value()
        self.request_counter = RequestCounter(adapters.clock, settings.requests_per_minute)
        self.engine = create_database_engine(settings.database_url, settings.database_pool_size)
        # The same pool, for one statement without the round trips of BEGIN and COMMIT.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # The handshake carries a bearer token and no cookie, so the origin grants nothing.
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=adapters.socket_manager,
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_SOCKET_PAYLOAD_BYTES,
        )
