import pytest

from deskline.sms.settings import KannelSettings

SENDSMS_URL = "http://127.0.0.1:13013/cgi-bin/sendsms"


def test_url_without_credentials_is_refused():
    with pytest.raises(ValueError, match="KANNEL_USERNAME and KANNEL_PASSWORD"):
        KannelSettings(kannel_sendsms_url=SENDSMS_URL)


@pytest.mark.parametrize("secret", ["", "short", "%p" * 20])
def test_weak_or_unsafe_callback_secret_is_refused(secret):
    with pytest.raises(ValueError, match="KANNEL_CALLBACK_SECRET"):
        KannelSettings(
            kannel_sendsms_url=SENDSMS_URL,
            kannel_username="deskline",
            kannel_password="password",
            kannel_callback_secret=secret,
        )
