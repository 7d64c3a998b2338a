from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from deskline.auth.dependencies import CurrentDeviceSession, CurrentUser
from deskline.calls import schemas, service
from deskline.calls.engine import open_call_transaction
from deskline.calls.guards import get_user_party, require_owner
from deskline.calls.media.legs import open_leg
from deskline.calls.media.prepared_legs import add_prepared_leg
from deskline.calls.media.turn import create_ice_configuration
from deskline.calls.models import Party
from deskline.calls.park import list_parked_calls
from deskline.calls.routing.short_numbers import check_dialed_text
from deskline.calls.schemas import Call, CallWithMedia
from deskline.calls.views import describe_call
from deskline.dependencies import ContextDependency, SessionDependency

router = APIRouter(tags=["calls"])


@router.post("/calls")
async def start_call(
    context: ContextDependency, device: CurrentDeviceSession, body: schemas.StartCallRequest
) -> CallWithMedia:
    await check_dialed_text(context, body.target)
    async with (
        open_leg(context, body.sdp_offer) as leg,
        open_call_transaction(context) as transaction,
    ):
        party = await service.start_call(transaction, device, body, leg)
    return CallWithMedia(call=describe_call(party), sdp_answer=leg.sdp_answer)


@router.get("/calls/active")
async def list_active_calls(session: SessionDependency, user: CurrentUser) -> list[Call]:
    parties = await session.scalars(
        select(Party)
        .where(Party.user_id == user.id, Party.ended_at.is_(None))
        .order_by(Party.started_at)
    )
    return [describe_call(party) for party in parties]


@router.get("/calls/{call_id}")
async def get_call(session: SessionDependency, user: CurrentUser, call_id: UUID) -> Call:
    return describe_call(require_owner(await session.get(Party, call_id), user.id, call_id))


@router.post("/calls/{call_id}/answer")
async def answer_call(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.MediaRequest,
) -> CallWithMedia:
    async with (
        open_leg(context, body.sdp_offer) as leg,
        open_call_transaction(context) as transaction,
    ):
        party = await service.answer_call(transaction, device, call_id, leg)
    return CallWithMedia(call=describe_call(party), sdp_answer=leg.sdp_answer)


@router.post("/calls/{call_id}/prepared-leg")
async def prepare_leg(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.MediaRequest,
) -> schemas.PreparedLeg:
    async with (
        open_leg(context, body.sdp_offer) as leg,
        open_call_transaction(context) as transaction,
    ):
        party = await get_user_party(transaction, device.user_id, call_id)
        add_prepared_leg(party, device.id, leg.channel_id)
    return schemas.PreparedLeg(leg_id=UUID(leg.channel_id), sdp_answer=leg.sdp_answer)


@router.post("/calls/{call_id}/prepared-leg/answer")
async def answer_on_prepared_leg(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.PreparedAnswerRequest,
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await service.answer_on_prepared_leg(transaction, device, call_id, str(body.leg_id))
    return describe_call(party)


@router.post("/calls/{call_id}/media")
async def replace_media_leg(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.MediaRequest,
) -> CallWithMedia:
    is_video = "\nm=video " in body.sdp_offer
    async with (
        open_leg(context, body.sdp_offer, is_video=is_video) as leg,
        open_call_transaction(context) as transaction,
    ):
        party = await service.replace_device_leg(transaction, device, call_id, leg)
    return CallWithMedia(call=describe_call(party), sdp_answer=leg.sdp_answer)


@router.post("/calls/{call_id}/decline")
async def decline_call(
    context: ContextDependency,
    user: CurrentUser,
    call_id: UUID,
    body: schemas.DeclineRequest | None = None,
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_user_party(transaction, user.id, call_id)
        await service.decline_call(transaction, party, is_busy=bool(body and body.is_busy))
    return describe_call(party)


@router.post("/calls/{call_id}/hang-up")
async def hang_up_call(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.HangUpRequest | None = None,
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_user_party(transaction, device.user_id, call_id)
        is_media_timeout = bool(body and body.is_media_timeout)
        await service.hang_up_call(transaction, device, party, is_media_timeout=is_media_timeout)
    return describe_call(party)


@router.get("/parked-calls")
async def get_parked_calls(
    session: SessionDependency, _user: CurrentUser
) -> list[schemas.ParkedCall]:
    return await list_parked_calls(session)


@router.get("/ice-servers")
async def get_ice_servers(
    context: ContextDependency, user: CurrentUser
) -> schemas.IceConfiguration:
    return create_ice_configuration(context.settings, user.id, context.clock.get_time())
