from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from reblank.account.models import VipPlan
from reblank.billing.verifier import Store
from reblank.database import Base


class Subscription(Base):
    """The last known status of a store subscription. Its key allows only one owner."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)

    plan: Mapped[VipPlan]
    expires_at: Mapped[datetime]
    in_trial: Mapped[bool]
    replaced_subscription_id: Mapped[str | None] = mapped_column(index=True)

    checked_at: Mapped[datetime]
    # None once the store can no longer renew the subscription.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
