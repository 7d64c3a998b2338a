from uuid import uuid4

from deskline.asterisk.ari_client import AriClient
from deskline.asterisk.caller_id import create_party_variables
from deskline.asterisk.settings import AsteriskSettings
from deskline.phone_server.arguments import check_number
from deskline.phone_server.types import CallerId

# Only the tests' Asterisk configuration has this context.
SIMULATED_PARTY_CONTEXT = "deskline-simulated-party"


async def simulate_asterisk_caller(
    settings: AsteriskSettings, caller_id: CallerId, dialed_number: str
) -> str:
    """Calls `dialed_number` from inside Asterisk. Returns the ID of the incoming channel."""
    check_number(dialed_number)
    channel_id = str(uuid4())
    ari_client = AriClient(settings)
    try:
        await ari_client.post(
            "channels",
            endpoint=f"Local/{dialed_number}@deskline-incoming/n",
            channelId=str(uuid4()),
            otherChannelId=channel_id,
            context=SIMULATED_PARTY_CONTEXT,
            extension="s",
            formats="slin16",
            timeout="-1",
            variables=create_party_variables("CONNECTEDLINE", caller_id),
        )
    finally:
        await ari_client.close()
    return channel_id
