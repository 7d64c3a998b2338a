from sqlalchemy import exists, select

from deskline.context import AppContext
from deskline.directory.models import User
from dev.seed.administrator import seed_administrator
from dev.seed.call_history import seed_call_history
from dev.seed.conversations import seed_conversations
from dev.seed.directory import seed_directory
from dev.seed.queues import seed_queues
from dev.seed.voicemails import seed_voicemails

SEED_STEPS = (
    seed_administrator,
    seed_call_history,
    seed_queues,
    seed_conversations,
    seed_voicemails,
)


async def seed_demo_company(context: AppContext) -> None:
    """Seeds a database that has no users, in one transaction."""
    async with context.database.open_session() as session:
        if await session.scalar(select(exists(User))):
            return
        demo = await seed_directory(context, session)
        for seed_step in SEED_STEPS:
            await seed_step(context, session, demo)
