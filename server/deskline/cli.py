"""The `deskline` command."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from sqlalchemy.exc import OperationalError

from deskline.administration import administrators
from deskline.administration.company import check_region_code
from deskline.administration.forms import FieldError
from deskline.administration.user_csv import MAX_FILE_BYTES, UserFileError
from deskline.administration.user_import import UserFile, import_user_file, parse_user_file
from deskline.background_tasks import BackgroundTasks
from deskline.company.service import get_company
from deskline.database import Database, DatabaseSession
from deskline.main import run_server
from deskline.migrations import upgrade_database
from deskline.settings import DatabaseSettings, SettingsError, load_settings

DEFAULT_REGION_CODE = "US"

PasswordOption = Annotated[
    str,
    typer.Option(prompt=True, hide_input=True, confirmation_prompt=True, envvar="ADMIN_PASSWORD"),
]

app = typer.Typer(
    help="Runs and administers a Deskline server. Settings come from the environment.",
    add_completion=False,
    no_args_is_help=True,
    # Rich tracebacks can print local variables, which include passwords.
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except (SettingsError, FieldError, UserFileError) as error:
        exit_with_error(str(error))
    except OperationalError as error:
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error.orig}")


@asynccontextmanager
async def open_migrated_session() -> AsyncIterator[DatabaseSession]:
    settings = load_settings(DatabaseSettings)
    upgrade_database(settings.database_url)
    database = Database(settings, BackgroundTasks())
    try:
        async with database.open_session() as session:
            yield session
    finally:
        await database.engine.dispose()


@app.command()
def serve() -> None:
    """Migrate the database and run the server."""
    with report_errors():
        run_server()


@app.command()
def create_admin(username: str, password: PasswordOption) -> None:
    """Create an administrator of the console."""

    async def create_account() -> None:
        async with open_migrated_session() as session:
            await administrators.create_administrator(session, username, password)

    with report_errors():
        asyncio.run(create_account())
    typer.echo(f"Created the administrator {username}. Sign in at /admin.")


@app.command()
def reset_admin_password(username: str, password: PasswordOption) -> None:
    """Set a new password for an administrator."""

    async def set_password() -> None:
        async with open_migrated_session() as session:
            administrator = await administrators.find_administrator(session, username)
            if administrator is None:
                exit_with_error(f"There is no administrator {username}.")
            await administrators.set_administrator_password(administrator, password)

    with report_errors():
        asyncio.run(set_password())
    typer.echo(f"Changed the password of {username}.")


@app.command()
def import_users(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check and print the users, without a database.")
    ] = False,
    region: Annotated[
        str | None,
        typer.Option(
            help="Country of national phone numbers. Default: the company's, or US in a dry run.",
            parser=lambda text: check_region_code(text.upper()),
            metavar="CODE",
        ),
    ] = None,
) -> None:
    """Add the users in a CSV file: all of them, or none if a row is invalid.

    Columns: name, username, email, extension, and optionally role and caller IDs.
    """
    with file.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)

    async def import_content() -> UserFile:
        async with open_migrated_session() as session:
            user_file = parse_user_file(content, region or (await get_company(session)).region_code)
            await import_user_file(session, user_file)
        return user_file

    with report_errors():
        if dry_run:
            user_file = parse_user_file(content, region or DEFAULT_REGION_CODE)
            print_users(user_file)
        else:
            user_file = asyncio.run(import_content())
            typer.echo(f"Users imported: {len(user_file.forms_by_row):,}")
    if user_file.ignored_headings:
        typer.echo(f"Ignored columns: {', '.join(user_file.ignored_headings)}", err=True)


def print_users(user_file: UserFile) -> None:
    for form in user_file.forms_by_row.values():
        values = form.name, form.username, form.email, form.extension, form.role
        typer.echo("\t".join([*values, ",".join(form.caller_ids)]))
