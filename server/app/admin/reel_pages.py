from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response
from sqlmodel import Session

from app.admin.reel_form import (
    ReelForm,
    apply_reel_form,
    create_reel_form,
    read_reel_form,
    validate_reel_form,
)
from app.admin.rendering import PAGE_ROW_COUNT, PageIndex, create_redirect, render_page
from app.dependencies import SessionDep, SettingsDep
from app.reels.editing import delete_reel, get_reel, save_reel, search_reels
from app.reels.models import Reel, ReelStatus
from app.reels.schemas import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from app.reels.video_files import MAX_VIDEO_BYTES, create_video_response
from app.schemas import Text
from app.settings import Settings

# Above the video limit, so that an oversized video returns the form with its text.
MAX_FORM_BYTES = 2 * MAX_VIDEO_BYTES

SubmittedForm = Annotated[ReelForm, Depends(read_reel_form)]

router = APIRouter()


def render_form(
    request: Request, form: ReelForm, reel: Reel | None, error_codes: dict[str, str]
) -> Response:
    return render_page(
        request,
        "reel_form.html",
        422 if error_codes else 200,
        form=form,
        reel=reel,
        error_codes=error_codes,
        max_title_length=MAX_TITLE_LENGTH,
        max_body_length=MAX_BODY_LENGTH,
        max_video_bytes=MAX_VIDEO_BYTES,
    )


def submit_form(
    request: Request, session: Session, settings: Settings, form: ReelForm, reel: Reel | None
) -> Response:
    if error_codes := validate_reel_form(form, reel):
        return render_form(request, form, reel, error_codes)
    reel = reel or Reel.model_validate(form.get_text_fields())
    apply_reel_form(form, reel)
    save_reel(
        session,
        settings.media_directory,
        reel,
        new_video=form.video,
        should_remove_video=form.should_remove_video,
    )
    return create_redirect("/reels", reel.get_status())


@router.get("/")
def redirect_to_reels() -> Response:
    return create_redirect("/reels")


@router.get("/reels")
def show_reels(
    request: Request,
    session: SessionDep,
    status: ReelStatus | Literal[""] = "",
    search: Annotated[Text, Query()] = "",
    page: PageIndex = 0,
) -> Response:
    reels = search_reels(
        session, status or None, search.strip(), page * PAGE_ROW_COUNT, PAGE_ROW_COUNT + 1
    )
    return render_page(request, "reels.html", reels=reels, status=status, search=search, page=page)


@router.get("/reels/new")
def show_new_reel(request: Request) -> Response:
    return render_form(request, ReelForm(), None, {})


@router.post("/reels/new", max_body_size=MAX_FORM_BYTES)
def create_reel(
    request: Request, form: SubmittedForm, session: SessionDep, settings: SettingsDep
) -> Response:
    return submit_form(request, session, settings, form, None)


@router.post("/reels/preview")
def preview_reel(request: Request, form: SubmittedForm) -> Response:
    return render_page(request, "reel_preview.html", form=form)


@router.get("/reels/{reel_id}")
def show_reel(request: Request, reel_id: UUID, session: SessionDep) -> Response:
    reel = get_reel(session, reel_id)
    return render_form(request, create_reel_form(reel), reel, {})


@router.post("/reels/{reel_id}", max_body_size=MAX_FORM_BYTES)
def update_reel(
    request: Request, reel_id: UUID, form: SubmittedForm, session: SessionDep, settings: SettingsDep
) -> Response:
    return submit_form(request, session, settings, form, get_reel(session, reel_id))


@router.get("/reels/{reel_id}/video")
def get_video(reel_id: UUID, session: SessionDep, settings: SettingsDep) -> Response:
    return create_video_response(settings.media_directory, get_reel(session, reel_id).video_name)


@router.post("/reels/{reel_id}/unpublish")
def unpublish_reel(reel_id: UUID, session: SessionDep) -> Response:
    get_reel(session, reel_id).published_at = None
    session.commit()
    return create_redirect("/reels", "draft")


@router.post("/reels/{reel_id}/delete")
def remove_reel(reel_id: UUID, session: SessionDep, settings: SettingsDep) -> Response:
    delete_reel(session, settings.media_directory, get_reel(session, reel_id))
    return create_redirect("/reels", "reel_deleted")
