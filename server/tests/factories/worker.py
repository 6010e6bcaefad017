import datetime as dt

import pytest
import time_machine


def travel_to(instant):
    return time_machine.travel(dt.datetime.fromisoformat(instant))


@pytest.fixture
def run_organization_job(app, organization):
    """Runs a scheduled job for `organization` at an ISO 8601 instant, and commits."""

    def _run_organization_job(job, instant):
        with travel_to(instant), app.state.session_factory.begin() as session:
            job(session, organization)

    return _run_organization_job
