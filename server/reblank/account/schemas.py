from uuid import UUID

from reblank.account.models import User, VipPlan
from reblank.objects.storage import get_used_bytes
from reblank.schemas import ApiModel, Timestamp
from reblank.services import get_services, get_session


class Account(ApiModel):
    id: UUID
    phone: str | None
    email: str | None
    created_at: Timestamp
    vip_until: Timestamp | None
    vip_plan: VipPlan | None
    in_trial: bool
    storage_used_bytes: int
    storage_limit_bytes: int


def describe_account(user: User) -> Account:
    return Account(
        id=user.id,
        phone=user.phone,
        email=user.email,
        created_at=user.created_at,
        vip_until=user.vip_until,
        vip_plan=user.vip_plan,
        in_trial=user.in_trial,
        storage_used_bytes=get_used_bytes(get_session(), user.id),
        storage_limit_bytes=get_services().settings.storage_limit_bytes,
    )
