import asyncio
from collections.abc import Awaitable

from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError

from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.gateway_health import GatewayHealth
from deskline.health.schemas import CheckStatus, HealthCheck, HealthReport, ServerStatus
from deskline.phone_server.protocol import PhoneServer

CHECK_TIMEOUT_SEC = 5
MIN_ASTERISK_VERSION = 22


async def create_health_report(context: AppContext) -> HealthReport:
    gateways = context.gateways
    database, phone_server, mail, sms, transcriber, push_healths = await asyncio.gather(
        _run_check("Database", _check_database(context)),
        _run_check("Phone server", _check_phone_server(gateways.phone_server)),
        _run_check("Mail", _check_mail(context)),
        _run_check("SMS gateway", _check_sms(context)),
        _run_check("Transcriber", _check_transcriber(context)),
        gateways.push_sender.check_health(),
    )
    checks = [database, phone_server, *map(_convert_health, push_healths), mail, sms, transcriber]
    if CheckStatus.FAILING in (database.status, phone_server.status):
        status = ServerStatus.DOWN
    elif any(check.status is CheckStatus.FAILING for check in checks):
        status = ServerStatus.DEGRADED
    else:
        status = ServerStatus.OK
    return HealthReport(status=status, checks=checks)


async def _run_check(name: str, check: Awaitable[tuple[CheckStatus, str]]) -> HealthCheck:
    try:
        status, detail = await asyncio.wait_for(check, CHECK_TIMEOUT_SEC)
    except TimeoutError:
        status = CheckStatus.FAILING
        detail = f"No answer in {CHECK_TIMEOUT_SEC} seconds. Check its address and the firewall."
    except SQLAlchemyError:
        status = CheckStatus.FAILING
        detail = "The database is unreachable. Check that PostgreSQL runs, and DATABASE_URL."
    return HealthCheck(name=name, status=status, detail=detail)


def _get_status(health: GatewayHealth) -> CheckStatus:
    return CheckStatus.OK if health.is_healthy else CheckStatus.FAILING


def _convert_health(health: GatewayHealth) -> HealthCheck:
    return HealthCheck(name=health.name, status=_get_status(health), detail=health.detail)


async def _check_database(context: AppContext) -> tuple[CheckStatus, str]:
    async with context.database.open_session() as session:
        rows = await session.execute(select(func.current_setting("server_version")))
    return CheckStatus.OK, f"PostgreSQL {rows.scalar_one().split()[0]}."


async def _check_phone_server(phone_server: PhoneServer) -> tuple[CheckStatus, str]:
    health = await phone_server.get_health()
    if not health.is_connected:
        return CheckStatus.FAILING, (
            f"{health.product_name} is not connected. Check that it runs, and that ASTERISK_URL, "
            "ASTERISK_ARI_PASSWORD and ASTERISK_SIP_PASSWORD match its configuration."
        )
    product = f"{health.product_name} {health.version or ''}".strip()
    major_version = (health.version or "").partition(".")[0]
    if major_version.isdigit() and int(major_version) < MIN_ASTERISK_VERSION:
        return CheckStatus.FAILING, f"{product} is too old. Upgrade to {MIN_ASTERISK_VERSION}."
    if not health.has_opus_codec:
        return CheckStatus.FAILING, (
            f"{product} has no Opus codec, so it cannot record or reach other phones. "
            "Install and load codec_opus or codec_opus_open_source."
        )
    return CheckStatus.OK, f"{product}, with the Opus codec."


async def _check_mail(context: AppContext) -> tuple[CheckStatus, str]:
    if context.gateways.mailer is None:
        return CheckStatus.OFF, "Set SMTP_HOST and SMTP_FROM to mail setup codes."
    health = await context.gateways.mailer.check_health()
    return _get_status(health), health.detail


async def _check_sms(context: AppContext) -> tuple[CheckStatus, str]:
    if context.gateways.sms_gateway is not None:
        health = await context.gateways.sms_gateway.check_health()
        return _get_status(health), health.detail
    async with context.database.open_session() as session:
        company = await get_company(session)
    status = CheckStatus.FAILING if company.sms_enabled else CheckStatus.OFF
    return status, "Set the KANNEL_ settings to send and receive SMS."


async def _check_transcriber(context: AppContext) -> tuple[CheckStatus, str]:
    transcriber = context.gateways.transcriber
    async with context.database.open_session() as session:
        company = await get_company(session)
    if not company.transcription_enabled:
        return CheckStatus.OFF, f"Turn it on under Company to use {transcriber.engine_name}."
    health = await transcriber.check_health()
    return _get_status(health), health.detail
