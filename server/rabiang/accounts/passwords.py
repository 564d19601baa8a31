import asyncio
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from passlib.context import CryptContext

from rabiang.core.unit_of_work import UnitOfWork

# One thread: a burst of sign-ins takes one core at most, and leaves the rest to other requests.
HASHING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hashing")


@cache
def get_crypt_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores everything after 72 bytes, which is 24 Thai characters.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


async def hash_password(uow: UnitOfWork, password: str) -> str:
    """Call before any write: the transaction ends, so no connection waits on the hashing queue."""
    await uow.session.rollback()
    context = get_crypt_context(uow.runtime.settings.password_hash_rounds)
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASHING_EXECUTOR, context.hash, password)


async def verify_password(uow: UnitOfWork, password: str, password_hash: str | None) -> bool:
    """Ends the transaction like `hash_password`. A null hash fails, and takes as long."""
    await uow.session.rollback()
    context = get_crypt_context(uow.runtime.settings.password_hash_rounds)
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASHING_EXECUTOR, context.verify, password, password_hash)
