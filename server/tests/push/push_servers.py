"""Local simulators of APNs and FCM that enforce the documented protocol."""

import asyncio
import socket
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from hypercorn.asyncio import serve
from hypercorn.config import Config
from starlette.applications import Starlette
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

BUNDLE_ID = "com.example.deskline"
KEY_ID = "KEY1234567"
TEAM_ID = "TEAM123456"
PROJECT_ID = "deskline-example"
FCM_RESERVED_KEYS = {"from", "message_type"}


@asynccontextmanager
async def serve_http2(routes):
    """Serve `routes` on a free loopback port and yield the base URL."""
    listener = socket.create_server(("127.0.0.1", 0))
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    config = Config.from_mapping(bind=[f"fd://{listener.detach()}"], graceful_timeout=1)
    config.errorlog = None
    stop_event = asyncio.Event()
    task = asyncio.create_task(
        serve(Starlette(routes=routes), config, shutdown_trigger=stop_event.wait)
    )
    try:
        yield url
    finally:
        stop_event.set()
        await task


class ApnsServer:
    """Serves /production and /sandbox. `device_tokens` maps a token to (environment, type)."""

    def __init__(self, clock):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.device_tokens = {}
        self.unregistered_tokens = set()
        self.blocked_tokens = {}
        self.forced_responses = []
        self.accepted_requests = []
        self.routes = [Route("/{environment}/3/device/{token}", self.handle_push, methods=["POST"])]
        self._clock = clock
        self._last_issued_at = None

    async def handle_push(self, request):
        await request.body()
        if self.forced_responses:
            return self.forced_responses.pop(0)
        if release_event := self.blocked_tokens.get(request.path_params["token"]):
            await release_event.wait()
        error = self._check_provider_token(request) or await self._check_push(request)
        if error:
            return JSONResponse({"reason": error[1]}, error[0])
        self.accepted_requests.append((request.headers, await request.json()))
        return Response()

    def _check_provider_token(self, request):
        token = request.headers.get("authorization", "").removeprefix("bearer ")
        try:
            claims = jwt.decode(
                token,
                jwt.Key.load(self.private_key.public_key(), "ES256"),
                ["ES256"],
                issuer=TEAM_ID,
                options={"require": ["iat"], "verify_iat": False},
            )
        except jwt.InvalidTokenError:
            return 403, "InvalidProviderToken"
        if jwt.get_unverified_header(token).get("kid") != KEY_ID:
            return 403, "InvalidProviderToken"
        issued_at = datetime.fromtimestamp(claims["iat"], UTC)
        if self._clock.get_time() - issued_at > timedelta(hours=1):
            return 403, "ExpiredProviderToken"
        token_interval = issued_at - (self._last_issued_at or issued_at)
        if timedelta(0) < token_interval < timedelta(minutes=20):
            return 429, "TooManyProviderTokenUpdates"
        self._last_issued_at = issued_at
        return None

    async def _check_push(self, request):
        token, environment = request.path_params["token"], request.path_params["environment"]
        push_type = request.headers.get("apns-push-type")
        expected_topic = f"{BUNDLE_ID}.voip" if push_type == "voip" else BUNDLE_ID
        token_environment, token_type = self.device_tokens.get(token, (None, None))
        checks = [
            (request.scope["http_version"] == "2", 400, "BadPath"),
            (push_type in ("voip", "alert"), 400, "InvalidPushType"),
            (request.headers.get("apns-topic") == expected_topic, 400, "BadTopic"),
            (request.headers.get("apns-priority") in ("1", "5", "10"), 400, "BadPriority"),
            (request.headers.get("apns-expiration", "0").isdecimal(), 400, "BadExpirationDate"),
            (token not in self.unregistered_tokens, 410, "Unregistered"),
            (token_environment == environment, 400, "BadDeviceToken"),
            (token_type == push_type, 400, "DeviceTokenNotForTopic"),
            (
                len(await request.body()) <= (5120 if push_type == "voip" else 4096),
                413,
                "PayloadTooLarge",
            ),
        ]
        return next(((status, reason) for is_valid, status, reason in checks if not is_valid), None)


class FcmServer:
    """Serves the HTTP v1 send route and the OAuth token endpoint at /token."""

    def __init__(self):
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.device_tokens = set()
        self.access_tokens = []
        self.forced_responses = []
        self.accepted_messages = []
        self.accepted_event = asyncio.Event()
        self.routes = [
            Route("/token", self.handle_token_request, methods=["POST"]),
            Route(f"/v1/projects/{PROJECT_ID}/messages:send", self.handle_push, methods=["POST"]),
        ]

    async def handle_token_request(self, request):
        form = await request.form()
        try:
            claims = jwt.decode(
                form["assertion"],
                jwt.Key.load(self.private_key.public_key(), "RS256"),
                ["RS256"],
                audience="https://oauth2.googleapis.com/token",
            )
        except jwt.InvalidTokenError:
            return JSONResponse({"error": "invalid_grant"}, 400)
        if claims["scope"] != "https://www.googleapis.com/auth/firebase.messaging":
            return JSONResponse({"error": "invalid_scope"}, 400)
        self.access_tokens.append(f"access-token-{len(self.access_tokens)}")
        return JSONResponse({"access_token": self.access_tokens[-1], "expires_in": 3599})

    async def handle_push(self, request):
        await request.body()
        if self.forced_responses:
            return self.forced_responses.pop(0)
        if request.headers["authorization"].removeprefix("Bearer ") not in self.access_tokens:
            return create_fcm_error(401, "UNAUTHENTICATED")
        message = (await request.json())["message"]
        if not is_valid_fcm_message(message):
            return create_fcm_error(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT")
        if message["token"] not in self.device_tokens:
            return create_fcm_error(404, "NOT_FOUND", "UNREGISTERED")
        self.accepted_messages.append(message)
        self.accepted_event.set()
        return JSONResponse({"name": f"projects/{PROJECT_ID}/messages/1"})


def is_valid_fcm_message(message):
    data = message["data"]
    return (
        all(isinstance(value, str) for value in data.values())
        and not any(key in FCM_RESERVED_KEYS or key.startswith(("google", "gcm")) for key in data)
        and sum(len((key + value).encode()) for key, value in data.items()) <= 4096
        and message["android"]["ttl"].removesuffix("s").isdecimal()
        and message["android"]["ttl"].endswith("s")
    )


def create_fcm_error(status_code, status, error_code=None):
    error_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
    details = [{"@type": error_type, "errorCode": error_code}] if error_code else []
    error = {"code": status_code, "status": status, "details": details}
    return JSONResponse({"error": error}, status_code)
