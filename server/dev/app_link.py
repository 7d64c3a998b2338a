from urllib.parse import quote

from deskline.auth.setup_codes import SetupCode


def get_app_link(setup_code: SetupCode) -> str:
    return f"deskline://setup?code={quote(setup_code.text, safe='')}"
