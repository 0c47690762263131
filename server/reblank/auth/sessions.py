"""Creates, resolves and expires bearer tokens."""

import hashlib
import secrets
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.auth.models import AuthSession, DeletedAccountToken, SignInCode
from reblank.clock import get_current_time
from reblank.errors import ApiError, ErrorCode
from reblank.services import Services

IDLE_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)
# An expired session is kept this long, so that its device can still learn of an account deletion.
EXPIRED_SESSION_RETENTION = timedelta(days=730)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_token(session: Session, user: User | None) -> str:
    """Add a session for `user`, or for a new guest if `user` is None, and return its token."""
    token = secrets.token_urlsafe(32)
    session.add(
        AuthSession(
            token_hash=hash_token(token),
            owner_id=user.id if user else uuid4(),
            user=user,
            expires_at=get_current_time() + IDLE_LIFETIME,
        )
    )
    return token


def resolve_token(session: Session, token: str) -> AuthSession:
    """Return the session of `token` and extend its lifetime, or raise 401."""
    token_hash = hash_token(token)
    auth_session = session.get(AuthSession, token_hash)
    now = get_current_time()
    if auth_session is None and session.get(DeletedAccountToken, token_hash) is not None:
        raise create_account_deleted_error()
    if auth_session is None or auth_session.expires_at <= now:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The token is missing, unknown or expired.")
    if auth_session.expires_at < now + IDLE_LIFETIME - RENEWAL_INTERVAL:
        session.execute(
            update(AuthSession)
            .where(AuthSession.token_hash == token_hash)
            .values(expires_at=now + IDLE_LIFETIME)
        )
    # Also returns the connection to the pool while the request body is being received.
    session.commit()
    return auth_session


def create_account_deleted_error() -> ApiError:
    return ApiError(401, ErrorCode.ACCOUNT_DELETED, "The token's account was deleted.")


def purge_expired_credentials(services: Services) -> None:
    now = get_current_time()
    with services.engine.begin() as connection:
        connection.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        connection.execute(
            delete(AuthSession).where(
                (AuthSession.user_id.is_(None) & (AuthSession.expires_at <= now))
                | (AuthSession.expires_at <= now - EXPIRED_SESSION_RETENTION)
            )
        )
