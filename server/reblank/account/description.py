from uuid import UUID

from sqlalchemy import bindparam, select

from reblank.account.models import User
from reblank.account.schemas import Account
from reblank.auth.sessions import create_account_deleted_error
from reblank.objects.storage import USED_BYTES_SUBQUERY
from reblank.services import get_services

ACCOUNT_QUERY = select(
    User.id,
    User.phone,
    User.email,
    User.created_at,
    User.vip_until,
    User.vip_plan,
    User.in_trial,
    USED_BYTES_SUBQUERY.label("storage_used_bytes"),
).where(User.id == bindparam("owner_id"))


def load_account(user_id: UUID) -> Account:
    """Read the account's committed state, outside the request's transaction."""
    services = get_services()
    with services.connect_with_autocommit() as connection:
        row = connection.execute(ACCOUNT_QUERY, {"owner_id": user_id}).one_or_none()
    if row is None:
        raise create_account_deleted_error()
    return Account(
        **row._asdict(),
        storage_limit_bytes=services.settings.storage_limit_bytes,
        row_limit_bytes=services.settings.row_limit_bytes,
    )
