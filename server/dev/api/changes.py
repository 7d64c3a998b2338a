from typing import Any

from pydantic.alias_generators import to_snake

from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.events import DirectoryChangedEvent, MeChangedEvent


def convert_to_columns(body: dict[str, Any]) -> dict[str, Any]:
    return {to_snake(name): value for name, value in body.items()}


def publish_change(context: AppContext, session: DatabaseSession) -> None:
    session.run_after_commit(context.hub.send_to_all, MeChangedEvent())
    session.run_after_commit(context.hub.send_to_all, DirectoryChangedEvent())
