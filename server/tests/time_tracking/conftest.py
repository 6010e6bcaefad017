import pytest

from tests.factories.time_tracking import MONDAY


@pytest.fixture
def entry_body(project):
    return {"projectId": str(project.id), "date": MONDAY, "minutes": 60, "kind": "business"}


@pytest.fixture
def submit_week():
    def _submit_week(client, week_start=MONDAY, **fields):
        return client.post("/timesheets/submit", json={"weekStart": week_start, **fields})

    return _submit_week


@pytest.fixture
def list_week_states():
    """Returns the states of the client's entries in the week of `MONDAY`, newest first."""
    return lambda client: [
        entry["state"] for entry in client.get(f"/weeks/{MONDAY}").json()["entries"]
    ]
