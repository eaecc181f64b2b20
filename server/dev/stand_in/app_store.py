"""The App Store Server API's Get All Subscription Statuses. Checks claims, but no signature."""

from typing import Annotated, Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import APIRouter, Header, Response
from fastapi.responses import JSONResponse, PlainTextResponse

from app.clock import to_epoch_ms
from dev.stand_in.purchases import GRACE_PERIOD, Purchase, purchases_by_token
from dev.store_settings import APPLICATION_ID

MAX_TOKEN_LIFETIME_SECONDS = 3600
# Apple authorizes Production only after the app's first release.
AUTHORIZED_ENVIRONMENTS = ("Production", "Sandbox")
INVALID_TRANSACTION_CODE = 4000006
TRANSACTION_NOT_FOUND_CODE = 4040010
SIGNING_KEY = jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), "ES256")
STATUS_CODES = {"active": 1, "cancelled": 1, "expired": 2, "on_hold": 3, "grace": 4, "refunded": 5}

router = APIRouter(prefix="/app-store")


def is_authorized(authorization: str) -> bool:
    token = authorization.removeprefix("Bearer ")
    header = jwt.get_unverified_header(token)
    claims = jwt.decode(token, options={"verify_signature": False})
    return bool(
        (header["alg"], header["typ"]) == ("ES256", "JWT")
        and header["kid"]
        and claims["iss"]
        and (claims["aud"], claims["bid"]) == ("appstoreconnect-v1", APPLICATION_ID)
        and 0 < claims["exp"] - claims["iat"] <= MAX_TOKEN_LIFETIME_SECONDS
    )


def create_error_response(error_code: int, message: str) -> Response:
    """The first three digits of `error_code` are the HTTP status."""
    return JSONResponse({"errorCode": error_code, "errorMessage": message}, error_code // 10_000)


def build_last_transaction(purchase: Purchase) -> dict[str, Any]:
    shared_fields: dict[str, Any] = {
        "originalTransactionId": purchase.purchase_token,
        "productId": purchase.product_id,
        "environment": purchase.environment,
    }
    transaction = shared_fields | {
        "transactionId": purchase.purchase_token,
        "bundleId": APPLICATION_ID,
        "type": "Auto-Renewable Subscription",
        "expiresDate": to_epoch_ms(purchase.period_end),
    }
    renewal = shared_fields | {
        "autoRenewStatus": int(purchase.state in ("active", "grace", "on_hold"))
    }
    if purchase.account_id:
        transaction["appAccountToken"] = str(purchase.account_id)
    if purchase.refunded_at:
        transaction["revocationDate"] = to_epoch_ms(purchase.refunded_at)
    if purchase.state == "grace":
        renewal["gracePeriodExpiresDate"] = to_epoch_ms(purchase.period_end + GRACE_PERIOD)
    return {
        "originalTransactionId": purchase.purchase_token,
        "status": STATUS_CODES[purchase.state],
        "signedTransactionInfo": jwt.encode(transaction, SIGNING_KEY, "ES256"),
        "signedRenewalInfo": jwt.encode(renewal, SIGNING_KEY, "ES256"),
    }


@router.get("/{environment}/inApps/v1/subscriptions/{transaction_id}")
def get_subscription_statuses(
    environment: str, transaction_id: str, authorization: Annotated[str, Header()]
) -> Response:
    if environment not in AUTHORIZED_ENVIRONMENTS or not is_authorized(authorization):
        return PlainTextResponse("Unauthenticated", 401)
    if not transaction_id.isdigit():
        return create_error_response(INVALID_TRANSACTION_CODE, "Invalid transaction id.")
    purchase = purchases_by_token.get(transaction_id)
    if not purchase or purchase.state == "pending" or purchase.environment != environment:
        return create_error_response(TRANSACTION_NOT_FOUND_CODE, "Transaction id not found.")
    group = {
        "subscriptionGroupIdentifier": "20000001",
        "lastTransactions": [build_last_transaction(purchase)],
    }
    return JSONResponse({"environment": environment, "bundleId": APPLICATION_ID, "data": [group]})
