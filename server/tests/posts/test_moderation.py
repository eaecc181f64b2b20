from uuid import UUID

import pytest

from app.errors import ApiError
from app.posts import moderation
from tests.network import get_error
from tests.records import build_word, sync_records
from tests.social import add_friends, create_named_clients, create_post, list_posts, run_in_parallel


@pytest.fixture
def author(create_client):
    return create_named_clients(create_client, "author")[0]


@pytest.fixture
def friends(create_client, author):
    clients = create_named_clients(create_client, "friend0", "friend1", "friend2")
    add_friends(author, *clients)
    return clients


def create_reported_post(author, reporters):
    """Create a post that `reporters` report in parallel."""
    post_id = create_post(author)

    def report_post(client):
        client.post(f"/posts/{post_id}/report", json={"reason": "spam"}).raise_for_status()

    run_in_parallel(report_post, reporters)
    return UUID(post_id)


def test_repeated_reports_count_once_per_user(author, friends, session):
    create_reported_post(author, friends[:2] * 3)
    [reported_post] = moderation.list_reported_posts(session)
    assert (reported_post.username, reported_post.reason_counts) == ("author", {"spam": 2})
    assert [list_posts(friend)[0]["isReported"] for friend in friends] == [True, True, False]


def test_third_report_hides_the_post_from_all_but_its_author(author, friends):
    create_reported_post(author, friends)
    assert list_posts(friends[0]) == []
    assert list_posts(author)[0]["hidden"]


def test_author_cannot_report_own_post(author):
    response = author.post(f"/posts/{create_post(author)}/report", json={"reason": "spam"})
    assert get_error(response) == (403, "forbidden")


def test_restoring_shows_the_post_and_clears_its_reports(author, friends, session):
    moderation.restore_post(session, create_reported_post(author, friends))
    assert moderation.list_reported_posts(session) == []
    assert not list_posts(friends[0])[0]["isReported"]


def test_suspended_user_cannot_post(author, session):
    moderation.suspend_posting(session, author.user_id)
    assert get_error(author.post("/posts", json={"text": "a"})) == (403, "posting_suspended")


def test_suspended_user_is_listed(author, session):
    moderation.suspend_posting(session, author.user_id)
    assert [user.username for user in moderation.list_suspended_users(session)] == ["author"]


def test_blocked_word_is_refused_in_the_text(author, session):
    moderation.replace_blocked_words(session, ["новш"])
    assert get_error(author.post("/posts", json={"text": "НОВШ"})) == (422, "blocked_word")


def test_blocked_word_is_refused_in_an_attached_own_word(author, session):
    moderation.replace_blocked_words(session, ["новш"])
    word = build_word(meaningMn="novsh")
    sync_records(author, words=[word])
    response = author.post("/posts", json={"text": "a", "attachedWordId": word["id"]})
    assert get_error(response) == (422, "blocked_word_in_attachment")


def test_blocked_word_is_refused_in_a_username(author, session):
    moderation.replace_blocked_words(session, ["новш"])
    response = author.patch("/account", json={"username": "novsh_99"})
    assert get_error(response) == (422, "blocked_username")


def test_blocked_words_are_normalized(session):
    moderation.replace_blocked_words(session, [" Новш\r", "", "новш"])
    assert moderation.list_blocked_words(session) == ["новш"]


@pytest.mark.parametrize("word", ["a" * 51, "a\x00"])
def test_invalid_blocked_word_keeps_the_list(session, word):
    moderation.replace_blocked_words(session, ["новш"])
    with pytest.raises(ApiError, match="printable"):
        moderation.replace_blocked_words(session, [word])
    assert moderation.list_blocked_words(session) == ["новш"]
