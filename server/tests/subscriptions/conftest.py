import pytest

from app.subscriptions.clients import create_store_clients
from dev.stand_in import app_store, google_play
from dev.store_settings import create_app_store_settings, create_google_play_settings
from tests.network import serve_routers


@pytest.fixture(scope="session")
def store_settings(settings):
    with serve_routers(app_store.router, google_play.router) as stand_in_url:
        yield settings.model_copy(
            update={
                "app_store": create_app_store_settings(stand_in_url),
                "google_play": create_google_play_settings(stand_in_url),
            }
        )


@pytest.fixture(scope="session")
def store_clients(store_settings):
    return create_store_clients(store_settings)


@pytest.fixture(autouse=True)
def configure_store(store_settings, store_clients, replace_services):
    """Point both stores to the stand-in. The returned function overrides one's settings."""

    def override_settings(store, **overrides):
        update = {store: getattr(store_settings, store).model_copy(update=overrides)}
        replace_services(
            store_clients=create_store_clients(store_settings.model_copy(update=update))
        )

    replace_services(store_clients=store_clients)
    return override_settings


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.param
