"""The production entry point: `deskline serve`."""

import resource

from deskline.app import create_app
from deskline.asterisk.phone_server import AsteriskPhoneServer
from deskline.asterisk.settings import AsteriskSettings
from deskline.clock import SystemClock
from deskline.context import Gateways
from deskline.http_server import run_http_server
from deskline.logs import RequestLogMiddleware, configure_logging
from deskline.mail.settings import SmtpSettings
from deskline.mail.smtp_mailer import create_mailer
from deskline.migrations import upgrade_database
from deskline.push.platform_sender import create_push_sender
from deskline.push.settings import PushSettings
from deskline.settings import Settings, load_settings
from deskline.sms.kannel import create_sms_gateway
from deskline.sms.settings import KannelSettings
from deskline.voicemail.transcription.factory import create_transcriber
from deskline.voicemail.transcription.settings import SpeechServerSettings

# Each phone's socket is an open file, and a service usually starts with a soft limit of 1,024.
OPEN_FILE_LIMIT = 65_536


def raise_open_file_limit() -> None:
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (min(OPEN_FILE_LIMIT, hard_limit), hard_limit))


def run_server() -> None:
    """Raises SettingsError, before it touches the database, if a setting is missing or invalid."""
    settings = load_settings(Settings)
    clock = SystemClock()
    gateways = Gateways(
        phone_server=AsteriskPhoneServer(load_settings(AsteriskSettings)),
        push_sender=create_push_sender(load_settings(PushSettings), clock),
        sms_gateway=create_sms_gateway(load_settings(KannelSettings), settings.public_url),
        mailer=create_mailer(load_settings(SmtpSettings)),
        transcriber=create_transcriber(load_settings(SpeechServerSettings)),
    )
    configure_logging()
    raise_open_file_limit()
    upgrade_database(settings.database_url)
    app = create_app(settings, gateways, clock)
    app.add_middleware(RequestLogMiddleware)
    run_http_server(app, settings)


if __name__ == "__main__":
    run_server()
