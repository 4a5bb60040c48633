from alembic import context
from sqlalchemy import NullPool, create_engine

from liwan.core.database import parse_database_url
from liwan.core.domains import import_all_models
from liwan.core.models import Base
from liwan.core.settings import DatabaseSettings

import_all_models()
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
