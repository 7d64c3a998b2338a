from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, MappedAsDataclass, mapped_column

from deskline.calls.identity import Identity, IdentityType
from deskline.calls.states import NEXT_STATES, InvalidTransitionError, PartyState
from deskline.calls.types import CallDirection, CallEndReason
from deskline.database import Base


class Party(MappedAsDataclass, Base, kw_only=True, eq=False):
    """One participant of a call: a user, or a channel to or from the company's dialplan.

    The ID of a user's party is the call ID that the app knows.
    """

    __tablename__ = "call_parties"
    __table_args__ = (
        Index("ix_call_parties_live", "user_id", postgresql_where=text("ended_at IS NULL")),
        Index(None, "user_id", "ended_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    version: Mapped[int] = mapped_column(default=0)
    state: Mapped[PartyState]
    direction: Mapped[CallDirection]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), default=None
    )
    # Set if the media goes to an app. It is no foreign key, so that a sign-out cannot hide the leg.
    device_session_id: Mapped[UUID | None] = mapped_column(default=None)
    # The connected party; for a ringing party, its caller.
    peer_id: Mapped[UUID | None] = mapped_column(default=None)

    identity: Mapped[Identity] = mapped_column(IdentityType)
    remote: Mapped[Identity] = mapped_column(IdentityType)
    # The remote party of the call record, which stays when this party is transferred.
    logged_remote: Mapped[Identity] = mapped_column(IdentityType)
    caller_id: Mapped[str | None] = mapped_column(default=None)

    started_at: Mapped[datetime]
    connected_at: Mapped[datetime | None] = mapped_column(default=None)
    ended_at: Mapped[datetime | None] = mapped_column(default=None)
    end_reason: Mapped[CallEndReason | None] = mapped_column(default=None)
    # What is due at this time depends on the state: see deadlines.py.
    deadline_at: Mapped[datetime | None] = mapped_column(default=None)
    # The party has been answered by a person, a queue or voicemail.
    is_established: Mapped[bool] = mapped_column(default=False)

    channel_id: Mapped[str | None] = mapped_column(default=None)
    bridge_id: Mapped[str | None] = mapped_column(default=None)
    # A replacement video leg that waits for the peer's.
    pending_channel_id: Mapped[str | None] = mapped_column(default=None)
    needs_new_leg: Mapped[bool] = mapped_column(default=False)
    # Device session IDs by channel ID. Empty unless the party rings: see prepared_legs.py.
    prepared_legs: Mapped[dict[str, str]] = mapped_column(JSONB, default_factory=dict)

    # The route of a dialing party.
    visited_numbers: Mapped[list[str]] = mapped_column(default_factory=list)
    voicemail_user_id: Mapped[UUID | None] = mapped_column(default=None)
    # The voicemail user rang, and so gets a record of the call without another party.
    has_rung_voicemail_user: Mapped[bool] = mapped_column(default=False)
    is_remote_ringing: Mapped[bool] = mapped_column(default=False)
    has_early_media: Mapped[bool] = mapped_column(default=False)

    # Set while the party waits in this queue or ring group, or rings for it.
    queue_id: Mapped[UUID | None] = mapped_column(default=None)
    queue_name: Mapped[str | None] = mapped_column(default=None)
    park_slot: Mapped[int | None] = mapped_column(default=None)
    waiting_since: Mapped[datetime | None] = mapped_column(default=None)
    # The ID of the greeting's playback, then the name of the voicemail's recording.
    voicemail_step_id: Mapped[str | None] = mapped_column(default=None)

    is_holding: Mapped[bool] = mapped_column(default=False)
    consultation_id: Mapped[UUID | None] = mapped_column(default=None)
    is_consultation: Mapped[bool] = mapped_column(default=False)

    is_video: Mapped[bool] = mapped_column(default=False)
    has_used_video: Mapped[bool] = mapped_column(default=False)
    is_camera_on: Mapped[bool] = mapped_column(default=False)

    is_recording: Mapped[bool] = mapped_column(default=False)
    # The recordings on the phone server that are not stored yet.
    recording_names: Mapped[list[str]] = mapped_column(default_factory=list)

    # Copied from the peer at the end of each transaction.
    is_held_by_peer: Mapped[bool] = mapped_column(default=False)
    is_peer_recording: Mapped[bool] = mapped_column(default=False)
    is_peer_camera_on: Mapped[bool] = mapped_column(default=False)
    is_peer_in_app: Mapped[bool] = mapped_column(default=False)

    @property
    def is_in_app(self) -> bool:
        return self.device_session_id is not None

    @property
    def is_incoming_channel(self) -> bool:
        return self.direction is CallDirection.OUT and not self.is_in_app

    @property
    def is_active(self) -> bool:
        """The party's user hears this call."""
        return self.state not in (PartyState.RINGING, PartyState.ENDED) and not self.is_holding

    @property
    def is_hold_in_effect(self) -> bool:
        return self.is_holding or self.is_held_by_peer

    @property
    def is_queued(self) -> bool:
        return self.state is PartyState.QUEUED

    @property
    def is_on_call(self) -> bool:
        return self.connected_at is not None and self.ended_at is None

    def set_state(self, state: PartyState, *, deadline_at: datetime | None = None) -> None:
        if self.state is PartyState.ENDED or state not in {
            *NEXT_STATES[self.state],
            PartyState.ENDED,
        }:
            raise InvalidTransitionError(f"party {self.id} cannot go from {self.state} to {state}")
        self.state = state
        self.deadline_at = deadline_at
        self.prepared_legs = {}
        if state not in (PartyState.DIALING, PartyState.ENDED):
            self.is_established = True

    def end(self, reason: CallEndReason, ended_at: datetime) -> None:
        self.set_state(PartyState.ENDED)
        self.end_reason = reason
        self.ended_at = ended_at
        self.is_recording = False
