from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reblank.account.models import User
from reblank.database import Base


class AuthSession(Base):
    """A bearer token of a user, or of a guest if `user_id` is null."""

    __tablename__ = "auth_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # Owns the jobs submitted with the token: the user's id, or a random id for a guest.
    owner_id: Mapped[UUID]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class DeletedAccountToken(Base):
    """Lets a device learn that its account was deleted. Nothing links it to that account."""

    __tablename__ = "deleted_account_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)


class SignInCode(Base):
    """The last code sent to a recipient. Both are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    recipient_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
