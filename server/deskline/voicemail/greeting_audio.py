"""Serves greetings to the phone server, which can send no credentials.

Asterisk keeps a file for every URL that it has played and never evicts one, so a greeting has one
signed URL. The URL works only while the greeting is active, when any caller can hear it anyway.
"""

import asyncio
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.phone_server.types import AudioUrl
from deskline.voicemail.audio import create_wav, read_pcm
from deskline.voicemail.errors import GreetingNotFoundError
from deskline.voicemail.models import GreetingRow

GREETING_AUDIENCE = "greeting"
DEFAULT_GREETING_SUBJECT = "default"
DEFAULT_GREETING_PATH = Path(__file__).parent / "default_greeting.m4a"
AUDIO_ROUTE = "/greeting-audio/{token}/greeting.wav16"

router = APIRouter(include_in_schema=False)


async def get_greeting_url(
    context: AppContext, session: DatabaseSession, user_id: UUID
) -> AudioUrl:
    """Returns the URL of the user's active greeting, or of the default one."""
    audio_key = await session.scalar(
        select(GreetingRow.audio_key).where(GreetingRow.user_id == user_id, GreetingRow.is_active)
    )
    claims = {"sub": audio_key or DEFAULT_GREETING_SUBJECT}
    token = context.token_signer.sign_token(GREETING_AUDIENCE, claims, ttl=None)
    base_url = context.settings.internal_url or context.settings.public_url
    return AudioUrl(base_url.rstrip("/") + AUDIO_ROUTE.format(token=token))


@router.get(AUDIO_ROUTE)
async def get_greeting_audio(
    context: ContextDependency, session: SessionDependency, token: str
) -> Response:
    claims = context.token_signer.verify_token(GREETING_AUDIENCE, token)
    if claims is None:
        raise GreetingNotFoundError("the greeting's token is invalid")
    audio_path = await _get_audio_path(context, session, claims["sub"])
    return Response(
        create_wav(await asyncio.to_thread(read_pcm, audio_path)),
        # Asterisk would take audio/wav for 8 kHz. Without a known type it uses the URL's extension.
        media_type="application/octet-stream",
        headers={"Cache-Control": "private, max-age=86400"},
    )


async def _get_audio_path(context: AppContext, session: DatabaseSession, subject: str) -> Path:
    if subject == DEFAULT_GREETING_SUBJECT:
        return DEFAULT_GREETING_PATH
    statement = select(GreetingRow.id).where(
        GreetingRow.audio_key == subject, GreetingRow.is_active
    )
    if await session.scalar(statement) is None:
        raise GreetingNotFoundError("the greeting is deleted or not active")
    return context.files.get_path(subject)
