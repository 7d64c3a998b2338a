import pytest

from deskline.auth.rate_limit import AttemptLimiter
from deskline.errors import RateLimitedError


def fail_attempt(limiter, account, address):
    with pytest.raises(KeyError), limiter.limit_attempt(account, address):
        raise KeyError


def is_attempt_allowed(limiter, account, address):
    try:
        with limiter.limit_attempt(account, address):
            return True
    except RateLimitedError:
        return False


def test_failures_at_one_address_do_not_block_another():
    limiter = AttemptLimiter()
    for _ in range(10):
        fail_attempt(limiter, "ana", "192.0.2.1")

    assert is_attempt_allowed(limiter, "ana", "192.0.2.2")


def test_failures_from_many_addresses_block_account():
    limiter = AttemptLimiter()
    for index in range(100):
        fail_attempt(limiter, "ana", f"192.0.2.{index}")

    assert not is_attempt_allowed(limiter, "ana", "192.0.2.200")


def test_failures_on_many_accounts_block_address():
    limiter = AttemptLimiter()
    for index in range(100):
        fail_attempt(limiter, f"user{index}", "192.0.2.1")

    assert not is_attempt_allowed(limiter, "ana", "192.0.2.1")


def test_successful_attempts_are_not_limited():
    limiter = AttemptLimiter()

    assert all(is_attempt_allowed(limiter, "ana", "192.0.2.1") for _ in range(200))
