import pytest
from flask.testing import FlaskClient
from sqlalchemy import select
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.config import Settings
from reblank.services import Services
from tests.clients import get_error, get_json
from tests.sync.helpers import LATER, Row, create_row, pull_rows, purge_after, push_rows, put_rows

# 300 bytes of overhead and {"color":"#b4233c","deleted":false,"name":"Careless"}.
TAG_BYTES = 353


@pytest.fixture
def stored_tags(user_client: FlaskClient, settings: Settings) -> list[Row]:
    """Two tags that fill the account exactly."""
    settings.row_limit_bytes = 2 * TAG_BYTES
    tags = [create_row("tags"), create_row("tags")]
    push_rows(user_client, tags=tags)
    return tags


def get_used_bytes(session: Session) -> int:
    return session.scalars(select(User.sync_bytes)).one()


def test_account_states_the_limit(user_client: FlaskClient) -> None:
    assert get_json(user_client.get("/account"))["rowLimitBytes"] == 1024**3


def test_push_past_the_limit_stores_nothing(
    user_client: FlaskClient, stored_tags: list[Row]
) -> None:
    edited_tag = stored_tags[0] | {"color": "#000000", "updatedAt": LATER}

    response = put_rows(user_client, tags=[edited_tag, create_row("tags")])

    assert get_error(response) == (413, "row_limit_exceeded")
    assert pull_rows(user_client, "tags") == stored_tags


@pytest.mark.usefixtures("stored_tags")
def test_limit_is_reported_before_missing_images(user_client: FlaskClient) -> None:
    response = put_rows(user_client, pages=[create_row("pages")])

    assert get_error(response) == (413, "row_limit_exceeded")


@pytest.mark.usefixtures("stored_tags")
def test_full_account_does_not_limit_another(other_user_client: FlaskClient) -> None:
    assert put_rows(other_user_client, tags=[create_row("tags")]).status_code == 200


def test_stored_row_can_be_deleted_far_over_the_limit(
    user_client: FlaskClient, stored_tags: list[Row], settings: Settings
) -> None:
    settings.row_limit_bytes = 1
    deleted_tag = stored_tags[0] | {"deleted": True, "updatedAt": LATER}

    push_rows(user_client, tags=[deleted_tag])

    assert pull_rows(user_client, "tags") == [stored_tags[1], deleted_tag]


@pytest.mark.usefixtures("stored_tags")
@pytest.mark.parametrize(("row_count", "expected_status"), [(2, 200), (3, 413)])
def test_deletions_of_new_rows_may_use_twice_the_limit(
    user_client: FlaskClient, row_count: int, expected_status: int
) -> None:
    tags = [create_row("tags", deleted=True) for _ in range(row_count)]

    assert put_rows(user_client, tags=tags).status_code == expected_status


def test_edit_counts_its_change_in_utf8_bytes(user_client: FlaskClient, session: Session) -> None:
    tag = create_row("tags")
    push_rows(user_client, tags=[tag])

    push_rows(user_client, tags=[tag | {"name": "Careless粗心", "updatedAt": LATER}])

    assert get_used_bytes(session) == TAG_BYTES + 6


def test_repeated_push_counts_once(user_client: FlaskClient, session: Session) -> None:
    tag = create_row("tags")

    push_rows(user_client, tags=[tag])
    push_rows(user_client, tags=[tag])

    assert get_used_bytes(session) == TAG_BYTES


def test_purge_frees_all_but_the_tombstones(
    services: Services, user_client: FlaskClient, session: Session
) -> None:
    mistake = create_row("mistakes", deleted=True, note="粗心")
    attempt = create_row("attempts", mistakeId=mistake["id"])
    push_rows(user_client, mistakes=[mistake], attempts=[attempt])

    purge_after(services, days=30)

    assert get_used_bytes(session) == 600
