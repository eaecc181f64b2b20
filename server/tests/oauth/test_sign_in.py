import re
from datetime import timedelta
from unittest.mock import patch

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from pydantic import SecretStr
from sqlmodel import select

from app.clock import get_current_time
from app.migrations import SERVER_DIRECTORY
from app.oauth.models import OAuthCode, OAuthRequest
from app.settings import Settings
from app.worker import create_worker
from dev.stand_in import oauth as stand_in
from tests.network import find_free_port, get_error
from tests.oauth.flow import (
    create_exchange_body,
    exchange_code,
    get_return_url,
    send_callback,
    sign_in,
    start_flow,
    submit_consent,
)

PROVIDER_IDS = ["google", "facebook", "apple"]
EXPIRED_URL = "toti://oauth?error=oauth_expired"
FAILED_URL = "toti://oauth?error=oauth_failed"


def get_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response['token']}"}


def override_claims(monkeypatch, overrides):
    create_claims = stand_in.create_id_token_claims
    monkeypatch.setattr(
        stand_in, "create_id_token_claims", lambda *arguments: create_claims(*arguments) | overrides
    )


def test_configured_providers_are_listed(anonymous_client):
    providers = anonymous_client.get("/auth/oauth/providers").json()["providers"]
    assert providers == [{"id": name, "name": name.title()} for name in PROVIDER_IDS]


def test_example_configuration_is_valid(settings, monkeypatch):
    example_path = SERVER_DIRECTORY / "oauth-providers.example.json"
    monkeypatch.setenv("OAUTH_PROVIDERS", example_path.read_text())
    loaded_settings = Settings(**settings.model_dump(exclude={"oauth_providers"}))
    assert list(loaded_settings.oauth_providers) == PROVIDER_IDS


@pytest.mark.parametrize("provider_id", PROVIDER_IDS)
def test_second_sign_in_opens_the_same_account(anonymous_client, provider_id):
    expected_id = sign_in(anonymous_client, provider_id)["user"]["id"]
    headers = get_headers(sign_in(anonymous_client, provider_id))
    assert anonymous_client.get("/account", headers=headers).json()["id"] == expected_id


@pytest.mark.parametrize(
    ("provider_id", "is_verified", "is_joined"),
    [
        ("google", True, True),
        ("google", False, False),
        ("apple", True, True),
        ("apple", False, False),
        ("facebook", True, False),
    ],
)
def test_only_a_verified_address_joins_an_account(client, provider_id, is_verified, is_joined):
    response = sign_in(client, provider_id, email="Learner@Example.com", is_verified=is_verified)
    assert (response["user"]["id"] == str(client.user_id)) == is_joined


def test_changed_address_keeps_the_account(anonymous_client, monkeypatch):
    expected_id = sign_in(anonymous_client, "google")["user"]["id"]
    override_claims(monkeypatch, {"email": "renamed@example.com"})
    assert sign_in(anonymous_client, "google")["user"]["id"] == expected_id


def test_return_url_holds_only_a_code(anonymous_client):
    assert re.fullmatch(r"toti://oauth\?code=[\w-]{43}", get_return_url(anonymous_client))


@pytest.mark.parametrize("url", ["https://example.com/oauth", "toti://oauth.example.com", ""])
def test_foreign_redirect_url_is_refused(anonymous_client, url):
    response = anonymous_client.post("/auth/oauth/google/start", json={"redirectUrl": url})
    assert get_error(response) == (400, "oauth_failed")


def test_unknown_provider_is_refused(anonymous_client):
    assert start_flow(anonymous_client, "unknown")["code"] == "oauth_failed"


def test_code_works_once(anonymous_client):
    body = create_exchange_body(anonymous_client)
    exchange_code(anonymous_client, body)
    assert get_error(exchange_code(anonymous_client, body)) == (400, "oauth_expired")


def test_code_needs_the_verifier_of_its_flow(anonymous_client):
    body = create_exchange_body(anonymous_client)
    body["verifier"] = start_flow(anonymous_client)["verifier"]
    assert get_error(exchange_code(anonymous_client, body)) == (400, "oauth_expired")


def test_code_expires(anonymous_client, time_machine):
    body = create_exchange_body(anonymous_client)
    time_machine.move_to(get_current_time() + timedelta(minutes=3))
    assert get_error(exchange_code(anonymous_client, body)) == (400, "oauth_expired")


