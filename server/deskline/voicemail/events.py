from typing import Literal

from deskline.realtime.events import ServerEvent


class VoicemailChangedEvent(ServerEvent):
    """One of the user's voicemails has arrived, changed or been deleted."""

    type: Literal["voicemail.changed"] = "voicemail.changed"


class GreetingsChangedEvent(ServerEvent):
    """The response of `GET /greetings` has changed."""

    type: Literal["greetings.changed"] = "greetings.changed"
