from deskline.asterisk.phone_server import AsteriskPhoneServer
from tests.support.phone_server_harness import connect_harness
from tests.support.tones import wait_for_tone
from tests.support.waiting import wait_until


async def test_leg_that_rejoins_its_bridge_gets_a_new_ssrc(asterisk_settings):
    async with connect_harness(AsteriskPhoneServer(asterisk_settings)) as harness:
        listener, speaker = await harness.create_phone(800), await harness.create_phone(1400)
        bridge_id = await harness.create_bridge(listener, speaker)
        await wait_for_tone(listener, speaker.tone_hz)
        earlier_ssrcs = listener.peer.get_received_ssrcs()

        await harness.server.add_to_bridge(bridge_id, listener.channel_id)

        await wait_until(lambda: listener.peer.get_received_ssrcs() - earlier_ssrcs, "a new SSRC")
