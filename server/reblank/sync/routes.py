from apiflask import APIBlueprint

from reblank.auth.guards import (
    check_caller_first,
    load_current_user,
    lock_current_user,
    require_user_id,
    token_auth,
)
from reblank.request_size import limit_request_size
from reblank.services import get_services, get_session
from reblank.sync.pull import pull_changes
from reblank.sync.push import push_changes
from reblank.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

MAX_PUSH_MEGABYTES = 16

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.auth_required(token_auth)
@blueprint.input(PullQuery, location="query", arg_name="query")
@blueprint.output(PullResponse)
def pull_rows(query: PullQuery) -> PullResponse:
    """Get the rows that changed after `since`, oldest change first, at most 500 a page."""
    return pull_changes(get_session(), load_current_user(), query.since)


@blueprint.put("/sync")
@blueprint.auth_required(token_auth)
@check_caller_first(require_user_id)
@limit_request_size(MAX_PUSH_MEGABYTES)
@blueprint.input(PushRequest, arg_name="body")
@blueprint.output(PushResponse)
def push_rows(body: PushRequest) -> PushResponse:
    """Push at most 500 rows and 16 MB, atomically.

    The response holds the server's version of each row that was not stored as sent, because it
    lost to another version, had a future `updatedAt` or was purged. Repeating a push is safe.

    A push that would take the account's rows past `rowLimitBytes` gets 413 `row_limit_exceeded`.
    Deletions are still accepted in a push of their own.
    """
    session = get_session()
    limit_bytes = get_services().settings.row_limit_bytes
    changes = push_changes(session, lock_current_user(), body.rows, limit_bytes)
    session.commit()
    return changes
