import asyncio

from deskline.gateway_health import GatewayHealth


class TranscriberStub:
    """Returns or raises `result`, once `may_finish` is set."""

    engine_name = "a stub"

    def __init__(self):
        self.result = "Call me back"
        self.call_count = 0
        self.may_finish = asyncio.Event()
        self.may_finish.set()

    async def transcribe_audio(self, wav):
        self.call_count += 1
        await self.may_finish.wait()
        if isinstance(self.result, Exception):
            raise self.result
        return self.result

    async def check_health(self):
        return GatewayHealth("Transcriber", True, f"Uses {self.engine_name}.")
