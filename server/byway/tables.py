from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from byway.common.orm import Base


def load_metadata() -> MetaData:
    """Import the `models` module of every domain, and return the complete schema."""
    for models_file in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"byway.{models_file.parent.name}.models")
    return Base.metadata
