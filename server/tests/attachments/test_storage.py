import errno
import os
import uuid
from pathlib import Path

import pytest
from sqlalchemy.exc import OperationalError

from liwan.attachments.storage import StoredFile
from liwan.companies.uploads import get_incoming_directory
from liwan.core import routing
from tests.support.actor import get_error
from tests.support.attachments import build_image, create_attachment, list_attachments, post_file
from tests.support.factories import create_party


@pytest.fixture
def party_id(owner):
    return create_party(owner)["id"]


def list_company_files(server, owner):
    paths = server.runtime.settings.storage_directory.rglob("*")
    return [path for path in paths if path.is_file() and owner.company_id in str(path)]


def backdate_files(paths):
    for path in paths:
        os.utime(path, (0, 0))


def test_deleting_an_attachment_deletes_its_files(server, owner, party_id):
    attachment = create_attachment(owner, "party", party_id, build_image())
    assert len(list_company_files(server, owner)) == 2

    owner.delete(f"/attachments/{attachment['id']}")

    assert list_company_files(server, owner) == []


def test_full_disk_leaves_neither_record_nor_file(server, owner, party_id, monkeypatch):
    def raise_no_space(path, target):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(Path, "rename", raise_no_space)

    response = post_file(owner, "party", party_id, build_image())

    assert get_error(response) == (503, "service_unavailable")
    assert list_attachments(owner, "party", party_id) == []
    assert list_company_files(server, owner) == []


def test_cleanup_deletes_the_file_of_a_failed_transaction(server, owner, party_id, monkeypatch):
    async def lose_connection(request, response):
        raise OperationalError("UPDATE", None, ConnectionError())

    with monkeypatch.context() as patch:
        patch.setattr(routing, "store_idempotent_response", lose_connection)
        assert post_file(owner, "party", party_id).status_code == 503
    backdate_files(list_company_files(server, owner))

    server.run_task("delete_orphaned_files")

    assert list_company_files(server, owner) == []


def test_cleanup_keeps_the_file_of_a_committed_record(server, owner, party_id):
    attachment = create_attachment(owner, "party", party_id)
    ids = map(uuid.UUID, [owner.company_id, attachment["id"]])
    stored_file = StoredFile(server.runtime.settings, *ids)
    stored_file.write_marker()
    backdate_files(list_company_files(server, owner))

    server.run_task("delete_orphaned_files")

    assert list_company_files(server, owner) == [stored_file.content_path]


def test_cleanup_deletes_only_abandoned_partial_uploads(server):
    directory = get_incoming_directory(server.runtime.settings)
    directory.mkdir(exist_ok=True)
    abandoned_path, active_path = directory / "abandoned", directory / "active"
    abandoned_path.touch()
    active_path.touch()
    backdate_files([abandoned_path])

    server.run_task("delete_orphaned_files")

    assert list(directory.iterdir()) == [active_path]
    active_path.unlink()
