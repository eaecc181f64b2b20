import pytest

from app.entry_reports.service import list_open_reports, resolve_report
from tests.records import build_entry_report, sync_records


def test_report_reaches_another_device(client):
    report = build_entry_report()
    sync_records(client, entryReports=[report])
    assert sync_records(client)["changes"]["entryReports"] == [report]


@pytest.mark.parametrize(
    "overrides",
    [{"reason": "spelling"}, {"entryId": "苹果"}, {"comment": "а" * 501}, {"comment": "\0"}],
)
def test_invalid_report_is_rejected(client, overrides):
    report = build_entry_report(**overrides)
    [rejected_record] = sync_records(client, entryReports=[report])["rejected"]
    assert rejected_record["id"] == report["id"]


def test_resent_report_stays_resolved(client, session):
    report = build_entry_report()
    sync_records(client, entryReports=[report])
    resolve_report(session, client.user_id, report["id"])
    sync_records(client, entryReports=[report | {"updatedAt": 2000}])
    assert list_open_reports(session, offset=0, limit=10) == []
