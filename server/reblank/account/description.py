from reblank.account.models import User
from reblank.account.schemas import Account
from reblank.objects.storage import get_used_bytes
from reblank.services import get_services, get_session


def describe_account(user: User) -> Account:
    settings = get_services().settings
    return Account(
        id=user.id,
        phone=user.phone,
        email=user.email,
        created_at=user.created_at,
        vip_until=user.vip_until,
        vip_plan=user.vip_plan,
        in_trial=user.in_trial,
        storage_used_bytes=get_used_bytes(get_session(), user.id),
        storage_limit_bytes=settings.storage_limit_bytes,
        row_limit_bytes=settings.row_limit_bytes,
    )
