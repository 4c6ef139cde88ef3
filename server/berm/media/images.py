"""Turns an uploaded image into a JPEG that is safe to store. CPU-bound: call it in a thread."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO
from threading import BoundedSemaphore

from PIL import ExifTags, Image, ImageOps

from berm.errors import ApiError, ErrorCode
from berm.limits import IMAGE_MAX_PIXELS
from berm.media.jpeg import strip_jpeg_metadata

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80
UPRIGHT_ORIENTATION = 1
# A decoded image takes up to 4 bytes for each of IMAGE_MAX_PIXELS, so this bounds the memory.
DECODER_SLOTS = BoundedSemaphore(2)


@dataclass(frozen=True)
class JpegImage:
    content: bytes
    width: int
    height: int


@contextmanager
def open_image(content: bytes) -> Iterator[Image.Image]:
    """Read only the header, so that an image over the pixel limit is refused before decoding."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > IMAGE_MAX_PIXELS:
                raise Image.DecompressionBombError
            with DECODER_SLOTS:
                yield image
    except Image.DecompressionBombError as error:
        message = f"The image has more than {IMAGE_MAX_PIXELS} pixels"
        raise ApiError(ErrorCode.INVALID_IMAGE, message) from error
    # Pillow reports a corrupt PNG chunk or EXIF block as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        message = "The file is not a complete JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.INVALID_IMAGE, message) from error


def encode_jpeg(image: Image.Image, long_edge: int) -> JpegImage:
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    # Pillow resizes palette images without interpolation.
    if image.mode not in ("RGB", "RGBA", "L"):
        image = image.convert("RGBA")
    if (scale := long_edge / max(image.size)) < 1:
        size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))
        # A JPEG is then decoded at 1/2, 1/4 or 1/8 scale, where that still covers `size`.
        image.draft(None, size)
        image = image.resize(size, reducing_gap=2)
    ImageOps.exif_transpose(image, in_place=True)
    # A new image carries none of the source's metadata, and shows white behind transparency.
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image if image.mode == "RGBA" else None)
    output = BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return JpegImage(output.getvalue(), *flattened.size)


def normalise_image(content: bytes, long_edge: int) -> JpegImage:
    """Return an upright JPEG without metadata, at most `long_edge` pixels and never upscaled."""
    with open_image(content) as image:
        return encode_jpeg(image, long_edge)


def normalise_photo(content: bytes, long_edge: int) -> JpegImage:
    """Like `normalise_image`, but a JPEG that the app already resized keeps its pixel data.

    That pixel data is not decoded here; making the thumbnail verifies it.
    """
    with open_image(content) as image:
        is_final = (
            image.format == "JPEG"
            and image.mode == "RGB"
            and max(image.size) <= long_edge
            and image.getexif().get(ExifTags.Base.Orientation) in (None, UPRIGHT_ORIENTATION)
        )
        if is_final and (stripped := strip_jpeg_metadata(content)):
            return JpegImage(stripped, *image.size)
        return encode_jpeg(image, long_edge)
