from dataclasses import dataclass

from celery import Celery

from app.ai.language_model import LanguageModel
from app.job_queue import create_job_queue
from app.mail import SmtpMailer
from app.oauth.provider import OAuthProvider
from app.settings import Settings
from app.subscriptions.clients import create_store_clients
from app.subscriptions.stores import StoreClient


@dataclass(frozen=True)
class Services:
    """Clients of the external services. An entry point hands them to `create_app`."""

    job_queue: Celery
    language_model: LanguageModel | None
    mailer: SmtpMailer
    oauth_providers: dict[str, OAuthProvider]
    store_clients: dict[str, StoreClient]


def create_services(settings: Settings) -> Services:
    return Services(
        job_queue=create_job_queue(settings),
        language_model=LanguageModel(settings.language_model) if settings.language_model else None,
        mailer=SmtpMailer(settings),
        oauth_providers={
            provider_id: OAuthProvider(provider_settings)
            for provider_id, provider_settings in settings.oauth_providers.items()
        },
        store_clients=create_store_clients(settings),
    )
