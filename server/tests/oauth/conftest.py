import pytest

from app.oauth.provider import OAuthProvider
from dev.oauth_settings import create_provider_settings
from dev.stand_in import oauth
from tests.network import serve_routers


@pytest.fixture(scope="session")
def provider_settings():
    """Serve the stand-in providers on a free port, and return the settings that point to them."""
    with serve_routers(oauth.router) as stand_in_url:
        yield create_provider_settings("http://testserver", stand_in_url)


@pytest.fixture(autouse=True)
def configure_provider(app, provider_settings, monkeypatch):
    """Point each provider to the stand-in. The returned function overrides one's settings."""

    def replace_provider(provider_id, **overrides):
        provider = OAuthProvider(provider_settings[provider_id].model_copy(update=overrides))
        monkeypatch.setitem(app.state.services.oauth_providers, provider_id, provider)

    for provider_id in provider_settings:
        replace_provider(provider_id)
    return replace_provider
