import anyio
from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware

from app.admin.main import create_admin_app
from app.database import POOL_SIZE, create_database_engine
from app.errors import OversizedRequestMiddleware, register_error_handlers
from app.log_redaction import configure_log_redaction
from app.routers import api_router
from app.services import Services
from app.settings import Settings

# A route that needs more sets its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 64 * 1024


def create_api() -> FastAPI:
    """Create the routes and middleware, which need no settings."""
    app = FastAPI(title="Toti", version="1.1.0", openapi_url=None)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(OversizedRequestMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    register_error_handlers(app)
    app.include_router(api_router)
    return app


def create_app(settings: Settings, services: Services) -> FastAPI:
    configure_log_redaction()
    app = create_api()
    app.mount("/admin", create_admin_app(app.state))
    app.state.settings = settings
    app.state.services = services
    app.state.engine = create_database_engine(settings.database_url)
    app.state.connection_semaphore = anyio.Semaphore(POOL_SIZE)
    app.state.route_semaphores = {}
    return app
