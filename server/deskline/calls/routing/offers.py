"""Creates the parties that ring for a caller."""

from functools import partial
from uuid import uuid4

from deskline.calls.identity import Identity
from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallDirection
from deskline.directory.models import User
from deskline.phone_server.types import CallerId

# Long enough for the far end's own voicemail to answer.
DIALPLAN_RING_TIMEOUT_SEC = 120
# A user who has this many calls, ringing ones included, is not offered another.
MAX_CALLS_TO_RING = 2


def ring_user(
    transaction: CallTransaction, caller: Party, user: User, timeout_sec: float, *, is_on_call: bool
) -> Party:
    """Rings the user's apps, and the desk phone of a user who is not on a call."""
    offer = add_offer(transaction, caller, Identity.from_user(user), timeout_sec)
    caller.is_remote_ringing = True
    if user.desk_phone and not is_on_call:
        offer.channel_id = channel_id = str(uuid4())
        transaction.dial_actions[channel_id] = partial(
            transaction.phone_server.dial_desk_phone,
            channel_id,
            user.desk_phone,
            caller_id=CallerId(caller.identity.number, caller.identity.name or ""),
        )
    return offer


def ring_number(
    transaction: CallTransaction, caller: Party, number: str, caller_id: CallerId
) -> None:
    """Dials into the caller's bridge, so that the caller hears ringback and announcements."""
    offer = add_offer(transaction, caller, Identity(number=number), DIALPLAN_RING_TIMEOUT_SEC)
    offer.channel_id = channel_id = str(uuid4())
    offer.bridge_id = caller.bridge_id
    caller.has_early_media = True
    transaction.dial_actions[channel_id] = partial(
        transaction.phone_server.dial_number,
        channel_id,
        number,
        caller_id=caller_id,
        bridge_id=caller.bridge_id,
    )


def add_offer(
    transaction: CallTransaction, caller: Party, callee: Identity, timeout_sec: float
) -> Party:
    return transaction.add_party(
        Party(
            state=PartyState.RINGING,
            direction=CallDirection.IN,
            user_id=callee.user_id,
            peer_id=caller.id,
            identity=callee,
            remote=caller.identity,
            logged_remote=caller.identity,
            started_at=transaction.now,
            deadline_at=transaction.get_deadline(timeout_sec),
            is_video=caller.is_video,
        )
    )
