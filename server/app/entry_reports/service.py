from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, not_, select, update

from app.clock import get_current_time
from app.dictionary.models import DictEntry
from app.entry_reports.models import EntryReport


def list_open_reports(
    session: Session, offset: int, limit: int
) -> Sequence[tuple[EntryReport, DictEntry | None]]:
    """List unresolved reports, oldest first. The entry is None if the server's copy lacks it."""
    return session.exec(
        select(EntryReport, DictEntry)
        .outerjoin(DictEntry, col(DictEntry.id) == EntryReport.entry_id)
        .where(col(EntryReport.resolved_at).is_(None), not_(col(EntryReport.deleted)))
        .order_by(col(EntryReport.created_at), col(EntryReport.id))
        .offset(offset)
        .limit(limit)
    ).all()


def resolve_report(session: Session, user_id: UUID, report_id: str) -> None:
    session.exec(
        update(EntryReport)
        .where(col(EntryReport.user_id) == user_id, col(EntryReport.id) == report_id)
        .values(resolved_at=get_current_time())
    )
    session.commit()
