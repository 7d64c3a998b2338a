import asyncio
from datetime import timedelta

from sqlalchemy import select, update

from deskline.calls.media.plan import MediaPlan
from deskline.calls.models import Party
from deskline.directory.models import User
from deskline.queues.models import Queue, QueueMember
from tests.support.call_clients import PhoneClient, create_sdp_offer
from tests.support.clock import advance_time_and_run_jobs
from tests.support.phone_server_stub import StubChannel


class CallHarness:
    """Creates phones and queues. Subclasses supply the media."""

    def __init__(self, app, factory):
        self._app = app
        self._factory = factory

    @property
    def context(self):
        return self._app.state.context

    @property
    def phone_server(self):
        return self.context.gateways.phone_server

    async def create_phone(self, user=None, **user_columns):
        return PhoneClient(self, await self._factory.create_device(user, **user_columns))

    async def create_queue(self, agents, **columns):
        """Its agents are online, since each has an open socket."""
        queue = await self._factory.save_row(Queue(**{"name": "Sales", "number": "600"} | columns))
        for agent in agents:
            await self._factory.save_row(QueueMember(queue_id=queue.id, user_id=agent.user.id))
            await self._factory.open_socket(agent.device)
        return queue

    async def update_user(self, phone, **columns):
        async with self.context.database.open_session() as session:
            await session.execute(update(User).where(User.id == phone.user.id).values(**columns))

    async def list_live_parties(self):
        async with self.context.database.open_session() as session:
            return list(await session.scalars(select(Party).where(Party.ended_at.is_(None))))

    async def advance_time(self, seconds):
        await self.wait_until_idle()
        await advance_time_and_run_jobs(self.context, timedelta(seconds=seconds))
        await self.wait_until_idle()

    async def wait_until_idle(self):
        await self.context.background_tasks.wait_until_idle()


class StubCallHarness(CallHarness):
    """Runs on `PhoneServerStub`, where a call's `leg` is its `StubChannel`."""

    async def open_leg(self, call, path, body, *, is_video=False):
        body = {"sdpOffer": create_sdp_offer(is_video=is_video)} | body
        channels = self.phone_server.state.channels
        earlier_ids = set(channels)
        await call.phone.send_request("POST", path, body)
        new_legs = (item for item in channels.values() if item.id not in earlier_ids)
        call.leg = next((channel for channel in new_legs if channel.target is None), None)

    async def receive_external_call(self, dialed_number, caller_number="+12025550143", **fields):
        channel = self.phone_server.receive_call(dialed_number, caller_number, **fields)
        await self.wait_until_idle()
        return channel

    async def answer_channel(self, target):
        channel = self.phone_server.get_dialed_channel(target)
        self.phone_server.answer_remotely(channel)
        await self.wait_until_idle()
        return channel

    async def end_channel(self, channel, *cause):
        self.phone_server.end_channel(channel, *cause)
        await self.wait_until_idle()

    async def finish_greetings(self):
        for playback_id in list(self.phone_server.state.playbacks):
            self.phone_server.finish_playback(playback_id)
        await self.wait_until_idle()

    async def wait_until_idle(self):
        await super().wait_until_idle()
        while self.phone_server.has_unread_events():
            await asyncio.sleep(0)
            await super().wait_until_idle()

    def are_bridged(self, *members):
        """Whether these calls and channels, and no others, share one bridge."""
        channels = [item if isinstance(item, StubChannel) else item.leg for item in members]
        bridge_id = channels[0].bridge_id
        all_channels = self.phone_server.state.channels.values()
        bridged_ids = {channel.id for channel in all_channels if channel.bridge_id == bridge_id}
        return bridge_id is not None and bridged_ids == {channel.id for channel in channels}

    async def check_media_matches_parties(self):
        """Fails if a channel, bridge or recording has leaked, is missing or is misconnected."""
        await self.wait_until_idle()
        plan, state = MediaPlan(), self.phone_server.state
        for party in await self.list_live_parties():
            plan.add_party(party)
        assert {key: channel.bridge_id for key, channel in state.channels.items()} == {
            key: channel.bridge_id for key, channel in plan.channels.items()
        }
        for key, channel in plan.channels.items():
            sound = state.channels[key].sound
            expected_sound = channel.sound and channel.sound.name.lower()
            assert sound == expected_sound or sound in ("playback", "recording")
        assert state.bridge_ids == plan.bridge_ids
        assert plan.bridge_ids_by_recording_name == {
            name: target
            for name, target in state.live_recordings.items()
            if target in state.bridge_ids
        }
