import pytest
from fastapi.testclient import TestClient

from app.admin.dependencies import COOKIE_NAME
from app.admin.editors import grant_editor_role, start_editor_session


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return tmp_path


@pytest.fixture
def editor(app, session):
    """A client that is signed in at /admin."""
    grant_editor_role(session, "editor@example.com")
    token = start_editor_session(session, "editor@example.com")
    return TestClient(app, cookies={COOKIE_NAME: token})
