from celery import Celery
from celery.schedules import crontab
from sqlalchemy import Engine

from app.auth.codes import delete_expired_codes
from app.auth.sessions import delete_expired_sessions
from app.database import create_session
from app.oauth.service import delete_expired_requests


def register_auth_tasks(worker: Celery, engine: Engine) -> None:
    @worker.task(name="purge_expired_credentials", shared=False)
    def purge_expired_credentials() -> None:
        with create_session(engine) as session:
            delete_expired_codes(session)
            delete_expired_requests(session)
            delete_expired_sessions(session)

    worker.add_periodic_task(crontab(minute=20), purge_expired_credentials.s())
