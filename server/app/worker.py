from celery import Celery

from app.auth.tasks import register_auth_tasks
from app.database import create_database_engine
from app.rate_limits.tasks import register_rate_limit_tasks
from app.services import Services
from app.settings import Settings


def create_worker(settings: Settings, services: Services) -> Celery:
    worker = Celery("toti", broker=settings.broker_url or f"sqla+{settings.database_url}")
    worker.conf.update(timezone="UTC", task_acks_late=True, task_ignore_result=True)
    engine = create_database_engine(settings.database_url)
    register_auth_tasks(worker, engine)
    register_rate_limit_tasks(worker, engine)
    return worker
