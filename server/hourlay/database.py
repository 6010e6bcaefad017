from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session, sessionmaker

from hourlay.changes import connect_redis, publish_changes_after_commit
from hourlay.config import DatabaseSettings, Settings


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        # Under REPEATABLE READ, a sum read after taking a row lock would use an older snapshot.
        isolation_level="READ COMMITTED",
        # Keeps users' data and secrets out of logged exceptions.
        hide_parameters=True,
        connect_args={"binary_prefix": True},
    )


def create_session_factory(engine: Engine, settings: Settings) -> sessionmaker[Session]:
    session_factory = sessionmaker(engine, expire_on_commit=False)
    publish_changes_after_commit(session_factory, connect_redis(settings.redis_url))
    return session_factory
