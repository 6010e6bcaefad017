"""Whatever the forms can store, an export followed by an import changes nothing."""

import datetime as dt

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from hourlay.lookups.references import find_lookup

ENTITIES = ("expense", "time", "project", "task", "customer", "fxRate")
ATTRIBUTES = {"Location": "text", "Weight": "number", "Delivered": "date"}

awkward_texts = st.sampled_from(
    [
        "Café Müller",
        "Cafe\u0301",
        "=1+1",
        "Total",
        "N/A",
        "1,234",
        'a,"b"\r\nc',
        "東京出張",
        "03/04/26",
    ]
)
texts = awkward_texts | st.text(st.characters(codec="utf-8"), max_size=20)
names = texts.filter(lambda text: any(character.isalnum() for character in text))
dates = st.dates(dt.date(1970, 1, 1), dt.date(2099, 12, 31)).map(str)


def build_decimals(minimum, maximum, places):
    return st.decimals(minimum, maximum, places=places).map("{:f}".format)


samples = st.fixed_dictionaries(
    {
        "name": names,
        "note": texts,
        "date": dates,
        "amount": build_decimals("0.01", "99999999", 2),
        "currency": st.sampled_from(["USD", "EUR", "JPY"]),
        "rate": build_decimals("0.001", "999", 3),
        "distance": st.none() | build_decimals("1", "9999", 2),
        "minutes": st.integers(1, 700),
        "kind": st.sampled_from(["business", "personal"]),
        "billable": st.booleans(),
        "is_submitted": st.booleans(),
        "attributes": st.tuples(texts, build_decimals("-9999", "9999", 3), dates),
    }
)


@pytest.fixture
def create_filled_client(
    session, create_organization, create_branch, create_client, define_attribute
):
    """Stores each sample through the API in a new organization, and returns its Administrator."""

    def _create_filled_client(sample_list):
        organization = create_organization()
        branch = create_branch(organization=organization)
        client = create_client("administrator", organization=organization)
        type_id = str(find_lookup(session, organization.id, "expenseType", "Meals").id)
        attribute_ids = {
            entity: [
                str(define_attribute(entity, name, kind, organization=organization).id)
                for name, kind in ATTRIBUTES.items()
            ]
            for entity in ("expense", "time", "project", "task")
        }

        def post_record(url, entity=None, **body):
            if entity:
                body["attributes"] = dict(
                    zip(attribute_ids[entity], sample["attributes"], strict=True)
                )
            response = client.post(url, json=body)
            assert response.is_success, response.text
            return response.json().get("id")

        for index, sample in enumerate(sample_list):
            name, date = sample["name"], sample["date"]
            post_record("/fx-rates", base="EUR", quote="USD", rate=sample["rate"], date=date)
            project_id = post_record(
                "/projects",
                "project",
                name=name,
                branchId=str(branch.id),
                type="customer",
                customerId=post_record("/customers", name=f"{name}{' II' * index}"),
                budget=sample["amount"],
                budgetMinutes=sample["minutes"],
            )
            task_id = post_record("/tasks", "task", projectId=project_id, title=name, dueDate=date)
            entry = {"projectId": project_id, "date": date, "note": sample["note"]}
            entry["billable"] = sample["billable"]
            post_record(
                "/time-entries",
                "time",
                **entry,
                taskId=task_id,
                minutes=sample["minutes"],
                kind=sample["kind"],
            )
            price = (
                {"isMileage": True, "distance": sample["distance"], "distanceUnit": "mi"}
                if sample["distance"]
                else {"amount": sample["amount"], "currency": sample["currency"]}
            )
            expense_id = post_record(
                "/expenses",
                "expense",
                **entry,
                **price,
                typeId=type_id,
                merchantName=name,
                fxRate=sample["rate"],
            )
            if sample["is_submitted"]:
                post_record(f"/expenses/{expense_id}/submit")
        return client

    return _create_filled_client


@settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    # Each example creates an organization of its own, so sharing the fixtures is safe.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(sample_list=st.lists(samples, min_size=1, max_size=2))
def test_export_followed_by_import_changes_nothing(
    sample_list, create_filled_client, export_rows, run_import
):
    client = create_filled_client(sample_list)

    for entity in ENTITIES:
        rows = export_rows(entity, client=client)
        result = run_import(entity, rows, client=client)

        assert (entity, result["unchangedCount"], result["errors"]) == (entity, len(rows) - 1, [])
