import asyncio
from pathlib import Path

from deskline.asterisk.channel_tracker import RECORDING_NAME_PREFIX
from deskline.asterisk.connection import AsteriskConnection
from deskline.phone_server import arguments, errors

MAX_STOP_ATTEMPT_COUNT = 200
STOP_RETRY_DELAY_SEC = 0.02
RECORDING_FORMAT = "wav16"


class AsteriskRecorder:
    """Asterisk's live and stored recordings. Channels and bridges are named by their ARI path."""

    def __init__(self, connection: AsteriskConnection) -> None:
        self._connection = connection
        self._bridge_paths_by_recording_name: dict[str, str] = {}

    async def record_channel(
        self, channel_path: str, recording_name: str, max_duration_sec: int
    ) -> None:
        await self._connection.ari.post(
            f"{channel_path}/record",
            name=_get_file_name(recording_name),
            format=RECORDING_FORMAT,
            maxDurationSeconds=str(max_duration_sec),
            beep="true",
        )

    async def record_bridge(self, bridge_path: str, recording_name: str) -> None:
        await self._connection.ari.post(
            f"{bridge_path}/record", name=_get_file_name(recording_name), format=RECORDING_FORMAT
        )
        self._bridge_paths_by_recording_name[recording_name] = bridge_path

    async def stop_recording(self, recording_name: str) -> None:
        file_name = _get_file_name(recording_name)
        self._bridge_paths_by_recording_name.pop(recording_name, None)
        # Asterisk can lose a stop that arrives while the recording is still starting.
        for _ in range(MAX_STOP_ATTEMPT_COUNT):
            await self._connection.ari.post_if_present(f"recordings/live/{file_name}/stop")
            await asyncio.sleep(STOP_RETRY_DELAY_SEC)
            if not await self._is_live(file_name):
                return
        raise errors.PhoneServerUnavailableError(
            f"recording {file_name} is still live after {MAX_STOP_ATTEMPT_COUNT} stop requests"
        )

    async def stop_bridge_recordings(self, bridge_path: str) -> None:
        for recording_name, path in list(self._bridge_paths_by_recording_name.items()):
            if path == bridge_path:
                await self.stop_recording(recording_name)

    async def list_recordings(self) -> list[str]:
        recordings = await self._connection.ari.get("recordings/stored")
        file_names = [recording["name"] for recording in recordings]
        return [
            file_name.removeprefix(RECORDING_NAME_PREFIX)
            for file_name in file_names
            if file_name.startswith(RECORDING_NAME_PREFIX) and not await self._is_live(file_name)
        ]

    async def download_recording(self, recording_name: str, output_path: Path) -> None:
        path = f"recordings/stored/{_get_file_name(recording_name)}/file"
        await self._connection.ari.download(path, output_path)

    async def delete_recording(self, recording_name: str) -> None:
        path = f"recordings/stored/{_get_file_name(recording_name)}"
        await self._connection.ari.delete_if_present(path)

    async def _is_live(self, file_name: str) -> bool:
        try:
            await self._connection.ari.get(f"recordings/live/{file_name}")
        except errors.PhoneResourceNotFoundError:
            return False
        return True


def _get_file_name(recording_name: str) -> str:
    arguments.check_resource_id(recording_name)
    return RECORDING_NAME_PREFIX + recording_name
