def approve_items(client, *items):
    body = [{"kind": kind, "id": str(item.id), "version": version} for kind, item, version in items]
    return client.post("/approvals/approve", json={"items": body}).json()


def test_batch_approves_both_kinds(manager_client, member_client, create_expense, create_timesheet):
    expense = create_expense(state="submitted")
    timesheet = create_timesheet(member_client.user)

    approve_items(manager_client, ("expense", expense, 1), ("timesheet", timesheet, 1))

    assert member_client.get(f"/expenses/{expense.id}").json()["state"] == "approved"
    assert member_client.get(f"/timesheets/{timesheet.id}").json()["state"] == "approved"


def test_stale_item_does_not_hold_back_the_others(manager_client, create_expense):
    stale_expense = create_expense(state="submitted", version=3)
    current_expense = create_expense(state="submitted")

    result = approve_items(
        manager_client, ("expense", stale_expense, 1), ("expense", current_expense, 1)
    )

    assert result == {
        "approvedIds": [str(current_expense.id)],
        "refusals": [{"id": str(stale_expense.id), "code": "stale_version"}],
    }


def test_batch_refuses_the_callers_own_item(manager_client, create_expense):
    expense = create_expense(user=manager_client.user, state="submitted")

    assert (
        approve_items(manager_client, ("expense", expense, 1))["refusals"][0]["code"] == "own_item"
    )


def test_batch_refuses_an_item_of_another_branch(
    manager_client, create_expense, create_project, create_branch
):
    expense = create_expense(project=create_project(branch=create_branch()), state="submitted")

    result = approve_items(manager_client, ("expense", expense, 1))

    assert result["refusals"][0]["code"] == "branch_denied"


def test_batch_does_not_find_an_item_of_another_organization(
    create_client, create_organization, create_expense
):
    client = create_client("administrator", organization=create_organization())

    result = approve_items(client, ("expense", create_expense(state="submitted"), 1))

    assert result["refusals"][0]["code"] == "not_found"


def test_repeated_batch_reports_the_same_result(manager_client, create_expense):
    expense = create_expense(state="submitted")
    approve_items(manager_client, ("expense", expense, 1))

    assert approve_items(manager_client, ("expense", expense, 1))["approvedIds"] == [
        str(expense.id)
    ]


def test_racing_batches_approve_each_item_once(
    manager_client, admin_client, create_expense, run_concurrently
):
    items = [("expense", create_expense(state="submitted"), 1) for _ in range(5)]

    results = run_concurrently(
        lambda: approve_items(manager_client, *items),
        lambda: approve_items(admin_client, *reversed(items)),
    )

    assert sum(len(result["approvedIds"]) for result in results) == 5
