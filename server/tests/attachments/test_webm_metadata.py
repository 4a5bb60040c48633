import pytest

from liwan.attachments import video_metadata
from liwan.attachments.iso_boxes import UnsupportedVideoError
from tests.support.attachments import create_attachment
from tests.support.factories import create_party

LOCATION = b"+29.3759+047.9774/"
SEGMENT_ID = b"\x18\x53\x80\x67"
CLUSTER_ID = b"\x1f\x43\xb6\x75"
UNKNOWN_SIZE = b"\x01" + b"\xff" * 7


def build_element(element_id, *children):
    payload = b"".join(children)
    return element_id + (0x4000 | len(payload)).to_bytes(2) + payload


HEADER = build_element(b"\x1a\x45\xdf\xa3", b"\x42\x82\x84webm")
TAGS = build_element(b"\x12\x54\xc3\x67", b"LOCATION", LOCATION)
BLOCK = build_element(b"\xa3", build_element(b"\xec", b"frame bytes that resemble an element"))
CLUSTER = build_element(CLUSTER_ID, BLOCK)


@pytest.fixture
def erase_metadata(tmp_path):
    def erase_content(content):
        path = tmp_path / "video"
        path.write_bytes(content)
        video_metadata.erase_webm_metadata(path)
        return path.read_bytes()

    return erase_content


def test_downloaded_video_has_no_location(owner):
    content = HEADER + build_element(SEGMENT_ID, TAGS, CLUSTER)
    attachment = create_attachment(owner, "party", create_party(owner)["id"], content)

    downloaded_content = owner.get(f"/attachments/{attachment['id']}/content").content

    assert (LOCATION in downloaded_content, len(downloaded_content)) == (False, len(content))


def test_tags_become_padding_of_the_same_size(erase_metadata):
    padding_size = len(TAGS) - 9
    padding = b"\xec\x01" + padding_size.to_bytes(7) + bytes(padding_size)

    content = erase_metadata(HEADER + build_element(SEGMENT_ID, CLUSTER, TAGS, CLUSTER))

    assert content == HEADER + build_element(SEGMENT_ID, CLUSTER, padding, CLUSTER)


@pytest.mark.parametrize(
    "elements",
    [
        SEGMENT_ID + UNKNOWN_SIZE + CLUSTER_ID + UNKNOWN_SIZE + BLOCK + TAGS,
        build_element(SEGMENT_ID, build_element(b"\xec", TAGS)),
        build_element(SEGMENT_ID, CLUSTER, TAGS)[:-1],
    ],
    ids=["unknown-sizes", "padding", "truncated"],
)
def test_location_is_erased_in_every_layout(erase_metadata, elements):
    assert LOCATION[:8] not in erase_metadata(HEADER + elements)


def test_video_with_too_many_elements_is_unsupported(erase_metadata, monkeypatch):
    monkeypatch.setattr(video_metadata, "MAX_ELEMENT_COUNT", 10)

    with pytest.raises(UnsupportedVideoError):
        erase_metadata(HEADER + build_element(SEGMENT_ID, CLUSTER * 10, TAGS))
