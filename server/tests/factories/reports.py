from decimal import Decimal

import pytest

from hourlay.workflow.models import ApprovalState
from tests.factories.media import PDF_CONTENT

REPORT_PERIOD = {"startDate": "2026-03-01", "endDate": "2026-03-31"}


@pytest.fixture
def customer_project(create_project, create_customer):
    customer = create_customer("Meridian", email="ap@example.org")
    return create_project("Harbor Office", customer=customer)


@pytest.fixture
def create_approved_time(create_time_entry, member_client):
    """`amount` makes the entry billable at that billable amount."""

    def _create_approved_time(
        *, user=member_client.user, amount=None, state="approved", **overrides
    ):
        billing = {"billable": True, "billable_amount": Decimal(amount)} if amount else {}
        return create_time_entry(user, state=ApprovalState(state), **billing | overrides)

    return _create_approved_time


@pytest.fixture
def email_report(manager_client, customer_project, upload_file):
    def _email_report(client=manager_client, project=customer_project, **overrides):
        body = REPORT_PERIOD | {"fileKey": upload_file(client, PDF_CONTENT)} | overrides
        return client.post(f"/projects/{project.id}/report-emails", json=body)

    return _email_report


@pytest.fixture
def list_deliveries(manager_client, customer_project):
    return lambda: manager_client.get(f"/projects/{customer_project.id}/deliveries").json()["items"]


@pytest.fixture
def fetch_report(manager_client):
    """Returns the report of March 2026. Parameters have camelCase names."""

    def _fetch_report(client=manager_client, **parameters):
        response = client.get("/reports", params=REPORT_PERIOD | parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return _fetch_report
