from sqlmodel import Session

from app.clock import get_current_time, to_epoch_ms
from app.errors import ApiError
from app.leagues.membership import update_membership
from app.leagues.weekly_xp import overlaps_week
from app.progress.service import list_affected_dates, update_daily_totals
from app.sync.pull import find_page_end, list_page_rows, list_rows_by_id
from app.sync.push import store_changes
from app.sync.record_types import RECORD_TYPES
from app.sync.schemas import PulledChanges, SyncRequest, SyncResponse
from app.users.models import User
from app.users.schemas import Account
from app.users.service import lock_user


def exchange_changes(session: Session, user: User, request: SyncRequest) -> SyncResponse:
    """Store the request's batch and read the next page, in one transaction."""
    lock_user(session, user)
    previous_sequence = user.last_sequence
    if request.cursor > previous_sequence:
        # The database was restored from a backup. The device answers by sending everything again.
        message = f"cursor must be at most {previous_sequence}; got {request.cursor}"
        raise ApiError(409, "cursor_ahead", message)

    now = get_current_time()
    now_ms = to_epoch_ms(now)
    push_result = store_changes(session, user, request.changes, now_ms)
    if affected_dates := list_affected_dates(session, user.id, push_result.stored_ids):
        update_daily_totals(session, user, affected_dates)
    # An own word can arrive after its review logs, which count in the league only once it exists.
    if overlaps_week(affected_dates, now) or push_result.stored_ids.get("words"):
        update_membership(session, user, now)

    page_end = find_page_end(session, user.id, request.cursor, previous_sequence)
    changes = {}
    for table in (record_type.table for record_type in RECORD_TYPES):
        superseded_ids = push_result.superseded_ids.get(table.name, [])
        rows = [
            *list_page_rows(session, table, user.id, request.cursor, page_end),
            *list_rows_by_id(session, table, user.id, superseded_ids),
        ]
        changes[table.name] = list({row["id"]: dict(row) for row in rows}.values())
    session.commit()

    return SyncResponse(
        changes=PulledChanges.model_validate(changes),
        rejected=push_result.rejected,
        # After the last page, the cursor skips the rows that this request wrote.
        cursor=user.last_sequence if page_end == previous_sequence else page_end,
        last_sequence=user.last_sequence,
        server_time=now_ms,
        user=Account.model_validate(user),
    )
