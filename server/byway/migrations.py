from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_FILE = Path(__file__).parents[1] / "alembic.ini"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_FILE, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations. Starts its own event loop."""
    command.upgrade(build_alembic_config(database_url), "head")
