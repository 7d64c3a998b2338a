from io import BytesIO
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy import update

from deskline.auth.models import SetupToken
from deskline.auth.setup_codes import SetupCode, issue_setup_code
from deskline.company.service import get_company
from deskline.context import AppContext
from deskline.directory.models import User
from deskline.mail.mailer import Mail, Mailer, MailError

QR_CODE_CONTENT_ID = "setup-code.png"
TEMPLATES = Environment(
    loader=PackageLoader("deskline.mail"), autoescape=select_autoescape(), undefined=StrictUndefined
)


async def mail_setup_code(context: AppContext, mailer: Mailer, user_id: UUID) -> None:
    """Issues a code and mails it. A MailError is recorded for the console, and raised."""
    async with context.database.open_session() as session:
        user = await session.get(User, user_id)
        if user is None or user.is_disabled:
            return
        company = await get_company(session)
        code = await issue_setup_code(context, session, user_id)
    try:
        await mailer.send_mail(_create_invitation(user, company.name, code))
    except MailError as error:
        async with context.database.open_session() as session:
            await session.execute(
                update(SetupToken).filter_by(user_id=user_id).values(mail_error=str(error))
            )
        raise


def _create_invitation(user: User, company_name: str, code: SetupCode) -> Mail:
    image = BytesIO()
    code.create_qr_code().save(image, kind="png", scale=8)
    values = {
        "user": user,
        "company_name": company_name,
        "link": code.link,
        "qr_code_content_id": QR_CODE_CONTENT_ID,
    }
    return Mail(
        recipient_name=user.name,
        recipient_address=user.email,
        subject=f"Set up Deskline for {company_name}",
        text=TEMPLATES.get_template("invitation.txt").render(values),
        html=TEMPLATES.get_template("invitation.html").render(values),
        png_by_content_id={QR_CODE_CONTENT_ID: image.getvalue()},
    )
