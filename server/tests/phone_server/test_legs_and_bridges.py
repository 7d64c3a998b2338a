import pytest

from deskline.phone_server.errors import InvalidSdpOfferError, PhoneResourceNotFoundError
from deskline.phone_server.events import ChannelEnded, ConnectionEstablished
from deskline.phone_server.types import BridgeInfo, ChannelInfo
from dev.media.sounds import HOLD_MUSIC_BASS_HZ, RINGBACK_HZ
from tests.support.tones import wait_for_packets, wait_for_tone, wait_for_tone_to_end
from tests.support.waiting import wait_until


async def test_connect_publishes_connection_established(harness):
    await harness.wait_for_event(ConnectionEstablished())


async def test_get_health_reports_connection_and_opus(server):
    health = await server.get_health()

    assert health.is_connected
    assert health.has_opus_codec


async def test_bridged_legs_hear_each_other_and_not_themselves(harness, alice, bob):
    await harness.create_bridge(alice, bob)

    await wait_for_tone(alice, bob.tone_hz, without_hz=alice.tone_hz)
    await wait_for_tone(bob, alice.tone_hz, without_hz=bob.tone_hz)


async def test_bridged_video_legs_receive_frames(harness):
    phones = [await harness.create_phone(tone_hz, is_video=True) for tone_hz in (800, 1400)]

    await harness.create_bridge(*phones)

    await wait_until(lambda: all(phone.received_video_frame_count for phone in phones))


async def test_create_leg_rejects_malformed_offer_and_creates_no_channel(server):
    with pytest.raises(InvalidSdpOfferError):
        await server.create_leg("leg-1", "v=0\r\nhello")

    assert await server.list_channels() == []


async def test_lists_show_channels_and_bridges_by_their_chosen_ids(harness, server, alice):
    bridge_id = await harness.create_bridge(alice)

    async def is_bridge_listed():
        return await server.list_bridges() == [BridgeInfo(bridge_id, frozenset({alice.channel_id}))]

    await wait_until(is_bridge_listed)
    assert await server.list_channels() == [ChannelInfo(alice.channel_id, is_answered=True)]


async def test_create_bridge_twice_keeps_its_members(harness, server, alice, bob):
    bridge_id = await harness.create_bridge(alice)

    await server.create_bridge(bridge_id)
    await server.add_to_bridge(bridge_id, bob.channel_id)

    await wait_for_tone(bob, alice.tone_hz)


async def test_add_to_bridge_moves_channel_out_of_its_bridge(harness, server, alice, bob):
    carol = await harness.create_phone(2000)
    await harness.create_bridge(alice, bob)
    await wait_for_tone(alice, bob.tone_hz)

    await harness.create_bridge(carol, alice)

    await wait_for_tone(alice, carol.tone_hz, without_hz=bob.tone_hz)


async def test_held_leg_hears_music_until_it_rejoins(harness, server, alice, bob):
    bridge_id = await harness.create_bridge(alice, bob)

    await server.remove_from_bridge(bridge_id, alice.channel_id)
    await server.start_hold_music(alice.channel_id)
    await wait_for_tone(alice, HOLD_MUSIC_BASS_HZ, without_hz=bob.tone_hz)
    await server.add_to_bridge(bridge_id, alice.channel_id)

    await wait_for_tone(alice, bob.tone_hz, without_hz=HOLD_MUSIC_BASS_HZ)


async def test_stop_hold_music_silences_the_leg(server, alice):
    await server.start_hold_music(alice.channel_id)
    await wait_for_tone(alice, HOLD_MUSIC_BASS_HZ)

    await server.stop_hold_music(alice.channel_id)

    await wait_for_tone_to_end(alice, HOLD_MUSIC_BASS_HZ)


async def test_start_ringback_plays_tone_to_leg(server, alice):
    await server.start_ringback(alice.channel_id)

    await wait_for_tone(alice, RINGBACK_HZ[0])


async def test_destroy_bridge_keeps_its_channels(harness, server, alice):
    bridge_id = await harness.create_bridge(alice)

    await server.destroy_bridge(bridge_id)
    await server.start_hold_music(alice.channel_id)

    await wait_for_tone(alice, HOLD_MUSIC_BASS_HZ)
    assert await server.list_bridges() == []


async def test_received_packet_count_rises_while_phone_sends(server, alice):
    initial_count = await server.get_received_packet_count(alice.channel_id)

    await wait_for_packets(server, alice.channel_id, 5)

    assert await server.get_received_packet_count(alice.channel_id) >= initial_count + 5


async def test_hang_up_channel_publishes_channel_ended(harness, server, alice):
    await server.hang_up_channel(alice.channel_id)

    await harness.wait_for_event(ChannelEnded(alice.channel_id))
    assert await server.list_channels() == []


@pytest.mark.parametrize(
    ("method_name", "argument_count"),
    [
        ("hang_up_channel", 1),
        ("stop_ringback", 1),
        ("stop_hold_music", 1),
        ("stop_playback", 1),
        ("stop_recording", 1),
        ("delete_recording", 1),
        ("destroy_bridge", 1),
        ("remove_from_bridge", 2),
    ],
)
async def test_removal_of_missing_target_succeeds(server, method_name, argument_count):
    assert await getattr(server, method_name)(*["missing"] * argument_count) is None


async def test_add_to_missing_bridge_raises_not_found(server, alice):
    with pytest.raises(PhoneResourceNotFoundError):
        await server.add_to_bridge("missing", alice.channel_id)


async def test_command_on_missing_channel_raises_not_found(server):
    with pytest.raises(PhoneResourceNotFoundError):
        await server.start_hold_music("missing")
