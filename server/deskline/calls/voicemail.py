"""Takes a caller through the greeting and the recording. `deskline.voicemail` stores the result."""

from functools import partial
from uuid import uuid4

from deskline.calls.models import Party
from deskline.calls.states import PartyState
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason
from deskline.directory.models import User
from deskline.voicemail.deposit import MAX_VOICEMAIL_SEC, begin_voicemail
from deskline.voicemail.greeting_audio import get_greeting_url
from deskline.voicemail.greetings import MAX_GREETING_SEC

# The phone server reports the end of each step. The deadline covers a report that gets lost.
DEADLINE_MARGIN_SEC = 5


async def play_greeting(transaction: CallTransaction, caller: Party) -> None:
    assert caller.channel_id
    assert caller.voicemail_user_id
    url = await get_greeting_url(transaction.context, transaction.session, caller.voicemail_user_id)
    deadline_at = transaction.get_deadline(MAX_GREETING_SEC + DEADLINE_MARGIN_SEC)
    caller.set_state(PartyState.GREETING, deadline_at=deadline_at)
    caller.voicemail_step_id = playback_id = str(uuid4())
    transaction.media_actions.append(
        partial(transaction.phone_server.play_audio, caller.channel_id, playback_id, url)
    )


async def finish_voicemail_step(transaction: CallTransaction, caller: Party) -> None:
    """Goes from the greeting to the recording, and from the recording to the end of the call."""
    user = await transaction.session.get(User, caller.voicemail_user_id)
    if user and caller.state is PartyState.GREETING:
        await _record_message(transaction, caller, user)
    else:
        caller.end(CallEndReason.REMOTE_HUNG_UP, transaction.now)


async def _record_message(transaction: CallTransaction, caller: Party, user: User) -> None:
    channel_id, playback_id = caller.channel_id, caller.voicemail_step_id
    assert channel_id
    assert playback_id
    recording_name = await begin_voicemail(
        transaction.context,
        transaction.session,
        user.id,
        caller.identity.number,
        caller.identity.name,
    )
    deadline_at = transaction.get_deadline(MAX_VOICEMAIL_SEC + DEADLINE_MARGIN_SEC)
    caller.set_state(PartyState.VOICEMAIL, deadline_at=deadline_at)
    caller.voicemail_step_id = recording_name

    async def start_recording() -> None:
        await transaction.phone_server.stop_playback(playback_id)
        await transaction.phone_server.record_channel(
            channel_id, recording_name, max_duration_sec=MAX_VOICEMAIL_SEC
        )

    transaction.media_actions.append(start_recording)
