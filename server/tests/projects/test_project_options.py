def list_options(client):
    return client.get("/projects/options").json()["items"]


def test_options_need_no_permission_on_projects(create_client, project):
    client = create_client(grants={"expense": ["add"]})

    assert [option["name"] for option in list_options(client)] == ["Harbor"]


def test_options_hold_no_budget_or_customer(member_client, create_project, create_customer):
    create_project(budget="1000", customer=create_customer())

    assert {"budget", "customerName"}.isdisjoint(list_options(member_client)[0])


def test_options_omit_other_branches(member_client, create_project, create_branch):
    create_project(branch=create_branch())

    assert list_options(member_client) == []


def test_usage_counts_the_callers_own_entries(
    member_client, project, create_user, create_expense, create_time_entry
):
    create_expense()
    create_time_entry(member_client.user)
    create_time_entry(create_user())

    assert list_options(member_client)[0]["usageCount"] == 2
