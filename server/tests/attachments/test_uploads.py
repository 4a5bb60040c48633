import io
import uuid
from functools import partial

import openpyxl
import pytest
from PIL import ExifTags, Image

from tests.support.actor import get_error, get_field_errors
from tests.support.attachments import (
    MP4_CONTENT,
    PDF_CONTENT,
    build_image,
    create_attachment,
    list_attachments,
    post_file,
)
from tests.support.factories import create_party
from tests.support.server import run_concurrently


@pytest.fixture
def party_id(owner):
    return create_party(owner)["id"]


@pytest.fixture
def upload(owner, party_id):
    return partial(post_file, owner, "party", party_id)


def build_workbook():
    output = io.BytesIO()
    openpyxl.Workbook().save(output)
    return output.getvalue()


def get_thumbnail(actor, attachment):
    return Image.open(io.BytesIO(actor.get(f"/attachments/{attachment['id']}/thumbnail").content))


def test_files_of_a_batch_carry_its_description(owner, party_id, upload):
    batch_id = uuid.uuid4()

    for _ in range(5):
        upload(build_image(), batchId=batch_id, description="معاينة الإخلاء")

    attachments = list_attachments(owner, "party", party_id)
    assert [item["description"] for item in attachments] == ["معاينة الإخلاء"] * 5


@pytest.mark.parametrize(
    ("content", "expected_name"),
    [
        (build_image(), "scan.jpg"),
        (build_image(image_format="PNG"), "scan.png"),
        (MP4_CONTENT, "scan.mp4"),
        (PDF_CONTENT, "scan.pdf"),
        (build_workbook(), "scan.xlsx"),
    ],
    ids=["jpeg", "png", "mp4", "pdf", "xlsx"],
)
def test_type_comes_from_the_content(upload, content, expected_name):
    assert upload(content, "scan").json()["fileName"] == expected_name


@pytest.mark.parametrize("content", [b"<html><script></script>", b"<svg/>", b"MZ" + bytes(99)])
def test_other_types_are_refused_under_any_name(upload, content):
    assert get_error(upload(content, "photo.jpg")) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("client_name", "expected_name"),
    [
        ("../../lease.pdf", "lease.pdf"),
        ("C:\\scans\\عقد إيجار.PDF", "عقد إيجار.PDF"),
        ("page.html", "page.html.pdf"),
        ("a\u202e\r\n\x00b.pdf", "ab.pdf"),
        ("..", "file.pdf"),
        ("x" * 500 + ".pdf", "x" * 100 + ".pdf"),
    ],
)
def test_file_name_is_reduced_to_a_plain_name(upload, client_name, expected_name):
    assert upload(fileName=client_name).json()["fileName"] == expected_name


def test_thumbnail_is_small_upright_and_without_metadata(owner, upload):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"

    thumbnail = get_thumbnail(owner, upload(build_image((1600, 800), exif=exif)).json())

    assert (thumbnail.size, dict(thumbnail.getexif())) == ((200, 400), {})


def test_damaged_photo_is_kept_without_a_thumbnail(upload):
    assert upload(build_image()[:200]).json()["hasThumbnail"] is False


def test_batch_holds_30_files_even_in_parallel(upload):
    responses = run_concurrently(*[partial(upload, batchId=uuid.uuid4())] * 33)

    assert sorted(response.status_code for response in responses) == [201] * 30 + [422] * 3


def test_batch_has_one_parent(owner, upload):
    batch_id = upload().json()["batchId"]

    response = post_file(owner, "party", create_party(owner)["id"], batchId=batch_id)

    assert get_field_errors(response) == {"batchId": "mismatch"}


def test_parallel_retries_store_one_copy(owner, party_id, upload):
    responses = run_concurrently(*[partial(upload, batchId=uuid.uuid4(), batchIndex=2)] * 3)

    [attachment] = list_attachments(owner, "party", party_id)
    assert [response.json()["id"] for response in responses] == [attachment["id"]] * 3


def test_another_file_cannot_take_a_used_index(upload):
    batch_id = upload(batchIndex=0).json()["batchId"]

    response = upload(MP4_CONTENT, batchId=batch_id, batchIndex=0)

    assert get_error(response) == (409, "duplicate_record")


def test_download_returns_the_content_with_safe_headers(owner, party_id):
    attachment = create_attachment(owner, "party", party_id)

    response = owner.get(f"/attachments/{attachment['id']}/content")

    assert response.content == PDF_CONTENT
    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == 'attachment; filename="lease.pdf"'
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_download_serves_a_range(owner, party_id):
    attachment = create_attachment(owner, "party", party_id, MP4_CONTENT)

    response = owner.request(
        "GET", f"/attachments/{attachment['id']}/content", headers={"Range": "bytes=4-7"}
    )

    assert (response.status_code, response.content) == (206, b"ftyp")
