from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.queues.models import Queue, QueueKind, QueueMember
from dev.seed.demo_company import DemoCompany

# The name, number, kind, maximum wait in seconds, members and overflow user of each.
QUEUES = (
    ("Sales", "600", QueueKind.QUEUE, 300, ("leo", "ben", "carmen", "wes"), "vera"),
    ("Support", "601", QueueKind.QUEUE, 300, ("maya", "daniel", "hiro", "jonah", "zoe"), "vera"),
    ("Front desk", "602", QueueKind.RING_GROUP, 20, ("maya", "leo"), "amara"),
)


async def seed_queues(context: AppContext, session: DatabaseSession, demo: DemoCompany) -> None:
    for name, number, kind, max_wait_sec, usernames, overflow_username in QUEUES:
        queue = Queue(
            name=name,
            number=number,
            kind=kind,
            max_wait_sec=max_wait_sec,
            overflow_target=demo.users[overflow_username].extension,
        )
        session.add(queue)
        await session.flush()
        session.add_all(
            QueueMember(queue_id=queue.id, user_id=demo.users[username].id)
            for username in usernames
        )
