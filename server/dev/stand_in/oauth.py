"""Simulates Google, Facebook and Apple sign-in. Its consent page accepts any address."""

import hashlib
import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, Any, Literal
from urllib.parse import urlencode

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Form, Header, Query, Request, Response
from fastapi.responses import JSONResponse, RedirectResponse
from jwt.algorithms import RSAAlgorithm
from pydantic import BaseModel

from app.clock import get_current_time
from dev.oauth_settings import APPLE_KEY, APPLE_TEAM_ID, CLIENT_ID, CLIENT_SECRET, ISSUER
from dev.stand_in.templating import templates

ProviderId = Literal["google", "facebook", "apple"]

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SIGNING_KEY_ID = "stand-in"
PUBLIC_KEY = SIGNING_KEY.public_key()

router = APIRouter(prefix="/oauth")


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    response_mode: Literal["query", "form_post"] = "query"
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str
    code_challenge_method: Literal["S256"]


class Consent(BaseModel):
    email: str = ""
    is_verified: bool = False
    is_cancelled: bool = False


class ClientCredentials(BaseModel):
    client_id: str
    client_secret: str


class TokenRequest(ClientCredentials):
    grant_type: Literal["authorization_code"]
    code: str
    code_verifier: str
    redirect_uri: str


class RevocationRequest(ClientCredentials):
    token: str
    token_type_hint: Literal["refresh_token"]


@dataclass(frozen=True)
class Grant:
    authorization: AuthorizationRequest
    consent: Consent
    subject: str


grants_by_code: dict[str, Grant] = {}
grants_by_token: dict[str, Grant] = {}


def create_error_response(provider_id: ProviderId, code: str) -> Response:
    graph_error = {"message": code, "type": "OAuthException", "code": 100}
    return JSONResponse({"error": graph_error if provider_id == "facebook" else code}, 400)


def is_valid_client(provider_id: ProviderId, credentials: ClientCredentials) -> bool:
    if provider_id != "apple":
        return (credentials.client_id, credentials.client_secret) == (CLIENT_ID, CLIENT_SECRET)
    key = jwt.Key.load(APPLE_KEY.public_key(), "ES256")
    try:
        claims = jwt.decode(
            credentials.client_secret, key, ["ES256"], audience=ISSUER, issuer=APPLE_TEAM_ID
        )
    except jwt.InvalidTokenError:
        return False
    return bool(claims["sub"] == credentials.client_id == CLIENT_ID)


def create_id_token_claims(provider_id: ProviderId, grant: Grant) -> dict[str, Any]:
    is_verified = grant.consent.is_verified
    return {
        "iss": ISSUER,
        "aud": CLIENT_ID,
        "sub": grant.subject,
        "iat": get_current_time(),
        "exp": get_current_time() + timedelta(minutes=10),
        "nonce": grant.authorization.nonce,
        "email": grant.consent.email,
        "email_verified": str(is_verified).lower() if provider_id == "apple" else is_verified,
    }


@router.get("/{provider_id}/authorize")
def show_consent_page(request: Request, provider_id: ProviderId) -> Response:
    return templates.TemplateResponse(request, "oauth_consent.html", {"provider_id": provider_id})


@router.post("/{provider_id}/authorize")
def submit_consent(
    request: Request,
    provider_id: ProviderId,
    authorization: Annotated[AuthorizationRequest, Query()],
    consent: Annotated[Consent, Form()],
) -> Response:
    fields = {"state": authorization.state}
    if consent.is_cancelled:
        fields["error"] = "user_cancelled_authorize" if provider_id == "apple" else "access_denied"
    else:
        fields["code"] = secrets.token_urlsafe()
        subject = hashlib.sha256(f"{provider_id}:{consent.email}".encode()).hexdigest()[:20]
        grants_by_code[fields["code"]] = Grant(authorization, consent, subject)
    if authorization.response_mode == "form_post":
        context = {"action": authorization.redirect_uri, "fields": fields}
        return templates.TemplateResponse(request, "oauth_form_post.html", context)
    return RedirectResponse(f"{authorization.redirect_uri}?{urlencode(fields)}", 303)


@router.post("/{provider_id}/token")
def issue_token(provider_id: ProviderId, body: Annotated[TokenRequest, Form()]) -> Response:
    if not is_valid_client(provider_id, body):
        return create_error_response(provider_id, "invalid_client")
    grant = grants_by_code.pop(body.code, None)
    if (
        grant is None
        or grant.authorization.redirect_uri != body.redirect_uri
        or grant.authorization.code_challenge != create_s256_code_challenge(body.code_verifier)
    ):
        return create_error_response(provider_id, "invalid_grant")
    token = secrets.token_urlsafe()
    grants_by_token[token] = grant
    response = {"access_token": token, "token_type": "bearer", "expires_in": 3600}
    if provider_id != "facebook":
        response["id_token"] = jwt.encode(
            create_id_token_claims(provider_id, grant),
            jwt.Key.load(SIGNING_KEY, "RS256"),
            "RS256",
            headers={"kid": SIGNING_KEY_ID},
        )
    if provider_id == "apple":
        response["refresh_token"] = token
    return JSONResponse(response)


@router.get("/keys")
def list_signing_keys() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(PUBLIC_KEY, as_dict=True)
    return {"keys": [{**key, "kid": SIGNING_KEY_ID, "use": "sig", "alg": "RS256"}]}


@router.get("/facebook/me")
def get_profile(authorization: Annotated[str, Header()], appsecret_proof: str) -> Response:
    token = authorization.removeprefix("Bearer ")
    expected_proof = hmac.new(CLIENT_SECRET.encode(), token.encode(), "sha256").hexdigest()
    if token not in grants_by_token or appsecret_proof != expected_proof:
        return create_error_response("facebook", "invalid_token")
    return JSONResponse({"id": grants_by_token[token].subject})


@router.post("/apple/revoke")
def revoke_token(body: Annotated[RevocationRequest, Form()]) -> Response:
    if not is_valid_client("apple", body):
        return create_error_response("apple", "invalid_client")
    grants_by_token.pop(body.token, None)
    return Response()
