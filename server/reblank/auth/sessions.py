"""Creates, resolves and expires bearer tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Connection, bindparam, delete, exists, select, update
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

# Built once, because every authenticated request runs it.
SESSION_QUERY = (
    select(AuthSession.owner_id, AuthSession.user_id, AuthSession.expires_at, User.vip_until)
    .outerjoin(User)
    .where(AuthSession.token_hash == bindparam("token_hash"))
)


@dataclass(frozen=True)
class Caller:
    """The guest or user that a valid token belongs to."""

    token_hash: str
    owner_id: UUID
    # None for a guest.
    user_id: UUID | None
    is_vip: bool


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_token(session: Session, user_id: UUID | None) -> str:
    """Add a session for `user_id`, or for a new guest if that is None, and return its token."""
    token = secrets.token_urlsafe(32)
    session.add(
        AuthSession(
            token_hash=hash_token(token),
            owner_id=user_id or uuid4(),
            user_id=user_id,
            expires_at=get_current_time() + IDLE_LIFETIME,
        )
    )
    return token


def resolve_token(connection: Connection, token: str) -> Caller:
    """Return the caller of `token` and extend its session, or raise 401."""
    token_hash = hash_token(token)
    row = connection.execute(SESSION_QUERY, {"token_hash": token_hash}).one_or_none()
    now = get_current_time()
    if row is None and is_token_of_deleted_account(connection, token_hash):
        raise create_account_deleted_error()
    if row is None or row.expires_at <= now:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The token is missing, unknown or expired.")
    if row.expires_at < now + IDLE_LIFETIME - RENEWAL_INTERVAL:
        connection.execute(
            update(AuthSession)
            .where(AuthSession.token_hash == token_hash)
            .values(expires_at=now + IDLE_LIFETIME)
        )
    is_vip = row.vip_until is not None and row.vip_until > now
    return Caller(token_hash, row.owner_id, row.user_id, is_vip)


def is_token_of_deleted_account(connection: Connection, token_hash: str) -> bool:
    query = select(exists().where(DeletedAccountToken.token_hash == token_hash))
    return connection.scalars(query).one()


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
