from uuid import UUID

from fastapi import APIRouter

from deskline.auth.dependencies import CurrentUser
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.paging import CursorQuery
from deskline.voicemail import service
from deskline.voicemail.schemas import (
    UnreadVoicemails,
    UpdateVoicemailRequest,
    Voicemail,
    VoicemailPage,
)

router = APIRouter(prefix="/voicemails", tags=["voicemail"])


@router.get("")
async def list_voicemails(
    session: SessionDependency, user: CurrentUser, cursor: CursorQuery = None
) -> VoicemailPage:
    return await service.list_voicemails(session, user.id, cursor)


@router.get("/unread")
async def count_unread_voicemails(
    session: SessionDependency, user: CurrentUser
) -> UnreadVoicemails:
    return UnreadVoicemails(count=await service.count_unread_voicemails(session, user.id))


@router.get("/{voicemail_id}")
async def get_voicemail(
    session: SessionDependency, user: CurrentUser, voicemail_id: UUID
) -> Voicemail:
    return await service.get_voicemail(session, user.id, voicemail_id)


@router.patch("/{voicemail_id}", status_code=204)
async def update_voicemail(
    context: ContextDependency,
    session: SessionDependency,
    user: CurrentUser,
    voicemail_id: UUID,
    body: UpdateVoicemailRequest,
) -> None:
    await service.set_read(context, session, user.id, voicemail_id, body.read)


@router.delete("/{voicemail_id}", status_code=204)
async def delete_voicemail(
    context: ContextDependency, session: SessionDependency, user: CurrentUser, voicemail_id: UUID
) -> None:
    """The voicemail can be restored for 10 minutes. Then its audio is erased."""
    await service.set_deleted(context, session, user.id, voicemail_id, is_deleted=True)


@router.post("/{voicemail_id}/restore", status_code=204)
async def restore_voicemail(
    context: ContextDependency, session: SessionDependency, user: CurrentUser, voicemail_id: UUID
) -> None:
    await service.set_deleted(context, session, user.id, voicemail_id, is_deleted=False)
