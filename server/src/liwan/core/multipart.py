"""Streams a multipart body with one file to disk, in constant memory."""

import asyncio
import hashlib
from collections.abc import AsyncIterator, Awaitable, Callable
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from anyio import to_thread
from fastapi import Request
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import ClientDisconnect

from liwan.core.errors import ApiError, InvalidFieldError

FILE_FIELD_NAME = "file"
# The limit for the names and values of all text fields together.
MAX_FIELD_BYTES = 32 * 1024
IDLE_TIMEOUT_SECONDS = 60

Fields = dict[str, str]


@dataclass(frozen=True)
class ReceivedFile:
    path: Path
    # The client's file name. It is untrusted text and never part of a path.
    name: str
    size: int
    sha256: bytes


class MultipartReader:
    """Parses chunks. It keeps the text fields, and buffers file data until `flush_file_data`."""

    def __init__(self, boundary: bytes, max_file_bytes: int) -> None:
        self.max_file_bytes = max_file_bytes
        self.fields: Fields = {}
        self.file_name: str | None = None
        self.file_size = 0
        self.file_hash = hashlib.sha256()
        self.is_complete = False
        self.file_chunks: list[bytes] = []
        self.field_byte_count = 0
        self.headers: dict[bytes, bytes] = {}
        self.header_name = self.header_value = self.part_value = b""
        self.part_name = ""
        self.parser = MultipartParser(
            boundary,
            {
                "on_part_begin": self.headers.clear,
                "on_header_field": self.append_header_name,
                "on_header_value": self.append_header_value,
                "on_header_end": self.end_header,
                "on_headers_finished": self.begin_part_data,
                "on_part_data": self.append_part_data,
                "on_part_end": self.end_part,
                "on_end": self.end_body,
            },
        )

    def append_header_name(self, data: bytes, start: int, end: int) -> None:
        self.header_name += data[start:end]

    def append_header_value(self, data: bytes, start: int, end: int) -> None:
        self.header_value += data[start:end]

    def end_header(self) -> None:
        self.headers[self.header_name.lower()] = self.header_value
        self.header_name = self.header_value = b""

    def begin_part_data(self) -> None:
        _, options = parse_options_header(self.headers.get(b"content-disposition"))
        self.part_name = options.get(b"name", b"").decode(errors="replace")
        self.count_field_bytes(len(self.part_name))
        if self.part_name == FILE_FIELD_NAME:
            if self.file_name is not None:
                raise InvalidFieldError(FILE_FIELD_NAME, "duplicate", "the body has a second file")
            self.file_name = options.get(b"filename", b"").decode(errors="replace")

    def append_part_data(self, data: bytes, start: int, end: int) -> None:
        if self.part_name != FILE_FIELD_NAME:
            self.count_field_bytes(end - start)
            self.part_value += data[start:end]
            return
        self.file_size += end - start
        check_file_size(self.file_size, self.max_file_bytes)
        self.file_chunks.append(data[start:end])

    def count_field_bytes(self, byte_count: int) -> None:
        self.field_byte_count += byte_count
        if self.field_byte_count > MAX_FIELD_BYTES:
            raise InvalidFieldError(
                self.part_name, "too_long", f"the text fields exceed {MAX_FIELD_BYTES} bytes"
            )

    def end_part(self) -> None:
        if self.part_name != FILE_FIELD_NAME:
            self.fields[self.part_name] = self.part_value.decode(errors="replace")
        self.part_value = b""

    def end_body(self) -> None:
        self.is_complete = True

    def flush_file_data(self, output_file: BinaryIO) -> None:
        for chunk in self.file_chunks:
            self.file_hash.update(chunk)
            output_file.write(chunk)
        self.file_chunks.clear()


def check_file_size(byte_count: int, max_file_bytes: int) -> None:
    if byte_count > max_file_bytes:
        raise ApiError(
            "payload_too_large",
            f"the file exceeds {max_file_bytes} bytes",
            params={"maxBytes": max_file_bytes},
        )


def get_boundary(request: Request) -> bytes:
    media_type, options = parse_options_header(request.headers.get("Content-Type"))
    if media_type != b"multipart/form-data" or b"boundary" not in options:
        raise ApiError("unsupported_media_type", "Content-Type must be multipart/form-data")
    return options[b"boundary"]


async def iterate_chunks(request: Request) -> AsyncIterator[bytes]:
    chunks = request.stream()
    try:
        while chunk := await asyncio.wait_for(anext(chunks, b""), IDLE_TIMEOUT_SECONDS):
            yield chunk
    except (ClientDisconnect, TimeoutError) as error:
        raise InvalidFieldError("body", "invalid", "the client stopped sending the body") from error


async def receive_multipart(
    request: Request,
    output_path: Path,
    max_file_bytes: int,
    check_leading_fields: Callable[[Fields], Awaitable[None]],
) -> tuple[Fields, ReceivedFile]:
    """Write the part `file` to `output_path`, which the caller deletes.

    `check_leading_fields` runs when the file begins, and can refuse the rest of the body.
    """
    try:
        reader = MultipartReader(get_boundary(request), max_file_bytes)
        with output_path.open("xb") as output_file:
            async for chunk in iterate_chunks(request):
                had_file = reader.file_name is not None
                reader.parser.write(chunk)
                if reader.file_name is not None and not had_file and not reader.is_complete:
                    await check_leading_fields(reader.fields)
                await to_thread.run_sync(reader.flush_file_data, output_file)
    except FormParserError as error:
        raise InvalidFieldError("body", "invalid", "the multipart body is malformed") from error
    if not reader.is_complete:
        raise InvalidFieldError("body", "invalid", "the multipart body has no closing boundary")
    if reader.file_name is None or reader.file_size == 0:
        raise InvalidFieldError(FILE_FIELD_NAME, "required", "the file is missing or empty")
    file = ReceivedFile(output_path, reader.file_name, reader.file_size, reader.file_hash.digest())
    return reader.fields, file
