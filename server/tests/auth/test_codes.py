import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from sqlmodel import select

from app.auth.codes import ADDRESS_DAILY_SEND_LIMIT
from app.auth.models import SignInCode
from app.clock import get_current_time
from app.rate_limits.service import RateLimit
from tests.network import find_free_port, get_error

EMAIL = "learner@example.com"


@pytest.fixture
def request_code(anonymous_client, mailbox):
    def send_request(email=EMAIL):
        anonymous_client.post("/auth/code", json={"email": email}).raise_for_status()
        return re.search(r"\d{6}", mailbox.messages[0].body)[0]

    return send_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_returns_a_working_token(anonymous_client, request_code):
    token = verify_code(anonymous_client, request_code()).json()["token"]
    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["authId"] == EMAIL


def test_address_ignores_case_and_surrounding_spaces(anonymous_client, client, request_code):
    code = request_code(" Learner@Example.COM ")
    response = verify_code(anonymous_client, code, "LEARNER@example.com")
    assert response.json()["user"]["id"] == str(client.user_id)


def test_wrong_code_fails(anonymous_client, request_code):
    response = verify_code(anonymous_client, get_wrong_code(request_code()))
    assert get_error(response) == (400, "code_incorrect")


def test_code_of_another_address_fails(anonymous_client, request_code):
    response = verify_code(anonymous_client, request_code(), "other@example.com")
    assert get_error(response) == (400, "code_expired")


def test_reused_code_fails(anonymous_client, request_code):
    code = request_code()
    verify_code(anonymous_client, code).raise_for_status()
    assert get_error(verify_code(anonymous_client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(
    anonymous_client, request_code, time_machine, minutes, expected_status
):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))
    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, request_code, guess_count, expected_status):
    code = request_code()
    for _ in range(guess_count):
        verify_code(anonymous_client, get_wrong_code(code))
    assert verify_code(anonymous_client, code).status_code == expected_status


def test_parallel_guesses_share_the_attempt_limit(anonymous_client, request_code):
    guesses = [get_wrong_code(request_code())] * 12
    with ThreadPoolExecutor(len(guesses)) as executor:
        responses = executor.map(lambda guess: verify_code(anonymous_client, guess), guesses)
    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5


def test_code_is_stored_as_a_hash(session, request_code):
    assert request_code() not in session.exec(select(SignInCode.code_hash)).one()


@pytest.mark.usefixtures("mailbox", "client")
def test_reply_is_the_same_for_known_and_unknown_addresses(anonymous_client):
    known = anonymous_client.post("/auth/code", json={"email": EMAIL})
    unknown = anonymous_client.post("/auth/code", json={"email": "unknown@example.com"})
    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_sending_is_limited_per_address(anonymous_client, request_code):
    for _ in range(5):
        request_code()
    response = anonymous_client.post("/auth/code", json={"email": EMAIL})
    assert get_error(response) == (429, "rate_limited")


def test_sending_resumes_after_the_window(anonymous_client, request_code, time_machine):
    for _ in range(5):
        request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=15))
    assert anonymous_client.post("/auth/code", json={"email": EMAIL}).status_code == 200


def test_sending_is_limited_per_client(anonymous_client, request_code, monkeypatch):
    limit = RateLimit("test", 1, timedelta(hours=1))
    monkeypatch.setattr("app.auth.codes.CLIENT_SEND_LIMIT", limit)
    request_code()
    response = anonymous_client.post("/auth/code", json={"email": "other@example.com"})
    assert get_error(response) == (429, "rate_limited")


@pytest.fixture
def request_code_without_smtp(anonymous_client, settings, monkeypatch):
    def send_request():
        with monkeypatch.context() as patch:
            patch.setattr(settings, "smtp_port", find_free_port())
            return anonymous_client.post("/auth/code", json={"email": EMAIL})

    return send_request


def test_smtp_outage_is_reported(request_code_without_smtp):
    assert get_error(request_code_without_smtp()) == (503, "mail_unavailable")


def test_smtp_outage_keeps_the_earlier_code(
    anonymous_client, request_code, request_code_without_smtp
):
    code = request_code()
    request_code_without_smtp()
    assert verify_code(anonymous_client, code).status_code == 200


def test_smtp_outage_does_not_exhaust_the_address_limits(
    anonymous_client, request_code, request_code_without_smtp
):
    for _ in range(ADDRESS_DAILY_SEND_LIMIT.max_request_count):
        request_code_without_smtp()
    assert verify_code(anonymous_client, request_code()).status_code == 200


def test_non_ascii_address_is_refused_without_smtputf8(anonymous_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())
    server = Controller(Sink(), "127.0.0.1", settings.smtp_port, enable_SMTPUTF8=False)
    server.start()
    response = anonymous_client.post("/auth/code", json={"email": "сурагч@example.com"})
    server.stop()
    assert get_error(response) == (400, "email_refused")


@pytest.mark.parametrize(
    "email", ["", "learner", "a@example.com\nBcc: b@example.com", "=?utf-8?q?other?=@example.com"]
)
def test_invalid_address_is_refused(anonymous_client, email):
    response = anonymous_client.post("/auth/code", json={"email": email})
    assert get_error(response) == (422, "invalid_request")
