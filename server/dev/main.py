"""The development entry point: `python -m dev.main`."""

import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from deskline.app import create_app
from deskline.asterisk.phone_server import AsteriskPhoneServer
from deskline.asterisk.settings import AsteriskSettings
from deskline.clock import SystemClock
from deskline.context import Gateways
from deskline.http_server import run_http_server
from deskline.logs import configure_logging
from deskline.migrations import upgrade_database
from deskline.phone_server.protocol import PhoneServer
from deskline.settings import SettingsError, load_settings
from deskline.voicemail.transcription.factory import create_transcriber
from deskline.voicemail.transcription.settings import SpeechServerSettings
from dev.api import calls, company, sms, users
from dev.api.pushes import create_push_router
from dev.database_setup import DatabaseSetupError, create_database_if_missing
from dev.fake_mailer import FakeMailer
from dev.fake_push_sender import FakePushSender
from dev.fake_sms_gateway import FakeSmsGateway
from dev.page.routes import create_page_router
from dev.phone_server.fake_phone_server import FakePhoneServer
from dev.seed.steps import seed_demo_company
from dev.settings import DevSettings
from dev.simulation.simulator import Simulator

LOCAL_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_phone_server(settings: DevSettings) -> PhoneServer:
    if settings.asterisk_url:
        return AsteriskPhoneServer(AsteriskSettings())
    return FakePhoneServer(answer_delay_sec=settings.simulated_answer_delay_sec)


@asynccontextmanager
async def run_demo_company(app: FastAPI) -> AsyncIterator[None]:
    settings: DevSettings = app.state.context.settings
    simulator = app.state.simulator = Simulator(app, settings)
    if settings.seed_demo_company:
        await seed_demo_company(app.state.context)
        await simulator.start_demo_phones()
    print(f"Deskline is ready. Open {settings.local_url}/dev for the test logins.", flush=True)
    try:
        yield
    finally:
        await simulator.close()


def create_dev_app(settings: DevSettings) -> FastAPI:
    push_sender = FakePushSender()
    gateways = Gateways(
        phone_server=create_phone_server(settings),
        push_sender=push_sender,
        sms_gateway=FakeSmsGateway(),
        mailer=FakeMailer(),
        transcriber=create_transcriber(SpeechServerSettings()),
    )
    dev_router = APIRouter(lifespan=run_demo_company)
    dev_router.include_router(create_page_router(settings))
    push_router = create_push_router(push_sender)
    for router in calls.router, company.router, push_router, sms.router, users.router:
        dev_router.include_router(router, prefix="/dev/api")
    app = create_app(settings, gateways, SystemClock())
    app.include_router(dev_router)
    return app


def allow_preview_origin(app: ASGIApp) -> ASGIApp:
    return CORSMiddleware(
        app,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


def main() -> None:
    try:
        settings = load_settings(DevSettings)
        create_database_if_missing(settings.database_url)
    except (SettingsError, DatabaseSetupError) as error:
        sys.exit(str(error))
    upgrade_database(settings.database_url)
    configure_logging()
    logging.getLogger().setLevel(settings.log_level)
    run_http_server(allow_preview_origin(create_dev_app(settings)), settings)


if __name__ == "__main__":
    main()
