import json
from collections.abc import Iterator
from pathlib import Path

import psycopg
import pytest
from alembic import command
from sqlalchemy import func, select

from reblank.account.models import User
from reblank.app import Adapters, create_app
from reblank.config import Settings
from reblank.database import Base
from reblank.migrate import create_alembic_config, upgrade_database
from reblank.services import Services, create_services
from reblank.sync.models import SyncRecord
from tests.clients import create_user_client, get_json
from tests.databases import create_temporary_database
from tests.sync.helpers import pull_page

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
SAMPLE_ROW_COUNTS = {
    "auth_sessions": 2,
    "deleted_account_tokens": 1,
    "jobs": 1,
    "library_entries": 1,
    "sign_in_codes": 1,
    "stored_objects": 1,
    "subscriptions": 1,
    "sync_records": 9,
    "users": 1,
}


def execute_fixture(database_url: str, file_name: str) -> None:
    with psycopg.connect(database_url) as connection:
        connection.execute((FIXTURES_DIRECTORY / file_name).read_bytes())


@pytest.fixture
def sample_services(settings: Settings) -> Iterator[Services]:
    """Services on the sample database, after every migration."""
    with create_temporary_database() as url:
        execute_fixture(url, "sample_database.sql")
        command.upgrade(create_alembic_config(url), "0002")
        execute_fixture(url, "sample_rows_0002.sql")
        upgrade_database(url)
        services = create_services(settings.model_copy(update={"database_url": url}))
        yield services
        services.engine.dispose()


def test_migrations_match_the_models(database_url: str) -> None:
    command.check(create_alembic_config(database_url))


def test_every_foreign_key_to_users_cascades() -> None:
    delete_rules = {
        foreign_key.ondelete
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id"
    }

    assert delete_rules == {"CASCADE"}


def test_sample_database_keeps_every_row(sample_services: Services) -> None:
    with sample_services.create_session() as session:
        row_counts = {
            name: session.scalar(select(func.count()).select_from(Base.metadata.tables[name]))
            for name in SAMPLE_ROW_COUNTS
        }

    assert row_counts == SAMPLE_ROW_COUNTS


def test_sample_account_is_served_unchanged(sample_services: Services, adapters: Adapters) -> None:
    expected_page = json.loads((FIXTURES_DIRECTORY / "sample_database_pull.json").read_bytes())

    client = create_user_client(create_app(sample_services, adapters), "sample@example.com")

    account = get_json(client.get("/account"))
    assert (account["vipPlan"], account["storageUsedBytes"]) == ("month", 11)
    assert pull_page(client) == expected_page


def test_sample_account_counts_its_existing_rows(sample_services: Services) -> None:
    with sample_services.create_session() as session:
        expected_bytes = sum(record.size_bytes for record in session.scalars(select(SyncRecord)))

        assert session.scalars(select(User.sync_bytes)).one() == expected_bytes


def test_sample_library_is_served(sample_services: Services, adapters: Adapters) -> None:
    client = create_app(sample_services, adapters).test_client()

    [paper] = get_json(client.get("/library?subject=math&edition=PEP&grade=7&term=final"))["papers"]

    assert (paper["title"], paper["pageCount"]) == ("七年级数学期末试卷", 2)
