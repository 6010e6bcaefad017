import pytest

from hourlay.projects.models import ProjectStatus
from hourlay.reports.progress_schedules import send_scheduled_updates
from tests.factories.worker import travel_to

# The week of Monday 2026-03-09. The schedule sends on Tuesdays at 09:00.
MONDAY_NOON = "2026-03-09T12:00Z"
TUESDAY_MORNING = "2026-03-10T09:05Z"


@pytest.fixture
def save_schedule(manager_client, customer_project, sign_in):
    def _save_schedule(at=MONDAY_NOON, project=customer_project, **overrides):
        body = {"enabled": True, "weekday": 2, "message": "This week"} | overrides
        with travel_to(at):
            client = sign_in(manager_client.user)
            return client.put(f"/projects/{project.id}/progress-schedule", json=body)

    return _save_schedule


@pytest.fixture
def run_job(run_organization_job):
    return lambda at=TUESDAY_MORNING: run_organization_job(send_scheduled_updates, at)


def test_schedule_is_off_by_default(manager_client, customer_project):
    response = manager_client.get(f"/projects/{customer_project.id}/progress-schedule")

    assert (response.json()["enabled"], response.json()["nextDate"]) == (False, None)


def test_update_covers_the_last_complete_week(
    save_schedule, run_job, manager_client, customer_project
):
    save_schedule()

    run_job()

    [delivery] = manager_client.get(f"/projects/{customer_project.id}/deliveries").json()["items"]
    assert (delivery["startDate"], delivery["endDate"]) == ("2026-03-02", "2026-03-08")


@pytest.mark.parametrize(
    ("run_instants", "expected_count"),
    [
        pytest.param(["2026-03-10T08:55Z"], 0, id="before the send time"),
        pytest.param([TUESDAY_MORNING] * 2 + ["2026-03-15T23:00Z"], 1, id="repeated runs"),
        pytest.param(["2026-03-13T17:00Z"], 1, id="worker down until Friday"),
        pytest.param([TUESDAY_MORNING, "2026-03-17T09:05Z"], 2, id="two weeks"),
    ],
)
def test_one_update_is_sent_per_week(
    save_schedule, run_job, read_outbox, run_instants, expected_count
):
    save_schedule()

    for instant in run_instants:
        run_job(instant)

    assert len(read_outbox()) == expected_count


def test_changed_week_start_sends_no_second_update(
    save_schedule, run_job, organization, save, read_outbox
):
    save_schedule()
    run_job()
    organization.week_start_day = 0
    save(organization)

    run_job("2026-03-11T09:05Z")

    assert len(read_outbox()) == 1


def test_two_workers_send_one_update(
    save_schedule, app, organization, run_concurrently, read_outbox
):
    def run_job():
        with app.state.session_factory.begin() as session:
            send_scheduled_updates(session, organization)

    save_schedule()

    with travel_to(TUESDAY_MORNING):
        run_concurrently(run_job, run_job)

    assert len(read_outbox()) == 1


def test_moving_the_weekday_sends_no_second_update(save_schedule, run_job, read_outbox):
    save_schedule()
    run_job()
    save_schedule(at="2026-03-11T12:00Z", weekday=5)

    run_job("2026-03-13T09:05Z")

    assert len(read_outbox()) == 1


def test_schedule_enabled_after_its_weekday_starts_next_week(save_schedule):
    assert save_schedule(at="2026-03-11T12:00Z").json()["nextDate"] == "2026-03-17"


def test_send_time_is_local(save_schedule, run_job, organization, save, read_outbox):
    organization.time_zone = "America/Los_Angeles"
    save(organization)
    save_schedule()

    run_job()

    assert read_outbox() == []


def test_disabled_schedule_sends_nothing(save_schedule, run_job, read_outbox):
    save_schedule(enabled=False)

    run_job()

    assert read_outbox() == []


@pytest.mark.parametrize("change", [{"active": False}, {"branch_ids": []}])
def test_sender_who_lost_access_sends_nothing(
    save_schedule, run_job, manager_client, save, read_outbox, change
):
    save_schedule()
    for column, value in change.items():
        setattr(manager_client.user, column, value)
    save(manager_client.user)

    run_job()

    assert read_outbox() == []


def test_archived_project_sends_nothing(
    save_schedule, run_job, customer_project, save, read_outbox
):
    save_schedule()
    customer_project.status = ProjectStatus.ARCHIVED
    save(customer_project)

    run_job()

    assert read_outbox() == []


def test_enabling_needs_a_customer_address(save_schedule, create_project, create_customer):
    response = save_schedule(project=create_project(customer=create_customer()))

    assert response.json()["code"] == "customer_email_missing"
