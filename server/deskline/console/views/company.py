from typing import Any

import phonenumbers
from babel import Locale
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import BooleanField, EnumField, IntegerField, StringField

from deskline.administration.company import update_company
from deskline.company.models import COMPANY_ID, Company
from deskline.company.service import get_company
from deskline.console.views.table_view import TableView
from deskline.context import AppContext
from deskline.database import DatabaseSession

COUNTRY_CHOICES = sorted(
    ((code, Locale("en").territories[code]) for code in phonenumbers.SUPPORTED_REGIONS),
    key=lambda choice: choice[1],
)


class CompanyView(TableView[Company]):
    """Edits the only row. Its list URL, which the menu and Save use, redirects to the form."""

    model = Company
    key = "company"
    menu_label = "Company"
    display_name = "company"
    icon = "fa-solid fa-building"
    edit_template = "company.html"
    searchable_fields = ("name",)
    form_layout = (
        "name",
        ("region_code", "allowed_countries"),
        ("first_park_slot", "last_park_slot"),
        "video_enabled",
        "recording_allowed",
        "sms_enabled",
        "transcription_enabled",
    )

    def __init__(self, context: AppContext) -> None:
        self.fields = [
            StringField("name", label="Company name", required=True),
            EnumField(
                "region_code",
                label="Region",
                choices=COUNTRY_CHOICES,
                required=True,
                help_text="Numbers without a country code are read in this region.",
            ),
            EnumField(
                "allowed_countries",
                label="Other allowed countries",
                choices=COUNTRY_CHOICES,
                multiple=True,
                help_text="Calls and SMS reach only your region and these countries.",
            ),
            IntegerField("first_park_slot", required=True),
            IntegerField("last_park_slot", required=True),
            BooleanField("video_enabled", label="Video", help_text="Video calls with colleagues."),
            BooleanField(
                "recording_allowed",
                label="Call recording",
                help_text="Users can record their calls. Both parties hear a tone.",
            ),
            BooleanField(
                "sms_enabled",
                label="SMS",
                help_text="Users can text from company numbers. Needs an SMS gateway.",
            ),
            BooleanField(
                "transcription_enabled",
                label="Voicemail transcription",
                help_text="Voicemail gets an automatic transcript from "
                f"{context.gateways.transcriber.engine_name}.",
            ),
        ]
        super().__init__(context)

    def can_create(self, request: Request) -> bool:
        return False

    def can_delete(self, request: Request) -> bool:
        return False

    def parse_primary_key(self, pk: object) -> int:
        return COMPANY_ID

    async def find_by_pk(self, request: Request, pk: object) -> Company:
        async with self.context.database.open_session() as session:
            return await get_company(session)

    async def repr(self, obj: Company, request: Request) -> str:
        return obj.name

    async def save_instance(
        self, session: DatabaseSession, instance: Company | None, values: dict[str, Any]
    ) -> Company:
        await update_company(self.context, session, values)
        return await get_company(session)


async def redirect_to_company_form(request: Request) -> Response:
    url = request.url_for("admin:edit", key=CompanyView.key).include_query_params(pk=COMPANY_ID)
    return RedirectResponse(url)
