"""Store credentials for the stand-in app. Each process generates its own keys."""

from cryptography.hazmat.primitives.asymmetric import ec, rsa

from app.subscriptions.settings import AppStoreSettings, GooglePlaySettings
from dev.keys import encode_private_key

APPLICATION_ID = "mn.toti.app"


def create_app_store_settings(stand_in_url: str) -> AppStoreSettings:
    return AppStoreSettings(
        api_url=f"{stand_in_url}/app-store/Production",
        sandbox_api_url=f"{stand_in_url}/app-store/Sandbox",
        bundle_id=APPLICATION_ID,
        issuer_id="development-issuer",
        key_id="DEVELOPMENT",
        private_key=encode_private_key(ec.generate_private_key(ec.SECP256R1())),
    )


def create_google_play_settings(stand_in_url: str) -> GooglePlaySettings:
    return GooglePlaySettings(
        api_url=f"{stand_in_url}/google-play",
        package_name=APPLICATION_ID,
        token_uri=f"{stand_in_url}/google-play/token",
        client_email="billing@example.com",
        private_key=encode_private_key(rsa.generate_private_key(65537, key_size=2048)),
    )
