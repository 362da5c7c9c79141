"""Reads the archive that pack_assets.py writes."""

import zipfile
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.typing import NDArray


@dataclass(frozen=True)
class Assets:
    encoded_icons: list[bytes]
    encoded_fonts: list[bytes]
    textures: list[NDArray[np.uint8]]
    photos: list[NDArray[np.uint8]]


def decode_image(encoded: bytes) -> NDArray[np.uint8]:
    """Return RGBA pixels."""
    image = cv2.imdecode(np.frombuffer(encoded, np.uint8), cv2.IMREAD_UNCHANGED)
    return cv2.cvtColor(image, cv2.COLOR_BGRA2RGBA if image.shape[2] == 4 else cv2.COLOR_BGR2RGBA)


def load_assets(archive_path: Path) -> Assets:
    with zipfile.ZipFile(archive_path) as archive:

        def read_entries(prefix: str) -> list[bytes]:
            return [archive.read(name) for name in archive.namelist() if name.startswith(prefix)]

        def read_images(prefix: str) -> list[NDArray[np.uint8]]:
            return [decode_image(encoded)[..., :3].copy() for encoded in read_entries(prefix)]

        return Assets(
            encoded_icons=read_entries("icons/"),
            encoded_fonts=read_entries("fonts/"),
            textures=read_images("textures/surface"),
            photos=read_images("textures/photo"),
        )
