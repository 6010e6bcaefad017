def list_status_names(client):
    return [status["name"] for status in client.get("/task-statuses").json()["items"]]


def test_new_status_comes_last(manager_client):
    manager_client.post("/task-statuses", json={"name": "Blocked"})

    assert list_status_names(manager_client) == ["To do", "In progress", "Done", "Blocked"]


def test_reorder_is_stored(manager_client, get_task_status):
    names = ["In progress", "To do", "Done"]
    status_ids = [str(get_task_status(name).id) for name in names]

    manager_client.post("/task-statuses/reorder", json={"statusIds": status_ids})

    assert list_status_names(manager_client) == names


def test_status_in_use_is_deactivated(manager_client, get_task_status, create_task):
    create_task()

    response = manager_client.delete(f"/task-statuses/{get_task_status('To do').id}")

    assert response.json() == {"deleted": False}


def test_last_closed_status_stays(manager_client, get_task_status):
    response = manager_client.delete(f"/task-statuses/{get_task_status('Done').id}")

    assert response.json()["code"] == "last_status"
