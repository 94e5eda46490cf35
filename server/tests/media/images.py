from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "green")).save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def build_thumbnail_url(photo_url):
    return photo_url.replace(".jpg", "-thumbnail.jpg")
