"""Sends the body in chunks, as a network does. `TestClient` would join them into one."""

import uuid

import httpx2

from tests.support.attachments import PDF_CONTENT, create_attachment
from tests.support.factories import create_party

CHUNK_COUNT = 20


def stream_upload(server, actor, party_id, batch_id, headers=None):
    """Return the status code, and how many of the file's chunks the server read."""
    read_count = 0

    async def generate_body():
        nonlocal read_count
        fields = {"batchId": batch_id, "parentType": "party", "parentId": party_id}
        for name, value in fields.items():
            yield f'--x\r\nContent-Disposition: form-data; name="{name}"\r\n\r\n'.encode()
            yield f"{value}\r\n".encode()
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        for _ in range(CHUNK_COUNT):
            read_count += 1
            yield PDF_CONTENT
        yield b"\r\n--x--\r\n"

    async def send_request():
        all_headers = actor.headers | {"Content-Type": "multipart/form-data; boundary=x"}
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(server.client.app)) as client:
            return await client.post(
                "http://testserver/attachments",
                content=generate_body(),
                headers=all_headers | (headers or {}),
            )

    return server.call(send_request).status_code, read_count


def create_batch(owner, party_id, file_count):
    batch_id = uuid.uuid4()
    for _ in range(file_count):
        create_attachment(owner, "party", party_id, batchId=batch_id)
    return batch_id


def test_missing_permission_is_refused_before_the_file_is_read(server, owner):
    viewer = server.add_member(owner, permissions={"parties": ["view"]})

    assert stream_upload(server, viewer, create_party(owner)["id"], uuid.uuid4()) == (403, 0)


def test_full_batch_is_refused_before_the_file_is_read(server, owner):
    party_id = create_party(owner)["id"]

    assert stream_upload(server, owner, party_id, create_batch(owner, party_id, 30)) == (422, 0)


def test_retry_of_the_file_that_filled_the_batch_succeeds(server, owner):
    party_id = create_party(owner)["id"]
    arguments = (party_id, create_batch(owner, party_id, 29), {"Idempotency-Key": "last"})

    results = [stream_upload(server, owner, *arguments) for _ in range(2)]

    assert results == [(201, CHUNK_COUNT)] * 2
