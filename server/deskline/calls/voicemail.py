"""Takes a caller through the greeting and the recording. `deskline.voicemail` stores the result."""

from deskline.calls.models import Party
from deskline.calls.transaction import CallTransaction
from deskline.calls.types import CallEndReason


async def play_greeting(transaction: CallTransaction, caller: Party) -> None:
    caller.end(CallEndReason.NO_ANSWER, transaction.now)


async def finish_voicemail_step(transaction: CallTransaction, caller: Party) -> None:
    caller.end(CallEndReason.NO_ANSWER, transaction.now)
