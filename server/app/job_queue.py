from celery import Celery

from app.settings import Settings


def create_job_queue(settings: Settings) -> Celery:
    """Create a Celery app with no tasks. The API sends tasks through it by name."""
    job_queue = Celery("toti", broker=settings.broker_url or f"sqla+{settings.database_url}")
    job_queue.conf.update(timezone="UTC", task_acks_late=True, task_ignore_result=True)
    return job_queue
