"""Account deletion: rows go at once, and the worker deletes the objects."""

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from reblank.account.models import User
from reblank.auth.models import AuthSession, DeletedAccountToken, SignInCode
from reblank.hashing import compute_keyed_hash
from reblank.jobs.models import Job, get_job_prefix
from reblank.objects.storage import get_user_prefix
from reblank.task_queue import TaskName, defer_task


def delete_user(session: Session, user: User) -> None:
    token_hashes = select(AuthSession.token_hash).where(AuthSession.user_id == user.id)
    session.execute(insert(DeletedAccountToken).from_select(["token_hash"], token_hashes))

    recipient_hashes = [compute_keyed_hash(value) for value in (user.phone, user.email) if value]
    session.execute(delete(SignInCode).where(SignInCode.recipient_hash.in_(recipient_hashes)))

    job_ids = session.scalars(delete(Job).where(Job.owner_id == user.id).returning(Job.id))
    prefixes = [get_user_prefix(user.id), *map(get_job_prefix, job_ids)]
    defer_task(session, TaskName.DELETE_PREFIXES, prefixes=[*prefixes])
    session.delete(user)
