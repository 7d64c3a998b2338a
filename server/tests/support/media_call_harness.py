from collections import defaultdict
from itertools import count

from dev.media.headless_phone import HeadlessPhone
from dev.media.samples import create_tone
from tests.support.call_harness import CallHarness
from tests.support.tones import wait_for_tone
from tests.support.waiting import wait_until


class MediaCallHarness(CallHarness):
    """A call's `leg` is a `HeadlessPhone` that sends its user's own tone."""

    def __init__(self, app, factory):
        super().__init__(app, factory)
        self._legs = []
        self._tones_hz = defaultdict(count(800, 400).__next__)

    def get_tone_hz(self, call):
        return self._tones_hz[call.phone.user.id]

    async def open_leg(self, call, path, body, *, is_video=False):
        call.leg = leg = HeadlessPhone(create_tone(self.get_tone_hz(call)), is_video=is_video)
        self._legs.append(leg)
        body = {"sdpOffer": await leg.peer.create_offer()} | body
        response = await call.phone.send_request("POST", path, body)
        await leg.peer.accept_answer(response["sdpAnswer"])

    async def wait_for_two_way_audio(self, first_call, second_call):
        await wait_for_tone(first_call.leg, self.get_tone_hz(second_call))
        await wait_for_tone(second_call.leg, self.get_tone_hz(first_call))

    async def hang_up_and_check_for_leaks(self):
        for party in await self.list_live_parties():
            if party.channel_id:
                await self.phone_server.hang_up_channel(party.channel_id)

        async def is_empty():
            return not (
                await self.list_live_parties()
                or await self.phone_server.list_channels()
                or await self.phone_server.list_bridges()
            )

        await wait_until(is_empty, "every party, channel and bridge to end")

    async def close(self):
        for leg in self._legs:
            await leg.close()
