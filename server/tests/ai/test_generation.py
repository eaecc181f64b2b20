import json
from datetime import timedelta
from unittest.mock import patch

import pytest
from fastapi import Response

from app.ai.generation import contains_headword
from app.ai.schemas import SourceEntry
from app.ai.service import JOB_START_TIMEOUT
from app.clock import get_current_time
from app.dictionary.models import DictEntry
from tests.ai.explanations import (
    ENTRY,
    build_completion,
    build_example,
    build_reply,
    poll_explanation,
    request_explanation,
)
from tests.records import build_word, sync_records

INVALID_RESPONSES = {
    "server error": Response(status_code=503),
    "HTML page": Response("<html></html>"),
    "no choices": {"choices": []},
    "null content": build_completion(None),
    "empty content": build_completion(""),
    "truncated JSON": build_completion('{"usage": "Хэрэг'),
    "English text": build_reply(usage="It means to meet."),
    "NUL": build_reply(usage="Уулзах\x00"),
    "lone surrogate": build_reply(usage="Уулзах\ud800"),
    "overlong text": build_reply(usage="а" * 801),
    "no example of the headword": build_reply(examples=[build_example("你好。")]),
}


@pytest.fixture
def generate_with(client, model_server, run_last_job):
    """Return a function that runs a job against `responses`, and returns the poll's body."""

    def run_job(*responses):
        model_server.responses.extend(responses)
        request_explanation(client)
        run_last_job()
        return poll_explanation(client)

    return run_job


@pytest.fixture
def interrupt_last_job(language_model, run_last_job):
    """Return a function that runs a job up to its model request, and no further."""

    def run_job():
        with (
            patch.object(language_model, "generate_reply", side_effect=SystemExit),
            pytest.raises(SystemExit),
        ):
            run_last_job()

    return run_job


def test_prompt_holds_the_dictionary_entry(generate_with, model_server):
    generate_with()
    prompt_entry = json.loads(model_server.requests[0]["body"].messages[-1]["content"])
    assert prompt_entry | {"id": ENTRY["id"]} == ENTRY


def test_api_key_is_sent_as_a_bearer_token(generate_with, model_server):
    generate_with()
    assert model_server.requests[0]["headers"]["Authorization"] == "Bearer test-key"


@pytest.mark.parametrize("name", INVALID_RESPONSES)
def test_two_invalid_responses_fail_the_job(generate_with, name):
    response = INVALID_RESPONSES[name]
    assert generate_with(response, response) == {"status": "failed", "explanation": None}


def test_invalid_response_is_retried_once(generate_with):
    body = generate_with(build_completion(""), build_reply(usage="Уулзах гэсэн утгатай."))
    assert body["explanation"]["usage"] == "Уулзах гэсэн утгатай."


def test_failure_is_not_cached(generate_with):
    generate_with(build_completion(""), build_completion(""))
    assert generate_with()["status"] == "ready"


def test_example_without_the_headword_is_dropped(generate_with):
    examples = [build_example("你好。"), build_example("我们见过面。")]
    body = generate_with(build_reply(examples=examples))
    assert body["explanation"]["examples"] == examples[1:]


@pytest.mark.parametrize(
    ("lang", "headword", "text", "expected"),
    [
        ("zh", "虽然……但是……", "虽然冷，但是很美。", True),
        ("zh", "牛奶", "这是奶牛。", False),
        ("en", "apple", "Apples are red.", True),
        ("en", "o'clock", "It is one o’clock.", True),
        ("en", "'m", "I'm here.", True),
        ("en", "art", "The party starts.", False),
    ],
)
def test_headword_is_matched_in_an_example(lang, headword, text, expected):
    entry = SourceEntry(lang=lang, headword=headword, reading="", senses=[])
    assert contains_headword(text, entry) == expected


def test_confused_word_must_be_another_dictionary_entry(generate_with, session):
    session.add(DictEntry(**ENTRY | {"id": "zh00002", "headword": "看见"}))
    session.commit()
    words = [{"headword": headword, "difference": "Өөр"} for headword in ("看见", "见面", "见看")]
    body = generate_with(build_reply(confusedWords=words))
    assert body["explanation"]["confusedWords"] == words[:1]


def test_job_of_a_killed_worker_fails_soon_after_the_model_timeout(
    client, interrupt_last_job, time_machine
):
    request_explanation(client)
    interrupt_last_job()
    time_machine.move_to(get_current_time() + timedelta(seconds=130))
    assert poll_explanation(client)["status"] == "failed"


def test_job_that_starts_late_stays_pending_during_its_request(
    client, interrupt_last_job, time_machine
):
    request_explanation(client)
    time_machine.move_to(get_current_time() + JOB_START_TIMEOUT - timedelta(seconds=30))
    interrupt_last_job()
    time_machine.shift(timedelta(seconds=60))
    assert poll_explanation(client)["status"] == "pending"


def test_redelivered_job_does_not_call_the_model(generate_with, run_last_job, model_server):
    generate_with()
    run_last_job()
    assert len(model_server.requests) == 1


def test_job_of_a_deleted_account_does_not_call_the_model(client, run_last_job, model_server):
    word = build_word()
    sync_records(client, words=[word])
    request_explanation(client, word["id"])
    client.delete("/account").raise_for_status()
    run_last_job()
    assert model_server.requests == []
