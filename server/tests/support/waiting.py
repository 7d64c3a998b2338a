import asyncio

CONDITION_TIMEOUT_SEC = 20


async def wait_until(get_result, description="the condition"):
    """Polls `get_result`, which may be a coroutine function, and returns its first true result."""
    try:
        async with asyncio.timeout(CONDITION_TIMEOUT_SEC):
            while True:
                result = get_result()
                if result := await result if asyncio.iscoroutine(result) else result:
                    return result
                await asyncio.sleep(0.02)
    except TimeoutError:
        raise AssertionError(f"timed out waiting for {description}") from None
