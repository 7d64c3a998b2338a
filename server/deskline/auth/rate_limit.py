import math
import time
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from limits import RateLimitItem, RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from deskline.clock import Clock
from deskline.errors import RateLimitedError

ACCOUNT_AND_ADDRESS_LIMIT = RateLimitItemPerMinute(10, 5)
# Higher, so that guesses from one address cannot lock the owner out at another.
ACCOUNT_LIMIT = RateLimitItemPerMinute(100, 60)
# Counts failures only, since a whole office signs in from one address.
ADDRESS_FAILURE_LIMIT = RateLimitItemPerMinute(100, 5)


class RequestLimiter:
    """Limits the HTTP requests and socket events of each device session.

    It does not use `MemoryStorage`, which would start a thread for most requests.
    """

    def __init__(self, limit_per_sec: int, clock: Clock) -> None:
        self._limit_per_sec = limit_per_sec
        self._clock = clock
        self._window_start_sec = 0
        self._request_counts: Counter[UUID] = Counter()

    def count_request(self, device_session_id: UUID) -> None:
        """Call it before using the database, so that a refusal costs no connection."""
        now_sec = int(self._clock.get_time().timestamp())
        if now_sec != self._window_start_sec:
            self._window_start_sec = now_sec
            self._request_counts.clear()
        self._request_counts[device_session_id] += 1
        if self._request_counts[device_session_id] > self._limit_per_sec:
            raise RateLimitedError(
                f"requests of this device exceed the limit of {self._limit_per_sec} per second",
                retry_after_sec=1,
            )


class AttemptLimiter:
    """Limits password attempts by account and by client address."""

    def __init__(self) -> None:
        self._limiter = MovingWindowRateLimiter(MemoryStorage())

    @contextmanager
    def limit_attempt(self, account: str, address: str) -> Iterator[None]:
        """Wraps one password check, which has failed if it raises.

        The attempt counts before the check runs, so concurrent guesses cannot exceed the limit.
        """
        if not self._limiter.test(ADDRESS_FAILURE_LIMIT, "address", address):
            raise self._create_error(ADDRESS_FAILURE_LIMIT, "address", address)
        self._count_attempt(ACCOUNT_AND_ADDRESS_LIMIT, "pair", address, account)
        self._count_attempt(ACCOUNT_LIMIT, "account", account)
        try:
            yield
        except Exception:
            self._limiter.hit(ADDRESS_FAILURE_LIMIT, "address", address)
            raise
        self._limiter.clear(ACCOUNT_AND_ADDRESS_LIMIT, "pair", address, account)
        self._limiter.clear(ACCOUNT_LIMIT, "account", account)

    def _count_attempt(self, limit: RateLimitItem, *key: str) -> None:
        if not self._limiter.hit(limit, *key):
            raise self._create_error(limit, *key)

    def _create_error(self, limit: RateLimitItem, *key: str) -> RateLimitedError:
        reset_time = self._limiter.get_window_stats(limit, *key).reset_time
        return RateLimitedError(
            f"password attempts exceed the limit of {limit}",
            retry_after_sec=max(1, math.ceil(reset_time - time.time())),
        )
