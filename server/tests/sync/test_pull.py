from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from sqlalchemy import update
from sqlalchemy.orm import Session

from reblank.account.models import User
from tests.sync.helpers import LATER, create_row, pull_page, pull_rows, push_rows


def test_pull_returns_only_changes_after_the_cursor(user_client: FlaskClient) -> None:
    edited_tag = create_row("tags")
    push_rows(user_client, tags=[edited_tag, create_row("tags")])
    cursor = pull_page(user_client)["cursor"]

    push_rows(user_client, tags=[edited_tag | {"updatedAt": LATER}])

    assert pull_rows(user_client, "tags", cursor) == [edited_tag | {"updatedAt": LATER}]


def test_unchanged_pull_keeps_the_cursor(user_client: FlaskClient) -> None:
    push_rows(user_client, tags=[create_row("tags")])
    cursor = pull_page(user_client)["cursor"]

    page = pull_page(user_client, cursor)

    assert (page["cursor"], page["hasMore"], page["reset"]) == (cursor, False, False)


def test_page_holds_at_most_500_rows(user_client: FlaskClient) -> None:
    push_rows(user_client, tags=[create_row("tags") for _ in range(500)])
    push_rows(user_client, tags=[create_row("tags")])

    first_page = pull_page(user_client)
    second_page = pull_page(user_client, first_page["cursor"])

    assert (len(first_page["rows"]["tags"]), first_page["hasMore"]) == (500, True)
    assert (len(second_page["rows"]["tags"]), second_page["hasMore"]) == (1, False)


def test_page_ends_after_4_megabytes(user_client: FlaskClient) -> None:
    layouts = [create_row("layouts", document={"text": "x" * 900_000}) for _ in range(6)]
    push_rows(user_client, layouts=layouts)

    page = pull_page(user_client)

    assert (len(page["rows"]["layouts"]), page["hasMore"]) == (5, True)


def test_cursor_skips_no_concurrent_push(user_client: FlaskClient) -> None:
    tags = [create_row("tags") for _ in range(40)]
    pulled_ids: list[str] = []
    cursor = ""

    with ThreadPoolExecutor(4) as executor:
        pushes = [executor.submit(push_rows, user_client, tags=[tag]) for tag in tags]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(push.done() for push in pushes)
            page = pull_page(user_client, cursor)
            pulled_ids += [tag["id"] for tag in page["rows"]["tags"]]
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(tag["id"] for tag in tags)


def test_other_user_pulls_nothing(user_client: FlaskClient, other_user_client: FlaskClient) -> None:
    cursor = pull_page(user_client)["cursor"]
    push_rows(user_client, tags=[create_row("tags")])

    assert pull_rows(other_user_client, "tags", cursor) == []


@pytest.mark.parametrize("restored_values", [{"sync_epoch": uuid4()}, {"sync_version": 0}])
def test_cursor_from_before_a_restore_resets_the_pull(
    user_client: FlaskClient, session: Session, restored_values: dict[str, object]
) -> None:
    tag = create_row("tags")
    push_rows(user_client, tags=[tag])
    cursor = pull_page(user_client)["cursor"]
    session.execute(update(User).values(restored_values))
    session.commit()

    page = pull_page(user_client, cursor)

    assert (page["reset"], page["rows"]["tags"]) == (True, [tag])


def test_malformed_cursor_resets_the_pull(user_client: FlaskClient) -> None:
    assert pull_page(user_client, "not a cursor")["reset"] is True


def test_cursor_of_a_push_skips_its_rows(user_client: FlaskClient) -> None:
    response = push_rows(user_client, folders=[create_row("folders")])

    assert pull_rows(user_client, "folders", response["cursor"]) == []


def test_previous_cursor_of_a_push_reveals_an_earlier_push(user_client: FlaskClient) -> None:
    cursor = pull_page(user_client)["cursor"]

    first_response = push_rows(user_client, folders=[create_row("folders")])
    second_response = push_rows(user_client, folders=[create_row("folders")])

    assert first_response["previousCursor"] == cursor
    assert second_response["previousCursor"] != cursor
