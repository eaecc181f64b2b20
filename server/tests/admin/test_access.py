import re
from datetime import timedelta
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from app.admin import entry_report_pages, post_pages, reel_pages, sign_in_pages
from app.admin.strings import ERRORS
from app.cli import cli
from app.clock import get_current_time
from app.settings import Settings
from tests.admin.forms import read_csrf_token, submit_form

EDITOR_MODULES = (entry_report_pages, post_pages, reel_pages)


def list_paths(method, modules):
    return [
        "/admin" + re.sub(r"\{\w+\}", str(uuid4()), route.path)
        for module in modules
        for route in module.router.routes
        if method in route.methods
    ]


def request_code(browser, mailbox, email):
    submit_form(browser, "/sign-in", email=email)
    return re.search(r"\d{6}", mailbox.messages[0].body)[0]


def is_signed_in(browser):
    return browser.get("/admin").url.path == "/admin/reels"


@pytest.fixture
def run_command(settings, session):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url})
    return lambda *arguments: runner.invoke(cli, arguments).exit_code


def test_granted_editor_signs_in_with_a_mailed_code(anonymous_client, mailbox, run_command):
    assert run_command("grant-editor", "Editor@Example.com") == 0
    email = " EDITOR@example.com "
    code = request_code(anonymous_client, mailbox, email)
    submit_form(anonymous_client, "/sign-in/code", email=email, code=f"{code[:3]} {code[3:]}")
    assert is_signed_in(anonymous_client)


def test_wrong_code_is_refused(editor, anonymous_client, mailbox):
    email = "editor@example.com"
    wrong_code = f"{(int(request_code(anonymous_client, mailbox, email)) + 1) % 10**6:06d}"
    response = submit_form(anonymous_client, "/sign-in/code", email=email, code=wrong_code)
    assert ERRORS["code_incorrect"] in response.text
    assert not is_signed_in(anonymous_client)


def test_learner_with_a_valid_code_is_refused(client, mailbox):
    code = request_code(client, mailbox, "learner@example.com")
    response = submit_form(client, "/sign-in/code", email="learner@example.com", code=code)
    assert ERRORS["not_editor"] in response.text
    assert not is_signed_in(client)


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_every_editor_route_redirects_a_learner_to_sign_in(client, method):
    data = {"csrf_token": read_csrf_token(client)}
    final_paths = {
        client.request(method, path, data=data).url.path
        for path in list_paths(method, EDITOR_MODULES)
    }
    assert final_paths == {"/admin/sign-in"}


def test_every_form_requires_the_csrf_token_of_its_own_cookie(editor, anonymous_client):
    status_codes = {
        editor.post(path, data=data).status_code
        for path in list_paths("POST", (*EDITOR_MODULES, sign_in_pages))
        for data in ({}, {"csrf_token": "өөр"}, {"csrf_token": read_csrf_token(anonymous_client)})
    }
    assert status_codes == {403}


def test_cookie_is_secure_and_http_only_by_default(anonymous_client, settings, monkeypatch):
    default_value = Settings.model_fields["admin_cookie_secure"].default
    monkeypatch.setattr(settings, "admin_cookie_secure", default_value)
    attributes = anonymous_client.get("/admin/sign-in").headers["set-cookie"].split("; ")
    assert {"Secure", "HttpOnly", "SameSite=lax", "Path=/admin"} <= set(attributes)


def test_sign_out_ends_the_session(editor):
    submit_form(editor, "/sign-out")
    assert not is_signed_in(editor)


def test_session_expires_after_seven_days(editor, time_machine):
    assert is_signed_in(editor)
    time_machine.move_to(get_current_time() + timedelta(days=7))
    assert not is_signed_in(editor)


def test_revoking_the_role_ends_the_session(editor, run_command):
    assert run_command("revoke-editor", "editor@example.com") == 0
    assert not is_signed_in(editor)


@pytest.mark.parametrize(
    "arguments", [("grant-editor", "editor"), ("revoke-editor", "learner@example.com")]
)
def test_role_command_rejects_an_unusable_address(run_command, arguments):
    assert run_command(*arguments) == 2


def test_unknown_page_is_explained_in_mongolian(editor):
    response = editor.get("/admin/unknown")
    assert (response.status_code, ERRORS["not_found"] in response.text) == (404, True)
