import hashlib
import re
import secrets
from dataclasses import dataclass


@dataclass(frozen=True)
class SipMessage:
    start_line: str
    headers: list[tuple[str, str]]
    body: str = ""

    @classmethod
    def parse(cls, text: str) -> "SipMessage":
        head, _, body = text.partition("\r\n\r\n")
        start_line, *header_lines = head.split("\r\n")
        header_parts = (line.partition(":") for line in header_lines)
        return cls(start_line, [(name, value.strip()) for name, _, value in header_parts], body)

    @property
    def status_code(self) -> int | None:
        """None for a request."""
        first_word, second_word = self.start_line.split()[:2]
        return int(second_word) if first_word == "SIP/2.0" else None

    @property
    def method(self) -> str:
        return self.get_header("CSeq").split()[1]

    def get_header(self, name: str) -> str:
        return next(value for key, value in self.headers if key.lower() == name.lower())

    def create_response(self, status: str) -> "SipMessage":
        copied_names = {"via", "from", "to", "call-id", "cseq"}
        headers = [(name, value) for name, value in self.headers if name.lower() in copied_names]
        return SipMessage(f"SIP/2.0 {status}", headers)

    def serialize(self) -> str:
        headers = [*self.headers, ("Content-Length", str(len(self.body.encode())))]
        lines = [self.start_line, *(f"{name}: {value}" for name, value in headers), "", self.body]
        return "\r\n".join(lines)


def create_digest_authorization(
    challenge: str, *, username: str, password: str, method: str, uri: str
) -> str:
    """Answers a `WWW-Authenticate` challenge with MD5 and `qop=auth` (RFC 3261, section 22)."""
    challenge_fields = dict(re.findall(r'(\w+)="([^"]*)"', challenge))
    realm, nonce = challenge_fields["realm"], challenge_fields["nonce"]
    client_nonce, nonce_count = secrets.token_hex(8), "00000001"
    credentials_hash = _hash_fields(username, realm, password)
    request_hash = _hash_fields(method, uri)
    response = _hash_fields(
        credentials_hash, nonce, nonce_count, client_nonce, "auth", request_hash
    )
    return (
        f'Digest username="{username}", realm="{realm}", nonce="{nonce}", uri="{uri}", '
        f'response="{response}", cnonce="{client_nonce}", opaque="{challenge_fields["opaque"]}", '
        f"algorithm=MD5, qop=auth, nc={nonce_count}"
    )


def _hash_fields(*fields: str) -> str:
    return hashlib.md5(":".join(fields).encode()).hexdigest()
