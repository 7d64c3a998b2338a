from datetime import datetime, timedelta
from uuid import uuid4

from deskline.calls.history.models import CallRecordRow
from deskline.calls.types import CallDirection, CallEndReason, CallResult
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import User
from dev.seed.demo_company import DemoCompany
from dev.seed.people import EXTERNAL_CONTACTS

HISTORY_DAY_COUNT = 28
EXTERNAL_CALL_SHARE = 0.4
VIDEO_CALL_SHARE = 0.1

Outcome = tuple[CallDirection, CallResult, CallEndReason]
MISSED: Outcome = (CallDirection.IN, CallResult.MISSED, CallEndReason.MISSED)
WEIGHT_BY_OUTCOME: dict[Outcome, int] = {
    (CallDirection.IN, CallResult.ANSWERED, CallEndReason.REMOTE_HUNG_UP): 8,
    (CallDirection.OUT, CallResult.ANSWERED, CallEndReason.HUNG_UP): 9,
    MISSED: 2,
    (CallDirection.IN, CallResult.DECLINED, CallEndReason.DECLINED): 1,
    (CallDirection.OUT, CallResult.MISSED, CallEndReason.NO_ANSWER): 1,
}


async def seed_call_history(
    context: AppContext, session: DatabaseSession, demo: DemoCompany
) -> None:
    for user in demo.test_users:
        latest_record = _create_record(demo, user, demo.now - timedelta(minutes=12), MISSED)
        latest_record.is_unseen = True
        session.add(latest_record)
        for started_at in _choose_start_times(demo):
            [outcome] = demo.random.choices([*WEIGHT_BY_OUTCOME], [*WEIGHT_BY_OUTCOME.values()])
            session.add(_create_record(demo, user, started_at, outcome))


def _choose_start_times(demo: DemoCompany) -> list[datetime]:
    """Returns three times in the last hours, and a few in the office hours of each earlier day."""
    start_times = [demo.now - timedelta(minutes=minutes) for minutes in (47, 95, 170)]
    midnight = demo.now.astimezone().replace(hour=0, minute=0, second=0)
    for day_index in range(1, HISTORY_DAY_COUNT):
        day = midnight - timedelta(days=day_index)
        call_count = demo.random.randint(2, 6) if day.weekday() < 5 else 0
        start_times += [
            day + timedelta(hours=demo.random.uniform(9, 17)) for _ in range(call_count)
        ]
    return start_times


def _create_record(
    demo: DemoCompany, user: User, started_at: datetime, outcome: Outcome
) -> CallRecordRow:
    direction, result, end_reason = outcome
    record = CallRecordRow(
        id=uuid4(),
        user_id=user.id,
        direction=direction,
        started_at=started_at,
        duration_sec=demo.random.randint(20, 900) if result is CallResult.ANSWERED else 0,
        result=result,
        end_reason=end_reason,
    )
    if demo.random.random() < EXTERNAL_CALL_SHARE:
        record.remote_number, record.remote_name = demo.random.choice([*EXTERNAL_CONTACTS.items()])
        record.caller_id_used = user.default_caller_id if direction is CallDirection.OUT else None
    else:
        colleague = demo.random.choice(
            [other for other in demo.users.values() if other is not user]
        )
        record.remote_number, record.remote_name = colleague.extension, colleague.name
        record.remote_user_id = colleague.id
        record.is_video = demo.random.random() < VIDEO_CALL_SHARE
    return record
