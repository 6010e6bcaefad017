"""Tests run on a real MySQL database, `<database>_test`, and commit for real.

Each test has an organization of its own, so rows of earlier tests stay without affecting it.
"""

import os
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from threading import Barrier

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from dev.databases import add_database_suffix, prepare_database
from dev.settings import DevSettings
from hourlay.main import create_app

pytest_plugins = [
    f"tests.factories.{path.stem}"
    for path in sorted((Path(__file__).parent / "factories").glob("[!_]*.py"))
]


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    suffix = f"test{os.environ.get('PYTEST_XDIST_WORKER', '')}"
    settings = DevSettings(
        database_url=add_database_suffix(DevSettings().database_url, suffix),
        dev_data_directory=tmp_path_factory.mktemp("data"),
    )
    prepare_database(settings, reset=True)
    return settings


@pytest.fixture(scope="session")
def media_storage(settings):
    return settings.create_media_storage()


@pytest.fixture(scope="session")
def app(settings, media_storage):
    return create_app(settings, media_storage)


@pytest.fixture(scope="session")
def client(app):
    """An API client without a token."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def session(app):
    """Call `session.refresh(record)` to see what the API changed."""
    with app.state.session_factory() as session:
        yield session


@pytest.fixture
def save(session):
    """Commits a new or changed record and returns it."""

    def save_record(record):
        session.add(record)
        session.commit()
        return record

    return save_record


@pytest.fixture
def record_queries(app):
    """`with record_queries() as statements:` collects the SQL that the block runs."""

    @contextmanager
    def _record_queries():
        statements = []

        def append_statement(connection, cursor, statement, *_):
            statements.append(statement)

        event.listen(app.state.engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(app.state.engine, "before_cursor_execute", append_statement)

    return _record_queries


@pytest.fixture
def run_concurrently():
    """Starts the given functions at the same moment and returns their results in order."""

    def _run_concurrently(*functions):
        barrier = Barrier(len(functions))

        def call_after_barrier(function):
            barrier.wait()
            return function()

        with ThreadPoolExecutor(len(functions)) as executor:
            return list(executor.map(call_after_barrier, functions))

    return _run_concurrently
