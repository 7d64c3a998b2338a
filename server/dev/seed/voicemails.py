"""eSpeak NG spoke each transcript into the file of the same name in `dev/media/speech`."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.files.models import FilePurpose
from deskline.voicemail import audio
from deskline.voicemail.models import GreetingRow, VoicemailRow
from dev.media.sounds import SPEECH_DIRECTORY
from dev.seed.demo_company import DemoCompany
from dev.seed.people import EXTERNAL_CONTACTS


@dataclass(frozen=True)
class DemoVoicemail:
    speech_name: str
    # A colleague's username, an external number, or None for a withheld number.
    caller: str | None
    age: timedelta
    is_read: bool
    transcript: str


VOICEMAILS = (
    DemoVoicemail(
        "voicemail_delivery",
        "+14155550132",
        timedelta(minutes=35),
        False,
        "Hi, this is Sam at Juniper Freight. Your two pallets will arrive tomorrow between nine "
        "and eleven. Please call me back to confirm that the loading dock is free. Thanks.",
    ),
    DemoVoicemail(
        "voicemail_quote",
        "carmen",
        timedelta(hours=3),
        False,
        "It's Carmen. The Bellweather quote is approved, so you can send it whenever you're ready.",
    ),
    DemoVoicemail(
        "voicemail_invoice",
        "+12025550143",
        timedelta(days=1, hours=2),
        True,
        "Good morning, this is Dana from Harbor Dental. We were billed twice for last month's "
        "order. Could you look into it and let me know? I'm here until five.",
    ),
    DemoVoicemail(
        "voicemail_badge",
        None,
        timedelta(days=4),
        True,
        "Hello, this is building security. Your new badge is ready at the front desk.",
    ),
)


async def seed_voicemails(context: AppContext, session: DatabaseSession, demo: DemoCompany) -> None:
    for user in demo.test_users:
        for voicemail in VOICEMAILS:
            pcm = _load_pcm(voicemail.speech_name)
            key = await audio.store_pcm(context.files, session, pcm, FilePurpose.VOICEMAIL, user.id)
            caller = voicemail.caller
            colleague = demo.users.get(caller or "")
            row = VoicemailRow(
                user_id=user.id,
                from_number=colleague.extension if colleague else caller,
                from_name=colleague.name if colleague else EXTERNAL_CONTACTS.get(caller or ""),
                received_at=demo.now - voicemail.age,
                duration_sec=audio.get_duration_sec(pcm),
                audio_key=key,
                is_read=voicemail.is_read,
                transcript=voicemail.transcript,
            )
            session.add(row)

        pcm = _load_pcm("greeting")
        greeting = GreetingRow(
            user_id=user.id,
            audio_key=await audio.store_pcm(
                context.files, session, pcm, FilePurpose.GREETING, user.id
            ),
            duration_sec=audio.get_duration_sec(pcm),
            is_active=True,
            created_at=demo.now - timedelta(days=12),
        )
        session.add(greeting)


@cache
def _load_pcm(speech_name: str) -> bytes:
    return audio.read_pcm(SPEECH_DIRECTORY / f"{speech_name}.opus")
