from celery import Celery
from celery.schedules import crontab
from sqlalchemy import Engine

from app.database import create_session
from app.leagues.closing import close_finished_weeks


def register_league_tasks(worker: Celery, engine: Engine) -> None:
    @worker.task(name="close_league_weeks", shared=False)
    def close_league_weeks() -> None:
        with create_session(engine) as session:
            close_finished_weeks(session)

    # One run falls on Monday 00:00 UTC+8. The others catch up after downtime or a failed run.
    worker.add_periodic_task(crontab(minute=0), close_league_weeks.s())
