"""The purchases that both stand-in stores report, and the routes that create and change them."""

import secrets
from datetime import datetime, timedelta
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, HTTPException, Query

from app.clock import get_current_time
from app.schemas import ApiModel

PurchaseState = Literal["pending", "active", "cancelled", "grace", "on_hold", "expired", "refunded"]
GRACE_PERIOD = timedelta(days=16)

router = APIRouter(prefix="/store/purchases")


class Order(ApiModel):
    product_id: str
    account_id: UUID | None = None
    store_account: str = ""
    environment: Literal["Production", "Sandbox"] = "Production"


class Purchase(Order):
    purchase_token: str
    state: PurchaseState = "active"
    period_end: datetime
    refunded_at: datetime | None = None
    is_acknowledged: bool = False


class PurchaseUpdate(ApiModel):
    state: PurchaseState


purchases_by_token: dict[str, Purchase] = {}


@router.post("")
def create_purchase(order: Order) -> Purchase:
    day_count = 365 if order.product_id.endswith("yearly") else 30
    purchase = Purchase(
        **order.model_dump(),
        purchase_token=str(2 * 10**15 + secrets.randbelow(10**15)),
        period_end=get_current_time().replace(microsecond=0) + timedelta(days=day_count),
    )
    purchases_by_token[purchase.purchase_token] = purchase
    return purchase


@router.get("")
def list_purchases(store_account: Annotated[str, Query(alias="storeAccount")]) -> list[Purchase]:
    """List the purchases of `store_account` that give access, as a restore does."""
    return [
        purchase
        for purchase in list(purchases_by_token.values())
        if purchase.store_account == store_account
        and purchase.state in ("active", "cancelled", "grace")
    ]


@router.patch("/{purchase_token}")
def update_purchase(purchase_token: str, update: PurchaseUpdate) -> Purchase:
    purchase = purchases_by_token.get(purchase_token)
    if purchase is None:
        raise HTTPException(404, f"purchase_token {purchase_token} is unknown")
    now = get_current_time().replace(microsecond=0)
    purchase.state = update.state
    if update.state in ("grace", "on_hold", "expired"):
        purchase.period_end = now
    if update.state == "refunded":
        purchase.refunded_at = now
    return purchase
