import io
import zipfile

import pytest

from liwan.attachments.inspection import read_mime
from liwan.attachments.office import CONTENT_TYPES_MEMBER, DOCX_MIME, PPTX_MIME, XLSX_MIME


def build_archive(member_names, main_content_type="", compression=zipfile.ZIP_DEFLATED):
    content_types = (
        '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">'
        '<Default Extension="xml" ContentType="application/xml"/>'
        f'<Override PartName="/main.xml" ContentType="{main_content_type}.main+xml"/></Types>'
    )
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", compression) as archive:
        for name in member_names:
            archive.writestr(name, content_types if name == CONTENT_TYPES_MEMBER else "<part/>")
    return output.getvalue()


@pytest.fixture
def read_content_mime(tmp_path):
    def read_content(content):
        path = tmp_path / "upload"
        path.write_bytes(content)
        return read_mime(path)

    return read_content


@pytest.mark.parametrize(
    ("member_names", "mime"),
    [
        ([CONTENT_TYPES_MEMBER, "_rels/.rels", "word/document.xml"], DOCX_MIME),
        (["[trash]/0001.dat", "word/document.xml", CONTENT_TYPES_MEMBER], DOCX_MIME),
        (["xl/drawings/drawing1.xml", "xl/workbook.xml", CONTENT_TYPES_MEMBER], XLSX_MIME),
        (["customXml/item1.xml", CONTENT_TYPES_MEMBER, "ppt/presentation.xml"], PPTX_MIME),
    ],
)
def test_document_is_identified_in_any_member_order(read_content_mime, member_names, mime):
    assert read_content_mime(build_archive(member_names, mime)) == mime


@pytest.mark.parametrize(
    "content",
    [
        build_archive(["word/setup.exe"]),
        build_archive([CONTENT_TYPES_MEMBER, "word/a"], "application/vnd.ms-visio.drawing"),
        build_archive([CONTENT_TYPES_MEMBER], DOCX_MIME)[:-30],
        build_archive([CONTENT_TYPES_MEMBER], DOCX_MIME, zipfile.ZIP_BZIP2),
        build_archive([CONTENT_TYPES_MEMBER], "<"),
    ],
    ids=["plain-zip", "other-package", "truncated", "bzip2", "malformed-xml"],
)
def test_other_archives_have_no_type(read_content_mime, content):
    assert read_content_mime(content) is None


def test_archive_with_an_oversized_directory_has_no_type(read_content_mime):
    long_names = [f"{index}".ljust(60_000, "x") for index in range(20)]

    assert read_content_mime(build_archive([CONTENT_TYPES_MEMBER, *long_names], DOCX_MIME)) is None
