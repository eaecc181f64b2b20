from typing import Any

from sqlmodel import Session

from app.clock import get_current_time, to_epoch_ms
from app.leagues.membership import update_membership
from app.leagues.weekly_xp import overlaps_week
from app.progress.service import update_progress
from app.sync.pull import find_page, list_pulled_records
from app.sync.push import store_changes
from app.sync.record_types import RECORD_TYPES
from app.sync.revisions import start_revision, validate_cursor
from app.sync.schemas import SyncRequest
from app.sync.sequences import SequenceRange
from app.users.models import User
from app.users.schemas import Account
from app.users.service import lock_user


def exchange_changes(session: Session, user: User, request: SyncRequest) -> dict[str, Any]:
    """Store the batch and read the next page in one transaction. Return a `SyncResponse`'s JSON."""
    lock_user(session, user)
    validate_cursor(session, user, request)
    previous_sequence = user.last_sequence

    now = get_current_time()
    now_ms = to_epoch_ms(now)
    push_result = store_changes(session, user, request.changes, now_ms)
    if user.last_sequence > previous_sequence:
        start_revision(session, user, now)
        affected_dates = update_progress(session, user, previous_sequence)
        # A word can arrive after its review logs, which count in the league only once it exists.
        if overlaps_week(affected_dates, now) or request.changes.words:
            update_membership(session, user, now)

    unseen_range = SequenceRange(
        owner_id=user.id, first_sequence=request.cursor + 1, last_sequence=previous_sequence
    )
    page = find_page(session, unseen_range, request.page_size)
    changes = {
        record_type.json_name: list_pulled_records(
            session, record_type, page, push_result.superseded_ids.get(record_type, [])
        )
        for record_type in RECORD_TYPES
    }
    session.commit()

    return {
        "changes": changes,
        "rejected": push_result.rejected,
        # After the last page, the cursor skips the rows that this request wrote.
        "cursor": user.last_sequence if page == unseen_range else page["last_sequence"],
        "revision": user.revision,
        "lastSequence": user.last_sequence,
        "serverTime": now_ms,
        "user": Account.model_validate(user),
    }
