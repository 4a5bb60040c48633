"""Reads an ISO base media file (MP4, MOV, M4V or 3GP), which is a tree of sized, typed boxes."""

import os
import struct
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import BinaryIO

CONTAINER_BOX_TYPES = {b"moov", b"trak", b"mdia", b"minf", b"stbl", b"mvex", b"moof", b"traf"}
# A fragmented file has about 10 boxes for each second. The limits bound the cost of one file.
MAX_BOX_COUNT = 100_000
MAX_PAYLOAD_BYTES = 4 * 1024 * 1024


class UnsupportedVideoError(ValueError):
    """The video is malformed or exceeds a limit, so its location cannot be erased."""


@dataclass(frozen=True)
class Box:
    type: bytes
    offset: int
    payload_offset: int
    end_offset: int
    children: list["Box"] = field(default_factory=list)

    def find_all(self, *path: bytes) -> list["Box"]:
        """Return the descendants that `path`, a box type for each level, leads to."""
        boxes = [self]
        for box_type in path:
            boxes = [child for box in boxes for child in box.children if child.type == box_type]
        return boxes

    def get_descendant(self, *path: bytes) -> "Box":
        boxes = self.find_all(*path)
        if len(boxes) != 1:
            raise UnsupportedVideoError(f"box {self.type!r} has {len(boxes)} boxes at {path=}")
        return boxes[0]


def read_boxes(file: BinaryIO) -> list[Box]:
    """Return a root box for the whole file, followed by all of its descendants."""
    boxes = [Box(b"", 0, 0, file.seek(0, os.SEEK_END))]
    containers = boxes.copy()
    while containers:
        parent = containers.pop()
        offset = parent.payload_offset
        while box := read_box(file, offset, parent.end_offset):
            if len(boxes) > MAX_BOX_COUNT:
                raise UnsupportedVideoError(f"the file has more than {MAX_BOX_COUNT} boxes")
            boxes.append(box)
            parent.children.append(box)
            if box.type in CONTAINER_BOX_TYPES:
                containers.append(box)
            offset = box.end_offset
    return boxes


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


class PayloadReader:
    """Reads the fields of a box whose payload starts with a version and flags."""

    def __init__(self, file: BinaryIO, box: Box) -> None:
        payload_size = box.end_offset - box.payload_offset
        if payload_size > MAX_PAYLOAD_BYTES:
            raise UnsupportedVideoError(f"box {box.type!r} exceeds {MAX_PAYLOAD_BYTES} bytes")
        file.seek(box.payload_offset)
        self.remaining_payload = memoryview(file.read(payload_size))
        self.version = self.read_integer(1)
        self.flags = self.read_integer(3)

    def read_bytes(self, size: int) -> bytes:
        if size > len(self.remaining_payload):
            raise UnsupportedVideoError(f"a field of {size=} exceeds its box")
        content = self.remaining_payload[:size]
        self.remaining_payload = self.remaining_payload[size:]
        return bytes(content)

    def read_integer(self, size: int = 4, *, signed: bool = False) -> int:
        return int.from_bytes(self.read_bytes(size), signed=signed)

    def read_table(self, row_format: str, row_count: int) -> Iterator[tuple[int, ...]]:
        """Read rows of big-endian fields, which `row_format` lists as `struct` characters."""
        row = struct.Struct(f">{row_format}")
        return row.iter_unpack(self.read_bytes(row.size * row_count))
