"""The same behaviour is required of a directory and of an S3-compatible bucket."""

from collections.abc import Iterator
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest
import requests
from moto.server import ThreadedMotoServer

from reblank.clock import get_current_time
from reblank.object_store import ObjectStore


@pytest.fixture(scope="module")
def bucket_url() -> Iterator[str]:
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    endpoint_url = f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    requests.put(f"{endpoint_url}/reblank", timeout=30).raise_for_status()
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("AWS_ENDPOINT_URL", endpoint_url)
        patch.setenv("AWS_DEFAULT_REGION", "us-east-1")
        patch.setenv("AWS_ACCESS_KEY_ID", "test")
        patch.setenv("AWS_SECRET_ACCESS_KEY", "test")
        patch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        yield "s3://reblank"
    server.stop()


@pytest.fixture(params=["directory", "bucket"])
def store(request: pytest.FixtureRequest, tmp_path: Path) -> ObjectStore:
    root_url = tmp_path if request.param == "directory" else request.getfixturevalue("bucket_url")
    return ObjectStore(f"{root_url}/{uuid4()}")


def test_written_object_is_read_back(store: ObjectStore) -> None:
    store.write("jobs/1/input", b"page")

    assert store.read("jobs/1/input") == b"page"


def test_durably_written_object_is_read_back(store: ObjectStore) -> None:
    store.write_durably("users/1/hash", b"page")

    assert store.read("users/1/hash") == b"page"


def test_missing_object_raises_file_not_found(store: ObjectStore) -> None:
    with pytest.raises(FileNotFoundError):
        store.read("jobs/1/input")


def test_delete_is_safe_to_repeat(store: ObjectStore) -> None:
    store.write("jobs/1/input", b"page")

    store.delete("jobs/1/input")
    store.delete("jobs/1/input")

    assert store.list_keys("jobs") == []


def test_prefix_delete_is_safe_to_repeat(store: ObjectStore) -> None:
    store.write("jobs/1/input", b"page")

    store.delete_prefix("jobs/1")
    store.delete_prefix("jobs/1")

    assert store.list_keys("jobs") == []


def test_prefix_delete_keeps_a_longer_name(store: ObjectStore) -> None:
    store.write("jobs/1/input", b"page")
    store.write("jobs/10/input", b"page")

    store.delete_prefix("jobs/1")

    assert store.list_keys("jobs") == ["jobs/10/input"]


def test_modified_time_is_the_time_of_the_write(store: ObjectStore) -> None:
    store.write("jobs/1/input", b"page")

    assert abs(get_current_time() - store.get_modified_time("jobs/1/input")) < timedelta(minutes=10)
