import pytest

from deskline.push.platform_sender import create_push_sender, load_apns_key, load_fcm_credentials
from deskline.push.settings import PushSettings
from deskline.settings import SettingsError


def test_partial_apns_settings_are_refused():
    with pytest.raises(ValueError, match="must be set together"):
        PushSettings(apns_key_id="KEY1234567")


@pytest.mark.parametrize(
    ("load_key", "variable_name"),
    [(load_apns_key, "APNS_KEY_FILE"), (load_fcm_credentials, "FCM_SERVICE_ACCOUNT_FILE")],
)
@pytest.mark.parametrize("content", ["", "not a key", '{"project_info": {}}'])
def test_wrong_key_file_names_its_variable(tmp_path, load_key, variable_name, content):
    key_path = tmp_path / "key"
    key_path.write_text(content)

    with pytest.raises(SettingsError, match=variable_name):
        load_key(key_path)


async def test_health_without_keys_names_the_variables_to_set(clock):
    sender = create_push_sender(PushSettings(apns_key_file=None), clock)

    apns_health, fcm_health = await sender.check_health()

    assert "APNS_KEY_FILE" in apns_health.detail
    assert "FCM_SERVICE_ACCOUNT_FILE" in fcm_health.detail
