"""Fixtures: a database of the run's own, an app with fake adapters, and its clients."""

from collections.abc import Iterator
from pathlib import Path

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from pydantic import SecretStr
from sqlalchemy import Engine, text
from sqlalchemy.orm import Session

from dev.app import create_fake_adapters
from reblank.app import Adapters, create_app
from reblank.config import Settings
from reblank.database import Base, create_database_engine
from reblank.migrate import upgrade_database
from reblank.object_store import ObjectStore
from reblank.services import Services
from tests.clients import create_guest_client, create_user_client, grant_vip
from tests.databases import create_temporary_database


@pytest.fixture
def empty_database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url: str) -> Iterator[Engine]:
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> Settings:
    """Mutable, so that a test can lower a limit."""
    return Settings(
        database_url=database_url,
        object_store_url=str(tmp_path / "objects"),
        secret_key=SecretStr("test-secret-key-test-secret-key-"),
        support_email="support@example.com",
    )


@pytest.fixture
def services(settings: Settings, engine: Engine) -> Iterator[Services]:
    """Tests commit for real, so that they can cover concurrency. Each ends with empty tables."""
    yield Services(settings, engine, ObjectStore(settings.object_store_url))
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
        connection.execute(text("DELETE FROM procrastinate_jobs"))


@pytest.fixture
def session(services: Services) -> Iterator[Session]:
    """Commit it to make its changes visible to requests."""
    with Session(services.engine) as session:
        yield session


@pytest.fixture
def adapters() -> Adapters:
    return create_fake_adapters()


@pytest.fixture
def app(services: Services, adapters: Adapters) -> APIFlask:
    return create_app(services, adapters)


@pytest.fixture
def client(app: APIFlask) -> FlaskClient:
    """A client without a token."""
    return app.test_client()


@pytest.fixture
def guest_client(app: APIFlask) -> FlaskClient:
    return create_guest_client(app)


@pytest.fixture
def user_client(app: APIFlask) -> FlaskClient:
    return create_user_client(app, "user@example.com")


@pytest.fixture
def other_user_client(app: APIFlask) -> FlaskClient:
    return create_user_client(app, "other@example.com")


@pytest.fixture
def vip_client(app: APIFlask, session: Session) -> FlaskClient:
    client = create_user_client(app, "vip@example.com")
    grant_vip(session, client)
    return client
