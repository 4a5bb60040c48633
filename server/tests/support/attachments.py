"""Builds files and uploads them through the API."""

import io
import uuid

from PIL import Image

from tests.support.actor import get_success_body

PDF_CONTENT = b"%PDF-1.7\n" + bytes(range(256))
MP4_CONTENT = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom" + bytes(range(256))


def build_image(size=(1200, 800), image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


def post_file(actor, parent_type, parent_id, content=PDF_CONTENT, name="lease.pdf", **fields):
    headers = fields.pop("headers", None)
    form = {"batchId": uuid.uuid4(), "parentType": parent_type, "parentId": parent_id, **fields}
    data = {key: str(value) for key, value in form.items()}
    return actor.post("/attachments", data=data, files={"file": (name, content)}, headers=headers)


def create_attachment(*arguments, **fields):
    return get_success_body(post_file(*arguments, **fields))


def list_attachments(actor, parent_type, parent_id):
    return actor.list_items("/attachments", parentType=parent_type, parentId=parent_id)
