from typing import Any

from markupsafe import Markup
from sqlalchemy import Row
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import ActionSelection, action, flash, row_action
from starlette_admin.exceptions import ActionFailed

from deskline.administration.invitation_queue import queue_setup_mails
from deskline.administration.invitations import mail_setup_code
from deskline.administration.users import set_user_disabled
from deskline.auth.service import reset_password
from deskline.auth.setup_codes import SetupCode, issue_setup_code
from deskline.console.views.rendering import render_page
from deskline.console.views.table_view import TableView
from deskline.database import DatabaseSession
from deskline.directory.models import User
from deskline.mail.mailer import MailError

DANGER_BUTTON_CLASS = "action.modal_confirm_button_delete"


def render_user_name(request: Request, user: Row[*tuple[Any, ...]]) -> str:
    """Names the user in a confirmation dialog."""
    return Markup('<p class="fw-bold mt-3 mb-0">{} · {}</p>').format(user.name, user.extension)


class UserActions(TableView[User]):
    actions = ("mail_codes",)
    row_actions = (
        "edit",
        "show_code",
        "mail_code",
        "reset_password",
        "disable",
        "enable",
        "delete",
    )

    async def is_row_action_allowed_for_obj(
        self, request: Request, name: str, obj: Row[*tuple[Any, ...]]
    ) -> bool:
        return name in ("edit", "enable", "delete") if obj.is_disabled else name != "enable"

    @row_action(
        name="show_code",
        text="Show setup code",
        header="Create a setup code?",
        icon_class="fa-solid fa-qrcode",
        confirmation="Any earlier code of this user stops working.",
        form=render_user_name,
        submit_btn_text="Create code",
        custom_response=True,
    )
    async def show_code(self, request: Request, pk: str) -> Response:
        async with self.context.database.open_session() as session:
            user = await self._load_user(session, pk)
            code = await issue_setup_code(self.context, session, user.id)
        return self._render_code(request, user, code)

    @row_action(
        name="mail_code",
        text="Mail setup code",
        header="Mail a setup code?",
        icon_class="fa-solid fa-envelope",
        confirmation="Any earlier code of this user stops working.",
        form=render_user_name,
        submit_btn_text="Send mail",
    )
    async def mail_code(self, request: Request, pk: str) -> None:
        await self._mail_codes(request, [pk])

    @action(
        name="mail_codes",
        text="Mail setup codes",
        header="Mail setup codes?",
        icon_class="fa-solid fa-envelope",
        confirmation="Each selected user gets a new code. Their earlier codes stop working.",
        submit_btn_text="Send mails",
    )
    async def mail_codes(self, request: Request, selection: ActionSelection) -> None:
        await self._mail_codes(request, await selection.pks())

    @row_action(
        name="reset_password",
        text="Reset password",
        header="Reset the password?",
        icon_class="fa-solid fa-key",
        confirmation="This signs the user out everywhere, and creates a setup code for choosing "
        "a new password.",
        form=render_user_name,
        submit_btn_text="Reset password",
        submit_btn_class=DANGER_BUTTON_CLASS,
        custom_response=True,
    )
    async def reset_user_password(self, request: Request, pk: str) -> Response:
        async with self.context.database.open_session() as session:
            user = await self._load_user(session, pk)
            code = await reset_password(self.context, session, user)
        flash(request, f"The password of {user.name} was reset.", "success")
        return self._render_code(request, user, code)

    @row_action(
        name="disable",
        text="Disable",
        header="Disable this user?",
        icon_class="fa-solid fa-ban",
        confirmation="This signs the user out everywhere and hides them from the directory. "
        "Their extension and data stay.",
        form=render_user_name,
        submit_btn_text="Disable user",
        submit_btn_class=DANGER_BUTTON_CLASS,
    )
    async def disable_user(self, request: Request, pk: str) -> None:
        async with self.context.database.open_session() as session:
            user = await self._load_user(session, pk)
            await set_user_disabled(self.context, session, user, is_disabled=True)
        flash(request, f"{user.name} is disabled.", "success")

    @row_action(name="enable", text="Enable", icon_class="fa-solid fa-circle-check")
    async def enable_user(self, request: Request, pk: str) -> None:
        async with self.context.database.open_session() as session:
            user = await self._load_user(session, pk)
            await set_user_disabled(self.context, session, user, is_disabled=False)
        flash(request, f"{user.name} can sign in again.", "success")

    @row_action(
        name="delete",
        text="Remove",
        header="Remove this user?",
        icon_class="fa-solid fa-trash",
        confirmation="This permanently deletes the user with their call history and voicemail, "
        "and frees their extension.",
        form=render_user_name,
        submit_btn_text="Remove user",
        submit_btn_class=DANGER_BUTTON_CLASS,
    )
    async def row_action_3_delete(self, request: Request, pk: str) -> None:
        """Overrides the built-in action, after which the detail page returns to the list."""
        async with self.context.database.open_session() as session:
            user = await self._load_user(session, pk)
            await self.delete_instance(session, user)
        flash(request, f"{user.name} was removed. Extension {user.extension} is free.", "success")

    async def _mail_codes(self, request: Request, pks: list[str]) -> None:
        mailer = self.context.gateways.mailer
        if mailer is None:
            raise ActionFailed("No mail server is set. Set SMTP_HOST, or use Show setup code.")
        users = [user for user in await self.find_by_pks(request, pks) if not user.is_disabled]
        if not users:
            raise ActionFailed("Disabled users cannot get a setup code.")
        # The first mail shows a wrong setting at once. The rest would outlast the request.
        first_user, *other_users = users
        try:
            await mail_setup_code(self.context, mailer, first_user.id)
        except MailError as error:
            flash(request, f"The mail to {first_user.email} failed: {error}"[:500], "error")
        else:
            flash(request, f"A setup code was mailed to {first_user.email}.", "success")
        if other_users:
            await queue_setup_mails(self.context, [user.id for user in other_users])
            flash(request, f"Sending {len(other_users):,} more. The App column shows each result.")

    async def _load_user(self, session: DatabaseSession, pk: str) -> User:
        for user in await self.load_instances(session, [pk]):
            return user
        raise HTTPException(404, "This user no longer exists.")

    def _render_code(self, request: Request, user: User, code: SetupCode) -> Response:
        qr_code_uri = code.create_qr_code().svg_data_uri(light="white", omitsize=True)
        values = {"title": "Setup code", "user": user, "code": code, "qr_code_uri": qr_code_uri}
        return render_page(request, "setup_code.html", values)
