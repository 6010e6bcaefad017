def get_warnings(client):
    return client.get("/approvals/warnings").json()


def test_budgets_cover_projects_with_a_waiting_item(manager_client, create_project, create_expense):
    waiting_project = create_project("Waiting", budget="50")
    create_expense(project=waiting_project, state="submitted")
    create_expense(project=create_project("Decided", budget="50"), state="approved")
    create_expense(project=create_project("Within budget", budget="500"), state="submitted")

    budgets = get_warnings(manager_client)["budgets"]

    assert [usage["projectName"] for usage in budgets] == ["Waiting"]


def test_budgets_cover_the_projects_of_a_waiting_timesheet(
    manager_client, member_client, create_project, create_timesheet
):
    create_timesheet(member_client.user, project=create_project(budget_minutes=30), minutes=60)

    assert get_warnings(manager_client)["budgets"][0]["status"] == "exceeded"


def test_items_of_the_only_approver_are_undecidable(admin_client, create_expense, create_timesheet):
    create_expense(user=admin_client.user, state="submitted")
    create_timesheet(admin_client.user)

    assert get_warnings(admin_client)["undecidableCount"] == 2


def test_second_approver_makes_them_decidable(
    admin_client, create_user, create_expense, create_timesheet
):
    create_expense(user=admin_client.user, state="submitted")
    create_timesheet(admin_client.user)
    create_user("manager")

    assert get_warnings(admin_client)["undecidableCount"] == 0


def test_approver_of_another_branch_does_not(
    admin_client, create_user, create_branch, create_expense, create_timesheet
):
    create_expense(user=admin_client.user, state="submitted")
    create_timesheet(admin_client.user)
    create_user("manager", branches=[create_branch()])

    assert get_warnings(admin_client)["undecidableCount"] == 2
