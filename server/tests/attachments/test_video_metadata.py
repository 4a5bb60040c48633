import struct
import tracemalloc

import pytest

from liwan.attachments.iso_boxes import MAX_BOX_COUNT, UnsupportedVideoError
from liwan.attachments.video_metadata import erase_iso_metadata
from tests.support.actor import get_error
from tests.support.attachments import create_attachment, post_file
from tests.support.factories import create_party

LOCATION = b"+29.3759+047.9774/"


def build_box(box_type, *children):
    payload = b"".join(children)
    return (len(payload) + 8).to_bytes(4) + box_type + payload


MP4_HEADER = build_box(b"ftyp", b"mp42", bytes(4), b"isommp42")
MOV_HEADER = build_box(b"ftyp", b"qt  ", bytes(4), b"qt  ")
SAMPLES = build_box(b"mdat", build_box(b"udta", b"sample bytes that resemble a box"))
TRACK = build_box(b"trak", build_box(b"tkhd", b"rotation"))
ANDROID_LOCATION = build_box(b"udta", build_box(b"\xa9xyz", b"\x00\x12\x15\xc7", LOCATION))
APPLE_LOCATION = build_box(
    b"meta",
    build_box(b"keys", build_box(b"mdta", b"com.apple.quicktime.location.ISO6709")),
    build_box(b"ilst", build_box(b"\x00\x00\x00\x01", build_box(b"data", LOCATION))),
)
MOVIE = build_box(b"moov", TRACK, ANDROID_LOCATION)


@pytest.fixture
def erase_metadata(tmp_path):
    def erase_content(content):
        path = tmp_path / "video"
        path.write_bytes(content)
        erase_iso_metadata(path)
        return path.read_bytes()

    return erase_content


@pytest.mark.parametrize(
    "content",
    [
        MP4_HEADER + SAMPLES + MOVIE,
        MOV_HEADER + SAMPLES + build_box(b"moov", TRACK, APPLE_LOCATION),
    ],
    ids=["android", "apple"],
)
def test_downloaded_video_has_no_location(owner, content):
    attachment = create_attachment(owner, "party", create_party(owner)["id"], content)

    downloaded_content = owner.get(f"/attachments/{attachment['id']}/content").content

    assert (LOCATION in downloaded_content, len(downloaded_content)) == (False, len(content))


@pytest.mark.parametrize(
    "boxes",
    [
        build_box(b"moov", build_box(b"trak", ANDROID_LOCATION)),
        build_box(b"uuid", bytes(16), LOCATION),
        build_box(b"free", MOVIE),
        (1).to_bytes(4) + b"mdat" + (20).to_bytes(8) + b"data" + MOVIE,
        bytes(4) + MOVIE[4:],
        build_box(b"moov", ANDROID_LOCATION, TRACK)[:-4],
    ],
    ids=["track", "xmp", "padding", "64-bit-size", "zero-size", "truncated"],
)
def test_location_is_erased_in_every_layout(erase_metadata, boxes):
    assert LOCATION not in erase_metadata(MP4_HEADER + boxes)


def test_samples_and_tracks_keep_their_bytes_and_offsets(erase_metadata):
    padding = build_box(b"free", bytes(len(ANDROID_LOCATION) - 8))

    content = erase_metadata(MP4_HEADER + MOVIE + SAMPLES)

    assert content == MP4_HEADER + build_box(b"moov", TRACK, padding) + SAMPLES


def test_large_box_is_erased_in_bounded_memory(tmp_path):
    path = tmp_path / "video"
    path.write_bytes(MP4_HEADER + build_box(b"udta", bytes(20_000_000)))

    tracemalloc.start()
    erase_iso_metadata(path)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 3_000_000


def test_video_with_too_many_boxes_is_refused(owner):
    content = MP4_HEADER + build_box(b"wide") * MAX_BOX_COUNT + MOVIE

    response = post_file(owner, "party", create_party(owner)["id"], content)

    assert get_error(response) == (415, "unsupported_media_type")


def build_full_box(box_type, field_format, *values, flags=0):
    return build_box(box_type, struct.pack(f">I{field_format}", flags, *values))


def build_track(handler_type, *sample_tables, track_id=1):
    handler = build_full_box(b"hdlr", "I4s", 0, handler_type)
    media = build_box(b"mdia", handler, build_box(b"minf", build_box(b"stbl", *sample_tables)))
    return build_box(b"trak", build_full_box(b"tkhd", "III", 0, 0, track_id), media)


FRAME = b"video frame"
INTERLEAVED_SAMPLES = build_box(b"mdat", LOCATION * 2, FRAME, LOCATION, FRAME)
ERASED_SAMPLES = INTERLEAVED_SAMPLES.replace(LOCATION, bytes(len(LOCATION)))
FIRST_OFFSET = len(MP4_HEADER) + 8
SECOND_OFFSET = FIRST_OFFSET + len(LOCATION * 2 + FRAME)
SAMPLE_COUNTS = build_full_box(b"stsc", "7I", 2, 1, 2, 1, 2, 1, 1)
SAMPLE_SIZES = build_full_box(b"stsz", "5I", 0, 3, *[len(LOCATION)] * 3)
CHUNK_OFFSETS = build_full_box(b"stco", "3I", 2, FIRST_OFFSET, SECOND_OFFSET)
SAMPLE_TABLES = [SAMPLE_COUNTS, SAMPLE_SIZES, CHUNK_OFFSETS]


def build_video(track):
    return MP4_HEADER + INTERLEAVED_SAMPLES + build_box(b"moov", track)


