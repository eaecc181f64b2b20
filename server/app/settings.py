from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from app.ai.settings import LanguageModelSettings
from app.oauth.settings import ProviderSettings
from app.subscriptions.settings import AppStoreSettings, GooglePlaySettings


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(env_nested_delimiter="__")

    secret_key: SecretStr = Field(min_length=32)
    broker_url: str | None = None

    # JSON, keyed by provider id: see oauth-providers.example.json.
    oauth_providers: dict[str, ProviderSettings] = Field(default_factory=dict)
    # The app's own addresses. Social sign-in returns to no other.
    oauth_redirect_urls: list[str] = Field(default=["toti://oauth"], min_length=1)

    # Holds uploaded videos. Every API process needs the same directory.
    media_directory: Path = Path("media")
    # Restricts the session cookie of /admin to HTTPS.
    admin_cookie_secure: bool = True

    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
    language_model: LanguageModelSettings | None = None
