from datetime import datetime
from enum import StrEnum

from sqlalchemy import Case, case, select

from deskline.auth.models import DeviceSession, QueuedSetupMail, SetupToken
from deskline.directory.models import User


class SetupState(StrEnum):
    """A user's progress in setting up the app. Each value is the label of its badge."""

    DISABLED = "Disabled"
    SIGNED_IN = "Signed in"
    MAIL_QUEUED = "Mail queued"
    MAIL_FAILED = "Mail failed"
    INVITED = "Invited"
    SIGNED_OUT = "Signed out"
    NEEDS_CODE = "Needs a new code"
    NOT_INVITED = "Not invited"


BADGE_TONE_BY_STATE = {
    SetupState.DISABLED: "danger",
    SetupState.SIGNED_IN: "success",
    SetupState.MAIL_QUEUED: "primary",
    SetupState.MAIL_FAILED: "danger",
    SetupState.INVITED: "primary",
    SetupState.SIGNED_OUT: "muted",
    SetupState.NEEDS_CODE: "warning",
    SetupState.NOT_INVITED: "muted",
}


def create_setup_state_column(now: datetime) -> Case[str]:
    """For a statement that outer-joins User to SetupToken."""
    return case(
        (User.is_disabled, SetupState.DISABLED),
        (User.id.in_(select(DeviceSession.user_id)), SetupState.SIGNED_IN),
        (User.id.in_(select(QueuedSetupMail.user_id)), SetupState.MAIL_QUEUED),
        (SetupToken.mail_error.is_not(None), SetupState.MAIL_FAILED),
        (SetupToken.used_at.is_(None) & (SetupToken.expires_at > now), SetupState.INVITED),
        (User.set_up_at.is_not(None) & User.password_hash.is_not(None), SetupState.SIGNED_OUT),
        (SetupToken.expires_at.is_not(None), SetupState.NEEDS_CODE),
        else_=SetupState.NOT_INVITED,
    )


def find_setup_state(label: str) -> SetupState | None:
    return next((state for state in SetupState if state.lower() == label.lower()), None)
