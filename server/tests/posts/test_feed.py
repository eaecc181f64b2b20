from uuid import uuid4

import pytest
from sqlmodel import delete

from app.dictionary.models import DictEntry
from app.users.models import User
from tests.network import get_error
from tests.records import build_word, sync_records
from tests.social import (
    add_friends,
    create_named_clients,
    create_post,
    list_posts,
    run_in_parallel,
    sync_game_xp,
)


@pytest.fixture
def clients(create_client):
    author, friend = create_named_clients(create_client, "author", "friend")
    add_friends(author, friend)
    return author, friend


def test_pages_neither_skip_nor_repeat_when_a_post_is_added(clients):
    for index in range(25):
        create_post(clients[index % 2], str(index))
    first_page = clients[0].get("/posts").json()
    create_post(clients[1], "new")
    last_page = clients[0].get("/posts", params={"cursor": first_page["nextCursor"]}).json()
    texts = [post["text"] for post in first_page["posts"] + last_page["posts"]]
    assert texts == [str(index) for index in reversed(range(25))]
    assert last_page["nextCursor"] is None


def test_retry_posts_once(clients):
    post_id = create_post(clients[0])
    create_post(clients[0], id=post_id)
    assert len(list_posts(clients[1])) == 1


def test_text_is_trimmed_and_otherwise_unchanged(clients):
    text = "<script>" + "🦜" * 492
    create_post(clients[0], f" {text}\n")
    assert list_posts(clients[1])[0]["text"] == text


@pytest.mark.parametrize(
    "text", ["", " \n", "а" * 501, "a\x00"], ids=["empty", "blank", "oversized", "nul"]
)
def test_invalid_text_is_refused(clients, text):
    assert get_error(clients[0].post("/posts", json={"text": text})) == (422, "invalid_request")


def test_posting_needs_a_username(client):
    assert get_error(client.post("/posts", json={"text": "a"})) == (403, "username_required")


def test_post_keeps_a_copy_of_a_deleted_word(clients):
    author, friend = clients
    word = build_word()
    sync_records(author, words=[word])
    create_post(author, "", attachedWordId=word["id"])
    sync_records(author, words=[word | {"deleted": True, "meaningMn": "лийр", "updatedAt": 2000}])
    copied_fields = ("lang", "headword", "reading", "meaningMn", "examples")
    expected_word = {"entryId": None} | {field: word[field] for field in copied_fields}
    assert list_posts(friend)[0]["attachedWord"] == expected_word


def test_dictionary_entry_is_attached_with_its_distinct_meanings(clients, session):
    senses = [{"meaning_mn": meaning} for meaning in ("цэцэг", "зарах", "цэцэг")]
    session.add(DictEntry(id="zh00001", lang="zh", headword="花", reading="huā", senses=senses))
    session.commit()
    create_post(clients[0], attachedWordId="zh00001")
    word = list_posts(clients[1])[0]["attachedWord"]
    assert (word["entryId"], word["meaningMn"]) == ("zh00001", "цэцэг; зарах")


def test_game_result_is_attached(clients):
    create_post(clients[0], attachedResultId=sync_game_xp(clients[0], 6)["id"])
    expected_result = {"game": "match", "score": 60, "correct": 6, "total": 6, "xp": 6}
    assert list_posts(clients[1])[0]["attachedResult"] == expected_result


def test_records_of_another_user_cannot_be_attached(clients):
    author, friend = clients
    word = build_word()
    sync_records(friend, words=[word])
    result = sync_game_xp(friend, 6)
    for attachment in ({"attachedWordId": word["id"]}, {"attachedResultId": result["id"]}):
        response = author.post("/posts", json={"text": "a"} | attachment)
        assert get_error(response) == (404, "attachment_not_found")


def test_parallel_likes_count_once_per_user(create_client):
    author, *friends = create_named_clients(create_client, *(f"user{index}" for index in range(6)))
    add_friends(author, *friends)
    path = f"/posts/{create_post(author)}/like"
    run_in_parallel(lambda friend: friend.put(path).raise_for_status(), friends * 3)
    run_in_parallel(lambda friend: friend.delete(path).raise_for_status(), friends[:1] * 3)
    views = [list_posts(friend)[0] for friend in friends[:2]]
    assert [(post["likes"], post["isLiked"]) for post in views] == [(4, False), (4, True)]


def test_deleted_account_leaves_no_post_or_like(clients, session):
    author, friend = clients
    friend.put(f"/posts/{create_post(author)}/like")
    create_post(friend)
    session.exec(delete(User).where(User.id == friend.user_id))
    session.commit()
    assert [(post["username"], post["likes"]) for post in list_posts(author)] == [("author", 0)]


@pytest.mark.parametrize(("method", "path"), [("DELETE", "/friends"), ("PUT", "/blocks")])
def test_non_friend_and_blocked_user_reach_no_post(clients, method, path):
    author, other = clients
    post_path = f"/posts/{create_post(author)}"
    author.request(method, f"{path}/{other.user_id}")
    responses = [
        other.put(f"{post_path}/like"),
        other.post(f"{post_path}/report", json={"reason": "spam"}),
        other.delete(post_path),
        other.delete(f"/posts/{uuid4()}"),
    ]
    assert {get_error(response) for response in responses} == {(404, "post_not_found")}
    assert list_posts(other) == []


def test_friend_cannot_delete_a_post(clients):
    author, friend = clients
    assert get_error(friend.delete(f"/posts/{create_post(author)}")) == (403, "forbidden")


def test_deleted_post_leaves_the_feed(clients):
    author, friend = clients
    author.delete(f"/posts/{create_post(author)}")
    assert list_posts(friend) == []
