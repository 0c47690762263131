import hashlib
import re
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from reblank.auth.guards import get_caller, lock_current_user, require_user_id, token_auth
from reblank.errors import ApiError, ErrorCode
from reblank.jobs.images import detect_media_type
from reblank.jobs.models import JOBS_PREFIX, Job
from reblank.objects.models import CONTENT_HASH_PATTERN
from reblank.objects.storage import get_object_key, has_object, store_object
from reblank.openapi import describe_binary_request, describe_binary_response
from reblank.request_size import check_content_size, limit_request_size
from reblank.services import get_services, get_session

# Larger than a job's limit, because an erased page can be larger than its upload.
MAX_OBJECT_MEGABYTES = 10
BINARY_MEDIA_TYPE = "application/octet-stream"
JOB_KEY_PATTERN = re.compile(
    rf"{JOBS_PREFIX}/([0-9a-f]{{8}}(?:-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}})/.+"
)

blueprint = APIBlueprint("objects", __name__)


@blueprint.get("/objects/<path:key>")
@blueprint.auth_required(token_auth)
@blueprint.doc(
    responses=describe_binary_response("The object", "image/jpeg", "image/png", BINARY_MEDIA_TYPE)
)
def get_object(key: str) -> Response:
    """Download a job's result by its key, or a synced image by its hash."""
    store_key = find_owned_store_key(key)
    get_session().close()
    not_found_error = ApiError(404, ErrorCode.NOT_FOUND, "The object does not exist.")
    if store_key is None:
        raise not_found_error
    try:
        content = get_services().object_store.read(store_key)
    except FileNotFoundError as error:
        raise not_found_error from error
    return Response(content, mimetype=detect_media_type(content) or BINARY_MEDIA_TYPE)


@blueprint.put("/objects/<path:key>")
@blueprint.auth_required(token_auth)
@limit_request_size(MAX_OBJECT_MEGABYTES)
@blueprint.output({}, status_code=204)
@blueprint.doc(extensions=describe_binary_request())
def put_object(key: str) -> str:
    """Upload a synced image.

    `key` is the lower-case hexadecimal SHA-256 of the body. Repeating an upload is safe.
    """
    require_user_id()
    content = request.get_data()
    check_content_size(content, MAX_OBJECT_MEGABYTES)
    if hashlib.sha256(content).hexdigest() != key:
        raise ApiError(422, ErrorCode.HASH_MISMATCH, "key is not the SHA-256 of the request body.")
    session = get_session()
    store_object(get_services(), session, lock_current_user(shared=True).id, key, content)
    session.commit()
    return ""


def find_owned_store_key(key: str) -> str | None:
    """Return where `key` is stored, or None unless the caller owns it."""
    owner_id = get_caller().owner_id
    if re.fullmatch(CONTENT_HASH_PATTERN, key):
        return get_object_key(owner_id, key) if has_object(get_services(), owner_id, key) else None
    if match := JOB_KEY_PATTERN.fullmatch(key):
        job = get_session().get(Job, UUID(match[1]))
        if job and job.owner_id == owner_id and key in (job.result_key, job.layout_key):
            return key
    return None
