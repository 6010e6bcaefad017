import pytest


@pytest.fixture
def create_attribute(admin_client):
    def post_attribute(attribute_type, **overrides):
        values = {
            "entity": "project",
            "name": "Field",
            "type": attribute_type,
            "choices": ["North"],
        }
        return admin_client.post("/custom-attributes", json=values | overrides).json()["id"]

    return post_attribute


@pytest.fixture
def save_values(admin_client, project):
    def put_project(attributes):
        values = {"name": project.name, "branchId": str(project.branch_id), "type": "internal"}
        return admin_client.put(f"/projects/{project.id}", json=values | {"attributes": attributes})

    return put_project


@pytest.mark.parametrize(
    ("attribute_type", "value", "expected"),
    [
        ("text", " PO 12 ", "PO 12"),
        ("number", "0100.50", "100.5"),
        ("number", "100", "100"),
        ("date", "2026-02-28", "2026-02-28"),
        ("choice", "north", "North"),
    ],
)
def test_value_is_stored_in_one_form(
    create_attribute, save_values, attribute_type, value, expected
):
    attribute_id = create_attribute(attribute_type)

    assert save_values({attribute_id: value}).json()["attributes"] == {attribute_id: expected}


@pytest.mark.parametrize(
    ("attribute_type", "value"),
    [("number", "NaN"), ("number", "1e9"), ("date", "2026-02-30"), ("choice", "South")],
)
def test_invalid_value_names_its_attribute(create_attribute, save_values, attribute_type, value):
    attribute_id = create_attribute(attribute_type)

    response = save_values({attribute_id: value})

    assert response.json()["fields"][0]["field"] == f"attributes.{attribute_id}"


def test_attribute_of_another_entity_is_refused(create_attribute, save_values):
    assert save_values({create_attribute("text", entity="task"): "x"}).status_code == 422


def test_removed_attribute_keeps_its_stored_value(admin_client, create_attribute, save_values):
    attribute_id = create_attribute("text")
    save_values({attribute_id: "PO 12"})

    admin_client.delete(f"/custom-attributes/{attribute_id}")

    assert save_values({}).json()["attributes"] == {attribute_id: "PO 12"}


def test_removed_choice_stays_valid_where_it_is_stored(admin_client, create_attribute, save_values):
    attribute_id = create_attribute("choice")
    save_values({attribute_id: "North"})

    admin_client.put(
        f"/custom-attributes/{attribute_id}", json={"name": "Area", "choices": ["East"]}
    )

    assert save_values({attribute_id: "North"}).json()["attributes"] == {attribute_id: "North"}


def test_choice_attribute_needs_choices(admin_client):
    values = {"entity": "task", "name": "Area", "type": "choice"}

    assert admin_client.post("/custom-attributes", json=values).json()["code"] == "choices_required"


@pytest.mark.parametrize(("text", "expected_count"), [("po 1", 1), ("PO 2", 0), ("%", 0)])
def test_text_filter_matches_a_substring(
    admin_client, create_attribute, save_values, text, expected_count
):
    attribute_id = create_attribute("text")
    save_values({attribute_id: "PO 12"})

    page = admin_client.get("/projects", params={"attribute": f"{attribute_id}:{text}"}).json()

    assert len(page["items"]) == expected_count
