"""Keeps a slow or busy route from reserving the whole connection pool."""

from collections.abc import AsyncIterator
from dataclasses import dataclass

import anyio
from fastapi import Request

from app.errors import ApiError

# The app's request timeout: nobody reads a later response.
QUEUE_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class ConcurrencyLimit:
    """Queues the requests above `max_request_count` in each process.

    List it in a route's `dependencies`, which run before the route reserves a connection.
    """

    name: str
    max_request_count: int

    async def __call__(self, request: Request) -> AsyncIterator[None]:
        semaphore = request.app.state.route_semaphores.setdefault(
            self.name, anyio.Semaphore(self.max_request_count)
        )
        try:
            with anyio.fail_after(QUEUE_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError:
            message = f"{self.name} allows {self.max_request_count} concurrent requests"
            raise ApiError(503, "server_busy", message) from None
        try:
            yield
        finally:
            semaphore.release()
