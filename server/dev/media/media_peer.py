import asyncio
import time
from collections import deque
from collections.abc import Callable
from contextlib import suppress
from fractions import Fraction

import av
from aiortc import MediaStreamTrack, RTCConfiguration, RTCPeerConnection, RTCSessionDescription
from aiortc.mediastreams import VIDEO_CLOCK_RATE, VIDEO_TIME_BASE, MediaStreamError

from deskline.phone_server.errors import PhoneServerUnavailableError
from dev.media.samples import (
    FRAME_SAMPLE_COUNT,
    SAMPLE_RATE,
    Samples,
    convert_to_pcm,
    create_resampler,
    create_silence,
    get_frame_samples,
)

MAX_QUEUED_FRAME_COUNT = 10


class _QueueTrack(MediaStreamTrack):
    """Sends the frames that it is given, and drops the oldest when the encoder falls behind."""

    def __init__(self, kind: str, max_frame_count: int) -> None:
        super().__init__()
        self.kind = kind
        self._frames: asyncio.Queue[av.AudioFrame | av.VideoFrame] = asyncio.Queue(max_frame_count)

    def put_frame(self, frame: av.AudioFrame | av.VideoFrame) -> None:
        if self._frames.full():
            self._frames.get_nowait()
        self._frames.put_nowait(frame)

    async def recv(self) -> av.AudioFrame | av.VideoFrame:
        return await self._frames.get()


class MediaPeer:
    """One end of a WebRTC connection, whose audio is read and written one frame at a time."""

    def __init__(self, *, is_video: bool = False) -> None:
        self.received_audio_frame_count = 0
        self.handle_video_frame: Callable[[av.VideoFrame], None] = lambda _frame: None
        # The default configuration contacts a public STUN server.
        self._connection = RTCPeerConnection(RTCConfiguration(iceServers=[]))
        self._received_audio: deque[Samples] = deque(maxlen=MAX_QUEUED_FRAME_COUNT)
        self._audio_track = _QueueTrack("audio", MAX_QUEUED_FRAME_COUNT)
        self._video_track = _QueueTrack("video", 1)
        self._sent_sample_count = 0
        self._start_time = time.monotonic()
        self._reader_tasks: list[asyncio.Task[None]] = []
        self._connection.on("track", self._start_reading)
        self._connection.addTrack(self._audio_track)
        if is_video:
            self._connection.addTrack(self._video_track)

    @property
    def is_connected(self) -> bool:
        return self._connection.connectionState == "connected"

    async def create_offer(self) -> str:
        return await self._set_local_description(await self._connection.createOffer())

    async def accept_answer(self, sdp_answer: str) -> None:
        await self._connection.setRemoteDescription(RTCSessionDescription(sdp_answer, "answer"))

    async def answer_offer(self, sdp_offer: str) -> str:
        await self._connection.setRemoteDescription(RTCSessionDescription(sdp_offer, "offer"))
        return await self._set_local_description(await self._connection.createAnswer())

    def get_received_ssrcs(self) -> set[int]:
        """Identifies the RTP streams of the last 10 s."""
        receivers = self._connection.getReceivers()
        return {
            item.source for receiver in receivers for item in receiver.getSynchronizationSources()
        }

    def read_audio(self) -> Samples:
        return self._received_audio.popleft() if self._received_audio else create_silence()

    def write_audio(self, samples: Samples) -> None:
        if not self.is_connected:
            return
        frame = av.AudioFrame.from_ndarray(convert_to_pcm(samples)[None], "s16", "mono")
        frame.sample_rate = SAMPLE_RATE
        frame.time_base = Fraction(1, SAMPLE_RATE)
        frame.pts = self._sent_sample_count
        self._sent_sample_count += FRAME_SAMPLE_COUNT
        self._audio_track.put_frame(frame)

    def write_video(self, frame: av.VideoFrame) -> None:
        # The track keeps its own timestamps, so that its source can change.
        frame.time_base = VIDEO_TIME_BASE
        frame.pts = int((time.monotonic() - self._start_time) * VIDEO_CLOCK_RATE)
        self._video_track.put_frame(frame)

    async def close(self) -> None:
        for task in self._reader_tasks:
            task.cancel()
        await self._connection.close()

    async def _set_local_description(self, description: RTCSessionDescription) -> str:
        await self._connection.setLocalDescription(description)
        sdp = self._connection.localDescription.sdp
        if "a=candidate:" not in sdp:
            raise PhoneServerUnavailableError(
                "aiortc found no network interface other than loopback; connect to a network"
            )
        return sdp

    def _start_reading(self, track: MediaStreamTrack) -> None:
        self._reader_tasks.append(asyncio.create_task(self._read_track(track)))

    async def _read_track(self, track: MediaStreamTrack) -> None:
        """An unread track would queue frames without limit."""
        resampler = create_resampler()
        with suppress(MediaStreamError):
            while True:
                frame = await track.recv()
                if isinstance(frame, av.AudioFrame):
                    self.received_audio_frame_count += 1
                    frame.pts = None
                    self._received_audio.extend(map(get_frame_samples, resampler.resample(frame)))
                elif isinstance(frame, av.VideoFrame):
                    self.handle_video_frame(frame)
