"""Locates the samples of the timed metadata tracks of an ISO base media file."""

from collections.abc import Iterator
from itertools import islice
from typing import BinaryIO

from liwan.attachments.iso_boxes import Box, PayloadReader, read_box

# Apple's `mebx`, Android's `mett`, GoPro's `gpmd` and Google's `camm` tracks have the handler
# `meta`. Some cameras also use `camm` as the handler.
METADATA_HANDLER_TYPES = {b"meta", b"camm"}

# The flags that announce the optional fields of `tfhd`.
HAS_BASE_OFFSET = 0x1
HAS_DESCRIPTION_INDEX = 0x2
HAS_DEFAULT_DURATION = 0x8
HAS_DEFAULT_SIZE = 0x10
IS_RELATIVE_TO_FRAGMENT = 0x20000

# The flags that announce the optional fields of `trun`, and the columns of its table.
HAS_DATA_OFFSET = 0x1
HAS_FIRST_SAMPLE_FLAGS = 0x4
HAS_DURATIONS = 0x100
HAS_SIZES = 0x200
RUN_COLUMN_FLAGS = 0xF00


def iterate_metadata_ranges(file: BinaryIO, root: Box) -> Iterator[range]:
    """Yield the byte ranges that hold the values of metadata tracks."""
    tracks = [track for track in root.find_all(b"moov", b"trak") if is_metadata_track(file, track)]
    boxed_track_ids = {read_track_id(file, track) for track in tracks if is_boxed(file, track)}
    for track_id, byte_range in iterate_sample_ranges(file, root, tracks):
        if track_id in boxed_track_ids:
            yield from iterate_boxed_values(file, byte_range, root.end_offset)
        else:
            yield byte_range


def iterate_sample_ranges(
    file: BinaryIO, root: Box, tracks: list[Box]
) -> Iterator[tuple[int, range]]:
    """Yield the track id and the byte range of each chunk and each run of `tracks`."""
    if not tracks:
        return
    track_ids = set()
    for track in tracks:
        track_id = read_track_id(file, track)
        track_ids.add(track_id)
        for byte_range in iterate_chunks(file, track.get_descendant(b"mdia", b"minf", b"stbl")):
            yield track_id, byte_range

    default_sizes = read_default_sample_sizes(file, root)
    for fragment in root.find_all(b"moof"):
        for track_id, byte_range in iterate_runs(file, fragment, default_sizes):
            if track_id in track_ids:
                yield track_id, byte_range


def is_boxed(file: BinaryIO, track: Box) -> bool:
    """Return whether `track` has Apple's `mebx` format, whose samples consist of boxes."""
    for descriptions in track.find_all(b"mdia", b"minf", b"stbl", b"stsd"):
        # The version, the flags and the entry count precede the first entry.
        entry = read_box(file, descriptions.payload_offset + 8, descriptions.end_offset)
        if entry and entry.type == b"mebx":
            return True
    return False


def iterate_boxed_values(file: BinaryIO, byte_range: range, file_size: int) -> Iterator[range]:
    """Yield `byte_range` without the size fields of its boxes.

    The type of such a box is a key id, and 0 means "no value", so a zeroed sample stays valid.
    """
    offset, end_offset = max(byte_range.start, 0), min(byte_range.stop, file_size)
    while offset < end_offset and (box := read_box(file, offset, end_offset)):
        yield range(box.offset + 4, box.end_offset)
        offset = box.end_offset
    yield range(offset, end_offset)


def is_metadata_track(file: BinaryIO, track: Box) -> bool:
    for handler in track.find_all(b"mdia", b"hdlr"):
        reader = PayloadReader(file, handler)
        _component_type, handler_type = reader.read_bytes(4), reader.read_bytes(4)
        if handler_type in METADATA_HANDLER_TYPES:
            return True
    return False


def read_track_id(file: BinaryIO, track: Box) -> int:
    reader = PayloadReader(file, track.get_descendant(b"tkhd"))
    _timestamps = reader.read_bytes(16 if reader.version == 1 else 8)
    return reader.read_integer()


