import pytest
from sqlmodel import text

from app.database import create_database_engine
from app.worker import create_worker
from dev.databases import create_temporary_database


@pytest.fixture
def database_url(settings):
    with create_temporary_database(settings.database_url) as database_url:
        yield database_url


def test_purge_job_deletes_only_delivered_messages(app, settings, database_url):
    broker_settings = settings.model_copy(update={"database_url": database_url, "broker_url": None})
    with create_worker(broker_settings, app.state.services) as worker:
        worker.send_task("delivered")
        worker.send_task("pending")
        with worker.connection_for_read() as connection:
            connection.default_channel.basic_get("celery", no_ack=True)
        worker.tasks["purge_delivered_messages"]()
    with create_database_engine(database_url).connect() as connection:
        statement = text("SELECT payload::json #>> '{headers,task}' FROM kombu_message")
        assert connection.scalars(statement).all() == ["pending"]
