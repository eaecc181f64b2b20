from concurrent.futures import ThreadPoolExecutor, wait
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlmodel import select

from app.clock import get_current_time
from app.errors import ApiError
from app.subscriptions.models import Subscription
from app.subscriptions.refresh import MAX_RUN_DURATION, RETRY_DELAY, refresh_due_subscriptions
from app.subscriptions.service import MAX_REFRESH_INTERVAL, RECOVERY_PERIOD
from app.subscriptions.tasks import REFRESH_TASK_NAME
from app.worker import create_worker
from tests.network import find_free_port
from tests.subscriptions.purchases import create_subscription, load_user, set_state, submit_token


@pytest.fixture
def refresh_after(app, session, time_machine):
    def run_refresh(delay):
        time_machine.move_to(get_current_time() + delay)
        session.expire_all()
        refresh_due_subscriptions(session, app.state.services.store_clients)

    return run_refresh


def get_status(session):
    return session.exec(select(Subscription.status)).one()


@pytest.mark.parametrize(
    ("state", "expected_status", "expected_access"),
    [
        ("active", "active", True),
        ("cancelled", "cancelled", True),
        ("grace", "grace", True),
        ("on_hold", "expired", False),
        ("expired", "expired", False),
        ("refunded", "expired", False),
    ],
)
def test_refresh_adopts_the_store_state(
    client, session, store, refresh_after, state, expected_status, expected_access
):
    set_state(create_subscription(client, store), state)
    refresh_after(MAX_REFRESH_INTERVAL)
    assert get_status(session) == expected_status
    assert load_user(session, client).has_premium() == expected_access


def test_renewal_is_fetched_at_the_end_of_the_period(client, session, store, refresh_after):
    purchase = create_subscription(client, store)
    refresh_after(timedelta(days=30, hours=-1))
    purchase.period_end += timedelta(days=30)
    refresh_after(timedelta(hours=1, seconds=5))
    assert load_user(session, client).premium_until == purchase.period_end


def test_recovered_payment_restores_access(client, session, store, refresh_after):
    purchase = create_subscription(client, store)
    set_state(purchase, "on_hold")
    refresh_after(MAX_REFRESH_INTERVAL)
    set_state(purchase, "active")
    purchase.period_end += timedelta(days=30)
    refresh_after(MAX_REFRESH_INTERVAL)
    assert load_user(session, client).has_premium()


def test_subscription_that_is_not_due_is_skipped(client, session, refresh_after):
    set_state(create_subscription(client, "google_play"), "cancelled")
    refresh_after(MAX_REFRESH_INTERVAL / 2)
    assert get_status(session) == "active"


def test_store_outage_keeps_the_state_until_a_retry(
    client, session, configure_store, refresh_after
):
    set_state(create_subscription(client, "google_play"), "refunded")
    configure_store("google_play", api_url=f"http://127.0.0.1:{find_free_port()}")
    refresh_after(MAX_REFRESH_INTERVAL)
    assert get_status(session) == "active"
    configure_store("google_play")
    refresh_after(RETRY_DELAY)
    assert get_status(session) == "expired"


def test_slow_refresh_does_not_overwrite_a_new_payment(
    client, session, store_clients, time_machine
):
    purchase = create_subscription(client, "app_store")
    set_state(purchase, "expired")
    time_machine.move_to(get_current_time() + MAX_REFRESH_INTERVAL)

    def fetch_stale_purchase(token):
        stale_purchase = store_clients["app_store"].fetch_purchase(token)
        set_state(purchase, "active")
        purchase.period_end += timedelta(days=30)
        wait([executor.submit(submit_token, client, "app_store", token)], timeout=1)
        return stale_purchase

    with ThreadPoolExecutor() as executor:
        refresh_due_subscriptions(session, {"app_store": Mock(fetch_purchase=fetch_stale_purchase)})
    assert load_user(session, client).has_premium()


def test_run_ends_while_a_store_hangs(client, session, time_machine):
    for _ in range(2):
        create_subscription(client, "app_store")
    time_machine.move_to(get_current_time() + MAX_REFRESH_INTERVAL)

    def simulate_timeout(_token):
        time_machine.shift(MAX_RUN_DURATION)
        raise ApiError(503, "store_unavailable", "App Store is unavailable")

    fetch_purchase = Mock(side_effect=simulate_timeout)
    refresh_due_subscriptions(session, {"app_store": Mock(fetch_purchase=fetch_purchase)})
    assert fetch_purchase.call_count == 1


def test_refreshes_end_after_the_recovery_period(client, session, refresh_after):
    set_state(create_subscription(client, "app_store"), "expired")
    refresh_after(RECOVERY_PERIOD)
    assert session.exec(select(Subscription)).one().next_refresh_at is None


def test_worker_schedules_the_refresh(app, settings):
    worker = create_worker(settings, app.state.services)
    assert REFRESH_TASK_NAME in [entry["task"] for entry in worker.conf.beat_schedule.values()]