def iterate_chunks(file: BinaryIO, sample_table: Box) -> Iterator[range]:
    """Yield the byte range of each chunk, which is a run of adjacent samples."""
    # Android's muxer writes no tables for a track that received no samples.
    if not sample_table.find_all(b"stco") and not sample_table.find_all(b"co64"):
        return

    reader = PayloadReader(file, sample_table.get_descendant(b"stsc"))
    # A row applies from its first chunk until the first chunk of the next row.
    sample_counts_by_first_chunk = {
        first_chunk: sample_count
        for first_chunk, sample_count, _ in reader.read_table("III", reader.read_integer())
    }

    reader = PayloadReader(file, sample_table.get_descendant(b"stsz"))
    uniform_size, total_sample_count = reader.read_integer(), reader.read_integer()
    size_rows = reader.read_table("I", 0 if uniform_size else total_sample_count)

    box_type, row_format = (b"co64", "Q") if sample_table.find_all(b"co64") else (b"stco", "I")
    reader = PayloadReader(file, sample_table.get_descendant(box_type))
    offset_rows = reader.read_table(row_format, reader.read_integer())

    sample_count = 0
    for chunk_number, (offset,) in enumerate(offset_rows, start=1):
        sample_count = sample_counts_by_first_chunk.get(chunk_number, sample_count)
        if uniform_size:
            chunk_size = uniform_size * sample_count
        else:
            chunk_size = sum(size for (size,) in islice(size_rows, sample_count))
        yield range(offset, offset + chunk_size)


def read_default_sample_sizes(file: BinaryIO, root: Box) -> dict[int, int]:
    """Return the default sample size in fragments, by track id."""
    sizes_by_track_id = {}
    for box in root.find_all(b"moov", b"mvex", b"trex"):
        [(track_id, _index, _duration, size)] = PayloadReader(file, box).read_table("IIII", 1)
        sizes_by_track_id[track_id] = size
    return sizes_by_track_id


def iterate_runs(
    file: BinaryIO, fragment: Box, default_sizes: dict[int, int]
) -> Iterator[tuple[int, range]]:
    """Yield the track id and the byte range of each run of samples in `fragment`.

    A run without an offset of its own follows the previous run, which can be another track's.
    """
    offset = fragment.offset
    for track_fragment in fragment.find_all(b"traf"):
        header = PayloadReader(file, track_fragment.get_descendant(b"tfhd"))
        track_id = header.read_integer()
        if header.flags & HAS_BASE_OFFSET:
            offset = header.read_integer(8)
        elif header.flags & IS_RELATIVE_TO_FRAGMENT:
            offset = fragment.offset
        base_offset = offset
        default_size = read_default_size(header, default_sizes.get(track_id, 0))

        for run in track_fragment.find_all(b"trun"):
            data_offset, run_size = read_run(PayloadReader(file, run), default_size)
            if data_offset is not None:
                offset = base_offset + data_offset
            yield track_id, range(offset, offset + run_size)
            offset += run_size


def read_default_size(header: PayloadReader, track_default_size: int) -> int:
    """Read the fields of `tfhd` that follow the base offset, and return the sample size."""
    if header.flags & HAS_DESCRIPTION_INDEX:
        header.read_integer()
    if header.flags & HAS_DEFAULT_DURATION:
        header.read_integer()
    return header.read_integer() if header.flags & HAS_DEFAULT_SIZE else track_default_size


def read_run(run: PayloadReader, default_size: int) -> tuple[int | None, int]:
    """Return the data offset of a `trun` box, if it has one, and the total size of its samples."""
    sample_count = run.read_integer()
    data_offset = run.read_integer(signed=True) if run.flags & HAS_DATA_OFFSET else None
    if run.flags & HAS_FIRST_SAMPLE_FLAGS:
        run.read_integer()
    if not run.flags & HAS_SIZES:
        return data_offset, default_size * sample_count
    rows = run.read_table("I" * (run.flags & RUN_COLUMN_FLAGS).bit_count(), sample_count)
    size_column = 1 if run.flags & HAS_DURATIONS else 0
    return data_offset, sum(row[size_column] for row in rows)
