from dataclasses import dataclass

from app.mail import SmtpMailer
from app.settings import Settings


@dataclass(frozen=True)
class Services:
    """Clients of the outside parties. An entry point hands them to `create_app`."""

    mailer: SmtpMailer


def create_services(settings: Settings) -> Services:
    return Services(
        mailer=SmtpMailer(settings),
    )
