from deskline.gateway_health import GatewayHealth
from deskline.mail.mailer import Mail


class FakeMailer:
    """Records each mail and prints its text, with the setup link, instead of sending it."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        print(f"Mail to {mail.recipient_address}: {mail.subject}\n{mail.text}", flush=True)

    async def check_health(self) -> GatewayHealth:
        return GatewayHealth("Mail", True, "A fake that prints each mail in the terminal.")
