import logging
from dataclasses import replace

import httpx2
import pytest

from app.mail import SmtpMailer
from app.main import create_app
from tests.faults.valid_inputs import EMAIL, send_input
from tests.network import find_free_port, serve_app
from tests.openapi import OPERATIONS, list_input_locations

SECRET_NAMES = {"code", "email", "purchaseToken", "query", "state", "token", "verifier"}


def is_server_record(record):
    """Exclude the logs of the stand-in mail server and store, which share this process."""
    return record.name != "mail.log" and '"GET /app-store/' not in record.getMessage()


@pytest.fixture
def http_client(app, settings, client, stand_in_services, caplog):
    """A signed-in client of a real uvicorn server, whose log `caplog` captures."""
    caplog.set_level(logging.INFO)
    served_app = create_app(settings, replace(stand_in_services, mailer=SmtpMailer(settings)))
    served_app.state.engine = app.state.engine
    with (
        caplog.filtering(is_server_record),
        serve_app(served_app) as url,
        httpx2.Client(base_url=url, headers=client.headers, timeout=60) as http_client,
    ):
        yield http_client


def test_log_holds_no_secret_input(http_client, client, create_input, caplog):
    secrets = [client.token]
    for (method, path), operation in OPERATIONS.items():
        locations = [item for item in list_input_locations(operation) if item[1] in SECRET_NAMES]
        if locations:
            values = create_input(operation)
            assert not send_input(http_client, method, path, values).is_error
            secrets += [values[source][name] for source, name in locations]
    assert '"GET /auth/oauth/google/callback HTTP/1.1" 303' in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_log_of_an_smtp_outage_holds_no_address(http_client, settings, monkeypatch, caplog):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())
    http_client.post("/auth/code", json={"email": EMAIL})
    assert "SMTP delivery failed" in caplog.text
    assert EMAIL not in caplog.text
