"""The controls of a call in progress. Only the device that carries the call may use them."""

from uuid import UUID

from fastapi import APIRouter

from deskline.auth.dependencies import CurrentDeviceSession
from deskline.calls import hold, park, schemas, service, transfer, video
from deskline.calls.engine import open_call_transaction
from deskline.calls.guards import get_device_party
from deskline.calls.media.legs import open_leg
from deskline.calls.recording.service import set_recording
from deskline.calls.routing.short_numbers import check_dialed_text
from deskline.calls.schemas import Call, CallWithMedia
from deskline.calls.views import describe_call
from deskline.dependencies import ContextDependency

router = APIRouter(prefix="/calls/{call_id}", tags=["calls"])


@router.post("/hold")
async def hold_call(
    context: ContextDependency, device: CurrentDeviceSession, call_id: UUID
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        hold.hold_call(party)
    return describe_call(party)


@router.post("/resume")
async def resume_call(
    context: ContextDependency, device: CurrentDeviceSession, call_id: UUID
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await hold.resume_call(transaction, party)
    return describe_call(party)


@router.post("/dtmf")
async def send_dtmf(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.DtmfRequest,
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await service.send_dtmf(transaction, party, body.digits)
    return describe_call(party)


@router.post("/transfer")
async def transfer_call(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.TransferRequest,
) -> Call:
    await check_dialed_text(context, body.target)
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await transfer.transfer_call(transaction, party, device.user, body.target)
    return describe_call(party)


@router.post("/consultation")
async def start_consultation(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.ConsultationRequest,
) -> CallWithMedia:
    """Holds the call and returns a new one, to the transfer target."""
    await check_dialed_text(context, body.target)
    request = schemas.StartCallRequest.model_validate(body)
    async with (
        open_leg(context, body.sdp_offer) as leg,
        open_call_transaction(context) as transaction,
    ):
        transferor = await get_device_party(transaction, device, call_id)
        party = await service.start_call(transaction, device, request, leg, transferor)
    return CallWithMedia(call=describe_call(party), sdp_answer=leg.sdp_answer)


@router.post("/consultation/complete")
async def complete_consultation(
    context: ContextDependency, device: CurrentDeviceSession, call_id: UUID
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await transfer.complete_consultation(transaction, party)
    return describe_call(party)


@router.post("/consultation/cancel")
async def cancel_consultation(
    context: ContextDependency, device: CurrentDeviceSession, call_id: UUID
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await transfer.cancel_consultation(transaction, party)
    return describe_call(party)


@router.post("/park")
async def park_call(
    context: ContextDependency, device: CurrentDeviceSession, call_id: UUID
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await park.park_call(transaction, party)
    return describe_call(party)


@router.put("/recording")
async def set_call_recording(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.RecordingRequest,
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await set_recording(transaction, party, body.is_recording)
    return describe_call(party)


@router.put("/video")
async def set_call_camera(
    context: ContextDependency,
    device: CurrentDeviceSession,
    call_id: UUID,
    body: schemas.VideoRequest,
) -> Call:
    async with open_call_transaction(context) as transaction:
        party = await get_device_party(transaction, device, call_id)
        await video.set_camera(transaction, party, body.is_camera_on)
    return describe_call(party)
