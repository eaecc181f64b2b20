from collections.abc import Iterator
from datetime import timedelta
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Response
from fastapi.responses import StreamingResponse

from app.auth.dependencies import CurrentUser
from app.concurrency import ConcurrencyLimit
from app.dependencies import ServicesDep, SessionDep
from app.oauth.identities import list_refresh_tokens
from app.posts.service import reject_blocked_words
from app.rate_limits.service import RateLimit, enforce_rate_limit
from app.schemas import EmptyResponse
from app.users.deletion import delete_user
from app.users.export import write_export
from app.users.schemas import Account, AccountExport, AccountUpdate
from app.users.service import set_username

ACCOUNT_UPDATE_LIMIT = RateLimit("account_update", 60, timedelta(hours=1))
ACCOUNT_EXPORT_LIMIT = RateLimit("account_export", 10, timedelta(hours=1))
# A large account's export occupies a core for seconds.
EXPORT_CONCURRENCY_LIMIT = ConcurrencyLimit("account_export", 1)
EXPORT_CHUNK_BYTES = 1024 * 1024

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser, session: SessionDep) -> Account:
    enforce_rate_limit(session, ACCOUNT_UPDATE_LIMIT, user.id)
    reject_blocked_words(session, [body.username], "blocked_username")
    set_username(session, user, body.username)
    return Account.model_validate(user)


@router.delete("")
def delete_account(
    user: CurrentUser, session: SessionDep, services: ServicesDep, tasks: BackgroundTasks
) -> EmptyResponse:
    refresh_tokens = list_refresh_tokens(session, user.id)
    delete_user(session, user)
    for provider_id, refresh_token in refresh_tokens:
        if provider := services.oauth_providers.get(provider_id):
            tasks.add_task(provider.revoke_refresh_token, refresh_token)
    return EmptyResponse()


def open_temporary_file() -> Iterator[IO[bytes]]:
    with TemporaryFile() as file:
        yield file


@router.get(
    "/export",
    response_model=AccountExport,
    dependencies=[Depends(EXPORT_CONCURRENCY_LIMIT, scope="function")],
)
def export_account(
    user: CurrentUser,
    session: SessionDep,
    response: Response,
    file: Annotated[IO[bytes], Depends(open_temporary_file)],
) -> StreamingResponse:
    enforce_rate_limit(session, ACCOUNT_EXPORT_LIMIT, user.id)
    # With the export in a file, a slow download holds neither memory nor a database connection.
    write_export(session, user, file)
    file.seek(0)
    chunks = iter(partial(file.read, EXPORT_CHUNK_BYTES), b"")
    return StreamingResponse(chunks, headers=response.headers, media_type="application/json")
