from uuid import UUID

from fastapi import APIRouter, Request, Response

from app.admin.rendering import PAGE_ROW_COUNT, PageIndex, create_redirect, render_page
from app.dependencies import SessionDep
from app.entry_reports.service import list_open_reports, resolve_report

router = APIRouter(prefix="/entry-reports")


@router.get("")
def show_entry_reports(request: Request, session: SessionDep, page: PageIndex = 0) -> Response:
    rows = list_open_reports(session, page * PAGE_ROW_COUNT, PAGE_ROW_COUNT + 1)
    return render_page(request, "entry_reports.html", rows=rows, page=page)


@router.post("/{user_id}/{report_id}/resolve")
def resolve_entry_report(user_id: UUID, report_id: UUID, session: SessionDep) -> Response:
    resolve_report(session, user_id, str(report_id))
    return create_redirect("/entry-reports", "report_resolved")
