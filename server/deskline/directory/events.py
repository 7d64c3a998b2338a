from typing import Literal
from uuid import UUID

from deskline.directory.models import ManualStatus
from deskline.directory.schemas import Presence, StatusNote
from deskline.realtime.events import ClientEvent, ServerEvent
from deskline.schemas import ApiModel


class PresenceChange(ApiModel):
    user_id: UUID
    presence: Presence
    status_note: str | None


class PresenceChangedEvent(ServerEvent):
    type: Literal["presence.changed"] = "presence.changed"
    changes: list[PresenceChange]
    """At most one for each user."""


class MeChangedEvent(ServerEvent):
    """The response of `GET /me` has changed."""

    type: Literal["me.changed"] = "me.changed"


class DirectoryChangedEvent(ServerEvent):
    """The response of `GET /colleagues` has changed in more than presence."""

    type: Literal["directory.changed"] = "directory.changed"


class PresenceSetEvent(ClientEvent):
    type: Literal["presence.set"] = "presence.set"
    status: ManualStatus
    note: StatusNote | None = None
