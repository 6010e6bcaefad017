import datetime as dt
from io import BytesIO
from uuid import UUID, uuid4

import pytest
from PIL import ExifTags, Image
from sqlalchemy import func, select

from hourlay.clock import get_current_instant
from hourlay.media.models import StoredFile
from hourlay.media.uploads import delete_stale_uploads
from tests.factories.media import PDF_CONTENT, build_image, post_file


def download_image(user_client, path):
    return Image.open(BytesIO(user_client.get(path).content))


def count_files(session, organization):
    return session.scalar(select(func.count()).where(StoredFile.organization_id == organization.id))


def test_upload_returns_the_key_that_the_client_chose(member_client):
    key = uuid4()

    response = post_file(member_client, build_image(), key)

    assert response.json() == {"key": str(key)}


def test_repeated_upload_stores_one_file(member_client, session, organization):
    key = uuid4()
    post_file(member_client, build_image(), key)

    response = post_file(member_client, build_image(), key)

    assert response.status_code == 201
    assert count_files(session, organization) == 1


def test_concurrent_repeats_all_succeed(member_client, run_concurrently):
    key = uuid4()

    responses = run_concurrently(*[lambda: post_file(member_client, build_image(), key)] * 4)

    assert [response.status_code for response in responses] == [201] * 4


def test_key_of_another_user_is_a_conflict(member_client, manager_client, upload_file):
    key = upload_file(member_client)

    response = post_file(manager_client, build_image(), key)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_upload_applies_the_orientation(member_client, upload_file):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    key = upload_file(member_client, build_image((60, 40), exif=exif))

    assert download_image(member_client, f"/receipts/{key}").size == (40, 60)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_strips_the_location(member_client, upload_file, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    key = upload_file(member_client, build_image(image_format=image_format, exif=exif))

    assert dict(download_image(member_client, f"/receipts/{key}").getexif()) == {}


def test_transparent_image_stays_a_png(member_client, upload_file):
    key = upload_file(member_client, build_image(image_format="PNG", mode="RGBA"))

    assert member_client.get(f"/receipts/{key}").headers["content-type"] == "image/png"


def test_thumbnail_fits_320_pixels(member_client, upload_file):
    key = upload_file(member_client, build_image((1000, 2000)))

    assert download_image(member_client, f"/receipts/{key}/thumbnail").size == (160, 320)


def test_pdf_is_recognized_by_its_content_and_stored_unchanged(member_client, upload_file):
    key = upload_file(member_client, PDF_CONTENT)

    response = member_client.get(f"/receipts/{key}")

    assert (response.headers["content-type"], response.content) == ("application/pdf", PDF_CONTENT)


def test_pdf_has_no_thumbnail(member_client, upload_file):
    key = upload_file(member_client, PDF_CONTENT)

    assert member_client.get(f"/receipts/{key}/thumbnail").status_code == 204


@pytest.mark.parametrize(
    ("build_content", "status_code", "code"),
    [
        pytest.param(lambda: b"Lunch, 12.50", 422, "unsupported_file", id="text named .jpg"),
        pytest.param(lambda: b"", 422, "unsupported_file", id="empty"),
        pytest.param(lambda: build_image(image_format="TIFF"), 422, "unsupported_file", id="TIFF"),
        pytest.param(lambda: build_image((900, 900))[:3000], 422, "damaged_file", id="cut JPEG"),
        pytest.param(
            lambda: build_image((900, 900), "PNG")[:900], 422, "damaged_file", id="cut PNG"
        ),
        pytest.param(lambda: PDF_CONTENT[:20], 422, "damaged_file", id="cut PDF"),
        pytest.param(lambda: bytes(20 * 2**20 + 1), 413, "file_too_large", id="20 MB and 1 byte"),
        pytest.param(lambda: bytes(21 * 2**20), 413, "too_large", id="21 MB"),
        pytest.param(
            lambda: build_image((10_000, 5_001), "PNG", "1"), 413, "image_too_large", id="50 MP"
        ),
    ],
)
def test_bad_file_is_refused(member_client, build_content, status_code, code):
    response = post_file(member_client, build_content())

    assert (response.status_code, response.json()["code"]) == (status_code, code)


def test_unwritable_media_directory_gives_503_and_stores_nothing(
    member_client, media_storage, monkeypatch, tmp_path, session, organization
):
    monkeypatch.setattr(media_storage, "directory", tmp_path / "unmounted")

    response = post_file(member_client, build_image())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert count_files(session, organization) == 0


@pytest.mark.parametrize(
    ("age_hours", "is_attached", "expected_file_count"),
    [(25, False, 0), (23, False, 2), (25, True, 2)],
)
def test_cleanup_deletes_only_unattached_uploads_older_than_a_day(
    member_client, upload_file, session, media_storage, age_hours, is_attached, expected_file_count
):
    key = upload_file(member_client)
    stored_file = session.get(StoredFile, UUID(key))
    stored_file.created_at = get_current_instant() - dt.timedelta(hours=age_hours)
    stored_file.attached_at = stored_file.created_at if is_attached else None
    session.commit()

    delete_stale_uploads(session, media_storage)

    assert len(list(media_storage.directory.glob(f"{key}*"))) == expected_file_count
