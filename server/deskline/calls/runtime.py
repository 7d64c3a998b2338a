import asyncio
from collections.abc import Callable

from deskline.background_tasks import BackgroundTasks
from deskline.calls.media.driver import MediaDriver
from deskline.calls.models import Party
from deskline.phone_server.protocol import PhoneServer


class CallRuntime:
    """The little that call control keeps in memory. A restart loses nothing that matters."""

    def __init__(self, phone_server: PhoneServer, background_tasks: BackgroundTasks) -> None:
        # Transfers, queues and the one-call-per-user rule span many rows. One server process runs
        # at a time, so one lock orders all of them without a deadlock.
        self.transaction_lock = asyncio.Lock()
        self.recording_lock = asyncio.Lock()
        self.media = MediaDriver(phone_server, background_tasks)
        # New channels that no party refers to yet, which reconciliation must not hang up.
        self.unassigned_channel_ids: set[str] = set()
        # Called after a commit with the parties whose state or deadline it changed.
        self.change_listeners: list[Callable[[list[Party]], None]] = []

    def notify_listeners(self, changed_parties: list[Party]) -> None:
        for listener in self.change_listeners:
            listener(changed_parties)

    def notify_queues_changed(self) -> None:
        """Call it after committing a change to a queue or its members."""
        self.notify_listeners([])
