import pytest
from sqlmodel import select

from app.admin.strings import ERRORS
from app.posts.models import Post, PostReport
from app.posts.moderation import list_blocked_words
from app.users.models import User
from tests.admin.forms import SCRIPT_TEXT, is_script_escaped, submit_form


@pytest.fixture
def author(client, session):
    session.get(User, client.user_id).username = "author"
    session.commit()
    return client


@pytest.fixture
def post_id(author, create_client, session):
    post = Post(user_id=author.user_id, text=SCRIPT_TEXT, hidden=True)
    session.add(post)
    reporter = create_client("reporter@example.com")
    session.add(PostReport(post_id=post.id, user_id=reporter.user_id, reason="spam"))
    session.commit()
    return post.id


def can_post(client, text="Сайн уу"):
    return client.post("/posts", json={"text": text}).is_success


def test_script_in_a_reported_post_stays_text(editor, post_id):
    assert is_script_escaped(editor.get("/admin/posts"))


def test_restored_post_is_visible_and_leaves_the_queue(editor, session, post_id):
    assert str(post_id) not in submit_form(editor, f"/posts/{post_id}/restore").text
    assert session.exec(select(Post.hidden)).all() == [False]


def test_removed_post_is_deleted(editor, session, post_id):
    submit_form(editor, f"/posts/{post_id}/remove")
    assert session.exec(select(Post.id)).all() == []


def test_suspension_stops_posting_until_it_is_removed(editor, author):
    submit_form(editor, f"/authors/{author.user_id}/suspend")
    assert not can_post(author)
    submit_form(editor, f"/authors/{author.user_id}/unsuspend")
    assert can_post(author)


def test_word_list_accepts_lines_and_commas(editor, session):
    submit_form(editor, "/blocked-words", words="Лууван\r\n\r\n turnip , 萝卜，лууван")
    assert set(list_blocked_words(session)) == {"лууван", "turnip", "萝卜"}


def test_saved_word_blocks_posts(editor, author):
    assert can_post(author, "лууван")
    submit_form(editor, "/blocked-words", words="лууван")
    assert not can_post(author, "лууван")


def test_invalid_word_list_returns_with_its_text(editor):
    response = submit_form(editor, "/blocked-words", words="а" * 51)
    assert ERRORS["invalid_blocked_word"] in response.text
    assert "а" * 51 in response.text
