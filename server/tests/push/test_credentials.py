import codecs

import pytest

from byway.push.credentials import create_providers
from byway.settings import SettingsError

pytestmark = pytest.mark.parametrize("variable_name", ["APNS_KEY_FILE", "FCM_SERVICE_ACCOUNT_FILE"])


@pytest.fixture
def key_file(push_settings, variable_name):
    return getattr(push_settings, variable_name.lower())


@pytest.fixture
def list_platforms(push_settings, http_client, clock):
    return lambda: list(create_providers(push_settings, http_client, clock.get_current_time))


@pytest.mark.parametrize("content", [b"", b'{"project_info": {}}', b"\x30\x82\x0c"])
def test_other_file_is_refused_by_variable_name(key_file, list_platforms, variable_name, content):
    key_file.write_bytes(content)

    with pytest.raises(SettingsError, match=f"^{variable_name} is not "):
        list_platforms()


def test_file_saved_on_windows_is_accepted(key_file, list_platforms):
    key_file.write_bytes(codecs.BOM_UTF8 + key_file.read_bytes().replace(b"\n", b"\r\n"))

    assert list_platforms() == ["ios", "android"]
