from limits import RateLimitItem
from limits.aio.strategies import FixedWindowRateLimiter

from rabiang.core.errors import CoreErrorCode, RateLimitedError
from rabiang.core.runtime import Runtime


async def consume_rate_limit(runtime: Runtime, limit: RateLimitItem, key: str) -> None:
    limiter = FixedWindowRateLimiter(runtime.adapters.rate_limit_storage)
    if not await limiter.hit(limit, key):
        raise RateLimitedError(CoreErrorCode.RATE_LIMITED, f"limit of {limit} exceeded")


async def reset_rate_limit(runtime: Runtime, limit: RateLimitItem, key: str) -> None:
    await FixedWindowRateLimiter(runtime.adapters.rate_limit_storage).clear(limit, key)
