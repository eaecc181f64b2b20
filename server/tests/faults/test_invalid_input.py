"""Sends extreme values in every input that openapi.json declares, one input at a time."""

from collections import defaultdict
from copy import deepcopy
from functools import reduce
from itertools import filterfalse
from operator import getitem

import pytest
from sqlmodel import delete

from app.rate_limits.models import RateLimitWindow
from app.schemas import MAX_EPOCH_MS
from app.study.settings_schema import SETTING_TYPES
from app.sync.router import MAX_SYNC_BODY_BYTES
from tests.faults.valid_inputs import send_input
from tests.network import get_error
from tests.openapi import OPERATIONS, get_body_contents, list_input_locations
from tests.records import build_changes, build_setting, sync_records

EXTREME_VALUES = {
    "NUL": "a\x00b",
    "lone surrogate": "a\ud800",
    "empty text": "",
    "long text": "a" * 20_000,
    "last date": "9999-12-31",
    "last timestamp": MAX_EPOCH_MS,
    "above 64 bits": 2**64,
    "above a double": 10**400,
    "negative": -1,
    "NaN": float("nan"),
    "null": None,
    "object": {"\x00\ud800": []},
}
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"a": ',
    "invalid UTF-8": b'{"\xff": "\xff"}',
    "deep nesting": b"[" * 20_000 + b"]" * 20_000,
    "10,000 digits": b"9" * 10_000,
}
BODY_OPERATIONS = [
    (method, path, media_type)
    for (method, path), operation in OPERATIONS.items()
    for media_type in get_body_contents(operation)
]


def is_record_field(location):
    """An invalid value in such a field rejects one record, so one batch can hold many."""
    return location[:2] == ("body", "changes") and len(location) > 4 and location[4] != "id"


def replace_value(values, location, value):
    values = deepcopy(values)
    reduce(getitem, location[:-1], values)[location[-1]] = value
    return values


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_extreme_values_cause_no_server_error(client, session, create_input, method, path):
    def send_values(values):
        response = send_input(client, method, path, values)
        if response.status_code == 429:
            session.exec(delete(RateLimitWindow))
            session.commit()
            return send_values(values)
        return response

    valid_values = create_input(OPERATIONS[method, path])
    for location in filterfalse(is_record_field, list_input_locations(OPERATIONS[method, path])):
        for name, value in EXTREME_VALUES.items():
            response = send_values(replace_value(valid_values, location, value))
            assert response.status_code < 500, (location, name)
    # Shows that no other input kept the extreme values from reaching the route.
    assert not send_values(valid_values).is_error


@pytest.mark.parametrize("value", EXTREME_VALUES.values(), ids=EXTREME_VALUES)
def test_extreme_record_values_cause_no_server_error(client, value):
    changes = defaultdict(list, settings=[build_setting(key, value) for key in SETTING_TYPES])
    locations = filter(is_record_field, list_input_locations(OPERATIONS["post", "/sync"]))
    for _, _, record_type, *location in locations:
        changes[record_type] += replace_value(build_changes()[record_type], location, value)
    push_response = send_input(client, "post", "/sync", {"body": {"cursor": 0, "changes": changes}})
    assert push_response.status_code == 200
    # This also pulls the records that the server accepted.
    assert sync_records(client, **build_changes())["rejected"] == []


@pytest.fixture
def send_body(client, create_input, method, path, media_type):
    values = create_input(OPERATIONS[method, path])
    headers = {"Content-Type": f"{media_type}; boundary=a"}
    return lambda body: send_input(client, method, path, values, content=body, headers=headers)


@pytest.mark.parametrize(("method", "path", "media_type"), BODY_OPERATIONS)
def test_malformed_and_oversized_bodies_cause_no_server_error(send_body):
    for name, body in MALFORMED_BODIES.items():
        assert send_body(body).status_code < 500, name
    assert get_error(send_body(bytes(MAX_SYNC_BODY_BYTES + 1))) == (413, "request_too_large")
