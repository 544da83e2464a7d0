"""Validates an uploaded JPEG, and re-encodes its pixels so that no metadata survives."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from baton.attachments.errors import (
    PhotoCorruptError,
    PhotoDimensionsError,
    PhotoFormatError,
    PhotoTooLargeError,
)

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PHOTO_SIDE = 1600
# Bounds the decoder's memory: a progressive JPEG is held at full size even when it is downscaled.
MAX_SOURCE_PIXEL_COUNT = 25_000_000
JPEG_QUALITY = 85

SIZE_ERROR_MESSAGE = f"file exceeds 5 MB ({MAX_PHOTO_BYTES} bytes)."
DIMENSIONS_ERROR_MESSAGE = (
    f"file exceeds {MAX_SOURCE_PIXEL_COUNT} pixels; downscale it to {MAX_PHOTO_SIDE} px a side."
)


@dataclass(frozen=True)
class Photo:
    content: bytes
    width: int
    height: int


def normalize_photo(content: bytes) -> Photo:
    """Return `content` as an upright sRGB JPEG of at most MAX_PHOTO_SIDE, without metadata."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(SIZE_ERROR_MESSAGE)
    try:
        image = _decode_jpeg(content)
    except UnidentifiedImageError:
        raise PhotoFormatError("file is not a JPEG image.") from None
    except Image.DecompressionBombError:
        raise PhotoDimensionsError(DIMENSIONS_ERROR_MESSAGE) from None
    except Exception:
        # On malformed EXIF data Pillow raises IndexError, struct.error and more, besides OSError.
        raise PhotoCorruptError("file is a truncated or corrupt JPEG image.") from None

    # The encoder would copy the JPEG comment from `info`.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return Photo(output.getvalue(), image.width, image.height)


def _decode_jpeg(content: bytes) -> Image.Image:
    source = Image.open(BytesIO(content), formats=["JPEG"])
    if source.width * source.height > MAX_SOURCE_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # With reducing_gap=1, the decoder itself does most of the downscaling.
    source.thumbnail((MAX_PHOTO_SIDE, MAX_PHOTO_SIDE), reducing_gap=1)
    return _convert_to_srgb(ImageOps.exif_transpose(source))


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    rgb_image = image.convert("RGB")
    if profile := image.info.get("icc_profile"):
        # Viewers also ignore a profile that they cannot apply.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(rgb_image, BytesIO(profile), srgb_profile, inPlace=True)
    return rgb_image
