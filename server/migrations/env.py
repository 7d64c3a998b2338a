from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from deskline.database import Base, get_sqlalchemy_url
from deskline.settings import DatabaseSettings

# The app imports every feature, and each feature adds its tables to Base.metadata.
import_module("deskline.app")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(get_sqlalchemy_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
