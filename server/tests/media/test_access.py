from uuid import UUID

import pytest

from hourlay.clock import get_current_instant
from hourlay.media.models import StoredFile
from tests.factories.media import PDF_CONTENT


@pytest.fixture(params=["", "/thumbnail"], ids=["file", "thumbnail"])
def get_status(request):
    return lambda user_client, key: user_client.get(f"/receipts/{key}{request.param}").status_code


@pytest.fixture
def key(member_client, upload_file):
    return upload_file(member_client)


@pytest.fixture
def draft_id(member_client, build_expense_body, key):
    return member_client.post("/expenses", json=build_expense_body(receiptKeys=[key])).json()["id"]


@pytest.fixture
def submitted_key(member_client, draft_id, key):
    member_client.post(f"/expenses/{draft_id}/submit").raise_for_status()
    return key


@pytest.fixture
def attach_to_other_record(session, save):
    def _attach_to_other_record(key):
        stored_file = session.get(StoredFile, UUID(key))
        stored_file.attached_at = get_current_instant()
        save(stored_file)

    return _attach_to_other_record


def test_unattached_upload_is_hidden_from_an_administrator(get_status, admin_client, key):
    assert get_status(admin_client, key) == 404


def test_owner_sees_the_receipt_of_a_draft(get_status, member_client, draft_id, key):
    assert get_status(member_client, key) == 200


def test_receipt_of_a_draft_is_hidden_from_an_approver(get_status, manager_client, draft_id, key):
    assert get_status(manager_client, key) == 404


def test_approver_sees_a_submitted_receipt(get_status, manager_client, submitted_key):
    assert get_status(manager_client, submitted_key) == 200


def test_submitted_receipt_is_hidden_from_another_member(get_status, create_client, submitted_key):
    assert get_status(create_client("member"), submitted_key) == 404


def test_submitted_receipt_is_hidden_from_an_approver_of_another_branch(
    get_status, create_client, create_branch, submitted_key
):
    assert get_status(create_client("manager", branches=[create_branch()]), submitted_key) == 404


def test_receipt_of_a_deleted_expense_is_hidden_from_colleagues(
    get_status, member_client, manager_client, draft_id, key
):
    member_client.delete(f"/expenses/{draft_id}").raise_for_status()

    assert get_status(manager_client, key) == 404


def test_colleague_sees_a_logo_or_a_profile_photo(
    get_status, create_client, attach_to_other_record, key
):
    attach_to_other_record(key)

    assert get_status(create_client("member"), key) == 200


def test_logo_is_hidden_from_another_organization(
    get_status, create_client, create_organization, attach_to_other_record, key
):
    attach_to_other_record(key)
    outsider = create_client("administrator", organization=create_organization())

    assert get_status(outsider, key) == 404


def test_emailed_report_is_hidden_from_colleagues(
    manager_client, viewer_client, upload_file, attach_to_other_record
):
    report_key = upload_file(manager_client, PDF_CONTENT)
    attach_to_other_record(report_key)

    assert viewer_client.get(f"/receipts/{report_key}").status_code == 404
