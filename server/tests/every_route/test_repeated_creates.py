"""Sends each call that takes a client-generated id several times at once."""

from dataclasses import replace
from functools import partial
from uuid import uuid4

from tests.every_route.calls import DATA_CALLS, get_allowed_client

REPEAT_COUNT = 4


def list_create_names(openapi):
    """Return the ids of the operations whose JSON body has an `id` field."""
    names = []
    for path in openapi["paths"].values():
        operation = path.get("post", {})
        body = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
        if reference := body.get("schema", {}).get("$ref"):
            schema = openapi["components"]["schemas"][reference.split("/")[-1]]
            if "id" in schema["properties"]:
                names.append(operation["operationId"])
    return names


def test_concurrent_repeats_all_return_one_record(app, sample, run_concurrently):
    result_counts = {}
    for name in list_create_names(app.openapi()):
        call = replace(DATA_CALLS[name], body=DATA_CALLS[name].body | {"id": str(uuid4())})
        send_call = partial(call.send_as, get_allowed_client(sample, call), sample.ids)

        responses = run_concurrently(*[send_call] * REPEAT_COUNT)

        record_ids = {response.json().get("id") for response in responses}
        result_counts[name] = (sum(response.is_success for response in responses), len(record_ids))

    assert "create_customer" in result_counts
    assert result_counts == dict.fromkeys(result_counts, (REPEAT_COUNT, 1))
