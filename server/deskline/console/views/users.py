from collections.abc import Sequence
from typing import Any

from markupsafe import Markup
from sqlalchemy import Row, Select, select
from starlette.requests import Request
from starlette_admin import BaseField, EnumField, StringField

from deskline.administration.user_csv import MAX_ROW_COUNT
from deskline.administration.users import create_user, remove_user, update_user
from deskline.auth.models import DeviceSession, SetupToken
from deskline.console.views.setup_state import (
    BADGE_TONE_BY_STATE,
    create_setup_state_column,
    find_setup_state,
)
from deskline.console.views.user_actions import UserActions
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import Role, User
from deskline.phone_numbers import format_number
from deskline.typed_text import normalize_text

UserRow = Row[*tuple[Any, ...]]


def format_caller_ids(request: Request, user: UserRow) -> str | None:
    return ", ".join(map(format_number, user.caller_ids)) or None


def get_setup_badge(request: Request, user: UserRow) -> dict[str, str]:
    return {"label": user.setup_state, "tone": BADGE_TONE_BY_STATE[user.setup_state]}


class UserView(UserActions):
    model = User
    key = "users"
    menu_label = "Users"
    display_name = "user"
    icon = "fa-solid fa-users"
    empty_text = "No users yet. Add one, or import a CSV file."
    detail_template = "user_detail.html"
    action_select_all_limit = MAX_ROW_COUNT
    searchable_fields = ("name", "username", "email", "extension")
    sortable_fields = ("name", "username", "email", "extension", "role", "setup_state")
    fields_default_sort = ("name",)
    form_layout = (("name", "extension"), ("username", "email"), ("role", "desk_phone"))
    exclude_fields_from_list = ("caller_ids", "desk_phone", "devices")
    exclude_fields_from_create = exclude_fields_from_edit = ("setup_state", "devices")

    def __init__(self, context: AppContext) -> None:
        self.fields = [
            StringField("name", required=True),
            StringField("extension", required=True, help_text="2 to 6 digits."),
            StringField("username", required=True, help_text="For signing in to the app."),
            StringField(
                "email", required=True, input_type="email", help_text="Setup codes go here."
            ),
            EnumField(
                "role",
                choices=[(role.value, role.capitalize()) for role in Role],
                required=True,
                help_text="Supervisors also see live queues.",
            ),
            StringField(
                "caller_ids",
                label="Caller IDs",
                getter=format_caller_ids,
                help_text="Optional. Numbers that the user can show on outside calls, "
                "separated by commas.",
            ),
            StringField(
                "desk_phone", help_text="Optional. The PJSIP endpoint that rings with the app."
            ),
            BaseField(
                "setup_state",
                label="App",
                getter=get_setup_badge,
                list_template="fields/badge.html",
            ),
            BaseField("devices", getter=self._load_devices),
        ]
        super().__init__(context)

    def create_statement(self) -> Select[*tuple[Any, ...]]:
        return select(
            *(column for column in User.__table__.c if column.name != "password_hash"),
            create_setup_state_column(self.context.clock.get_time()).label("setup_state"),
            SetupToken.mail_error,
        ).outerjoin_from(User, SetupToken)

    def create_search_statement(self, query: str | None) -> Select[*tuple[Any, ...]]:
        """A query that is a setup state's label selects the users in that state."""
        setup_state = find_setup_state(normalize_text(query or ""))
        if setup_state is None:
            return super().create_search_statement(query)
        statement = self.create_statement()
        return statement.where(statement.selected_columns.setup_state == setup_state)

    def can_view_detail(self, request: Request) -> bool:
        return True

    async def repr(self, obj: UserRow, request: Request) -> str:
        return str(obj.name)

    async def select2_result(self, obj: UserRow, request: Request) -> str:
        return Markup("<span>{} · {}</span>").format(obj.name, obj.extension)

    async def save_instance(
        self, session: DatabaseSession, instance: User | None, values: dict[str, Any]
    ) -> User:
        if instance is None:
            return await create_user(session, values)
        await update_user(self.context, session, instance, values)
        return instance

    async def delete_instance(self, session: DatabaseSession, instance: User) -> None:
        await remove_user(self.context, session, instance)

    async def _load_devices(self, request: Request, user: UserRow) -> Sequence[DeviceSession]:
        async with self.context.database.open_session() as session:
            devices = await session.scalars(
                select(DeviceSession)
                .filter_by(user_id=user.id)
                .order_by(DeviceSession.refreshed_at.desc())
            )
            return devices.all()
