from uuid import uuid4

import pytest


@pytest.fixture
def post_favorite(member_client, project, get_lookup):
    def _post_favorite(client=member_client, favorite_id=None, **preset_overrides):
        preset = {
            "projectId": str(project.id),
            "typeId": str(get_lookup("expenseType", "Travel").id),
            **preset_overrides,
        }
        body = {"id": favorite_id, "name": "Train", "expense": preset}
        return client.post("/favorites", json=body)

    return _post_favorite


def list_favorites(client):
    return client.get("/favorites").json()["items"]


def test_expense_favorite_keeps_its_values(member_client, post_favorite):
    post_favorite(amount="38.40", merchantName="City Rail")

    preset = list_favorites(member_client)[0]["expense"]

    assert (preset["amount"], preset["merchantName"]) == ("38.40", "City Rail")


def test_trip_is_saved_as_mileage_favorite(post_favorite):
    assert post_favorite(isMileage=True, distance="120").json()["kind"] == "mileage"


def test_time_favorite_keeps_its_values(member_client, project):
    preset = {"projectId": str(project.id), "minutes": 90, "kind": "business"}

    favorite = member_client.post("/favorites", json={"name": "Planning", "time": preset}).json()

    assert (favorite["kind"], favorite["time"]["minutes"]) == ("time", 90)


def test_task_must_belong_to_project(member_client, project):
    preset = {
        "projectId": str(project.id),
        "taskId": str(uuid4()),
        "minutes": 90,
        "kind": "business",
    }

    response = member_client.post("/favorites", json={"name": "Planning", "time": preset})

    assert response.json()["fields"][0]["field"] == "time.taskId"


def test_favorite_without_preset_is_invalid(member_client):
    assert member_client.post("/favorites", json={"name": "Empty"}).status_code == 422


def test_type_of_another_organization_is_invalid(post_favorite, get_lookup, create_organization):
    other_type = get_lookup("expenseType", "Meals", create_organization())

    assert post_favorite(typeId=str(other_type.id)).status_code == 422


def test_viewer_cannot_save_favorite(viewer_client, post_favorite):
    assert post_favorite(client=viewer_client).status_code == 403


def test_repeated_create_stores_one_favorite(member_client, post_favorite):
    favorite_id = str(uuid4())

    post_favorite(favorite_id=favorite_id)
    post_favorite(favorite_id=favorite_id)

    assert len(list_favorites(member_client)) == 1


def test_favorites_are_listed_for_their_owner_only(admin_client, post_favorite):
    post_favorite()

    assert list_favorites(admin_client) == []


def test_favorite_of_another_user_cannot_be_deleted(admin_client, post_favorite):
    assert admin_client.delete(f"/favorites/{post_favorite().json()['id']}").status_code == 404


def test_owner_renames_favorite(member_client, post_favorite):
    url = f"/favorites/{post_favorite().json()['id']}"

    assert member_client.put(url, json={"name": "Commute"}).json()["name"] == "Commute"


def test_deleted_favorite_is_not_listed(member_client, post_favorite):
    member_client.delete(f"/favorites/{post_favorite().json()['id']}")

    assert list_favorites(member_client) == []
