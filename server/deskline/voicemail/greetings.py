import asyncio
from pathlib import Path
from uuid import UUID

import av
from sqlalchemy import select, update

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.files.models import FilePurpose
from deskline.voicemail import audio
from deskline.voicemail.errors import (
    EmptyGreetingError,
    GreetingNotFoundError,
    GreetingTooLongError,
    InvalidGreetingAudioError,
    TooManyGreetingsError,
)
from deskline.voicemail.events import GreetingsChangedEvent
from deskline.voicemail.models import GreetingRow

MAX_GREETING_SEC = 120
# A phone's recorder stops a moment after its limit. This much is cut off instead of refused.
MAX_OVERRUN_SEC = 2
MAX_GREETING_COUNT = 10


async def list_greetings(session: DatabaseSession, user_id: UUID) -> list[GreetingRow]:
    statement = select(GreetingRow).where(GreetingRow.user_id == user_id)
    return list(await session.scalars(statement.order_by(GreetingRow.created_at.desc())))


async def create_greeting(
    context: AppContext, session: DatabaseSession, user_id: UUID, greeting_id: UUID, file_key: str
) -> GreetingRow:
    """Converts the user's upload to the stored format, and deletes the upload."""
    await context.files.lock_upload(session, file_key, user_id)
    pcm = await asyncio.to_thread(_read_greeting, context.files.get_path(file_key))
    await _begin_change(context, session, user_id)
    await context.files.delete_file(session, file_key)
    # The app repeats a request whose response was lost.
    if await session.get(GreetingRow, greeting_id):
        return await _get_greeting(session, user_id, greeting_id)
    if len(await list_greetings(session, user_id)) >= MAX_GREETING_COUNT:
        raise TooManyGreetingsError(f"user {user_id} has {MAX_GREETING_COUNT} greetings")
    greeting = GreetingRow(
        id=greeting_id,
        user_id=user_id,
        audio_key=await audio.store_pcm(context.files, session, pcm, FilePurpose.GREETING, user_id),
        duration_sec=audio.get_duration_sec(pcm),
        is_active=False,
        created_at=context.clock.get_time(),
    )
    session.add(greeting)
    return greeting


async def set_active_greeting(
    context: AppContext, session: DatabaseSession, user_id: UUID, greeting_id: UUID | None
) -> None:
    await _begin_change(context, session, user_id)
    await session.execute(
        update(GreetingRow).where(GreetingRow.user_id == user_id).values(is_active=False)
    )
    if greeting_id:
        (await _get_greeting(session, user_id, greeting_id)).is_active = True


async def delete_greeting(
    context: AppContext, session: DatabaseSession, user_id: UUID, greeting_id: UUID
) -> None:
    await _begin_change(context, session, user_id)
    greeting = await _get_greeting(session, user_id, greeting_id)
    # The row is deleted with its file.
    await context.files.delete_file(session, greeting.audio_key)


async def _begin_change(context: AppContext, session: DatabaseSession, user_id: UUID) -> None:
    """Locks the user's row, so that changes from two devices apply one after the other."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    session.run_after_commit(context.hub.send_to_user, user_id, GreetingsChangedEvent())


async def _get_greeting(session: DatabaseSession, user_id: UUID, greeting_id: UUID) -> GreetingRow:
    greeting = await session.get(GreetingRow, greeting_id)
    if greeting is None or greeting.user_id != user_id:
        raise GreetingNotFoundError(f"greeting {greeting_id} does not exist")
    return greeting


def _read_greeting(upload_path: Path) -> bytes:
    max_duration_sec = MAX_GREETING_SEC + MAX_OVERRUN_SEC
    if upload_path.stat().st_size == 0:
        raise EmptyGreetingError("the file is empty", field="fileKey")
    try:
        pcm = audio.read_pcm(upload_path, max_duration_sec)
    # PyAV raises IndexError for a file with no audio stream, and ValueError when the format varies.
    except (av.FFmpegError, IndexError, ValueError) as error:
        raise InvalidGreetingAudioError("the file is not audio", field="fileKey") from error
    if len(pcm) > max_duration_sec * audio.BYTES_PER_SEC:
        raise GreetingTooLongError(f"the audio exceeds {MAX_GREETING_SEC} s", field="fileKey")
    if not audio.has_sound(pcm):
        raise EmptyGreetingError("the audio is silent", field="fileKey")
    return pcm[: MAX_GREETING_SEC * audio.BYTES_PER_SEC]
