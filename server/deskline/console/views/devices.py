from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette_admin import CustomView, flash, route
from starlette_admin.helpers import detail_url

from deskline.auth.device_sessions import revoke_device_sessions
from deskline.auth.models import DeviceSession
from deskline.context import AppContext


class DeviceView(CustomView):
    """Handles the Sign out buttons on a user's page."""

    path = "/users/{user_id:uuid}/devices/{device_session_id:uuid}/sign-out"
    route_name = "sign_out_device"
    add_to_menu = False

    def __init__(self, context: AppContext) -> None:
        super().__init__()
        self._context = context

    @route("", methods=["POST"])
    async def index(self, request: Request) -> Response:
        user_id = request.path_params["user_id"]
        async with self._context.database.open_session() as session:
            await revoke_device_sessions(
                self._context,
                session,
                DeviceSession.user_id == user_id,
                DeviceSession.id == request.path_params["device_session_id"],
            )
        flash(request, "The device is signed out.", "success")
        return RedirectResponse(detail_url(request, "users", user_id), status_code=303)
