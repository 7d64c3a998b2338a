from uuid import uuid4

from deskline.directory.events import MeChangedEvent
from deskline.directory.models import Role
from deskline.realtime.connection import MAX_QUEUED_FRAMES, CloseCode, Connection
from deskline.realtime.hub import RealtimeHub


def add_connection(hub, role=Role.EMPLOYEE):
    connection = Connection(uuid4(), uuid4(), role)
    hub.add_connection(connection)
    return connection


async def test_user_event_reaches_only_that_user():
    hub = RealtimeHub()
    recipient, other = add_connection(hub), add_connection(hub)

    hub.send_to_user(recipient.user_id, MeChangedEvent())

    assert (recipient.frames.qsize(), other.frames.qsize()) == (1, 0)


async def test_role_event_follows_role_change():
    hub = RealtimeHub()
    promoted, demoted = add_connection(hub), add_connection(hub, Role.SUPERVISOR)
    hub.set_user_role(promoted.user_id, Role.SUPERVISOR)
    hub.set_user_role(demoted.user_id, Role.EMPLOYEE)

    hub.send_to_role(Role.SUPERVISOR, MeChangedEvent())

    assert (promoted.frames.qsize(), demoted.frames.qsize()) == (1, 0)


async def test_queue_overflow_closes_only_slow_reader():
    hub = RealtimeHub()
    slow_reader, fast_reader = add_connection(hub), add_connection(hub)

    for _ in range(MAX_QUEUED_FRAMES + 1):
        hub.send_to_all(MeChangedEvent())
        fast_reader.frames.get_nowait()

    assert slow_reader.close_code.result() == CloseCode.QUEUE_OVERFLOW
    assert not fast_reader.close_code.done()
