from collections import Counter

from rabiang.core.clock import Clock
from rabiang.core.errors import CoreErrorCode, RateLimitedError

# A whole school signs in from one IP address.
ADDRESS_LIMIT_FACTOR = 10


class RequestCounter:
    """The general rate limit. Each process counts in memory, so a request needs no Redis call."""

    def __init__(self, clock: Clock, requests_per_minute: int) -> None:
        self.clock = clock
        self.requests_per_minute = requests_per_minute
        self.minute = 0
        # Keyed by hash, because a client chooses the length of its token.
        self.counts: Counter[int] = Counter()

    def count_token_request(self, token: str) -> None:
        self.count_request(hash(("token", token)), self.requests_per_minute)

    def count_address_request(self, address: str) -> None:
        max_count = self.requests_per_minute * ADDRESS_LIMIT_FACTOR
        self.count_request(hash(("address", address)), max_count)

    def count_request(self, key: int, max_count: int) -> None:
        minute = int(self.clock.get_time().timestamp()) // 60
        if minute != self.minute:
            self.minute = minute
            self.counts.clear()
        self.counts[key] += 1
        if self.counts[key] > max_count:
            raise RateLimitedError(
                CoreErrorCode.RATE_LIMITED, f"limit of {max_count} requests per minute exceeded"
            )
