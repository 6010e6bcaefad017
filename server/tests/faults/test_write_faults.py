"""No acknowledged write is lost or doubled when a process or a connection fails."""

import datetime as dt
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import func, select

from dev.api_process import wait_until
from hourlay.time_tracking.models import TimeEntry

ENTRY_COUNT = 60
IMPORT_ROW_COUNT = 10_000
TIMEOUT_SECONDS = 120


def select_entry_count(project):
    return select(func.count()).where(TimeEntry.project_id == project.id)


@pytest.fixture
def count_entries(session, project):
    return lambda: session.scalar(select_entry_count(project))


@pytest.fixture
def count_uncommitted_entries(app, project):
    engine = app.state.engine.execution_options(isolation_level="READ UNCOMMITTED")
    with engine.connect() as connection:
        yield lambda: connection.scalar(select_entry_count(project))


@pytest.fixture
def post_entry(api_client, project):
    def _post_entry(entry_id):
        entry = {"id": entry_id, "projectId": str(project.id), "date": "2026-03-02", "minutes": 1}
        return api_client.post("/time-entries", json=entry)

    return _post_entry


@pytest.fixture
def write_entries_during(post_entry):
    """Writes like the app's queue, which repeats a write until it is acknowledged."""

    def _write_entries_during(cause_fault):
        acknowledged_ids, failed_ids = [], []

        def try_write(entry_id):
            try:
                is_acknowledged = post_entry(entry_id).is_success
            except httpx2.TransportError:
                is_acknowledged = False
            (acknowledged_ids if is_acknowledged else failed_ids).append(entry_id)
            return is_acknowledged

        def write_entry(entry_id):
            wait_until(lambda: try_write(entry_id), TIMEOUT_SECONDS)

        with ThreadPoolExecutor(4) as executor:
            results = executor.map(write_entry, [str(uuid4()) for _ in range(ENTRY_COUNT)])
            wait_until(lambda: acknowledged_ids, TIMEOUT_SECONDS)
            cause_fault(wait_for_failure=lambda: wait_until(lambda: failed_ids, TIMEOUT_SECONDS))
            list(results)

    return _write_entries_during


def test_killing_the_api_during_writes_stores_each_once(api, write_entries_during, count_entries):
    def restart_api(wait_for_failure):
        api.kill_server()
        wait_for_failure()
        api.start_server()

    write_entries_during(restart_api)

    assert count_entries() == ENTRY_COUNT


def test_losing_mysql_during_writes_stores_each_once(
    mysql_proxy, write_entries_during, count_entries
):
    def interrupt_mysql(wait_for_failure):
        mysql_proxy.stop_forwarding()
        wait_for_failure()
        mysql_proxy.resume_forwarding()

    write_entries_during(interrupt_mysql)

    assert count_entries() == ENTRY_COUNT


def test_api_answers_503_while_mysql_is_down(mysql_proxy, api_client):
    mysql_proxy.stop_forwarding()

    response = api_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_api_stores_writes_while_redis_is_down(redis_proxy, post_entry):
    redis_proxy.stop_forwarding()

    assert post_entry(str(uuid4())).status_code == 201


def test_import_killed_midway_and_repeated_stores_each_row_once(
    api, api_client, project, count_entries, count_uncommitted_entries
):
    dates = [
        dt.date(2025, 1, 1) + dt.timedelta(days=index % 365) for index in range(IMPORT_ROW_COUNT)
    ]
    rows = [["Date", "Project", "Minutes"]] + [[str(date), project.name, "5"] for date in dates]

    def post_import():
        return api_client.post("/csv/import", json={"entity": "time", "rows": rows})

    with ThreadPoolExecutor() as executor:
        first_attempt = executor.submit(post_import)
        wait_until(count_uncommitted_entries, TIMEOUT_SECONDS)
        api.kill_server()
    assert isinstance(first_attempt.exception(), httpx2.TransportError)
    api.start_server()

    post_import()

    assert count_entries() == IMPORT_ROW_COUNT
