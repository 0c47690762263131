"""Stores a submitted page and queues its job, once for each idempotency key."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from reblank.jobs.images import validate_page_image
from reblank.jobs.models import Job
from reblank.jobs.schemas import JobSubmission
from reblank.object_store import ObjectStore
from reblank.services import Services
from reblank.task_queue import TaskName, defer_task

JOB_ID_QUERY = select(Job.id).filter_by(
    owner_id=bindparam("owner_id"), idempotency_key=bindparam("idempotency_key")
)


def find_submitted_job_id(services: Services, owner_id: UUID, idempotency_key: str) -> UUID | None:
    parameters = {"owner_id": owner_id, "idempotency_key": idempotency_key}
    with services.connect_with_autocommit() as connection:
        return connection.scalar(JOB_ID_QUERY, parameters)


def queue_job(
    session: Session,
    object_store: ObjectStore,
    owner_id: UUID,
    idempotency_key: str,
    submission: JobSubmission,
) -> Job:
    """Commit a job with its task, or return the job that a concurrent request committed."""
    image = submission.image.read()
    validate_page_image(image)
    job = Job(
        id=uuid4(),
        owner_id=owner_id,
        idempotency_key=idempotency_key,
        kind=submission.kind,
        erase_handwriting=submission.erase_handwriting,
    )
    session.add(job)
    try:
        session.flush()
    except IntegrityError:
        session.rollback()
        query = select(Job).filter_by(owner_id=owner_id, idempotency_key=idempotency_key)
        return session.scalars(query).one()
    object_store.write(job.input_key, image)
    defer_task(session, TaskName.RUN_JOB, job_id=str(job.id))
    session.commit()
    return job
