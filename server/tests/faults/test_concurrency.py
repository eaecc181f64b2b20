from concurrent.futures import ThreadPoolExecutor, as_completed
from itertools import islice
from threading import Event
from unittest.mock import Mock

from app.database import POOL_SIZE
from app.mail import MAIL_CONCURRENCY_LIMIT
from tests.network import get_error

TIMEOUT_SECONDS = 30


def test_hanging_smtp_server_blocks_no_other_route(client, replace_services, monkeypatch):
    smtp_response = Event()
    replace_services(mailer=Mock(send_message=lambda *_: smtp_response.wait(TIMEOUT_SECONDS)))
    monkeypatch.setattr("app.concurrency.QUEUE_TIMEOUT_SECONDS", 0.5)
    excess_count = POOL_SIZE - MAIL_CONCURRENCY_LIMIT.max_request_count
    with client, ThreadPoolExecutor(POOL_SIZE) as executor:
        requests = [
            executor.submit(client.post, "/auth/code", json={"email": f"{index}@example.com"})
            for index in range(POOL_SIZE)
        ]
        excess_requests = list(islice(as_completed(requests), excess_count))
        account_response = client.get("/account")
        smtp_response.set()
    assert {get_error(request.result()) for request in excess_requests} == {(503, "server_busy")}
    assert account_response.status_code == 200
