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
from .distractors import draw_distractors, draw_hand
from .images import FloatImage, create_solid_image
from .layouts import (
    draw_close_up,
    draw_crop,
    draw_random_layout,
    draw_single_sticker,
    draw_sticker_sheet,
    draw_stickers,
)
from .sampling import (
    sample_black,
    sample_boolean,
    sample_border_color,
    sample_hsv,
    sample_log_uniform,
    sample_point,
    sample_surface_color,
    sample_white,
)
from .scene import Scene
from .slabs import draw_laptop, draw_slab, draw_slab_corner
from .stickers import compute_border_color, create_bordered_sticker, create_sticker
from .surfaces import (
    create_fabric_surface,
    create_plain_surface,
    create_surface,
    create_tinted_texture_surface,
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
    scene.image = (scene.image * contrast + create_solid_image(offset)).clip(0, 1)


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
    sticker = create_bordered_sticker(assets, choice([sample_white, sample_black])(), 0.25)
    # 0.955 is the mean gain that Scene.draw_sticker applies to the sticker.
    color = compute_border_color(sticker) * 0.955
    color += choice([-1, -1, 1]) * uniform(0.005, 0.08) + np.random.normal(0, 0.008, 3)
    create_base = choice(
        [create_plain_surface] * 2 + [create_tinted_texture_surface, create_fabric_surface]
    )
    scene = Scene(assets, create_base(assets, color.clip(0.02, 1)).clip(0, 1))
    draw_single_sticker(scene, sticker, recent_stickers)
    return scene


def compose_pale_group_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """Mostly white stickers on a pale surface, such as a silver lid or floor tiles."""
    color = sample_hsv((0, 1), (0, 0.1), (0.55, 0.88))
    create_base = choice([create_plain_surface] * 3 + [create_tinted_texture_surface])
    scene = Scene(assets, create_base(assets, color).clip(0, 1))
    draw_distractors(scene)
    candidates = random.choices(recent_stickers, k=14)
    candidates.sort(key=lambda sticker: -compute_border_color(sticker).min())
    white_sticker = create_bordered_sticker(assets, sample_white(), 0.7)
    draw_stickers(scene, [white_sticker, *candidates[: randint(0, 9)]])
    return scene


def compose_tight_crop_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """A sticker whose border touches or nearly touches the frame."""
    scene = Scene(assets, create_surface(assets))
    sticker = create_bordered_sticker(assets, sample_border_color(), 0.75)
    draw_close_up(scene, sticker, uniform(0.84, 1.02))
    return scene


def compose_laptop_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """Stickers near the edges of a lid, as a whole photo or as the second pass's crop."""
    scene = Scene(assets, create_surface(assets))
    if sample_boolean(0.55):
        draw_laptop(scene, random.choices(recent_stickers, k=randint(1, 7)))
    else:
        draw_slab_corner(scene)
        draw_crop(scene, recent_stickers[-1], [])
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
    scene = Scene(assets, create_solid_image(color), is_photographed=False)
    draw_random_layout(scene, recent_stickers)
    return scene


def generate_samples(assets: Assets) -> Iterator[Sample]:
    """Yield samples without end. Recent stickers are reused to save CPU time."""
    recent_stickers: deque[FloatImage] = deque(maxlen=100)
    shares = {
        compose_general_scene: 52,
        compose_low_contrast_scene: 14,
        compose_laptop_scene: 12,
        compose_pale_group_scene: 8,
        compose_tight_crop_scene: 6,
        compose_sheet_scene: 5,
        compose_flat_scene: 3,
    }
    while True:
        (compose_scene,) = random.choices(list(shares), list(shares.values()))
        recent_stickers.append(create_sticker(assets))
        scene = compose_scene(assets, list(recent_stickers))
        pixels = cv2.convertScaleAbs(cv2.merge([scene.image, scene.mask]).clip(0), alpha=255)
        yield Sample(pixels, scene.is_photographed)
