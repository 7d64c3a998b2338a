"""Audio as arrays of 16 kHz mono samples between -1 and 1."""

import wave
from pathlib import Path
from typing import BinaryIO

import av
import numpy as np
from numpy.typing import NDArray

Samples = NDArray[np.float32]

SAMPLE_RATE = 16_000
FRAME_DURATION_SEC = 0.02
FRAME_SAMPLE_COUNT = int(SAMPLE_RATE * FRAME_DURATION_SEC)


def create_silence(duration_sec: float = FRAME_DURATION_SEC) -> Samples:
    return np.zeros(round(duration_sec * SAMPLE_RATE), dtype=np.float32)


def create_tone(frequency_hz: float, duration_sec: float = 1, amplitude: float = 0.3) -> Samples:
    times = np.arange(round(duration_sec * SAMPLE_RATE)) / SAMPLE_RATE
    return np.asarray(amplitude * np.sin(2 * np.pi * frequency_hz * times), dtype=np.float32)


def create_resampler() -> av.AudioResampler:
    return av.AudioResampler("flt", "mono", SAMPLE_RATE, frame_size=FRAME_SAMPLE_COUNT)


def get_frame_samples(frame: av.AudioFrame) -> Samples:
    return np.asarray(frame.to_ndarray()[0], dtype=np.float32)


def convert_to_pcm(samples: Samples) -> NDArray[np.int16]:
    return (np.clip(samples, -1, 1) * np.iinfo(np.int16).max).astype(np.int16)


def read_samples(source: Path | BinaryIO) -> Samples:
    resampler = create_resampler()
    with av.open(source, "r") as container:
        frames = [
            resampled_frame
            for frame in [*container.decode(audio=0), None]
            for resampled_frame in resampler.resample(frame)
        ]
    return np.concatenate([create_silence(0), *map(get_frame_samples, frames)])


def write_wav(output_path: Path, samples: Samples) -> None:
    with wave.open(str(output_path), "wb") as wav_file:
        wav_file.setnchannels(1)
        wav_file.setsampwidth(2)
        wav_file.setframerate(SAMPLE_RATE)
        wav_file.writeframes(convert_to_pcm(samples).tobytes())


class SampleReader:
    """Cuts audio into frames."""

    def __init__(self, samples: Samples, *, is_looping: bool = False) -> None:
        self._samples = samples
        self._is_looping = is_looping
        self._index = 0

    @property
    def is_finished(self) -> bool:
        return not self._is_looping and self._index >= len(self._samples)

    def read_frame(self) -> Samples:
        if self._is_looping and self._index >= len(self._samples):
            self._index = 0
        frame = self._samples[self._index : self._index + FRAME_SAMPLE_COUNT]
        self._index += FRAME_SAMPLE_COUNT
        return np.pad(frame, (0, FRAME_SAMPLE_COUNT - len(frame)))
