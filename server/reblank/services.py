"""The resources that routes and tasks share, and their accessors inside a request."""

from dataclasses import dataclass

from flask import current_app, g
from sqlalchemy import Connection, Engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from reblank.config import Settings
from reblank.database import create_database_engine
from reblank.object_store import ObjectStore


@dataclass(frozen=True)
class Services:
    settings: Settings
    engine: Engine
    object_store: ObjectStore

    def create_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)

    def connect_with_autocommit(self) -> Connection:
        """Connect outside any session. Each statement commits at once, in one round trip."""
        return self.engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def create_services(settings: Settings) -> Services:
    return Services(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        object_store=ObjectStore(settings.object_store_url),
    )


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services


def get_session() -> Session:
    """Return the request's database session. Whatever the route does not commit is rolled back."""
    if "database_session" not in g:
        g.database_session = get_services().create_session()
    session: Session = g.database_session
    return session


def close_session(_error: BaseException | None) -> None:
    if session := g.pop("database_session", None):
        try:
            session.close()
        except OperationalError as error:
            # The response is complete. Raising here would replace it with the WSGI server's 500.
            current_app.logger.warning("Rollback failed on a lost connection: %s", error.orig)
