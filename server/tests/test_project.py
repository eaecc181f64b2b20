import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from pydantic import ValidationError
from sqlmodel import SQLModel

from app.main import create_api
from app.settings import Settings
from tests.network import get_error
from tests.openapi import OPENAPI_DOCUMENT


def test_migrations_match_the_models(session):
    context = MigrationContext.configure(session.connection())
    assert compare_metadata(context, SQLModel.metadata) == []


def test_openapi_file_matches_the_routes():
    assert create_api().openapi() == OPENAPI_DOCUMENT, "run `npm run generate:api`"


def test_settings_require_a_secret_key(settings, monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}))


def test_health_check_passes_with_a_database(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_unknown_route_has_an_error_code(anonymous_client):
    assert get_error(anonymous_client.get("/unknown")) == (404, "not_found")
