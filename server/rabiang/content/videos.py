"""Reads an MP4 or QuickTime file's header (ISO/IEC 14496-12), without decoding it."""

import struct
from collections.abc import Iterator

VIDEO_EXTENSIONS_BY_MIME = {"video/mp4": "mp4", "video/quicktime": "mov"}
# H.264 and HEVC are the codecs that both iOS and Android decode.
PLAYABLE_CODECS = frozenset({b"avc1", b"avc3", b"hvc1"})
SAMPLE_DESCRIPTION_PATH = (b"moov", b"trak", b"mdia", b"minf", b"stbl", b"stsd")
MOVIE_HEADER_PATH = (b"moov", b"mvhd")
MAX_SIBLING_BOX_COUNT = 1_000
MAX_VIDEO_SECONDS = 24 * 60 * 60


class UnplayableVideoError(ValueError):
    pass


def iterate_boxes(content: memoryview) -> Iterator[tuple[bytes, memoryview]]:
    offset = 0
    for _ in range(MAX_SIBLING_BOX_COUNT):
        if offset + 8 > len(content):
            return
        size, box_type = struct.unpack_from(">I4s", content, offset)
        header_size = 8
        if size == 1:
            (size,) = struct.unpack_from(">Q", content, offset + 8)
            header_size = 16
        elif size == 0:
            size = len(content) - offset
        if size < header_size or offset + size > len(content):
            raise UnplayableVideoError(f"box at offset={offset} has invalid size={size}")
        yield box_type, content[offset + header_size : offset + size]
        offset += size


def find_boxes(content: memoryview, path: tuple[bytes, ...]) -> list[memoryview]:
    boxes = [payload for box_type, payload in iterate_boxes(content) if box_type == path[0]]
    if len(path) == 1:
        return boxes
    return [descendant for box in boxes for descendant in find_boxes(box, path[1:])]


def read_video_seconds(content: bytes) -> int | None:
    """Return the length, or None when the header states none. Raise `UnplayableVideoError`."""
    view = memoryview(content)
    try:
        # The codec is the type of a sample description's first entry.
        codecs = {bytes(box[12:16]) for box in find_boxes(view, SAMPLE_DESCRIPTION_PATH)}
        if codecs.isdisjoint(PLAYABLE_CODECS):
            raise UnplayableVideoError(f"no playable codec among {sorted(codecs)}")
        header = find_boxes(view, MOVIE_HEADER_PATH)[0]
        is_version_1 = header[0] == 1
        timescale, duration = struct.unpack_from(">20xIQ" if is_version_1 else ">12xII", header)
        seconds: float = duration / timescale
    except (struct.error, IndexError, ZeroDivisionError) as error:
        raise UnplayableVideoError(f"damaged header: {error}") from error
    return max(1, round(seconds)) if 0 < seconds <= MAX_VIDEO_SECONDS else None
