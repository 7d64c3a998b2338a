from uuid import UUID

from fastapi import APIRouter

from deskline.auth.dependencies import CurrentUser
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.directory.colleagues import load_colleagues, set_favorite
from deskline.directory.profile import load_me, set_default_caller_id, set_forwarding_rule
from deskline.directory.schemas import Colleague, ForwardingRule, Me, MeUpdate

router = APIRouter(tags=["directory"])


@router.get("/me")
async def get_me(user: CurrentUser, session: SessionDependency) -> Me:
    return await load_me(session, user)


@router.patch("/me")
async def update_me(
    body: MeUpdate, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> Me:
    set_default_caller_id(context, session, user, body.default_caller_id)
    return await load_me(session, user)


@router.put("/me/forwarding")
async def update_forwarding(
    body: ForwardingRule, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> Me:
    """With mode `off`, `target` is ignored and the stored one is kept."""
    await set_forwarding_rule(context, session, user, body)
    return await load_me(session, user)


@router.get("/colleagues")
async def list_colleagues(
    user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> list[Colleague]:
    """Every enabled user except the caller."""
    return await load_colleagues(context, session, user)


@router.put("/colleagues/{colleague_id}/favorite", status_code=204)
async def add_favorite(
    colleague_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> None:
    await set_favorite(context, session, user, colleague_id, is_favorite=True)


@router.delete("/colleagues/{colleague_id}/favorite", status_code=204)
async def remove_favorite(
    colleague_id: UUID, user: CurrentUser, context: ContextDependency, session: SessionDependency
) -> None:
    await set_favorite(context, session, user, colleague_id, is_favorite=False)
