from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from deskline.calls.media.driver import MediaAction
from deskline.calls.media.plan import ChannelPlan, MediaPlan
from deskline.calls.models import Party
from deskline.calls.schemas import Call
from deskline.calls.states import PartyState
from deskline.calls.views import describe_call
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.realtime.events import ServerEvent


@dataclass(frozen=True)
class PartySnapshot:
    state: PartyState
    deadline_at: datetime | None
    is_on_call: bool
    call: Call


class CallTransaction:
    """One change of the call state. It notes how each party was when it was first loaded."""

    def __init__(self, context: AppContext, session: DatabaseSession) -> None:
        self.context = context
        self.session = session
        self.phone_server = context.gateways.phone_server
        self.now = context.clock.get_time()
        self.parties: dict[UUID, Party] = {}
        # A party that this transaction created has no snapshot.
        self.snapshots: dict[UUID, PartySnapshot] = {}
        self.initial_plan = MediaPlan()
        self.media_actions: list[MediaAction] = []
        self.dial_actions: dict[str, MediaAction] = {}

    def add_party(self, party: Party) -> Party:
        self.session.add(party)
        self.parties[party.id] = party
        # The channel exists already, and must be hung up even if the party ends at once.
        if party.channel_id:
            self.initial_plan.channels[party.channel_id] = ChannelPlan()
        return party

    async def get_party(self, party_id: UUID | None) -> Party | None:
        """Finds an ended party too."""
        if party_id is None:
            return None
        # Every changed party is in `self.parties`, so the query needs no flush.
        with self.session.no_autoflush:
            party = self.parties.get(party_id) or await self.session.get(Party, party_id)
        return party and self._track_party(party)

    async def get_peer(self, party: Party) -> Party:
        """Returns the peer of a connected party, or the caller of a ringing one."""
        peer = await self.get_party(party.peer_id)
        if peer is None:
            raise LookupError(f"party {party.id} in state {party.state} has no peer")
        return peer

    async def find_parties(self, *criteria: ColumnElement[bool]) -> list[Party]:
        """Returns the matching parties that have not ended, oldest first."""
        parties = await self.session.scalars(
            select(Party).where(Party.ended_at.is_(None), *criteria).order_by(Party.started_at)
        )
        return [self._track_party(party) for party in parties]

    async def find_party(self, *criteria: ColumnElement[bool]) -> Party | None:
        return next(iter(await self.find_parties(*criteria)), None)

    async def find_offers(self, caller: Party) -> list[Party]:
        """Returns the parties that ring for `caller`."""
        return await self.find_parties(
            Party.peer_id == caller.id, Party.state == PartyState.RINGING
        )

    def list_changed_parties(self) -> list[Party]:
        """Returns the parties that are new, or whose state or deadline has changed."""
        return [
            party
            for party in self.parties.values()
            if (snapshot := self.snapshots.get(party.id)) is None
            or (snapshot.state, snapshot.deadline_at) != (party.state, party.deadline_at)
        ]

    def get_initial_state(self, party: Party) -> PartyState | None:
        snapshot = self.snapshots.get(party.id)
        return snapshot.state if snapshot else None

    def get_deadline(self, timeout_sec: float) -> datetime:
        return self.now + timedelta(seconds=timeout_sec)

    def send_event(self, user_id: UUID, event: ServerEvent) -> None:
        self.session.run_after_commit(self.context.hub.send_to_user, user_id, event)

    def _track_party(self, party: Party) -> Party:
        if party.id not in self.parties:
            self.parties[party.id] = party
            self.snapshots[party.id] = PartySnapshot(
                party.state, party.deadline_at, party.is_on_call, describe_call(party)
            )
            self.initial_plan.add_party(party)
        return party
