from deskline.administration.user_csv import UserFileError
from deskline.administration.user_file import UserFile, describe_row_errors
from deskline.administration.users import find_user_conflicts, insert_users
from deskline.company.service import lock_company
from deskline.database import DatabaseSession


async def check_user_file(session: DatabaseSession, user_file: UserFile) -> None:
    """Raises UserFileError for values that users, queues or park slots already have."""
    company = await lock_company(session)
    conflicts = await find_user_conflicts(session, company, list(user_file.forms_by_row.values()))
    errors = [
        error
        for row_number, messages in zip(user_file.forms_by_row, conflicts, strict=True)
        for error in describe_row_errors(row_number, messages)
    ]
    if errors:
        raise UserFileError(*errors)


async def import_user_file(session: DatabaseSession, user_file: UserFile) -> None:
    """Adds every user of the file, or raises UserFileError and adds none."""
    await check_user_file(session, user_file)
    await insert_users(session, list(user_file.forms_by_row.values()))
