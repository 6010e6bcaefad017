from uuid import uuid4

import pytest


@pytest.fixture
def body(branch):
    return {"name": "Harbor", "branchId": str(branch.id), "type": "internal"}


def get_field_errors(response):
    return [(error["field"], error["code"]) for error in response.json()["fields"]]


def test_create_returns_an_active_project_with_its_budget(manager_client, body):
    project = manager_client.post("/projects", json=body | {"budget": "1000"}).json()

    assert (project["status"], project["budget"]) == ("active", "1000.00")


def test_customer_project_can_name_its_customer_later(manager_client, body):
    assert manager_client.post("/projects", json=body | {"type": "customer"}).status_code == 201


def test_internal_project_refuses_a_customer(manager_client, body, create_customer):
    response = manager_client.post(
        "/projects", json=body | {"customerId": str(create_customer().id)}
    )

    assert get_field_errors(response) == [("customerId", "internal_with_customer")]


def test_create_refuses_a_customer_of_another_organization(
    manager_client, body, create_customer, create_organization
):
    customer = create_customer(organization=create_organization())

    response = manager_client.post(
        "/projects", json=body | {"type": "customer", "customerId": str(customer.id)}
    )

    assert get_field_errors(response) == [("customerId", "not_found")]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("budget", "0"), ("budget", "1.005"), ("budgetMinutes", 0), ("type", "x")],
)
def test_create_names_the_invalid_field(manager_client, body, field, value):
    response = manager_client.post("/projects", json=body | {field: value})

    assert [error["field"] for error in response.json()["fields"]] == [field]


def test_create_refuses_an_unknown_attribute(manager_client, body):
    attribute_id = str(uuid4())

    response = manager_client.post("/projects", json=body | {"attributes": {attribute_id: "x"}})

    assert get_field_errors(response) == [(f"attributes.{attribute_id}", "not_found")]


def test_create_refuses_a_branch_of_others(manager_client, body, create_branch):
    response = manager_client.post("/projects", json=body | {"branchId": str(create_branch().id)})

    assert response.json()["code"] == "branch_denied"


def test_member_cannot_create_a_project(member_client, body):
    assert member_client.post("/projects", json=body).status_code == 403


def test_concurrent_repeats_of_a_create_store_one_project(manager_client, body, run_concurrently):
    def post_project():
        return manager_client.post("/projects", json=repeated_body).status_code

    repeated_body = body | {"id": str(uuid4())}

    assert run_concurrently(post_project, post_project) == [201, 201]
    assert len(manager_client.get("/projects").json()["items"]) == 1


def test_create_with_the_id_of_a_hidden_project_conflicts(
    manager_client, body, create_project, create_branch
):
    project = create_project(branch=create_branch())

    assert manager_client.post("/projects", json=body | {"id": str(project.id)}).status_code == 409


def test_update_replaces_the_fields(manager_client, body, create_project):
    project = create_project(budget="500")

    updated = manager_client.put(f"/projects/{project.id}", json=body | {"name": "Pier"}).json()

    assert (updated["name"], updated["budget"]) == ("Pier", None)


def test_update_refuses_a_project_of_another_branch(
    manager_client, body, create_project, create_branch
):
    project = create_project(branch=create_branch())

    assert manager_client.put(f"/projects/{project.id}", json=body).status_code == 403


def test_changing_a_budget_that_includes_time_needs_report_view(
    create_client, body, create_project
):
    client = create_client(grants={"project": ["view", "update"]})
    project = create_project(budget="500", budget_includes_time=True)

    response = client.put(
        f"/projects/{project.id}", json=body | {"budget": "400", "budgetIncludesTime": True}
    )

    assert response.status_code == 403


def test_renaming_a_project_whose_budget_includes_time_needs_no_report_view(
    create_client, body, create_project
):
    client = create_client(grants={"project": ["view", "update"]})
    project = create_project(budget="500", budget_includes_time=True)

    response = client.put(
        f"/projects/{project.id}",
        json=body | {"name": "Pier", "budget": "500", "budgetIncludesTime": True},
    )

    assert response.status_code == 200


def test_archive_sets_the_status(manager_client, project):
    assert manager_client.post(f"/projects/{project.id}/archive").json()["status"] == "archived"


def test_restore_sets_the_status(manager_client, create_project):
    project = create_project(status="archived")

    assert manager_client.post(f"/projects/{project.id}/restore").json()["status"] == "active"


def test_delete_removes_an_empty_project(manager_client, project):
    manager_client.delete(f"/projects/{project.id}")

    assert manager_client.get(f"/projects/{project.id}").status_code == 404


def test_repeated_delete_succeeds(manager_client, project):
    manager_client.delete(f"/projects/{project.id}")

    assert manager_client.delete(f"/projects/{project.id}").status_code == 204


def test_delete_removes_the_projects_tasks(manager_client, project, create_task):
    create_task()

    manager_client.delete(f"/projects/{project.id}")

    assert manager_client.get("/tasks").json()["items"] == []


def test_delete_refuses_a_project_with_an_expense(manager_client, project, create_expense):
    create_expense()

    assert manager_client.delete(f"/projects/{project.id}").json()["code"] == "project_in_use"


def test_delete_refuses_a_project_with_a_time_entry(manager_client, project, create_time_entry):
    create_time_entry(manager_client.user)

    assert manager_client.delete(f"/projects/{project.id}").json()["code"] == "project_in_use"
