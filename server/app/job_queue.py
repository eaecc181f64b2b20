from collections.abc import Callable

from celery import Celery
from celery.beat import PersistentScheduler, ScheduleEntry
from celery.schedules import crontab
from kombu import Producer
from sqlalchemy import Engine
from sqlmodel import Session

from app.database import ENGINE_OPTIONS, create_session
from app.settings import Settings


class ReconnectingScheduler(PersistentScheduler):
    """Sends through the producer pool. Beat's own producer stays closed after a broker outage."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        super().apply_entry(entry)


def create_job_queue(settings: Settings) -> Celery:
    """Create a Celery app with no tasks. The API sends tasks through it by name."""
    job_queue = Celery("toti", broker=settings.broker_url or f"sqla+{settings.database_url}")
    job_queue.conf.update(
        timezone="UTC",
        task_acks_late=True,
        task_ignore_result=True,
        beat_scheduler="app.job_queue:ReconnectingScheduler",
        broker_connection_max_retries=None,
        broker_transport_options={} if settings.broker_url else ENGINE_OPTIONS,
        # The database broker does not redeliver the messages that a killed worker had prefetched.
        worker_prefetch_multiplier=1,
    )
    return job_queue


def register_periodic_task(
    worker: Celery,
    engine: Engine,
    name: str,
    schedule: crontab | float,
    run_task: Callable[[Session], None],
) -> None:
    """`run_task` must find its work in the database, so that the next run completes a lost one."""

    @worker.task(name=name, shared=False)
    def run_in_session() -> None:
        with create_session(engine) as session:
            run_task(session)

    worker.add_periodic_task(schedule, run_in_session.s())
