import os
import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

from deskline.database import Base

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/deskline"))


def get_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def run_maintenance_statement(statement):
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


async def refuse_connections(context):
    """Makes the app's database unreachable. The test needs the `private_database` marker."""
    await context.background_tasks.wait_until_idle()
    engine = context.database.engine
    run_maintenance_statement(f"ALTER DATABASE {engine.url.database} ALLOW_CONNECTIONS false")
    await engine.dispose()


def drop_database(name):
    """`WITH (FORCE)` would fail during an autovacuum, which this role may not terminate."""
    run_maintenance_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    run_maintenance_statement(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        f" WHERE datname = '{name}' AND usename = current_user"
    )
    run_maintenance_statement(f"DROP DATABASE {name}")


@contextmanager
def create_temporary_database(template_url=None):
    """Yields the URL of a new database on DATABASE_URL's server, and then drops it."""
    name = f"deskline_test_{secrets.token_hex(6)}"
    template_name = make_url(template_url).database if template_url else "template0"
    run_maintenance_statement(f"CREATE DATABASE {name} TEMPLATE {template_name}")
    try:
        yield get_database_url(name)
    finally:
        drop_database(name)


class ReusableDatabase:
    """A migrated database that tests use in turn. Resetting it is far cheaper than cloning it."""

    def __init__(self, url, connection):
        self.url = url
        self._connection = connection
        # A commit then does not wait for the disk. Only a crash of PostgreSQL could show it.
        connection.execute(f"ALTER DATABASE {connection.info.dbname} SET synchronous_commit = off")
        connection.execute("SET synchronous_commit = off")
        connection.execute("CREATE TEMPORARY TABLE initial_company AS TABLE company")

    def reset(self):
        """Closes every other connection, and leaves only the rows that the migrations insert."""
        table_names = [table.name for table in reversed(Base.metadata.sorted_tables)]
        self._connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )
        self._connection.execute(";".join(f"DELETE FROM {name}" for name in table_names))
        # Without it, the space that earlier tests freed would decide the order of unsorted rows.
        self._connection.execute(f"VACUUM {', '.join(table_names)}")
        self._connection.execute("INSERT INTO company TABLE initial_company")


@contextmanager
def create_reusable_database(template_url):
    with (
        create_temporary_database(template_url) as url,
        psycopg.connect(url, autocommit=True) as connection,
    ):
        yield ReusableDatabase(url, connection)
