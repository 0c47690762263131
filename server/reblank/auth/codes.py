"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from reblank.auth.models import SignInCode
from reblank.clock import get_current_time
from reblank.hashing import compute_keyed_hash

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def issue_code(session: Session, recipient: str) -> str:
    """Store a new code for `recipient` in place of any earlier one, and return it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(recipient, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode)
        .values(recipient_hash=compute_keyed_hash(recipient), **values)
        .on_conflict_do_update(index_elements=[SignInCode.recipient_hash], set_=values)
    )
    return code


def redeem_code(session: Session, recipient: str, code: str) -> bool:
    """Return whether `code` is valid. The caller commits in either case, to count the attempt."""
    stored = session.get(SignInCode, compute_keyed_hash(recipient), with_for_update=True)
    if stored is None or stored.expires_at <= get_current_time():
        return False
    is_match = hmac.compare_digest(stored.code_hash, hash_code(recipient, code))
    stored.attempt_count += 1
    if is_match or stored.attempt_count >= MAX_ATTEMPT_COUNT:
        session.delete(stored)
    return is_match


def hash_code(recipient: str, code: str) -> str:
    return compute_keyed_hash(f"{recipient}:{code}")
