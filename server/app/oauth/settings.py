from pydantic import BaseModel, ConfigDict, Field, SecretStr


class StrictModel(BaseModel):
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)


class SigningKey(StrictModel):
    """Apple issues no client secret: each request carries a JWT signed with this key."""

    team_id: str
    key_id: str
    private_key: SecretStr
    audience: str


class IdTokenSource(StrictModel):
    """OpenID Connect, as Google and Apple use it."""

    issuers: list[str] = Field(min_length=1)
    jwks_url: str


class ProfileSource(StrictModel):
    """Facebook's Graph API."""

    profile_url: str


class ProviderSettings(StrictModel):
    name: str
    client_id: str
    client_secret: SecretStr | SigningKey
    callback_url: str
    authorization_url: str
    authorization_parameters: dict[str, str] = Field(default_factory=dict)
    scope: str
    token_url: str
    identity_source: IdTokenSource | ProfileSource
    # When set, the refresh token is stored, and revoked here at account deletion.
    revocation_url: str | None = None
