from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError

from rabiang.core.errors import InvalidInputError, TooLargeError
from rabiang.files.errors import FileErrorCode
from rabiang.files.limits import MAX_IMAGE_PIXELS

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
THUMBNAIL_SIDE_PIXELS = 480
THUMBNAIL_MIME = "image/webp"
QUARTER_TURN_ORIENTATIONS = (5, 6, 7, 8)


@dataclass(frozen=True)
class ProcessedImage:
    content: BinaryIO
    thumbnail: BinaryIO
    mime: str
    width: int
    height: int


def has_location(image: Image.Image) -> bool:
    return ExifTags.IFD.GPSInfo in image.getexif() or b"GPS" in image.info.get("xmp", b"")


def encode_image(image: Image.Image, image_format: str, quality: int) -> BytesIO:
    """Encode upright and without EXIF or XMP."""
    output = BytesIO()
    ImageOps.exif_transpose(image).save(output, image_format, quality=quality, exif=b"", xmp=b"")
    output.seek(0)
    return output


def shrink_image(image: Image.Image) -> Image.Image:
    """`Image.thumbnail` rounds the height of a very wide image to zero."""
    scale = min(1, THUMBNAIL_SIDE_PIXELS / max(image.size))
    width, height = (max(1, round(side * scale)) for side in image.size)
    image.draft(None, (2 * width, 2 * height))
    return image.resize((width, height), reducing_gap=2)


def build_image_too_large_error() -> TooLargeError:
    return TooLargeError(
        FileErrorCode.IMAGE_TOO_LARGE, f"the image exceeds max_pixels={MAX_IMAGE_PIXELS}"
    )


def process_image(source: BinaryIO) -> ProcessedImage | None:
    """Make a thumbnail and remove the location. Return None when `source` is not an image.

    An image without a location is kept byte for byte.
    """
    try:
        image = Image.open(source, formats=IMAGE_FORMATS)
        width, height = image.size
        if width * height > MAX_IMAGE_PIXELS:
            raise build_image_too_large_error()
        # MPO is a JPEG with extra frames, which many phone cameras write.
        image_format = "JPEG" if image.format == "MPO" else str(image.format)
        if image.getexif().get(ExifTags.Base.Orientation) in QUARTER_TURN_ORIENTATIONS:
            width, height = height, width
        content = encode_image(image, image_format, quality=92) if has_location(image) else source
        thumbnail = encode_image(shrink_image(image), "WEBP", quality=75)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise build_image_too_large_error() from error
    # The AVIF decoder raises RuntimeError.
    except (OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            FileErrorCode.FILE_UNREADABLE, f"the image is damaged: {error}", field="file"
        ) from error
    return ProcessedImage(content, thumbnail, Image.MIME[image_format], width, height)
