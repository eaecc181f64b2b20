from datetime import timedelta

from fastapi import APIRouter, Depends

from app.auth.dependencies import CurrentUser
from app.concurrency import ConcurrencyLimit
from app.dependencies import ServicesDep, SessionDep
from app.errors import ApiError
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.subscriptions.schemas import PurchaseRequest, SubscriptionResponse
from app.subscriptions.service import apply_purchase, get_latest_subscription

VALIDATION_LIMIT = RateLimit("purchase_validation", 60, timedelta(hours=1))

router = APIRouter(prefix="/subscription", tags=["subscriptions"])


@router.get("")
def get_subscription(user: CurrentUser, session: SessionDep) -> SubscriptionResponse:
    """Return the user's subscription with the latest expiry."""
    subscription = get_latest_subscription(session, user.id)
    return SubscriptionResponse.model_validate({"subscription": subscription, "user": user})


@router.post("/purchases", dependencies=[Depends(ConcurrencyLimit("purchase_validation", 4))])
def validate_purchase(
    body: PurchaseRequest, user: CurrentUser, session: SessionDep, services: ServicesDep
) -> SubscriptionResponse:
    """Validate a new or restored purchase with its store, and set `premiumUntil`."""
    enforce_rate_limit(session, VALIDATION_LIMIT, user.id)
    subscription = apply_purchase(session, services.store_clients, body, user.id)
    if subscription.user_id != user.id:
        raise ApiError(409, "purchase_bound", "purchaseToken is bound to another account")
    return get_subscription(user, session)
