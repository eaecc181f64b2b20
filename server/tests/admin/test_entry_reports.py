from app.dictionary.models import DictEntry
from tests.admin.forms import SCRIPT_TEXT, is_script_escaped, submit_form
from tests.records import build_entry_report, sync_records


def test_queue_shows_the_entry_beside_the_report(editor, client, session):
    senses = [{"meaning_mn": "алим", "example": "我吃苹果。", "example_mn": "Би алим иддэг."}]
    session.add(
        DictEntry(id="zh00001", lang="zh", headword="苹果", reading="píngguǒ", senses=senses)
    )
    session.commit()
    sync_records(client, entryReports=[build_entry_report(comment="Утга нь дутуу")])
    page_text = editor.get("/admin/entry-reports").text
    for expected_text in ("Утга нь дутуу", "Утга буруу", "píngguǒ", "Би алим иддэг."):
        assert expected_text in page_text


def test_resolved_report_leaves_the_queue(editor, client):
    reports = [build_entry_report(), build_entry_report()]
    sync_records(client, entryReports=reports)
    response = submit_form(editor, f"/entry-reports/{client.user_id}/{reports[0]['id']}/resolve")
    assert [report["id"] in response.text for report in reports] == [False, True]


def test_script_in_a_comment_stays_text(editor, client):
    sync_records(client, entryReports=[build_entry_report(comment=SCRIPT_TEXT)])
    assert is_script_escaped(editor.get("/admin/entry-reports"))
