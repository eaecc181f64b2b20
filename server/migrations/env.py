from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from app.migrations import SERVER_DIRECTORY
from app.settings import DatabaseSettings

# Importing a models module registers its tables in SQLModel.metadata.
for models_path in SERVER_DIRECTORY.glob("app/*/models.py"):
    import_module(f"app.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        # Holding one migration's locks during the next can deadlock with a running API.
        transaction_per_migration=True,
        # Celery's database broker creates its own tables, which autogenerate would drop.
        include_name=lambda name, _type, _parents: not str(name).startswith("kombu_"),
    )
    with context.begin_transaction():
        context.run_migrations()
