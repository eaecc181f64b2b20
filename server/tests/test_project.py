import json

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlmodel import SQLModel

from app.main import create_api, create_app
from app.migrations import SERVER_DIRECTORY
from app.settings import Settings
from tests.network import find_free_port, get_error


def test_migrations_match_the_models(session):
    context = MigrationContext.configure(session.connection())
    assert compare_metadata(context, SQLModel.metadata) == []


def test_openapi_file_matches_the_routes():
    stored_schema = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
    assert stored_schema == create_api().openapi(), "run `npm run generate:api`"


def test_settings_require_a_secret_key(settings, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}))


def test_health_check_passes_with_a_database(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_check_fails_without_a_database(app, settings):
    database_url = f"postgresql+psycopg://127.0.0.1:{find_free_port()}/toti"
    unreachable_settings = settings.model_copy(update={"database_url": database_url})
    client = TestClient(create_app(unreachable_settings, app.state.services))
    assert get_error(client.get("/health")) == (503, "database_unavailable")


def test_unknown_route_has_an_error_code(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")
