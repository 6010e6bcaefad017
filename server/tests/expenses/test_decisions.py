from uuid import uuid4

import pytest

from hourlay.clock import get_current_instant


@pytest.fixture
def submitted_expense(create_expense):
    return create_expense(state="submitted")


def approve_expense(client, expense, version=1):
    return client.post(f"/expenses/{expense.id}/approve", json={"version": version})


def deny_expense(client, expense, reason, version=1):
    return client.post(f"/expenses/{expense.id}/deny", json={"version": version, "reason": reason})


def reopen_expense(client, expense):
    return client.post(f"/expenses/{expense.id}/reopen", json={"reason": "Wrong project"})


def test_approver_approves(manager_client, submitted_expense):
    assert approve_expense(manager_client, submitted_expense).json()["state"] == "approved"


def test_member_cannot_approve(create_client, submitted_expense):
    assert approve_expense(create_client("member"), submitted_expense).status_code == 403


def test_owner_cannot_approve_own_expense(manager_client, create_expense):
    expense = create_expense(user=manager_client.user, state="submitted")

    assert approve_expense(manager_client, expense).json()["code"] == "own_item"


def test_approver_of_another_branch_is_forbidden(create_client, create_branch, submitted_expense):
    client = create_client("manager", branches=[create_branch()])

    assert approve_expense(client, submitted_expense).json()["code"] == "branch_denied"


def test_draft_cannot_be_approved(manager_client, create_expense):
    assert approve_expense(manager_client, create_expense()).status_code == 403


def test_stale_version_conflicts(manager_client, create_expense):
    expense = create_expense(state="submitted", version=3)

    assert approve_expense(manager_client, expense, version=2).status_code == 409


def test_repeated_decision_succeeds(manager_client, submitted_expense):
    approve_expense(manager_client, submitted_expense)

    assert approve_expense(manager_client, submitted_expense).status_code == 200


def test_expense_of_archived_project_can_be_decided(manager_client, create_project, create_expense):
    project = create_project(name="Finished", status="archived")

    response = approve_expense(manager_client, create_expense(project=project, state="submitted"))

    assert response.json()["state"] == "approved"


@pytest.mark.parametrize("reason", ["", "   ", "No", "x" * 501])
def test_denial_requires_reason_of_3_to_500_characters(manager_client, submitted_expense, reason):
    assert deny_expense(manager_client, submitted_expense, reason).status_code == 422


def test_denial_stores_reason(manager_client, submitted_expense):
    denied = deny_expense(manager_client, submitted_expense, "No receipt").json()

    assert (denied["state"], denied["reason"]) == ("denied", "No receipt")


def test_history_names_who_acted_and_why(member_client, manager_client, create_expense):
    expense = create_expense()
    member_client.post(f"/expenses/{expense.id}/submit")
    deny_expense(manager_client, expense, "No receipt", version=2)

    history = member_client.get(f"/expenses/{expense.id}").json()["history"]

    assert [(entry["action"], entry["actorName"], entry["reason"]) for entry in history] == [
        ("submitted", "Test member", None),
        ("denied", "Test manager", "No receipt"),
    ]


def test_administrator_reopens_approved_expense(admin_client, create_expense):
    reopened = reopen_expense(admin_client, create_expense(state="approved")).json()

    assert (reopened["state"], reopened["reason"]) == ("draft", "Wrong project")


def test_manager_cannot_reopen(manager_client, create_expense):
    assert reopen_expense(manager_client, create_expense(state="approved")).status_code == 403


def test_paid_expense_cannot_be_reopened(admin_client, create_expense):
    expense = create_expense(state="approved", reimbursement_id=uuid4())

    assert reopen_expense(admin_client, expense).json()["code"] == "already_paid"


def test_invoiced_expense_cannot_be_reopened(admin_client, create_expense):
    expense = create_expense(state="approved", invoiced_at=get_current_instant())

    assert reopen_expense(admin_client, expense).json()["code"] == "already_invoiced"
