from celery import Celery

from app.ai.tasks import register_ai_tasks
from app.auth.tasks import register_auth_tasks
from app.database import create_database_engine
from app.job_queue import create_job_queue
from app.leagues.tasks import register_league_tasks
from app.rate_limits.tasks import register_rate_limit_tasks
from app.services import Services
from app.settings import Settings
from app.subscriptions.tasks import register_subscription_tasks


def create_worker(settings: Settings, services: Services) -> Celery:
    worker = create_job_queue(settings)
    engine = create_database_engine(settings.database_url)
    if services.language_model:
        register_ai_tasks(worker, engine, services.language_model)
    register_auth_tasks(worker, engine)
    register_league_tasks(worker, engine)
    register_rate_limit_tasks(worker, engine)
    register_subscription_tasks(worker, engine, services.store_clients)
    return worker
