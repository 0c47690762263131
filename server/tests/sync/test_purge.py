from unittest.mock import Mock
from uuid import UUID, uuid4

import pytest
from flask.testing import FlaskClient
from sqlalchemy.orm import Session

from reblank.services import Services
from reblank.sync.purge import purge_children
from tests.clients import get_user_id
from tests.sync.helpers import (
    EARLIER,
    IMAGE_HASH,
    LATER,
    create_row,
    pull_page,
    pull_rows,
    purge_after,
    push_rows,
    put_object,
    put_rows,
)
from tests.tasks import run_pending_tasks, run_retries

PAGE_ID = "11111111-1111-4111-8111-111111111111"


def has_image(client: FlaskClient) -> bool:
    return client.get(f"/objects/{IMAGE_HASH}").status_code == 200


def test_soft_delete_is_kept_for_29_days(services: Services, user_client: FlaskClient) -> None:
    paper = create_row("papers", deleted=True)
    push_rows(user_client, papers=[paper])

    purge_after(services, days=29)

    assert pull_rows(user_client, "papers") == [paper]


def test_soft_delete_becomes_a_tombstone_after_30_days(
    services: Services, user_client: FlaskClient
) -> None:
    paper = create_row("papers", deleted=True)
    push_rows(user_client, papers=[paper])
    cursor = pull_page(user_client)["cursor"]

    purge_after(services, days=30)

    page = pull_page(user_client, cursor)
    assert (page["rows"]["papers"], page["purged"]) == (
        [],
        [{"table": "papers", "id": paper["id"]}],
    )


def test_undeleted_row_is_not_purged(services: Services, user_client: FlaskClient) -> None:
    paper = create_row("papers", deleted=True)
    push_rows(user_client, papers=[paper])
    push_rows(user_client, papers=[paper | {"deleted": False, "updatedAt": LATER}])

    purge_after(services, days=30)

    assert pull_page(user_client)["purged"] == []


def test_newer_edit_does_not_restore_a_purged_row(
    services: Services, user_client: FlaskClient
) -> None:
    paper = create_row("papers", deleted=True)
    push_rows(user_client, papers=[paper])
    purge_after(services, days=30)

    response = push_rows(user_client, papers=[paper | {"deleted": False, "updatedAt": LATER}])

    assert response["purged"] == [{"table": "papers", "id": paper["id"]}]
    assert pull_rows(user_client, "papers") == []


def test_paper_is_purged_with_its_descendants_but_not_its_mistakes(
    services: Services, user_client: FlaskClient
) -> None:
    put_object(user_client)
    paper = create_row("papers", deleted=True)
    page = create_row("pages", paperId=paper["id"])
    push_rows(
        user_client,
        papers=[paper],
        pages=[page],
        touchUps=[create_row("touchUps", id=page["id"], targetId=page["id"])],
        layouts=[create_row("layouts", pageId=page["id"])],
        mistakes=[create_row("mistakes", sourcePageId=page["id"])],
    )

    purge_after(services, days=30)

    purged_tables = sorted(row["table"] for row in pull_page(user_client)["purged"])
    assert purged_tables == ["layouts", "pages", "papers", "touchUps"]


def test_parent_count_can_exceed_the_parameter_limit_of_postgresql(
    session: Session, user_client: FlaskClient
) -> None:
    attempt = create_row("attempts")
    push_rows(user_client, attempts=[attempt])
    parent_ids = [UUID(attempt["mistakeId"]), *(uuid4() for _ in range(2**16))]

    purged_ids = purge_children(session, get_user_id(user_client), parent_ids)

    assert purged_ids == [UUID(attempt["id"])]


def test_new_child_of_a_purged_row_is_refused(services: Services, user_client: FlaskClient) -> None:
    mistake = create_row("mistakes", deleted=True)
    push_rows(user_client, mistakes=[mistake])
    purge_after(services, days=30)
    attempt = create_row("attempts", mistakeId=mistake["id"])

    response = push_rows(user_client, attempts=[attempt])

    assert response["purged"] == [{"table": "attempts", "id": attempt["id"]}]
    assert pull_rows(user_client, "attempts") == []


def test_purged_touch_up_keeps_the_layout_of_its_page(
    services: Services, user_client: FlaskClient
) -> None:
    layout = create_row("layouts", id=PAGE_ID, pageId=PAGE_ID)
    touch_up = create_row("touchUps", id=PAGE_ID, targetId=PAGE_ID, deleted=True)
    push_rows(user_client, layouts=[layout], touchUps=[touch_up])

    purge_after(services, days=30)

    assert pull_rows(user_client, "layouts") == [layout]


def test_page_can_be_touched_up_after_its_touch_up_was_purged(
    services: Services, user_client: FlaskClient
) -> None:
    touch_up = create_row("touchUps", id=PAGE_ID, targetId=PAGE_ID, updatedAt=LATER)
    push_rows(user_client, touchUps=[touch_up | {"deleted": True, "updatedAt": EARLIER}])
    purge_after(services, days=30)

    push_rows(user_client, touchUps=[touch_up])

    assert pull_rows(user_client, "touchUps") == [touch_up]


def test_purge_keeps_the_same_id_in_another_account(
    services: Services, user_client: FlaskClient, other_user_client: FlaskClient
) -> None:
    paper = create_row("papers")
    push_rows(user_client, papers=[paper | {"deleted": True}])
    push_rows(other_user_client, papers=[paper])

    purge_after(services, days=30)

    assert pull_rows(other_user_client, "papers") == [paper]


def test_unreferenced_object_is_kept_for_six_days(
    services: Services, user_client: FlaskClient
) -> None:
    put_object(user_client)

    purge_after(services, days=6)

    assert has_image(user_client)


def test_unreferenced_object_is_deleted_after_seven_days(
    services: Services, user_client: FlaskClient
) -> None:
    put_object(user_client)

    purge_after(services, days=7)
    run_pending_tasks(services)

    assert services.object_store.list_keys("users") == []
    assert put_rows(user_client, pages=[create_row("pages")]).status_code == 409


def test_object_uploaded_again_before_its_file_is_deleted_is_kept(
    services: Services, user_client: FlaskClient
) -> None:
    put_object(user_client)
    purge_after(services, days=7)
    put_object(user_client)

    run_pending_tasks(services)

    assert has_image(user_client)


def test_file_deletion_is_retried_after_a_store_error(
    services: Services, user_client: FlaskClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    put_object(user_client)
    with monkeypatch.context() as patch:
        patch.setattr(services.object_store, "delete", Mock(side_effect=OSError))
        purge_after(services, days=7)
        run_pending_tasks(services)

    run_retries(services)

    assert services.object_store.list_keys("users") == []


def test_repeated_upload_restarts_the_seven_days(
    services: Services, user_client: FlaskClient
) -> None:
    put_object(user_client)
    purge_after(services, days=6)
    put_object(user_client)

    purge_after(services, days=6)

    assert has_image(user_client)


def test_referenced_object_is_kept(services: Services, user_client: FlaskClient) -> None:
    put_object(user_client)
    push_rows(user_client, pages=[create_row("pages")])

    purge_after(services, days=365)

    assert has_image(user_client)


def test_object_of_a_purged_row_lasts_seven_more_days(
    services: Services, user_client: FlaskClient
) -> None:
    put_object(user_client)
    push_rows(user_client, pages=[create_row("pages", deleted=True)])
    purge_after(services, days=1)

    purge_after(services, days=29)
    assert has_image(user_client)

    purge_after(services, days=7)
    assert not has_image(user_client)
