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
from .distractors import draw_distractors, draw_hand, draw_table_edge
from .groups import create_cluster, create_pile
from .images import FloatImage, create_solid_image
from .layouts import (
    draw_close_up,
    draw_collage,
    draw_crop,
    draw_neighbors,
    draw_random_layout,
    draw_single_sticker,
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
from .scene import MEAN_STICKER_GAIN, Scene
from .sheets import create_sheet_designs, draw_sticker_sheet, sample_paper_color
from .slabs import draw_laptop, draw_slab, draw_slab_corner
from .stickers import (
    compute_border_color,
    create_bordered_sticker,
    create_dark_sticker,
    create_sticker,
)
from .surfaces import (
    create_fabric_surface,
    create_plain_surface,
    create_surface,
    create_tinted_texture_surface,
)

NEW_STICKER_PROBABILITY = 0.5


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
    color = compute_border_color(sticker) * MEAN_STICKER_GAIN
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
    stickers = [white_sticker, *candidates[: randint(0, 9)]]
    choice([draw_stickers, draw_stickers, draw_collage])(scene, stickers)
    return scene


def compose_tight_crop_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """A sticker whose border touches or nearly touches the frame."""
    scene = Scene(assets, create_surface(assets))
    sticker = create_bordered_sticker(assets, sample_border_color(), 0.75)
    draw_close_up(scene, sticker, uniform(0.84, 1.02), sample_log_uniform(0.3, 5))
    return scene


def compose_hard_shadow_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """A raised sticker whose shadow can be as dark as its print."""
    scene = Scene(assets, create_surface(assets) ** 0.7)
    scene.has_hard_light = True
    sticker = create_dark_sticker(assets) if sample_boolean(0.65) else recent_stickers[-1]
    if sample_boolean(0.6):
        draw_close_up(scene, sticker, uniform(0.75, 1), uniform(2, 5))
    else:
        draw_crop(scene, sticker, uniform(2, 5))
    return scene


def compose_laptop_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """Stickers near the edges of a lid, as a whole photo or as the second pass's crop."""
    scene = Scene(assets, create_surface(assets))
    if sample_boolean(0.55):
        draw_laptop(scene, random.choices(recent_stickers, k=randint(1, 7)))
    else:
        draw_slab_corner(scene)
        draw_crop(scene, recent_stickers[-1], 0.3)
    return scene


def compose_sheet_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """A sticker sheet, as a whole photo or as the second pass's crop."""
    paper_color, is_crop = sample_paper_color(), sample_boolean(0.5)
    designs = create_sheet_designs(assets, paper_color, recent_stickers)
    surface = create_plain_surface(assets, paper_color) if is_crop else create_surface(assets)
    scene = Scene(assets, surface)
    # The stickers are printed on the paper and level with it.
    scene.has_hard_light, scene.max_gain_deviation = False, 0.01
    if is_crop:
        if sample_boolean(0.3):
            draw_table_edge(scene)
        draw_crop(scene, choice(designs), 0.2)
        draw_neighbors(scene, random.choices(designs, k=randint(2, 7)), 0.2)
    else:
        draw_distractors(scene)
        draw_sticker_sheet(scene, paper_color, designs)
    return scene


def compose_collage_scene(assets: Assets, recent_stickers: list[FloatImage]) -> Scene:
    """A case, lid or board that is covered with overlapping stickers."""
    is_plain = sample_boolean(0.6)
    color = sample_surface_color()
    scene = Scene(
        assets, create_plain_surface(assets, color) if is_plain else create_surface(assets)
    )
    draw_distractors(scene)
    draw_collage(scene, random.choices(recent_stickers, k=randint(5, 24)))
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


def append_group(assets: Assets, stickers: list[FloatImage]) -> list[FloatImage]:
    """Return stickers, sometimes followed by a pile or a cluster. A scene features the last one."""
    match random.choices(["pile", "bordered_pile", "cluster", "none"], [6, 5, 9, 80])[0]:
        case "pile":
            return [*stickers, create_pile(assets, stickers[-1])]
        case "bordered_pile":
            design = create_bordered_sticker(assets, sample_border_color(), 0.8)
            return [*stickers, create_pile(assets, design)]
        case "cluster":
            return [*stickers, create_cluster(assets, stickers)]
        case _:
            return stickers


def generate_samples(assets: Assets) -> Iterator[Sample]:
    """Yield samples without end. Recent stickers are reused to save CPU time."""
    recent_stickers: deque[FloatImage] = deque(maxlen=100)
    shares = {
        compose_general_scene: 41,
        compose_low_contrast_scene: 12,
        compose_laptop_scene: 11,
        compose_pale_group_scene: 8,
        compose_hard_shadow_scene: 7,
        compose_tight_crop_scene: 5,
        compose_sheet_scene: 7,
        compose_collage_scene: 6,
        compose_flat_scene: 3,
    }
    while True:
        (compose_scene,) = random.choices(list(shares), list(shares.values()))
        if not recent_stickers or sample_boolean(NEW_STICKER_PROBABILITY):
            recent_stickers.append(create_sticker(assets))
        else:
            recent_stickers.rotate(-1)
        scene = compose_scene(assets, append_group(assets, list(recent_stickers)))
        pixels = cv2.convertScaleAbs(cv2.merge([scene.image, scene.mask]).clip(0), alpha=255)
        yield Sample(pixels, scene.is_photographed)