def test_state_works_once(anonymous_client):
    fields = submit_consent(start_flow(anonymous_client))
    send_callback(anonymous_client, fields)
    assert send_callback(anonymous_client, fields) == EXPIRED_URL


def test_state_expires(anonymous_client, time_machine):
    fields = submit_consent(start_flow(anonymous_client))
    time_machine.move_to(get_current_time() + timedelta(minutes=16))
    assert send_callback(anonymous_client, fields) == EXPIRED_URL


def test_state_is_bound_to_its_provider(anonymous_client):
    fields = submit_consent(start_flow(anonymous_client))
    assert send_callback(anonymous_client, fields, "facebook") == EXPIRED_URL


def test_provider_code_of_another_flow_fails_pkce(anonymous_client):
    fields = submit_consent(start_flow(anonymous_client, "facebook"))
    fields["code"] = submit_consent(start_flow(anonymous_client, "facebook"))["code"]
    assert send_callback(anonymous_client, fields, "facebook") == FAILED_URL


@pytest.mark.parametrize("provider_id", PROVIDER_IDS)
def test_cancellation_is_reported(anonymous_client, provider_id):
    return_url = get_return_url(anonymous_client, provider_id, is_cancelled=True)
    assert return_url == "toti://oauth?error=oauth_cancelled"


@pytest.mark.parametrize(
    "claims", [{"aud": "other"}, {"iss": "other"}, {"nonce": "other"}, {"exp": 1}, {"sub": ""}]
)
def test_invalid_id_token_is_refused(anonymous_client, monkeypatch, claims):
    override_claims(monkeypatch, claims)
    assert get_return_url(anonymous_client) == FAILED_URL


def test_id_token_signed_with_another_key_is_refused(anonymous_client, monkeypatch):
    monkeypatch.setattr(stand_in, "SIGNING_KEY", rsa.generate_private_key(65537, 2048))
    assert get_return_url(anonymous_client) == FAILED_URL


def test_refused_client_secret_is_reported(anonymous_client, configure_provider):
    configure_provider("google", client_secret=SecretStr("incorrect"))
    assert get_return_url(anonymous_client) == FAILED_URL


def test_unreachable_provider_is_reported(anonymous_client, configure_provider):
    configure_provider("google", token_url=f"http://127.0.0.1:{find_free_port()}")
    assert get_return_url(anonymous_client) == FAILED_URL


def test_connection_reset_of_the_key_request_is_reported(anonymous_client):
    with patch("http.client.HTTPConnection.getresponse", side_effect=ConnectionResetError):
        assert get_return_url(anonymous_client) == FAILED_URL


def test_invalid_signing_key_is_refused_at_startup(provider_settings, configure_provider):
    signing_key = provider_settings["apple"].client_secret
    invalid_key = signing_key.model_copy(update={"private_key": SecretStr("TEXT_OF_THE_P8_FILE")})
    with pytest.raises(jwt.InvalidKeyError):
        configure_provider("apple", client_secret=invalid_key)


@pytest.mark.parametrize("provider_id", ["google", "facebook"])
@pytest.mark.parametrize("body", ["", "{}"])
def test_empty_token_response_is_reported(anonymous_client, monkeypatch, provider_id, body):
    monkeypatch.setattr(stand_in, "JSONResponse", lambda _content: stand_in.Response(body))
    assert get_return_url(anonymous_client, provider_id) == FAILED_URL


def test_account_deletion_revokes_the_apple_token(anonymous_client):
    expected_tokens = set(stand_in.grants_by_token)
    headers = get_headers(sign_in(anonymous_client, "apple"))
    anonymous_client.delete("/account", headers=headers)
    assert set(stand_in.grants_by_token) == expected_tokens


def test_account_deletion_survives_a_failed_revocation(anonymous_client, configure_provider):
    headers = get_headers(sign_in(anonymous_client, "apple"))
    configure_provider("apple", revocation_url=f"http://127.0.0.1:{find_free_port()}")
    assert anonymous_client.delete("/account", headers=headers).status_code == 200


def test_purge_job_deletes_abandoned_flows(app, settings, session, anonymous_client, time_machine):
    start_flow(anonymous_client)
    create_exchange_body(anonymous_client)
    time_machine.move_to(get_current_time() + timedelta(minutes=16))
    create_worker(settings, app.state.services).tasks["purge_expired_rows"]()
    assert [*session.exec(select(OAuthRequest)), *session.exec(select(OAuthCode))] == []
