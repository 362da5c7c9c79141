"""The kinds of scene and their shares of the training data."""

import math
import random
from collections import deque
from collections.abc import Iterator
from dataclasses import dataclass
from random import choice, randint, uniform

import cv2
import numpy as np
from numpy.typing import NDArray

from .assets import Assets
from .distractors import draw_distractors, draw_hand, draw_slab
from .images import FloatImage, fill_image
from .layouts import draw_random_layout, draw_single_sticker, draw_sticker_sheet
from .sampling import (
    sample_black,
    sample_boolean,
    sample_log_uniform,
    sample_point,
    sample_surface_color,
    sample_white,
)
from .scene import Scene
from .stickers import create_sticker
from .surfaces import (
    create_fabric_surface,
    create_plain_surface,
    create_surface,
    create_texture_surface,
)


@dataclass(frozen=True)
class Sample:
    pixels: NDArray[np.uint8]
    """RGB plus sticker coverage, shape (height, width, 4)."""
    is_photographed: bool
    """False for digital images, which get no lighting or sensor effects."""


def match_surface_color(scene: Scene, sticker: FloatImage) -> None:
    """Shift the surface colour towards the sticker's border or an interior colour."""
    opaque = (sticker[..., 3] > 0.5).astype(np.uint8)
    if sample_boolean(0.7):
        opaque = opaque - cv2.erode(opaque, np.ones((5, 5)))
    colors = sticker[opaque > 0][:, :3]
    target = colors[random.randrange(len(colors))] * uniform(0.82, 1.05)
    target += np.random.normal(0, 0.012, 3).astype(np.float32) + uniform(-0.03, 0.04)
    contrast = sample_log_uniform(0.1, 0.8)
    offset = target - np.array(cv2.mean(scene.image)[:3], np.float32) * contrast
    scene.image = (scene.image * contrast + fill_image(offset)).clip(0, 1)


def compose_general_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    scene = Scene(assets, create_surface(assets))
    if sample_boolean(0.3):
        draw_slab(scene)
    if sample_boolean(0.12):
        match_surface_color(scene, recent_stickers[-1])
    draw_distractors(scene)
    draw_random_layout(scene, recent_stickers)
    if sample_boolean(0.07):
        angle = uniform(0, 2 * math.pi)
        offset = np.array([math.cos(angle), math.sin(angle)]) * uniform(290, 380)
        draw_hand(scene, sample_point(0.1) - offset, angle, randint(1, 3))
    return scene


def compose_low_contrast_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """A white border on a white surface, or a black border on a black surface."""
    sticker = create_sticker(assets, choice([sample_white, sample_black])())
    opaque = (sticker[..., 3] > 0.5).astype(np.uint8)
    border = opaque - cv2.erode(opaque, np.ones((3, 3)))
    # 0.955 is the mean gain that Scene.draw_sticker applies to the sticker.
    color = np.array(cv2.mean(sticker, border)[:3], np.float32) * 0.955
    color += choice([-1, -1, 1]) * uniform(0.005, 0.08) + np.random.normal(0, 0.008, 3)
    create_base = choice(
        [create_plain_surface] * 2 + [create_texture_surface, create_fabric_surface]
    )
    scene = Scene(assets, create_base(assets, color.clip(0.02, 1)).clip(0, 1))
    draw_single_sticker(scene, sticker, recent_stickers)
    return scene


def compose_sheet_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    scene = Scene(assets, create_surface(assets))
    draw_distractors(scene)
    draw_sticker_sheet(scene, recent_stickers)
    return scene


def compose_flat_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """Stickers on one exact colour, as in a screenshot or a product picture."""
    colors: list[FloatImage] = [
        np.ones(3),
        np.zeros(3),
        sample_surface_color(),
        sample_surface_color(),
    ]
    color = choice(colors)
    scene = Scene(assets, fill_image(color), is_photographed=False)
    draw_random_layout(scene, recent_stickers)
    return scene


def generate_samples(assets: Assets) -> Iterator[Sample]:
    """Yield samples without end. Recent stickers are reused to save CPU time."""
    recent_stickers: deque[FloatImage] = deque(maxlen=100)
    composers = [
        compose_general_scene,
        compose_low_contrast_scene,
        compose_sheet_scene,
        compose_flat_scene,
    ]
    while True:
        (compose_scene,) = random.choices(composers, [71, 20, 4, 5])
        if compose_scene is not compose_low_contrast_scene or not recent_stickers:
            recent_stickers.append(create_sticker(assets))
        scene = compose_scene(assets, list(recent_stickers))
        pixels = cv2.convertScaleAbs(cv2.merge([scene.image, scene.mask]).clip(0), alpha=255)
        yield Sample(pixels, scene.is_photographed)
