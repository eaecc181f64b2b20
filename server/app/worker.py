from functools import partial

from celery import Celery
from celery.schedules import crontab

from app.ai.tasks import register_ai_tasks
from app.cleanup import delete_delivered_messages, delete_expired_rows
from app.database import create_database_engine
from app.job_queue import create_job_queue, register_periodic_task
from app.leagues.closing import close_finished_weeks
from app.log_redaction import configure_log_redaction
from app.services import Services
from app.settings import Settings
from app.subscriptions.tasks import register_subscription_tasks


def create_worker(settings: Settings, services: Services) -> Celery:
    configure_log_redaction()
    worker = create_job_queue(settings)
    engine = create_database_engine(settings.database_url)
    if services.language_model:
        register_ai_tasks(worker, engine, services.language_model)

    schedule_task = partial(register_periodic_task, worker, engine)
    # One run falls on Monday 00:00 UTC+8. The others catch up after downtime or a failed run.
    schedule_task("close_league_weeks", crontab(minute=0), close_finished_weeks)
    register_subscription_tasks(worker, engine, services.store_clients)
    schedule_task("purge_expired_rows", crontab(minute=20), delete_expired_rows)
    if not settings.broker_url:
        schedule_task("purge_delivered_messages", crontab(minute=40), delete_delivered_messages)
    return worker
