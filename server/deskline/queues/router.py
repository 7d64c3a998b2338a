from uuid import UUID

from fastapi import APIRouter, Depends

from deskline.auth.dependencies import get_current_supervisor
from deskline.dependencies import ContextDependency, SessionDependency
from deskline.queues import service
from deskline.queues.schemas import QueueAgent, QueueStat

router = APIRouter(
    prefix="/queues", tags=["queues"], dependencies=[Depends(get_current_supervisor)]
)


@router.get("")
async def list_queue_stats(
    context: ContextDependency, session: SessionDependency
) -> list[QueueStat]:
    return await service.list_stats(context, session)


@router.get("/{queue_id}/agents")
async def list_queue_agents(
    context: ContextDependency, session: SessionDependency, queue_id: UUID
) -> list[QueueAgent]:
    return await service.list_agents(context, session, queue_id)
