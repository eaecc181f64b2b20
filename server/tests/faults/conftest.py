from datetime import timedelta

import pytest

from app.clock import get_current_time
from app.dictionary.models import DictEntry
from app.services import create_services
from app.users.models import User
from dev.oauth_settings import create_provider_settings
from dev.stand_in import app_store, oauth
from dev.store_settings import create_app_store_settings
from tests.ai.explanations import ENTRY
from tests.faults.valid_inputs import create_valid_input
from tests.network import serve_routers
from tests.social import create_named_clients


@pytest.fixture(scope="session")
def stand_in_services(settings):
    with serve_routers(oauth.router, app_store.router) as url:
        overrides = {
            "oauth_providers": create_provider_settings("http://testserver", url),
            "app_store": create_app_store_settings(url),
            "google_play": None,
        }
        yield create_services(settings.model_copy(update=overrides))


@pytest.fixture
def client(create_client, session):
    """A premium user who has a username."""
    [client] = create_named_clients(create_client, "learner")
    session.get(User, client.user_id).premium_until = get_current_time() + timedelta(days=1)
    session.commit()
    return client


@pytest.fixture
def create_input(
    client,
    create_client,
    session,
    settings,
    mailbox,
    stand_in_services,
    replace_services,
    monkeypatch,
    tmp_path,
):
    """Return a function that creates an operation's preconditions and returns its valid input."""
    replace_services(**vars(stand_in_services))
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    session.add(DictEntry(**ENTRY))
    session.commit()
    [other] = create_named_clients(create_client, "other")
    return lambda operation: create_valid_input(
        operation["operationId"], client, other, session, mailbox, tmp_path
    )
