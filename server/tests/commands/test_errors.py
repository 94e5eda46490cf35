"""An operator's mistake ends in one line that names its cause."""

import re

import pytest

from tests.support.network import find_free_port

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def test_unknown_id_is_named(run_command):
    result = run_command("remove-stamp-tour", UNKNOWN_ID)

    assert (result.returncode, result.stderr) == (1, f"stamp_tour_id={UNKNOWN_ID} does not exist\n")


def test_invalid_setting_is_named(run_command):
    result = run_command("migrate", SECRET_KEY="")

    assert result.stderr == "Invalid settings. SECRET_KEY: Field required\n"


@pytest.mark.parametrize("command", ["migrate", "list-reports"])
def test_unreachable_database_is_named_without_its_password(run_command, command):
    address = f"127.0.0.1:{find_free_port()}/byway"

    result = run_command(command, DATABASE_URL=f"postgresql://byway:secret@{address}")

    expected_prefix = f"Cannot use PostgreSQL at DATABASE_URL=postgresql://byway:***@{address}: "
    assert re.fullmatch(re.escape(expected_prefix) + r".+\n", result.stderr)
