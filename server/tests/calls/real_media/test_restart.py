from dataclasses import replace

import pytest

from deskline.asterisk.phone_server import AsteriskPhoneServer
from dev.media.sounds import HOLD_MUSIC_BASS_HZ
from tests.support.tones import wait_for_tone

pytestmark = pytest.mark.parametrize("phone_server", ["asterisk"], indirect=True)


@pytest.fixture
def new_gateways(gateways, asterisk_settings):
    """A new process knows nothing of the channels that the previous one created."""
    return replace(gateways, phone_server=AsteriskPhoneServer(asterisk_settings))


async def test_transfer_is_completed_across_a_restart(
    harness, stop_server, new_gateways, alice, bob, carol
):
    alice_call, bob_call = await alice.connect_call(bob)
    consultation = await bob_call.start_consultation("103")
    carol_call = await carol.answer_call()

    async with stop_server(new_gateways):
        await harness.wait_for_two_way_audio(consultation, carol_call)
    await wait_for_tone(alice_call.leg, HOLD_MUSIC_BASS_HZ)
    await bob_call.send_command("consultation/complete")

    await harness.wait_for_two_way_audio(alice_call, carol_call)
