from typing import Any

from sqlalchemy import Select, func, select
from starlette.requests import Request
from starlette_admin import StringField

from deskline.administration.company import save_company_number
from deskline.company.models import CompanyNumber
from deskline.console.views.table_view import TableView
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.phone_numbers import format_number
from deskline.queues.models import Queue


class CompanyNumberView(TableView[CompanyNumber]):
    model = CompanyNumber
    key = "numbers"
    menu_label = "Numbers"
    display_name = "number"
    icon = "fa-solid fa-hashtag"
    empty_text = "No numbers yet. Add your public numbers, and choose who receives each."
    searchable_fields = sortable_fields = ("number", "label", "route_extension", "route_name")
    fields_default_sort = ("number",)
    exclude_fields_from_create = exclude_fields_from_edit = ("route_name",)
    fields = (
        StringField(
            "number",
            label="Phone number",
            required=True,
            input_type="tel",
            list_template="fields/edit_link.html",
            getter=lambda request, row: format_number(row.number),
        ),
        StringField("label", help_text="Optional, such as Main line."),
        StringField(
            "route_extension",
            label="Routes to",
            help_text="The extension or queue number that receives its calls and SMS.",
        ),
        StringField("route_name", label="User or queue"),
    )

    def create_statement(self) -> Select[*tuple[Any, ...]]:
        return (
            select(
                CompanyNumber.__table__, func.coalesce(User.name, Queue.name).label("route_name")
            )
            .outerjoin(User, User.extension == CompanyNumber.route_extension)
            .outerjoin(Queue, Queue.number == CompanyNumber.route_extension)
        )

    async def repr(self, obj: CompanyNumber, request: Request) -> str:
        return format_number(obj.number)

    async def save_instance(
        self, session: DatabaseSession, instance: CompanyNumber | None, values: dict[str, Any]
    ) -> CompanyNumber:
        company_number = instance or CompanyNumber()
        await save_company_number(session, company_number, values)
        return company_number
