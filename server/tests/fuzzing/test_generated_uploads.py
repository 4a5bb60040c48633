"""Multipart requests with an extreme field, an extreme cell or a damaged file give no 5xx."""

import uuid
from random import Random

import pytest

from tests.fuzzing.demo_company import EXAMPLE_COUNT
from tests.fuzzing.mutations import encode_text, mutate_bytes, mutate_value
from tests.support.attachments import MP4_CONTENT, PDF_CONTENT, build_image
from tests.support.imports import LEASE, LEASE_HEADER, build_csv, build_xlsx

BOUNDARY = b"fuzz-boundary"
REQUEST_COUNT = 3 * EXAMPLE_COUNT

ATTACHMENT_CONTENTS = {
    "jpeg": build_image((40, 30)),
    "png": build_image((40, 30), "PNG"),
    "webp": build_image((40, 30), "WEBP"),
    "pdf": PDF_CONTENT,
    "mp4": MP4_CONTENT,
    "xlsx": build_xlsx([["Notes"]]),
}
IMPORT_ROWS = {
    "units": [["Building", "Floor", "Unit", "Type"], ["Fuzz Tower", "1", "101", "Flat"]],
    "contracts": [
        [*LEASE_HEADER, "Payment interval", "Deposit", "Paid to date", "VAT rate", "Status"],
        [*LEASE, "Monthly", "450", "900", "5", "Active"],
    ],
    "cheques": [
        ["Direction", "Number", "Bank", "Amount", "Due date", "Party", "Purpose"],
        ["Inward", "000417", "NBK", "450", "03/02/2027", "Fuzz Trading", "Other"],
    ],
    "balances": [["Account code", "Debit", "Credit"], ["1120", "1000", ""], ["3100", "", "1000"]],
}


def encode_multipart(fields, content):
    """Encode by hand, because an HTTP client escapes or refuses the extreme values."""
    fields = dict(fields)
    file_name = encode_text(fields.pop("file"))
    parts = [(b'name="%s"' % name.encode(), encode_text(value)) for name, value in fields.items()]
    parts.append((b'name="file"; filename="%s"' % file_name, content))
    template = b"--%s\r\nContent-Disposition: form-data; %s\r\n\r\n%s\r\n"
    return b"".join(template % (BOUNDARY, *part) for part in parts) + b"--%s--\r\n" % BOUNDARY


def mutate_upload(random, fields, content):
    """Encode the upload with one defect: in a field, in the file, or in the encoding itself."""
    match random.choice(["field", "field", "file", "file", "encoding"]):
        case "field":
            return encode_multipart(mutate_value(random, fields), content)
        case "file":
            return encode_multipart(fields, mutate_bytes(random, content))
        case _:
            return mutate_bytes(random, encode_multipart(fields, content))


def post_multipart(demo_company, path, body):
    headers = {"Content-Type": f"multipart/form-data; boundary={BOUNDARY.decode()}"}
    return demo_company.client.post(path, content=body, headers=demo_company.headers | headers)


def build_attachment_fields(demo_company, random):
    batch_id, parent_id = (str(uuid.UUID(int=random.getrandbits(128))) for _ in range(2))
    return {
        "batchId": batch_id,
        "batchIndex": 0,
        "parentType": "contract",
        "parentId": demo_company.choose_id("contracts", parent_id),
        "description": "Signed copy",
        "isShared": False,
        "file": "lease",
    }


def add_suffix(header, row, suffix):
    """Make `row` a new record. One that is already stored is skipped, and never written."""
    return [
        f"{cell}{suffix}" if heading in ("Unit", "Number") else cell
        for heading, cell in zip(header, row, strict=True)
    ]


def build_import_fields(kind):
    return {"kind": kind, "dryRun": False, "file": "sheet"}


@pytest.mark.parametrize("file_type", ATTACHMENT_CONTENTS)
def test_mutated_attachment_is_no_server_error(demo_company, file_type):
    random = Random(file_type)
    for _ in range(REQUEST_COUNT):
        fields = build_attachment_fields(demo_company, random)
        body = mutate_upload(random, fields, ATTACHMENT_CONTENTS[file_type])

        assert post_multipart(demo_company, "/attachments", body).status_code < 500, body


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
def test_mutated_import_is_no_server_error(demo_company, build_file):
    random = Random(build_file.__name__)
    content = build_file(IMPORT_ROWS["units"])
    for _ in range(REQUEST_COUNT):
        body = mutate_upload(random, build_import_fields("units"), content)

        assert post_multipart(demo_company, "/imports", body).status_code < 500, body


@pytest.mark.parametrize("kind", IMPORT_ROWS)
def test_extreme_cell_is_no_server_error(demo_company, kind):
    random = Random(kind)
    header, first_row, *other_rows = IMPORT_ROWS[kind]
    for index in range(REQUEST_COUNT):
        row = add_suffix(header, first_row, index)
        rows = [header, mutate_value(random, row), *other_rows]
        content = b"\n".join(b"\t".join(map(encode_text, cells)) for cells in rows)
        body = encode_multipart(build_import_fields(kind), content)

        assert post_multipart(demo_company, "/imports", body).status_code < 500, body


@pytest.mark.parametrize("kind", ["units", "contracts", "cheques"])
def test_unmutated_import_is_accepted(demo_company, kind):
    header, row = IMPORT_ROWS[kind]
    body = encode_multipart(
        build_import_fields(kind), build_csv([header, add_suffix(header, row, "A")])
    )

    assert post_multipart(demo_company, "/imports", body).json()["errors"] == []


@pytest.mark.parametrize("file_type", ATTACHMENT_CONTENTS)
def test_unmutated_attachment_is_accepted(demo_company, file_type):
    [contract] = demo_company.send("GET", "/contracts", {}, {"limit": 1}, None).json()["items"]
    fields = build_attachment_fields(demo_company, Random(f"unmutated {file_type}"))
    body = encode_multipart(fields | {"parentId": contract["id"]}, ATTACHMENT_CONTENTS[file_type])

    assert post_multipart(demo_company, "/attachments", body).status_code == 201
