from functools import partial

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import Engine

from app.job_queue import register_periodic_task
from app.subscriptions.refresh import refresh_due_subscriptions
from app.subscriptions.stores import StoreClient

REFRESH_TASK_NAME = "refresh_subscriptions"


def register_subscription_tasks(
    worker: Celery, engine: Engine, store_clients: dict[str, StoreClient]
) -> None:
    run_task = partial(refresh_due_subscriptions, store_clients=store_clients)
    register_periodic_task(worker, engine, REFRESH_TASK_NAME, crontab(minute="*/2"), run_task)
