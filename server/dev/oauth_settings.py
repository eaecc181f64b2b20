"""The credentials that the API and the stand-in OAuth providers share."""

from cryptography.hazmat.primitives.asymmetric import ec

from app.oauth.settings import ProviderSettings
from dev.keys import encode_private_key

CLIENT_ID = "toti-development"
CLIENT_SECRET = "development-only-client-secret"
ISSUER = "toti-stand-in"
APPLE_TEAM_ID = "DEVELOPMENT"
# Derived from a constant, so that both processes hold the same key.
APPLE_KEY = ec.derive_private_key(20270110, ec.SECP256R1())


def create_provider_settings(api_url: str, stand_in_url: str) -> dict[str, ProviderSettings]:
    base_url = f"{stand_in_url}/oauth"
    overrides_by_provider: dict[str, dict[str, object]] = {
        "google": {"scope": "openid email"},
        "facebook": {
            "scope": "public_profile",
            "identity_source": {"profile_url": f"{base_url}/facebook/me"},
        },
        "apple": {
            "scope": "email",
            "authorization_parameters": {"response_mode": "form_post"},
            "revocation_url": f"{base_url}/apple/revoke",
            "client_secret": {
                "team_id": APPLE_TEAM_ID,
                "key_id": "DEVELOPMENT",
                "audience": ISSUER,
                "private_key": encode_private_key(APPLE_KEY),
            },
        },
    }
    return {
        provider_id: ProviderSettings.model_validate(
            {
                "name": provider_id.title(),
                "client_id": CLIENT_ID,
                "client_secret": CLIENT_SECRET,
                "callback_url": f"{api_url}/auth/oauth/{provider_id}/callback",
                "authorization_url": f"{base_url}/{provider_id}/authorize",
                "token_url": f"{base_url}/{provider_id}/token",
                "identity_source": {"issuers": [ISSUER], "jwks_url": f"{base_url}/keys"},
                **overrides,
            }
        )
        for provider_id, overrides in overrides_by_provider.items()
    }
