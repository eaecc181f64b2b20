import re
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response

from app.admin.rendering import create_redirect, render_page
from app.dependencies import SessionDep
from app.errors import ApiError
from app.posts import moderation

MAX_WORD_LIST_BYTES = 1024 * 1024
WORD_SEPARATOR = re.compile(r"[\n\t,;，、]")

router = APIRouter()


@router.get("/posts")
def show_reported_posts(request: Request, session: SessionDep) -> Response:
    return render_page(
        request,
        "posts.html",
        reported_posts=moderation.list_reported_posts(session),
        suspended_users=moderation.list_suspended_users(session),
    )


@router.post("/posts/{post_id}/restore")
def restore_post(post_id: UUID, session: SessionDep) -> Response:
    moderation.restore_post(session, post_id)
    return create_redirect("/posts", "post_restored")


@router.post("/posts/{post_id}/remove")
def remove_post(post_id: UUID, session: SessionDep) -> Response:
    moderation.remove_post(session, post_id)
    return create_redirect("/posts", "post_removed")


@router.post("/authors/{user_id}/suspend")
def suspend_author(user_id: UUID, session: SessionDep) -> Response:
    moderation.suspend_posting(session, user_id)
    return create_redirect("/posts", "author_suspended")


@router.post("/authors/{user_id}/unsuspend")
def unsuspend_author(user_id: UUID, session: SessionDep) -> Response:
    moderation.unsuspend_posting(session, user_id)
    return create_redirect("/posts", "author_unsuspended")


@router.get("/blocked-words")
def show_blocked_words(request: Request, session: SessionDep) -> Response:
    words = "\n".join(moderation.list_blocked_words(session))
    return render_page(request, "blocked_words.html", words=words)


@router.post("/blocked-words", max_body_size=MAX_WORD_LIST_BYTES)
def save_blocked_words(
    request: Request, session: SessionDep, words: Annotated[str, Form()] = ""
) -> Response:
    try:
        moderation.replace_blocked_words(session, WORD_SEPARATOR.split(words))
    except ApiError as error:
        return render_page(
            request, "blocked_words.html", error.status_code, words=words, error_code=error.code
        )
    return create_redirect("/blocked-words", "words_saved")
