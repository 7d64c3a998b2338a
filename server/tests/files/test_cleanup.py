import pytest
from sqlalchemy import delete

from deskline.directory.models import User
from deskline.files.models import FilePurpose
from tests.files.uploads import create_upload, list_stored_keys


@pytest.fixture
async def user(factory):
    return await factory.create_user()


async def store_voicemail(context, session, user):
    return await context.files.store_file(
        session,
        b"a",
        purpose=FilePurpose.VOICEMAIL,
        owner_id=user.id,
        name="a.m4a",
        mime="audio/mp4",
    )


@pytest.fixture
async def voicemail_file(context, user):
    async with context.database.open_session() as session:
        return await store_voicemail(context, session, user)


async def test_unreferenced_upload_expires_after_3_days(factory, settings, advance_time):
    key = await create_upload(await factory.create_device())

    await advance_time(days=2, hours=23)
    assert list_stored_keys(settings) == [key]
    await advance_time(hours=8)
    assert list_stored_keys(settings) == []


async def test_stored_audio_never_expires(settings, voicemail_file, advance_time):
    await advance_time(days=4)

    assert list_stored_keys(settings) == [voicemail_file.key]


async def test_content_of_a_rolled_back_row_is_deleted(context, settings, user, advance_time):
    async with context.database.open_session() as session:
        await store_voicemail(context, session, user)
        await session.rollback()

    await advance_time(days=4)

    assert list_stored_keys(settings) == []


async def test_removed_users_audio_is_deleted(context, settings, voicemail_file, advance_time):
    async with context.database.open_session() as session:
        await session.execute(delete(User))

    await advance_time(hours=7)

    assert list_stored_keys(settings) == []


async def test_rolled_back_deletion_keeps_the_content(context, settings, voicemail_file):
    async with context.database.open_session() as session:
        await context.files.delete_file(session, voicemail_file.key)
        await session.rollback()

    await context.background_tasks.wait_until_idle()
    assert list_stored_keys(settings) == [voicemail_file.key]
