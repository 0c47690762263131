from datetime import timedelta
from typing import Any
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.clients import get_error
from tests.sync.helpers import (
    DEFAULT_FIELDS,
    EARLIER,
    IMAGE_HASH,
    LATER,
    Row,
    create_row,
    format_time_from_now,
    pull_page,
    pull_rows,
    push_rows,
    put_object,
    put_rows,
)

FAR_FUTURE = "2999-01-01T00:00:00.000Z"
FOLDER_EDITS = st.lists(
    st.fixed_dictionaries(
        {
            "name": st.text(min_size=1, max_size=3),
            "updatedAt": st.sampled_from([EARLIER, LATER]),
            "deleted": st.booleans(),
        }
    ),
    min_size=2,
    max_size=4,
)


@pytest.mark.parametrize("table", DEFAULT_FIELDS)
def test_row_is_pulled_as_it_was_pushed(user_client: FlaskClient, table: str) -> None:
    put_object(user_client)
    row = create_row(table)

    push_rows(user_client, **{table: [row]})

    assert pull_rows(user_client, table) == [row]


def test_newer_row_wins(user_client: FlaskClient) -> None:
    folder = create_row("folders")
    push_rows(user_client, folders=[folder])

    response = push_rows(user_client, folders=[folder | {"name": "New", "updatedAt": LATER}])

    assert response["rows"]["folders"] == []
    assert pull_rows(user_client, "folders")[0]["name"] == "New"


def test_older_row_loses_and_gets_the_winner(user_client: FlaskClient) -> None:
    folder = create_row("folders", updatedAt=LATER)
    push_rows(user_client, folders=[folder])

    response = push_rows(user_client, folders=[folder | {"name": "Old", "updatedAt": EARLIER}])

    assert response["rows"]["folders"] == pull_rows(user_client, "folders") == [folder]


def test_delete_wins_a_tie(user_client: FlaskClient) -> None:
    folder = create_row("folders")
    push_rows(user_client, folders=[folder | {"deleted": True}])

    push_rows(user_client, folders=[folder])

    assert pull_rows(user_client, "folders")[0]["deleted"] is True


@settings(
    max_examples=15,
    derandomize=True,
    deadline=None,
    # Each example uses new row ids, so examples can share an account.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(edits=FOLDER_EDITS)
def test_winner_does_not_depend_on_push_order(user_client: FlaskClient, edits: list[Row]) -> None:
    cursor = pull_page(user_client)["cursor"]
    forward_id, backward_id = str(uuid4()), str(uuid4())

    for forward_edit, backward_edit in zip(edits, reversed(edits), strict=True):
        forward_row = create_row("folders", id=forward_id, **forward_edit)
        backward_row = create_row("folders", id=backward_id, **backward_edit)
        push_rows(user_client, folders=[forward_row, backward_row])

    first_winner, second_winner = pull_rows(user_client, "folders", cursor)
    assert first_winner | {"id": None} == second_winner | {"id": None}


@pytest.mark.parametrize("updated_at", [EARLIER, FAR_FUTURE])
def test_repeated_push_changes_nothing(user_client: FlaskClient, updated_at: str) -> None:
    folder = create_row("folders", updatedAt=updated_at)
    push_rows(user_client, folders=[folder])
    cursor = pull_page(user_client)["cursor"]

    push_rows(user_client, folders=[folder])

    assert pull_page(user_client)["cursor"] == cursor


def test_future_time_is_clamped_and_returned(user_client: FlaskClient) -> None:
    response = push_rows(user_client, folders=[create_row("folders", updatedAt=FAR_FUTURE)])

    assert response["rows"]["folders"][0]["updatedAt"] <= format_time_from_now(timedelta())


def test_clamped_edit_replaces_a_row_that_is_slightly_ahead(user_client: FlaskClient) -> None:
    folder = create_row("folders", updatedAt=format_time_from_now(timedelta(minutes=4)))
    push_rows(user_client, folders=[folder])

    push_rows(user_client, folders=[folder | {"name": "Edited", "updatedAt": FAR_FUTURE}])

    assert pull_rows(user_client, "folders")[0]["name"] == "Edited"


@pytest.mark.parametrize("table", ["pages", "mistakes"])
def test_missing_object_is_named(user_client: FlaskClient, table: str) -> None:
    response = put_rows(user_client, **{table: [create_row(table)]})

    assert get_error(response) == (409, "missing_objects")
    assert response.get_json()["missingHashes"] == [IMAGE_HASH]


def test_refused_push_stores_no_row(user_client: FlaskClient) -> None:
    put_rows(user_client, papers=[create_row("papers")], pages=[create_row("pages")])

    assert pull_rows(user_client, "papers") == []


def test_deleted_row_needs_no_object(user_client: FlaskClient) -> None:
    assert put_rows(user_client, pages=[create_row("pages", deleted=True)]).status_code == 200


def test_object_of_another_user_counts_as_missing(
    user_client: FlaskClient, other_user_client: FlaskClient
) -> None:
    put_object(other_user_client)

    assert get_error(put_rows(user_client, pages=[create_row("pages")])) == (409, "missing_objects")


def test_other_user_cannot_overwrite_a_row(
    user_client: FlaskClient, other_user_client: FlaskClient
) -> None:
    folder = create_row("folders")
    push_rows(user_client, folders=[folder])

    push_rows(other_user_client, folders=[folder | {"deleted": True, "updatedAt": LATER}])

    assert pull_rows(user_client, "folders") == [folder]


def test_push_over_500_rows_names_the_limit(user_client: FlaskClient) -> None:
    tags = [create_row("tags") for _ in range(500)]

    response = put_rows(user_client, tags=tags, folders=[create_row("folders")])

    assert get_error(response) == (422, "invalid_request")
    assert "limit of 500 rows" in response.get_json()["message"]


def test_repeated_id_in_one_push_is_refused(user_client: FlaskClient) -> None:
    tag = create_row("tags")

    assert get_error(put_rows(user_client, tags=[tag, tag])) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("table", "field", "value"),
    [
        ("folders", "name", ""),
        ("folders", "name", "x" * 41),
        ("folders", "name", "\ud83d"),
        ("folders", "updatedAt", 1_700_000_000),
        ("folders", "updatedAt", "2025-03-01T08:00:00"),
        ("papers", "syncState", "local"),
        ("pages", "originalHash", "../other"),
        ("mistakes", "note", "x" * 501),
        ("layouts", "document", {"text": "x" * 1024**2}),
        ("layouts", "document", {"size": float("nan")}),
        ("layouts", "document", {"text": "\ud83d"}),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_invalid_field_is_refused_by_name(
    user_client: FlaskClient, table: str, field: str, value: Any
) -> None:
    response = put_rows(user_client, **{table: [create_row(table, **{field: value})]})

    assert get_error(response) == (422, "invalid_request")
    assert response.get_json()["message"].startswith(f"rows.{table}.0.{field}: ")


def test_deeply_nested_document_is_refused(user_client: FlaskClient) -> None:
    document: Row = {}
    for _ in range(300):
        document = {"child": document}

    response = put_rows(user_client, layouts=[create_row("layouts", document=document)])

    assert get_error(response) == (422, "invalid_request")
