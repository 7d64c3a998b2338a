"""Converts audio to the one format that the server stores: mono AAC in an MP4 container.

iOS and Android both play and seek it. The index precedes the samples, so playback can start before
the download ends.
"""

from collections.abc import Iterator, Sequence
from pathlib import Path

import av

STORED_AUDIO_MIME = "audio/mp4"
STORED_AUDIO_SUFFIX = ".m4a"
SAMPLE_RATE_HZ = 16_000
BIT_RATE_BPS = 32_000
# Users upload audio, and a playlist format would make FFmpeg open other files or URLs.
READABLE_FORMATS = "mov,matroska,ogg,wav"


def decode_audio(input_path: Path) -> Iterator[av.AudioFrame]:
    """Yields the first audio stream of `input_path` as 16-bit mono frames at `SAMPLE_RATE_HZ`."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)
    with av.open(input_path, options={"format_whitelist": READABLE_FORMATS}) as container:
        for frame in container.decode(audio=0):
            yield from resampler.resample(frame)
    yield from resampler.resample(None)


def encode_audio(input_paths: Sequence[Path], output_path: Path) -> float:
    """Joins `input_paths` into `output_path` and returns the duration in seconds. It blocks."""
    sample_count = 0
    with av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as container:
        stream = container.add_stream("aac", rate=SAMPLE_RATE_HZ, layout="mono")
        stream.cctx.bit_rate = BIT_RATE_BPS
        for input_path in input_paths:
            for frame in decode_audio(input_path):
                frame.pts = sample_count
                sample_count += frame.samples
                container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return sample_count / SAMPLE_RATE_HZ
