import pytest

from hourlay.access.resolver import list_approvers

VIEW_REPORTS = [{"entity": "report", "actions": ["view"]}]


def create_access_list(admin_client, name="Finance", permissions=VIEW_REPORTS, **members):
    member_ids = {field: [str(member_id)] for field, member_id in members.items()}
    values = {"name": name, "permissions": permissions, **member_ids}
    return admin_client.post("/access-lists", json=values).json()


@pytest.mark.parametrize("field", ["userIds", "roleIds", "branchIds"])
def test_list_grants_permissions_to_its_members(admin_client, create_client, branch, field):
    client = create_client(grants={})
    ids = {"userIds": client.user.id, "roleIds": client.user.role_id, "branchIds": branch.id}

    create_access_list(admin_client, **{field: ids[field]})

    assert client.get("/me").json()["permissions"] == VIEW_REPORTS


def test_list_grants_nothing_to_others(admin_client, create_client, create_branch):
    create_access_list(admin_client, branchIds=create_branch().id)

    assert create_client(grants={}).get("/me").json()["permissions"] == []


def test_role_and_lists_combine(admin_client, create_client):
    client = create_client(grants={"expense": ["view"]})
    for action in ["add", "approve"]:
        permissions = [{"entity": "expense", "actions": [action]}]
        create_access_list(admin_client, action, permissions, userIds=client.user.id)

    assert client.get("/me").json()["permissions"] == [
        {"entity": "expense", "actions": ["view", "add", "approve"]}
    ]


def test_deleting_a_list_withdraws_its_permissions(admin_client, create_client):
    client = create_client(grants={})
    access_list = create_access_list(admin_client, userIds=client.user.id)

    admin_client.delete(f"/access-lists/{access_list['id']}")

    assert client.get("/me").json()["permissions"] == []


def test_user_detail_names_each_source(admin_client, create_user):
    user = create_user()
    create_access_list(admin_client, userIds=user.id)

    sources = admin_client.get(f"/users/{user.id}").json()["permissionSources"]

    assert [(source["name"], source["isRole"]) for source in sources] == [
        ("Member", True),
        ("Finance", False),
    ]


def test_approvers_come_from_roles_and_lists(admin_client, create_user, session, organization):
    listed_user, _ = create_user(), create_user()
    permissions = [{"entity": "time", "actions": ["approve"]}]
    create_access_list(admin_client, permissions=permissions, userIds=listed_user.id)

    approvers = list_approvers(session, organization.id)

    assert {approver.user_id for approver in approvers} == {admin_client.user.id, listed_user.id}
