import os
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from flask.testing import FlaskClient
from sqlalchemy import update
from sqlalchemy.orm import Session

from reblank.jobs.lifecycle import purge_expired_jobs, purge_orphaned_job_files
from reblank.jobs.models import Job
from reblank.services import Services
from tests.clients import get_error
from tests.jobs.helpers import complete_job, create_job, get_job


def age_jobs(session: Session, minutes: int) -> None:
    session.execute(update(Job).values(created_at=Job.created_at - timedelta(minutes=minutes)))
    session.commit()


def age_file(services: Services, key: str) -> None:
    os.utime(Path(services.settings.object_store_url, key), (0, 0))


def test_expired_job_is_deleted_with_its_files(
    services: Services, session: Session, guest_client: FlaskClient
) -> None:
    job = complete_job(services, guest_client)
    age_jobs(session, minutes=51)

    purge_expired_jobs(services)

    assert get_error(guest_client.get(f"/jobs/{job['id']}")) == (404, "not_found")
    assert services.object_store.list_keys("jobs") == []


def test_recent_job_is_kept(
    services: Services, session: Session, guest_client: FlaskClient
) -> None:
    job = complete_job(services, guest_client)
    age_jobs(session, minutes=45)

    purge_expired_jobs(services)

    assert get_job(guest_client, job["id"])["state"] == "done"


def test_old_file_without_a_job_is_deleted(services: Services) -> None:
    key = f"jobs/{uuid4()}/input"
    services.object_store.write(key, b"page")
    age_file(services, key)

    purge_orphaned_job_files(services)

    assert services.object_store.list_keys("jobs") == []


def test_file_of_a_submission_in_progress_is_kept(services: Services) -> None:
    key = f"jobs/{uuid4()}/input"
    services.object_store.write(key, b"page")

    purge_orphaned_job_files(services)

    assert services.object_store.list_keys("jobs") == [key]


def test_old_file_of_a_queued_job_is_kept(services: Services, guest_client: FlaskClient) -> None:
    key = f"jobs/{create_job(guest_client)}/input"
    age_file(services, key)

    purge_orphaned_job_files(services)

    assert services.object_store.list_keys("jobs") == [key]
