from alembic import context
from sqlalchemy import NullPool, create_engine

from berm.models import metadata
from berm.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings()

with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection,
        target_metadata=metadata,
        # Celery's PostgreSQL transport creates and owns the kombu tables.
        include_name=lambda name, _type, _parents: not str(name).startswith("kombu_"),
    )
    with context.begin_transaction():
        context.run_migrations()
