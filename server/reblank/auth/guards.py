"""Who is calling. A route declares `auth_required(token_auth)` and then calls these functions."""

from typing import cast

from apiflask import HTTPTokenAuth

from reblank.account.models import User
from reblank.auth.models import AuthSession
from reblank.auth.sessions import create_account_deleted_error, resolve_token
from reblank.errors import ApiError, ErrorCode
from reblank.services import get_session

token_auth = HTTPTokenAuth(description="A guest's or a user's session token.")


def verify_token(token: str | None) -> AuthSession:
    return resolve_token(get_session(), token or "")


token_auth.verify_token(verify_token)


def get_auth_session() -> AuthSession:
    return cast(AuthSession, token_auth.current_user)


def require_user() -> User:
    """Return the signed-in user, or raise 403 for a guest."""
    user = get_auth_session().user
    if user is None:
        raise ApiError(403, ErrorCode.ACCOUNT_REQUIRED, "A guest token cannot use this route.")
    return user


def require_vip() -> User:
    """Return the signed-in user, or raise 403 unless `vip_until` is in the future."""
    user = get_auth_session().user
    if user is None or not user.is_vip:
        raise ApiError(403, ErrorCode.VIP_REQUIRED, "This route needs an active VIP subscription.")
    return user


def lock_current_user(*, shared: bool = False) -> User:
    """Reload the signed-in user and lock its row until the transaction ends.

    Either lock delays account deletion and purges. Shared locks do not exclude each other.
    """
    user = get_session().get(
        User, require_user().id, with_for_update={"read": shared}, populate_existing=True
    )
    if user is None:
        raise create_account_deleted_error()
    return user
