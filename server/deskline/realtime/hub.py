from collections.abc import Iterable, Iterator
from itertools import chain
from uuid import UUID

from deskline.directory.models import Role
from deskline.realtime.connection import CloseCode, Connection
from deskline.realtime.events import ServerEvent


class RealtimeHub:
    """Sends events to open sockets. In a transaction, call it through `run_after_commit`."""

    def __init__(self) -> None:
        self._connections_by_user_id: dict[UUID, set[Connection]] = {}

    def add_connection(self, connection: Connection) -> None:
        self._connections_by_user_id.setdefault(connection.user_id, set()).add(connection)

    def remove_connection(self, connection: Connection) -> None:
        connections = self._connections_by_user_id[connection.user_id]
        connections.remove(connection)
        if not connections:
            del self._connections_by_user_id[connection.user_id]

    def is_user_connected(self, user_id: UUID) -> bool:
        return user_id in self._connections_by_user_id

    def is_device_connected(self, user_id: UUID, device_session_id: UUID) -> bool:
        return any(
            connection.device_session_id == device_session_id
            for connection in self._get_connections([user_id])
        )

    def count_connected_users(self) -> int:
        return len(self._connections_by_user_id)

    def send_to_user(self, user_id: UUID, event: ServerEvent) -> None:
        self.send_to_users([user_id], event)

    def send_to_users(self, user_ids: Iterable[UUID], event: ServerEvent) -> None:
        _send_event(self._get_connections(set(user_ids)), event)

    def send_to_role(self, role: Role, event: ServerEvent) -> None:
        connections = self._get_connections(self._connections_by_user_id)
        _send_event((connection for connection in connections if connection.role is role), event)

    def send_to_all(self, event: ServerEvent) -> None:
        _send_event(self._get_connections(self._connections_by_user_id), event)

    def set_user_role(self, user_id: UUID, role: Role) -> None:
        for connection in self._get_connections([user_id]):
            connection.role = role

    def close_device_session(self, user_id: UUID, device_session_id: UUID) -> None:
        for connection in self._get_connections([user_id]):
            if connection.device_session_id == device_session_id:
                connection.close(CloseCode.UNAUTHORIZED)

    def _get_connections(self, user_ids: Iterable[UUID]) -> Iterator[Connection]:
        return chain.from_iterable(
            self._connections_by_user_id.get(user_id, ()) for user_id in user_ids
        )


def _send_event(connections: Iterable[Connection], event: ServerEvent) -> None:
    frame = event.model_dump_json()
    for connection in connections:
        connection.send_frame(frame)
