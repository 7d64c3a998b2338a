"""Works on 16-bit mono PCM at `SAMPLE_RATE_HZ`. The plain functions block."""

import asyncio
import io
import wave
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from deskline.audio import (
    SAMPLE_RATE_HZ,
    STORED_AUDIO_MIME,
    STORED_AUDIO_SUFFIX,
    decode_audio,
    encode_audio,
)
from deskline.database import DatabaseSession
from deskline.files.models import FilePurpose
from deskline.files.service import FileService

SAMPLE_BYTES = 2
BYTES_PER_SEC = SAMPLE_RATE_HZ * SAMPLE_BYTES

WINDOW_SAMPLE_COUNT = SAMPLE_RATE_HZ // 50
# About -36 dBFS: above line noise, and well below quiet speech.
SOUND_PEAK_THRESHOLD = 500
# 0.3 s, which is longer than the click of a handset.
MIN_SOUND_WINDOW_COUNT = 15


def read_pcm(input_path: Path, max_duration_sec: int | None = None) -> bytes:
    """Stops decoding as soon as the audio exceeds `max_duration_sec`."""
    pcm = bytearray()
    for frame in decode_audio(input_path):
        pcm += bytes(frame.planes[0])[: frame.samples * SAMPLE_BYTES]
        if max_duration_sec and len(pcm) > max_duration_sec * BYTES_PER_SEC:
            break
    return bytes(pcm)


def get_duration_sec(pcm: bytes) -> int:
    return max(1, round(len(pcm) / BYTES_PER_SEC))


def has_sound(pcm: bytes) -> bool:
    samples = memoryview(pcm).cast("h")
    sound_window_count = 0
    for index in range(0, len(samples), WINDOW_SAMPLE_COUNT):
        if max(samples[index : index + WINDOW_SAMPLE_COUNT]) > SOUND_PEAK_THRESHOLD:
            sound_window_count += 1
            if sound_window_count == MIN_SOUND_WINDOW_COUNT:
                return True
    return False


def create_wav(pcm: bytes) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as wav_file:
        wav_file.setnchannels(1)
        wav_file.setsampwidth(SAMPLE_BYTES)
        wav_file.setframerate(SAMPLE_RATE_HZ)
        wav_file.writeframes(pcm)
    return buffer.getvalue()


def encode_pcm(pcm: bytes) -> bytes:
    """Returns a file in the stored format."""
    with TemporaryDirectory() as directory:
        wav_path, output_path = Path(directory, "input.wav"), Path(directory, "output")
        wav_path.write_bytes(create_wav(pcm))
        encode_audio([wav_path], output_path)
        return output_path.read_bytes()


async def store_pcm(
    files: FileService, session: DatabaseSession, pcm: bytes, purpose: FilePurpose, owner_id: UUID
) -> str:
    """Returns the key of the stored file."""
    file = await files.store_file(
        session,
        await asyncio.to_thread(encode_pcm, pcm),
        purpose=purpose,
        owner_id=owner_id,
        name=f"{purpose}{STORED_AUDIO_SUFFIX}",
        mime=STORED_AUDIO_MIME,
    )
    return file.key
