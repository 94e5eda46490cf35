from io import BytesIO

import pytest
from PIL import ExifTags, Image

from byway.media.errors import PhotoPixelLimitExceededError, PhotoUnreadableError
from byway.media.renditions import render_photo
from tests.media.images import (
    ORIENTATION_ROTATED_CLOCKWISE,
    build_srgb_profile,
    decode_image,
    encode_camera_photo,
    encode_image,
)


def render_display_image(content):
    return decode_image(render_photo(BytesIO(content)).display_jpeg)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP", "AVIF"])
def test_rotated_photo_becomes_upright(image_format):
    image = render_display_image(encode_camera_photo(image_format))

    assert image.size == (64, 128)
    assert image.getpixel((56, 8)) == pytest.approx((255, 0, 0), abs=8)


def test_photo_with_malformed_gps_tag_becomes_upright():
    # Changes the type of GPSLatitude from three rationals to three characters.
    content = encode_camera_photo("JPEG").replace(
        bytes.fromhex("0002 0005 00000003"), bytes.fromhex("0002 0002 00000003")
    )

    assert render_display_image(content).size == (64, 128)


def test_rotated_photo_becomes_upright_when_reduced():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATED_CLOCKWISE
    content = encode_image(Image.new("RGB", (4096, 64)), exif=exif)

    assert render_display_image(content).size == (32, 2048)


@pytest.mark.parametrize("exif_header", [b"II*\0", b"not a TIFF header"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_malformed_exif_header_is_ignored(image_format, exif_header):
    content = encode_image(image_format=image_format, exif=b"Exif\0\0" + exif_header)

    assert render_display_image(content).size == (40, 30)


@pytest.mark.parametrize("rendition_name", ["display_jpeg", "thumbnail_jpeg"])
@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_rendition_has_no_metadata_segment(image_format, rendition_name):
    renditions = render_photo(BytesIO(encode_camera_photo(image_format)))

    segments = decode_image(getattr(renditions, rendition_name)).applist
    assert [(marker, content[:4]) for marker, content in segments] == [("APP0", b"JFIF")]


def test_large_photo_is_reduced_to_both_sizes():
    renditions = render_photo(BytesIO(encode_image(Image.new("RGB", (4800, 3600)))))

    assert decode_image(renditions.display_jpeg).size == (2048, 1536)
    assert decode_image(renditions.thumbnail_jpeg).size == (640, 480)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((5000, 1), (2048, 1)), ((1, 5000), (1, 2048))]
)
def test_narrow_photo_keeps_one_pixel_on_its_short_edge(size, expected_size):
    assert render_display_image(encode_image(Image.new("RGB", size))).size == expected_size


def test_small_photo_is_not_enlarged():
    assert render_display_image(encode_image(Image.new("RGB", (40, 30)))).size == (40, 30)


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert render_display_image(content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("mode", "grey", "image_format"),
    [
        ("L", 128, "JPEG"),
        ("CMYK", (0, 0, 0, 127), "JPEG"),
        ("P", (128, 128, 128), "GIF"),
        ("LA", (128, 255), "PNG"),
        ("I;16", 32768, "PNG"),
    ],
)
def test_other_colour_modes_keep_their_brightness(mode, grey, image_format):
    content = encode_image(Image.new(mode, (8, 8), grey), image_format)

    assert render_display_image(content).getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=2)


def test_colour_profile_is_applied():
    red_blue_swapped_profile = (
        build_srgb_profile()
        .replace(b"rXYZ", b"temp")
        .replace(b"bXYZ", b"rXYZ")
        .replace(b"temp", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=red_blue_swapped_profile)

    assert render_display_image(content).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=8)


def test_malformed_colour_profile_is_ignored():
    content = encode_image(Image.new("RGB", (8, 8), "red"), icc_profile=b"malformed")

    assert render_display_image(content).getpixel((0, 0)) == pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
        pytest.param(encode_image(image_format="TIFF"), id="tiff"),
        pytest.param(encode_image(Image.new("RGB", (800, 600)))[:2000], id="truncated"),
    ],
)
def test_content_that_is_not_an_intact_photo_is_rejected(content):
    with pytest.raises(PhotoUnreadableError):
        render_photo(BytesIO(content))


@pytest.mark.parametrize("size", [(10_001, 10_000), (20_001, 10_000)])
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_photo_above_100_megapixels_is_rejected(size):
    content = encode_image(Image.new("1", size), "PNG", compress_level=1)

    with pytest.raises(PhotoPixelLimitExceededError):
        render_photo(BytesIO(content))


def test_photo_with_edge_above_65535_pixels_is_rejected():
    with pytest.raises(PhotoPixelLimitExceededError):
        render_photo(BytesIO(encode_image(Image.new("1", (65_536, 1)), "PNG")))


def test_photo_of_100_megapixels_is_accepted():
    assert render_display_image(encode_image(Image.new("L", (10_000, 10_000)))).size == (2048, 2048)
