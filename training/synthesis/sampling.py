"""Random numbers, positions and colours."""

import colorsys
import math
import random
from random import choice, gauss, uniform

import numpy as np

from .images import (
    SCENE_SIZE_PX,
    FloatImage,
)


def sample_boolean(probability: float) -> bool:
    return random.random() < probability


def sample_log_uniform(minimum: float, maximum: float) -> float:
    return math.exp(uniform(math.log(minimum), math.log(maximum)))


def sample_point(spread: float) -> np.ndarray:
    return (0.5 + np.random.uniform(-spread, spread, 2)) * SCENE_SIZE_PX


def sample_direction() -> np.ndarray:
    angle_radians = uniform(0, 2 * math.pi)
    return np.array([math.cos(angle_radians), math.sin(angle_radians)])


def sample_rotation_degrees(upright_probability: float, tilt_degrees: float) -> float:
    """Return a tilt with deviation tilt_degrees, at upright_probability, or else any angle."""
    return gauss(0, tilt_degrees) if sample_boolean(upright_probability) else uniform(0, 360)


def sample_hsv(
    hue: tuple[float, float], saturation: tuple[float, float], value: tuple[float, float]
) -> FloatImage:
    return np.array(
        colorsys.hsv_to_rgb(uniform(*hue) % 1, uniform(*saturation), uniform(*value)), np.float32
    )


def sample_white() -> FloatImage:
    return sample_hsv((0, 1), (0, 0.04), (0.84, 0.98))


def sample_black() -> FloatImage:
    return sample_hsv((0, 1), (0, 0.2), (0.05, 0.22))


def sample_pastel() -> FloatImage:
    return sample_hsv((0, 1), (0.02, 0.2), (0.72, 0.97))


def sample_ink_color() -> FloatImage:
    if sample_boolean(0.4):
        return choice([sample_white, sample_black])()
    return sample_hsv((0, 1), (0.15, 1), (0.3, 1))


def sample_surface_color() -> FloatImage:
    return choice(
        [
            sample_white(),
            sample_black(),
            sample_hsv((0, 1), (0, 0.1), (0.15, 0.9)),
            sample_hsv((0.04, 0.12), (0.15, 0.7), (0.3, 0.9)),
            sample_hsv((0, 1), (0.05, 0.6), (0.2, 0.95)),
            sample_hsv((0, 1), (0.2, 0.95), (0.2, 0.95)),
        ]
    )


def sample_border_color() -> FloatImage:
    return random.choices([sample_white, sample_black, sample_ink_color], [66, 14, 20])[0]()
