from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from app.clock import get_current_time
from app.database import acquire_advisory_lock
from app.errors import ApiError
from app.subscriptions.models import Subscription
from app.subscriptions.schemas import PurchaseRequest
from app.subscriptions.stores import InvalidPurchaseError, StoreClient, StorePurchase
from app.users.service import AccountDeletedError, lock_users

PRODUCT_IDS = ("toti_premium_monthly", "toti_premium_yearly")
# Bounds how long a cancellation, a refund or a recovered payment goes unnoticed.
MAX_REFRESH_INTERVAL = timedelta(hours=6)
MIN_REFRESH_INTERVAL = timedelta(minutes=1)
# Both stores retry a failed renewal for at most this long.
RECOVERY_PERIOD = timedelta(days=60)


def get_latest_subscription(session: Session, user_id: UUID) -> Subscription | None:
    return session.exec(
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(col(Subscription.expires_at).desc())
        .limit(1)
    ).first()


def schedule_refresh(subscription: Subscription, delay: timedelta) -> None:
    now = get_current_time()
    is_recoverable = now < subscription.expires_at + RECOVERY_PERIOD
    subscription.next_refresh_at = now + delay if is_recoverable else None


def calculate_refresh_delay(purchase: StorePurchase, now: datetime) -> timedelta:
    if purchase.status == "expired":
        return MAX_REFRESH_INTERVAL
    return max(MIN_REFRESH_INTERVAL, min(MAX_REFRESH_INTERVAL, purchase.expires_at - now))


def save_purchase(
    session: Session, request: PurchaseRequest, purchase: StorePurchase, requester_id: UUID
) -> Subscription:
    """Bind the purchase to one account, set `premium_until`, and commit."""
    now = get_current_time()
    key = (request.store, request.purchase_token)
    previous = session.get(Subscription, key, populate_existing=True)

    # The owner is the first of these that exists: the buyer, the current owner, the requester.
    candidate_ids = [purchase.account_id, previous.user_id if previous else None, requester_id]
    users = {user.id: user for user in lock_users(session, list(filter(None, candidate_ids)))}
    owner = next((users[user_id] for user_id in candidate_ids if user_id in users), None)
    if owner is None:
        raise AccountDeletedError

    is_expired = purchase.status == "expired"
    subscription = session.merge(
        Subscription(
            store=request.store,
            purchase_token=request.purchase_token,
            user_id=owner.id,
            product_id=purchase.product_id,
            status=purchase.status,
            expires_at=min(purchase.expires_at, now) if is_expired else purchase.expires_at,
            country_code=request.country_code or (previous.country_code if previous else None),
        )
    )
    schedule_refresh(subscription, calculate_refresh_delay(purchase, now))
    for user in users.values():
        latest_subscription = get_latest_subscription(session, user.id)
        user.premium_until = latest_subscription.expires_at if latest_subscription else None
    session.commit()
    return subscription


def apply_purchase(
    session: Session,
    store_clients: dict[str, StoreClient],
    request: PurchaseRequest,
    requester_id: UUID,
) -> Subscription:
    """Fetch the purchase's state from its store and save it. Repeating the call is harmless."""
    store_client = store_clients.get(request.store)
    if store_client is None:
        raise InvalidPurchaseError(f"store {request.store} is not configured")
    # The lock covers the fetch, so that an older state cannot overwrite a newer one. It is
    # advisory, because a new token has no row.
    acquire_advisory_lock(session, f"purchase:{request.purchase_token}")
    purchase = store_client.fetch_purchase(request.purchase_token)
    if purchase.product_id not in PRODUCT_IDS:
        raise InvalidPurchaseError(f"productId must be in {PRODUCT_IDS}; got {purchase.product_id}")
    subscription = save_purchase(session, request, purchase, requester_id)
    if purchase.needs_acknowledgement and purchase.status != "expired":
        # Access is already granted, and the next refresh repeats a failed acknowledgement.
        with suppress(ApiError):
            store_client.acknowledge_purchase(purchase.product_id, request.purchase_token)
    return subscription
