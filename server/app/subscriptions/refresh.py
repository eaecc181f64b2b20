"""The job that reads renewals, cancellations and refunds from the stores."""

import logging
from datetime import timedelta

from sqlmodel import Session, col, select

from app.clock import get_current_time
from app.errors import ApiError
from app.subscriptions.models import Subscription
from app.subscriptions.schemas import PurchaseRequest
from app.subscriptions.service import apply_purchase, schedule_refresh
from app.subscriptions.stores import StoreClient

RETRY_DELAY = timedelta(minutes=15)
# While a store hangs, unbounded runs would overlap until they occupy every worker thread.
MAX_RUN_DURATION = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def claim_due_subscription(session: Session) -> Subscription | None:
    """Postpone the most overdue subscription by RETRY_DELAY, so other workers skip it. Commits."""
    subscription = session.exec(
        select(Subscription)
        .where(col(Subscription.next_refresh_at) <= get_current_time())
        .order_by(col(Subscription.next_refresh_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if subscription:
        schedule_refresh(subscription, RETRY_DELAY)
    session.commit()
    return subscription


def refresh_due_subscriptions(session: Session, store_clients: dict[str, StoreClient]) -> None:
    """Update each due subscription from its store. One that fails keeps its state and access."""
    deadline = get_current_time() + MAX_RUN_DURATION
    while get_current_time() < deadline and (subscription := claim_due_subscription(session)):
        request = PurchaseRequest.model_validate(subscription)
        try:
            apply_purchase(session, store_clients, request, subscription.user_id)
        except ApiError as error:
            logger.warning("refresh of a %s subscription failed: %s", request.store, error.code)
