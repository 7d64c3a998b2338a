from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import select

from deskline.auth.models import DeviceSession
from deskline.calls.engine import open_call_transaction
from deskline.calls.models import Party
from deskline.calls.teardown import hang_up_party
from deskline.calls.types import CallEndReason
from deskline.context import AppContext
from deskline.phone_server.errors import PhoneResourceNotFoundError, PhoneServerError


class _Progress(NamedTuple):
    packet_count: int
    observed_at: datetime


class MediaWatchdog:
    """Ends the calls of phones that are signed out or send no audio for `media_timeout_sec`."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._progress_by_channel_id: dict[str, _Progress] = {}

    async def check_legs(self) -> bool:
        """Returns False if there is no leg to check."""
        context = self._context
        async with context.database.open_session() as session:
            rows = await session.execute(
                select(Party.channel_id, Party.is_holding, Party.user_id, DeviceSession.id)
                .outerjoin(DeviceSession, DeviceSession.id == Party.device_session_id)
                .where(Party.ended_at.is_(None), Party.device_session_id.is_not(None))
            )
        legs = rows.all()
        for channel_id, _, _, device_session_id in legs:
            if device_session_id is None:
                await self._end_call(channel_id, CallEndReason.HUNG_UP)
        # A cellular call that holds ours stops the phone's audio, so the socket shows it is alive.
        channel_ids = [
            leg.channel_id
            for leg in legs
            if not (leg.is_holding and context.hub.is_device_connected(leg.user_id, leg.id))
        ]
        cutoff_time = context.clock.get_time() - timedelta(
            seconds=context.settings.media_timeout_sec
        )
        # One at a time, since a request for every leg at once would delay the calls being set up.
        self._progress_by_channel_id = {
            channel_id: progress
            for channel_id in channel_ids
            if (progress := await self._measure_progress(channel_id))
        }
        for channel_id, progress in self._progress_by_channel_id.items():
            if progress.observed_at <= cutoff_time:
                await self._end_call(channel_id, CallEndReason.MEDIA_TIMEOUT)
        return bool(legs)

    async def _end_call(self, channel_id: str, reason: CallEndReason) -> None:
        async with open_call_transaction(self._context) as transaction:
            party = await transaction.find_party(Party.channel_id == channel_id)
            if party and not party.pending_channel_id:
                await hang_up_party(transaction, party, reason)

    async def _measure_progress(self, channel_id: str) -> _Progress | None:
        """Returns None if the phone server cannot tell, since the media may still flow."""
        previous = self._progress_by_channel_id.get(channel_id)
        try:
            count = await self._context.gateways.phone_server.get_received_packet_count(channel_id)
        except PhoneResourceNotFoundError:
            count = 0
        except PhoneServerError:
            return None
        if previous and count <= previous.packet_count:
            return previous
        return _Progress(count, self._context.clock.get_time())
