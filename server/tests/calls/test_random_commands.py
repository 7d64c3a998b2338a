"""Sends seeded random commands and events, some of them at once, and checks the invariants."""

import asyncio
from collections import Counter
from contextlib import suppress
from random import Random

import pytest
from sqlalchemy import select

from deskline.calls.history.models import CallRecordRow
from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.phone_server.events import ConnectionEstablished
from deskline.phone_server.types import HangUpCause
from tests.support.call_clients import ApiCallError, CallClient

STEP_COUNT = 150
EXTENSIONS = ["101", "102", "103", "104", "105"]
TARGETS = [*EXTENSIONS, *EXTENSIONS, "600", "601", "701", "701", "702", "+12025550150"]


class RandomCommands:
    def __init__(self, harness, phones, seed):
        self.harness = harness
        self.phones = phones
        self.random = Random(seed)

    def choose_command(self, parties):
        """Returns a coroutine. Choosing apart from running keeps the sequence reproducible."""
        app_parties = [party for party in parties if party.is_in_app or party.state == "ringing"]
        party = self.random.choice([party for party in app_parties if party.user_id] or [None])
        roll = self.random.random()
        if party is None or roll < 0.15:
            return self.random.choice(self.phones).start_call(
                self.random.choice(TARGETS), isVideo=self.random.random() < 0.3
            )
        if roll < 0.3:
            return self._choose_event()
        phones = [phone for phone in self.phones if phone.user.id == party.user_id]
        call = CallClient(self.random.choice(phones), party.id)
        if party.state is PartyState.RINGING and roll < 0.9:
            return self._choose_answer(call, party)
        if party.consultation_id and roll < 0.7:
            return call.send_command("consultation/complete")
        return self._choose_call_command(call)

    def _choose_answer(self, call, party):
        if party.prepared_legs and self.random.random() < 0.7:
            leg_id = next(iter(party.prepared_legs))
            return call.send_command("prepared-leg/answer", legId=leg_id)
        return self.random.choice([call.answer, call.prepare_leg])()

    def _choose_call_command(self, call):
        target, flag = self.random.choice(TARGETS), self.random.random() < 0.7
        commands = [
            call.hang_up,
            *[lambda: call.start_consultation(target)] * 3,
            *[lambda: call.replace_leg(is_video=flag)] * 2,
            lambda: call.send_command("decline", isBusy=flag),
            lambda: call.send_command("transfer", target=target),
            lambda: call.send_command("recording", isRecording=flag),
            lambda: call.send_command("video", isCameraOn=flag),
            lambda: call.send_command("hold"),
            lambda: call.send_command("resume"),
            lambda: call.send_command("park"),
            lambda: call.send_command("consultation/cancel"),
        ]
        return self.random.choice(commands)()

    async def _choose_event(self):
        harness, random = self.harness, self.random
        stub = harness.phone_server
        channels = [
            item for item in stub.state.channels.values() if item.target or "incoming" in item.id
        ]
        channel = random.choice(channels or [None])
        match random.randrange(7):
            case 0:
                stub.receive_call(
                    random.choice(TARGETS), None, endpoint_name=random.choice(["desk", None])
                )
            case 1 | 2 if channel and channel.target:
                stub.answer_remotely(channel)
            case 3 if channel:
                stub.end_channel(channel, random.choice([HangUpCause.NORMAL, HangUpCause.BUSY]))
            case 4:
                await harness.finish_greetings()
            case 5:
                stub.publish(ConnectionEstablished())
            case _:
                await harness.update_user(
                    random.choice(self.phones),
                    manual_status=random.choice(["available"] * 4 + ["busy", "dnd"]),
                    forwarding_mode=random.choice(["off", "off", "always", "busy", "no_answer"]),
                    forwarding_target=random.choice(TARGETS),
                )


async def run_command(command):
    with suppress(ApiCallError):
        await command


def check_parties(parties):
    parties_by_id = {party.id: party for party in parties}
    active_counts = Counter(
        party.user_id for party in parties if party.is_in_app and party.is_active
    )
    assert set(active_counts.values()) <= {1}
    slots = [party.park_slot for party in parties if party.state is PartyState.PARKED]
    assert len(slots) == len(set(slots))
    caller_ids = {party.peer_id for party in parties if party.state is PartyState.RINGING}
    assert all(parties_by_id[caller_id].state in ("dialing", "queued") for caller_id in caller_ids)
    for party in parties:
        if party.state is PartyState.CONNECTED:
            peer = parties_by_id[party.peer_id]
            assert (peer.state, peer.peer_id, peer.bridge_id) == (
                "connected",
                party.id,
                party.bridge_id,
            )
            assert party.user_id is None or party.user_id != peer.user_id
        else:
            assert party.deadline_at or party.id in caller_ids, f"a {party.state} party is stuck"


async def check_records(harness):
    async with harness.context.database.open_session() as session:
        parties = list(await session.scalars(select(Party).where(Party.user_id.is_not(None))))
        record_ids = set(await session.scalars(select(CallRecordRow.id)))
    unlogged_reasons = ("answered_elsewhere", "forwarded")
    assert record_ids == {party.id for party in parties if party.end_reason not in unlogged_reasons}
    assert [party for party in parties if party.end_reason == "failed"] == []


@pytest.mark.parametrize("seed", range(3))
async def test_random_commands_keep_the_invariants(harness, factory, seed):
    await factory.update_company(recording_allowed=True, video_enabled=True, last_park_slot=702)
    phones = [await harness.create_phone(extension=extension) for extension in EXTENSIONS]
    await harness.update_user(phones[0], desk_phone="desk")
    await harness.create_queue(phones[:2], max_wait_sec=40, overflow_target="601")
    await harness.create_queue(phones[1:4], number="601", kind="ring_group", overflow_target="105")
    commands = RandomCommands(harness, [*phones, await harness.create_phone(phones[1].user)], seed)

    parties = []
    for _ in range(STEP_COUNT):
        batch = [commands.choose_command(parties) for _ in range(commands.random.choice([1, 1, 3]))]
        await asyncio.gather(*map(run_command, batch))
        await harness.advance_time(commands.random.choice([0.1] * 8 + [3, 16]))
        check_parties(parties := await harness.list_live_parties())
        await harness.check_media_matches_parties()

    for party in parties:
        for phone in commands.phones:
            if phone.user.id == party.user_id and party.is_in_app:
                await CallClient(phone, party.id).hang_up()
    while channels := harness.phone_server.state.channels:
        await harness.end_channel(next(iter(channels.values())))
    assert await harness.list_live_parties() == []
    await check_records(harness)
