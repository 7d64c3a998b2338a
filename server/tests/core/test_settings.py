import pytest

from deskline.asterisk.settings import AsteriskSettings
from deskline.mail.settings import SmtpSettings
from deskline.settings import Settings, SettingsError, load_settings


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/deskline")
    monkeypatch.setenv("PUBLIC_URL", "https://phone.example.com")
    monkeypatch.setenv("SECRET_KEY", "k" * 32)
    monkeypatch.setenv("SMTP_HOST", "mail.example.com")
    monkeypatch.setenv("SMTP_FROM", "deskline@example.com")
    monkeypatch.setenv("ASTERISK_ARI_PASSWORD", "ari-password")
    monkeypatch.setenv("ASTERISK_SIP_PASSWORD", "sip-password")


@pytest.mark.parametrize(
    ("settings_class", "name", "value"),
    [
        (Settings, "SECRET_KEY", ""),
        (Settings, "SECRET_KEY", "too-short"),
        (Settings, "DATABASE_URL", "mysql://localhost/deskline"),
        (Settings, "PUBLIC_URL", "http://phone.example.com"),
        (Settings, "PUBLIC_URL", "https://example.com/phone"),
        (SmtpSettings, "SMTP_FROM", ""),
        (SmtpSettings, "SMTP_SECURITY", "none"),
        (AsteriskSettings, "ASTERISK_ARI_PASSWORD", ""),
    ],
)
def test_invalid_setting_is_named(monkeypatch, settings_class, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name):
        load_settings(settings_class)


def test_public_url_is_normalized(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://Phone.Example.com/")

    assert load_settings(Settings).public_url == "https://phone.example.com"
