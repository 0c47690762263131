from uuid import UUID, uuid4

from apiflask import APIBlueprint
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from reblank.auth.guards import get_auth_session, require_vip, token_auth
from reblank.errors import ErrorCode
from reblank.jobs.images import MAX_IMAGE_MEGABYTES, validate_page_image
from reblank.jobs.lifecycle import fail_job_if_timed_out, get_owned_job
from reblank.jobs.models import Job
from reblank.jobs.processor import JobKind
from reblank.jobs.schemas import JobHeaders, JobSubmission, ProcessingJob
from reblank.rate_limits import enforce_rate_limit, get_client_address
from reblank.request_size import limit_request_size
from reblank.services import get_services, get_session
from reblank.task_queue import TaskName, defer_task

blueprint = APIBlueprint("jobs", __name__)


@blueprint.post("/jobs")
@blueprint.auth_required(token_auth)
@limit_request_size(MAX_IMAGE_MEGABYTES, ErrorCode.IMAGE_TOO_LARGE)
@blueprint.input(JobHeaders, location="headers", arg_name="headers")
@blueprint.input(JobSubmission, location="files", arg_name="submission")
@blueprint.output(ProcessingJob, status_code=202)
def submit_job(headers: JobHeaders, submission: JobSubmission) -> ProcessingJob:
    """Submit a page.

    Repeating an Idempotency-Key returns the first job. `ocrWord` needs VIP.
    """
    owner_id = get_auth_session().owner_id
    session = get_session()
    job_query = select(Job).filter_by(owner_id=owner_id, idempotency_key=headers.idempotency_key)
    if existing_job := session.scalar(job_query):
        return ProcessingJob.model_validate(existing_job)

    if submission.kind is JobKind.OCR_WORD:
        require_vip()
    services = get_services()
    enforce_rate_limit(f"jobs:{owner_id}", services.settings.jobs_per_owner_per_hour)
    enforce_rate_limit(f"jobs:{get_client_address()}", services.settings.jobs_per_address_per_hour)
    image = submission.image.read()
    validate_page_image(image)

    job = session.scalar(
        insert(Job)
        .values(
            id=uuid4(),
            owner_id=owner_id,
            idempotency_key=headers.idempotency_key,
            kind=submission.kind,
            erase_handwriting=submission.erase_handwriting,
        )
        .on_conflict_do_nothing()
        .returning(Job)
    )
    if job is None:
        # A concurrent request with the same key committed first.
        return ProcessingJob.model_validate(session.scalars(job_query).one())
    services.object_store.write(job.input_key, image)
    defer_task(session, TaskName.RUN_JOB, job_id=str(job.id))
    session.commit()
    return ProcessingJob.model_validate(job)


@blueprint.get("/jobs/<uuid:id>")
@blueprint.auth_required(token_auth)
@blueprint.output(ProcessingJob)
def get_job(id: UUID) -> ProcessingJob:
    """Get a job's state. A job that has expired or belongs to someone else gets 404."""
    session = get_session()
    job = get_owned_job(session, id, get_auth_session().owner_id)
    fail_job_if_timed_out(get_services(), session, job)
    return ProcessingJob.model_validate(job)
