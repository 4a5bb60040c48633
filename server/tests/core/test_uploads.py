import errno
import uuid
from dataclasses import replace
from typing import Annotated

import pytest
from fastapi.testclient import TestClient

from liwan.companies.access import STAFF_ROLES
from liwan.companies.uploads import Upload, UploadRule, get_incoming_directory, require_upload
from liwan.core.multipart import MultipartReader
from liwan.core.routing import create_router
from liwan.core.runtime import Runtime
from liwan.core.schemas import Input, Name
from liwan.main import create_app
from tests.support.actor import get_error, get_field_errors

MAX_FILE_BYTES = 2_000_000


class NoteForm(Input):
    note_title: Name


RULE = UploadRule(STAFF_ROLES, "parties", form_type=NoteForm, max_file_bytes=MAX_FILE_BYTES)
router = create_router("/notes", "Note")


@router.post("", openapi_extra=RULE.describe_body())
async def create_note(upload: Annotated[Upload[NoteForm], require_upload(RULE)]):
    await upload.open_context()
    return {
        "id": str(uuid.uuid4()),
        "title": upload.form.note_title,
        "name": upload.file.name,
        "size": upload.file.path.stat().st_size,
    }


@pytest.fixture(scope="module")
def client(server):
    app = create_app(Runtime(server.runtime.settings, notify_worker=lambda task_name: None))
    app.include_router(router)
    with TestClient(app) as client:
        yield client


@pytest.fixture
def uploader(client, owner):
    return replace(owner, client=client)


def post_note(actor, content=b"text", fields=None, **options):
    fields = {"noteTitle": "عقد"} if fields is None else fields
    return actor.post("/notes", data=fields, files={"file": ("ملف.txt", content)}, **options)


def list_incoming_files(server):
    return list(get_incoming_directory(server.runtime.settings).glob("*"))


def test_route_receives_the_fields_and_a_file_at_the_limit(uploader):
    note = post_note(uploader, bytes(MAX_FILE_BYTES)).json()

    assert (note["title"], note["name"], note["size"]) == ("عقد", "ملف.txt", MAX_FILE_BYTES)


def test_file_over_the_limit_is_refused(server, uploader):
    response = post_note(uploader, bytes(MAX_FILE_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
    assert list_incoming_files(server) == []


def test_access_is_checked_before_the_body(uploader):
    response = post_note(replace(uploader, token="invalid"), bytes(MAX_FILE_BYTES * 2))

    assert get_error(response) == (401, "unauthenticated")


def test_missing_field_is_named(uploader):
    assert get_field_errors(post_note(uploader, fields={})) == {"noteTitle": "required"}


def test_empty_file_is_refused(uploader):
    assert get_field_errors(post_note(uploader, b"")) == {"file": "required"}


def test_truncated_body_is_refused(server, uploader):
    body = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\npartial'

    response = uploader.post(
        "/notes", content=body, headers={"Content-Type": "multipart/form-data; boundary=x"}
    )

    assert get_field_errors(response) == {"body": "invalid"}
    assert list_incoming_files(server) == []


def test_json_body_is_refused(uploader):
    assert get_error(uploader.post("/notes", {})) == (415, "unsupported_media_type")


def test_full_disk_is_reported_and_leaves_no_file(server, uploader, monkeypatch):
    def raise_no_space(reader, output_file):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(MultipartReader, "flush_file_data", raise_no_space)

    assert get_error(post_note(uploader)) == (503, "service_unavailable")
    assert list_incoming_files(server) == []


def test_no_database_connection_is_held_while_the_body_arrives(client, uploader, monkeypatch):
    connection_counts = []
    pool = client.app.state.runtime.engine.pool
    monkeypatch.setattr(
        MultipartReader, "flush_file_data", lambda *_: connection_counts.append(pool.checkedout())
    )

    post_note(uploader)

    assert connection_counts == [0]


def test_repeated_key_returns_the_first_response(uploader):
    first, second = (post_note(uploader, headers={"Idempotency-Key": "1"}) for _ in range(2))

    assert first.json()["id"] == second.json()["id"]


def test_repeated_key_with_another_file_is_refused(uploader):
    post_note(uploader, b"first", headers={"Idempotency-Key": "1"})

    response = post_note(uploader, b"second", headers={"Idempotency-Key": "1"})

    assert get_error(response) == (409, "idempotency_key_reused")
