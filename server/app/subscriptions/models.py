from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Subscription(SQLModel, table=True):
    __tablename__ = "subscriptions"

    store: str = Field(primary_key=True)
    # Google Play's purchase token, or the App Store's original transaction id.
    purchase_token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    product_id: str
    status: str
    # The end of access: of the paid period or the grace period, or the time of a refund.
    expires_at: datetime
    country_code: str | None = None
    # None once the store can no longer reactivate the subscription.
    next_refresh_at: datetime | None = Field(default=None, index=True)
