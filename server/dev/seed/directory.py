from deskline.auth.passwords import hash_password
from deskline.company.models import CompanyNumber
from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.database import DatabaseSession
from deskline.directory.models import Favorite, User
from dev.seed import people
from dev.seed.demo_company import DemoCompany

FAVORITE_USERNAMES = ("maya", "leo", "amara", "daniel")


async def seed_directory(context: AppContext, session: DatabaseSession) -> DemoCompany:
    company = await get_company(session)
    company.name = "Alder & Finch Supply"
    company.sms_enabled = company.recording_allowed = True
    company.transcription_enabled = company.video_enabled = True

    users = {
        person.username: _create_user(person, str(extension))
        for extension, person in enumerate(people.PEOPLE, start=people.FIRST_EXTENSION)
    }
    demo = DemoCompany(users, context.clock.get_time())
    for user in users.values():
        user.set_up_at = demo.now
    session.add_all(users.values())
    password_hash = await hash_password(people.TEST_PASSWORD)
    for user in demo.test_users:
        direct_number = f"+12025550{user.extension}"
        user.password_hash = password_hash
        user.caller_ids = [direct_number, people.MAIN_NUMBER, people.SALES_NUMBER]
        user.default_caller_id = direct_number
        session.add(
            CompanyNumber(number=direct_number, label=user.name, route_extension=user.extension)
        )
    for number, label, username in (
        (people.MAIN_NUMBER, "Main line", "maya"),
        (people.SALES_NUMBER, "Sales", "leo"),
        (people.SUPPORT_NUMBER, "Support", "priya"),
    ):
        extension = users[username].extension
        session.add(CompanyNumber(number=number, label=label, route_extension=extension))
    await session.flush()

    session.add_all(
        Favorite(user_id=user.id, colleague_id=users[username].id)
        for user in demo.test_users
        for username in FAVORITE_USERNAMES
        if username != user.username
    )
    return demo


def _create_user(person: people.Person, extension: str) -> User:
    return User(
        name=person.name,
        username=person.username,
        email=f"{person.username}@example.com",
        extension=extension,
        role=person.role,
        caller_ids=[people.MAIN_NUMBER],
        default_caller_id=people.MAIN_NUMBER,
        manual_status=person.status,
        status_note=person.note,
    )
