"""Client of the Google Play Developer API's subscription purchases."""

from datetime import datetime
from uuid import UUID

from authlib.integrations.httpx_client import AssertionClient
from joserfc.jwk import RSAKey
from pydantic import Field

from app.errors import ApiError
from app.schemas import ApiModel
from app.subscriptions.schemas import SubscriptionStatus
from app.subscriptions.settings import GooglePlaySettings
from app.subscriptions.stores import (
    STORE_TIMEOUT_SECONDS,
    InvalidPurchaseError,
    StorePurchase,
    convert_store_errors,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# Every other state, such as on hold, paused or expired, gives no access.
STATUSES_WITH_ACCESS: dict[str, SubscriptionStatus] = {
    "SUBSCRIPTION_STATE_ACTIVE": "active",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": "grace",
    "SUBSCRIPTION_STATE_CANCELED": "cancelled",
}


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


def convert_purchase(resource: SubscriptionPurchase) -> StorePurchase:
    line_item = resource.line_items[0]
    if resource.subscription_state == "SUBSCRIPTION_STATE_PENDING":
        raise ApiError(409, "purchase_pending", "the purchase's payment is not complete")
    if line_item.expiry_time is None:
        raise InvalidPurchaseError(f"purchase in {resource.subscription_state} has no expiryTime")
    return StorePurchase(
        product_id=line_item.product_id,
        status=STATUSES_WITH_ACCESS.get(resource.subscription_state, "expired"),
        expires_at=line_item.expiry_time,
        account_id=resource.external_account_identifiers.obfuscated_external_account_id,
        needs_acknowledgement=resource.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings) -> None:
        self._purchases_url = (
            f"{settings.api_url}/androidpublisher/v3/applications/{settings.package_name}/purchases"
        )
        # Fetches the service account's access token, and again when it expires.
        self._http_client = AssertionClient(
            token_endpoint=settings.token_uri,
            issuer=settings.client_email,
            subject=None,
            claims={"scope": OAUTH_SCOPE},
            key=RSAKey.import_key(settings.private_key.get_secret_value()),
            alg="RS256",
            timeout=STORE_TIMEOUT_SECONDS,
        )

    def fetch_purchase(self, purchase_token: str) -> StorePurchase:
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{purchase_token}"
        with convert_store_errors("Google Play"):
            response = self._http_client.get(url)
            # 410 is for a subscription that expired more than 60 days ago.
            if response.status_code in (400, 404, 410):
                raise InvalidPurchaseError(
                    f"Google Play refused purchaseToken: {response.status_code}"
                )
            content = response.raise_for_status().content
            return convert_purchase(SubscriptionPurchase.model_validate_json(content))

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        """Google Play refunds a purchase that is not acknowledged within three days."""
        path = f"/subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
        with convert_store_errors("Google Play"):
            self._http_client.post(self._purchases_url + path, json={}).raise_for_status()
