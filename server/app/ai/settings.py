from pydantic import BaseModel, SecretStr


class LanguageModelSettings(BaseModel):
    # The part of the endpoint's URL before /chat/completions.
    api_url: str
    name: str
    api_key: SecretStr | None = None
    timeout_seconds: float = 120
