import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from dev.databases import create_database_if_absent, drop_database, replace_database_name

DEFAULT_SERVER_URL = "postgresql://postgres@127.0.0.1:5432/postgres"


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty, uniquely named database on the server of TEST_DATABASE_URL."""
    server_url = os.environ.get("TEST_DATABASE_URL", DEFAULT_SERVER_URL)
    url = replace_database_name(server_url, f"reblank_test_{uuid4().hex}")
    create_database_if_absent(url)
    try:
        yield url
    finally:
        drop_database(url)
