from datetime import timedelta

from kombu.exceptions import OperationalError

from app.ai.router import GENERATION_LIMIT
from app.ai.service import JOB_START_TIMEOUT
from app.clock import get_current_time
from app.rate_limits.service import enforce_rate_limit
from app.settings import Settings
from tests.ai.explanations import poll_explanation, request_explanation
from tests.network import get_error
from tests.records import build_word, sync_records


def exhaust_generation_limit(session, client, remaining_count=0):
    for _ in range(GENERATION_LIMIT.max_request_count - remaining_count):
        enforce_rate_limit(session, GENERATION_LIMIT, client.user_id)


def test_request_returns_before_the_model_is_called(client, model_server):
    assert request_explanation(client).json() == {"status": "pending", "explanation": None}
    assert model_server.requests == []


def test_free_user_is_refused(create_client):
    response = request_explanation(create_client("free@example.com"))
    assert get_error(response) == (403, "premium_required")


def test_expired_user_cannot_read_a_cached_explanation(client, run_last_job, time_machine):
    request_explanation(client)
    run_last_job()
    time_machine.move_to(get_current_time() + timedelta(days=2))
    assert poll_explanation(client)["code"] == "premium_required"


def test_feature_is_unavailable_without_a_model(client, replace_services):
    replace_services(language_model=None)
    assert client.get("/ai/status").json() == {"isAvailable": False}
    assert get_error(request_explanation(client)) == (404, "ai_unavailable")


def test_model_settings_come_from_the_environment(settings, monkeypatch):
    monkeypatch.setenv("LANGUAGE_MODEL__API_URL", "https://model.example.com/v1")
    monkeypatch.setenv("LANGUAGE_MODEL__NAME", "example-model")
    other_settings = settings.model_dump(exclude={"language_model"})
    assert Settings(**other_settings).language_model.name == "example-model"


def test_users_share_one_job_and_its_result(client, create_premium_client, job_queue, run_last_job):
    other_client = create_premium_client("other@example.com")
    request_explanation(client)
    request_explanation(other_client)
    run_last_job()
    assert request_explanation(other_client).json()["status"] == "ready"
    assert job_queue.send_task.call_count == 1


def test_lost_job_fails_and_can_be_requested_again(client, job_queue, time_machine):
    request_explanation(client)
    time_machine.move_to(get_current_time() + JOB_START_TIMEOUT)
    assert poll_explanation(client)["status"] == "failed"
    request_explanation(client)
    assert job_queue.send_task.call_count == 2


def test_broker_outage_leaves_no_pending_job(client, job_queue):
    job_queue.send_task.side_effect = OperationalError
    assert get_error(request_explanation(client)) == (503, "broker_unavailable")
    assert poll_explanation(client)["status"] == "failed"


def test_generation_is_rate_limited(client, session):
    exhaust_generation_limit(session, client)
    assert get_error(request_explanation(client)) == (429, "rate_limited")


def test_broker_outage_is_exempt_from_the_limit(client, session, job_queue):
    exhaust_generation_limit(session, client, remaining_count=1)
    job_queue.send_task.side_effect = [OperationalError, None]
    request_explanation(client)
    assert request_explanation(client).status_code == 200


def test_cached_explanation_is_exempt_from_the_limit(
    client, create_premium_client, session, run_last_job
):
    request_explanation(create_premium_client("other@example.com"))
    run_last_job()
    exhaust_generation_limit(session, client)
    assert request_explanation(client).json()["status"] == "ready"


def test_own_word_of_another_user_is_not_found(client, create_premium_client):
    word = build_word()
    sync_records(client, words=[word])
    response = request_explanation(create_premium_client("other@example.com"), word["id"])
    assert get_error(response) == (404, "word_not_found")


def test_identical_own_words_share_no_explanation(client, create_premium_client, run_last_job):
    other_client = create_premium_client("other@example.com")
    word = build_word()
    sync_records(client, words=[word])
    sync_records(other_client, words=[word])
    request_explanation(client, word["id"])
    run_last_job()
    assert request_explanation(client, word["id"]).json()["status"] == "ready"
    assert request_explanation(other_client, word["id"]).json()["status"] == "pending"


def test_edited_word_gets_a_new_explanation(client, run_last_job):
    word = build_word()
    sync_records(client, words=[word])
    request_explanation(client, word["id"])
    run_last_job()
    sync_records(client, words=[word | {"meaningMn": "жимс", "updatedAt": 2000}])
    assert request_explanation(client, word["id"]).json()["status"] == "pending"


def test_deleted_word_is_not_found(client):
    word = build_word(deleted=True)
    sync_records(client, words=[word])
    assert get_error(request_explanation(client, word["id"])) == (404, "word_not_found")


def test_explanation_writes_no_study_record(client, run_last_job):
    request_explanation(client)
    run_last_job()
    assert sync_records(client)["lastSequence"] == 0
