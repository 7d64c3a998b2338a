from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from deskline.administration.invitation_queue import send_queued_setup_mails
from deskline.auth.router import router as auth_router
from deskline.calls.control_router import router as call_control_router
from deskline.calls.history.router import router as call_history_router
from deskline.calls.lifespan import run_call_control
from deskline.calls.router import router as calls_router
from deskline.clock import Clock
from deskline.console.console import mount_console
from deskline.context import AppContext, Gateways
from deskline.control_connection import hold_control_connection
from deskline.directory.events import DirectoryChangedEvent, PresenceSetEvent
from deskline.directory.profile import set_status
from deskline.directory.router import router as directory_router
from deskline.error_handlers import BodyLimitErrorMiddleware, add_error_handlers
from deskline.errors import ErrorResponse
from deskline.files.models import FilePurpose
from deskline.files.router import FileAccessRules, create_files_router
from deskline.health.monitor import HealthMonitor
from deskline.health.router import router as health_router
from deskline.messages.events import MessageSendEvent
from deskline.messages.members import can_read_attachment
from deskline.messages.router import router as messages_router
from deskline.messages.sending import handle_message_send
from deskline.messages.sms.kannel_router import router as kannel_router
from deskline.messages.sms.reports import mark_interrupted_sms_unconfirmed
from deskline.pages.router import STATIC_DIRECTORY
from deskline.pages.router import router as pages_router
from deskline.push.router import router as push_router
from deskline.push.router import webhook_router as push_webhook_router
from deskline.queues.monitor import QueueMonitor
from deskline.queues.router import router as queues_router
from deskline.realtime.dispatch import ClientEventHandlers
from deskline.realtime.router import create_realtime_router
from deskline.settings import Settings
from deskline.voicemail.greeting_audio import router as greeting_audio_router
from deskline.voicemail.greetings_router import router as greetings_router
from deskline.voicemail.jobs import run_voicemail_jobs
from deskline.voicemail.router import router as voicemail_router

# A route that takes more sets its own max_body_size.
MAX_BODY_BYTES = 128 * 1024

CLIENT_EVENT_HANDLERS: ClientEventHandlers = {
    PresenceSetEvent: set_status,
    MessageSendEvent: handle_message_send,
}
FILE_ACCESS_RULES: FileAccessRules = {FilePurpose.ATTACHMENT: can_read_attachment}


def create_api() -> FastAPI:
    """Builds the routes, which is all that the OpenAPI export needs."""
    app = FastAPI(
        title="Deskline",
        version=version("deskline"),
        openapi_url=None,
        lifespan=run_services,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    add_error_handlers(app)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.include_router(auth_router)
    app.include_router(directory_router)
    app.include_router(health_router)
    app.include_router(pages_router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.include_router(calls_router)
    app.include_router(call_control_router)
    app.include_router(call_history_router)
    app.include_router(queues_router)
    app.include_router(create_realtime_router(CLIENT_EVENT_HANDLERS))
    app.include_router(create_files_router(FILE_ACCESS_RULES))
    app.include_router(messages_router)
    app.include_router(kannel_router)
    app.include_router(voicemail_router)
    app.include_router(greetings_router)
    app.include_router(greeting_audio_router)
    app.include_router(push_router)
    app.webhooks.include_router(push_webhook_router)
    return app


def create_app(settings: Settings, gateways: Gateways, clock: Clock) -> FastAPI:
    app = create_api()
    context = app.state.context = AppContext(settings, gateways, clock)
    health_monitor = app.state.health_monitor = HealthMonitor(context)
    mount_console(app, context, health_monitor)
    return app


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    """Starts the long-lived services in order, and stops them in reverse order."""
    context: AppContext = app.state.context
    async with AsyncExitStack() as stack:
        await stack.enter_async_context(
            hold_control_connection(
                context.settings.database_url,
                lambda: context.hub.send_to_all(DirectoryChangedEvent()),
            )
        )
        stack.push_async_callback(context.database.engine.dispose)
        stack.push_async_callback(context.gateways.push_sender.close)
        if context.gateways.sms_gateway:
            stack.push_async_callback(context.gateways.sms_gateway.close)
        stack.push_async_callback(context.background_tasks.close)
        await mark_interrupted_sms_unconfirmed(context.database)
        context.scheduler.add_job(context.files.delete_unreferenced_files, "interval", hours=6)
        context.scheduler.add_job(send_queued_setup_mails, "interval", minutes=1, args=[context])
        context.scheduler.start()
        stack.callback(context.scheduler.shutdown)
        QueueMonitor(context).start()
        await stack.enter_async_context(run_voicemail_jobs(context))
        await stack.enter_async_context(run_call_control(context))
        yield
