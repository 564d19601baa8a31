import asyncio
import os
import sys
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from typing import TypeVar

from passlib.context import CryptContext

from rabiang.core.errors import CoreErrorCode, RateLimitedError
from rabiang.core.unit_of_work import UnitOfWork

Result = TypeVar("Result")

# A whole class. On an idle core, the last of these is answered within the app's timeout.
MAX_QUEUED_HASH_COUNT = 50
# Below the app's request timeout, so that a busy server hashes nothing for an app that has gone.
HASHING_TIMEOUT_SECONDS = 14
HASHING_NICENESS = 10


def lower_thread_priority() -> None:
    # Only Linux keeps a niceness for each thread.
    if sys.platform == "linux":
        os.nice(HASHING_NICENESS)


class HashingQueue:
    """One thread at low priority, so that a burst of sign-ins gets only the CPU that is spare."""

    def __init__(self) -> None:
        self.executor = ThreadPoolExecutor(1, "password-hashing", lower_thread_priority)
        self.queued_count = 0

    def require_capacity(self) -> None:
        if self.queued_count >= MAX_QUEUED_HASH_COUNT:
            raise RateLimitedError(
                CoreErrorCode.RATE_LIMITED, f"{self.queued_count} passwords are waiting for a hash"
            )

    async def run_job(self, job: Callable[[], Result]) -> Result:
        self.require_capacity()
        self.queued_count += 1
        try:
            async with asyncio.timeout(HASHING_TIMEOUT_SECONDS):
                return await asyncio.get_running_loop().run_in_executor(self.executor, job)
        except TimeoutError as error:
            raise RateLimitedError(
                CoreErrorCode.RATE_LIMITED, f"no hash within {HASHING_TIMEOUT_SECONDS} s"
            ) from error
        finally:
            self.queued_count -= 1


hashing_queue = HashingQueue()


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores everything after 72 bytes, which is 24 Thai characters.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


async def hash_password(uow: UnitOfWork, password: str) -> str:
    """Call before any write: the transaction ends, so no connection waits on the hashing queue."""
    await uow.session.rollback()
    context = get_crypt_context(uow.runtime.settings.password_hash_rounds)
    return await hashing_queue.run_job(lambda: context.hash(password))


async def verify_password(uow: UnitOfWork, password: str, password_hash: str | None) -> bool:
    """Ends the transaction like `hash_password`. A null hash fails, and takes as long."""
    await uow.session.rollback()
    context = get_crypt_context(uow.runtime.settings.password_hash_rounds)
    return await hashing_queue.run_job(lambda: context.verify(password, password_hash))
