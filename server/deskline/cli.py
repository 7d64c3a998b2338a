"""The `deskline` command.

Each command imports the modules that only it needs, because loading the server takes seconds.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from sqlalchemy.exc import OperationalError

from deskline.administration.forms import FieldError, check_region_code
from deskline.administration.user_csv import MAX_FILE_BYTES, UserFileError
from deskline.administration.user_file import UserFile, parse_user_file
from deskline.settings import SettingsError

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


def parse_region_code(text: str) -> str:
    try:
        return check_region_code(text.upper())
    except ValueError:
        raise typer.BadParameter(f"{text} is not a two-letter country code, such as GB") from None


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except (SettingsError, FieldError, UserFileError) as error:
        exit_with_error(str(error))
    except OperationalError as error:
        exit_with_error(f"Cannot use the database at DATABASE_URL: {error.orig}")


@app.command()
def serve() -> None:
    """Migrate the database and run the server."""
    from deskline.main import run_server

    with report_errors():
        run_server()


@app.command()
def create_admin(username: str, password: PasswordOption) -> None:
    """Create an administrator of the console."""
    from deskline.administration.commands import add_administrator

    with report_errors():
        asyncio.run(add_administrator(username, password))
    typer.echo(f"Created the administrator {username}. Sign in at /admin.")


@app.command()
def reset_admin_password(username: str, password: PasswordOption) -> None:
    """Set a new password for an administrator."""
    from deskline.administration.commands import reset_administrator_password

    with report_errors():
        asyncio.run(reset_administrator_password(username, password))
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
            parser=parse_region_code,
            metavar="CODE",
        ),
    ] = None,
) -> None:
    """Add the users in a CSV file: all of them, or none if a row is invalid.

    Columns: name, username, email, extension, and optionally role and caller IDs.
    """
    with file.open("rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)

    with report_errors():
        if dry_run:
            user_file = parse_user_file(content, region or DEFAULT_REGION_CODE)
            print_users(user_file)
        else:
            from deskline.administration.commands import import_file_content

            user_file = asyncio.run(import_file_content(content, region))
            typer.echo(f"Users imported: {len(user_file.forms_by_row):,}")
    if user_file.ignored_headings:
        typer.echo(f"Ignored columns: {', '.join(user_file.ignored_headings)}", err=True)


def print_users(user_file: UserFile) -> None:
    for form in user_file.forms_by_row.values():
        values = form.name, form.username, form.email, form.extension, form.role
        typer.echo("\t".join([*values, ",".join(form.caller_ids)]))
