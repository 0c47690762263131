"""Job lookup, timeout and expiry."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from reblank.clock import get_current_time
from reblank.errors import ApiError, ErrorCode
from reblank.jobs.models import JOBS_PREFIX, Job, JobState, get_job_prefix
from reblank.jobs.processor import JobErrorCode
from reblank.services import Services

# Expiry runs every five minutes, so a job's files are deleted within an hour of its submission.
JOB_LIFETIME = timedelta(minutes=50)


def get_owned_job(session: Session, job_id: UUID, owner_id: UUID) -> Job:
    job = session.get(Job, job_id)
    if job is None or job.owner_id != owner_id:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"Job {job_id} does not exist.")
    return job


def fail_job_if_timed_out(services: Services, session: Session, job: Job) -> None:
    """Enforce the timeout on read, so that it also holds while no worker is running."""
    deadline = get_current_time() - timedelta(seconds=services.settings.job_timeout_seconds)
    if job.state is not JobState.RUNNING or job.started_at is None or job.started_at > deadline:
        return
    failed_job_id = session.scalar(
        update(Job)
        .where(Job.id == job.id, Job.state == JobState.RUNNING, Job.started_at <= deadline)
        .values(state=JobState.FAILED, error_code=JobErrorCode.TIMEOUT)
        .returning(Job.id)
        # By default `job` would change even if a worker had just finished it.
        .execution_options(synchronize_session="fetch")
    )
    session.commit()
    if failed_job_id:
        services.object_store.delete(job.input_key)


def purge_expired_jobs(services: Services) -> None:
    deadline = get_current_time() - JOB_LIFETIME
    with services.create_session() as session:
        job_ids = session.scalars(delete(Job).where(Job.created_at <= deadline).returning(Job.id))
        for job_id in job_ids:
            services.object_store.delete_prefix(get_job_prefix(job_id))
        session.commit()


def purge_orphaned_job_files(services: Services) -> None:
    """Delete the files of submissions whose transaction never committed."""
    store = services.object_store
    keys = store.list_keys(JOBS_PREFIX)
    with services.create_session() as session:
        prefixes = {get_job_prefix(job_id) for job_id in session.scalars(select(Job.id))}
    # A newer file may belong to a submission that is still in progress.
    deadline = get_current_time() - timedelta(minutes=10)
    for key in keys:
        prefix = key.rpartition("/")[0]
        with suppress(FileNotFoundError):
            if prefix not in prefixes and store.get_modified_time(key) <= deadline:
                store.delete_prefix(prefix)
