import html
import re

from httpx import ASGITransport, AsyncClient

FIELD_ERROR_PATTERN = re.compile(r'class="invalid-feedback" id="(\w+)-error">(.*?)</div>', re.S)


def get_field_errors(response):
    return {name: html.unescape(text) for name, text in FIELD_ERROR_PATTERN.findall(response.text)}


class ConsoleClient(AsyncClient):
    """Submits the console's forms as a browser does, with cookies and the CSRF token."""

    def __init__(self, app):
        base_url = f"{app.state.context.settings.public_url}/admin/"
        super().__init__(transport=ASGITransport(app), base_url=base_url, follow_redirects=True)

    async def submit_form(self, path, values=None, **options):
        if not self.cookies:
            await self.get("login")
        token = self.cookies["starlette_admin_csrftoken"]
        return await self.post(path, data={"csrftoken": token, **(values or {})}, **options)

    async def sign_in(self, username, password):
        return await self.submit_form("login", {"username": username, "password": password})

    async def run_row_action(self, key, name, row):
        return await self.submit_form(f"_api/{key}/row-action", params={"name": name, "pk": row.id})

    async def is_signed_in(self):
        return (await self.get("users/list")).url.path != "/admin/login"
