from deskline.calls.models import Party
from deskline.calls.transaction import CallTransaction


def start_segment(party: Party) -> None:
    """Records the party's bridge under a new name. A call's segments are stored as one file."""
    party.is_recording = True
    party.recording_names = [
        *party.recording_names,
        f"call-{party.id}-{len(party.recording_names)}",
    ]


def split_recording_at_hold(transaction: CallTransaction, party: Party) -> None:
    """A hold empties the bridge, which ends its recording. The new segment begins at the resume."""
    if not (party.is_recording and party.is_hold_in_effect):
        return
    if party.recording_names[-1] in transaction.initial_plan.bridge_ids_by_recording_name:
        start_segment(party)
