"""Replaces the app's fake verifiers with the production ones, pointed at loopback stores."""

from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from uuid import UUID

import pytest
from flask.testing import FlaskClient

from reblank.app import Adapters
from reblank.billing.stores import StoreSettings, create_store_verifiers
from tests.billing.fake_stores import FakeAppStore, FakePlayStore
from tests.clients import get_user_id


@pytest.fixture
def app_store(tmp_path: Path) -> Iterator[FakeAppStore]:
    store = FakeAppStore(tmp_path)
    yield store
    store.server.shutdown()


@pytest.fixture
def play_store(tmp_path: Path) -> Iterator[FakePlayStore]:
    store = FakePlayStore(tmp_path)
    yield store
    store.server.shutdown()


@pytest.fixture
def adapters(
    adapters: Adapters,
    app_store: FakeAppStore,
    play_store: FakePlayStore,
    monkeypatch: pytest.MonkeyPatch,
) -> Adapters:
    for name, value in (app_store.variables | play_store.variables).items():
        monkeypatch.setenv(name, value)
    return replace(adapters, store_verifiers=create_store_verifiers(StoreSettings()))


@pytest.fixture
def user_id(user_client: FlaskClient) -> UUID:
    return get_user_id(user_client)
