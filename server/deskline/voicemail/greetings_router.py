from uuid import UUID

from fastapi import APIRouter

from deskline.auth.dependencies import CurrentUser
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.voicemail import greetings
from deskline.voicemail.schemas import ActiveGreetingRequest, CreateGreetingRequest, Greeting

router = APIRouter(prefix="/greetings", tags=["voicemail"])


@router.get("")
async def list_greetings(session: SessionDependency, user: CurrentUser) -> list[Greeting]:
    """Newest first."""
    return list(map(Greeting.model_validate, await greetings.list_greetings(session, user.id)))


@router.post("", status_code=201)
async def create_greeting(
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
    body: CreateGreetingRequest,
) -> Greeting:
    """Takes MP4, WebM, Ogg or WAV audio of at most 120 s. The new greeting is not active."""
    greeting = await greetings.create_greeting(
        context, session, user.id, body.greeting_id, body.file_key
    )
    return Greeting.model_validate(greeting)


@router.put("/active", status_code=204)
async def set_active_greeting(
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
    body: ActiveGreetingRequest,
) -> None:
    await greetings.set_active_greeting(context, session, user.id, body.greeting_id)


@router.delete("/{greeting_id}", status_code=204)
async def delete_greeting(
    context: ContextDependency, session: SessionDependency, user: CurrentUser, greeting_id: UUID
) -> None:
    await greetings.delete_greeting(context, session, user.id, greeting_id)
