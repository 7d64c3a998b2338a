import asyncio
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from deskline.auth.rate_limit import AttemptLimiter, RequestLimiter
from deskline.auth.tokens import TokenSigner
from deskline.background_tasks import BackgroundTasks
from deskline.calls.runtime import CallRuntime
from deskline.clock import Clock
from deskline.database import Database
from deskline.directory.presence import PresenceService
from deskline.files.service import FileService
from deskline.files.storage import FileStorage
from deskline.mail.mailer import Mailer
from deskline.phone_server.protocol import PhoneServer
from deskline.push.sender import PushSender
from deskline.push.service import PushService
from deskline.realtime.hub import RealtimeHub
from deskline.settings import Settings
from deskline.sms.gateway import SmsGateway
from deskline.voicemail.transcription.transcriber import Transcriber


@dataclass(frozen=True, kw_only=True)
class Gateways:
    """The external systems. Each entry point passes in its own implementations."""

    phone_server: PhoneServer
    push_sender: PushSender
    sms_gateway: SmsGateway | None
    mailer: Mailer | None
    transcriber: Transcriber


class AppContext:
    """Everything that lives as long as the server."""

    def __init__(self, settings: Settings, gateways: Gateways, clock: Clock) -> None:
        self.settings = settings
        self.gateways = gateways
        self.clock = clock
        self.background_tasks = BackgroundTasks()
        self.database = Database(settings, self.background_tasks)
        # A job that is due must run however late it is; by default it is dropped after 1 s.
        self.scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
        self.hub = RealtimeHub()
        self.token_signer = TokenSigner(settings.secret_key, clock)
        self.attempt_limiter = AttemptLimiter()
        self.request_limiter = RequestLimiter(settings.request_limit_per_sec, clock)
        self.presence = PresenceService(self.database, self.hub)
        self.push = PushService(
            self.database, gateways.push_sender, self.presence, self.scheduler, clock
        )
        self.calls = CallRuntime(gateways.phone_server, self.background_tasks)
        file_storage = FileStorage(settings.data_directory / "files")
        self.files = FileService(self.database, file_storage, self.token_signer, clock)
        self.sms_submission_lock = asyncio.Lock()
        self.setup_mail_lock = asyncio.Lock()
