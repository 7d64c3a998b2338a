from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from deskline.directory.models import User
from dev.seed.people import TEST_LOGINS


@dataclass(frozen=True)
class DemoCompany:
    """What each seed step gets. `users` is keyed by username."""

    users: dict[str, User]
    now: datetime
    random: Random = field(default_factory=lambda: Random(1))

    @property
    def test_users(self) -> list[User]:
        return [self.users[person.username] for person in TEST_LOGINS]
