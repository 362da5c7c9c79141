"""Overlapping stickers merged into one image, which the layouts place like a single sticker."""

import math
import random
from random import choice, gauss, randint, uniform

import cv2
import numpy as np

from .assets import Assets
from .images import FloatImage, create_solid_image
from .sampling import (
    sample_direction,
    sample_log_uniform,
    sample_point,
    sample_rotation_degrees,
)
from .scene import Scene
from .stickers import crop_sticker


def create_transparent_scene(assets: Assets) -> Scene:
    """Return a black scene, whose image is therefore premultiplied by its mask."""
    scene = Scene(assets, create_solid_image(np.zeros(3)))
    scene.axis_scale = np.ones(2)
    return scene


def create_pile(assets: Assets, sticker: FloatImage) -> FloatImage:
    """Return copies of sticker that are stacked, spread in a row or fanned out."""
    scene, count = create_transparent_scene(assets), randint(2, 10)
    travel_px, turn_degrees = sample_log_uniform(12, 170), choice([0, uniform(-70, 70)])
    extent = (340 - travel_px) / math.hypot(1, min(sticker.shape[:2]) / max(sticker.shape[:2]))
    direction, irregularity = sample_direction(), choice([0.2, 1, 4])
    for progress in np.linspace(-0.5, 0.5, count):
        center = sample_point(0.005 * irregularity) + direction * travel_px * progress
        angle_degrees = turn_degrees * progress + gauss(0, 2 * irregularity)
        transform = scene.compute_transform(sticker, extent, center, angle_degrees)
        scene.draw_sticker(sticker, transform, uniform(0.5, 2))
    return crop_sticker(cv2.merge([scene.image, scene.mask]))


def create_cluster(assets: Assets, stickers: list[FloatImage]) -> FloatImage:
    """Return a few of stickers, stuck over each other."""
    scene = create_transparent_scene(assets)
    for sticker in random.choices(stickers, k=randint(2, 6)):
        angle_degrees = sample_rotation_degrees(0.6, 20)
        center = sample_point(0.21)
        transform = scene.compute_transform(sticker, uniform(110, 185), center, angle_degrees)
        scene.draw_sticker(sticker, transform, uniform(0.2, 0.8))
    return crop_sticker(cv2.merge([scene.image, scene.mask]))
