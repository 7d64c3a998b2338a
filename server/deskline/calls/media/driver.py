import asyncio
from collections.abc import Awaitable, Callable, Collection, Sequence
from uuid import UUID

import structlog

from deskline.background_tasks import BackgroundTasks
from deskline.calls.media.plan import ChannelPlan, MediaPlan, Sound
from deskline.phone_server.errors import PhoneResourceNotFoundError
from deskline.phone_server.protocol import PhoneServer
from deskline.phone_server.types import HangUpCause

logger = structlog.get_logger()

MediaAction = Callable[[], Awaitable[None]]


class MediaDriver:
    """Sends commands to the phone server in the background, in commit order for each party."""

    def __init__(self, phone_server: PhoneServer, background_tasks: BackgroundTasks) -> None:
        self._phone_server = phone_server
        self._background_tasks = background_tasks
        self._last_task_by_party_id: dict[UUID, asyncio.Task[object]] = {}
        self._tasks: set[asyncio.Task[object]] = set()
        self.failure_listeners: list[Callable[[], None]] = []

    def apply_change(
        self,
        party_ids: Collection[UUID],
        before: MediaPlan,
        after: MediaPlan,
        actions: Sequence[MediaAction],
    ) -> None:
        """Turns `before` into `after`, then runs `actions`."""
        if before == after and not actions:
            return
        last_tasks = self._last_task_by_party_id
        earlier_tasks = {last_tasks[party_id] for party_id in party_ids if party_id in last_tasks}
        task = self._background_tasks.start_task(
            self._run_change(earlier_tasks, before, after, actions)
        )
        last_tasks.update(dict.fromkeys(party_ids, task))
        self._tasks.add(task)
        task.add_done_callback(lambda _: self._forget_task(task, party_ids))

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    def _forget_task(self, task: asyncio.Task[object], party_ids: Collection[UUID]) -> None:
        self._tasks.remove(task)
        for party_id in party_ids:
            if self._last_task_by_party_id.get(party_id) is task:
                del self._last_task_by_party_id[party_id]

    async def _run_change(
        self,
        earlier_tasks: set[asyncio.Task[object]],
        before: MediaPlan,
        after: MediaPlan,
        actions: Sequence[MediaAction],
    ) -> None:
        if earlier_tasks:
            await asyncio.wait(earlier_tasks)
        phone_server = self._phone_server
        old_recordings = before.bridge_ids_by_recording_name
        new_recordings = after.bridge_ids_by_recording_name
        ended_ids = before.channels.keys() - after.channels.keys()
        # These end first, so that they never hear their replacements. The others end last, so that
        # they delay no audio.
        replaced_ids = {
            channel_id
            for channel_id in ended_ids
            if before.channels[channel_id].bridge_id in after.bridge_ids
        }
        joined_bridge_ids = {
            plan.bridge_id
            for channel_id, plan in after.channels.items()
            if plan.bridge_id != before.get_channel(channel_id).bridge_id
        }
        # A rejoin can leave a bridge empty, which ends its recording. A recorded bridge needs none,
        # since it mixes the audio under timestamps of its own.
        rejoined_bridge_ids = joined_bridge_ids - set(new_recordings.values())
        await self._run_commands(
            *(self._hang_up_channel(channel_id, after) for channel_id in replaced_ids),
            *map(phone_server.create_bridge, after.bridge_ids - before.bridge_ids),
        )
        await self._run_commands(
            *(
                self._update_channel(
                    channel_id,
                    before.get_channel(channel_id),
                    plan,
                    has_new_source=plan.bridge_id in rejoined_bridge_ids,
                )
                for channel_id, plan in after.channels.items()
            ),
            *map(phone_server.stop_recording, old_recordings.keys() - new_recordings.keys()),
        )
        await self._run_commands(
            *(self._hang_up_channel(channel_id, after) for channel_id in ended_ids - replaced_ids),
            *map(phone_server.destroy_bridge, before.bridge_ids - after.bridge_ids),
            *(
                phone_server.record_bridge(new_recordings[name], name)
                for name in new_recordings.keys() - old_recordings.keys()
            ),
        )
        await self._run_commands(*(action() for action in actions))

    async def _hang_up_channel(self, channel_id: str, plan: MediaPlan) -> None:
        cause = plan.hang_up_causes.get(channel_id, HangUpCause.NORMAL)
        await self._phone_server.hang_up_channel(channel_id, cause)

    async def _update_channel(
        self, channel_id: str, old: ChannelPlan, new: ChannelPlan, *, has_new_source: bool
    ) -> None:
        phone_server = self._phone_server
        if new.must_answer and not old.must_answer:
            await phone_server.answer_channel(channel_id)
        if new.bridge_id:
            # Without a new RTP stream, the new source's timestamps break the app's jitter buffer.
            if new.bridge_id != old.bridge_id or (new.is_leg and has_new_source):
                await phone_server.add_to_bridge(new.bridge_id, channel_id)
            return
        if old.bridge_id:
            await phone_server.remove_from_bridge(old.bridge_id, channel_id)
        if new.sound is old.sound:
            return
        if old.sound is Sound.RINGBACK:
            await phone_server.stop_ringback(channel_id)
        elif old.sound is Sound.MUSIC:
            await phone_server.stop_hold_music(channel_id)
        if new.sound is Sound.RINGBACK:
            await phone_server.start_ringback(channel_id)
        elif new.sound is Sound.MUSIC:
            await phone_server.start_hold_music(channel_id)

    async def _run_commands(self, *commands: Awaitable[None]) -> None:
        for result in await asyncio.gather(*commands, return_exceptions=True):
            # A missing channel has just hung up; its `ChannelEnded` event corrects the state.
            if result and not isinstance(result, PhoneResourceNotFoundError):
                logger.error("phone_server_command_failed", exc_info=result)
                for listener in self.failure_listeners:
                    listener()
