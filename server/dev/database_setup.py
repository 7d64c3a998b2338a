import getpass
import shlex
import sys

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

CONNECT_TIMEOUT_SEC = 5


class DatabaseSetupError(Exception):
    """Its message is one line that ends with the command that fixes the problem."""


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    try:
        try:
            _connect(url).close()
        except psycopg.OperationalError as error:
            if f'database "{url.database}" does not exist' not in str(error):
                raise
            with _connect(url.set(database="postgres")) as connection:
                database_name = sql.Identifier(str(url.database))
                connection.execute(sql.SQL("CREATE DATABASE {}").format(database_name))
    except psycopg.Error as error:
        raise DatabaseSetupError(describe_database_error(url, str(error))) from error


def describe_database_error(url: URL, error_text: str) -> str:
    role = url.username or getpass.getuser()
    address = f"{url.host or 'localhost'}:{url.port or 5432}"
    is_macos = sys.platform == "darwin"
    superuser_prefix = "" if is_macos else "sudo -u postgres "
    create_role_command = f"{superuser_prefix}createuser --createdb --pwprompt {shlex.quote(role)}"
    export_command = f"export DATABASE_URL=postgresql://{role}:<password>@{address}/{url.database}"

    if f'role "{role}" does not exist' in error_text:
        return f"PostgreSQL has no role {role!r}. Run: {create_role_command}"
    # With password authentication, PostgreSQL does not reveal whether the role exists.
    if "password" in error_text:
        return (
            f"PostgreSQL needs the right password for role {role!r} (to create the role: "
            f"{create_role_command}). Run: {export_command}"
        )
    if "permission denied to create database" in error_text:
        command = f"{superuser_prefix}createdb --owner {shlex.quote(role)} {url.database}"
        return f"Role {role!r} may not create database {url.database!r}. Run: {command}"
    if "FATAL" in error_text:
        reason = error_text.partition("FATAL:")[2].strip().splitlines()[0]
        return f"PostgreSQL at {address} refused the connection: {reason}. Run: {export_command}"
    command = "brew services start postgresql" if is_macos else "sudo service postgresql start"
    return f"PostgreSQL is not reachable at {address} (see DATABASE_URL). Run: {command}"


def _connect(url: URL) -> psycopg.Connection:
    connection_string = url.render_as_string(hide_password=False)
    return psycopg.connect(connection_string, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC)
