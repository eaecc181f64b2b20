from datetime import datetime
from typing import Annotated, Literal

from pydantic import StringConstraints

from app.schemas import ApiModel
from app.users.schemas import Account

StoreName = Literal["app_store", "google_play"]
SubscriptionStatus = Literal["active", "grace", "expired", "cancelled"]
# The token becomes a URL path segment, so it holds no separator and is not a dot segment.
PurchaseToken = Annotated[
    str, StringConstraints(max_length=2000, pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$")
]


class PurchaseRequest(ApiModel):
    store: StoreName
    purchase_token: PurchaseToken
    country_code: Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")] | None = None


class SubscriptionSummary(ApiModel):
    store: StoreName
    product_id: str
    status: SubscriptionStatus
    expires_at: datetime


class SubscriptionResponse(ApiModel):
    subscription: SubscriptionSummary | None
    user: Account
