"""Sends requests that Schemathesis generates from the OpenAPI file, from a fixed seed."""

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.api_process import ApiProcess
from scripts.write_openapi import OPENAPI_PATH

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
schema.config.phases.update(phases=["fuzzing"])


@pytest.fixture(scope="module")
def api(settings):
    with ApiProcess(settings) as api:
        yield api


@schema.parametrize()
@hypothesis.settings(
    max_examples=8,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_matches_the_schema(case, api, admin_client):
    case.call_and_validate(
        base_url=api.url,
        headers={"Authorization": f"Bearer {admin_client.access_token}"},
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
