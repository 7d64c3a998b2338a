import psycopg
import pytest
from sqlalchemy import make_url

from dev.database_setup import (
    DatabaseSetupError,
    create_database_if_missing,
    describe_database_error,
)
from tests.support.databases import create_temporary_database, run_maintenance_statement
from tests.support.ports import find_free_port


def test_missing_database_is_created():
    with create_temporary_database() as url:
        database_name = make_url(url).database
        run_maintenance_statement(f"DROP DATABASE {database_name}")

        create_database_if_missing(url)

        with psycopg.connect(url) as connection:
            assert connection.info.dbname == database_name


def test_unreachable_server_gets_one_line_with_the_start_command():
    with pytest.raises(DatabaseSetupError, match=r"^[^\n]+not reachable[^\n]+Run: [^\n]+start"):
        create_database_if_missing(f"postgresql://127.0.0.1:{find_free_port()}/deskline")


@pytest.mark.parametrize(
    ("error_text", "expected_command"),
    [
        ('FATAL:  role "ada" does not exist\n', "createuser --createdb --pwprompt ada"),
        ('FATAL:  password authentication failed for user "ada"\n', "export DATABASE_URL="),
        ("fe_sendauth: no password supplied\n", "export DATABASE_URL="),
        ("permission denied to create database", "createdb --owner ada deskline"),
    ],
)
def test_refusal_gets_one_line_with_the_fixing_command(error_text, expected_command):
    url = make_url("postgresql://ada:hunter2@localhost/deskline")

    [line] = describe_database_error(url, error_text).splitlines()

    assert expected_command in line.partition("Run: ")[2]
    assert "hunter2" not in line
