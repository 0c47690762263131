from uuid import UUID

from reblank.account.models import VipPlan
from reblank.schemas import ApiModel, Timestamp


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
    row_limit_bytes: int
