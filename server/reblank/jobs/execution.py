"""Runs one job in the worker."""

import logging
from uuid import UUID

from reblank.clock import get_current_time
from reblank.jobs.models import Job, JobState
from reblank.jobs.processor import (
    JobErrorCode,
    ProcessingError,
    ProcessingRequest,
    ProcessingResult,
    Processor,
)
from reblank.services import Services

# Bounds the number of workers that one page can crash.
MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


def run_job(services: Services, processor: Processor, job_id: UUID) -> None:
    """Process the job, unless it has ended. Safe to repeat after an interruption."""
    job = start_attempt(services, job_id)
    if job is None:
        return
    outcome: ProcessingResult | JobErrorCode
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        outcome = JobErrorCode.PROCESSING_FAILED
    else:
        outcome = process_job(services, processor, job)
    finish_attempt(services, job, outcome)


def start_attempt(services: Services, job_id: UUID) -> Job | None:
    with services.create_session() as session:
        job = session.get(Job, job_id, with_for_update=True)
        if job is None or job.state in (JobState.DONE, JobState.FAILED):
            return None
        job.state = JobState.RUNNING
        job.started_at = get_current_time()
        job.attempt_count += 1
        session.commit()
        return job


def process_job(
    services: Services, processor: Processor, job: Job
) -> ProcessingResult | JobErrorCode:
    request = ProcessingRequest(
        job_id=job.id,
        owner_id=job.owner_id,
        kind=job.kind,
        image=services.object_store.read(job.input_key),
        erase_handwriting=job.erase_handwriting,
    )
    try:
        return processor(request)
    except ProcessingError as error:
        logger.warning("Job %s failed with %s.", job.id, error.code)
        return error.code


def finish_attempt(
    services: Services, attempt: Job, outcome: ProcessingResult | JobErrorCode
) -> None:
    """Record `outcome`, unless the job has since timed out, been restarted or been deleted."""
    store = services.object_store
    with services.create_session() as session:
        job = session.get(Job, attempt.id, with_for_update=True)
        if job is None or (job.state, job.attempt_count) != (attempt.state, attempt.attempt_count):
            return
        if isinstance(outcome, JobErrorCode):
            job.state = JobState.FAILED
            job.error_code = outcome
        else:
            job.state = JobState.DONE
            job.spots = [spot.model_dump() for spot in outcome.spots]
            if job.result_key:
                store.write(job.result_key, outcome.content)
            if job.layout_key and outcome.layout_json:
                store.write(job.layout_key, outcome.layout_json.encode())
        session.commit()
    store.delete(job.input_key)
