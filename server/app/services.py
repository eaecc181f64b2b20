from dataclasses import dataclass

from app.mail import SmtpMailer
from app.oauth.provider import OAuthProvider
from app.settings import Settings


@dataclass(frozen=True)
class Services:
    """Clients of the outside parties. An entry point hands them to `create_app`."""

    mailer: SmtpMailer
    oauth_providers: dict[str, OAuthProvider]


def create_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings),
        oauth_providers={
            provider_id: OAuthProvider(provider_settings)
            for provider_id, provider_settings in settings.oauth_providers.items()
        },
    )
