"""Creates and migrates the databases of development, tests and benchmarks."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

from hourlay.config import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database(settings: DatabaseSettings, *, reset: bool = False) -> None:
    """Create the database unless it exists. `reset` drops it first."""
    url = make_url(settings.database_url)
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.connect() as connection:
        if reset:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name}"))
        connection.execute(
            text(
                f"CREATE DATABASE IF NOT EXISTS {name} "
                "CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci"
            )
        )


def build_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def prepare_database(settings: DatabaseSettings, *, reset: bool = False) -> None:
    create_database(settings, reset=reset)
    command.upgrade(build_alembic_config(settings), "head")
