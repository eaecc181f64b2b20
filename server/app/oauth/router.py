from datetime import timedelta
from typing import Annotated, Any
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Path, Query
from fastapi.responses import RedirectResponse

from app.auth.schemas import SignInResponse
from app.auth.sessions import start_session
from app.concurrency import ConcurrencyLimit
from app.dependencies import ClientAddress, ServicesDep, SessionDep, SettingsDep
from app.errors import ApiError
from app.oauth.provider import OAuthProvider
from app.oauth.schemas import (
    OAuthCallback,
    OAuthExchangeRequest,
    OAuthProviderList,
    OAuthProviderSummary,
    OAuthStartRequest,
    OAuthStartResponse,
)
from app.oauth.service import complete_request, consume_request, create_request, redeem_code
from app.rate_limits.service import RateLimit, enforce_rate_limit

CLIENT_START_LIMIT = RateLimit("oauth_start_per_client", 1000, timedelta(hours=1))
CALLBACK_OPTIONS: dict[str, Any] = {
    "status_code": 303,
    "response_class": RedirectResponse,
    "dependencies": [Depends(ConcurrencyLimit("oauth_callback", 4))],
}

router = APIRouter(prefix="/auth/oauth", tags=["auth"])

ProviderId = Annotated[str, Path(alias="providerId")]


async def get_provider(provider_id: ProviderId, services: ServicesDep) -> OAuthProvider:
    if provider_id not in services.oauth_providers:
        raise ApiError(404, "oauth_failed", f"provider {provider_id!a} is not configured")
    return services.oauth_providers[provider_id]


ProviderDep = Annotated[OAuthProvider, Depends(get_provider)]


@router.get("/providers")
async def list_oauth_providers(services: ServicesDep) -> OAuthProviderList:
    return OAuthProviderList(
        providers=[
            OAuthProviderSummary(id=provider_id, name=provider.name)
            for provider_id, provider in services.oauth_providers.items()
        ]
    )


@router.post("/{providerId}/start")
def start_oauth_sign_in(
    body: OAuthStartRequest,
    provider_id: ProviderId,
    provider: ProviderDep,
    session: SessionDep,
    settings: SettingsDep,
    client_address: ClientAddress,
) -> OAuthStartResponse:
    if body.redirect_url not in settings.oauth_redirect_urls:
        raise ApiError(400, "oauth_failed", "redirectUrl is not in OAUTH_REDIRECT_URLS")
    enforce_rate_limit(session, CLIENT_START_LIMIT, client_address)
    request, verifier = create_request(session, provider_id, body.redirect_url)
    return OAuthStartResponse(
        authorization_url=provider.create_authorization_url(request), verifier=verifier
    )


@router.get("/{providerId}/callback", **CALLBACK_OPTIONS)
def receive_oauth_callback(
    callback: Annotated[OAuthCallback, Query()],
    provider_id: ProviderId,
    provider: ProviderDep,
    session: SessionDep,
    settings: SettingsDep,
) -> str:
    """Send the browser back to the app, with a one-time `code` or an `error`."""
    request = consume_request(session, provider_id, callback.state)
    if request is None:
        return f"{settings.oauth_redirect_urls[0]}?error=oauth_expired"
    parameters = complete_request(session, provider, request, callback)
    return f"{request.redirect_url}?{urlencode(parameters)}"


@router.post("/{providerId}/callback", **CALLBACK_OPTIONS)
def receive_oauth_form_callback(
    callback: Annotated[OAuthCallback, Form()],
    provider_id: ProviderId,
    provider: ProviderDep,
    session: SessionDep,
    settings: SettingsDep,
) -> str:
    """The callback for `response_mode=form_post`, which Apple requires with the email scope."""
    return receive_oauth_callback(callback, provider_id, provider, session, settings)


@router.post("/exchange")
def exchange_oauth_code(
    body: OAuthExchangeRequest, session: SessionDep, settings: SettingsDep
) -> SignInResponse:
    return start_session(session, settings, redeem_code(session, body.code, body.verifier))
