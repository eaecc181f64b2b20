from pydantic import BaseModel, SecretStr


class AppStoreSettings(BaseModel):
    """The App Store Server API, and an In-App Purchase key from App Store Connect."""

    api_url: str
    # Sandbox purchases, which TestFlight and App Review make, are refused without it.
    sandbox_api_url: str | None = None
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: SecretStr


class GooglePlaySettings(BaseModel):
    """The Google Play Developer API, and the fields of a service account's JSON key."""

    api_url: str
    package_name: str
    token_uri: str
    client_email: str
    private_key: SecretStr
