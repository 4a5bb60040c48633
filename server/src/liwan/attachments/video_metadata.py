"""Erases the parts of a video that can hold its location.

Each part is overwritten in place, so the offsets of the video and audio samples stay valid.
"""

from itertools import islice
from pathlib import Path
from typing import BinaryIO

from liwan.attachments.iso_boxes import Box, UnsupportedVideoError, read_boxes
from liwan.attachments.metadata_tracks import iterate_metadata_ranges
from liwan.attachments.webm_elements import Element, iterate_elements

# Android writes the location to `udta`, Apple to `meta` or `udta`, and editors to XMP in `uuid`.
# The padding boxes can hold a superseded copy of any of them.
METADATA_BOX_TYPES = {b"udta", b"meta", b"uuid", b"free", b"skip"}

# A converter copies the location of an MP4 file to WebM's tags. `Void` is WebM's padding.
TAGS_ID = 0x1254C367
VOID_ID = 0xEC
VOID_HEADER_BYTES = 9

# An hour at 60 frames a second has up to 216,000 chunks in each track, and twice as many elements.
# The limits bound the time of one file.
MAX_RANGE_COUNT = 500_000
MAX_ELEMENT_COUNT = 1_000_000
WRITE_CHUNK_BYTES = 1024 * 1024


def erase_iso_metadata(path: Path) -> None:
    """Erase the metadata boxes and the metadata tracks of an MP4, MOV, M4V or 3GP file."""
    with path.open("r+b") as file:
        root, *boxes = read_boxes(file)
        erase_metadata_samples(file, root)
        for box in boxes:
            if box.type in METADATA_BOX_TYPES:
                erase_box(file, box)


def erase_metadata_samples(file: BinaryIO, root: Box) -> None:
    """Zero the samples but keep their tracks, to which other boxes can refer."""
    file_size = root.end_offset
    erased_byte_count = 0
    for index, byte_range in enumerate(iterate_metadata_ranges(file, root)):
        # The tables of a truncated file point past its end.
        offset, end_offset = max(byte_range.start, 0), min(byte_range.stop, file_size)
        erased_byte_count += max(end_offset - offset, 0)
        if index >= MAX_RANGE_COUNT:
            raise UnsupportedVideoError(f"metadata tracks have more than {MAX_RANGE_COUNT} ranges")
        if erased_byte_count > file_size:
            raise UnsupportedVideoError(f"metadata samples exceed {file_size=}")
        write_zeros(file, offset, end_offset)


def erase_box(file: BinaryIO, box: Box) -> None:
    file.seek(box.offset + 4)
    file.write(b"free")
    write_zeros(file, box.payload_offset, box.end_offset)


def erase_webm_metadata(path: Path) -> None:
    with path.open("r+b") as file:
        elements = iterate_elements(file)
        for element in islice(elements, MAX_ELEMENT_COUNT):
            if element.id in (TAGS_ID, VOID_ID):
                erase_element(file, element)
        if next(elements, None):
            raise UnsupportedVideoError(f"the file has more than {MAX_ELEMENT_COUNT} elements")


def erase_element(file: BinaryIO, element: Element) -> None:
    """Replace `element` with a `Void` element, unless it is too short to hold a location."""
    payload_size = element.end_offset - element.offset - VOID_HEADER_BYTES
    if payload_size > 0:
        file.seek(element.offset)
        # The byte 1 starts a size of 8 bytes.
        file.write(bytes([VOID_ID, 1]) + payload_size.to_bytes(7))
        write_zeros(file, element.offset + VOID_HEADER_BYTES, element.end_offset)


def write_zeros(file: BinaryIO, offset: int, end_offset: int) -> None:
    for chunk_offset in range(offset, end_offset, WRITE_CHUNK_BYTES):
        file.seek(chunk_offset)
        file.write(bytes(min(WRITE_CHUNK_BYTES, end_offset - chunk_offset)))
