"""Creates users and setup codes without the console's checks."""

from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import Integer, cast, func, select, update

from deskline.auth.passwords import ARGON2
from deskline.auth.setup_codes import issue_setup_code
from deskline.database import DatabaseSession
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.directory.models import Role, User
from deskline.schemas import ApiModel
from dev.api.changes import convert_to_columns, publish_change
from dev.app_link import get_app_link
from dev.media.samples import create_tone
from dev.seed.people import TEST_PASSWORD
from dev.simulation.simulator import SimulatorDependency

FIRST_GENERATED_EXTENSION = 2001
EXTENSION_LOCK_KEY = 2001

router = APIRouter()


class CreateUserRequest(ApiModel):
    name: str | None = None
    extension: str | None = None
    role: Role = Role.EMPLOYEE
    caller_ids: list[str] = Field(default_factory=list)
    desk_phone: str | None = None
    has_password: bool = True
    simulated_tone_hz: int | None = None
    """Gives the user a simulated phone that answers every call and plays this tone."""


class CreatedUser(ApiModel):
    id: UUID
    name: str
    username: str
    extension: str
    password: str = TEST_PASSWORD


class SetupCodeRequest(ApiModel):
    is_expired: bool = False


class SetupCodeResponse(ApiModel):
    token: str
    text: str
    link: str
    app_link: str


@router.post("/users")
async def create_user(
    body: CreateUserRequest,
    context: ContextDependency,
    session: SessionDependency,
    simulator: SimulatorDependency,
) -> CreatedUser:
    extension = body.extension or await _generate_extension(session)
    user = User(
        name=body.name or f"User {extension}",
        username=f"user{extension}",
        email=f"user{extension}@example.com",
        extension=extension,
        role=body.role,
        caller_ids=body.caller_ids,
        default_caller_id=next(iter(body.caller_ids), None),
        desk_phone=body.desk_phone,
        password_hash=_get_test_password_hash() if body.has_password else None,
    )
    session.add(user)
    publish_change(context, session)
    await session.commit()
    if body.simulated_tone_hz:
        await simulator.start_phone(user.id, create_tone(body.simulated_tone_hz))
    return CreatedUser.model_validate(user)


@router.patch("/users/{user_id}", status_code=204)
async def update_user(
    user_id: UUID, body: dict[str, Any], context: ContextDependency, session: SessionDependency
) -> None:
    """Sets any columns, named in camelCase."""
    statement = update(User).where(User.id == user_id).values(convert_to_columns(body))
    role = (await session.scalars(statement.returning(User.role))).one()
    session.run_after_commit(context.hub.set_user_role, user_id, role)
    session.run_after_commit(context.presence.publish_presence, user_id)
    publish_change(context, session)


@router.post("/users/{user_id}/setup-code")
async def create_setup_code(
    user_id: UUID, body: SetupCodeRequest, context: ContextDependency, session: SessionDependency
) -> SetupCodeResponse:
    ttl = timedelta(hours=-1 if body.is_expired else 24)
    code = await issue_setup_code(context, session, user_id, ttl)
    return SetupCodeResponse(
        token=code.token, text=code.text, link=code.link, app_link=get_app_link(code)
    )


async def _generate_extension(session: DatabaseSession) -> str:
    await session.execute(select(func.pg_advisory_xact_lock(EXTENSION_LOCK_KEY)))
    highest_extension = await session.scalar(select(func.max(cast(User.extension, Integer))))
    return str(max(FIRST_GENERATED_EXTENSION, (highest_extension or 0) + 1))


@lru_cache
def _get_test_password_hash() -> str:
    return ARGON2.hash(TEST_PASSWORD)
