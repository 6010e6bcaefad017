from uuid import UUID, uuid4

import pytest

from hourlay.access.resolver import find_caller
from hourlay.errors import InvalidFieldError
from hourlay.media.attachments import replace_attached_files
from hourlay.media.models import StoredFile
from tests.factories.media import PDF_CONTENT


@pytest.fixture
def replace_files(session, member_client):
    caller = find_caller(session, member_client.user.id)

    def _replace_files(previous_keys, keys, content=None):
        replace_attached_files(session, caller, "receiptKeys", previous_keys, keys, content)
        session.commit()

    return _replace_files


@pytest.fixture
def key(member_client, upload_file):
    return UUID(upload_file(member_client))


def get_refusal_code(replace_files, *arguments):
    with pytest.raises(InvalidFieldError) as refusal:
        replace_files(*arguments)
    return refusal.value.code


def test_new_key_is_attached(replace_files, session, key):
    replace_files([None], [key])

    assert session.get(StoredFile, key).attached_at is not None


def test_kept_key_stays_attached(replace_files, session, key):
    replace_files([], [key])

    replace_files([key], [key])

    assert session.get(StoredFile, key).attached_at is not None


def test_dropped_key_is_released(replace_files, session, key):
    replace_files([], [key])

    replace_files([key], [])

    assert session.get(StoredFile, key).attached_at is None


def test_deleted_upload_is_reported_as_missing(replace_files):
    assert get_refusal_code(replace_files, [], [uuid4()]) == "upload_missing"


def test_upload_of_another_user_is_reported_as_missing(replace_files, manager_client, upload_file):
    other_key = UUID(upload_file(manager_client))

    assert get_refusal_code(replace_files, [], [other_key]) == "upload_missing"


def test_upload_cannot_be_attached_to_a_second_record(replace_files, key):
    replace_files([], [key])

    assert get_refusal_code(replace_files, [], [key]) == "upload_in_use"


def test_pdf_is_refused_where_an_image_is_required(replace_files, member_client, upload_file):
    pdf_key = UUID(upload_file(member_client, PDF_CONTENT))

    assert get_refusal_code(replace_files, [], [pdf_key], "image") == "wrong_file_type"
