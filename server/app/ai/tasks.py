from celery import Celery
from sqlalchemy import Engine

from app.ai.generation import run_generation
from app.ai.language_model import LanguageModel
from app.database import create_session

GENERATION_TASK_NAME = "generate_explanation"


def register_ai_tasks(worker: Celery, engine: Engine, language_model: LanguageModel) -> None:
    @worker.task(name=GENERATION_TASK_NAME, shared=False)
    def generate_explanation(cache_key: str) -> None:
        with create_session(engine) as session:
            run_generation(session, language_model, cache_key)
