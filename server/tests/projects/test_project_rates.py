from decimal import Decimal

import pytest


def get_rates(client, project):
    items = client.get(f"/projects/{project.id}/rates").json()["items"]
    return {item["userName"]: (item["defaultHourlyRate"], item["hourlyRate"]) for item in items}


@pytest.fixture
def rate_url(project, create_user):
    user = create_user(display_name="Priya", hourly_rate=Decimal("90"))
    return f"/projects/{project.id}/rates/{user.id}"


def test_set_rate_overrides_the_default(manager_client, project, rate_url):
    manager_client.put(rate_url, json={"hourlyRate": "95"})

    assert get_rates(manager_client, project)["Priya"] == ("90.00", "95.00")


def test_set_rate_replaces_an_earlier_override(manager_client, project, rate_url):
    manager_client.put(rate_url, json={"hourlyRate": "95"})

    manager_client.put(rate_url, json={"hourlyRate": "0"})

    assert get_rates(manager_client, project)["Priya"] == ("90.00", "0.00")


def test_delete_rate_returns_to_the_default(manager_client, project, rate_url):
    manager_client.put(rate_url, json={"hourlyRate": "95"})

    manager_client.delete(rate_url)

    assert get_rates(manager_client, project)["Priya"] == ("90.00", None)


def test_list_omits_people_of_other_branches(manager_client, project, create_user, create_branch):
    create_user(display_name="Leo", branches=[create_branch()])

    assert "Leo" not in get_rates(manager_client, project)


def test_list_needs_report_view(member_client, project):
    assert member_client.get(f"/projects/{project.id}/rates").status_code == 403


@pytest.mark.parametrize("grants", [{"project": ["view", "update"]}, {"report": ["view"]}])
def test_set_rate_needs_project_update_and_report_view(create_client, rate_url, grants):
    response = create_client(grants=grants).put(rate_url, json={"hourlyRate": "95"})

    assert response.status_code == 403


def test_set_rate_refuses_a_user_of_another_organization(
    manager_client, project, create_user, create_organization
):
    user = create_user(organization=create_organization())

    response = manager_client.put(
        f"/projects/{project.id}/rates/{user.id}", json={"hourlyRate": "95"}
    )

    assert response.status_code == 404
