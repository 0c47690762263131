"""Who is calling. A route declares `auth_required(token_auth)` and then calls these functions."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import ParamSpec, TypeVar, cast
from uuid import UUID

from apiflask import HTTPTokenAuth
from sqlalchemy import bindparam, select

from reblank.account.models import User
from reblank.auth.sessions import Caller, create_account_deleted_error, resolve_token
from reblank.errors import ApiError, ErrorCode
from reblank.services import get_services, get_session

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

USER_QUERY = select(User.id, User.sync_bytes).where(User.id == bindparam("user_id"))
SHARED_LOCK_QUERY = USER_QUERY.with_for_update(read=True)
EXCLUSIVE_LOCK_QUERY = USER_QUERY.with_for_update()

token_auth = HTTPTokenAuth(description="A guest's or a user's session token.")


def verify_token(token: str | None) -> Caller:
    with get_services().connect_with_autocommit() as connection:
        return resolve_token(connection, token or "")


token_auth.verify_token(verify_token)


def get_caller() -> Caller:
    return cast(Caller, token_auth.current_user)


def require_user_id() -> UUID:
    """Return the signed-in user's id, or raise 403 for a guest."""
    user_id = get_caller().user_id
    if user_id is None:
        raise ApiError(403, ErrorCode.ACCOUNT_REQUIRED, "A guest token cannot use this route.")
    return user_id


def require_vip() -> None:
    """Raise 403 unless the caller's `vip_until` is in the future."""
    if not get_caller().is_vip:
        raise ApiError(403, ErrorCode.VIP_REQUIRED, "This route needs an active VIP subscription.")


def check_caller_first(
    check: Callable[[], object],
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Run `check` before a large body is parsed. Apply it above `blueprint.input`."""

    def decorate(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            check()
            return view(*args, **kwargs)

        return call_view

    return decorate


def load_current_user() -> User:
    user = get_session().get(User, require_user_id())
    if user is None:
        raise create_account_deleted_error()
    return user


@dataclass(frozen=True)
class LockedUser:
    id: UUID
    sync_bytes: int


def lock_current_user(*, shared: bool = False) -> LockedUser:
    """Lock the signed-in user's row until the transaction ends.

    Either lock delays account deletion and purges. Shared locks do not exclude each other.
    """
    parameters = {"user_id": require_user_id()}
    query = SHARED_LOCK_QUERY if shared else EXCLUSIVE_LOCK_QUERY
    row = get_session().connection().execute(query, parameters).one_or_none()
    if row is None:
        raise create_account_deleted_error()
    return LockedUser(row.id, row.sync_bytes)
