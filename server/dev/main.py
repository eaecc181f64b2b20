"""Development entry: the real API and worker, pointed at the stand-in app, plus test routes."""

from starlette.middleware.cors import CORSMiddleware

from app.auth.dependencies import RENEWED_TOKEN_HEADER
from app.job_queue import register_periodic_task
from app.main import create_app
from app.services import create_services
from app.worker import create_worker
from dev import leagues, logins, subscriptions
from dev.sample_users import ACCEPT_INTERVAL_SECONDS, accept_sample_requests
from dev.settings import APP_ORIGINS, create_dev_settings

settings = create_dev_settings()
services = create_services(settings)
worker = create_worker(settings, services)

app = create_app(settings, services)
register_periodic_task(
    worker, app.state.engine, "accept_requests", ACCEPT_INTERVAL_SECONDS, accept_sample_requests
)
app.include_router(leagues.router)
app.include_router(logins.router)
app.include_router(subscriptions.router)
app.add_middleware(
    CORSMiddleware,
    allow_origins=APP_ORIGINS,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=[RENEWED_TOKEN_HEADER],
)
