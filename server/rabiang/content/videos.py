"""Reads an MP4 or QuickTime file's header (ISO/IEC 14496-12), without decoding it."""

import asyncio
import struct
from collections.abc import Awaitable, Callable, Iterator

VIDEO_EXTENSIONS_BY_MIME = {"video/mp4": "mp4", "video/quicktime": "mov"}
# H.264 and HEVC are the codecs that both iOS and Android decode.
PLAYABLE_CODECS = frozenset({b"avc1", b"avc3", b"hvc1"})
SAMPLE_DESCRIPTION_PATH = (b"trak", b"mdia", b"minf", b"stbl", b"stsd")
MOVIE_HEADER_PATH = (b"mvhd",)
MAX_BOX_HEADER_BYTES = 16
# The `moov` box indexes every frame, and takes about 2 MB for an hour of video.
MAX_MOVIE_BOX_BYTES = 32 * 1024 * 1024
MAX_SIBLING_BOX_COUNT = 1_000
# Each costs a request to the storage. Only a fragmented file has more, all after its `moov`.
MAX_TOP_LEVEL_BOX_COUNT = 32
MAX_VIDEO_SECONDS = 24 * 60 * 60

RangeReader = Callable[[range], Awaitable[bytes]]


class UnplayableVideoError(ValueError):
    pass


def parse_box_header(
    header: bytes | memoryview, offset: int, parent_size: int
) -> tuple[bytes, range]:
    """Return the type of the box that starts at `offset`, and the range of its payload."""
    size, box_type = struct.unpack_from(">I4s", header)
    header_size = 8
    if size == 1:
        (size,) = struct.unpack_from(">Q", header, 8)
        header_size = 16
    elif size == 0:
        size = parent_size - offset
    if size < header_size or offset + size > parent_size:
        raise UnplayableVideoError(f"box at offset={offset} has invalid size={size}")
    return box_type, range(offset + header_size, offset + size)


def iterate_boxes(content: memoryview) -> Iterator[tuple[bytes, memoryview]]:
    offset = 0
    for _ in range(MAX_SIBLING_BOX_COUNT):
        if offset + 8 > len(content):
            return
        box_type, payload = parse_box_header(content[offset:], offset, len(content))
        yield box_type, content[payload.start : payload.stop]
        offset = payload.stop


def find_boxes(content: memoryview, path: tuple[bytes, ...]) -> list[memoryview]:
    boxes = [payload for box_type, payload in iterate_boxes(content) if box_type == path[0]]
    if len(path) == 1:
        return boxes
    return [descendant for box in boxes for descendant in find_boxes(box, path[1:])]


async def read_movie_box(read_range: RangeReader, size_bytes: int) -> bytes:
    """Return the payload of `moov`. The other top-level boxes are checked for truncation only."""
    offset, movie = 0, range(0)
    for _ in range(MAX_TOP_LEVEL_BOX_COUNT):
        if offset + 8 > size_bytes:
            break
        header = await read_range(range(offset, min(offset + MAX_BOX_HEADER_BYTES, size_bytes)))
        box_type, payload = parse_box_header(header, offset, size_bytes)
        if box_type == b"moov":
            movie = payload
        offset = payload.stop
    if not 0 < len(movie) <= MAX_MOVIE_BOX_BYTES:
        raise UnplayableVideoError(f"moov size={len(movie)} is outside 1..{MAX_MOVIE_BOX_BYTES}")
    return await read_range(movie)


def parse_video_seconds(movie: memoryview) -> int | None:
    # The codec is the type of a sample description's first entry.
    codecs = {bytes(box[12:16]) for box in find_boxes(movie, SAMPLE_DESCRIPTION_PATH)}
    if codecs.isdisjoint(PLAYABLE_CODECS):
        raise UnplayableVideoError(f"no playable codec among {sorted(codecs)}")
    header = find_boxes(movie, MOVIE_HEADER_PATH)[0]
    is_version_1 = header[0] == 1
    timescale, duration = struct.unpack_from(">20xIQ" if is_version_1 else ">12xII", header)
    seconds: float = duration / timescale
    return max(1, round(seconds)) if 0 < seconds <= MAX_VIDEO_SECONDS else None


async def read_video_seconds(read_range: RangeReader, size_bytes: int) -> int | None:
    """Return the length, or None when the header states none. Raise `UnplayableVideoError`."""
    try:
        movie = await read_movie_box(read_range, size_bytes)
        return await asyncio.to_thread(parse_video_seconds, memoryview(movie))
    except (struct.error, IndexError, ZeroDivisionError) as error:
        raise UnplayableVideoError(f"damaged header: {error}") from error
