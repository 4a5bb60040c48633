"""Erases the metadata of an ISO base media file (MP4, MOV, M4V or 3GP) in place.

Such a file is a tree of boxes, each headed by its size and its type. An erased box becomes a
zero-filled `free` box of the same size, so the offsets of the samples stay valid.
"""

import os
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import BinaryIO

# Android writes the location to `udta`, Apple to `meta` or `udta`, and editors to XMP in `uuid`.
# The padding boxes can hold a superseded copy of any of them.
METADATA_BOX_TYPES = {b"udta", b"meta", b"uuid", b"free", b"skip"}
CONTAINER_BOX_TYPES = {b"moov", b"trak", b"mdia", b"minf", b"moof", b"traf"}
# A fragmented file has about 10 boxes for each second. The limit bounds the time of one file.
MAX_BOX_COUNT = 100_000
WRITE_CHUNK_BYTES = 1024 * 1024


class TooManyBoxesError(ValueError):
    pass


@dataclass(frozen=True)
class Box:
    type: bytes
    offset: int
    payload_offset: int
    end_offset: int


def erase_video_metadata(path: Path) -> None:
    with path.open("r+b") as file:
        boxes = iterate_boxes(file)
        for box in islice(boxes, MAX_BOX_COUNT):
            if box.type in METADATA_BOX_TYPES:
                erase_box(file, box)
        if next(boxes, None):
            raise TooManyBoxesError(f"the file has more than {MAX_BOX_COUNT} boxes")


def iterate_boxes(file: BinaryIO) -> Iterator[Box]:
    """Yield the top-level boxes, and the descendants of those in `CONTAINER_BOX_TYPES`."""
    ranges = [(0, file.seek(0, os.SEEK_END))]
    while ranges:
        offset, end_offset = ranges.pop()
        while box := read_box(file, offset, end_offset):
            yield box
            if box.type in CONTAINER_BOX_TYPES:
                ranges.append((box.payload_offset, box.end_offset))
            offset = box.end_offset


def read_box(file: BinaryIO, offset: int, parent_end_offset: int) -> Box | None:
    """Return None if no box starts at `offset`. A truncated box ends with its parent."""
    file.seek(offset)
    size, box_type = int.from_bytes(file.read(4)), file.read(4)
    payload_offset = offset + 8
    # Size 1 announces a 64-bit size, and size 0 extends the box to the end.
    if size == 1:
        size = int.from_bytes(file.read(8))
        payload_offset += 8
    elif size == 0:
        size = parent_end_offset - offset
    end_offset = min(offset + size, parent_end_offset)
    if end_offset < payload_offset:
        return None
    return Box(box_type, offset, payload_offset, end_offset)


def erase_box(file: BinaryIO, box: Box) -> None:
    file.seek(box.offset + 4)
    file.write(b"free")
    file.seek(box.payload_offset)
    for offset in range(box.payload_offset, box.end_offset, WRITE_CHUNK_BYTES):
        file.write(bytes(min(WRITE_CHUNK_BYTES, box.end_offset - offset)))
