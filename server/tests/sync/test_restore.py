from contextlib import contextmanager

from sqlmodel import SQLModel

from tests.network import get_error
from tests.records import build_group, sync_records


@contextmanager
def restore_backup_on_exit(session):
    tables = SQLModel.metadata.sorted_tables
    backup = {table: session.exec(table.select()).mappings().all() for table in tables}
    yield
    for table in reversed(tables):
        session.exec(table.delete())
    for table, rows in backup.items():
        for row in rows:
            session.exec(table.insert().values(row))
    session.commit()


def continue_sync(client, previous_response):
    body = {key: previous_response[key] for key in ("cursor", "revision")}
    return client.post("/sync", json=body | {"changes": {}})


def test_device_whose_push_was_lost_is_refused_after_another_device_passes_its_cursor(
    client, session
):
    with restore_backup_on_exit(session):
        response = sync_records(client, groups=[build_group()])
    sync_records(client, groups=[build_group(), build_group()])
    assert get_error(continue_sync(client, response)) == (409, "cursor_ahead")


def test_device_that_only_pulled_lost_records_is_refused(client, session):
    with restore_backup_on_exit(session):
        sync_records(client, groups=[build_group()])
        response = sync_records(client)
    sync_records(client, groups=[build_group()])
    assert get_error(continue_sync(client, response)) == (409, "cursor_ahead")


def test_device_that_last_synced_before_the_backup_continues(client, session):
    response = sync_records(client, groups=[build_group()])
    with restore_backup_on_exit(session):
        sync_records(client, groups=[build_group()])
    group = build_group()
    sync_records(client, groups=[group])
    assert continue_sync(client, response).json()["changes"]["groups"] == [group]


def test_cursor_beyond_the_stored_records_is_refused_without_a_revision(client):
    response = client.post("/sync", json={"cursor": 5, "changes": {}})
    assert get_error(response) == (409, "cursor_ahead")
