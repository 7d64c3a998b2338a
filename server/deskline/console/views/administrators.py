from typing import Any

from starlette.requests import Request
from starlette_admin import StringField
from starlette_admin.exceptions import ActionFailed

from deskline.administration.administrators import create_administrator, set_administrator_password
from deskline.auth.models import Administrator
from deskline.auth.passwords import MIN_PASSWORD_LENGTH
from deskline.console.views.table_view import TableView, parse_ids
from deskline.database import DatabaseSession


class AdministratorView(TableView[Administrator]):
    model = Administrator
    key = "administrators"
    menu_label = "Administrators"
    display_name = "administrator"
    icon = "fa-solid fa-user-shield"
    actions = ()
    searchable_fields = sortable_fields = fields_default_sort = ("username",)
    exclude_fields_from_list = ("password",)
    exclude_fields_from_edit = ("username",)
    fields = (
        StringField("username", required=True, list_template="fields/edit_link.html"),
        StringField(
            "password",
            label="New password",
            required=True,
            form_template="fields/password.html",
            help_text=f"At least {MIN_PASSWORD_LENGTH} characters. "
            "Changing it signs the administrator out.",
        ),
    )

    async def repr(self, obj: Administrator, request: Request) -> str:
        return obj.username

    async def delete(self, request: Request, pks: list[Any]) -> int:
        if request.state.administrator_id in parse_ids(pks):
            raise ActionFailed("You cannot delete your own account.")
        return await super().delete(request, pks)

    async def save_instance(
        self, session: DatabaseSession, instance: Administrator | None, values: dict[str, Any]
    ) -> Administrator:
        if instance is None:
            return await create_administrator(session, values["username"], values["password"])
        await set_administrator_password(instance, values["password"])
        return instance
