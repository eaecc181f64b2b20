from celery import Celery
from celery.schedules import crontab
from sqlalchemy import Engine

from app.database import create_session
from app.rate_limits.service import delete_expired_windows


def register_rate_limit_tasks(worker: Celery, engine: Engine) -> None:
    @worker.task(name="purge_rate_limits", shared=False)
    def purge_rate_limits() -> None:
        with create_session(engine) as session:
            delete_expired_windows(session)

    worker.add_periodic_task(crontab(minute=40), purge_rate_limits.s())
