from typing import Any

from sqlalchemy import Select, func, select
from starlette.requests import Request
from starlette_admin import EnumField, HasMany, IntegerField, StringField

from deskline.administration.queues import remove_queue, save_queue
from deskline.console.views.table_view import TableView
from deskline.database import DatabaseSession
from deskline.queues.models import DEFAULT_MAX_WAIT_SEC, Queue, QueueKind, QueueMember


class MemberIdsField(HasMany):
    """A user picker whose value is the users' IDs instead of the users."""

    async def serialize_value(self, request: Request, value: list[object]) -> list[str]:
        return list(map(str, value))


class QueueView(TableView[Queue]):
    model = Queue
    key = "queues"
    menu_label = "Queues"
    display_name = "queue"
    icon = "fa-solid fa-headset"
    empty_text = "No queues or ring groups yet. Add one to share calls among several users."
    searchable_fields = ("name", "number")
    sortable_fields = ("name", "number", "kind", "member_count")
    fields_default_sort = ("name",)
    form_layout = (("name", "number"), "kind", "member_ids", ("max_wait_sec", "overflow_target"))
    exclude_fields_from_list = ("member_ids",)
    exclude_fields_from_create = exclude_fields_from_edit = ("member_count",)
    fields = (
        StringField(
            "name",
            required=True,
            help_text="Members see it on incoming calls.",
            list_template="fields/edit_link.html",
        ),
        StringField("number", required=True, help_text="2 to 6 digits, dialed like an extension."),
        EnumField(
            "kind",
            label="Type",
            choices=[(QueueKind.QUEUE.value, "Queue"), (QueueKind.RING_GROUP.value, "Ring group")],
            required=True,
            help_text="A queue holds callers and offers each to the longest-idle member. "
            "A ring group rings all members at once.",
        ),
        MemberIdsField("member_ids", label="Members", key="users"),
        IntegerField("member_count", label="Members"),
        IntegerField(
            "max_wait_sec", label="Max wait (seconds)", required=True, default=DEFAULT_MAX_WAIT_SEC
        ),
        StringField(
            "overflow_target",
            label="Overflow to",
            help_text="The extension, queue or phone number that gets callers after the wait. "
            "Without one, their call ends.",
        ),
    )

    def create_statement(self) -> Select[*tuple[Any, ...]]:
        is_member = QueueMember.queue_id == Queue.id
        member_ids = select(func.array_agg(QueueMember.user_id)).where(is_member)
        member_count = select(func.count()).where(is_member)
        return select(
            Queue.__table__,
            member_ids.scalar_subquery().label("member_ids"),
            member_count.scalar_subquery().label("member_count"),
        )

    async def repr(self, obj: Queue, request: Request) -> str:
        return obj.name

    async def save_instance(
        self, session: DatabaseSession, instance: Queue | None, values: dict[str, Any]
    ) -> Queue:
        queue = instance or Queue()
        await save_queue(self.context, session, queue, values)
        return queue

    async def delete_instance(self, session: DatabaseSession, instance: Queue) -> None:
        await remove_queue(self.context, session, instance)
