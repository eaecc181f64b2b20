from collections.abc import AsyncIterator, Iterator
from typing import Annotated, cast

from fastapi import Depends
from sqlmodel import Session
from starlette.requests import HTTPConnection

from app.database import create_session
from app.services import Services
from app.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


async def reserve_database_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Queue requests in the event loop while the pool is exhausted.

    Waiting in the thread pool instead would starve the requests that hold a connection.
    """
    async with connection.app.state.connection_semaphore:
        yield


def get_session(
    connection: HTTPConnection,
    _reservation: Annotated[None, Depends(reserve_database_connection, scope="function")],
) -> Iterator[Session]:
    with create_session(connection.app.state.engine) as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
ServicesDep = Annotated[Services, Depends(get_services)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# The function scope releases the connection before a slow client downloads the response.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
