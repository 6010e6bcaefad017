def list_branch_names(client):
    return [branch["name"] for branch in client.get("/branches").json()["items"]]


def test_administrator_sees_every_branch(admin_client):
    admin_client.post("/branches", json={"name": "Airport", "kind": "store"})

    assert list_branch_names(admin_client) == ["Airport", "Main"]


def test_manager_sees_only_their_branches(manager_client, create_branch):
    create_branch("Airport")

    assert list_branch_names(manager_client) == ["Main"]


def test_branch_with_projects_cannot_be_deleted(admin_client, project, create_branch):
    create_branch()

    assert admin_client.delete(f"/branches/{project.branch_id}").json()["code"] == "branch_in_use"


def test_last_branch_cannot_be_deleted(admin_client, branch):
    assert admin_client.delete(f"/branches/{branch.id}").json()["code"] == "last_branch"


def test_deleted_branch_leaves_its_users(admin_client, create_branch, create_user):
    branch = create_branch()
    user = create_user(branches=[branch])

    admin_client.delete(f"/branches/{branch.id}")

    assert admin_client.get(f"/users/{user.id}").json()["branchIds"] == []
