from deskline.phone_server.arguments import check_number
from deskline.phone_server.types import CallerId

MAX_NAME_LENGTH = 40
# These delimit a display name in SIP, or start an expression or an argument in the dialplan.
UNSAFE_NAME_CHARACTERS = frozenset('"<>\\${}[];,`')


def create_party_variables(function_name: str, caller_id: CallerId) -> dict[str, str]:
    """Returns the channel variables that set `CALLERID` or `CONNECTEDLINE` to `caller_id`."""
    if caller_id.number is not None:
        check_number(caller_id.number)
    characters = (
        character if character.isprintable() and character not in UNSAFE_NAME_CHARACTERS else " "
        for character in caller_id.name
    )
    return {
        f"{function_name}(name)": " ".join("".join(characters).split())[:MAX_NAME_LENGTH],
        f"{function_name}(num)": caller_id.number or "",
        f"{function_name}(pres)": "allowed" if caller_id.number else "prohib",
    }
