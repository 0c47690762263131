"""Routes with which tests control the development server."""

from datetime import timedelta

from apiflask import APIBlueprint
from flask import current_app
from pydantic import Field
from sqlalchemy import update

from dev.fake_processor import FakeProcessorOptions, get_options_key
from dev.fake_senders import FakeCodeSender
from reblank.auth.guards import get_caller, token_auth
from reblank.auth.models import AuthSession
from reblank.auth.recipients import Channel, normalize_recipient
from reblank.errors import ApiError, ErrorCode
from reblank.jobs.lifecycle import purge_expired_jobs
from reblank.jobs.models import Job
from reblank.objects.models import StoredObject
from reblank.schemas import ApiModel
from reblank.services import get_services, get_session
from reblank.sync.models import SyncRecord
from reblank.sync.purge import purge_deleted_rows, purge_unreferenced_objects

AGED_COLUMNS = [
    (Job.owner_id, Job.created_at),
    (Job.owner_id, Job.started_at),
    (AuthSession.owner_id, AuthSession.expires_at),
    (SyncRecord.user_id, SyncRecord.deleted_at),
    (StoredObject.user_id, StoredObject.unreferenced_since),
]

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


class CodeQuery(ApiModel):
    recipient: str


class TimeAdvance(ApiModel):
    seconds: float = Field(gt=0)


@blueprint.get("/code")
@blueprint.input(CodeQuery, location="query", arg_name="query")
def get_last_code(query: CodeQuery) -> dict[str, str]:
    channel = Channel.EMAIL if "@" in query.recipient else Channel.PHONE
    sender: FakeCodeSender = current_app.extensions["code_senders"][channel]
    code = sender.last_codes.get(normalize_recipient(channel, query.recipient))
    if code is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, "No code was sent to recipient.")
    return {"code": code}


@blueprint.put("/processor")
@blueprint.auth_required(token_auth)
@blueprint.input(FakeProcessorOptions, arg_name="options")
def enable_fake_processor(options: FakeProcessorOptions) -> tuple[str, int]:
    key = get_options_key(get_caller().owner_id)
    get_services().object_store.write(key, options.model_dump_json().encode())
    return "", 204


@blueprint.delete("/processor")
@blueprint.auth_required(token_auth)
def disable_fake_processor() -> tuple[str, int]:
    get_services().object_store.delete(get_options_key(get_caller().owner_id))
    return "", 204


@blueprint.post("/advance-time")
@blueprint.auth_required(token_auth)
@blueprint.input(TimeAdvance, arg_name="body")
def advance_time(body: TimeAdvance) -> tuple[str, int]:
    """Age the caller's jobs, sessions, soft deletes and objects, then run the purges."""
    session = get_session()
    for owner_column, time_column in AGED_COLUMNS:
        session.execute(
            update(time_column.class_)
            .where(owner_column == get_caller().owner_id)
            .values({time_column: time_column - timedelta(seconds=body.seconds)})
        )
    session.commit()
    for purge in (purge_expired_jobs, purge_deleted_rows, purge_unreferenced_objects):
        purge(get_services())
    return "", 204
