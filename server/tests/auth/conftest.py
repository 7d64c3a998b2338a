import pytest

from deskline.auth.passwords import hash_password
from deskline.auth.setup_codes import issue_setup_code
from tests.support.factory import PASSWORD


@pytest.fixture
async def user(factory):
    return await factory.create_user(username="ana", password_hash=await hash_password(PASSWORD))


@pytest.fixture
def issue_code(context):
    async def issue(user):
        async with context.database.open_session() as session:
            return await issue_setup_code(context, session, user.id)

    return issue


@pytest.fixture
def log_in(client):
    return lambda username="ana", password=PASSWORD: client.post(
        "/auth/login", json={"username": username, "password": password}
    )
