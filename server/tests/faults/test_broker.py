from unittest.mock import patch

import psycopg
import pytest
from celery.beat import Service
from kombu.exceptions import OperationalError
from sqlalchemy import NullPool, create_engine, text

from app.worker import create_worker
from dev.databases import create_empty_database


@pytest.fixture
def database_url(settings):
    with create_empty_database(settings.database_url) as database_url:
        yield database_url


@pytest.fixture
def worker(app, settings, database_url):
    broker_settings = settings.model_copy(update={"database_url": database_url, "broker_url": None})
    with create_worker(broker_settings, app.state.services) as worker:
        yield worker


def list_stored_tasks(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        statement = text("SELECT payload::json #>> '{headers,task}' FROM kombu_message ORDER BY id")
        return connection.scalars(statement).all()


def simulate_outage():
    return patch("psycopg.Cursor.execute", side_effect=psycopg.OperationalError)


def test_purge_job_deletes_only_delivered_messages(worker, database_url):
    worker.send_task("delivered")
    worker.send_task("pending")
    with worker.connection_for_read() as connection:
        connection.default_channel.basic_get("celery", no_ack=True)
    worker.tasks["purge_delivered_messages"]()
    assert list_stored_tasks(database_url) == ["pending"]


def test_tasks_are_sent_again_after_an_outage(worker, database_url):
    worker.send_task("before")
    with simulate_outage(), pytest.raises(OperationalError):
        worker.send_task("during")
    worker.send_task("after")
    assert list_stored_tasks(database_url) == ["before", "after"]


def test_beat_sends_tasks_again_after_an_outage(worker, database_url, tmp_path):
    scheduler = Service(
        worker,
        schedule_filename=str(tmp_path / "schedule"),
        scheduler_cls=worker.conf.beat_scheduler,
    ).scheduler
    entry = scheduler.schedule["close_league_weeks()"]
    scheduler.apply_entry(entry, scheduler.producer)
    with simulate_outage():
        scheduler.apply_entry(entry, scheduler.producer)
    scheduler.apply_entry(entry, scheduler.producer)
    assert list_stored_tasks(database_url) == ["close_league_weeks"] * 2
