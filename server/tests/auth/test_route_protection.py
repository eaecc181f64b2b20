"""Sends invalid tokens to every operation in openapi.json that is not listed as public."""

import re
from datetime import timedelta
from uuid import uuid4

import jwt

from app.auth.sessions import SESSION_LIFETIME
from app.clock import get_current_time
from tests.openapi import OPERATIONS

PUBLIC_OPERATIONS = {
    ("get", "/health"),
    ("post", "/auth/code"),
    ("post", "/auth/verify"),
    ("get", "/auth/oauth/providers"),
    ("post", "/auth/oauth/{providerId}/start"),
    ("get", "/auth/oauth/{providerId}/callback"),
    ("post", "/auth/oauth/{providerId}/callback"),
    ("post", "/auth/oauth/exchange"),
    # A video player sends no bearer token, so this route checks a signed token in its query.
    ("get", "/reels/{reel_id}/video"),
}


def list_unprotected_operations(anonymous_client, token, expected_code="invalid_token"):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    operations = []
    for method, path in sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS):
        url = re.sub(r"{\w+}", str(uuid4()), path)
        response = anonymous_client.request(method, url, headers=headers)
        if response.status_code != 401 or response.json()["code"] != expected_code:
            operations.append((method, path, response.status_code))
    return operations


def test_each_public_operation_exists():
    assert OPERATIONS.keys() > PUBLIC_OPERATIONS


def test_every_route_refuses_a_missing_token(anonymous_client):
    assert list_unprotected_operations(anonymous_client, None) == []


def test_every_route_refuses_an_expired_token(anonymous_client, client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_LIFETIME + timedelta(seconds=1))
    assert list_unprotected_operations(anonymous_client, client.token) == []


def test_every_route_refuses_a_forged_token(anonymous_client, client):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))
    assert list_unprotected_operations(anonymous_client, forged_token) == []


def test_every_route_refuses_a_revoked_token(anonymous_client, client):
    client.delete("/auth/session")
    assert list_unprotected_operations(anonymous_client, client.token) == []


def test_every_route_refuses_the_token_of_a_deleted_account(anonymous_client, client):
    client.delete("/account")
    assert list_unprotected_operations(anonymous_client, client.token, "account_deleted") == []
