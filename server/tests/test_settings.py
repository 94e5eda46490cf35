import pytest

from byway.settings import SettingsError, load_settings


@pytest.fixture(autouse=True)
def required_variables(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgresql://127.0.0.1/byway")
    monkeypatch.setenv("REDIS_URL", "redis://127.0.0.1")
    monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("EMAIL_FROM", "byway@example.com")


def test_missing_secret_is_refused_by_name(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SettingsError, match=r"^Invalid settings. SECRET_KEY: Field required$"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("RATE_LIMIT_ROUTES", "often"),
        ("APNS_KEY_ID", "without-key-file"),
    ],
)
def test_invalid_value_is_refused_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name):
        load_settings()


def test_log_level_at_which_libraries_log_positions_is_refused(monkeypatch):
    monkeypatch.setenv("LOG_LEVEL", "DEBUG")

    with pytest.raises(SettingsError, match="LOG_LEVEL"):
        load_settings()


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "")

    assert load_settings().smtp_username is None


@pytest.mark.parametrize(
    ("name", "expected_limit"),
    [("rate_limit_codes_per_ip", "100 per hour"), ("rate_limit_routes", "240 per minute")],
)
def test_rate_limit_has_documented_default(name, expected_limit):
    assert getattr(load_settings(), name) == expected_limit
