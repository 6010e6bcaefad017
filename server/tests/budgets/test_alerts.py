from decimal import Decimal

import pytest

from hourlay.budgets.alerts import send_budget_alerts

WARNING_SUBJECT = "Harbor has used 90% of its budget"
EXHAUSTED_SUBJECT = "Harbor has used all of its budget"


@pytest.fixture
def project(create_project):
    return create_project(budget="1000")


@pytest.fixture
def approver(create_user):
    return create_user("manager")


@pytest.fixture
def submit_expense(member_client, create_expense):
    def _submit_expense(amount):
        return member_client.post(f"/expenses/{create_expense(amount=amount).id}/submit").json()

    return _submit_expense


@pytest.fixture
def read_subjects(read_outbox):
    return lambda user: [email.subject for email in read_outbox() if email.recipient == user.email]


@pytest.fixture
def run_job(session, organization):
    def _run_job():
        send_budget_alerts(session, organization)
        session.commit()

    return _run_job


def test_submit_that_reaches_90_percent_returns_the_warning(create_expense, submit_expense):
    create_expense(amount="850.00", state="approved")

    warnings = submit_expense("60.00")["budgetWarnings"]

    assert [(usage["status"], usage["money"]["usedPercent"]) for usage in warnings] == [
        ("warning", 91)
    ]


def test_no_email_below_90_percent(approver, submit_expense, read_subjects):
    submit_expense("899.99")

    assert read_subjects(approver) == []


def test_each_threshold_is_emailed_once(approver, submit_expense, read_subjects):
    for amount in ("900.00", "10.00", "90.00", "10.00"):
        submit_expense(amount)

    assert read_subjects(approver) == [WARNING_SUBJECT, EXHAUSTED_SUBJECT]


def test_passing_both_thresholds_at_once_sends_one_email(approver, submit_expense, read_subjects):
    submit_expense("1200.00")

    assert read_subjects(approver) == [EXHAUSTED_SUBJECT]


def test_changed_budget_alerts_again(approver, project, save, submit_expense, read_subjects):
    submit_expense("900.00")
    project.budget = Decimal("2000")
    save(project)

    submit_expense("900.00")

    assert read_subjects(approver) == [WARNING_SUBJECT, WARNING_SUBJECT]


def test_lowering_the_budget_alerts(manager_client, project, create_expense, read_subjects):
    create_expense(amount="450.00", state="approved")
    body = {"name": "Harbor", "branchId": str(project.branch_id), "type": "internal"}

    manager_client.put(f"/projects/{project.id}", json=body | {"budget": "500"})

    assert read_subjects(manager_client.user) == [WARNING_SUBJECT]


def test_only_approvers_of_the_branch_are_emailed(
    approver, create_user, create_branch, submit_expense, read_outbox
):
    create_user("manager", branches=[create_branch()])
    create_user("manager", active=False)
    create_user("viewer")

    submit_expense("900.00")

    assert [email.recipient for email in read_outbox()] == [approver.email]


def test_job_alerts_for_entries_that_no_request_submitted(
    approver, create_expense, run_job, read_subjects
):
    create_expense(amount="950.00", state="approved", imported=True)

    run_job()

    assert read_subjects(approver) == [WARNING_SUBJECT]


def test_job_repeats_no_alert(approver, submit_expense, run_job, read_subjects):
    submit_expense("900.00")

    run_job()

    assert read_subjects(approver) == [WARNING_SUBJECT]


def test_hours_budget_has_its_own_alert(
    approver, create_project, create_timesheet, run_job, read_subjects
):
    project = create_project("Clinic", budget_minutes=600)
    create_timesheet(approver, project=project, minutes=540)

    run_job()

    assert read_subjects(approver) == ["Clinic has used 90% of its hours budget"]


@pytest.mark.parametrize(
    ("grants", "expected_has_amount"),
    [({"time": ["approve"]}, False), ({"time": ["approve"], "report": ["view"]}, True)],
)
def test_email_shows_time_amounts_only_with_report_view(
    create_user, create_project, create_timesheet, run_job, read_outbox, grants, expected_has_amount
):
    project = create_project("Clinic", budget="1000", budget_includes_time=True)
    create_timesheet(
        create_user(grants=grants), project=project, billable=True, billable_amount=Decimal("935")
    )

    run_job()

    assert ("$935.00" in read_outbox()[0].text_body) is expected_has_amount
