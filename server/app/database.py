from typing import Any

from sqlalchemy import Engine, Table, Uuid, bindparam, func
from sqlmodel import Session, SQLModel, create_engine, select

POOL_SIZE = 20
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT_MS = 5000
ENGINE_OPTIONS: dict[str, Any] = {
    "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    "pool_pre_ping": True,
    # Statement parameters hold e-mail addresses, which must stay out of logged errors.
    "hide_parameters": True,
}

# Building a statement can take longer than running it, so frequent ones are built once, with
# parameters. This one is a user id. SQLAlchemy reserves the name user_id in INSERT and UPDATE.
OWNER_ID = bindparam("owner_id", type_=Uuid())


def create_database_engine(database_url: str) -> Engine:
    return create_engine(database_url, pool_size=POOL_SIZE, max_overflow=0, **ENGINE_OPTIONS)


def create_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def set_lock_timeout(session: Session) -> None:
    """Make the open transaction fail when it waits longer than LOCK_TIMEOUT_MS for a lock."""
    session.connection().exec_driver_sql(f"SET LOCAL lock_timeout = {LOCK_TIMEOUT_MS}")


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Wait for the lock named `key`, and hold it until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]
