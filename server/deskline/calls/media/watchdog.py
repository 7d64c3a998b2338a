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

# A cellular call that holds ours can take the phone's data connection for as long as it lasts.
HELD_MEDIA_TIMEOUT_SEC = 300


class _Progress(NamedTuple):
    packet_count: int
    is_holding: bool
    observed_at: datetime


class MediaWatchdog:
    """Ends the calls of phones that are signed out or have stopped sending audio."""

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
        watched_legs = [
            leg
            for leg in legs
            if not (leg.is_holding and context.hub.is_device_connected(leg.user_id, leg.id))
        ]
        now = context.clock.get_time()
        # One at a time, since a request for every leg at once would delay the calls being set up.
        self._progress_by_channel_id = {
            leg.channel_id: progress
            for leg in watched_legs
            if (progress := await self._measure_progress(leg.channel_id, leg.is_holding))
        }
        for channel_id, progress in self._progress_by_channel_id.items():
            timeout_sec = (
                HELD_MEDIA_TIMEOUT_SEC
                if progress.is_holding
                else context.settings.media_timeout_sec
            )
            if now - progress.observed_at >= timedelta(seconds=timeout_sec):
                await self._end_call(channel_id, CallEndReason.MEDIA_TIMEOUT)
        return bool(legs)

    async def _end_call(self, channel_id: str, reason: CallEndReason) -> None:
        async with open_call_transaction(self._context) as transaction:
            party = await transaction.find_party(Party.channel_id == channel_id)
            if party and not party.pending_channel_id:
                await hang_up_party(transaction, party, reason)

    async def _measure_progress(self, channel_id: str, is_holding: bool) -> _Progress | None:
        """Returns None if the phone server cannot tell, since the media may still flow."""
        previous = self._progress_by_channel_id.get(channel_id)
        try:
            count = await self._context.gateways.phone_server.get_received_packet_count(channel_id)
        except PhoneResourceNotFoundError:
            count = 0
        except PhoneServerError:
            return None
        if previous and count <= previous.packet_count and is_holding == previous.is_holding:
            return previous
        return _Progress(count, is_holding, self._context.clock.get_time())
