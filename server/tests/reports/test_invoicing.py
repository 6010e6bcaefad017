import pytest

from tests.factories.reports import REPORT_PERIOD


@pytest.fixture
def billable_entries(create_approved_time, create_expense, customer_project):
    create_approved_time(project=customer_project, amount="90.00")
    create_expense(project=customer_project, amount="10.00", state="approved", billable=True)


@pytest.fixture
def post_marking(manager_client, customer_project):
    def _post_marking(
        action="mark-invoiced", client=manager_client, project=customer_project, **overrides
    ):
        body = REPORT_PERIOD | {"expectedEntryCount": 2, "expectedAmount": "100.00"} | overrides
        return client.post(f"/projects/{project.id}/{action}", json=body)

    return _post_marking


@pytest.mark.usefixtures("billable_entries")
class TestMarking:
    def test_billable_entries_become_invoiced(self, post_marking):
        assert post_marking().json() == {
            "waiting": {"entryCount": 0, "amount": "0.00"},
            "invoiced": {"entryCount": 2, "amount": "100.00"},
        }

    def test_repeated_request_is_harmless(self, post_marking):
        first_response = post_marking()

        assert post_marking().json() == first_response.json()

    def test_entry_approved_after_the_preview_refuses_the_request(
        self, post_marking, fetch_report, create_approved_time, customer_project
    ):
        create_approved_time(project=customer_project, amount="5.00")

        response = post_marking()

        assert (response.status_code, response.json()["code"]) == (409, "report_changed")
        assert fetch_report(uninvoicedOnly=True)["billableAmount"] == "105.00"

    def test_submitted_and_out_of_period_entries_stay_uninvoiced(
        self, post_marking, fetch_report, create_approved_time, customer_project
    ):
        create_approved_time(project=customer_project, amount="5.00", state="submitted")
        create_approved_time(project=customer_project, amount="7.00", date="2026-04-01")

        post_marking()

        report = fetch_report(uninvoicedOnly=True, includeSubmitted=True, endDate="2026-04-30")
        assert report["billableAmount"] == "12.00"

    def test_locked_entries_can_be_invoiced(self, post_marking, lock_through):
        lock_through("2026-03-31")

        assert post_marking().json()["invoiced"]["entryCount"] == 2

    def test_marking_can_be_undone(self, post_marking):
        post_marking()

        response = post_marking("mark-uninvoiced")

        assert response.json()["waiting"] == {"entryCount": 2, "amount": "100.00"}

    def test_viewer_cannot_mark_entries(self, post_marking, viewer_client):
        assert post_marking(client=viewer_client).status_code == 403


def test_internal_project_cannot_be_invoiced(post_marking, project):
    assert post_marking(project=project).json()["code"] == "not_customer_project"


def test_imported_history_is_never_waiting(
    fetch_report, create_approved_time, create_expense, customer_project
):
    create_approved_time(project=customer_project, amount="90.00", imported=True)
    create_expense(project=customer_project, state="approved", billable=True, imported=True)

    report = fetch_report(projectId=str(customer_project.id), uninvoicedOnly=True)

    assert (report["rows"], report["invoiceStatus"]["waiting"]["entryCount"]) == ([], 0)


def test_uninvoiced_report_holds_only_billable_work_for_customers(
    fetch_report, create_approved_time, customer_project, project
):
    create_approved_time(project=customer_project, amount="90.00", minutes=10)
    create_approved_time(project=customer_project, minutes=20)
    create_approved_time(project=project, amount="40.00", minutes=30)

    assert fetch_report(uninvoicedOnly=True)["totalMinutes"] == 10
