"""The interface that both stores' clients implement."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

import httpx2
import jwt
from authlib.common.errors import AuthlibBaseError

from app.errors import ApiError
from app.subscriptions.schemas import SubscriptionStatus

# A validation makes up to three requests within the app's 10 s timeout.
STORE_TIMEOUT_SECONDS = 3

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class StorePurchase:
    product_id: str
    status: SubscriptionStatus
    expires_at: datetime
    # The user id that the app gave the store. None for a purchase made outside the app.
    account_id: UUID | None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    def fetch_purchase(self, purchase_token: str) -> StorePurchase:
        """Return the purchase's current state in the store, or raise an ApiError."""

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        """Tell the store that access was granted."""


class InvalidPurchaseError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "purchase_invalid", message)


@contextmanager
def convert_store_errors(store_name: str) -> Iterator[None]:
    """Raise 503 for an unreachable store, refused credentials or a malformed response."""
    try:
        yield
    except (httpx2.HTTPError, AuthlibBaseError, jwt.PyJWTError, ValueError) as error:
        # The exception text can hold the purchase token.
        cause = (
            error.response.status_code
            if isinstance(error, httpx2.HTTPStatusError)
            else type(error).__name__
        )
        logger.error("%s request failed: %s", store_name, cause)
        raise ApiError(503, "store_unavailable", f"{store_name} is unavailable") from None
