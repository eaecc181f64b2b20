from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated, Any
from zoneinfo import ZoneInfo

from fastapi import Query, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from markdown_it import MarkdownIt
from markupsafe import Markup

from app.admin import strings
from app.admin.dependencies import create_csrf_token, get_cookie_token

EDITOR_TIMEZONE = ZoneInfo("Asia/Ulaanbaatar")
PAGE_ROW_COUNT = 30
PAGE_HEADERS = {
    "Cache-Control": "private, no-cache",
    "Content-Security-Policy": (
        "default-src 'self'; media-src 'self' blob:; base-uri 'none'; form-action 'self';"
        " frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
}
# The syntax that the app's ReelMarkdown renders. HTML, links and images stay text.
MARKDOWN_PARSER = MarkdownIt("zero", {"breaks": True}).enable(
    ["blockquote", "emphasis", "escape", "heading", "list", "newline", "strikethrough"]
)

PageIndex = Annotated[int, Query(ge=0, le=100_000)]


def render_markdown(source: str) -> Markup:
    return Markup(MARKDOWN_PARSER.render(source))


def format_time(time: datetime) -> str:
    return time.astimezone(EDITOR_TIMEZONE).strftime("%Y-%m-%d %H:%M")


def format_epoch_ms(time_ms: int) -> str:
    return format_time(datetime.fromtimestamp(time_ms / 1000, UTC))


templates = Jinja2Templates(Path(__file__).parent / "templates")
templates.env.globals.update(strings=strings, page_row_count=PAGE_ROW_COUNT)
templates.env.filters.update(
    render_markdown=render_markdown, format_time=format_time, format_epoch_ms=format_epoch_ms
)


def render_page(
    request: Request, template_name: str, status_code: int = 200, **context: Any
) -> Response:
    csrf_token = create_csrf_token(request.app.state.settings, get_cookie_token(request))
    context = {"csrf_token": csrf_token, **context}
    return templates.TemplateResponse(request, template_name, context, status_code, PAGE_HEADERS)


def create_redirect(path: str, notice: str | None = None) -> Response:
    """`path` is relative to /admin, and `notice` is a key of `strings.NOTICES`."""
    return RedirectResponse(f"/admin{path}?notice={notice}" if notice else f"/admin{path}", 303)
