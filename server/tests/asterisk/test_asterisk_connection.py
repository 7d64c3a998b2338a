import asyncio
from contextlib import ExitStack

import pytest
from pydantic import ValidationError

from deskline.asterisk.ari_client import AriClient
from deskline.asterisk.phone_server import AsteriskPhoneServer
from deskline.asterisk.settings import AsteriskSettings
from deskline.phone_server.errors import PhoneServerUnavailableError
from deskline.phone_server.events import ChannelEnded, ConnectionEstablished, ConnectionLost
from deskline.phone_server.types import ChannelInfo
from dev.media.sounds import HOLD_MUSIC_BASS_HZ
from tests.support.asterisk import create_asterisk_config, create_asterisk_settings, run_asterisk
from tests.support.asterisk_fixtures import has_no_channels
from tests.support.phone_server_harness import PhoneServerHarness, connect_harness
from tests.support.programs import require_program
from tests.support.tones import wait_for_tone
from tests.support.waiting import wait_until


def test_settings_refuse_plain_http_to_another_host():
    with pytest.raises(ValidationError, match="must use https"):
        AsteriskSettings(url="http://pbx.example.com:8088", ari_password="a", sip_password="b")


async def test_leg_is_created_over_tls(asterisk_config, asterisk_settings):
    settings = create_asterisk_settings(
        asterisk_config,
        url=f"https://127.0.0.1:{asterisk_config.https_port}",
        ca_file=asterisk_config.certificate_path,
    )

    async with connect_harness(AsteriskPhoneServer(settings)) as harness:
        phone = await harness.create_phone(800)

        assert await harness.server.list_channels() == [ChannelInfo(phone.channel_id, True)]


async def test_untrusted_certificate_leaves_server_disconnected(asterisk_config):
    url = f"https://127.0.0.1:{asterisk_config.https_port}"
    server = AsteriskPhoneServer(create_asterisk_settings(asterisk_config, url=url))

    async with server.connect():
        assert not (await server.get_health()).is_connected


async def test_wrong_ari_password_makes_commands_unavailable(asterisk_config):
    server = AsteriskPhoneServer(create_asterisk_settings(asterisk_config, ari_password="wrong"))

    async with server.connect():
        with pytest.raises(PhoneServerUnavailableError):
            await server.create_bridge("bridge-1")


async def test_wrong_sip_password_refuses_legs(asterisk_config):
    settings = create_asterisk_settings(asterisk_config, sip_password="wrong")

    async with connect_harness(AsteriskPhoneServer(settings)) as harness:
        with pytest.raises(PhoneServerUnavailableError, match="401"):
            await harness.create_phone(800)


async def test_dialplan_lookups_leave_no_channel(asterisk_settings):
    ari_client = AriClient(asterisk_settings)
    async with connect_harness(AsteriskPhoneServer(asterisk_settings)) as harness:
        await asyncio.gather(*(harness.server.has_dialplan_number("999") for _ in range(20)))

        await wait_until(lambda: has_no_channels(ari_client), "the probe channels to end")
    await ari_client.close()


async def test_new_process_controls_leg_of_previous_one(asterisk_settings):
    previous = PhoneServerHarness(AsteriskPhoneServer(asterisk_settings))
    async with previous.server.connect():
        phone = await previous.create_phone(800)

    async with connect_harness(AsteriskPhoneServer(asterisk_settings)) as harness:
        harness.phones.append(phone)
        await harness.server.start_hold_music(phone.channel_id)
        await wait_for_tone(phone, HOLD_MUSIC_BASS_HZ)
        await harness.server.hang_up_channel(phone.channel_id)

        await harness.wait_for_event(ChannelEnded(phone.channel_id))


async def test_new_process_stops_music_that_the_previous_one_started(asterisk_settings):
    previous = PhoneServerHarness(AsteriskPhoneServer(asterisk_settings))
    async with previous.server.connect():
        listener = await previous.create_phone(800)
        await previous.server.start_hold_music(listener.channel_id)
        await wait_for_tone(listener, HOLD_MUSIC_BASS_HZ)

    async with connect_harness(AsteriskPhoneServer(asterisk_settings)) as harness:
        harness.phones.append(listener)
        await harness.create_bridge(listener, await harness.create_phone(1400))

        await wait_for_tone(listener, 1400, without_hz=HOLD_MUSIC_BASS_HZ)


async def test_server_reconnects_after_asterisk_restarts():
    require_program("asterisk")
    with create_asterisk_config() as config, ExitStack() as process_stack:
        await asyncio.to_thread(process_stack.enter_context, run_asterisk(config))
        async with connect_harness(
            AsteriskPhoneServer(create_asterisk_settings(config))
        ) as harness:
            await harness.create_phone(800)

            process_stack.close()
            await asyncio.to_thread(process_stack.enter_context, run_asterisk(config))

            expected_events = [ConnectionEstablished(), ConnectionLost(), ConnectionEstablished()]
            await wait_until(lambda: harness.events == expected_events)
            phone = await harness.create_phone(800)
            assert await harness.server.list_channels() == [ChannelInfo(phone.channel_id, True)]
