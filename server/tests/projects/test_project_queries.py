import pytest

from hourlay.custom_attributes.models import AttributeEntity, AttributeType, CustomAttribute


def list_names(client, **params):
    return [item["name"] for item in client.get("/projects", params=params).json()["items"]]


def test_new_organization_has_no_projects(admin_client):
    assert admin_client.get("/projects").json() == {"items": [], "nextCursor": None}


def test_list_is_limited_to_the_callers_branches(member_client, create_project, create_branch):
    create_project("Own branch")
    create_project("Other branch", branch=create_branch())

    assert list_names(member_client) == ["Own branch"]


def test_administrator_lists_every_branch(admin_client, create_project, create_branch):
    create_project("Other branch", branch=create_branch())

    assert list_names(admin_client) == ["Other branch"]


def test_list_filters_by_branch(admin_client, create_project, create_branch):
    north = create_branch()
    create_project("Main")
    create_project("North", branch=north)

    assert list_names(admin_client, branchId=str(north.id)) == ["North"]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({"type": "customer"}, ["Clinic"]),
        ({"type": "internal"}, ["Old site", "Studio"]),
        ({"status": "active"}, ["Clinic", "Studio"]),
        ({"status": "archived"}, ["Old site"]),
        ({"search": "STUD"}, ["Studio"]),
        ({"search": "alder"}, ["Clinic"]),
        ({"search": "%"}, []),
    ],
)
def test_list_returns_only_matching_projects(
    member_client, create_project, create_customer, params, expected_names
):
    create_project("Clinic", customer=create_customer("Alder Health"))
    create_project("Studio")
    create_project("Old site", status="archived")

    assert list_names(member_client, **params) == expected_names


def test_list_filters_by_custom_attribute(member_client, create_project, save, organization):
    phase = save(
        CustomAttribute(
            organization_id=organization.id,
            entity=AttributeEntity.PROJECT,
            name="Phase",
            name_key="phase",
            type=AttributeType.CHOICE,
            choices=["Design", "Build"],
        )
    )
    create_project("Clinic", attributes={str(phase.id): "Design"})
    create_project("Harbor", attributes={str(phase.id): "Build"})

    assert list_names(member_client, attribute=f"{phase.id}:Build") == ["Harbor"]


def test_next_page_continues_between_equal_names(member_client, create_project):
    projects = [create_project("Same") for _ in range(3)]
    cursor = member_client.get("/projects?limit=2").json()["nextCursor"]

    page = member_client.get("/projects", params={"limit": 2, "cursor": cursor}).json()

    assert [item["id"] for item in page["items"]] == [str(projects[2].id)]


def test_list_query_count_is_constant(
    member_client, create_project, create_customer, record_queries
):
    create_project(customer=create_customer())
    with record_queries() as short_list_statements:
        member_client.get("/projects")
    for _ in range(5):
        create_project(customer=create_customer())

    with record_queries() as long_list_statements:
        member_client.get("/projects")

    assert len(long_list_statements) == len(short_list_statements)


def test_project_of_another_branch_is_not_found(member_client, create_project, create_branch):
    project = create_project(branch=create_branch())

    assert member_client.get(f"/projects/{project.id}").status_code == 404
