from deskline.calls.models import Party


def start_segment(party: Party) -> None:
    """Records the party's bridge under a new name. A call's segments are stored as one file."""
    party.is_recording = True
    party.recording_names = [
        *party.recording_names,
        f"call-{party.id}-{len(party.recording_names)}",
    ]
