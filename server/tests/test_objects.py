import os
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from flask.testing import FlaskClient

from reblank.config import Settings
from reblank.services import Services
from tests.clients import get_error, get_json, get_user_id
from tests.sync.helpers import IMAGE, IMAGE_HASH, put_object


def get_used_bytes(client: FlaskClient) -> int:
    return int(get_json(client.get("/account"))["storageUsedBytes"])


def test_uploaded_object_is_downloaded_by_its_hash(user_client: FlaskClient) -> None:
    assert put_object(user_client).status_code == 204

    assert user_client.get(f"/objects/{IMAGE_HASH}").data == IMAGE


def test_upload_is_not_acknowledged_unless_it_reaches_the_disk(
    user_client: FlaskClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError))

    assert get_error(put_object(user_client)) == (500, "internal_error")
    assert get_used_bytes(user_client) == 0


def test_markup_is_served_as_binary(user_client: FlaskClient) -> None:
    url = put_object(user_client, b"<html></html>").request.path

    response = user_client.get(url)

    assert response.mimetype == "application/octet-stream"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_incomplete_upload_is_refused(user_client: FlaskClient, services: Services) -> None:
    response = user_client.put(f"/objects/{IMAGE_HASH}", data=IMAGE[:-1])

    assert get_error(response) == (422, "hash_mismatch")
    assert services.object_store.list_keys("users") == []


def test_concurrent_uploads_of_one_object_count_once(user_client: FlaskClient) -> None:
    with ThreadPoolExecutor(4) as executor:
        statuses = list(executor.map(lambda _: put_object(user_client).status_code, range(4)))

    assert statuses == [204, 204, 204, 204]
    assert get_used_bytes(user_client) == 11


def test_other_user_cannot_download_an_object(
    user_client: FlaskClient, other_user_client: FlaskClient
) -> None:
    put_object(user_client)

    assert get_error(other_user_client.get(f"/objects/{IMAGE_HASH}")) == (404, "not_found")


@pytest.mark.parametrize("key_template", ["users/{id}/{hash}", "../{id}/{hash}", "{hash}%00"])
def test_store_path_is_not_a_key(
    user_client: FlaskClient, other_user_client: FlaskClient, key_template: str
) -> None:
    put_object(user_client)
    key = key_template.format(id=get_user_id(user_client), hash=IMAGE_HASH)

    assert get_error(other_user_client.get(f"/objects/{key}")) == (404, "not_found")


def test_object_over_10_megabytes_is_refused(user_client: FlaskClient) -> None:
    assert get_error(put_object(user_client, bytes(10 * 1024**2 + 1))) == (413, "request_too_large")


def test_upload_past_the_storage_limit_is_refused(
    user_client: FlaskClient, settings: Settings
) -> None:
    settings.storage_limit_bytes = 11
    put_object(user_client)

    assert get_error(put_object(user_client, b"x")) == (413, "storage_limit_exceeded")
    assert get_used_bytes(user_client) == 11


def test_repeated_upload_succeeds_at_the_storage_limit(
    user_client: FlaskClient, settings: Settings
) -> None:
    settings.storage_limit_bytes = 11
    put_object(user_client)

    assert put_object(user_client).status_code == 204
