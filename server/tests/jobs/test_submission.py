import struct
import zlib
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO

import pytest
from apiflask import APIFlask
from flask.testing import FlaskClient
from sqlalchemy import text
from sqlalchemy.orm import Session

from reblank.config import Settings
from reblank.services import Services
from tests.clients import create_guest_client, get_error, get_json, grant_vip
from tests.jobs.helpers import create_image, create_job, get_job, submit_page


def count_tasks(session: Session) -> int:
    return int(session.scalar(text("SELECT count(*) FROM procrastinate_jobs")))


def create_png_claiming_size(width: int, height: int) -> bytes:
    png = create_image(image_format="PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + png[33:]


def test_guest_submission_is_queued(guest_client: FlaskClient) -> None:
    response = submit_page(guest_client)

    assert response.status_code == 202
    assert get_json(response) | {"id": "ID"} == {
        "id": "ID",
        "kind": "erase",
        "state": "queued",
        "resultKey": None,
        "layoutKey": None,
        "errorCode": None,
        "spots": [],
    }


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_image_at_the_pixel_limit_is_accepted(guest_client: FlaskClient, image_format: str) -> None:
    assert submit_page(guest_client, create_image((3000, 10), image_format)).status_code == 202


def test_image_at_the_size_limit_is_accepted(guest_client: FlaskClient) -> None:
    assert submit_page(guest_client, create_image().ljust(4 * 1024**2, b"\0")).status_code == 202


INVALID_IMAGES = {
    "one byte over 4 MB": (create_image().ljust(4 * 1024**2 + 1, b"\0"), 413, "image_too_large"),
    "5 MB": (bytes(5 * 1024**2), 413, "image_too_large"),
    "3001 px": (create_image((10, 3001)), 422, "image_dimensions_too_large"),
    "gigapixel header": (create_png_claiming_size(50000, 50000), 422, "image_dimensions_too_large"),
    "truncated JPEG data": (create_image()[:-20], 422, "image_truncated"),
    "truncated JPEG header": (create_image()[:30], 422, "image_truncated"),
    "truncated PNG": (create_image(image_format="PNG")[:-20], 422, "image_truncated"),
    "GIF": (create_image(image_format="GIF"), 415, "image_unsupported"),
    "text": (b"not an image", 415, "image_unsupported"),
    "empty": (b"", 415, "image_unsupported"),
}


@pytest.mark.parametrize("case", INVALID_IMAGES)
def test_invalid_image_is_refused_with_its_cause(guest_client: FlaskClient, case: str) -> None:
    image, expected_status, expected_code = INVALID_IMAGES[case]

    assert get_error(submit_page(guest_client, image)) == (expected_status, expected_code)


def test_size_refusal_names_the_limit(guest_client: FlaskClient) -> None:
    response = submit_page(guest_client, bytes(5 * 1024**2))

    assert response.get_json()["message"] == "The upload exceeds the limit of 4 MB."


def test_refused_image_leaves_no_file_or_task(
    guest_client: FlaskClient, services: Services, session: Session
) -> None:
    submit_page(guest_client, b"not an image")

    assert (services.object_store.list_keys("jobs"), count_tasks(session)) == ([], 0)


def test_idempotency_key_is_required(guest_client: FlaskClient) -> None:
    form = {"kind": "erase", "image": (BytesIO(create_image()), "page.jpg")}

    assert get_error(guest_client.post("/jobs", data=form)) == (422, "invalid_request")


def test_repeated_key_returns_the_first_job(guest_client: FlaskClient) -> None:
    first_job = get_json(submit_page(guest_client, key="page-1"))

    assert get_json(submit_page(guest_client, key="page-1"))["id"] == first_job["id"]


def test_concurrent_submissions_with_one_key_defer_one_task(
    guest_client: FlaskClient, session: Session
) -> None:
    with ThreadPoolExecutor(6) as executor:
        jobs = list(executor.map(lambda _: get_json(submit_page(guest_client, key="a")), range(6)))

    assert len({job["id"] for job in jobs}) == 1
    assert count_tasks(session) == 1


def test_key_is_scoped_to_its_owner(guest_client: FlaskClient, user_client: FlaskClient) -> None:
    guest_job = get_json(submit_page(guest_client, key="page-1"))

    assert get_json(submit_page(user_client, key="page-1"))["id"] != guest_job["id"]


def test_other_owner_cannot_read_a_job(app: APIFlask, guest_client: FlaskClient) -> None:
    job_id = create_job(guest_client)

    assert get_error(create_guest_client(app).get(f"/jobs/{job_id}")) == (404, "not_found")


def test_owner_limit_refuses_further_pages(guest_client: FlaskClient, settings: Settings) -> None:
    settings.jobs_per_owner_per_hour = 1
    submit_page(guest_client)

    assert get_error(submit_page(guest_client)) == (429, "rate_limited")


def test_address_limit_spans_guests(app: APIFlask, settings: Settings) -> None:
    settings.jobs_per_address_per_hour = 1
    submit_page(create_guest_client(app))

    assert get_error(submit_page(create_guest_client(app))) == (429, "rate_limited")


def test_repeats_and_polls_are_not_rate_limited(
    guest_client: FlaskClient, settings: Settings
) -> None:
    settings.jobs_per_owner_per_hour = 1
    submit_page(guest_client, key="page-1")

    job = get_json(submit_page(guest_client, key="page-1"))

    assert get_job(guest_client, job["id"])["state"] == "queued"


def test_word_job_is_accepted_from_a_vip(vip_client: FlaskClient) -> None:
    assert get_json(submit_page(vip_client, kind="ocrWord"))["kind"] == "ocrWord"


def test_word_job_is_refused_for_a_guest(guest_client: FlaskClient) -> None:
    assert get_error(submit_page(guest_client, kind="ocrWord")) == (403, "vip_required")


def test_word_job_is_refused_after_vip_expires(user_client: FlaskClient, session: Session) -> None:
    grant_vip(session, user_client, timedelta(seconds=-1))

    assert get_error(submit_page(user_client, kind="ocrWord")) == (403, "vip_required")
