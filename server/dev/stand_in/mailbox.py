"""An SMTP server that keeps what it receives, and the page that shows it."""

import email
import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, Request, Response

from dev.stand_in.templating import templates

router = APIRouter()


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class Mailbox:
    def __init__(self) -> None:
        # Newest first.
        self.messages: list[MailMessage] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        subject = str(message["Subject"])
        self.messages.insert(0, MailMessage(envelope.rcpt_tos[0], subject, message.get_content()))
        return "250 OK"


@contextmanager
def run_smtp_server(port: int) -> Iterator[Mailbox]:
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()


@router.get("/")
def show_mailbox(request: Request) -> Response:
    context = {"messages": request.app.state.mailbox.messages[:20]}
    return templates.TemplateResponse(request, "mailbox.html", context)


@router.get("/messages")
def list_messages(request: Request, recipient: str) -> list[MailMessage]:
    mailbox: Mailbox = request.app.state.mailbox
    return [message for message in mailbox.messages if message.recipient == recipient]
