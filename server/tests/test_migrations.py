import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import add_database_suffix, build_alembic_config, prepare_database
from hourlay.columns import Base
from hourlay.config import DatabaseSettings
from hourlay.database import create_database_engine


@pytest.fixture
def migrated_settings(settings):
    database_url = add_database_suffix(settings.database_url, "migrations")
    migrated_settings = DatabaseSettings(database_url=database_url)
    prepare_database(migrated_settings, reset=True)
    return migrated_settings


def test_migrations_match_the_models(migrated_settings):
    with create_database_engine(migrated_settings).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table(migrated_settings):
    command.downgrade(build_alembic_config(migrated_settings), "base")

    assert inspect(create_database_engine(migrated_settings)).get_table_names() == [
        "alembic_version"
    ]
