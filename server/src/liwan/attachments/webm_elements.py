"""Reads a WebM file, which is a tree of EBML elements, each headed by its id and its size."""

import os
from collections.abc import Iterator
from dataclasses import dataclass
from typing import BinaryIO

SEGMENT_ID = 0x18538067


@dataclass(frozen=True)
class Element:
    id: int
    offset: int
    end_offset: int


def iterate_elements(file: BinaryIO) -> Iterator[Element]:
    """Yield the top-level elements and the children of segments, until the data is malformed.

    A live recorder writes clusters of unknown size. Their children are yielded too, because
    reading them is the only way to find the next element.
    """
    file_size = file.seek(0, os.SEEK_END)
    offset = 0
    while offset < file_size:
        file.seek(offset)
        encoded_id, encoded_size = read_variable_integer(file), read_variable_integer(file)
        if not encoded_id or not encoded_size:
            return
        element_id, size = int.from_bytes(encoded_id), decode_size(encoded_size)
        payload_offset = file.tell()
        if element_id == SEGMENT_ID or size is None:
            element = Element(element_id, offset, payload_offset)
        else:
            element = Element(element_id, offset, min(payload_offset + size, file_size))
        yield element
        offset = element.end_offset


def read_variable_integer(file: BinaryIO) -> bytes:
    """Return no bytes if the integer is invalid. Its leading zero bits count its further bytes."""
    first_byte = file.read(1)
    if first_byte in (b"", b"\x00"):
        return b""
    return first_byte + file.read(8 - first_byte[0].bit_length())


def decode_size(encoded_size: bytes) -> int | None:
    """Return None for an unknown size, whose value bits are all set."""
    value_mask = (1 << 7 * len(encoded_size)) - 1
    size = int.from_bytes(encoded_size) & value_mask
    return None if size == value_mask else size
