"""Production entry: `uvicorn app.production:app` and `celery -A app.production:worker`."""

import gc

from app.main import create_app
from app.services import create_services
from app.settings import Settings
from app.worker import create_worker

settings = Settings()
services = create_services(settings)
app = create_app(settings, services)
worker = create_worker(settings, services)

# Without this, each full collection stops every request while it scans the imported modules.
gc.freeze()
