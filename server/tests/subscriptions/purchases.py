from app.users.models import User
from dev.stand_in.purchases import Order, PurchaseUpdate, create_purchase, update_purchase


def buy_product(account_id, product_id="toti_premium_monthly", **overrides):
    return create_purchase(Order(account_id=account_id, product_id=product_id, **overrides))


def set_state(purchase, state):
    update_purchase(purchase.purchase_token, PurchaseUpdate(state=state))


def submit_token(client, store, purchase_token, **fields):
    body = {"store": store, "purchaseToken": purchase_token} | fields
    return client.post("/subscription/purchases", json=body)


def create_subscription(client, store):
    purchase = buy_product(client.user_id)
    submit_token(client, store, purchase.purchase_token).raise_for_status()
    return purchase


def load_user(session, client):
    return session.get(User, client.user_id, populate_existing=True)
