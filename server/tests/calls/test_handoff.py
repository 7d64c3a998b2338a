from deskline.calls.media.watchdog import HELD_MEDIA_TIMEOUT_SEC


async def test_new_leg_replaces_the_old_one(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await alice_call.replace_leg()

    assert harness.are_bridged(alice_call, bob_call)


async def test_peers_leg_rejoins_the_bridge_with_the_new_leg(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)
    join_count = bob_call.leg.join_count

    await alice_call.replace_leg()

    assert bob_call.leg.join_count == join_count + 1


async def test_external_channel_stays_in_the_bridge_during_a_handoff(harness, alice):
    call = await alice.start_call("+12025550143")
    channel = await harness.answer_channel("+12025550143")
    join_count = channel.join_count

    await call.replace_leg()

    assert channel.join_count == join_count


async def test_new_leg_of_the_holding_party_stays_on_hold(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)
    await alice_call.send_command("hold")

    await alice_call.replace_leg()

    assert (alice_call.leg.bridge_id, bob_call.leg.sound) == (None, "music")


async def test_new_leg_of_the_held_party_hears_the_music(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)
    await alice_call.send_command("hold")

    await bob_call.replace_leg()

    assert bob_call.leg.sound == "music"


async def test_vanished_phone_fails_the_call_on_both_sides(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    alice_call.leg.is_sending = False
    await harness.advance_time(12)

    for call in (alice_call, bob_call):
        [record] = await call.phone.list_records()
        assert (record["result"], record["endReason"]) == ("failed", "media_timeout")


async def test_handoff_within_10_seconds_keeps_the_call(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)
    alice_call.leg.is_sending = False
    await harness.advance_time(9)

    await alice_call.replace_leg()
    await harness.advance_time(30)

    assert harness.are_bridged(alice_call, bob_call)


async def test_app_can_report_that_its_media_timed_out(alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await alice_call.send_command("hang-up", isMediaTimeout=True)

    assert await bob_call.get_fields("endReason") == "media_timeout"


async def test_held_call_without_audio_lasts_while_the_socket_is_open(harness, factory, alice, bob):
    await factory.open_socket(alice.device)
    call, _ = await alice.connect_call(bob)
    await call.send_command("hold")

    call.leg.is_sending = False
    await harness.advance_time(HELD_MEDIA_TIMEOUT_SEC + 2)

    assert await call.get_fields("state") == "held"


async def test_held_call_survives_a_minute_without_audio_and_socket(harness, alice, bob):
    call, _ = await alice.connect_call(bob)
    await call.send_command("hold")

    call.leg.is_sending = False
    await harness.advance_time(60)

    assert await call.get_fields("state") == "held"


async def test_resume_restarts_the_media_timeout(harness, alice, bob):
    call, _ = await alice.connect_call(bob)
    await call.send_command("hold")
    call.leg.is_sending = False
    await harness.advance_time(60)

    await call.send_command("resume")
    await harness.advance_time(8)

    assert await call.get_fields("state") == "connected"


async def test_held_call_ends_without_audio_and_socket(harness, alice, bob):
    call, _ = await alice.connect_call(bob)
    await call.send_command("hold")

    call.leg.is_sending = False
    await harness.advance_time(HELD_MEDIA_TIMEOUT_SEC + 2)

    assert await call.get_fields("endReason") == "media_timeout"


async def test_another_devices_socket_does_not_keep_a_held_call(harness, factory, alice, bob):
    await factory.open_socket(await factory.create_device(alice.user))
    call, _ = await alice.connect_call(bob)
    await call.send_command("hold")

    call.leg.is_sending = False
    await harness.advance_time(HELD_MEDIA_TIMEOUT_SEC + 2)

    assert await call.get_fields("endReason") == "media_timeout"


async def test_leg_that_the_phone_server_ends_fails_the_call(harness, alice, bob):
    alice_call, bob_call = await alice.connect_call(bob)

    await harness.end_channel(alice_call.leg)

    assert await bob_call.get_fields("endReason") == "failed"
