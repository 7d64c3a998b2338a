import pytest

from tests.support.databases import refuse_connections


@pytest.mark.private_database
async def test_page_says_that_the_database_is_unreachable(context, console):
    await refuse_connections(context)

    response = await console.get("users/list")

    assert response.status_code == 503
    assert "The database is unreachable" in response.text
