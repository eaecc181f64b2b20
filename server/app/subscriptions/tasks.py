from celery import Celery
from celery.schedules import crontab
from sqlalchemy import Engine

from app.database import create_session
from app.subscriptions.service import refresh_due_subscriptions
from app.subscriptions.stores import StoreClient

REFRESH_TASK_NAME = "refresh_subscriptions"


def register_subscription_tasks(
    worker: Celery, engine: Engine, store_clients: dict[str, StoreClient]
) -> None:
    @worker.task(name=REFRESH_TASK_NAME, shared=False)
    def refresh_subscriptions() -> None:
        with create_session(engine) as session:
            refresh_due_subscriptions(session, store_clients)

    worker.add_periodic_task(crontab(minute="*/2"), refresh_subscriptions.s())
