"""Laptop lids and notebooks: background objects that stickers are placed on."""

import math
from random import choice, gauss, randint, uniform

import cv2
import numpy as np

from .distractors import draw_logo
from .geometry import compute_box_depth, rotate_grid
from .images import (
    SCENE_SIZE_PX,
    FloatImage,
    scale_brightness,
)
from .sampling import (
    sample_black,
    sample_boolean,
    sample_hsv,
    sample_log_uniform,
    sample_point,
    sample_surface_color,
    sample_white,
)
from .scene import Scene
from .surfaces import create_plain_surface, create_surface
from .textures import create_noise


def fill_slab(scene: Scene, depth: FloatImage) -> None:
    """Draw a slab whose outline is the zero level of the signed distance depth."""
    grey = sample_hsv((0, 1), (0, 0.12), (0.2, 0.85))
    color = choice([grey, grey, sample_black(), sample_white(), sample_surface_color()])
    surface = create_plain_surface(scene.assets, color)
    if sample_boolean(0.12):
        surface = create_surface(scene.assets)
    gain = np.exp(create_noise(3, 3) * uniform(0, 0.25))
    gain *= 1 + uniform(-0.6, 0.4) * np.exp(-depth.clip(0) / uniform(1, 8))
    scene.draw_distractor(scale_brightness(surface, gain), depth, uniform(0.5, 8))


def draw_slab(scene: Scene) -> None:
    """Draw a slab and limit the scene's placement area to it."""
    center = sample_point(choice([0.05, 0.25]))
    width, height = uniform(220, 440), uniform(170, 380)
    u, v = rotate_grid(center, gauss(0, choice([0.03, 0.4])))
    fill_slab(scene, compute_box_depth(u, v, width, height, choice([1, uniform(4, 30)])))
    scene.placement_center, scene.placement_radius = center, min(width, height) * 0.45


def draw_slab_corner(scene: Scene) -> None:
    """Draw a slab with one or two edges just outside the centred sticker of a crop."""
    edge_distances = SCENE_SIZE_PX * np.array(
        [uniform(0.33, 0.46), choice([1, uniform(0.33, 0.46)])]
    )
    u, v = rotate_grid(sample_point(0), randint(0, 3) * math.pi / 2 + gauss(0, 0.06))
    u, v = (
        u + float(SCENE_SIZE_PX - edge_distances[0]),
        v + float(SCENE_SIZE_PX - edge_distances[1]),
    )
    radius = sample_log_uniform(6, 90)
    fill_slab(scene, compute_box_depth(u, v, 2 * SCENE_SIZE_PX, 2 * SCENE_SIZE_PX, radius))


def draw_laptop(scene: Scene, stickers: list[FloatImage]) -> None:
    """Draw a whole lid with small stickers, which may overlap and are mostly near its edges."""
    center, angle = sample_point(0.07), gauss(0, 0.07)
    size = np.array([1, 0.7]) * scene.axis_scale
    size *= uniform(230, 400) / size.max()
    u, v = rotate_grid(center, angle)
    fill_slab(scene, compute_box_depth(u, v, size[0], size[1], uniform(4, 20)))
    if sample_boolean(0.5):
        scene.placement_center = center
        draw_logo(scene)
    rotation = cv2.getRotationMatrix2D((0, 0), -math.degrees(angle), 1)[:, :2]
    for sticker in stickers:
        extent = (size / scene.axis_scale).min() * uniform(0.2, 0.45)
        max_offset = (size - extent * scene.axis_scale) / 2 - 2
        position = center + rotation @ (max_offset * np.random.uniform(-1.5, 1.5, 2).clip(-1, 1))
        transform = scene.compute_transform(sticker, extent, position, gauss(0, 14))
        scene.draw_sticker(sticker, transform, 0.3)
