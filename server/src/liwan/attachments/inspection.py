"""Derives a file's type, name and thumbnail from its content, and erases a video's metadata."""

import io
import os
import re
import unicodedata
from dataclasses import dataclass
from pathlib import Path

import filetype
from anyio import CapacityLimiter, to_thread
from PIL import Image, ImageOps

from liwan.attachments import office
from liwan.attachments.iso_boxes import UnsupportedVideoError
from liwan.attachments.video_metadata import erase_iso_metadata, erase_webm_metadata

# The first extension is added to a name that has none of them.
EXTENSIONS_BY_MIME = {
    "image/jpeg": (".jpg", ".jpeg"),
    "image/png": (".png",),
    "image/webp": (".webp",),
    "video/mp4": (".mp4", ".m4v", ".3gp"),
    "video/x-m4v": (".m4v",),
    "video/3gpp": (".3gp",),
    "video/quicktime": (".mov",),
    "video/webm": (".webm",),
    "application/pdf": (".pdf",),
    "application/msword": (".doc",),
    "application/vnd.ms-excel": (".xls",),
    office.DOCX_MIME: (".docx",),
    office.XLSX_MIME: (".xlsx",),
    office.PPTX_MIME: (".pptx",),
}
ISO_MEDIA_MIMES = {"video/mp4", "video/x-m4v", "video/3gpp", "video/quicktime"}

# In Arabic this is 200 bytes, which leaves room for an extension in a phone's 255-byte names.
MAX_FILE_NAME_LENGTH = 100
THUMBNAIL_SIZE = (400, 400)
THUMBNAIL_QUALITY = 75
# A larger image would take over 100 MB to decode, and gets no thumbnail.
MAX_DECODED_PIXEL_COUNT = 25_000_000
INSPECTION_LIMITER = CapacityLimiter(2)


@dataclass(frozen=True)
class FileContent:
    # None when the type is not allowed.
    mime: str | None
    thumbnail: bytes | None


async def inspect_file(path: Path) -> FileContent:
    """Read the type and thumbnail of the file, erase a video's metadata, and flush it to disk."""
    content = await to_thread.run_sync(process_content, path, limiter=INSPECTION_LIMITER)
    await to_thread.run_sync(flush_path, path)
    return content


def flush_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def read_mime(path: Path) -> str | None:
    with path.open("rb") as file:
        is_zip = file.read(len(office.ZIP_SIGNATURE)) == office.ZIP_SIGNATURE
    mime: str | None = office.read_office_mime(path) if is_zip else filetype.guess_mime(str(path))
    return mime


def process_content(path: Path) -> FileContent:
    mime = read_mime(path)
    if mime not in EXTENSIONS_BY_MIME:
        return FileContent(None, None)
    try:
        if mime in ISO_MEDIA_MIMES:
            erase_iso_metadata(path)
        elif mime == "video/webm":
            erase_webm_metadata(path)
    except UnsupportedVideoError:
        return FileContent(None, None)
    return FileContent(mime, render_thumbnail(path) if mime.startswith("image/") else None)


def render_thumbnail(path: Path) -> bytes | None:
    """Return an upright JPEG without metadata, or None if the image cannot be decoded."""
    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as image:
            # A JPEG is then decoded at down to an eighth of its size.
            image.draft("RGB", THUMBNAIL_SIZE)
            if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
                return None
            image.thumbnail(THUMBNAIL_SIZE)
            foreground = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError):
        return None
    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground)
    output = io.BytesIO()
    thumbnail.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()


def build_file_name(client_name: str, mime: str) -> str:
    """Build a name without directories or control characters, whose extension matches `mime`."""
    last_segment = re.split(r"[/\\]", client_name)[-1]
    name = "".join(c for c in last_segment if unicodedata.category(c) not in ("Cc", "Cf")).strip()
    stem, extension = os.path.splitext(name)
    if extension.lower() not in EXTENSIONS_BY_MIME[mime]:
        stem, extension = name, EXTENSIONS_BY_MIME[mime][0]
    return (stem.strip(". ")[:MAX_FILE_NAME_LENGTH] or "file") + extension
