"""Google's token endpoint and subscription purchases API. Checks claims, but no signature."""

from typing import Annotated, Any

import jwt
from fastapi import APIRouter, Depends, Form, Header, HTTPException, Request, Response
from fastapi.responses import JSONResponse

from dev.stand_in.purchases import GRACE_PERIOD, Purchase, purchases_by_token
from dev.store_settings import APPLICATION_ID

ACCESS_TOKEN = "stand-in-access-token"
MAX_ASSERTION_LIFETIME_SECONDS = 3600
PURCHASES_PATH = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
SUBSCRIPTION_STATES = {
    "pending": "PENDING",
    "active": "ACTIVE",
    "cancelled": "CANCELED",
    "grace": "IN_GRACE_PERIOD",
    "on_hold": "ON_HOLD",
    "expired": "EXPIRED",
    "refunded": "EXPIRED",
}

router = APIRouter(prefix="/google-play")


def check_access_token(authorization: Annotated[str, Header()]) -> None:
    if authorization != f"Bearer {ACCESS_TOKEN}":
        raise HTTPException(401)


def build_resource(purchase: Purchase) -> dict[str, Any]:
    line_item = {"productId": purchase.product_id}
    if purchase.state != "pending":
        expiry_time = purchase.refunded_at or purchase.period_end
        if purchase.state == "grace":
            expiry_time += GRACE_PERIOD
        line_item["expiryTime"] = expiry_time.strftime("%Y-%m-%dT%H:%M:%S.000Z")
    acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
    resource: dict[str, Any] = {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{SUBSCRIPTION_STATES[purchase.state]}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "lineItems": [line_item],
    }
    if purchase.account_id:
        resource["externalAccountIdentifiers"] = {
            "obfuscatedExternalAccountId": str(purchase.account_id)
        }
    return resource


@router.post("/token")
def create_access_token(
    request: Request, grant_type: Annotated[str, Form()], assertion: Annotated[str, Form()]
) -> Response:
    claims = jwt.decode(assertion, options={"verify_signature": False})
    if (
        grant_type != "urn:ietf:params:oauth:grant-type:jwt-bearer"
        or jwt.get_unverified_header(assertion)["alg"] != "RS256"
        or claims["aud"] != str(request.url)
        or claims["exp"] - claims["iat"] > MAX_ASSERTION_LIFETIME_SECONDS
        or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher"
    ):
        return JSONResponse({"error": "invalid_grant"}, 400)
    return JSONResponse({"access_token": ACCESS_TOKEN, "token_type": "Bearer", "expires_in": 3599})


@router.get(
    PURCHASES_PATH + "/subscriptionsv2/tokens/{token}", dependencies=[Depends(check_access_token)]
)
def get_subscription_purchase(token: str) -> Response:
    if purchase := purchases_by_token.get(token):
        return JSONResponse(build_resource(purchase))
    return JSONResponse({"error": {"code": 400, "message": "Invalid Value"}}, 400)


@router.post(
    PURCHASES_PATH + "/subscriptions/{subscription_id}/tokens/{token}:acknowledge",
    dependencies=[Depends(check_access_token)],
    status_code=204,
)
def acknowledge_purchase(token: str) -> None:
    purchases_by_token[token].is_acknowledged = True
