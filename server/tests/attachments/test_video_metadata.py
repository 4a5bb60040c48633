import tracemalloc

import pytest

from liwan.attachments.video_metadata import MAX_BOX_COUNT, erase_video_metadata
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
        erase_video_metadata(path)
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
    erase_video_metadata(path)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 3_000_000


def test_video_with_too_many_boxes_is_refused(owner):
    content = MP4_HEADER + build_box(b"wide") * MAX_BOX_COUNT + MOVIE

    response = post_file(owner, "party", create_party(owner)["id"], content)

    assert get_error(response) == (415, "unsupported_media_type")
