import os
import subprocess
import sys
from pathlib import Path

from hourlay.worker import run_for_each_organization

# A process of its own imports only what the worker imports, not every model as the API does.
RUN_SCHEDULE_ONCE = """
from dev.worker import create_dev_worker

worker = create_dev_worker()
for entry in worker.conf.beat_schedule.values():
    worker.tasks[entry["task"]].apply(throw=True)
"""


def test_every_scheduled_task_runs_in_the_worker_process(
    settings, send_outbox, create_email, read_outbox
):
    create_email()
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "DEV_DATA_DIRECTORY": str(settings.dev_data_directory),
    }

    result = subprocess.run(
        [sys.executable, "-c", RUN_SCHEDULE_ONCE],
        cwd=Path(__file__).parents[1],
        env=environment,
        capture_output=True,
        text=True,
    )

    assert (result.returncode, "job_failed" in result.stdout) == (0, False), result.stderr
    assert [email.state for email in read_outbox()] == ["sent"]


def test_failure_in_one_organization_spares_the_next(app, create_organization):
    failing_organization, next_organization = create_organization(), create_organization()
    visited_ids = []

    def visit_organization(session, organization):
        if organization.id == failing_organization.id:
            raise RuntimeError
        visited_ids.append(organization.id)

    run_for_each_organization(app.state.session_factory, visit_organization)

    assert next_organization.id in visited_ids
