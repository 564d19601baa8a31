from limits import RateLimitItem
from limits.aio.strategies import FixedWindowRateLimiter
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from rabiang.core.error_handlers import build_error_response
from rabiang.core.errors import CoreErrorCode, RateLimitedError
from rabiang.core.runtime import Runtime


async def consume_rate_limit(runtime: Runtime, limit: RateLimitItem, key: str) -> None:
    limiter = FixedWindowRateLimiter(runtime.adapters.rate_limit_storage)
    if not await limiter.hit(limit, key):
        raise RateLimitedError(CoreErrorCode.RATE_LIMITED, f"limit of {limit} exceeded")


async def reset_rate_limit(runtime: Runtime, limit: RateLimitItem, key: str) -> None:
    await FixedWindowRateLimiter(runtime.adapters.rate_limit_storage).clear(limit, key)


class RateLimitMiddleware:
    """Counts a request for its bearer token, or for its IP address when it needs no token."""

    def __init__(self, app: ASGIApp, runtime: Runtime) -> None:
        self.app = app
        self.counter = runtime.request_counter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        _, _, token = Headers(scope=scope).get("authorization", "").partition(" ")
        try:
            # The sign-in routes check no token, so an invented one must not earn a new count.
            if token and not scope["path"].startswith("/auth/"):
                self.counter.count_token_request(token)
            else:
                self.counter.count_address_request(scope["client"][0] if scope["client"] else "")
        except RateLimitedError as error:
            return await build_error_response(error)(scope, receive, send)
        return await self.app(scope, receive, send)
