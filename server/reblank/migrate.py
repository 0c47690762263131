from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    """Apply Reblank's and Procrastinate's migrations, which are two branches."""
    command.upgrade(create_alembic_config(database_url), "heads")
