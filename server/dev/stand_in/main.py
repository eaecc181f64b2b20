"""The stand-in app: simulates the external services, with an in-memory store."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.settings import APP_ORIGINS, SMTP_PORT
from dev.stand_in import app_store, google_play, language_model, mailbox, oauth, purchases


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    with mailbox.run_smtp_server(SMTP_PORT) as app.state.mailbox:
        yield


app = FastAPI(title="Toti stand-in", lifespan=run_lifespan)
app.include_router(mailbox.router)
app.include_router(oauth.router)
app.include_router(purchases.router)
app.include_router(app_store.router)
app.include_router(google_play.router)
app.include_router(language_model.router)
app.add_middleware(CORSMiddleware, allow_origins=APP_ORIGINS, allow_methods=["*"])
