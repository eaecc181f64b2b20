"""Development settings: the stand-in app on this machine simulates every external service."""

import os

from pydantic import SecretStr

from app.ai.settings import LanguageModelSettings
from app.settings import Settings
from dev.oauth_settings import create_provider_settings
from dev.store_settings import create_app_store_settings, create_google_play_settings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/toti"

# The bundler listens on DEV_PORT and the other processes on the ports after it.
BUNDLER_PORT = int(os.environ.get("DEV_PORT", "8081"))
API_PORT = BUNDLER_PORT + 1
STAND_IN_PORT = BUNDLER_PORT + 2
SMTP_PORT = BUNDLER_PORT + 3
# Social sign-in opens this host in the browser. For a phone, set it to this machine's LAN address.
BROWSER_HOST = os.environ.get("DEV_HOST", "127.0.0.1")
APP_ORIGINS = [f"http://localhost:{BUNDLER_PORT}", f"http://127.0.0.1:{BUNDLER_PORT}"]
STAND_IN_URL = f"http://127.0.0.1:{STAND_IN_PORT}"


def create_dev_settings() -> Settings:
    return Settings(
        database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        oauth_providers=create_provider_settings(
            f"http://{BROWSER_HOST}:{API_PORT}", f"http://{BROWSER_HOST}:{STAND_IN_PORT}"
        ),
        oauth_redirect_urls=["toti://oauth", *(f"{origin}/oauth" for origin in APP_ORIGINS)],
        admin_cookie_secure=False,
        mail_sender="Тоть <toti@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=SMTP_PORT,
        smtp_security="none",
        smtp_username=None,
        app_store=create_app_store_settings(STAND_IN_URL),
        google_play=create_google_play_settings(STAND_IN_URL),
        language_model=LanguageModelSettings(api_url=f"{STAND_IN_URL}/v1", name="stand-in"),
    )
