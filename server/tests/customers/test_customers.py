from uuid import uuid4


def test_list_orders_customers_by_name_ignoring_case(manager_client, create_customer):
    create_customer("beta")
    create_customer("Alpha")
    create_customer("Gamma")

    items = manager_client.get("/customers").json()["items"]

    assert [item["name"] for item in items] == ["Alpha", "beta", "Gamma"]


def test_list_omits_customers_of_other_organizations(
    manager_client, create_customer, create_organization
):
    create_customer(organization=create_organization())

    assert manager_client.get("/customers").json()["items"] == []


def test_member_cannot_list_customers(member_client):
    assert member_client.get("/customers").status_code == 403


def test_create_stores_email_in_lower_case(manager_client):
    response = manager_client.post("/customers", json={"name": "Alder", "email": "Jo@Example.com"})

    assert response.json()["email"] == "jo@example.com"


def test_repeated_create_returns_the_first_customer(manager_client):
    customer_id = str(uuid4())
    manager_client.post("/customers", json={"id": customer_id, "name": "First"})

    response = manager_client.post("/customers", json={"id": customer_id, "name": "Second"})

    assert response.json()["name"] == "First"


def test_name_is_unique_regardless_of_case_and_spacing(manager_client, create_customer):
    create_customer("Alder Health")

    response = manager_client.post("/customers", json={"name": "alder  HEALTH"})

    assert response.json()["fields"][0]["code"] == "name_taken"


def test_update_renames_the_customer_on_its_projects(
    manager_client, create_customer, create_project
):
    customer = create_customer("Old name")
    project = create_project(customer=customer)

    manager_client.put(f"/customers/{customer.id}", json={"name": "New name"})

    assert manager_client.get(f"/projects/{project.id}").json()["customerName"] == "New name"


def test_delete_removes_a_customer_without_projects(manager_client, create_customer):
    manager_client.delete(f"/customers/{create_customer().id}")

    assert manager_client.get("/customers").json()["items"] == []


def test_delete_refuses_a_customer_with_projects(manager_client, create_customer, create_project):
    customer = create_customer()
    create_project(customer=customer)

    response = manager_client.delete(f"/customers/{customer.id}")

    assert (response.status_code, response.json()["code"]) == (409, "customer_in_use")
