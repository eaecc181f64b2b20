"""Client of the App Store Server API's Get All Subscription Statuses endpoint."""

from datetime import datetime, timedelta
from enum import IntEnum
from typing import Annotated, Any
from uuid import UUID

import httpx2
import jwt
from pydantic import BeforeValidator, Field

from app.clock import get_current_time
from app.schemas import ApiModel
from app.subscriptions.schemas import SubscriptionStatus
from app.subscriptions.settings import AppStoreSettings
from app.subscriptions.stores import (
    STORE_TIMEOUT_SECONDS,
    InvalidPurchaseError,
    StorePurchase,
    convert_store_errors,
)

TOKEN_LIFETIME = timedelta(minutes=5)
# An invalid or unknown transaction id, or an unknown account. Apple's other 400 and 404 codes are
# retryable, or refer to the server's settings.
INVALID_PURCHASE_ERROR_CODES = (4000006, 4000008, 4040001, 4040005, 4040010)


class AppStoreStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


def decode_payload(signed_data: str) -> dict[str, Any]:
    """Skip the signature: `signed_data` comes from Apple over TLS, never from a client."""
    return jwt.decode(signed_data, options={"verify_signature": False})


class TransactionInfo(ApiModel):
    product_id: str
    expires_date: datetime
    revocation_date: datetime | None = None
    app_account_token: Annotated[UUID | None, BeforeValidator(lambda value: value or None)] = None


class RenewalInfo(ApiModel):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


class LastTransaction(ApiModel):
    original_transaction_id: str
    status: AppStoreStatus
    signed_transaction_info: Annotated[TransactionInfo, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(decode_payload)]


class SubscriptionGroup(ApiModel):
    last_transactions: list[LastTransaction] = Field(default_factory=list)


class StatusResponse(ApiModel):
    data: list[SubscriptionGroup] = Field(default_factory=list)


class ErrorPayload(ApiModel):
    error_code: int


def convert_transaction(item: LastTransaction) -> StorePurchase:
    transaction, renewal = item.signed_transaction_info, item.signed_renewal_info
    status: SubscriptionStatus
    match item.status:
        case AppStoreStatus.ACTIVE:
            status = "active" if renewal.auto_renew_status else "cancelled"
            expires_at = transaction.expires_date
        case AppStoreStatus.GRACE_PERIOD:
            status = "grace"
            expires_at = renewal.grace_period_expires_date or transaction.expires_date
        case AppStoreStatus.EXPIRED | AppStoreStatus.BILLING_RETRY | AppStoreStatus.REVOKED:
            status = "expired"
            expires_at = transaction.revocation_date or transaction.expires_date
    return StorePurchase(transaction.product_id, status, expires_at, transaction.app_account_token)


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")
        self._http_client = httpx2.Client(timeout=STORE_TIMEOUT_SECONDS)

    def fetch_purchase(self, purchase_token: str) -> StorePurchase:
        with convert_store_errors("App Store"):
            statuses = self._fetch_statuses(purchase_token)
        for group in statuses.data:
            for item in group.last_transactions:
                if item.original_transaction_id == purchase_token:
                    return convert_transaction(item)
        raise InvalidPurchaseError("purchaseToken is not a subscription's original transaction id")

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        """Do nothing: the app finishes an App Store transaction."""

    def _fetch_statuses(self, transaction_id: str) -> StatusResponse:
        path = f"/inApps/v1/subscriptions/{transaction_id}"
        headers = {"Authorization": f"Bearer {self._create_token()}"}
        response = self._http_client.get(self._settings.api_url + path, headers=headers)
        # Production answers 404 for a sandbox purchase, and 401 until the app's first release.
        if self._settings.sandbox_api_url and response.status_code in (401, 404):
            sandbox_response = self._http_client.get(
                self._settings.sandbox_api_url + path, headers=headers
            )
            if sandbox_response.status_code != 404:
                response = sandbox_response
        if response.status_code in (400, 404):
            error_code = ErrorPayload.model_validate_json(response.content).error_code
            if error_code in INVALID_PURCHASE_ERROR_CODES:
                raise InvalidPurchaseError(f"the App Store refused purchaseToken: {error_code}")
        return StatusResponse.model_validate_json(response.raise_for_status().content)

    def _create_token(self) -> str:
        settings = self._settings
        now = get_current_time()
        claims = {
            "iss": settings.issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": settings.bundle_id,
        }
        return jwt.encode(claims, self._signing_key, "ES256", headers={"kid": settings.key_id})
