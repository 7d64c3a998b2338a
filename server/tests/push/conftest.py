import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from deskline.push.apns import ApnsCredentials, ApnsSender
from deskline.push.fcm import FcmSender
from deskline.push.http_client import create_http2_client
from deskline.push.platform_sender import load_apns_key, load_fcm_credentials
from deskline.push.schemas import ApnsEnvironment
from tests.push.push_servers import (
    BUNDLE_ID,
    KEY_ID,
    PROJECT_ID,
    TEAM_ID,
    ApnsServer,
    FcmServer,
    serve_http2,
)


def encode_private_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def apns_server(clock):
    return ApnsServer(clock)


@pytest.fixture
def fcm_server():
    return FcmServer()


@pytest.fixture
async def push_server_url(apns_server, fcm_server):
    async with serve_http2(apns_server.routes + fcm_server.routes) as url:
        yield url


@pytest.fixture
async def http2_client(push_server_url):
    client = create_http2_client()
    yield client
    await client.aclose()


@pytest.fixture
def apns_sender(apns_server, push_server_url, http2_client, clock, tmp_path):
    key_path = tmp_path / "AuthKey.p8"
    key_path.write_text(encode_private_key(apns_server.private_key))
    credentials = ApnsCredentials(load_apns_key(key_path), KEY_ID, TEAM_ID, BUNDLE_ID)
    urls = {environment: f"{push_server_url}/{environment}" for environment in ApnsEnvironment}
    return ApnsSender(credentials, http2_client, clock, urls)


@pytest.fixture
def fcm_sender(fcm_server, push_server_url, http2_client, tmp_path):
    service_account = {
        "project_id": PROJECT_ID,
        "client_email": "push@example.com",
        "private_key": encode_private_key(fcm_server.private_key),
        "token_uri": f"{push_server_url}/token",
    }
    key_path = tmp_path / "service-account.json"
    key_path.write_text(json.dumps(service_account))
    return FcmSender(load_fcm_credentials(key_path), http2_client, push_server_url)
