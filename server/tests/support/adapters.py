import secrets

import socketio
from limits.aio.storage import MemoryStorage

from rabiang.adapters.storage import DiskFileStorage
from rabiang.core.runtime import Adapters
from rabiang.core.settings import Settings
from tests.support.media import RecordingMediaServer


class ManualClock:
    def __init__(self, time):
        self.time = time

    def get_time(self):
        return self.time

    def advance(self, duration):
        self.time += duration


class RecordingMailSender:
    def __init__(self):
        self.mails = []

    async def send(self, mail):
        self.mails.append(mail)


class RecordingPushSender:
    reaches_closed_app = False

    def __init__(self):
        self.tokens = set()
        self.pushes = []

    async def register(self, token):
        self.tokens.add(token)

    async def unregister_token(self, token):
        self.tokens.discard(token)

    async def send(self, user_id, payload):
        self.pushes.append((user_id, payload))


def create_test_settings(database_url, storage_directory, **overrides):
    values = {
        "database_url": database_url,
        "database_pool_size": 5,
        "redis_url": "redis://localhost",
        "secret_key": secrets.token_hex(32),
        "public_url": "http://localhost",
        "storage_directory": storage_directory,
        "password_hash_rounds": 4,
        "requests_per_minute": 1_000_000,
        "smtp_host": "localhost",
        "mail_from": "Rabiang <no-reply@example.com>",
    }
    return Settings(**{**values, **overrides})


def create_memory_adapters(settings, clock):
    return Adapters(
        clock=clock,
        mail_sender=RecordingMailSender(),
        file_storage=DiskFileStorage(settings.storage_directory),
        push_sender=RecordingPushSender(),
        media_server=RecordingMediaServer(),
        rate_limit_storage=MemoryStorage(),
        socket_manager=socketio.AsyncManager(),
    )
