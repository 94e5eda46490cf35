"""Turns an upload into two upright sRGB JPEGs without metadata."""

import struct
from dataclasses import dataclass
from io import BytesIO
from tempfile import TemporaryFile
from typing import BinaryIO

import pillow_heif
from PIL import ExifTags, Image, ImageCms

from byway.media.errors import PhotoPixelLimitExceededError, PhotoUnreadableError

# Pillow's other decoders are not photo formats, and some of them start external programs.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
MAX_PIXEL_COUNT = 100_000_000
# The limit of the JPEG format. The memory that resizing needs grows with the longer edge.
UPLOAD_MAX_EDGE_PX = 65_535
DISPLAY_MAX_EDGE_PX = 2048
THUMBNAIL_MAX_EDGE_PX = 640
JPEG_QUALITY = 82
# Pillow's plugins have no common exception type for a malformed file.
DECODING_ERROR_TYPES = (OSError, SyntaxError, ValueError, IndexError, EOFError, RuntimeError)
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

pillow_heif.register_heif_opener()
# Pillow warns above this value and raises DecompressionBombError above twice this value.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


@dataclass(frozen=True)
class PhotoRenditions:
    display_jpeg: bytes
    thumbnail_jpeg: bytes


def apply_orientation(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also rewrites the other tags, and raises if one of them is malformed.
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, struct.error):
        # The EXIF header is malformed, which does not affect the pixels.
        return image
    transposition = TRANSPOSITION_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def reduce_size(image: Image.Image, max_edge_px: int) -> Image.Image:
    # Image.thumbnail rounds the short edge of a very narrow image down to 0.
    scale = min(1, max_edge_px / max(image.size))
    width, height = (max(1, round(edge_px * scale)) for edge_px in image.size)
    return image.resize((width, height), reducing_gap=2)


def decode_at_display_size(file: BinaryIO) -> Image.Image:
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    # Only the header has been read so far.
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > UPLOAD_MAX_EDGE_PX:
        raise Image.DecompressionBombError
    # Lets the JPEG decoder skip the detail that resizing would discard.
    image.draft(None, (DISPLAY_MAX_EDGE_PX, DISPLAY_MAX_EDGE_PX))
    image.load()
    if image.mode == "I;16":
        # convert() clips 16-bit grey values instead of scaling them.
        image = image.point(lambda value: value / 256)
    if image.mode not in {"RGB", "RGBA"}:
        image = image.convert("RGBA")
    return apply_orientation(reduce_size(image, DISPLAY_MAX_EDGE_PX))


def remove_transparency(image: Image.Image) -> Image.Image:
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the colour profile, without which a phone's Display P3 photo looks desaturated."""
    if not (profile := image.info.get("icc_profile")):
        return image
    try:
        srgb_profile = ImageCms.createProfile("sRGB")
        return ImageCms.profileToProfile(image, BytesIO(profile), srgb_profile) or image
    except ImageCms.PyCMSError:
        # The profile is malformed, or describes the grey or CMYK values before their conversion.
        return image


def encode_jpeg(image: Image.Image) -> bytes:
    # Pillow releases the GIL while it encodes to a file, but not while it encodes to a BytesIO.
    with TemporaryFile() as output:
        image.save(output, "JPEG", quality=JPEG_QUALITY, progressive=True)
        output.seek(0)
        return output.read()


def render_photo(file: BinaryIO) -> PhotoRenditions:
    try:
        image = decode_at_display_size(file)
    except Image.DecompressionBombError as error:
        raise PhotoPixelLimitExceededError(
            f"image exceeds {MAX_PIXEL_COUNT=} or {UPLOAD_MAX_EDGE_PX=}"
        ) from error
    except DECODING_ERROR_TYPES as error:
        raise PhotoUnreadableError(f"file is not an intact image in {ACCEPTED_FORMATS=}") from error

    image = remove_transparency(convert_to_srgb(image))
    # The encoder copies entries of info, such as the comment, into its output.
    image.info.clear()
    return PhotoRenditions(
        display_jpeg=encode_jpeg(image),
        thumbnail_jpeg=encode_jpeg(reduce_size(image, THUMBNAIL_MAX_EDGE_PX)),
    )
