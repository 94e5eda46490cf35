from io import BytesIO

from PIL import ExifTags, Image, ImageCms

ORIENTATION_ROTATED_CLOCKWISE = 6


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "green")).save(output, image_format, **options)
    return output.getvalue()


def build_srgb_profile():
    return ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def encode_camera_photo(image_format):
    """Encode a portrait photo with a red top half as a camera does: sideways, with metadata."""
    image = Image.new("RGB", (128, 64), "blue")
    image.paste("red", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATED_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 16.0, 48.0)}
    return encode_image(
        image,
        image_format,
        exif=exif.tobytes(),
        xmp=b"<x:xmpmeta>Castelldefels</x:xmpmeta>",
        comment="Castelldefels",
        icc_profile=build_srgb_profile(),
    )


def decode_image(content):
    return Image.open(BytesIO(content))


def build_thumbnail_url(photo_url):
    return photo_url.replace(".jpg", "-thumbnail.jpg")
