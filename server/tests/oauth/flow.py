"""The steps that the app and the browser take in a social sign-in."""

import re

import httpx2

REDIRECT_URL = "toti://oauth"


def get_query(url):
    return dict(httpx2.URL(url).params)


def start_flow(client, provider_id="google"):
    body = {"redirectUrl": REDIRECT_URL}
    return client.post(f"/auth/oauth/{provider_id}/start", json=body).json()


def submit_consent(flow, **overrides):
    """Return the fields that the provider sends to the callback."""
    consent = {"email": "learner@example.com", "is_verified": True} | overrides
    response = httpx2.post(flow["authorizationUrl"], data=consent, timeout=60)
    if response.is_redirect:
        return get_query(response.headers["Location"])
    return dict(re.findall(r'name="(\w+)" value="(.*?)"', response.text))


def send_callback(client, fields, provider_id="google"):
    """Return the address to which the browser is redirected."""
    path = f"/auth/oauth/{provider_id}/callback"
    if provider_id == "apple":
        return client.post(path, data=fields, follow_redirects=False).headers["Location"]
    return client.get(path, params=fields, follow_redirects=False).headers["Location"]


def get_return_url(client, provider_id="google", **consent):
    fields = submit_consent(start_flow(client, provider_id), **consent)
    return send_callback(client, fields, provider_id)


def create_exchange_body(client, provider_id="google", **consent):
    flow = start_flow(client, provider_id)
    return_url = send_callback(client, submit_consent(flow, **consent), provider_id)
    return {"code": get_query(return_url)["code"], "verifier": flow["verifier"]}


def exchange_code(client, body):
    return client.post("/auth/oauth/exchange", json=body)


def sign_in(client, provider_id, **consent):
    return exchange_code(client, create_exchange_body(client, provider_id, **consent)).json()
