from uuid import UUID

from apiflask import APIBlueprint

from reblank.auth.guards import get_caller, require_vip, token_auth
from reblank.errors import ErrorCode
from reblank.jobs.images import MAX_IMAGE_MEGABYTES
from reblank.jobs.lifecycle import fail_job_if_timed_out, get_owned_job
from reblank.jobs.processor import JobKind
from reblank.jobs.schemas import JobHeaders, JobSubmission, ProcessingJob
from reblank.jobs.submission import find_submitted_job_id, queue_job
from reblank.rate_limits import enforce_rate_limit, get_client_address
from reblank.request_size import limit_request_size
from reblank.services import get_services, get_session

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
    owner_id = get_caller().owner_id
    key = headers.idempotency_key
    services, session = get_services(), get_session()
    if job_id := find_submitted_job_id(services, owner_id, key):
        return ProcessingJob.model_validate(get_owned_job(session, job_id, owner_id))

    if submission.kind is JobKind.OCR_WORD:
        require_vip()
    enforce_rate_limit(f"jobs:{owner_id}", services.settings.jobs_per_owner_per_hour)
    enforce_rate_limit(f"jobs:{get_client_address()}", services.settings.jobs_per_address_per_hour)
    job = queue_job(session, services.object_store, owner_id, key, submission)
    return ProcessingJob.model_validate(job)


@blueprint.get("/jobs/<uuid:id>")
@blueprint.auth_required(token_auth)
@blueprint.output(ProcessingJob)
def get_job(id: UUID) -> ProcessingJob:
    """Get a job's state. A job that has expired or belongs to someone else gets 404."""
    session = get_session()
    job = get_owned_job(session, id, get_caller().owner_id)
    fail_job_if_timed_out(get_services(), session, job)
    return ProcessingJob.model_validate(job)
