"""Development settings: every outside party is played by the stand-in app on this machine."""

import os

from pydantic import SecretStr

from app.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/toti"

# The bundler listens on DEV_PORT and the other processes on the ports after it.
BUNDLER_PORT = int(os.environ.get("DEV_PORT", "8081"))
API_PORT = BUNDLER_PORT + 1
STAND_IN_PORT = BUNDLER_PORT + 2
SMTP_PORT = BUNDLER_PORT + 3


def create_dev_settings() -> Settings:
    return Settings(
        database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        mail_sender="Тоть <toti@example.com>",
        smtp_host="127.0.0.1",
        smtp_port=SMTP_PORT,
        smtp_security="none",
        smtp_username=None,
    )
