from unittest.mock import AsyncMock

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink

from app.errors import ApiError
from app.mail import SmtpMailer
from tests.network import find_free_port


@pytest.fixture
def send_refused_message(settings):
    """Return a function that gets `reply` to its RCPT command, and returns the error's code."""
    handler = Sink()
    server = Controller(handler, "127.0.0.1", find_free_port(), ready_timeout=30)
    mailer = SmtpMailer(settings.model_copy(update={"smtp_port": server.port}))

    def send_message(reply):
        handler.handle_RCPT = AsyncMock(return_value=reply)
        with pytest.raises(ApiError) as error_info:
            mailer.send_message("learner@example.com", "Subject", "Body")
        return error_info.value.code

    server.start()
    yield send_message
    server.stop()


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [("550 No such user", "email_refused"), ("451 Try again later", "mail_unavailable")],
)
def test_only_a_permanent_refusal_rejects_the_address(send_refused_message, reply, expected_code):
    assert send_refused_message(reply) == expected_code


def test_refusal_is_logged_without_the_address(send_refused_message, caplog):
    send_refused_message("554 <learner@example.com>: Relay access denied")
    assert caplog.messages == ["SMTP server refused the recipient: 554"]
