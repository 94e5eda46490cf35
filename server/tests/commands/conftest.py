import subprocess

import pytest

from tests.support.server_process import BYWAY_EXECUTABLE, build_environment


@pytest.fixture
def run_command(settings):
    """Run `byway` as an operator does. `variables` override those of the environment."""

    def run_in_subprocess(*arguments, answer="", **variables):
        return subprocess.run(
            [BYWAY_EXECUTABLE, *map(str, arguments)],
            env=build_environment(settings) | variables,
            input=answer,
            capture_output=True,
            text=True,
        )

    return run_in_subprocess
