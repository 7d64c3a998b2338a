import asyncio

from starlette.datastructures import UploadFile
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import CustomView, flash, route

from deskline.administration.user_csv import (
    FILE_SIZE_MESSAGE,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    UserFileError,
)
from deskline.administration.user_file import UserFile, parse_user_file
from deskline.administration.user_import import check_user_file, import_user_file
from deskline.company.service import get_company
from deskline.console.views.rendering import render_page
from deskline.console.views.setup_state import SetupState
from deskline.context import AppContext

PAGE_VALUES = {
    "title": "Import users",
    "max_row_count": MAX_ROW_COUNT,
    "max_file_bytes": MAX_FILE_BYTES,
    "file_size_message": FILE_SIZE_MESSAGE,
}


class UserImportView(CustomView):
    """The browser sends the file twice, for the preview and the import, so nothing is stored."""

    menu_label = "Import users"
    icon = "fa-solid fa-file-import"
    path = "/import"
    route_name = "import_users"

    def __init__(self, context: AppContext) -> None:
        super().__init__()
        self._context = context

    @route("", methods=["GET", "POST"])
    async def index(self, request: Request) -> Response:
        if request.method != "POST":
            return render_page(request, "import.html", PAGE_VALUES)
        try:
            user_file = await self._parse_upload(request)
            async with self._context.database.open_session() as session:
                await import_user_file(session, user_file)
        except UserFileError as error:
            values = {**PAGE_VALUES, "errors": error.messages}
            return render_page(request, "import.html", values, status_code=422)
        message = (
            f"Users imported: {len(user_file.forms_by_row):,}. Select them to mail their codes."
        )
        flash(request, message, "success")
        url = request.url_for("admin:list", key="users")
        return RedirectResponse(url.include_query_params(q=SetupState.NOT_INVITED), status_code=303)

    @route("/preview", methods=["POST"])
    async def preview_import(self, request: Request) -> Response:
        try:
            user_file = await self._parse_upload(request)
            async with self._context.database.open_session() as session:
                await check_user_file(session, user_file)
        except UserFileError as error:
            values = {"errors": error.messages}
            return render_page(request, "import_preview.html", values, status_code=422)
        return render_page(request, "import_preview.html", {"user_file": user_file})

    async def _parse_upload(self, request: Request) -> UserFile:
        async with request.form() as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise UserFileError("Choose a CSV file.")
            content = await upload.read()
        async with self._context.database.open_session() as session:
            company = await get_company(session)
        return await asyncio.to_thread(parse_user_file, content, company.region_code)
