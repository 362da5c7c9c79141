"""Noise fields and random crops of textures."""

import math
import random
from random import choice, randint, uniform

import cv2
import numpy as np
from numpy.typing import NDArray

from .images import SCENE_SIZE_PX, FloatImage
from .sampling import sample_boolean, sample_log_uniform


def create_noise(column_count: int, row_count: int, size: int = SCENE_SIZE_PX) -> FloatImage:
    """Return approximately unit-variance value noise with the given cell counts."""
    cells = np.empty((min(row_count, size), min(column_count, size)), np.float32)
    return cv2.resize(cv2.randn(cells, 0, 1), (size, size), interpolation=cv2.INTER_CUBIC)


def create_fractal_noise(anisotropy: float = 1) -> FloatImage:
    persistence, first_octave = uniform(0.5, 1.1), randint(0, 3)
    octaves = range(first_octave, 7)
    layers = [
        create_noise(max(2, int(4 * 2**octave / anisotropy)), 4 * 2**octave) * persistence**octave
        for octave in octaves
    ]
    return np.sum(layers, axis=0) / np.float32(
        math.sqrt(sum(persistence ** (2 * octave) for octave in octaves))
    )


def warp_randomly(image: np.ndarray, scale: float, size: int = SCENE_SIZE_PX) -> np.ndarray:
    angle_degrees = choice([0, 90]) + random.gauss(0, 6) if sample_boolean(0.5) else uniform(0, 360)
    center = np.array(image.shape[1::-1]) * (uniform(0.4, 0.6), uniform(0.4, 0.6))
    transform = cv2.getRotationMatrix2D(tuple(center), angle_degrees, scale)
    transform[:, 2] += size / 2 - center
    return cv2.warpAffine(image, transform, (size, size), borderMode=cv2.BORDER_REFLECT)


def crop_texture(textures: list[NDArray[np.uint8]], size: int = SCENE_SIZE_PX) -> FloatImage:
    texture = choice(textures)
    scale = sample_log_uniform(0.35, 1.8)
    if scale < 0.7:
        texture, scale = cv2.pyrDown(texture), scale * 2
    return warp_randomly(texture, scale, size).astype(np.float32) / 255
