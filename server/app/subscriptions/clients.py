from app.settings import Settings
from app.subscriptions.app_store import AppStoreClient
from app.subscriptions.google_play import GooglePlayClient
from app.subscriptions.stores import StoreClient


def create_store_clients(settings: Settings) -> dict[str, StoreClient]:
    """Create a client for each configured store, by store name."""
    store_clients: dict[str, StoreClient] = {}
    if settings.app_store:
        store_clients["app_store"] = AppStoreClient(settings.app_store)
    if settings.google_play:
        store_clients["google_play"] = GooglePlayClient(settings.google_play)
    return store_clients
