from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_FILE = Path(__file__).parents[1] / "alembic.ini"


def upgrade_database(database_url: str) -> None:
    """Apply all pending migrations. Starts its own event loop."""
    config = Config(ALEMBIC_CONFIG_FILE, attributes={"database_url": database_url})
    command.upgrade(config, "head")
