import asyncio

import pytest
from typer.testing import CliRunner

from deskline.auth.models import Administrator
from deskline.auth.passwords import verify_password
from deskline.cli import app as cli_app
from deskline.directory.models import User
from tests.support.factory import PASSWORD

USERS_TEXT = """name;username;email;extension;caller IDs
Ana Ruiz;Ana;ana@example.com;101;020 7946 0018
Ben Okafor;ben;ben@example.com;102;
"""


def run_command(arguments, environment, stdin=None):
    return CliRunner().invoke(cli_app, arguments, input=stdin, env=environment)


@pytest.fixture
def run_with_database(database_url):
    # The command starts its own event loop, so it needs another thread.
    return lambda *arguments, stdin=None: asyncio.to_thread(
        run_command, arguments, {"DATABASE_URL": database_url}, stdin
    )


@pytest.fixture
def users_path(tmp_path):
    path = tmp_path / "users.csv"
    path.write_text(USERS_TEXT)
    return str(path)


def test_dry_run_prints_users_without_settings(users_path):
    arguments = ["import-users", users_path, "--dry-run", "--region", "gb"]

    result = run_command(arguments, {"DATABASE_URL": None})

    assert result.stdout.splitlines() == [
        "Ana Ruiz\tana\tana@example.com\t101\temployee\t+442079460018",
        "Ben Okafor\tben\tben@example.com\t102\temployee\t",
    ]


def test_serve_names_missing_secrets():
    result = run_command(["serve"], {"SECRET_KEY": None})

    assert result.exit_code == 1
    assert "SECRET_KEY: not set" in result.stderr


async def test_import_reads_numbers_in_company_region(factory, run_with_database, users_path):
    await factory.update_company(region_code="GB")

    await run_with_database("import-users", users_path)

    [user] = await factory.load_rows(User, username="ana")
    assert user.default_caller_id == "+442079460018"


async def test_import_reaches_running_apps(factory, run_with_database, users_path):
    device = await factory.create_device()
    socket = await factory.open_socket(device)

    await run_with_database("import-users", users_path, "--region", "GB")

    await socket.receive_event("directory.changed")
    assert len((await device.get("/colleagues")).json()) == 2


async def test_conflict_in_one_row_imports_no_user(factory, run_with_database, users_path):
    await factory.create_user(name="Cleo", extension="102")

    result = await run_with_database("import-users", users_path, "--region", "GB")

    assert result.stderr == "Row 3, extension: 102 already belongs to Cleo.\n"
    assert len(await factory.load_rows(User)) == 1


async def test_create_admin_prompts_for_password(factory, run_with_database):
    await run_with_database("create-admin", "Root", stdin=f"{PASSWORD}\n{PASSWORD}\n")

    [administrator] = await factory.load_rows(Administrator, username="root")
    assert await verify_password(PASSWORD, administrator.password_hash)


async def test_create_admin_rejects_short_password(run_with_database):
    result = await run_with_database("create-admin", "root", "--password", "short")

    assert (result.exit_code, result.stderr) == (1, "password: Use at least 10 characters.\n")


async def test_reset_admin_password_replaces_password(factory, run_with_database):
    await factory.save_row(Administrator(username="root", password_hash="forgotten"))

    await run_with_database("reset-admin-password", "root", "--password", PASSWORD)

    [administrator] = await factory.load_rows(Administrator)
    assert await verify_password(PASSWORD, administrator.password_hash)
