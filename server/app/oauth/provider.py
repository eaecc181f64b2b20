"""The authorization code flow with one provider."""

import hmac
import logging
from datetime import timedelta
from typing import Annotated, Any

import httpx2
import jwt
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import OAuth2Client
from pydantic import BaseModel, Field, SecretStr

from app.clock import get_current_time
from app.oauth.models import OAuthRequest
from app.oauth.settings import IdTokenSource, ProfileSource, ProviderSettings
from app.schemas import NonBlankText

PROVIDER_TIMEOUT_SECONDS = 8
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_TOLERANCE = timedelta(minutes=1)
PROVIDER_FAILURES = (
    httpx2.HTTPError,
    AuthlibBaseError,
    jwt.PyJWTError,
    # PyJWKClient does not wrap a connection reset.
    OSError,
    # A response lacks a field or is not JSON.
    KeyError,
    ValueError,
)

logger = logging.getLogger(__name__)


class ProviderIdentity(BaseModel):
    subject: Annotated[NonBlankText, Field(max_length=255)]
    verified_email: NonBlankText | None = None
    refresh_token: NonBlankText | None = None


class GraphProfile(BaseModel):
    id: str


class OAuthProvider:
    def __init__(self, settings: ProviderSettings) -> None:
        self.name = settings.name
        self._settings = settings
        # Raises at startup if the signing key is invalid.
        self._create_client_secret()

    def create_authorization_url(self, request: OAuthRequest) -> str:
        with self._create_client() as client:
            url, _ = client.create_authorization_url(
                self._settings.authorization_url,
                state=request.state,
                code_verifier=request.code_verifier,
                nonce=request.nonce,
                scope=self._settings.scope,
                **self._settings.authorization_parameters,
            )
        return url

    def fetch_identity(self, request: OAuthRequest, code: str) -> ProviderIdentity:
        """Redeem the provider's `code`. Raises one of PROVIDER_FAILURES."""
        source = self._settings.identity_source
        with self._create_client() as client:
            token = client.fetch_token(
                self._settings.token_url,
                grant_type="authorization_code",
                code=code,
                code_verifier=request.code_verifier,
            )
            if isinstance(source, ProfileSource):
                return self._fetch_profile(client, source, token["access_token"])
            claims = self._verify_id_token(source, token["id_token"], request.nonce)
        # Apple sends this claim as a boolean or as a string.
        is_verified = claims.get("email_verified") in (True, "true")
        return ProviderIdentity(
            subject=claims["sub"],
            verified_email=claims.get("email") if is_verified else None,
            refresh_token=token.get("refresh_token") if self._settings.revocation_url else None,
        )

    def revoke_refresh_token(self, refresh_token: str) -> None:
        """Log a failure without raising, since the account is already deleted."""
        if not self._settings.revocation_url:
            return
        try:
            with self._create_client() as client:
                client.revoke_token(
                    self._settings.revocation_url, refresh_token, "refresh_token"
                ).raise_for_status()
        except PROVIDER_FAILURES as error:
            logger.error("%s token revocation failed: %s", self.name, type(error).__name__)

    def _fetch_profile(
        self, client: OAuth2Client, source: ProfileSource, access_token: str
    ) -> ProviderIdentity:
        proof = hmac.new(self._create_client_secret().encode(), access_token.encode(), "sha256")
        response = client.get(
            source.profile_url, params={"fields": "id", "appsecret_proof": proof.hexdigest()}
        )
        # The Graph API does not state whether an address is verified, so none is requested.
        profile = GraphProfile.model_validate_json(response.raise_for_status().content)
        return ProviderIdentity(subject=profile.id)

    def _verify_id_token(self, source: IdTokenSource, id_token: str, nonce: str) -> dict[str, Any]:
        key_client = jwt.PyJWKClient(source.jwks_url, timeout=PROVIDER_TIMEOUT_SECONDS)
        claims = jwt.decode(
            id_token,
            key_client.get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=self._settings.client_id,
            issuer=source.issuers,
            leeway=CLOCK_TOLERANCE,
            options={"require": ["exp", "sub", "nonce"]},
        )
        if claims["nonce"] != nonce:
            raise jwt.InvalidTokenError("nonce does not match the authorization request")
        return claims

    def _create_client(self) -> OAuth2Client:
        return OAuth2Client(
            self._settings.client_id,
            self._create_client_secret(),
            token_endpoint_auth_method="client_secret_post",
            revocation_endpoint_auth_method="client_secret_post",
            redirect_uri=self._settings.callback_url,
            code_challenge_method="S256",
            timeout=PROVIDER_TIMEOUT_SECONDS,
        )

    def _create_client_secret(self) -> str:
        secret = self._settings.client_secret
        if isinstance(secret, SecretStr):
            return secret.get_secret_value()
        now = get_current_time()
        claims = {
            "iss": secret.team_id,
            "sub": self._settings.client_id,
            "aud": secret.audience,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        key = jwt.Key.load(secret.private_key.get_secret_value(), "ES256")
        return jwt.encode(claims, key, "ES256", headers={"kid": secret.key_id})
