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
        # Every session ends its own transaction, so the pool's ROLLBACK would be a wasted call.
        pool_reset_on_return=None,
    )


def create_session_factory(engine: Engine, settings: Settings) -> sessionmaker[Session]:
    session_factory = sessionmaker(engine, expire_on_commit=False)
    publish_changes_after_commit(session_factory, connect_redis(settings.redis_url))
    return session_factory
