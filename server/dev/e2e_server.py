"""Runs the API and the Celery worker in one process, on a database that is dropped at exit."""

import os

import uvicorn
from celery.contrib.testing.worker import start_worker

from dev.databases import create_temporary_database
from dev.prepare import seed_database
from dev.settings import API_PORT, create_dev_settings

# Longer than a test, so that the server never closes a connection that a client is about to reuse.
KEEP_ALIVE_SECONDS = 120

if __name__ == "__main__":
    with create_temporary_database(create_dev_settings().database_url) as database_url:
        seed_database(database_url)
        os.environ["DATABASE_URL"] = database_url
        # Imported here, because the module reads DATABASE_URL when it loads.
        from dev.main import app, worker

        with start_worker(worker, perform_ping_check=False):
            uvicorn.run(
                app, port=API_PORT, log_level="warning", timeout_keep_alive=KEEP_ALIVE_SECONDS
            )
