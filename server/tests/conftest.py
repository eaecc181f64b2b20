from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from app.auth.sessions import start_session
from app.database import create_session
from app.main import create_app
from app.services import create_services
from app.users.service import get_or_create_user
from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from dev.stand_in.mailbox import run_smtp_server
from tests.network import find_free_port


@pytest.fixture(scope="session")
def settings():
    dev_settings = create_dev_settings()
    with create_temporary_database(dev_settings.database_url) as database_url:
        yield dev_settings.model_copy(
            update={
                "database_url": database_url,
                "broker_url": "memory://",
                "smtp_port": find_free_port(),
            }
        )


@pytest.fixture(scope="session")
def mailbox(settings):
    with run_smtp_server(settings.smtp_port) as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings, create_services(settings))
    yield app
    app.state.engine.dispose()


@pytest.fixture
def session(app):
    """A database session. Every table is emptied after the test."""
    with create_session(app.state.engine) as session:
        yield session
        session.rollback()
        for table in reversed(SQLModel.metadata.sorted_tables):
            session.exec(table.delete())
        session.commit()


@pytest.fixture
def anonymous_client(app, session):
    return TestClient(app)


@pytest.fixture
def create_client(app, session, settings):
    """Return a function that signs `email` in. The client has `user_id` and `token` attributes."""

    def create_signed_in_client(email):
        response = start_session(session, settings, get_or_create_user(session, email))
        client = TestClient(app, headers={"Authorization": f"Bearer {response.token}"})
        client.user_id = response.user.id
        client.token = response.token
        return client

    return create_signed_in_client


@pytest.fixture
def client(create_client):
    return create_client("learner@example.com")


@pytest.fixture
def replace_services(app):
    """Return a function that replaces the named services until the test ends."""
    original_services = app.state.services

    def set_services(**services):
        app.state.services = replace(app.state.services, **services)

    yield set_services
    app.state.services = original_services
