from typing import Annotated

from pydantic import BaseModel, Field

from app.schemas import ApiModel, Text

Parameter = Annotated[Text, Field(max_length=4096)]


class OAuthProviderSummary(ApiModel):
    id: str
    name: str


class OAuthProviderList(ApiModel):
    providers: list[OAuthProviderSummary]


class OAuthStartRequest(ApiModel):
    redirect_url: Parameter


class OAuthStartResponse(ApiModel):
    authorization_url: str
    verifier: str = Field(
        description="Never passes through the browser, so an intercepted code is of no use."
    )


class OAuthCallback(BaseModel):
    state: Parameter = ""
    code: Parameter = ""
    error: Parameter = ""


class OAuthExchangeRequest(ApiModel):
    code: Parameter
    verifier: Parameter