@pytest.mark.parametrize(
    "track",
    [
        build_track(b"meta", *SAMPLE_TABLES),
        build_track(b"camm", *SAMPLE_TABLES),
        build_track(
            b"meta", SAMPLE_COUNTS, build_full_box(b"stsz", "II", len(LOCATION), 3), CHUNK_OFFSETS
        ),
        build_track(
            b"meta",
            SAMPLE_COUNTS,
            SAMPLE_SIZES,
            build_full_box(b"co64", "I3Q", 3, FIRST_OFFSET, SECOND_OFFSET, 2**64 - 1),
        ),
    ],
    ids=["meta", "camm", "uniform-size", "64-bit-offsets-past-the-end"],
)
def test_only_the_samples_of_a_metadata_track_are_zeroed(erase_metadata, track):
    content = erase_metadata(build_video(track))

    assert content == MP4_HEADER + ERASED_SAMPLES + build_box(b"moov", track)


def test_metadata_track_without_sample_tables_is_kept(erase_metadata):
    content = build_video(build_track(b"meta"))

    assert erase_metadata(content) == content


def build_apple_video(chunk, *, offset=FIRST_OFFSET):
    track = build_track(
        b"meta",
        build_box(b"stsd", struct.pack(">II", 0, 1), build_box(b"mebx")),
        build_full_box(b"stsc", "4I", 1, 1, 1, 1),
        build_full_box(b"stsz", "II", len(chunk), 1),
        build_full_box(b"co64", "IQ", 1, offset),
    )
    return MP4_HEADER + build_box(b"mdat", chunk, FRAME) + build_box(b"moov", track)


def test_apple_samples_keep_their_box_sizes_and_get_the_unused_key(erase_metadata):
    sample = build_box((1).to_bytes(4), LOCATION)
    empty_sample = build_box((0).to_bytes(4), bytes(len(LOCATION)))

    assert erase_metadata(build_apple_video(sample * 2)) == build_apple_video(empty_sample * 2)


def test_apple_sample_that_is_not_a_box_is_zeroed(erase_metadata):
    sample = (2).to_bytes(4) + LOCATION

    assert erase_metadata(build_apple_video(sample)) == build_apple_video(bytes(len(sample)))


def test_apple_sample_past_the_end_of_the_file_is_skipped(erase_metadata):
    content = build_apple_video(FRAME, offset=2**64 - 1)

    assert erase_metadata(content) == content


@pytest.mark.parametrize("handler_type", [b"vide", b"soun", b"sbtl"])
def test_samples_of_other_tracks_are_kept(erase_metadata, handler_type):
    content = build_video(build_track(handler_type, *SAMPLE_TABLES))

    assert erase_metadata(content) == content


@pytest.mark.parametrize(
    "sample_tables",
    [
        [SAMPLE_COUNTS, CHUNK_OFFSETS],
        [SAMPLE_COUNTS, SAMPLE_SIZES, build_full_box(b"stco", "I", 2**32 - 1)],
        [SAMPLE_COUNTS, build_full_box(b"stsz", "II", 2**32 - 1, 3), CHUNK_OFFSETS],
    ],
    ids=["missing-table", "truncated-table", "overlapping-chunks"],
)
def test_malformed_metadata_track_is_unsupported(erase_metadata, sample_tables):
    with pytest.raises(UnsupportedVideoError):
        erase_metadata(build_video(build_track(b"meta", *sample_tables)))


EMPTY_SAMPLE_TABLES = [
    build_full_box(b"stsc", "I", 0),
    build_full_box(b"stsz", "II", 0, 0),
    build_full_box(b"stco", "I", 0),
]
FRAGMENTED_MOVIE = build_box(
    b"moov",
    build_track(b"vide", *EMPTY_SAMPLE_TABLES, track_id=1),
    build_track(b"meta", *EMPTY_SAMPLE_TABLES, track_id=2),
    build_box(b"mvex", build_full_box(b"trex", "5I", 2, 1, 0, len(LOCATION), 0)),
)
FRAGMENT_SAMPLES = build_box(b"mdat", FRAME, LOCATION * 2, FRAME)
VIDEO_FRAGMENT = build_box(
    b"traf",
    build_full_box(b"tfhd", "IQ", 1, FIRST_OFFSET, flags=0x1),
    build_full_box(b"trun", "III", 1, 0, len(FRAME), flags=0x204),
)
OFFSET_FROM_FRAGMENT = -len(LOCATION * 2 + FRAME + FRAGMENTED_MOVIE)


@pytest.mark.parametrize(
    ("header", "run"),
    [
        (build_full_box(b"tfhd", "I", 2), build_full_box(b"trun", "I", 2)),
        (
            build_full_box(b"tfhd", "4I", 2, 1, 30, len(LOCATION * 2), flags=0x1A),
            build_full_box(b"trun", "I", 1),
        ),
        (
            build_full_box(b"tfhd", "I", 2, flags=0x20000),
            build_full_box(b"trun", "Ii4I", 2, OFFSET_FROM_FRAGMENT, 1, 30, 1, 6, flags=0x301),
        ),
    ],
    ids=["track-defaults", "fragment-defaults", "explicit-offset-and-sizes"],
)
def test_only_the_metadata_samples_of_a_fragment_are_zeroed(erase_metadata, header, run):
    fragment = build_box(b"moof", VIDEO_FRAGMENT, build_box(b"traf", header, run))
    content = MP4_HEADER + FRAGMENT_SAMPLES + FRAGMENTED_MOVIE + fragment

    assert erase_metadata(content) == content.replace(LOCATION, bytes(len(LOCATION)))
