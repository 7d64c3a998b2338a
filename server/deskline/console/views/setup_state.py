from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Row


@dataclass(frozen=True)
class SetupState:
    label: str
    # The color of the badge: success, primary, warning, danger or muted.
    tone: str


def get_setup_state(user: Row[*tuple[Any, ...]], now: datetime) -> SetupState:
    """Describes how far a row of UserView's statement has come in setting up the app."""
    if user.is_disabled:
        return SetupState("Disabled", "danger")
    if user.device_count:
        return SetupState("Signed in", "success")
    if user.mail_error:
        return SetupState("Mail failed", "danger")
    if user.code_expires_at and not user.code_used_at and now < user.code_expires_at:
        return SetupState("Invited", "primary")
    if user.set_up_at and user.has_password:
        return SetupState("Signed out", "muted")
    if user.code_expires_at:
        return SetupState("Needs a new code", "warning")
    return SetupState("Not invited", "muted")
