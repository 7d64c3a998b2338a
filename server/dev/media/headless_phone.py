import asyncio
from collections import deque

import av
import numpy as np
from av.video.frame import PictureType

from dev.media.frame_clock import iterate_ticks
from dev.media.media_peer import MediaPeer
from dev.media.samples import FRAME_DURATION_SEC, SampleReader, Samples

RECENT_FRAME_COUNT = 10
AUDIO_FRAMES_PER_VIDEO_FRAME = 5
AUDIO_FRAMES_PER_KEYFRAME = 50
VIDEO_SHAPE = (320, 240, 3)


class HeadlessPhone:
    """The media of one leg, without an app: it repeats `samples` and keeps what it last heard."""

    def __init__(self, samples: Samples, *, is_video: bool = False) -> None:
        self.peer = MediaPeer(is_video=is_video)
        self.peer.handle_video_frame = self._count_video_frame
        self.received_video_frame_count = 0
        self._is_video = is_video
        self._reader = SampleReader(samples, is_looping=True)
        self._recent_frames: deque[Samples] = deque(maxlen=RECENT_FRAME_COUNT)
        self._task = asyncio.create_task(self._exchange_media())

    def get_recent_audio(self) -> Samples:
        return np.array(self._recent_frames, dtype=np.float32).ravel()

    async def close(self) -> None:
        self._task.cancel()
        await self.peer.close()

    def _count_video_frame(self, _frame: av.VideoFrame) -> None:
        self.received_video_frame_count += 1

    async def _exchange_media(self) -> None:
        frame_index = 0
        async for _ in iterate_ticks(FRAME_DURATION_SEC):
            if not self.peer.is_connected:
                continue
            self.peer.write_audio(self._reader.read_frame())
            self._recent_frames.append(self.peer.read_audio())
            if self._is_video and frame_index % AUDIO_FRAMES_PER_VIDEO_FRAME == 0:
                self.peer.write_video(_draw_video_frame(frame_index))
            frame_index += 1


def _draw_video_frame(frame_index: int) -> av.VideoFrame:
    """Draws a blue gradient that moves down the frame."""
    levels = np.sin(np.linspace(0, np.pi, VIDEO_SHAPE[0]) - frame_index / 40) * 0.3 + 0.7
    pixels = np.broadcast_to(levels[:, None, None] * (20, 110, 240), VIDEO_SHAPE)
    frame = av.VideoFrame.from_ndarray(np.ascontiguousarray(pixels, dtype=np.uint8), "rgb24")
    frame = frame.reformat(format="yuv420p")
    # A receiver that joins late needs a keyframe, and its request gets lost on the way to aiortc.
    if frame_index % AUDIO_FRAMES_PER_KEYFRAME == 0:
        frame.pict_type = PictureType.I
    return frame
