"""The files behind `/media/NAME.jpg` and `/media/NAME-thumbnail.jpg`."""

import re
import secrets
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from byway.media.renditions import PhotoRenditions
from byway.settings import Settings

URL_PREFIX = "/media/"
FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}(-thumbnail)?\.jpg")


def generate_photo_url() -> str:
    # Files are served without a token, so the name is the only access control.
    return f"{URL_PREFIX}{secrets.token_hex(16)}.jpg"


def get_media_directory(settings: Settings) -> Path:
    return settings.data_directory / "media"


def build_display_path(settings: Settings, photo_url: str) -> Path:
    return get_media_directory(settings) / photo_url.removeprefix(URL_PREFIX)


def build_thumbnail_path(settings: Settings, photo_url: str) -> Path:
    display_path = build_display_path(settings, photo_url)
    return display_path.with_stem(f"{display_path.stem}-thumbnail")


async def write_photo_files(
    settings: Settings, photo_url: str, renditions: PhotoRenditions
) -> None:
    await aiofiles.os.makedirs(get_media_directory(settings), exist_ok=True)
    async with aiofiles.open(build_display_path(settings, photo_url), "wb") as display_file:
        await display_file.write(renditions.display_jpeg)
    async with aiofiles.open(build_thumbnail_path(settings, photo_url), "wb") as thumbnail_file:
        await thumbnail_file.write(renditions.thumbnail_jpeg)


async def delete_photo_files(settings: Settings, photo_url: str) -> None:
    for path in build_display_path(settings, photo_url), build_thumbnail_path(settings, photo_url):
        # An interrupted sweep may already have removed the file.
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)
