from datetime import timedelta
from typing import Any
from unittest.mock import Mock

import pytest
from celery import Celery
from fastapi import APIRouter, Request

from app.ai.generation import run_generation
from app.ai.language_model import LanguageModel
from app.ai.settings import LanguageModelSettings
from app.clock import get_current_time
from app.database import create_session
from app.dictionary.models import DictEntry
from app.users.models import User
from dev.stand_in.language_model import ChatRequest, create_chat_completion
from tests.ai.explanations import ENTRY
from tests.network import serve_routers


class ModelServer:
    """Records requests. Sends the queued `responses` first, and then the stand-in's."""

    def __init__(self):
        self.requests = []
        self.responses = []

    def complete_chat(self, body: ChatRequest, request: Request) -> Any:
        self.requests.append({"body": body, "headers": request.headers})
        return self.responses.pop(0) if self.responses else create_chat_completion(body)


@pytest.fixture(scope="session")
def model_server():
    return ModelServer()


@pytest.fixture(scope="session")
def language_model(model_server):
    router = APIRouter()
    router.add_api_route("/v1/chat/completions", model_server.complete_chat, methods=["POST"])
    with serve_routers(router) as url:
        yield LanguageModel(
            LanguageModelSettings(api_url=f"{url}/v1", name="test", api_key="test-key")
        )


@pytest.fixture
def job_queue():
    return Mock(spec=Celery)


@pytest.fixture(autouse=True)
def configure_ai(session, model_server, language_model, job_queue, replace_services):
    model_server.requests.clear()
    model_server.responses.clear()
    replace_services(language_model=language_model, job_queue=job_queue)
    session.add(DictEntry(**ENTRY))
    session.commit()


@pytest.fixture
def run_last_job(app, language_model, job_queue):
    def run_job():
        with create_session(app.state.engine) as session:
            run_generation(session, language_model, *job_queue.send_task.call_args.kwargs["args"])

    return run_job


@pytest.fixture
def create_premium_client(create_client, session):
    def create_signed_in_client(email):
        client = create_client(email)
        session.get(User, client.user_id).premium_until = get_current_time() + timedelta(days=1)
        session.commit()
        return client

    return create_signed_in_client


@pytest.fixture
def client(create_premium_client):
    return create_premium_client("learner@example.com")
