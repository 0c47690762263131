from alembic import context

# Importing the app imports every model.
import reblank.app  # noqa: F401
from reblank.config import DatabaseSettings
from reblank.database import Base, create_database_engine


def is_own_name(name: str | None, kind: str, _parent_names: object) -> bool:
    """Hide Procrastinate's tables from autogenerate, which would drop them."""
    return not (kind == "table" and name and name.startswith("procrastinate_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=is_own_name,
        transaction_per_migration=True,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
