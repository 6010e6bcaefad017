from uuid import uuid4

VIEW_EXPENSES = [{"entity": "expense", "actions": ["view"]}]


def test_custom_role_stores_its_permissions(admin_client):
    response = admin_client.post("/roles", json={"name": "Auditor", "permissions": VIEW_EXPENSES})

    assert response.json()["permissions"] == VIEW_EXPENSES


def test_repeated_create_changes_nothing(admin_client):
    role = {"id": str(uuid4()), "name": "Auditor", "permissions": []}
    admin_client.post("/roles", json=role)

    assert admin_client.post("/roles", json=role | {"name": "Other"}).json()["name"] == "Auditor"


def test_approve_is_grantable_only_on_time_and_expense(admin_client):
    permissions = [{"entity": "project", "actions": ["approve"]}]

    response = admin_client.post("/roles", json={"name": "Auditor", "permissions": permissions})

    assert response.json()["fields"][0]["code"] == "not_grantable"


def test_role_name_is_unique(admin_client):
    response = admin_client.post("/roles", json={"name": "administrator", "permissions": []})

    assert response.json()["code"] == "name_taken"


def test_role_edit_applies_to_the_next_request(admin_client, create_client):
    client = create_client(grants={})

    admin_client.put(
        f"/roles/{client.user.role_id}", json={"name": "Auditor", "permissions": VIEW_EXPENSES}
    )

    assert client.get("/me").json()["permissions"] == VIEW_EXPENSES


def test_predefined_role_is_read_only(admin_client, get_role):
    response = admin_client.put(
        f"/roles/{get_role('member').id}", json={"name": "Member", "permissions": []}
    )

    assert response.json()["code"] == "predefined_role"


def test_role_with_users_cannot_be_deleted(admin_client, create_user):
    response = admin_client.delete(f"/roles/{create_user(grants={}).role_id}")

    assert response.json()["code"] == "role_in_use"


def test_deleted_role_leaves_its_access_lists(admin_client, create_role):
    role = create_role({})
    admin_client.post(
        "/access-lists", json={"name": "List", "roleIds": [str(role.id)], "permissions": []}
    )

    admin_client.delete(f"/roles/{role.id}")

    assert admin_client.get("/access-lists").json()["items"][0]["roleIds"] == []
