from datetime import datetime

import pytest
from sqlmodel import select

from app.settings import Settings
from app.subscriptions.clients import create_store_clients
from app.subscriptions.models import Subscription
from dev.stand_in import app_store
from tests.network import find_free_port, get_error
from tests.social import run_in_parallel
from tests.subscriptions.purchases import (
    buy_product,
    create_subscription,
    load_user,
    set_state,
    submit_token,
)


def test_user_starts_with_no_subscription(client):
    assert client.get("/subscription").json()["subscription"] is None


def test_purchase_grants_premium_until_the_end_of_its_period(client, store):
    purchase = buy_product(client.user_id)
    body = submit_token(client, store, purchase.purchase_token).json()
    assert datetime.fromisoformat(body["user"]["premiumUntil"]) == purchase.period_end
    assert body["subscription"] == {
        "store": store,
        "productId": purchase.product_id,
        "status": "active",
        "expiresAt": body["user"]["premiumUntil"],
    }


def test_restore_keeps_one_subscription_and_its_country(client, session, store):
    token = buy_product(client.user_id).purchase_token
    submit_token(client, store, token, countryCode="MN")
    submit_token(client, store, token).raise_for_status()
    assert session.exec(select(Subscription.country_code)).all() == ["MN"]


def test_longest_subscription_sets_premium_until(client, session):
    yearly_purchase = buy_product(client.user_id, "toti_premium_yearly")
    submit_token(client, "app_store", yearly_purchase.purchase_token)
    create_subscription(client, "google_play")
    assert load_user(session, client).premium_until == yearly_purchase.period_end


def test_google_play_purchase_is_acknowledged(client):
    assert create_subscription(client, "google_play").is_acknowledged


def test_pending_purchase_is_refused(client):
    purchase = buy_product(client.user_id)
    set_state(purchase, "pending")
    response = submit_token(client, "google_play", purchase.purchase_token)
    assert get_error(response) == (409, "purchase_pending")


def test_purchase_goes_to_its_buyer_whoever_submits_it(client, create_client, session, store):
    other_client = create_client("other@example.com")
    response = submit_token(other_client, store, buy_product(client.user_id).purchase_token)
    assert get_error(response) == (409, "purchase_bound")
    assert load_user(session, client).has_premium()
    assert not load_user(session, other_client).has_premium()


def test_purchase_with_no_buyer_goes_to_one_of_concurrent_requesters(create_client, store):
    clients = [create_client(f"learner{index}@example.com") for index in range(4)]
    token = buy_product(account_id=None).purchase_token
    responses = run_in_parallel(lambda client: submit_token(client, store, token), clients)
    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_purchase_of_a_deleted_account_can_be_restored(client, create_client, session, store):
    purchase = create_subscription(client, store)
    client.delete("/account").raise_for_status()
    new_client = create_client("new@example.com")
    submit_token(new_client, store, purchase.purchase_token)
    assert load_user(session, new_client).has_premium()


def test_subscription_moves_to_the_account_that_paid_last(client, create_client, session):
    purchase = create_subscription(client, "app_store")
    other_client = create_client("other@example.com")
    purchase.account_id = other_client.user_id
    submit_token(other_client, "app_store", purchase.purchase_token)
    assert load_user(session, other_client).has_premium()
    assert not load_user(session, client).has_premium()


@pytest.mark.parametrize("token", ["fake-token", "1234567890"])
def test_token_that_the_store_does_not_know_is_refused(client, store, token):
    assert get_error(submit_token(client, store, token)) == (400, "purchase_invalid")


@pytest.mark.parametrize("token", ["", "..", "a/b", "a?b", "a\x00", "a" * 2001], ids=range(6))
def test_malformed_token_is_refused(client, token):
    assert get_error(submit_token(client, "google_play", token)) == (422, "invalid_request")


def test_other_product_is_refused(client, store):
    token = buy_product(client.user_id, "other_product").purchase_token
    assert get_error(submit_token(client, store, token)) == (400, "purchase_invalid")


def test_default_settings_refuse_a_stand_in_token(client, settings, replace_services, store):
    default_settings = Settings(**settings.model_dump(exclude={"app_store", "google_play"}))
    replace_services(store_clients=create_store_clients(default_settings))
    token = buy_product(client.user_id).purchase_token
    assert get_error(submit_token(client, store, token)) == (400, "purchase_invalid")


def test_sandbox_purchase_is_accepted_with_a_sandbox_url(client):
    token = buy_product(client.user_id, environment="Sandbox").purchase_token
    assert submit_token(client, "app_store", token).status_code == 200


def test_sandbox_purchase_is_refused_without_a_sandbox_url(client, configure_store):
    configure_store("app_store", sandbox_api_url=None)
    token = buy_product(client.user_id, environment="Sandbox").purchase_token
    assert get_error(submit_token(client, "app_store", token)) == (400, "purchase_invalid")


def test_unreachable_store_is_a_temporary_error(client, configure_store, store):
    configure_store(store, api_url=f"http://127.0.0.1:{find_free_port()}")
    token = buy_product(client.user_id).purchase_token
    assert get_error(submit_token(client, store, token)) == (503, "store_unavailable")


def test_refused_credentials_are_a_temporary_error(client, configure_store):
    configure_store("app_store", bundle_id="mn.other.app")
    token = buy_product(client.user_id).purchase_token
    assert get_error(submit_token(client, "app_store", token)) == (503, "store_unavailable")


@pytest.mark.parametrize(
    "error_code",
    [
        pytest.param(4040002, id="account not found, retryable"),
        pytest.param(4040003, id="app not found"),
        pytest.param(4040006, id="transaction not found, retryable"),
        pytest.param(4000002, id="invalid app identifier"),
    ],
)
def test_app_store_error_that_does_not_refuse_the_token_is_temporary(
    client, monkeypatch, error_code
):
    monkeypatch.setattr(app_store, "TRANSACTION_NOT_FOUND_CODE", error_code)
    assert get_error(submit_token(client, "app_store", "1234567890")) == (503, "store_unavailable")


def test_sandbox_purchase_is_accepted_before_the_first_release(client, monkeypatch):
    monkeypatch.setattr(app_store, "AUTHORIZED_ENVIRONMENTS", ("Sandbox",))
    token = buy_product(client.user_id, environment="Sandbox").purchase_token
    assert submit_token(client, "app_store", token).status_code == 200
