import socket
from threading import Thread

import pytest
import uvicorn
from fastapi import FastAPI

from app.oauth.provider import OAuthProvider
from dev.oauth_settings import create_provider_settings
from dev.stand_in import oauth


@pytest.fixture(scope="session")
def provider_settings():
    """Serve the stand-in providers on a free port, and return the settings that point to them."""
    stand_in = FastAPI()
    stand_in.include_router(oauth.router)
    server = uvicorn.Server(uvicorn.Config(stand_in, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        port = listener.getsockname()[1]
        yield create_provider_settings("http://testserver", f"http://127.0.0.1:{port}")
        server.should_exit = True
        thread.join()


@pytest.fixture(autouse=True)
def configure_provider(app, provider_settings, monkeypatch):
    """Point each provider to the stand-in. The returned function overrides one's settings."""

    def replace_provider(provider_id, **overrides):
        provider = OAuthProvider(provider_settings[provider_id].model_copy(update=overrides))
        monkeypatch.setitem(app.state.services.oauth_providers, provider_id, provider)

    for provider_id in provider_settings:
        replace_provider(provider_id)
    return replace_provider
