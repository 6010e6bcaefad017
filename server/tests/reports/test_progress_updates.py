import datetime as dt

import pytest

from tests.factories.reports import REPORT_PERIOD


@pytest.fixture
def post_update(manager_client, customer_project):
    def _post_update(path="progress-updates", project=customer_project, **overrides):
        return manager_client.post(f"/projects/{project.id}/{path}", json=REPORT_PERIOD | overrides)

    return _post_update


@pytest.fixture
def create_finished_task(create_task, customer_project):
    def _create_finished_task(title, finished_at):
        return create_task(
            title,
            project=customer_project,
            status="Done",
            status_changed_at=dt.datetime.fromisoformat(finished_at),
        )

    return _create_finished_task


def test_update_has_the_message_hours_and_tasks(
    post_update,
    create_finished_task,
    create_task,
    create_approved_time,
    customer_project,
    read_outbox,
):
    create_finished_task("Survey", "2026-03-05T10:00Z")
    create_finished_task("Brief", "2026-02-05T10:00Z")
    create_task("Lighting", project=customer_project, due_date=dt.date(2026, 4, 2))
    create_approved_time(project=customer_project, minutes=90, amount="135.00", note="Internal")

    post_update(message="We are on track.")

    [email] = read_outbox()
    assert email.text_body.splitlines() == [
        "Harbor Office",
        "Progress update",
        "Mar 1\u2009–\u200931, 2026",
        "",
        "We are on track.",
        "",
        "Hours: 1h 30m",
        "Finished: 1",
        "Still open: 1",
        "",
        "2 of 3 tasks done overall",
        "",
        "Finished",
        "- Survey · Finished Mar 5",
        "",
        "Still open",
        "- Lighting · To do · Due Apr 2",
        "",
        "Questions? Reply to this email to reach Test manager.",
        "",
        "--",
        "Acme",
    ]


def test_submitted_hours_count_and_are_disclosed(
    post_update, create_approved_time, customer_project, read_outbox
):
    create_approved_time(project=customer_project, minutes=30, state="submitted")
    create_approved_time(project=customer_project, minutes=15, state="draft")

    post_update()

    [email] = read_outbox()
    assert "Hours: 30m" in email.text_body
    assert "still awaiting approval" in email.text_body


def test_finish_date_is_in_the_organization_time_zone(
    post_update, create_finished_task, organization, save, read_outbox
):
    organization.time_zone = "America/Los_Angeles"
    save(organization)
    create_finished_task("Survey", "2026-04-01T03:00Z")

    post_update()

    assert "Survey · Finished Mar 31" in read_outbox()[0].text_body


def test_long_task_list_is_shortened(post_update, create_task, customer_project, read_outbox):
    for index in range(14):
        create_task(f"Task {index}", project=customer_project)

    post_update()

    assert "- and 2 more" in read_outbox()[0].text_body


def test_preview_sends_nothing(post_update, read_outbox):
    post_update("progress-updates/preview")

    assert read_outbox() == []


def test_preview_is_the_email_that_is_sent(post_update, read_outbox):
    preview = post_update("progress-updates/preview", message="<b>x</b>").json()

    post_update(message="<b>x</b>")

    assert preview["html"] == read_outbox()[0].html_body


def test_preview_embeds_the_logo(post_update, admin_client, upload_file):
    logo_key = upload_file(admin_client)
    admin_client.put(
        "/branding", json={"font": "inter", "primaryColor": "#0F766E", "logoKey": logo_key}
    )

    assert 'src="data:image/png;base64,' in post_update("progress-updates/preview").json()["html"]


def test_internal_project_has_no_updates(post_update, project):
    assert post_update(project=project).json()["code"] == "not_customer_project"
