import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from reblank.database import Base
from reblank.jobs.execution import finish_attempt, start_attempt
from reblank.jobs.processor import ProcessingResult
from reblank.services import Services
from tests.clients import create_user_client, get_error, get_json, get_user_id, request_code
from tests.jobs.helpers import complete_job, create_job
from tests.sync.helpers import (
    DEFAULT_FIELDS,
    IMAGE,
    IMAGE_HASH,
    create_row,
    pull_rows,
    push_rows,
    put_object,
)
from tests.tasks import run_pending_tasks, run_retries


def fill_account(services: Services, client: FlaskClient) -> None:
    put_object(client)
    push_rows(client, **{table: [create_row(table)] for table in DEFAULT_FIELDS})
    complete_job(services, client)
    create_job(client)


def list_nonempty_tables(session: Session) -> list[str]:
    return sorted(
        table.name
        for table in Base.metadata.sorted_tables
        if session.scalar(select(func.count()).select_from(table))
    )


def test_account_reports_its_vip_plan(vip_client: FlaskClient) -> None:
    assert get_json(vip_client.get("/account"))["vipPlan"] == "month"


def test_storage_use_excludes_other_accounts(
    user_client: FlaskClient, other_user_client: FlaskClient
) -> None:
    put_object(other_user_client)

    assert get_json(user_client.get("/account"))["storageUsedBytes"] == 0


def test_deletion_leaves_only_anonymous_hashes(
    app: APIFlask, services: Services, session: Session, user_client: FlaskClient
) -> None:
    fill_account(services, user_client)
    request_code(app, "user@example.com")

    assert user_client.delete("/account").status_code == 204

    assert list_nonempty_tables(session) == ["deleted_account_tokens", "rate_limit_counters"]


def test_deletion_leaves_no_object(services: Services, user_client: FlaskClient) -> None:
    fill_account(services, user_client)

    user_client.delete("/account")
    run_pending_tasks(services)

    assert services.object_store.list_keys("") == []


def test_object_deletion_is_retried_after_a_store_error(
    services: Services, user_client: FlaskClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_store_error(prefix: str) -> None:
        raise OSError(f"Cannot delete {prefix}.")

    put_object(user_client)
    user_client.delete("/account")
    with monkeypatch.context() as patch:
        patch.setattr(services.object_store, "delete_prefix", raise_store_error)
        run_pending_tasks(services)

    run_retries(services)

    assert services.object_store.list_keys("") == []


def test_job_that_finishes_after_deletion_writes_nothing(
    services: Services, user_client: FlaskClient
) -> None:
    attempt = start_attempt(services, create_job(user_client))
    assert attempt is not None
    user_client.delete("/account")
    run_pending_tasks(services)

    finish_attempt(services, attempt, ProcessingResult(b"late"))

    assert services.object_store.list_keys("") == []


def test_other_device_gets_account_deleted(app: APIFlask, user_client: FlaskClient) -> None:
    other_device = create_user_client(app, "user@example.com")

    user_client.delete("/account")

    assert get_error(other_device.get("/sync")) == (401, "account_deleted")


def test_deletion_keeps_other_accounts(
    services: Services, user_client: FlaskClient, other_user_client: FlaskClient
) -> None:
    fill_account(services, user_client)
    fill_account(services, other_user_client)

    user_client.delete("/account")
    run_pending_tasks(services)

    assert len(pull_rows(other_user_client, "papers")) == 1
    assert other_user_client.get(f"/objects/{IMAGE_HASH}").data == IMAGE


def test_sign_in_after_deletion_creates_a_new_account(
    app: APIFlask, user_client: FlaskClient
) -> None:
    deleted_id = get_user_id(user_client)
    user_client.delete("/account")

    assert get_user_id(create_user_client(app, "user@example.com")) != deleted_id
