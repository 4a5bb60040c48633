"""Identifies DOCX, XLSX and PPTX files, which are ZIP archives whose members come in any order."""

import io
import zipfile
import zlib
from pathlib import Path

from defusedxml import ElementTree

DOCX_MIME = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
PPTX_MIME = "application/vnd.openxmlformats-officedocument.presentationml.presentation"

ZIP_SIGNATURE = b"PK\x03\x04"
CONTENT_TYPES_MEMBER = "[Content_Types].xml"
# The limit for the archive's directory and for its content types. It fits about 10,000 members.
MAX_READ_BYTES = 1024 * 1024


class BoundedReader(io.FileIO):
    """Refuses large reads, because `ZipFile` loads a directory of any size in one."""

    def read(self, size: int | None = -1, /) -> bytes:
        if size is not None and size > MAX_READ_BYTES:
            raise zipfile.BadZipFile(f"a read of {size} bytes exceeds {MAX_READ_BYTES}")
        return super().read(size)


def read_office_mime(path: Path) -> str | None:
    """Return the type that the archive declares for its main part, or None for any other ZIP."""
    try:
        content_types = read_content_types(path)
    # `RuntimeError` is an encrypted member, and `LookupError` a missing one or an unknown encoding.
    except (
        zipfile.BadZipFile,
        zlib.error,
        ElementTree.ParseError,
        EOFError,
        LookupError,
        OSError,
        RuntimeError,
        ValueError,
    ):
        return None
    office_mimes = (DOCX_MIME, XLSX_MIME, PPTX_MIME)
    return next((mime for mime in office_mimes if f"{mime}.main+xml" in content_types), None)


def read_content_types(path: Path) -> set[str | None]:
    with BoundedReader(path) as file, zipfile.ZipFile(file) as archive:
        member = archive.getinfo(CONTENT_TYPES_MEMBER)
        # The format allows no other method, and `zipfile` does not bound the output of the others.
        if member.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
            raise zipfile.BadZipFile(f"compress_type={member.compress_type} is not allowed")
        with archive.open(member) as member_file:
            root = ElementTree.fromstring(member_file.read(MAX_READ_BYTES))
    return {element.get("ContentType") for element in root}
