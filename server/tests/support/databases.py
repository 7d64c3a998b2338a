import os
import secrets
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/deskline"))


def get_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def run_maintenance_statement(statement):
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database(template_url=None):
    """Yields the URL of a new database on DATABASE_URL's server, and then drops it."""
    name = f"deskline_test_{secrets.token_hex(6)}"
    template_name = make_url(template_url).database if template_url else "template0"
    run_maintenance_statement(f"CREATE DATABASE {name} TEMPLATE {template_name}")
    try:
        yield get_database_url(name)
    finally:
        run_maintenance_statement(f"DROP DATABASE {name} WITH (FORCE)")
