from functools import cache
from pathlib import Path

import numpy as np

from dev.media.samples import Samples, create_silence, create_tone, read_samples

SPEECH_DIRECTORY = Path(__file__).parent / "speech"

BEEP_HZ = 3200
RINGBACK_HZ = (440, 480)
# The melody stays below the tones by which tests tell parties apart, over one steady note.
HOLD_MUSIC_BASS_HZ = 196
HOLD_MUSIC_MELODY_HZ = (294, 330, 392, 330, 294, 262, 294, 392)


@cache
def create_beep() -> Samples:
    return create_tone(BEEP_HZ, 0.4, amplitude=0.1)


@cache
def create_ringback() -> Samples:
    low_tone, high_tone = (create_tone(frequency_hz, 2, 0.1) for frequency_hz in RINGBACK_HZ)
    return np.concatenate([low_tone + high_tone, create_silence(4)])


@cache
def create_hold_music() -> Samples:
    notes = [create_tone(frequency_hz, 0.5, 0.15) for frequency_hz in HOLD_MUSIC_MELODY_HZ]
    melody = np.concatenate([note * np.hanning(len(note)).astype(np.float32) for note in notes])
    return melody + create_tone(HOLD_MUSIC_BASS_HZ, len(notes) * 0.5, 0.08)


@cache
def load_speech(name: str) -> Samples:
    """Loads a recording that eSpeak NG synthesized, followed by a pause."""
    return np.concatenate([read_samples(SPEECH_DIRECTORY / f"{name}.opus"), create_silence(3)])
