import asyncio
import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from app.concurrency import ConcurrencyLimit
from app.errors import ApiError
from app.settings import Settings

# Below the app's 10 s request timeout, so that the app receives the error code.
SMTP_TIMEOUT_SECONDS = 8
MAIL_CONCURRENCY_LIMIT = ConcurrencyLimit("mail", 5)

logger = logging.getLogger(__name__)


class MailUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "mail_unavailable", "mail server is unavailable")


class EmailRefusedError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "email_refused", "mail server refused the recipient")


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_message(self, recipient: str, subject: str, body: str) -> None:
        """Send plain-text mail. Blocks, so call it from a synchronous route."""
        sender = self._settings.mail_sender
        message = EmailMessage()
        message["From"] = sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].partition("@")[2])
        message.set_content(body)
        try:
            asyncio.run(asyncio.wait_for(self._deliver_message(message), SMTP_TIMEOUT_SECONDS))
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            logger.warning("SMTP server refused the recipient: %d", reply_code)
            is_permanent = reply_code >= 500
            raise (EmailRefusedError if is_permanent else MailUnavailableError) from None
        except aiosmtplib.SMTPNotSupported:
            # The address is not ASCII, and the server lacks SMTPUTF8.
            raise EmailRefusedError from None
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception text can hold the recipient's address.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise MailUnavailableError from None

    async def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )
