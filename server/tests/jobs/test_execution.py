from datetime import timedelta
from uuid import UUID

import pytest
from flask.testing import FlaskClient
from sqlalchemy.orm import Session

from reblank.jobs.execution import finish_attempt, run_job, start_attempt
from reblank.jobs.lifecycle import fail_job_if_timed_out
from reblank.jobs.models import Job
from reblank.jobs.processor import (
    JobErrorCode,
    ProcessingError,
    ProcessingRequest,
    ProcessingResult,
)
from reblank.schemas import Rectangle
from reblank.services import Services
from tests.clients import get_error
from tests.jobs.helpers import complete_job, create_image, create_job, get_job, return_fixed_result


def start_job(services: Services, client: FlaskClient) -> Job:
    attempt = start_attempt(services, create_job(client))
    assert attempt is not None
    return attempt


def move_start_back(session: Session, job_id: UUID, seconds: int) -> None:
    job = session.get_one(Job, job_id)
    assert job.started_at is not None
    job.started_at -= timedelta(seconds=seconds)
    session.commit()


def raise_no_text(_request: ProcessingRequest) -> ProcessingResult:
    raise ProcessingError(JobErrorCode.NO_TEXT)


def test_result_is_served_by_its_key(services: Services, guest_client: FlaskClient) -> None:
    job = complete_job(services, guest_client)

    assert job["state"] == "done"
    assert guest_client.get(f"/objects/{job['resultKey']}").data == b"blank page"


def test_processor_receives_the_upload(services: Services, guest_client: FlaskClient) -> None:
    job = complete_job(services, guest_client, lambda request: ProcessingResult(request.image))

    response = guest_client.get(f"/objects/{job['resultKey']}")

    assert (response.mimetype, response.data) == ("image/jpeg", create_image())


def test_job_reports_the_spots(services: Services, guest_client: FlaskClient) -> None:
    spot = Rectangle(x=0.1, y=0.2, width=0.3, height=0.4)

    job = complete_job(services, guest_client, lambda _: ProcessingResult(b"page", [spot]))

    assert job["spots"] == [{"x": 0.1, "y": 0.2, "width": 0.3, "height": 0.4}]


def test_word_job_serves_its_layout(services: Services, vip_client: FlaskClient) -> None:
    job_id = create_job(vip_client, kind="ocrWord")

    run_job(services, lambda _: ProcessingResult(b"docx", layout_json='{"a":1}'), job_id)

    layout_key = get_job(vip_client, job_id)["layoutKey"]
    assert vip_client.get(f"/objects/{layout_key}").data == b'{"a":1}'


def test_processor_receives_the_erase_option(services: Services, vip_client: FlaskClient) -> None:
    job_id = create_job(vip_client, kind="ocrWord", eraseHandwriting="true")

    run_job(services, lambda request: ProcessingResult(b"%r" % request.erase_handwriting), job_id)

    assert vip_client.get(f"/objects/{get_job(vip_client, job_id)['resultKey']}").data == b"True"


def test_processing_error_fails_the_job(services: Services, guest_client: FlaskClient) -> None:
    job = complete_job(services, guest_client, raise_no_text)

    assert (job["state"], job["errorCode"], job["resultKey"]) == ("failed", "no_text", None)


def test_input_is_deleted_on_success(services: Services, guest_client: FlaskClient) -> None:
    job = complete_job(services, guest_client)

    assert services.object_store.list_keys("jobs") == [job["resultKey"]]


def test_input_is_deleted_on_failure(services: Services, guest_client: FlaskClient) -> None:
    complete_job(services, guest_client, raise_no_text)

    assert services.object_store.list_keys("jobs") == []


def test_input_cannot_be_downloaded(guest_client: FlaskClient) -> None:
    job_id = create_job(guest_client)

    assert get_error(guest_client.get(f"/objects/jobs/{job_id}/input")) == (404, "not_found")


def test_other_owner_cannot_download_a_result(
    services: Services, guest_client: FlaskClient, user_client: FlaskClient
) -> None:
    job = complete_job(services, guest_client)

    assert get_error(user_client.get(f"/objects/{job['resultKey']}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("seconds", "expected"), [(30, ("running", None)), (61, ("failed", "timeout"))]
)
def test_job_times_out_after_60_seconds_of_running(
    services: Services,
    session: Session,
    guest_client: FlaskClient,
    seconds: int,
    expected: tuple[str, str | None],
) -> None:
    attempt = start_job(services, guest_client)
    move_start_back(session, attempt.id, seconds)

    job = get_job(guest_client, attempt.id)

    assert (job["state"], job["errorCode"]) == expected


def test_result_after_the_timeout_is_discarded(
    services: Services, session: Session, guest_client: FlaskClient
) -> None:
    attempt = start_job(services, guest_client)
    move_start_back(session, attempt.id, 61)
    get_job(guest_client, attempt.id)

    finish_attempt(services, attempt, ProcessingResult(b"late"))

    assert get_job(guest_client, attempt.id)["state"] == "failed"
    assert services.object_store.list_keys("jobs") == []


def test_job_that_finishes_during_the_timeout_check_is_not_reported_as_failed(
    services: Services, session: Session, guest_client: FlaskClient
) -> None:
    attempt = start_job(services, guest_client)
    move_start_back(session, attempt.id, 61)
    with services.create_session() as request_session:
        job = request_session.get_one(Job, attempt.id)
        finish_attempt(services, attempt, ProcessingResult(b"blank page"))

        fail_job_if_timed_out(services, request_session, job)

    assert job.error_code is None


def test_interrupted_job_completes_on_retry(services: Services, guest_client: FlaskClient) -> None:
    attempt = start_job(services, guest_client)

    run_job(services, return_fixed_result, attempt.id)

    assert get_job(guest_client, attempt.id)["state"] == "done"


def test_outcome_of_a_replaced_attempt_is_discarded(
    services: Services, guest_client: FlaskClient
) -> None:
    first_attempt = start_job(services, guest_client)
    start_attempt(services, first_attempt.id)

    finish_attempt(services, first_attempt, JobErrorCode.PROCESSING_FAILED)

    assert get_job(guest_client, first_attempt.id)["state"] == "running"


def test_job_fails_after_three_interruptions(services: Services, guest_client: FlaskClient) -> None:
    job_id = create_job(guest_client)
    for _ in range(3):
        start_attempt(services, job_id)

    run_job(services, return_fixed_result, job_id)

    assert get_job(guest_client, job_id)["errorCode"] == "processing_failed"


def test_finished_job_is_not_run_again(services: Services, guest_client: FlaskClient) -> None:
    job = complete_job(services, guest_client)

    run_job(services, raise_no_text, UUID(job["id"]))

    assert get_job(guest_client, job["id"]) == job
